from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.errors import ApiError, ErrorCode


def get_sitter(session: Session, sitter_id: UUID) -> Sitter:
    return _require_sitter(session.get(Sitter, sitter_id))


def lock_sitter(session: Session, sitter_id: UUID) -> Sitter:
    """Reload the row and hold it against concurrent updates and deletion until the commit."""
    return _require_sitter(
        session.get(Sitter, sitter_id, with_for_update={"key_share": True}, populate_existing=True)
    )


def get_or_create_sitter(session: Session, auth_sub: str) -> Sitter:
    session.execute(insert(Sitter).values(auth_sub=auth_sub).on_conflict_do_nothing())
    return session.scalars(select(Sitter).where(Sitter.auth_sub == auth_sub)).one()


def _require_sitter(sitter: Sitter | None) -> Sitter:
    if sitter is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "The account has been deleted")
    return sitter
