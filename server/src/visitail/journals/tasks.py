from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.context import AppContext
from visitail.database import begin_transaction
from visitail.journals.links import delete_journal, expire_link
from visitail.journals.models import Journal, Link
from visitail.photos.models import Photo
from visitail.photos.service import delete_photos

ORPHAN_RETENTION = timedelta(hours=24)


def close_expired_links(context: AppContext) -> None:
    is_due = ~Link.is_closed & (Link.expires_at <= context.clock.get_current_time())
    with begin_transaction(context.engine) as session:
        sitter_ids = _lock_idle_sitters(session, select(Link.sitter_id).where(is_due))
        due_links = select(Link).where(is_due, Link.sitter_id.in_(sitter_ids))
        for link in session.scalars(due_links).all():
            expire_link(context, session, link)


def delete_unlinked_snapshots(context: AppContext) -> None:
    has_link = exists().where(Link.stay_id == Journal.stay_id, ~Link.is_closed)
    is_due = ~has_link & (Journal.updated_at <= context.clock.get_current_time() - ORPHAN_RETENTION)
    with begin_transaction(context.engine) as session:
        sitter_ids = _lock_idle_sitters(session, select(Journal.sitter_id).where(is_due))
        due_stay_ids = select(Journal.stay_id).where(is_due, Journal.sitter_id.in_(sitter_ids))
        for stay_id in session.scalars(due_stay_ids).all():
            delete_journal(session, stay_id)


def delete_unlisted_photos(context: AppContext) -> None:
    cutoff_time = context.clock.get_current_time() - ORPHAN_RETENTION
    is_due = Photo.stay_id.is_(None) & (Photo.uploaded_at <= cutoff_time)
    with begin_transaction(context.engine) as session:
        sitter_ids = _lock_idle_sitters(session, select(Photo.sitter_id).where(is_due))
        delete_photos(session, is_due, Photo.sitter_id.in_(sitter_ids))


def _lock_idle_sitters(session: Session, candidate_ids: Select[UUID]) -> Sequence[UUID]:
    """Take the lock that requests take. A sitter with a write in flight waits for the next run."""
    return session.scalars(
        select(Sitter.id)
        .where(Sitter.id.in_(candidate_ids))
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
