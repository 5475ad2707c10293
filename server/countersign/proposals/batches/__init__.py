"""Approving or applying several proposals with one request."""
