from collections.abc import Callable

from fastapi import Request, Response
from fastapi.responses import HTMLResponse

_CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "style-src 'self'",
        "script-src 'self'",
        "img-src 'self'",
        "font-src data:",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
)
_PRIVATE_HEADERS = {
    # A browser may keep a copy, but must pass the link check again before each use.
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": _CONTENT_SECURITY_POLICY,
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}


def build_conditional_response(
    request: Request, version: str, media_type: str, load_content: Callable[[], str | bytes]
) -> Response:
    """Return 304, without calling `load_content`, when the browser already holds `version`."""
    # The tag is weak because gzip changes the bytes.
    headers = _PRIVATE_HEADERS | {"ETag": f'W/"{version}"'}
    if f'"{version}"' in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return Response(load_content(), media_type=media_type, headers=headers)


def build_error_page_response(html: str, status_code: int) -> Response:
    return HTMLResponse(html, status_code, _PRIVATE_HEADERS)
