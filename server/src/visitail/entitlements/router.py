from fastapi import APIRouter

from visitail.auth.injection import CurrentSitter
from visitail.entitlements.schemas import EntitlementResponse, PurchaseReceipt
from visitail.entitlements.service import redeem_receipt
from visitail.injection import Context, DatabaseSession

router = APIRouter(prefix="/entitlements", tags=["entitlements"])


@router.post("/verify")
def verify_entitlement(
    context: Context, session: DatabaseSession, sitter: CurrentSitter, receipt: PurchaseReceipt
) -> EntitlementResponse:
    """Verify a purchase with its store and return the account's best entitlement. Idempotent.

    Errors: `invalid_receipt`, `purchase_pending`, `purchase_expired`, `purchase_refunded`,
    `purchase_owned_by_other_account`, `store_unavailable`, `rate_limited`.
    """
    return redeem_receipt(context, session, sitter.id, receipt)
