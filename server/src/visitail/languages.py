import re
from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    ES = "es"


_LANGUAGE_RANGE_PATTERN = re.compile(
    rf"(?P<language>{'|'.join(Language)})(-[a-z0-9-]+)?(;q=(?P<quality>[01](\.\d*)?))?"
)


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language that an Accept-Language header prefers, or English."""
    best_language, best_quality = Language.EN, 0.0
    for language_range in accept_language.lower().replace(" ", "").split(","):
        match = _LANGUAGE_RANGE_PATTERN.fullmatch(language_range)
        if match is None:
            continue
        quality = float(match["quality"] or 1)
        if quality > best_quality:
            best_language, best_quality = Language(match["language"]), quality
    return best_language
