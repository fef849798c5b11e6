import httpx

from visitail.clock import Clock
from visitail.entitlements.stores.app_store import AppStoreVerifier
from visitail.entitlements.stores.google_play import GooglePlayVerifier
from visitail.entitlements.stores.protocol import Store, StoreVerifier
from visitail.settings import Settings

# A verification makes up to three requests, and the app waits 15 s for it.
STORE_TIMEOUT_SECONDS = 4


def create_store_verifiers(settings: Settings, clock: Clock) -> dict[Store, StoreVerifier]:
    """Return a verifier for each store that has credentials."""
    client = httpx.Client(timeout=STORE_TIMEOUT_SECONDS)
    verifiers: dict[Store, StoreVerifier] = {}
    if settings.app_store is not None:
        verifiers[Store.APP_STORE] = AppStoreVerifier(settings.app_store, client, clock)
    if settings.google_play is not None:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(settings.google_play, client, clock)
    return verifiers
