from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.routing import compile_path
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_BODY_LIMIT_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Limit request bodies while they stream: FastAPI parses a body before the endpoint runs."""

    def __init__(self, app: ASGIApp, limit_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._limit_bytes_by_pattern = {
            compile_path(path)[0]: limit_bytes for path, limit_bytes in limit_bytes_by_path.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        limit_bytes = self._get_limit_bytes(scope["path"])
        declared_bytes = _get_declared_bytes(scope)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(declared_bytes, limit_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes, limit_bytes)
            return message

        await self._app(scope, receive_within_limit, send)

    def _get_limit_bytes(self, path: str) -> int:
        for pattern, limit_bytes in self._limit_bytes_by_pattern.items():
            if pattern.match(path):
                return limit_bytes
        return DEFAULT_BODY_LIMIT_BYTES


def _get_declared_bytes(scope: Scope) -> int:
    """Return 0 for a missing or malformed Content-Length; the received bytes still count."""
    try:
        return int(Headers(scope=scope).get("content-length", ""))
    except ValueError:
        return 0


def _check_body_size(size_bytes: int, limit_bytes: int) -> None:
    if size_bytes > limit_bytes:
        # FastAPI's body parser turns every exception except HTTPException into a 400.
        raise HTTPException(413, f"Request body exceeds {limit_bytes} bytes")
