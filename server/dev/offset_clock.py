from datetime import UTC, datetime, timedelta

from redis import Redis

_OFFSET_KEY = "dev:clock-offset-seconds"


class OffsetClock:
    """The system time plus an offset that the API and the worker share through Redis."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=float(self._redis.get(_OFFSET_KEY) or 0))

    def set_offset(self, offset_seconds: float) -> None:
        self._redis.set(_OFFSET_KEY, offset_seconds)
