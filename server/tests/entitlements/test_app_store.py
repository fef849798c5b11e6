from datetime import UTC, datetime
from uuid import UUID

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.store_api import OUTAGE_RESPONSES, MockStoreApi, serialize_private_key
from visitail.entitlements.stores.app_store import AppStoreVerifier
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
)
from visitail.settings import AppStoreSettings

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
BUYER_ID = UUID("7e3fb20b-4cdb-47cc-936d-99d65f608138")
EXPIRY_TIME = datetime(2028, 1, 1, tzinfo=UTC)
TRANSACTION_URL = "https://api.storekit.apple.com/inApps/v1/transactions/2002"
SUBSCRIPTION_URL = "https://api.storekit.apple.com/inApps/v1/subscriptions/2002"
SANDBOX_SUBSCRIPTION_URL = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/2002"
FOREIGN_FIELDS = [{"productId": "other.product"}, {"bundleId": "com.example.other"}]


def sign_payload(**payload):
    return jwt.encode(payload, jwt.Key.load(PRIVATE_KEY, "ES256"))


def convert_to_epoch_ms(time):
    return int(time.timestamp() * 1000)


def sign_transaction(fields):
    defaults = {
        "transactionId": "2002",
        "originalTransactionId": "1001",
        "bundleId": "com.visitail.app",
        "environment": "Production",
        "appAccountToken": str(BUYER_ID),
    }
    return sign_payload(**defaults | fields)


def build_transaction_response(**fields):
    transaction = sign_transaction({"productId": ProductId.LIFETIME} | fields)
    return httpx.Response(200, json={"signedTransactionInfo": transaction})


def build_subscription_response(status=1, renewal_info=None, **fields):
    defaults = {"productId": ProductId.YEARLY, "expiresDate": convert_to_epoch_ms(EXPIRY_TIME)}
    subscription = {
        "status": status,
        "signedTransactionInfo": sign_transaction(defaults | fields),
        "signedRenewalInfo": sign_payload(**renewal_info or {"autoRenewStatus": 1}),
    }
    return httpx.Response(200, json={"data": [{"lastTransactions": [subscription]}]})


@pytest.fixture
def store_api():
    return MockStoreApi()


@pytest.fixture
def verifier(store_api, clock):
    settings = AppStoreSettings(
        issuer_id="issuer-1", key_id="KEY1", private_key=serialize_private_key(PRIVATE_KEY)
    )
    return AppStoreVerifier(settings, store_api.client, clock)


@pytest.fixture
def verify_subscription(verifier, store_api):
    def verify_subscription(response, sandbox_response=None):
        store_api.responses_by_url[SUBSCRIPTION_URL] = response
        store_api.responses_by_url[SANDBOX_SUBSCRIPTION_URL] = sandbox_response or response
        return verifier.verify_purchase(ProductId.YEARLY, sign_payload(transactionId="2002"))

    return verify_subscription


@pytest.fixture
def verify_lifetime(verifier, store_api):
    def verify_lifetime(response):
        store_api.responses_by_url[TRANSACTION_URL] = response
        return verifier.verify_purchase(ProductId.LIFETIME, sign_payload(transactionId="2002"))

    return verify_lifetime


def test_active_subscription_is_valid_until_its_expiry(verify_subscription):
    assert verify_subscription(build_subscription_response()) == StorePurchase(
        "1001", PurchaseStatus.ACTIVE, EXPIRY_TIME, will_renew=True, buyer_id=BUYER_ID
    )


def test_grace_period_extends_the_subscription(verify_subscription):
    end_time = datetime(2028, 1, 17, tzinfo=UTC)
    renewal_info = {"autoRenewStatus": 1, "gracePeriodExpiresDate": convert_to_epoch_ms(end_time)}

    purchase = verify_subscription(build_subscription_response(4, renewal_info))

    assert (purchase.status, purchase.valid_until) == (PurchaseStatus.ACTIVE, end_time)


