import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.database import acquire_advisory_lock, commit_transaction, run_after_commit
from visitail.entitlements.models import Entitlement
from visitail.entitlements.plans import find_current_entitlement, set_plan
from visitail.entitlements.schemas import EntitlementResponse, PurchaseReceipt
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
)
from visitail.errors import ApiError, ErrorCode
from visitail.events.schemas import EntitlementUpdatedEvent

logger = logging.getLogger(__name__)

_ERROR_CODES_BY_STATUS = {
    PurchaseStatus.PENDING: ErrorCode.PURCHASE_PENDING,
    PurchaseStatus.EXPIRED: ErrorCode.PURCHASE_EXPIRED,
    PurchaseStatus.REFUNDED: ErrorCode.PURCHASE_REFUNDED,
}


def redeem_receipt(
    context: AppContext, session: Session, sitter_id: UUID, receipt: PurchaseReceipt
) -> EntitlementResponse:
    """Bind the purchase to the account and update the plan. Raises unless it is active."""
    context.rate_limiter.count_request(
        context.settings.purchase_verifications_per_account, f"receipt:{sitter_id}"
    )
    purchase = _query_store(context, receipt)
    if purchase.status is not PurchaseStatus.ACTIVE:
        _record_inactive_purchase(context, session, receipt, purchase)
        raise ApiError(
            _ERROR_CODES_BY_STATUS[purchase.status], f"The purchase status is '{purchase.status}'"
        )
    _release_from_other_accounts(context, session, sitter_id, receipt, purchase)
    _record_active_purchase(context, session, sitter_id, receipt, purchase)
    current_entitlement = find_current_entitlement(session, sitter_id)
    assert current_entitlement is not None, "an active entitlement was just stored"
    return current_entitlement


def reverify_entitlement(context: AppContext, session: Session, entitlement: Entitlement) -> None:
    """Apply the store's current state. Raises `StoreUnavailableError` with nothing changed."""
    now = context.clock.get_current_time()
    try:
        purchase = _query_store(context, entitlement)
    except InvalidReceiptError as error:
        # The store accepted this receipt before, so the cause may be a wrong setting. Only an
        # explicit refund ends a purchase early; a subscription still ends at `valid_until`.
        logger.warning("%s rejected a stored receipt: %s", entitlement.store, error)
        lock_sitter(session, entitlement.sitter_id)
        entitlement.verified_at = now
        if entitlement.valid_until is not None and entitlement.valid_until <= now:
            entitlement.status = PurchaseStatus.EXPIRED
        return
    with _update_plan(context, session, entitlement.sitter_id):
        _copy_store_state(entitlement, purchase, now)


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


def _query_store(context: AppContext, receipt: PurchaseReceipt | Entitlement) -> StorePurchase:
    verifier = context.store_verifiers.get(receipt.store)
    if verifier is None:
        raise StoreUnavailableError(f"No credentials are configured for store '{receipt.store}'")
    return verifier.verify_purchase(receipt.product_id, receipt.purchase_token)


@contextmanager
def _update_plan(context: AppContext, session: Session, sitter_id: UUID) -> Iterator[None]:
    """Lock the account while the block edits its entitlements, then derive its plan."""
    sitter = lock_sitter(session, sitter_id)
    previous_entitlement = find_current_entitlement(session, sitter_id)
    yield
    current_entitlement = find_current_entitlement(session, sitter_id)
    set_plan(sitter, current_entitlement)
    if _get_terms(current_entitlement) != _get_terms(previous_entitlement):
        run_after_commit(
            session,
            lambda: context.event_publisher.publish_event(sitter_id, EntitlementUpdatedEvent()),
        )


def _get_terms(entitlement: EntitlementResponse | None) -> dict[str, object] | None:
    return entitlement.model_dump(exclude={"verified_at"}) if entitlement else None


def _record_inactive_purchase(
    context: AppContext, session: Session, receipt: PurchaseReceipt, purchase: StorePurchase
) -> None:
    """Commits, so that the refund or expiry outlasts the error response."""
    entitlement = session.get(Entitlement, (receipt.store, purchase.purchase_ref))
    if entitlement is not None:
        with _update_plan(context, session, entitlement.sitter_id):
            _copy_store_state(entitlement, purchase, context.clock.get_current_time())
        commit_transaction(session)


def _release_from_other_accounts(
    context: AppContext,
    session: Session,
    sitter_id: UUID,
    receipt: PurchaseReceipt,
    purchase: StorePurchase,
) -> None:
    """A purchase belongs to its buyer or, once that account is deleted, to whoever restores it.

    The buyer can differ from the holder: the App Store keeps `purchase_ref` when a lapsed
    subscription is bought again from another account.
    """
    acquire_advisory_lock(session, f"purchase:{receipt.store}:{purchase.purchase_ref}")
    foreign_entitlements = session.scalars(
        select(Entitlement).where(
            Entitlement.store == receipt.store,
            Entitlement.purchase_ref.in_([purchase.purchase_ref, purchase.replaced_purchase_ref]),
            Entitlement.sitter_id != sitter_id,
        )
    ).all()
    buyer = session.get(Sitter, purchase.buyer_id) if purchase.buyer_id else None
    is_owner = buyer.id == sitter_id if buyer else not foreign_entitlements
    if not is_owner:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "The purchase belongs to another account"
        )
    for entitlement in foreign_entitlements:
        with _update_plan(context, session, entitlement.sitter_id):
            session.delete(entitlement)


def _record_active_purchase(
    context: AppContext,
    session: Session,
    sitter_id: UUID,
    receipt: PurchaseReceipt,
    purchase: StorePurchase,
) -> None:
    entitlement = Entitlement(
        store=receipt.store,
        purchase_ref=purchase.purchase_ref,
        sitter_id=sitter_id,
        product_id=receipt.product_id,
        purchase_token=receipt.purchase_token,
    )
    _copy_store_state(entitlement, purchase, context.clock.get_current_time())
    with _update_plan(context, session, sitter_id):
        if purchase.replaced_purchase_ref is not None:
            session.execute(
                delete(Entitlement).filter_by(
                    store=receipt.store, purchase_ref=purchase.replaced_purchase_ref
                )
            )
        session.merge(entitlement)


def _copy_store_state(entitlement: Entitlement, purchase: StorePurchase, now: datetime) -> None:
    entitlement.status = purchase.status
    entitlement.is_sandbox = purchase.is_sandbox
    entitlement.verified_at = now
    if purchase.status is PurchaseStatus.ACTIVE:
        entitlement.valid_until = purchase.valid_until
        entitlement.will_renew = purchase.will_renew
    else:
        # A paused or suspended subscription can report a future end date, or none.
        entitlement.valid_until = min(purchase.valid_until or entitlement.valid_until or now, now)
        entitlement.will_renew = False
