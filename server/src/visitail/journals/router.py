"""The routes with which the app publishes a stay."""

from uuid import UUID

from fastapi import APIRouter

from visitail.auth.injection import CurrentSitter
from visitail.entitlements.injection import ProSitter
from visitail.injection import Context, DatabaseSession
from visitail.journals import links
from visitail.journals.queries import list_latest_links
from visitail.journals.schemas import JournalLink, SnapshotReceipt, StayEnd
from visitail.journals.snapshot_schemas import Snapshot
from visitail.journals.snapshots import save_snapshot

router = APIRouter(tags=["journals"])


@router.put("/stays/{stay_id}/snapshot")
def upload_snapshot(
    context: Context, session: DatabaseSession, sitter: ProSitter, stay_id: UUID, snapshot: Snapshot
) -> SnapshotReceipt:
    """The current revision is accepted again when its content is identical.

    Errors: `pro_required`, `stale_revision`, `journal_not_found`, `photo_not_found`.
    """
    return save_snapshot(context, session, sitter.id, stay_id, snapshot)


@router.post("/stays/{stay_id}/link")
def create_link(
    context: Context, session: DatabaseSession, sitter: ProSitter, stay_id: UUID
) -> JournalLink:
    """Returns the active link, or creates one for the uploaded snapshot.

    Errors: `pro_required`, `journal_not_found`, `journal_expired`.
    """
    link = links.share_journal(context, session, sitter.id, stay_id)
    return links.build_journal_link(context, link)


@router.patch("/stays/{stay_id}/link", status_code=204)
def shorten_link(
    context: Context, session: DatabaseSession, sitter: CurrentSitter, stay_id: UUID, end: StayEnd
) -> None:
    """Ends the stay on any plan. Never moves the expiry to a later time."""
    links.shorten_link(context, session, sitter.id, stay_id, end.ended_at)


@router.delete("/stays/{stay_id}/link", status_code=204)
def revoke_link(
    context: Context, session: DatabaseSession, sitter: CurrentSitter, stay_id: UUID
) -> None:
    """Also deletes the snapshot and its photos. Succeeds when nothing is shared."""
    links.revoke_journal(context, session, sitter.id, stay_id)


@router.get("/account/links")
def list_links(
    context: Context, session: DatabaseSession, sitter: CurrentSitter
) -> list[JournalLink]:
    """The latest link of each stay that has been shared."""
    latest_links = list_latest_links(session, sitter.id)
    return [links.build_journal_link(context, link) for link in latest_links]


@router.delete("/account/links", status_code=204)
def revoke_all_links(context: Context, session: DatabaseSession, sitter: CurrentSitter) -> None:
    links.revoke_all_journals(context, session, sitter.id)
