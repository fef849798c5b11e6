"""The life cycle of a link: share, shorten, expire, revoke."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.errors import ApiError, ErrorCode
from visitail.events.schemas import JournalExpiredEvent
from visitail.journals import queries
from visitail.journals.models import Journal, Link, LinkState
from visitail.journals.schemas import JournalLink
from visitail.photos.models import Photo
from visitail.photos.service import delete_photos

TOKEN_BYTES = 16


def build_journal_link(context: AppContext, link: Link) -> JournalLink:
    return JournalLink(
        stay_id=link.stay_id,
        state=link.get_state(context.clock.get_current_time()),
        token=link.token,
        url=f"{context.settings.public_base_url}/j/{link.token}",
        created_at=link.created_at,
        expires_at=link.expires_at,
        last_viewed_at=link.last_viewed_at,
    )


def lock_active_link(
    context: AppContext, session: Session, sitter_id: UUID, stay_id: UUID
) -> Link | None:
    """Lock the stay and return its active link.

    A link that has expired is closed first. The result of a write therefore does not depend on
    whether cleanup has run, and cleanup cannot delete a snapshot uploaded for a new share.
    """
    queries.lock_stay(session, sitter_id, stay_id)
    link = queries.find_latest_link(session, sitter_id, stay_id)
    if link is None or link.is_closed:
        return None
    if link.get_state(context.clock.get_current_time()) is LinkState.EXPIRED:
        expire_link(context, session, link)
        return None
    return link


def share_journal(context: AppContext, session: Session, sitter_id: UUID, stay_id: UUID) -> Link:
    if active_link := lock_active_link(context, session, sitter_id, stay_id):
        return active_link
    journal = queries.find_journal(session, sitter_id, stay_id)
    if journal is None:
        raise queries.build_journal_not_found_error(stay_id)
    now = context.clock.get_current_time()
    expires_at = journal.link_expires_at
    if expires_at <= now:
        raise ApiError(ErrorCode.JOURNAL_EXPIRED, f"The link would have expired at {expires_at}")
    link = Link(
        sitter_id=sitter_id,
        stay_id=stay_id,
        token=secrets.token_hex(TOKEN_BYTES),
        lang=journal.lang,
        created_at=now,
        expires_at=expires_at,
    )
    session.add(link)
    return link


def shorten_link(
    context: AppContext, session: Session, sitter_id: UUID, stay_id: UUID, ended_at: datetime
) -> None:
    if link := lock_active_link(context, session, sitter_id, stay_id):
        journal = session.get_one(Journal, stay_id)
        journal.ends_at = min(journal.ends_at, ended_at, context.clock.get_current_time())
        link.expires_at = journal.link_expires_at


def revoke_journal(context: AppContext, session: Session, sitter_id: UUID, stay_id: UUID) -> None:
    if link := lock_active_link(context, session, sitter_id, stay_id):
        link.revoked = True
        link.is_closed = True
    delete_journal(session, stay_id)


def revoke_all_journals(context: AppContext, session: Session, sitter_id: UUID) -> None:
    lock_sitter(session, sitter_id)
    for stay_id in session.scalars(select(Journal.stay_id).filter_by(sitter_id=sitter_id)).all():
        revoke_journal(context, session, sitter_id, stay_id)


def expire_link(context: AppContext, session: Session, link: Link) -> None:
    link.is_closed = True
    delete_journal(session, link.stay_id)
    event = JournalExpiredEvent(stay_id=link.stay_id)
    context.event_publisher.publish_after_commit(session, link.sitter_id, event)


def delete_journal(session: Session, stay_id: UUID) -> None:
    delete_photos(session, Photo.stay_id == stay_id)
    session.execute(delete(Journal).filter_by(stay_id=stay_id))
