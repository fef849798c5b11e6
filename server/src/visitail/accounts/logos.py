from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.errors import ApiError, ErrorCode
from visitail.photos.encoding import encode_logo
from visitail.storage.service import get_sitter_prefix, schedule_prefix_deletion


def get_logo_key(sitter_id: UUID, logo_version: str) -> str:
    return f"{_get_logo_prefix(sitter_id, logo_version)}logo.png"


def read_logo(context: AppContext, sitter: Sitter) -> bytes:
    if sitter.logo_version is not None:
        content = context.storage.get_object(get_logo_key(sitter.id, sitter.logo_version))
        if content is not None:
            return content
    raise ApiError(ErrorCode.LOGO_NOT_FOUND, "The account has no logo")


def replace_logo(context: AppContext, session: Session, sitter_id: UUID, upload: bytes) -> Sitter:
    content = encode_logo(upload)
    sitter = remove_logo(session, sitter_id)
    sitter.logo_version = uuid4().hex
    context.storage.put_object(get_logo_key(sitter_id, sitter.logo_version), content)
    return sitter


def remove_logo(session: Session, sitter_id: UUID) -> Sitter:
    sitter = lock_sitter(session, sitter_id)
    if sitter.logo_version is not None:
        schedule_prefix_deletion(session, _get_logo_prefix(sitter_id, sitter.logo_version))
        sitter.logo_version = None
    return sitter


def _get_logo_prefix(sitter_id: UUID, logo_version: str) -> str:
    return f"{get_sitter_prefix(sitter_id)}logos/{logo_version}/"
