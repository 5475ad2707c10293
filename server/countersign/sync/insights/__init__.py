"""Sync steps that read daily insights: ad set rows for the totals, and ad rows."""
