import pytest

from tests.support.requests import get_error


@pytest.mark.parametrize(
    ("purchase_token", "expected_error"),
    [
        ("dev:pending:order-1", (409, "purchase_pending")),
        ("dev:expired:order-1", (410, "purchase_expired")),
        ("dev:active:order-1:1600000000000", (410, "purchase_expired")),
        ("dev:refunded:order-1", (410, "purchase_refunded")),
        ("dev:unavailable:order-1", (503, "store_unavailable")),
        ("order-1", (422, "invalid_receipt")),
    ],
)
def test_fake_store_reads_the_outcome_from_the_token(
    api_client, headers, purchase_token, expected_error
):
    receipt = {"store": "app_store", "productId": "visitail.pro.yearly"}

    response = api_client.post(
        "/entitlements/verify",
        headers=headers,
        json=receipt | {"purchaseToken": purchase_token},
    )

    assert get_error(response) == expected_error
