from collections.abc import Callable, Mapping
from dataclasses import dataclass

from celery import Celery
from redis import Redis
from sqlalchemy import Engine

from visitail.clock import Clock
from visitail.database import create_database_engine
from visitail.dependencies import Dependencies
from visitail.entitlements.stores.protocol import Store, StoreVerifier
from visitail.events.publisher import EventPublisher
from visitail.rate_limiter import RateLimiter
from visitail.settings import Settings
from visitail.storage.factory import create_storage
from visitail.storage.protocol import ObjectStorage
from visitail.task_queue import REDIS_TIMEOUT_SECONDS, create_celery


@dataclass(frozen=True)
class AppContext:
    """The settings, dependencies and connection pools of one API or worker process."""

    settings: Settings
    clock: Clock
    store_verifiers: Mapping[Store, StoreVerifier]
    generate_sign_in_code: Callable[[str], str]
    engine: Engine
    redis: Redis
    celery: Celery
    storage: ObjectStorage
    event_publisher: EventPublisher
    rate_limiter: RateLimiter

    def close_connections(self) -> None:
        self.engine.dispose()
        self.redis.close()
        self.celery.close()


def create_context(settings: Settings, dependencies: Dependencies) -> AppContext:
    """Every connection opens on first use, so a process starts while a backend is down."""
    redis = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return AppContext(
        settings=settings,
        clock=dependencies.clock,
        store_verifiers=dependencies.store_verifiers,
        generate_sign_in_code=dependencies.generate_sign_in_code,
        engine=create_database_engine(settings.database_url),
        redis=redis,
        celery=create_celery(settings.redis_url),
        storage=create_storage(settings),
        event_publisher=EventPublisher(redis),
        rate_limiter=RateLimiter(redis),
    )
