from fastapi import APIRouter

from visitail.auth import service
from visitail.auth.injection import ClientIp, CurrentSitter
from visitail.auth.schemas import AuthSession, SignInCodeEntry, SignInCodeRequest
from visitail.injection import Context, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def request_sign_in_code(
    context: Context, session: DatabaseSession, ip: ClientIp, request: SignInCodeRequest
) -> None:
    """Email a six-digit code. Errors: `rate_limited`."""
    service.issue_code(context, session, request, ip)


@router.post("/verify")
def verify_sign_in_code(
    context: Context, session: DatabaseSession, ip: ClientIp, entry: SignInCodeEntry
) -> AuthSession:
    """Errors: `invalid_code`, `code_expired`, `too_many_attempts`, `rate_limited`."""
    sitter = service.redeem_code(context, session, entry, ip)
    return service.create_auth_session(context, session, sitter)


@router.post("/refresh")
def refresh_session(
    context: Context, session: DatabaseSession, sitter: CurrentSitter
) -> AuthSession:
    """Return a token that is valid for another 90 days."""
    return service.create_auth_session(context, session, sitter)
