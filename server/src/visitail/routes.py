"""Every router of the API, and the routes whose body may exceed the default limit."""

from fastapi import APIRouter

from visitail.accounts.router import router as accounts_router
from visitail.auth.router import router as auth_router
from visitail.body_limit import DEFAULT_BODY_LIMIT_BYTES
from visitail.entitlements.router import router as entitlements_router
from visitail.events.router import router as events_router
from visitail.health.router import router as health_router
from visitail.journals.page.router import router as journal_page_router
from visitail.journals.router import router as journals_router
from visitail.legal.router import router as legal_router
from visitail.photos.encoding import MAX_UPLOAD_BYTES
from visitail.photos.router import router as photos_router

ROUTERS: list[APIRouter] = [
    # Routes are matched in order, and the page's status poll is the most frequent request.
    journal_page_router,
    auth_router,
    accounts_router,
    entitlements_router,
    journals_router,
    photos_router,
    events_router,
    health_router,
    legal_router,
]

# The allowance on top of the 10 MB file is for the multipart framing.
_IMAGE_BODY_LIMIT_BYTES = MAX_UPLOAD_BYTES + DEFAULT_BODY_LIMIT_BYTES

BODY_LIMIT_BYTES_BY_PATH = {
    "/account/logo": _IMAGE_BODY_LIMIT_BYTES,
    "/photos/{key}": _IMAGE_BODY_LIMIT_BYTES,
    "/stays/{stay_id}/snapshot": 8 * 1024 * 1024,
}
