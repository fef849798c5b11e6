from uuid import UUID

from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import lock_sitter
from visitail.accounts.schemas import Account, BusinessProfile
from visitail.entitlements.plans import find_current_entitlement
from visitail.storage.service import get_sitter_prefix, schedule_prefix_deletion


def build_account(session: Session, sitter: Sitter) -> Account:
    return Account(
        id=sitter.id,
        business_name=sitter.business_name,
        default_lang=sitter.default_lang,
        accent_color=sitter.accent_color,
        logo_version=sitter.logo_version,
        plan=sitter.plan,
        plan_expires_at=sitter.plan_expires_at,
        entitlement=find_current_entitlement(session, sitter.id),
    )


def update_profile(session: Session, sitter_id: UUID, profile: BusinessProfile) -> Sitter:
    sitter = lock_sitter(session, sitter_id)
    sitter.business_name = profile.business_name
    sitter.default_lang = profile.default_lang
    sitter.accent_color = profile.accent_color
    return sitter


def delete_account(session: Session, sitter_id: UUID) -> None:
    """Entitlements, journals, links and photo rows cascade from the sitter row."""
    session.delete(lock_sitter(session, sitter_id))
    schedule_prefix_deletion(session, get_sitter_prefix(sitter_id))
