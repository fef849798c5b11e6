from collections.abc import Callable, Mapping
from dataclasses import dataclass

from visitail.clock import Clock
from visitail.entitlements.stores.protocol import Store, StoreVerifier


@dataclass(frozen=True)
class Dependencies:
    """The collaborators that an entry point chooses. No setting selects them."""

    clock: Clock
    store_verifiers: Mapping[Store, StoreVerifier]
    generate_sign_in_code: Callable[[str], str]
    """Takes the email address and returns six digits."""
