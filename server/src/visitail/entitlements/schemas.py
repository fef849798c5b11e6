from datetime import datetime

from pydantic import ConfigDict, Field

from visitail.entitlements.stores.protocol import ProductId, Store
from visitail.schemas import ApiSchema


class PurchaseReceipt(ApiSchema):
    store: Store
    product_id: ProductId
    purchase_token: str = Field(max_length=20_000, pattern=r"^[!-~]+$")
    """The signed transaction (JWS) on iOS; the Play purchase token on Android."""


class EntitlementResponse(ApiSchema):
    model_config = ConfigDict(from_attributes=True)

    store: Store
    product_id: ProductId
    purchase_ref: str
    valid_until: datetime | None
    """Null for the lifetime product. In the past for a subscription that has expired."""
    verified_at: datetime
    will_renew: bool
