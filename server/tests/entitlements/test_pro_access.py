from datetime import timedelta

import pytest

from tests.support.requests import get_error
from visitail.entitlements.injection import ProSitter
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StoreUnavailableError,
)


@pytest.fixture
def request_pro_route(app, api_client, headers):
    @app.get("/pro-only", status_code=204)
    def require_pro_sitter(_: ProSitter):
        pass

    return lambda: api_client.get("/pro-only", headers=headers)


@pytest.fixture
def ended_subscription(send_receipt, sitter, clock, store):
    send_receipt(sitter).raise_for_status()
    clock.advance_time(timedelta(days=365))
    store.request_count = 0


def test_free_account_is_refused(request_pro_route):
    assert get_error(request_pro_route()) == (403, "pro_required")


@pytest.mark.parametrize("product_id", ProductId)
def test_active_plan_needs_no_store(request_pro_route, send_receipt, sitter, store, product_id):
    send_receipt(sitter, product_id)
    store.error = StoreUnavailableError("timeout")

    assert request_pro_route().status_code == 204


@pytest.mark.usefixtures("ended_subscription")
def test_renewal_is_found_before_refusing(request_pro_route, store, clock):
    store.update_purchase(valid_until=clock.get_current_time() + timedelta(days=365))

    assert request_pro_route().status_code == 204


@pytest.mark.usefixtures("ended_subscription")
def test_confirmed_expiry_is_refused_after_one_store_request(request_pro_route, store):
    store.update_purchase(status=PurchaseStatus.EXPIRED)
    request_pro_route()

    assert get_error(request_pro_route()) == (403, "pro_required")
    assert store.request_count == 1


@pytest.mark.usefixtures("ended_subscription")
def test_subscription_unknown_to_the_store_is_refused(request_pro_route, store):
    store.error = InvalidReceiptError("404")

    assert get_error(request_pro_route()) == (403, "pro_required")


@pytest.mark.usefixtures("ended_subscription")
def test_unconfirmed_expiry_is_a_temporary_error(request_pro_route, store):
    store.error = StoreUnavailableError("timeout")

    assert get_error(request_pro_route()) == (503, "store_unavailable")
