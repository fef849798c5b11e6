from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Header
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from visitail.context import AppContext
from visitail.injection import Context
from visitail.languages import Language, negotiate_language

router = APIRouter(include_in_schema=False)

_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self'"
    ),
    "Vary": "Accept-Language",
}

_templates = Environment(
    # The journal page's templates supply the color tokens and the base styles.
    loader=ChoiceLoader([PackageLoader("visitail.legal"), PackageLoader("visitail.journals.page")]),
    autoescape=True,
    undefined=StrictUndefined,
)


async def _select_language(
    lang: str = "", accept_language: Annotated[str, Header()] = ""
) -> Language:
    """A supported `lang` wins because it comes first, with the highest quality."""
    return negotiate_language(f"{lang},{accept_language}")


_PageLanguage = Annotated[Language, Depends(_select_language)]


@router.get("/privacy")
def get_privacy_page(context: Context, language: _PageLanguage) -> HTMLResponse:
    return _render_page(context, "privacy", language)


@router.get("/terms")
def get_terms_page(context: Context, language: _PageLanguage) -> HTMLResponse:
    return _render_page(context, "terms", language)


def _render_page(
    context: AppContext, page: Literal["privacy", "terms"], language: Language
) -> HTMLResponse:
    html = _templates.get_template(f"{language}/{page}.html").render(
        page=page, lang=language, contact_email=context.settings.mail_sender.email
    )
    return HTMLResponse(html, headers=_HEADERS)
