from dataclasses import replace
from datetime import timedelta

import pytest

from visitail.entitlements.stores.protocol import ProductId, PurchaseStatus, Store, StorePurchase


class StubStoreVerifier:
    """Holds one purchase of each product, which a test edits as the store would."""

    def __init__(self, clock):
        self.error = None
        self.request_count = 0
        self._purchases = {
            ProductId.LIFETIME: StorePurchase("lifetime-1", PurchaseStatus.ACTIVE),
            ProductId.YEARLY: StorePurchase(
                "yearly-1",
                PurchaseStatus.ACTIVE,
                valid_until=clock.get_current_time() + timedelta(days=365),
                will_renew=True,
            ),
        }

    def update_purchase(self, product_id=ProductId.YEARLY, **changes):
        self._purchases[product_id] = replace(self._purchases[product_id], **changes)

    def verify_purchase(self, product_id, _purchase_token):
        self.request_count += 1
        if self.error:
            raise self.error
        return self._purchases[product_id]


@pytest.fixture
def store(clock):
    return StubStoreVerifier(clock)


@pytest.fixture
def store_verifiers(store):
    return {Store.APP_STORE: store}


@pytest.fixture
def send_receipt(api_client, create_auth_headers):
    def send_receipt(sitter, product_id=ProductId.YEARLY, **fields):
        receipt = {"store": "app_store", "productId": product_id, "purchaseToken": "receipt"}
        headers = create_auth_headers(sitter)
        return api_client.post("/entitlements/verify", headers=headers, json=receipt | fields)

    return send_receipt


@pytest.fixture
def get_account(api_client, create_auth_headers):
    return lambda sitter: api_client.get("/account", headers=create_auth_headers(sitter)).json()
