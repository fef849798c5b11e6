import re
from datetime import UTC, datetime, timedelta

from visitail.clock import Clock
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
)

_SUBSCRIPTION_PERIOD = timedelta(days=365)
_TOKEN_PATTERN = re.compile(
    r"dev:(?P<outcome>active|pending|expired|refunded|unavailable)"
    r":(?P<purchase_ref>[^:]{1,200})(:(?P<valid_until_ms>\d{1,13}))?"
)


class FakeStoreVerifier:
    """Reads the outcome from the token: `dev:<outcome>:<purchaseRef>[:<validUntil epoch ms>]`.

    A subscription with `validUntil` expires then. Without it, it is always valid for a year more.
    """

    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    def verify_purchase(self, product_id: ProductId, purchase_token: str) -> StorePurchase:
        match = _TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidReceiptError("purchaseToken does not match dev:<outcome>:<purchaseRef>")
        if match["outcome"] == "unavailable":
            raise StoreUnavailableError("purchaseToken selects the outcome 'unavailable'")

        status = PurchaseStatus(match["outcome"])
        if product_id is ProductId.LIFETIME:
            if status is PurchaseStatus.EXPIRED:
                raise InvalidReceiptError("The outcome 'expired' requires the yearly product")
            return StorePurchase(match["purchase_ref"], status)

        now = self._clock.get_current_time()
        valid_until = now + _SUBSCRIPTION_PERIOD
        if match["valid_until_ms"]:
            valid_until = datetime.fromtimestamp(int(match["valid_until_ms"]) / 1000, UTC)
        if status is PurchaseStatus.ACTIVE and valid_until <= now:
            status = PurchaseStatus.EXPIRED
        will_renew = status is PurchaseStatus.ACTIVE
        return StorePurchase(match["purchase_ref"], status, valid_until, will_renew)
