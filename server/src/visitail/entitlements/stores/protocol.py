from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from visitail.errors import ApiError, ErrorCode


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class ProductId(StrEnum):
    YEARLY = "visitail.pro.yearly"
    LIFETIME = "visitail.pro.lifetime"


class PurchaseStatus(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class StorePurchase:
    """The store's current record of a purchase."""

    purchase_ref: str
    """Identifies the purchase within its store, across renewals and restores."""
    status: PurchaseStatus
    valid_until: datetime | None = None
    will_renew: bool = False
    buyer_id: UUID | None = None
    """The sitter id that the app attached to the purchase."""
    is_sandbox: bool = False
    replaced_purchase_ref: str | None = None


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class StoreUnavailableError(ApiError):
    """The store gave no usable response, so the state of the purchase is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, message)


class StoreVerifier(Protocol):
    def verify_purchase(self, product_id: ProductId, purchase_token: str) -> StorePurchase:
        """Query the store. Raises `InvalidReceiptError` or `StoreUnavailableError`."""
        ...


def parse_buyer_id(account_token: str | None) -> UUID | None:
    """A purchase made outside the app, such as with a promo code, carries no sitter id."""
    try:
        return UUID(account_token or "")
    except ValueError:
        return None
