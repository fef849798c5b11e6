from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_sub: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class FailedSignIn(Base):
    """One wrong code entry."""

    __tablename__ = "failed_sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_sub: Mapped[str] = mapped_column(index=True)
    ip_hash: Mapped[str]
    failed_at: Mapped[datetime]
