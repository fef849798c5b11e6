from datetime import timedelta

import pytest

from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StoreUnavailableError,
)
from visitail.entitlements.tasks import reverify_due_entitlements


@pytest.fixture(autouse=True)
def subscription(send_receipt, sitter):
    send_receipt(sitter).raise_for_status()


@pytest.fixture
def reverify_after(context, clock):
    def reverify_after(**duration):
        clock.advance_time(timedelta(**duration))
        reverify_due_entitlements(context)

    return reverify_after


@pytest.fixture
def published_events(context, monkeypatch):
    events = []
    monkeypatch.setattr(
        context.event_publisher,
        "publish_event",
        lambda sitter_id, event: events.append((sitter_id, event.type)),
    )
    return events


def test_renewal_extends_the_plan(reverify_after, get_account, sitter, store, clock):
    store.update_purchase(valid_until=clock.get_current_time() + timedelta(days=730))

    reverify_after(days=365)

    assert get_account(sitter)["planExpiresAt"] == "2029-03-09T09:00:00Z"


def test_refund_ends_the_plan(reverify_after, get_account, sitter, store):
    store.update_purchase(status=PurchaseStatus.REFUNDED)

    reverify_after(days=1)

    account = get_account(sitter)
    assert (account["plan"], account["entitlement"]) == ("free", None)


def test_lifetime_refund_falls_back_to_the_subscription(
    reverify_after, send_receipt, get_account, sitter, store
):
    send_receipt(sitter, ProductId.LIFETIME)
    store.update_purchase(ProductId.LIFETIME, status=PurchaseStatus.REFUNDED)

    reverify_after(days=1)

    assert get_account(sitter)["plan"] == "pro_yearly"


def test_suspension_ends_the_plan_despite_a_future_date(reverify_after, get_account, sitter, store):
    store.update_purchase(status=PurchaseStatus.EXPIRED)

    reverify_after(days=1)

    assert get_account(sitter)["planExpiresAt"] == "2027-03-11T09:00:00Z"


def test_recovered_payment_restores_the_plan(reverify_after, get_account, sitter, store):
    store.update_purchase(status=PurchaseStatus.EXPIRED)
    reverify_after(days=1)
    store.update_purchase(status=PurchaseStatus.ACTIVE)

    reverify_after(days=10)

    assert get_account(sitter)["planExpiresAt"] == "2028-03-09T09:00:00Z"


@pytest.mark.parametrize("error", [StoreUnavailableError("timeout"), InvalidReceiptError("404")])
def test_store_failure_downgrades_no_one(reverify_after, get_account, sitter, store, error):
    store.error = error

    reverify_after(days=1)

    assert get_account(sitter)["planExpiresAt"] == "2028-03-09T09:00:00Z"


def test_entitlement_stays_due_after_an_outage(reverify_after, get_account, sitter, store):
    store.error = StoreUnavailableError("timeout")
    reverify_after(days=1)
    store.error = None

    reverify_after(minutes=15)

    assert get_account(sitter)["entitlement"]["verifiedAt"] == "2027-03-11T09:15:00Z"


def test_recently_verified_entitlement_is_skipped(reverify_after, store):
    store.request_count = 0

    reverify_after(hours=23)

    assert store.request_count == 0


def test_subscription_expired_for_sixty_days_is_skipped(reverify_after, store):
    store.update_purchase(status=PurchaseStatus.EXPIRED)
    reverify_after(days=365)
    store.request_count = 0

    reverify_after(days=60)

    assert store.request_count == 0


def test_changed_entitlement_publishes_an_event(reverify_after, sitter, store, published_events):
    store.update_purchase(will_renew=False)

    reverify_after(days=1)

    assert published_events == [(sitter.id, "entitlement.updated")]


def test_unchanged_entitlement_publishes_no_event(reverify_after, published_events):
    reverify_after(days=1)

    assert published_events == []
