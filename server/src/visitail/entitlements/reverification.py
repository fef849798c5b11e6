"""Checks stored entitlements against their store again, to find renewals and refunds."""

import logging

from sqlalchemy import select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.database import commit_transaction
from visitail.entitlements.models import Entitlement
from visitail.entitlements.plans import update_plan
from visitail.entitlements.service import fetch_purchase
from visitail.entitlements.stores.protocol import InvalidReceiptError, PurchaseStatus
from visitail.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def reverify_entitlement(context: AppContext, session: Session, entitlement: Entitlement) -> None:
    """Apply the store's current state. Raises `StoreUnavailableError` with nothing changed."""
    now = context.clock.get_current_time()
    try:
        purchase = fetch_purchase(context, entitlement)
    except InvalidReceiptError as error:
        # The store accepted this receipt before, so the cause may be a wrong setting. Only an
        # explicit refund ends a purchase early; a subscription still ends at `valid_until`.
        logger.warning("%s rejected a stored receipt: %s", entitlement.store, error)
        lock_sitter(session, entitlement.sitter_id)
        entitlement.verified_at = now
        if entitlement.valid_until is not None and entitlement.valid_until <= now:
            entitlement.status = PurchaseStatus.EXPIRED
        return
    with update_plan(context, session, entitlement.sitter_id):
        entitlement.apply_purchase(purchase, now)


def require_pro_plan(context: AppContext, session: Session, sitter: Sitter) -> None:
    """Raise `pro_required`, but only after the store has confirmed that there was no renewal."""
    now = context.clock.get_current_time()
    if sitter.is_pro(now):
        return
    unconfirmed_entitlements = session.scalars(
        select(Entitlement).where(
            Entitlement.sitter_id == sitter.id, Entitlement.status == PurchaseStatus.ACTIVE
        )
    ).all()
    for entitlement in unconfirmed_entitlements:
        reverify_entitlement(context, session, entitlement)
        commit_transaction(session)
    if not sitter.is_pro(now):
        raise ApiError(ErrorCode.PRO_REQUIRED, "This operation requires an active Pro plan")
