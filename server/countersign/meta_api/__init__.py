"""Client for Meta's Marketing API. It has no database access."""
