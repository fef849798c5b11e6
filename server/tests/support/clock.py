from datetime import UTC, datetime


class ManualClock:
    """Moves only when a test advances it."""

    def __init__(self):
        self._current_time = datetime(2027, 3, 10, 9, 0, tzinfo=UTC)

    def get_current_time(self):
        return self._current_time

    def advance_time(self, duration):
        self._current_time += duration
