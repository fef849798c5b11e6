from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base
from visitail.languages import Language


class Plan(StrEnum):
    FREE = "free"
    PRO_YEARLY = "pro_yearly"
    PRO_LIFETIME = "pro_lifetime"


class AccentColor(StrEnum):
    PINK = "pink"
    BLUE = "blue"
    GREEN = "green"
    ORANGE = "orange"
    PURPLE = "purple"
    BROWN = "brown"


class Sitter(Base):
    __tablename__ = "sitters"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_sub: Mapped[str] = mapped_column(unique=True)
    """Keyed hash of the email address, which is not stored."""
    business_name: Mapped[str | None]
    default_lang: Mapped[Language] = mapped_column(default=Language.EN)
    accent_color: Mapped[AccentColor] = mapped_column(default=AccentColor.PINK)
    logo_version: Mapped[str | None]
    """Random for each upload, and part of the logo's object key."""
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]

    def is_pro(self, now: datetime) -> bool:
        if self.plan is Plan.PRO_YEARLY:
            return self.plan_expires_at is not None and now < self.plan_expires_at
        return self.plan is Plan.PRO_LIFETIME
