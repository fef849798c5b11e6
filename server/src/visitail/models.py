"""Every mapped class. Importing this module completes `Base.metadata` for Alembic."""

from visitail.accounts.models import Sitter
from visitail.auth.models import FailedSignIn, SignInCode
from visitail.database import Base
from visitail.entitlements.models import Entitlement
from visitail.journals.models import Journal, JournalVisit, Link
from visitail.photos.models import Photo
from visitail.storage.models import PendingDeletion

__all__ = [
    "Base",
    "Entitlement",
    "FailedSignIn",
    "Journal",
    "JournalVisit",
    "Link",
    "PendingDeletion",
    "Photo",
    "SignInCode",
    "Sitter",
]
