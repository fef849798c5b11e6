import re
from datetime import datetime

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from visitail.journals.page.assets import ASSETS_VERSION, TEMPLATES_DIRECTORY
from visitail.journals.page.queries import SharedJournal, VisitPage
from visitail.journals.page.status import build_page_status, get_journal_phase
from visitail.journals.page.translations import TRANSLATIONS
from visitail.languages import Language

_FIRST_LETTER_OF_WORD = re.compile(r"([^\W_])\S*")


def render_journal(
    shared_journal: SharedJournal, visit_page: VisitPage, now: datetime, *, is_first_page: bool
) -> str:
    template = _ENVIRONMENTS[shared_journal.journal.lang].get_template("journal.html")
    return template.render(
        path=f"/j/{shared_journal.link.token}",
        sitter=shared_journal.sitter,
        business_name=shared_journal.sitter.business_name or "",
        journal=shared_journal.journal,
        phase=get_journal_phase(shared_journal, now),
        status=build_page_status(shared_journal, now),
        visit_page=visit_page,
        is_first_page=is_first_page,
    )


def render_unavailable_page(lang: Language, *, is_temporary: bool = False) -> str:
    return _ENVIRONMENTS[lang].get_template("unavailable.html").render(is_temporary=is_temporary)


def _get_monogram(business_name: str) -> str:
    return "".join(_FIRST_LETTER_OF_WORD.findall(business_name)[:2]).upper()


def _format_utc_offset(offset_minutes: int) -> str:
    hours, minutes = divmod(abs(offset_minutes), 60)
    sign = "\N{MINUS SIGN}" if offset_minutes < 0 else "+"
    return f"UTC{sign}{hours}:{minutes:02}".removesuffix(":00")


def _create_environment(lang: Language) -> Environment:
    environment = Environment(
        loader=FileSystemLoader(TEMPLATES_DIRECTORY),
        autoescape=True,
        auto_reload=False,
        extensions=["jinja2.ext.i18n"],
        lstrip_blocks=True,
        trim_blocks=True,
        undefined=StrictUndefined,
    )
    environment.filters.update(monogram=_get_monogram, utc_offset=_format_utc_offset)
    environment.globals.update(
        assets_version=ASSETS_VERSION,
        gettext=TRANSLATIONS[lang].gettext,
        lang=lang,
        ngettext=TRANSLATIONS[lang].ngettext,
    )
    return environment


_ENVIRONMENTS = {lang: _create_environment(lang) for lang in Language}
