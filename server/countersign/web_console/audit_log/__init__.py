"""The audit log as sentences and as a CSV file."""
