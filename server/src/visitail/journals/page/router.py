"""The public routes that the owner's browser calls. The token in the path is the credential.

They do not use `DatabaseSession`, which reserves pool capacity for the whole request: slow storage
reads would block the rest of the API, and each poll would cost three more thread pool dispatches.
"""

import logging
from typing import Annotated
from uuid import UUID

import sqlalchemy.exc
from fastapi import APIRouter, Query, Request, Response

from visitail.accounts.logos import read_logo
from visitail.context import AppContext
from visitail.database import begin_transaction
from visitail.errors import ApiError
from visitail.injection import Context
from visitail.journals.page import queries
from visitail.journals.page.rendering import render_journal, render_unavailable_page
from visitail.journals.page.responses import build_conditional_response, build_error_page_response
from visitail.journals.page.status import build_page_status, compute_digest
from visitail.journals.page.view_tracking import record_view
from visitail.languages import negotiate_language
from visitail.photos.encoding import PhotoVariant, encode_logo_thumbnail
from visitail.photos.service import read_photo

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/j/{token}", include_in_schema=False)

Cursor = Annotated[str | None, Query(pattern=r"^[0-9a-f-]{0,64}$")]


@router.get("")
def get_journal_page(
    context: Context, request: Request, token: str, before: Cursor = None, through: Cursor = None
) -> Response:
    """The browser displays this response, so its errors are HTML instead of JSON."""
    browser_lang = negotiate_language(request.headers.get("accept-language", ""))
    try:
        return _build_page_response(context, request, token, before, through)
    except queries.InactiveLinkError as error:
        return build_error_page_response(render_unavailable_page(error.lang), 410)
    except ApiError:
        return build_error_page_response(render_unavailable_page(browser_lang), 404)
    except (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError) as error:
        logger.error("PostgreSQL is unavailable: %s", error)
        html = render_unavailable_page(browser_lang, is_temporary=True)
        return build_error_page_response(html, 503)


@router.get("/status")
def get_journal_status(context: Context, token: str) -> Response:
    """Polled by every open page."""
    status = build_page_status(
        _load_shared_journal(context, token), context.clock.get_current_time()
    )
    headers = {"Cache-Control": "no-store"}
    return Response(status.model_dump_json(), media_type="application/json", headers=headers)


@router.get("/photos/{photo_id}/{variant}")
def get_journal_photo(
    context: Context, request: Request, token: str, photo_id: UUID, variant: PhotoVariant
) -> Response:
    with begin_transaction(context.engine) as session:
        shared_journal = queries.get_shared_journal(
            session, token, context.clock.get_current_time()
        )
        photo = queries.get_listed_photo(session, shared_journal.journal.stay_id, photo_id)
    media_type = "image/jpeg" if variant is PhotoVariant.FULL else "image/webp"
    return build_conditional_response(
        request, str(photo.id), media_type, lambda: read_photo(context, photo, variant)
    )


@router.get("/logo")
def get_journal_logo(context: Context, request: Request, token: str) -> Response:
    sitter = _load_shared_journal(context, token).sitter
    return build_conditional_response(
        request,
        compute_digest(sitter.logo_version),
        "image/webp",
        lambda: encode_logo_thumbnail(read_logo(context, sitter)),
    )


@router.post("/views", status_code=204)
def report_journal_view(context: Context, token: str) -> None:
    """Sent by the page's script, which a link preview does not run."""
    with begin_transaction(context.engine) as session:
        shared_journal = queries.get_shared_journal(
            session, token, context.clock.get_current_time()
        )
        record_view(context, session, shared_journal.link)


def _load_shared_journal(context: AppContext, token: str) -> queries.SharedJournal:
    with begin_transaction(context.engine) as session:
        return queries.get_shared_journal(session, token, context.clock.get_current_time())


def _build_page_response(
    context: AppContext, request: Request, token: str, before: str | None, through: str | None
) -> Response:
    now = context.clock.get_current_time()
    with begin_transaction(context.engine) as session:
        shared_journal = queries.get_shared_journal(session, token, now)
        status = build_page_status(shared_journal, now)

        def render_page() -> str:
            stay_id = shared_journal.journal.stay_id
            visit_page = queries.get_visit_page(session, stay_id, before=before, through=through)
            return render_journal(shared_journal, visit_page, now, is_first_page=before is None)

        version = compute_digest(status.version, status.updated_label)
        return build_conditional_response(request, version, "text/html", render_page)
