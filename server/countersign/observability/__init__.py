"""Logs and error reports of the production processes."""
