"""Derives a sitter's plan from their entitlements."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from visitail.accounts.models import Plan, Sitter
from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.entitlements.models import Entitlement
from visitail.entitlements.schemas import EntitlementResponse
from visitail.entitlements.stores.protocol import ProductId, PurchaseStatus
from visitail.events.schemas import EntitlementUpdatedEvent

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


@contextmanager
def update_plan(context: AppContext, session: Session, sitter_id: UUID) -> Iterator[None]:
    """Lock the account while the block edits its entitlements, then derive its plan."""
    sitter = lock_sitter(session, sitter_id)
    previous_entitlement = find_current_entitlement(session, sitter_id)
    yield
    current_entitlement = find_current_entitlement(session, sitter_id)
    set_plan(sitter, current_entitlement)
    if _get_comparable_fields(current_entitlement) != _get_comparable_fields(previous_entitlement):
        context.event_publisher.publish_after_commit(session, sitter_id, EntitlementUpdatedEvent())


def _get_comparable_fields(entitlement: EntitlementResponse | None) -> dict[str, object] | None:
    return entitlement.model_dump(exclude={"verified_at"}) if entitlement else None
