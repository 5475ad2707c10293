"""The production application: its settings, and its adapters for Redis and SMTP."""
