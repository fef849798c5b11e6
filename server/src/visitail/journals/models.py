from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base
from visitail.languages import Language

LINK_GRACE_PERIOD = timedelta(hours=72)


class LinkState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Journal(Base):
    """The latest snapshot of a stay. Every writer holds the lock on the sitter's row."""

    __tablename__ = "journals"

    stay_id: Mapped[UUID] = mapped_column(primary_key=True)
    sitter_id: Mapped[UUID] = mapped_column(
        ForeignKey("sitters.id", ondelete="CASCADE"), index=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    snapshot_hash: Mapped[str]
    lang: Mapped[Language]
    title: Mapped[str]
    ends_at: Mapped[datetime]
    visit_count: Mapped[int]
    photo_count: Mapped[int]
    in_progress_start_label: Mapped[str | None]
    updated_at: Mapped[datetime]
    content_version: Mapped[UUID]
    """Changes with each snapshot and each uploaded photo; part of the page's ETag."""

    @property
    def link_expires_at(self) -> datetime:
        return self.ends_at + LINK_GRACE_PERIOD

    def mark_updated(self, now: datetime) -> None:
        self.updated_at = now
        self.content_version = uuid4()


class JournalVisit(Base):
    """One row a visit, so that the cost of a page does not grow with the stay."""

    __tablename__ = "journal_visits"

    stay_id: Mapped[UUID] = mapped_column(
        ForeignKey("journals.stay_id", ondelete="CASCADE"), primary_key=True
    )
    cursor: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)


class Link(Base):
    """Outlives its journal, so that the 410 page is in the client's language."""

    __tablename__ = "journal_links"
    __table_args__ = (
        Index(None, "stay_id", unique=True, postgresql_where=text("NOT is_closed")),
        Index(None, "sitter_id", "stay_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sitter_id: Mapped[UUID] = mapped_column(ForeignKey("sitters.id", ondelete="CASCADE"))
    stay_id: Mapped[UUID]
    token: Mapped[str] = mapped_column(unique=True)
    lang: Mapped[Language]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
    is_closed: Mapped[bool] = mapped_column(default=False)
    """The link was revoked or has expired, and the journal that it served has been deleted."""
    last_viewed_at: Mapped[datetime | None]

    def get_state(self, now: datetime) -> LinkState:
        if self.revoked:
            return LinkState.REVOKED
        if self.is_closed or self.expires_at <= now:
            return LinkState.EXPIRED
        return LinkState.ACTIVE
