"""Development data, created through the real services and the real sync."""

from dev.seed.clock import SeedClock
from dev.seed.organization import is_database_empty, seed_database

__all__ = ["SeedClock", "is_database_empty", "seed_database"]
