from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base


class PendingDeletion(Base):
    """An outbox row, committed together with the deletion of the rows that own the objects."""

    __tablename__ = "pending_deletions"

    prefix: Mapped[str] = mapped_column(primary_key=True)
