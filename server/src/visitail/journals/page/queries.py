import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.errors import ApiError, ErrorCode
from visitail.journals.models import Journal, JournalVisit, Link, LinkState
from visitail.journals.snapshot_schemas import SnapshotVisit
from visitail.languages import Language
from visitail.photos.models import Photo

# Browsers fetch lazy images several screens ahead, so the first page holds few visits.
FIRST_PAGE_VISIT_COUNT = 3
EARLIER_PAGE_VISIT_COUNT = 8

_TOKEN_PATTERN = re.compile(r"[0-9a-fA-F]{32}")
_SELECT_BY_TOKEN = (
    select(Link, Sitter, Journal)
    .join(Sitter, Sitter.id == Link.sitter_id)
    .outerjoin(Journal, Journal.stay_id == Link.stay_id)
    .where(Link.token == bindparam("token"))
)


class InactiveLinkError(ApiError):
    def __init__(self, lang: Language) -> None:
        super().__init__(ErrorCode.JOURNAL_EXPIRED, "The link has expired or has been revoked")
        self.lang = lang


@dataclass(frozen=True)
class SharedJournal:
    link: Link
    sitter: Sitter
    journal: Journal


@dataclass(frozen=True)
class VisitPage:
    visits: list[SnapshotVisit]
    uploaded_photo_ids_by_key: dict[UUID, UUID]
    earlier_cursor: str | None
    """The cursor of the page's last visit; None when no earlier visit exists."""


def get_shared_journal(session: Session, token: str, now: datetime) -> SharedJournal:
    """The access check of every public route, in one query."""
    row = None
    if _TOKEN_PATTERN.fullmatch(token):
        row = session.execute(_SELECT_BY_TOKEN, {"token": token.lower()}).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.JOURNAL_NOT_FOUND, "No link has this token")
    link, sitter, journal = row
    if link.get_state(now) is not LinkState.ACTIVE:
        raise InactiveLinkError(link.lang)
    return SharedJournal(link, sitter, journal)


def get_listed_photo(session: Session, stay_id: UUID, photo_id: UUID) -> Photo:
    photo = session.scalar(
        select(Photo).filter_by(stay_id=stay_id, id=photo_id).where(Photo.uploaded_at.is_not(None))
    )
    if photo is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"The journal has no photo {photo_id}")
    return photo


def get_visit_page(
    session: Session, stay_id: UUID, *, before: str | None, through: str | None
) -> VisitPage:
    """Return the visits older than `before`, those down to `through`, or else the newest ones."""
    query = select(JournalVisit).filter_by(stay_id=stay_id).order_by(JournalVisit.cursor.desc())
    page_size = FIRST_PAGE_VISIT_COUNT
    if before is not None:
        query = query.where(JournalVisit.cursor < before)
        page_size = EARLIER_PAGE_VISIT_COUNT
    elif through is not None:
        page_size = max(page_size, _count_visits_through(session, stay_id, through))

    rows = session.scalars(query.limit(page_size + 1)).all()
    visits = [SnapshotVisit.model_validate(row.content) for row in rows[:page_size]]
    return VisitPage(
        visits=visits,
        uploaded_photo_ids_by_key=_get_uploaded_photo_ids(session, stay_id, visits),
        earlier_cursor=rows[page_size - 1].cursor if len(rows) > page_size else None,
    )


def _count_visits_through(session: Session, stay_id: UUID, cursor: str) -> int:
    return session.scalars(
        select(func.count()).where(JournalVisit.stay_id == stay_id, JournalVisit.cursor >= cursor)
    ).one()


def _get_uploaded_photo_ids(
    session: Session, stay_id: UUID, visits: list[SnapshotVisit]
) -> dict[UUID, UUID]:
    keys = [photo.key for visit in visits for photo in visit.photos]
    rows = session.execute(
        select(Photo.key, Photo.id).where(
            Photo.stay_id == stay_id, Photo.key.in_(keys), Photo.uploaded_at.is_not(None)
        )
    )
    return {row.key: row.id for row in rows}
