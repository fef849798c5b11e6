import logging
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, or_, select

from visitail.context import AppContext
from visitail.database import begin_transaction
from visitail.entitlements.models import Entitlement
from visitail.entitlements.reverification import reverify_entitlement
from visitail.entitlements.stores.protocol import PurchaseStatus
from visitail.errors import ApiError

logger = logging.getLogger(__name__)

REVERIFICATION_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed renewal payment within 60 days.
BILLING_RECOVERY_PERIOD = timedelta(days=60)


def reverify_due_entitlements(context: AppContext) -> None:
    """Apply renewals and refunds. An entitlement that fails stays due for the next run."""
    is_due = _build_due_condition(context.clock.get_current_time())
    with begin_transaction(context.engine) as session:
        primary_keys = session.execute(
            select(Entitlement.store, Entitlement.purchase_ref).where(is_due)
        ).all()
    for store, purchase_ref in primary_keys:
        try:
            with begin_transaction(context.engine) as session:
                if entitlement := session.get(Entitlement, (store, purchase_ref)):
                    reverify_entitlement(context, session, entitlement)
        except ApiError as error:
            logger.warning("Skipped the re-verification of a %s purchase: %s", store, error)


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    is_active = Entitlement.status == PurchaseStatus.ACTIVE
    is_expired = Entitlement.status == PurchaseStatus.EXPIRED
    is_stale = Entitlement.verified_at <= now - REVERIFICATION_INTERVAL
    return or_(
        is_active & is_stale,
        is_active & (Entitlement.valid_until <= now),
        is_expired & is_stale & (Entitlement.valid_until > now - BILLING_RECOVERY_PERIOD),
    )
