import hashlib
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from visitail.context import AppContext
from visitail.errors import ApiError, ErrorCode
from visitail.journals.links import build_journal_link, lock_active_link
from visitail.journals.models import Journal, JournalVisit
from visitail.journals.queries import find_journal, find_latest_link
from visitail.journals.schemas import SnapshotReceipt
from visitail.journals.snapshot_schemas import Snapshot, SnapshotVisit, VisitStatus
from visitail.photos.service import replace_journal_photos


def save_snapshot(
    context: AppContext, session: Session, sitter_id: UUID, stay_id: UUID, snapshot: Snapshot
) -> SnapshotReceipt:
    """Never creates or reopens a link, so a snapshot delayed past a revocation is not served."""
    active_link = lock_active_link(context, session, sitter_id, stay_id)
    snapshot_hash = hashlib.sha256(snapshot.model_dump_json().encode()).hexdigest()
    journal = find_journal(session, sitter_id, stay_id)

    if journal is None or snapshot.revision > journal.revision:
        journal = journal or Journal(stay_id=stay_id, sitter_id=sitter_id)
        journal.snapshot_hash = snapshot_hash
        _write_journal(session, journal, snapshot, context.clock.get_current_time())
    # An equal hash is the retry of a request whose response was lost.
    elif snapshot_hash != journal.snapshot_hash:
        raise ApiError(
            ErrorCode.STALE_REVISION,
            f"revision {snapshot.revision} is not newer than {journal.revision}",
            current_revision=journal.revision,
        )

    if active_link is not None:
        active_link.lang = journal.lang
        active_link.expires_at = journal.link_expires_at
    latest_link = active_link or find_latest_link(session, sitter_id, stay_id)
    return SnapshotReceipt(
        revision=journal.revision,
        link=build_journal_link(context, latest_link) if latest_link else None,
        missing_photo_keys=replace_journal_photos(session, journal, snapshot.list_photo_keys()),
    )


def _write_journal(session: Session, journal: Journal, snapshot: Snapshot, now: datetime) -> None:
    journal.revision = snapshot.revision
    journal.lang = snapshot.lang
    journal.title = snapshot.title
    journal.ends_at = (
        min(snapshot.ended_at, now) if snapshot.ended_at else snapshot.scheduled_end_at
    )
    journal.visit_count = len(snapshot.visits)
    journal.photo_count = sum(len(visit.photos) for visit in snapshot.visits)
    journal.in_progress_start_label = _find_in_progress_start_label(snapshot)
    journal.mark_updated(now)
    session.add(journal)
    session.flush()

    session.execute(delete(JournalVisit).filter_by(stay_id=journal.stay_id))
    session.add_all(
        JournalVisit(
            stay_id=journal.stay_id,
            cursor=_build_cursor(visit),
            content=visit.model_dump(mode="json"),
        )
        for visit in snapshot.visits
    )


def _find_in_progress_start_label(snapshot: Snapshot) -> str | None:
    for visit in snapshot.visits:
        if visit.status is VisitStatus.IN_PROGRESS:
            return visit.start_time_label
    return None


def _build_cursor(visit: SnapshotVisit) -> str:
    """Sorts chronologically. The local date leads, so that the visits of a day are adjacent."""
    return f"{visit.date.isoformat()}-{visit.started_at:%Y%m%d%H%M%S%f}-{visit.id.hex}"
