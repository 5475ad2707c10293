"""The monthly report of an ad account for its client."""
