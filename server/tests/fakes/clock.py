from datetime import UTC, datetime, timedelta
from threading import Lock

START_TIME = datetime(2027, 1, 12, 10, 0, tzinfo=UTC)


class FakeClock:
    """Advances by one microsecond per read, so that events keep their order, and otherwise only on request."""

    def __init__(self):
        self._lock = Lock()
        self.now = START_TIME

    def __call__(self):
        return self.advance(microseconds=1)

    def advance(self, **duration):
        with self._lock:
            self.now += timedelta(**duration)
            return self.now

    def reset(self):
        self.now = START_TIME
