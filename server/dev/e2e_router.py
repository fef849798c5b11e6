"""Routes with which end-to-end tests read mail, create sessions and move the clock."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.logins import get_or_create_sitter_by_email, replace_plan
from dev.offset_clock import OffsetClock
from dev.smtp_sink import ReceivedMail, find_latest_mail
from visitail.accounts.models import Plan
from visitail.accounts.schemas import BusinessName
from visitail.auth.schemas import AuthSession, EmailAddress
from visitail.auth.service import create_auth_session
from visitail.errors import ApiError, ErrorCode
from visitail.injection import Context, DatabaseSession
from visitail.schemas import ApiSchema

router = APIRouter(prefix="/dev", include_in_schema=False)


class SessionRequest(ApiSchema):
    """An omitted field keeps the account's current value."""

    email: EmailAddress
    plan: Plan | None = None
    plan_expires_at: AwareDatetime | None = None
    business_name: BusinessName | None = None


class ClockOffset(ApiSchema):
    offset_seconds: float


@router.get("/mail")
def get_latest_mail(context: Context, to: EmailAddress) -> ReceivedMail:
    mail = find_latest_mail(context.redis, to)
    if mail is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The SMTP sink has received no mail for {to}")
    return mail


@router.post("/sessions")
def create_session(
    context: Context, session: DatabaseSession, request: SessionRequest
) -> AuthSession:
    sitter = get_or_create_sitter_by_email(context, session, request.email)
    if request.business_name is not None:
        sitter.business_name = request.business_name
    if request.plan is not None:
        replace_plan(context, session, sitter, request.plan, request.plan_expires_at)
    return create_auth_session(context, session, sitter)


@router.post("/clock", status_code=204)
def set_clock_offset(context: Context, offset: ClockOffset) -> None:
    OffsetClock(context.redis).set_offset(offset.offset_seconds)
