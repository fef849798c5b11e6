from datetime import datetime
from uuid import UUID

from visitail.journals.models import LinkState
from visitail.journals.snapshot_schemas import Instant
from visitail.schemas import ApiSchema


class JournalLink(ApiSchema):
    stay_id: UUID
    state: LinkState
    token: str
    url: str
    created_at: datetime
    expires_at: datetime
    last_viewed_at: datetime | None


class SnapshotReceipt(ApiSchema):
    revision: int
    link: JournalLink | None
    """The stay's latest link; null when it has never been shared."""
    missing_photo_keys: list[UUID]
    """The listed photos that the server lacks, newest visit first."""


class StayEnd(ApiSchema):
    ended_at: Instant
