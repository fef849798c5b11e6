from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base
from visitail.entitlements.stores.protocol import ProductId, PurchaseStatus, Store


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
