"""The chat assistant. It reads with the access of the asking user and stores drafts; it cannot decide or write."""
