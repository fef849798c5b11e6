from sqlalchemy import select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import get_or_create_sitter
from visitail.accounts.service import build_account
from visitail.auth.codes import CODE_LIFETIME
from visitail.auth.hashing import compute_keyed_hash
from visitail.auth.lockout import check_lockout
from visitail.auth.models import FailedSignIn, SignInCode
from visitail.auth.schemas import AuthSession, SignInCodeEntry, SignInCodeRequest
from visitail.auth.tokens import create_token
from visitail.context import AppContext
from visitail.database import acquire_advisory_lock, commit_transaction, run_after_commit
from visitail.errors import ApiError, ErrorCode
from visitail.mail.sign_in_mail import SignInMail
from visitail.mail.tasks import enqueue_sign_in_mail


def issue_code(context: AppContext, session: Session, request: SignInCodeRequest, ip: str) -> None:
    """Never reads the sitters table, so neither response nor timing reveals an account."""
    settings = context.settings
    auth_sub = compute_keyed_hash(settings, "email", request.email)
    ip_hash = compute_keyed_hash(settings, "ip", ip)
    context.rate_limiter.count_request(settings.code_requests_per_ip, f"code-request:{ip_hash}")
    context.rate_limiter.count_request(settings.code_requests_per_address, auth_sub)

    mail = SignInMail(
        recipient=request.email,
        language=request.lang,
        code=context.generate_sign_in_code(request.email),
        expires_at=context.clock.get_current_time() + CODE_LIFETIME,
    )
    code_hash = _hash_code(context, auth_sub, mail.code)
    session.add(SignInCode(auth_sub=auth_sub, code_hash=code_hash, expires_at=mail.expires_at))
    run_after_commit(session, lambda: enqueue_sign_in_mail(context, mail))


def redeem_code(context: AppContext, session: Session, entry: SignInCodeEntry, ip: str) -> Sitter:
    """Consume the code and return the address's account, which the first sign-in creates."""
    settings = context.settings
    auth_sub = compute_keyed_hash(settings, "email", entry.email)
    ip_hash = compute_keyed_hash(settings, "ip", ip)
    context.rate_limiter.count_request(settings.code_entries_per_ip, f"code-entry:{ip_hash}")

    acquire_advisory_lock(session, f"sign-in:{auth_sub}")
    now = context.clock.get_current_time()
    check_lockout(session, auth_sub, ip_hash, now)
    code = session.scalar(
        select(SignInCode)
        .filter_by(auth_sub=auth_sub, code_hash=_hash_code(context, auth_sub, entry.code))
        .order_by(SignInCode.expires_at.desc())
        .limit(1)
    )
    if code is None:
        session.add(FailedSignIn(auth_sub=auth_sub, ip_hash=ip_hash, failed_at=now))
        # The error rolls the request's transaction back, and the failure must still count.
        commit_transaction(session)
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong or has already been used")
    if code.expires_at <= now:
        raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired")

    session.delete(code)
    context.rate_limiter.reset_count(settings.code_requests_per_address, auth_sub)
    return get_or_create_sitter(session, auth_sub)


def create_auth_session(context: AppContext, session: Session, sitter: Sitter) -> AuthSession:
    return AuthSession(
        token=create_token(context, sitter.id), account=build_account(session, sitter)
    )


def _hash_code(context: AppContext, auth_sub: str, code: str) -> str:
    return compute_keyed_hash(context.settings, "code", f"{auth_sub}:{code}")
