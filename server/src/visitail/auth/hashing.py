import hmac
from typing import Literal

from visitail.settings import Settings

HashPurpose = Literal["email", "code", "ip", "mail-encryption"]


def compute_keyed_hash(settings: Settings, purpose: HashPurpose, value: str) -> str:
    """Return HMAC-SHA256 as hex. `purpose` keeps the hashes of different kinds of value apart."""
    key = settings.hash_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
