"""HTTP API of the phone app."""
