from datetime import UTC, datetime, timedelta


class SeedClock:
    """The real time, which the seed moves into the past while it creates history."""

    def __init__(self) -> None:
        self._offset = timedelta(0)

    def __call__(self) -> datetime:
        return datetime.now(UTC) - self._offset

    def set_hours_ago(self, hours: float) -> None:
        self._offset = timedelta(hours=hours)