def test_cancelled_but_paid_up_subscription_is_active_without_renewal(verify_subscription):
    purchase = verify_subscription(build_subscription_response(1, {"autoRenewStatus": 0}))

    assert (purchase.status, purchase.will_renew) == (PurchaseStatus.ACTIVE, False)


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        pytest.param(2, PurchaseStatus.EXPIRED, id="expired"),
        pytest.param(3, PurchaseStatus.EXPIRED, id="billing retry"),
        pytest.param(5, PurchaseStatus.REFUNDED, id="revoked"),
        pytest.param(99, PurchaseStatus.EXPIRED, id="unknown"),
    ],
)
def test_other_subscription_status_grants_nothing(verify_subscription, status, expected_status):
    assert verify_subscription(build_subscription_response(status)).status is expected_status


def test_lifetime_purchase_has_no_expiry(verify_lifetime):
    assert verify_lifetime(build_transaction_response()) == StorePurchase(
        "1001", PurchaseStatus.ACTIVE, buyer_id=BUYER_ID
    )


def test_revoked_lifetime_purchase_is_refunded(verify_lifetime):
    response = build_transaction_response(revocationDate=1_800_000_000_000)

    assert verify_lifetime(response).status is PurchaseStatus.REFUNDED


@pytest.mark.parametrize("account_token", [None, ""])
def test_purchase_without_an_account_token_has_no_buyer(verify_lifetime, account_token):
    response = build_transaction_response(appAccountToken=account_token)

    assert verify_lifetime(response).buyer_id is None


@pytest.mark.parametrize("fields", FOREIGN_FIELDS)
def test_subscription_of_another_product_or_app_is_invalid(verify_subscription, fields):
    with pytest.raises(InvalidReceiptError):
        verify_subscription(build_subscription_response(**fields))


@pytest.mark.parametrize("fields", [*FOREIGN_FIELDS, {"productId": ProductId.YEARLY}])
def test_lifetime_purchase_of_another_product_or_app_is_invalid(verify_lifetime, fields):
    with pytest.raises(InvalidReceiptError):
        verify_lifetime(build_transaction_response(**fields))


@pytest.mark.parametrize(
    "production_response", [httpx.Response(404, json={"errorCode": 4040010}), httpx.Response(401)]
)
def test_verification_falls_back_to_the_sandbox(verify_subscription, production_response):
    sandbox_response = build_subscription_response(environment="Sandbox")

    purchase = verify_subscription(production_response, sandbox_response)

    assert (purchase.status, purchase.is_sandbox) == (PurchaseStatus.ACTIVE, True)


@pytest.mark.parametrize("status_code", [400, 404])
def test_unknown_transaction_is_invalid(verify_subscription, status_code):
    with pytest.raises(InvalidReceiptError):
        verify_subscription(httpx.Response(status_code))


def test_production_401_is_an_outage_when_the_sandbox_lacks_the_transaction(verify_subscription):
    with pytest.raises(StoreUnavailableError):
        verify_subscription(httpx.Response(401), httpx.Response(404))


@pytest.mark.parametrize("response", OUTAGE_RESPONSES, ids=repr)
def test_failed_request_is_an_outage(verify_subscription, response):
    with pytest.raises(StoreUnavailableError):
        verify_subscription(response)


@pytest.mark.parametrize(
    "purchase_token",
    ["2002", "a.b.c", sign_payload(), sign_payload(transactionId="../history/1")],
    ids=["bare id", "not base64", "no id", "path in id"],
)
def test_malformed_receipt_is_invalid_without_a_request(verifier, store_api, purchase_token):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_purchase(ProductId.YEARLY, purchase_token)

    assert store_api.requests == []


def test_request_carries_a_signed_api_token(verify_subscription, store_api, clock):
    verify_subscription(build_subscription_response())

    token = jwt.decode_complete(
        store_api.requests[0].headers["Authorization"].removeprefix("Bearer "),
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        audience="appstoreconnect-v1",
        options={"verify_iat": False, "verify_exp": False},
    )
    issue_time = clock.get_current_time().timestamp()
    assert token["header"] == {"alg": "ES256", "kid": "KEY1", "typ": "JWT"}
    assert token["payload"] == {
        "iss": "issuer-1",
        "iat": issue_time,
        "exp": issue_time + 300,
        "aud": "appstoreconnect-v1",
        "bid": "com.visitail.app",
    }
