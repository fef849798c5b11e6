from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from visitail.accounts.queries import lock_sitter
from visitail.database import acquire_advisory_lock
from visitail.errors import ApiError, ErrorCode
from visitail.journals.models import Journal, Link

_LATEST_LINK_FIRST = (Link.is_closed, Link.created_at.desc())


def lock_stay(session: Session, sitter_id: UUID, stay_id: UUID) -> None:
    """Serialize the writes to a stay, and refuse a stay that another sitter has published."""
    lock_sitter(session, sitter_id)
    acquire_advisory_lock(session, f"stay:{stay_id}")
    owner_id = session.scalar(select(Journal.sitter_id).filter_by(stay_id=stay_id))
    if owner_id not in (None, sitter_id):
        raise build_journal_not_found_error(stay_id)


def build_journal_not_found_error(stay_id: UUID) -> ApiError:
    return ApiError(ErrorCode.JOURNAL_NOT_FOUND, f"The account has no snapshot of stay {stay_id}")


def find_journal(session: Session, sitter_id: UUID, stay_id: UUID) -> Journal | None:
    return session.scalar(select(Journal).filter_by(sitter_id=sitter_id, stay_id=stay_id))


def find_latest_link(session: Session, sitter_id: UUID, stay_id: UUID) -> Link | None:
    return session.scalar(
        select(Link)
        .filter_by(sitter_id=sitter_id, stay_id=stay_id)
        .order_by(*_LATEST_LINK_FIRST)
        .limit(1)
    )


def list_latest_links(session: Session, sitter_id: UUID) -> Sequence[Link]:
    return session.scalars(
        select(Link)
        .filter_by(sitter_id=sitter_id)
        .ext(distinct_on(Link.stay_id))
        .order_by(Link.stay_id, *_LATEST_LINK_FIRST)
    ).all()
