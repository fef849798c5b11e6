from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base
from visitail.entitlements.stores.protocol import ProductId, PurchaseStatus, Store, StorePurchase


class Entitlement(Base):
    """A verified purchase. The primary key binds it to one account at a time."""

    __tablename__ = "entitlements"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_ref: Mapped[str] = mapped_column(primary_key=True)
    sitter_id: Mapped[UUID] = mapped_column(
        ForeignKey("sitters.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[ProductId]
    purchase_token: Mapped[str]
    status: Mapped[PurchaseStatus]
    valid_until: Mapped[datetime | None]
    will_renew: Mapped[bool]
    is_sandbox: Mapped[bool]
    verified_at: Mapped[datetime]

    def apply_purchase(self, purchase: StorePurchase, now: datetime) -> None:
        self.status = purchase.status
        self.is_sandbox = purchase.is_sandbox
        self.verified_at = now
        if purchase.status is PurchaseStatus.ACTIVE:
            self.valid_until = purchase.valid_until
            self.will_renew = purchase.will_renew
        else:
            # A paused or suspended subscription can report a future end date, or none.
            self.valid_until = min(purchase.valid_until or self.valid_until or now, now)
            self.will_renew = False
