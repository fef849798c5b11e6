"""Derives a sitter's plan from their entitlements."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from visitail.accounts.models import Plan, Sitter
from visitail.entitlements.models import Entitlement
from visitail.entitlements.schemas import EntitlementResponse
from visitail.entitlements.stores.protocol import ProductId, PurchaseStatus

PLANS_BY_PRODUCT_ID = {ProductId.YEARLY: Plan.PRO_YEARLY, ProductId.LIFETIME: Plan.PRO_LIFETIME}


def find_current_entitlement(session: Session, sitter_id: UUID) -> EntitlementResponse | None:
    """Return the lifetime purchase, else the subscription that ends last, even if it has ended."""
    entitlement = session.scalar(
        select(Entitlement)
        .where(Entitlement.sitter_id == sitter_id, Entitlement.status != PurchaseStatus.REFUNDED)
        .order_by(Entitlement.valid_until.desc().nulls_first(), Entitlement.purchase_ref)
        .limit(1)
    )
    return EntitlementResponse.model_validate(entitlement) if entitlement else None


def set_plan(sitter: Sitter, entitlement: EntitlementResponse | None) -> None:
    sitter.plan = PLANS_BY_PRODUCT_ID[entitlement.product_id] if entitlement else Plan.FREE
    sitter.plan_expires_at = entitlement.valid_until if entitlement else None
