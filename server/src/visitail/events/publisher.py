import logging
from uuid import UUID

from redis import Redis, RedisError
from sqlalchemy.orm import Session

from visitail.database import run_after_commit
from visitail.events.schemas import Event

logger = logging.getLogger(__name__)


def get_event_channel(sitter_id: UUID) -> str:
    return f"events:{sitter_id}"


class EventPublisher:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    def publish_after_commit(self, session: Session, sitter_id: UUID, event: Event) -> None:
        run_after_commit(session, lambda: self.publish_event(sitter_id, event))

    def publish_event(self, sitter_id: UUID, event: Event) -> None:
        """Best effort: a Redis outage also drops the sockets, after which the app catches up."""
        try:
            self._redis.publish(get_event_channel(sitter_id), event.model_dump_json())
        except RedisError as error:
            logger.warning("Dropped %s: %s", type(event).__name__, error)
