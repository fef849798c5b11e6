from uuid import UUID

from sqlalchemy.orm import Session

from visitail.storage.models import PendingDeletion


def get_sitter_prefix(sitter_id: UUID) -> str:
    """Return the prefix under which all of a sitter's objects are stored."""
    return f"sitters/{sitter_id}/"


def schedule_prefix_deletion(session: Session, prefix: str) -> None:
    """Have the worker delete the objects. Nothing may be written under `prefix` afterwards."""
    session.add(PendingDeletion(prefix=prefix))
