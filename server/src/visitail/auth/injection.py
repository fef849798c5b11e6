from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from visitail.accounts.models import Sitter
from visitail.auth.tokens import authenticate_token
from visitail.errors import ApiError, ErrorCode
from visitail.injection import Context, DatabaseSession

_BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def _get_current_sitter(
    context: Context, session: DatabaseSession, credentials: _BearerCredentials
) -> Sitter:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    return authenticate_token(context, session, credentials.credentials)


async def _get_client_ip(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 /64 network, all of which one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


CurrentSitter = Annotated[Sitter, Depends(_get_current_sitter)]
ClientIp = Annotated[str, Depends(_get_client_ip)]
