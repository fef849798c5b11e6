import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from visitail.accounts.models import AccentColor, Plan
from visitail.entitlements.schemas import EntitlementResponse
from visitail.languages import Language
from visitail.schemas import ApiSchema

# Control characters, and the lone surrogate that remains of a truncated emoji.
_UNPRINTABLE_CATEGORIES = ("Cc", "Cs")


def _normalize_single_line(text: object) -> object:
    """Compose accents, and collapse whitespace and unprintable characters into single spaces."""
    if not isinstance(text, str):
        return text
    printable_text = "".join(
        " " if unicodedata.category(character) in _UNPRINTABLE_CATEGORIES else character
        for character in text
    )
    return unicodedata.normalize("NFC", " ".join(printable_text.split()))


BusinessName = Annotated[
    str, Field(min_length=1, max_length=60), BeforeValidator(_normalize_single_line)
]


class BusinessProfile(ApiSchema):
    business_name: BusinessName
    default_lang: Language
    accent_color: AccentColor


class Account(ApiSchema):
    id: UUID
    business_name: str | None
    """Null until the business profile has been saved."""
    default_lang: Language
    accent_color: AccentColor
    logo_version: str | None
    """Changes with each upload. Null without a logo."""
    plan: Plan
    """Stays `pro_yearly` after the subscription expires: compare `planExpiresAt` with the time."""
    plan_expires_at: datetime | None
    entitlement: EntitlementResponse | None
