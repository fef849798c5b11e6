from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from visitail.accounts.models import Sitter
from visitail.context import AppContext
from visitail.database import acquire_advisory_lock, commit_transaction
from visitail.entitlements.models import Entitlement
from visitail.entitlements.plans import find_current_entitlement, update_plan
from visitail.entitlements.schemas import EntitlementResponse, PurchaseReceipt
from visitail.entitlements.stores.protocol import (
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
)
from visitail.errors import ApiError, ErrorCode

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
    purchase = fetch_purchase(context, receipt)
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


def fetch_purchase(context: AppContext, receipt: PurchaseReceipt | Entitlement) -> StorePurchase:
    verifier = context.store_verifiers.get(receipt.store)
    if verifier is None:
        raise StoreUnavailableError(f"No credentials are configured for store '{receipt.store}'")
    return verifier.verify_purchase(receipt.product_id, receipt.purchase_token)


def _record_inactive_purchase(
    context: AppContext, session: Session, receipt: PurchaseReceipt, purchase: StorePurchase
) -> None:
    """Commits, so that the refund or expiry outlasts the error response."""
    entitlement = session.get(Entitlement, (receipt.store, purchase.purchase_ref))
    if entitlement is not None:
        with update_plan(context, session, entitlement.sitter_id):
            entitlement.apply_purchase(purchase, context.clock.get_current_time())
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
        with update_plan(context, session, entitlement.sitter_id):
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
    entitlement.apply_purchase(purchase, context.clock.get_current_time())
    with update_plan(context, session, sitter_id):
        if purchase.replaced_purchase_ref is not None:
            session.execute(
                delete(Entitlement).filter_by(
                    store=receipt.store, purchase_ref=purchase.replaced_purchase_ref
                )
            )
        session.merge(entitlement)
