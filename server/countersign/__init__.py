"""Countersign server: API, worker and web console."""
