import math
import time

from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from visitail.errors import ApiError, ErrorCode


class RateLimiter:
    """Request counters in Redis. `rate_limit` is in the notation of `limits`: "5/hour;30/day"."""

    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage("redis://", connection_pool=redis.connection_pool)
        self._strategy = MovingWindowRateLimiter(storage)

    def count_request(self, rate_limit: str, key: str) -> None:
        """Raise `rate_limited` when the request would exceed `rate_limit` for `key`."""
        for limit in parse_many(rate_limit):
            if not self._strategy.hit(limit, key):
                reset_time = self._strategy.get_window_stats(limit, key).reset_time
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"Request rate exceeds {limit}",
                    retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
                )

    def reset_count(self, rate_limit: str, key: str) -> None:
        for limit in parse_many(rate_limit):
            self._strategy.clear(limit, key)
