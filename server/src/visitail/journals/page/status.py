import hashlib
from datetime import datetime, timedelta
from enum import StrEnum
from functools import lru_cache

from babel.dates import format_timedelta

from visitail.journals.page.assets import ASSETS_VERSION
from visitail.journals.page.queries import SharedJournal
from visitail.journals.page.translations import TRANSLATIONS
from visitail.languages import Language
from visitail.schemas import ApiSchema


class JournalPhase(StrEnum):
    LIVE = "live"
    VISIT_IN_PROGRESS = "visit_in_progress"
    ENDED = "ended"
    NO_LONGER_UPDATED = "no_longer_updated"


class PageStatus(ApiSchema):
    version: str
    """Changes whenever the page would render differently, apart from `updated_label`."""
    updated_label: str


def get_journal_phase(shared_journal: SharedJournal, now: datetime) -> JournalPhase:
    if not shared_journal.sitter.is_pro(now):
        return JournalPhase.NO_LONGER_UPDATED
    if shared_journal.journal.in_progress_start_label is not None:
        return JournalPhase.VISIT_IN_PROGRESS
    if shared_journal.journal.ends_at <= now:
        return JournalPhase.ENDED
    return JournalPhase.LIVE


def build_page_status(shared_journal: SharedJournal, now: datetime) -> PageStatus:
    version_parts = (
        ASSETS_VERSION,
        shared_journal.journal.content_version,
        get_journal_phase(shared_journal, now),
        shared_journal.sitter.accent_color,
        shared_journal.sitter.logo_version,
        shared_journal.sitter.business_name,
    )
    age_minutes = (now - shared_journal.journal.updated_at) // timedelta(minutes=1)
    return PageStatus(
        version=compute_digest(*version_parts),
        updated_label=_format_updated_label(shared_journal.journal.lang, age_minutes),
    )


def compute_digest(*parts: object) -> str:
    return hashlib.blake2s("\n".join(map(str, parts)).encode(), digest_size=12).hexdigest()


@lru_cache(maxsize=4096)
def _format_updated_label(lang: Language, age_minutes: int) -> str:
    gettext = TRANSLATIONS[lang].gettext
    if age_minutes < 1:
        return gettext("Updated just now")
    age = timedelta(minutes=-age_minutes)
    time_ago = format_timedelta(age, threshold=1, add_direction=True, format="short", locale=lang)
    return gettext("Updated %(time_ago)s") % {"time_ago": time_ago}
