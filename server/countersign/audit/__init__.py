"""Append-only record of every stored state change."""
