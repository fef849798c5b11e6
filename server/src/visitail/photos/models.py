from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitail.database import Base


class Photo(Base):
    """Created by whichever arrives first: the snapshot that lists the photo, or its upload."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    """Names the objects, so a pending deletion cannot reach a later upload of the same key."""
    key: Mapped[UUID] = mapped_column(unique=True)
    """Chosen by the phone."""
    sitter_id: Mapped[UUID] = mapped_column(
        ForeignKey("sitters.id", ondelete="CASCADE"), index=True
    )
    stay_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("journals.stay_id", ondelete="SET NULL"), index=True
    )
    """The journal whose snapshot lists the photo. Without one, the photo is never served."""
    uploaded_at: Mapped[datetime | None]
