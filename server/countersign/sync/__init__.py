"""Periodic import of Meta's data into PostgreSQL."""
