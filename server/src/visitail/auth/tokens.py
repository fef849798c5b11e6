from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import get_sitter
from visitail.context import AppContext
from visitail.errors import ApiError, ErrorCode

TOKEN_LIFETIME = timedelta(days=90)


def create_token(context: AppContext, sitter_id: UUID) -> str:
    claims = {"sub": str(sitter_id), "exp": context.clock.get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, _load_signing_key(context))


def authenticate_token(context: AppContext, session: Session, token: str) -> Sitter:
    """Return the token's sitter, or raise `invalid_token` or `account_not_found`."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(context),
            # PyJWT reads the system time; `exp` is compared with the context's clock below.
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The bearer token is invalid") from error
    if claims["exp"] <= context.clock.get_current_time().timestamp():
        raise ApiError(ErrorCode.INVALID_TOKEN, "The bearer token has expired")
    return get_sitter(session, UUID(claims["sub"]))


def _load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.token_signing_key.get_secret_value(), "HS256")
