import pytest

from tests.support.requests import get_error
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StoreUnavailableError,
)


def test_active_purchase_returns_its_entitlement(send_receipt, sitter):
    assert send_receipt(sitter).json() == {
        "store": "app_store",
        "productId": "visitail.pro.yearly",
        "purchaseRef": "yearly-1",
        "validUntil": "2028-03-09T09:00:00Z",
        "verifiedAt": "2027-03-10T09:00:00Z",
        "willRenew": True,
    }


@pytest.mark.parametrize(
    ("product_id", "expected_plan"),
    [
        (ProductId.YEARLY, ("pro_yearly", "2028-03-09T09:00:00Z")),
        (ProductId.LIFETIME, ("pro_lifetime", None)),
    ],
)
def test_purchase_sets_the_plan(send_receipt, get_account, sitter, product_id, expected_plan):
    send_receipt(sitter, product_id)

    account = get_account(sitter)
    assert (account["plan"], account["planExpiresAt"]) == expected_plan


def test_repeated_receipt_returns_the_same_entitlement(send_receipt, sitter):
    first_response = send_receipt(sitter)

    second_response = send_receipt(sitter)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_lifetime_outranks_a_later_subscription(send_receipt, sitter):
    send_receipt(sitter, ProductId.LIFETIME)

    assert send_receipt(sitter, ProductId.YEARLY).json()["productId"] == ProductId.LIFETIME


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (PurchaseStatus.PENDING, (409, "purchase_pending")),
        (PurchaseStatus.EXPIRED, (410, "purchase_expired")),
        (PurchaseStatus.REFUNDED, (410, "purchase_refunded")),
    ],
)
def test_inactive_purchase_grants_nothing(
    send_receipt, get_account, sitter, store, status, expected_error
):
    store.update_purchase(status=status)

    assert get_error(send_receipt(sitter)) == expected_error
    assert get_account(sitter)["plan"] == "free"


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (InvalidReceiptError("another app"), (422, "invalid_receipt")),
        (StoreUnavailableError("timeout"), (503, "store_unavailable")),
    ],
)
def test_failed_verification_changes_no_plan(
    send_receipt, get_account, sitter, store, error, expected_error
):
    send_receipt(sitter, ProductId.YEARLY)
    store.error = error

    assert get_error(send_receipt(sitter, ProductId.LIFETIME)) == expected_error
    assert get_account(sitter)["plan"] == "pro_yearly"


def test_store_without_credentials_grants_nothing(send_receipt, get_account, sitter):
    assert get_error(send_receipt(sitter, store="google_play")) == (503, "store_unavailable")
    assert get_account(sitter)["plan"] == "free"


@pytest.mark.parametrize(
    "fields",
    [{"purchaseToken": ""}, {"purchaseToken": "a\x00"}, {"productId": "other"}, {"store": "other"}],
)
def test_malformed_receipt_is_rejected(send_receipt, sitter, fields):
    assert get_error(send_receipt(sitter, **fields)) == (422, "invalid_request")


def test_refund_is_recorded_despite_the_error_response(send_receipt, get_account, sitter, store):
    send_receipt(sitter)
    store.update_purchase(status=PurchaseStatus.REFUNDED)

    send_receipt(sitter)

    assert get_account(sitter)["plan"] == "free"


def test_replacement_retires_the_linked_purchase(send_receipt, sitter, store):
    send_receipt(sitter)
    store.update_purchase(purchase_ref="yearly-2", replaced_purchase_ref="yearly-1")

    assert send_receipt(sitter).json()["purchaseRef"] == "yearly-2"


@pytest.mark.parametrize("settings_overrides", [{"purchase_verifications_per_account": "1/hour"}])
def test_verifications_are_limited_by_account(send_receipt, sitter):
    send_receipt(sitter)

    assert get_error(send_receipt(sitter)) == (429, "rate_limited")
