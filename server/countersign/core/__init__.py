"""Infrastructure that every domain package uses."""
