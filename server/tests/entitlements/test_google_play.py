import hashlib
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl
from uuid import UUID

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.store_api import OUTAGE_RESPONSES, MockStoreApi, serialize_private_key
from visitail.entitlements.stores.google_play import GooglePlayVerifier
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
)
from visitail.settings import GooglePlaySettings

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SETTINGS = GooglePlaySettings(
    client_email="billing@example.com", private_key=serialize_private_key(PRIVATE_KEY)
)
BUYER_ID = UUID("7e3fb20b-4cdb-47cc-936d-99d65f608138")
TOKEN = "abcdef.AO-J1Oz_example"
PURCHASE_REF = hashlib.sha256(TOKEN.encode()).hexdigest()
OAUTH_URL = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com"
    "/androidpublisher/v3/applications/com.visitail.app/purchases"
)
YEARLY_ACKNOWLEDGE_URL = (
    f"{PURCHASES_URL}/subscriptions/visitail.pro.yearly/tokens/{TOKEN}:acknowledge"
)
LIFETIME_ACKNOWLEDGE_URL = (
    f"{PURCHASES_URL}/products/visitail.pro.lifetime/tokens/{TOKEN}:acknowledge"
)
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


def build_subscription_response(state="ACTIVE", line_item=None, **fields):
    default_line_item = {
        "productId": ProductId.YEARLY,
        "expiryTime": "2028-01-01T00:00:00.000Z",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    subscription = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(BUYER_ID)},
        "lineItems": [default_line_item | (line_item or {})],
    }
    return httpx.Response(200, json=subscription | fields)


def build_product_response(state="PURCHASED", **fields):
    purchase = {
        "purchaseStateContext": {"purchaseState": state},
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "obfuscatedExternalAccountId": str(BUYER_ID),
        "productLineItem": [{"productId": ProductId.LIFETIME}],
    }
    return httpx.Response(200, json=purchase | fields)


@pytest.fixture
def store_api():
    store_api = MockStoreApi()
    access_token = {"access_token": "access-1", "expires_in": 3599, "token_type": "Bearer"}
    store_api.responses_by_url[OAUTH_URL] = httpx.Response(200, json=access_token)
    return store_api


@pytest.fixture
def verifier(store_api, clock):
    return GooglePlayVerifier(SETTINGS, store_api.client, clock)


@pytest.fixture
def verify_subscription(verifier, store_api):
    def verify_subscription(response):
        store_api.responses_by_url[f"{PURCHASES_URL}/subscriptionsv2/tokens/{TOKEN}"] = response
        return verifier.verify_purchase(ProductId.YEARLY, TOKEN)

    return verify_subscription


@pytest.fixture
def verify_lifetime(verifier, store_api):
    def verify_lifetime(response):
        store_api.responses_by_url[f"{PURCHASES_URL}/productsv2/tokens/{TOKEN}"] = response
        return verifier.verify_purchase(ProductId.LIFETIME, TOKEN)

    return verify_lifetime


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD"])
def test_subscription_is_valid_until_its_expiry(verify_subscription, state):
    assert verify_subscription(build_subscription_response(state)) == StorePurchase(
        PURCHASE_REF,
        PurchaseStatus.ACTIVE,
        valid_until=datetime(2028, 1, 1, tzinfo=UTC),
        will_renew=True,
        buyer_id=BUYER_ID,
    )


def test_cancelled_but_paid_up_subscription_is_active_without_renewal(verify_subscription):
    response = build_subscription_response("CANCELED", {"autoRenewingPlan": {}})

    purchase = verify_subscription(response)

    assert (purchase.status, purchase.will_renew) == (PurchaseStatus.ACTIVE, False)


def test_cancelled_subscription_ends_at_its_expiry(verify_subscription):
    response = build_subscription_response("CANCELED", {"expiryTime": "2027-01-01T00:00:00Z"})

    assert verify_subscription(response).status is PurchaseStatus.EXPIRED


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "UNSPECIFIED"])
def test_other_subscription_state_grants_nothing(verify_subscription, state):
    assert verify_subscription(build_subscription_response(state)).status is PurchaseStatus.EXPIRED


def test_unpaid_subscription_is_pending(verify_subscription):
    response = build_subscription_response("PENDING", {"expiryTime": None})

    assert verify_subscription(response).status is PurchaseStatus.PENDING


def test_discarded_subscription_token_is_expired(verify_subscription):
    assert verify_subscription(httpx.Response(410)).status is PurchaseStatus.EXPIRED


def test_linked_token_identifies_the_replaced_purchase(verify_subscription):
    purchase = verify_subscription(build_subscription_response(linkedPurchaseToken="earlier"))

    assert purchase.replaced_purchase_ref == hashlib.sha256(b"earlier").hexdigest()


def test_license_tester_purchase_is_marked_as_sandbox(verify_subscription):
    assert verify_subscription(build_subscription_response(testPurchase={})).is_sandbox


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("PURCHASED", PurchaseStatus.ACTIVE),
        ("PENDING", PurchaseStatus.PENDING),
        ("CANCELLED", PurchaseStatus.REFUNDED),
    ],
)
def test_lifetime_state_determines_the_status(verify_lifetime, state, expected_status):
    assert verify_lifetime(build_product_response(state)) == StorePurchase(
        PURCHASE_REF, expected_status, buyer_id=BUYER_ID
    )


def test_unknown_lifetime_state_is_an_outage(verify_lifetime):
    with pytest.raises(StoreUnavailableError):
        verify_lifetime(build_product_response("PURCHASE_STATE_UNSPECIFIED"))


def test_subscription_of_another_product_is_invalid(verify_subscription):
    with pytest.raises(InvalidReceiptError):
        verify_subscription(build_subscription_response(line_item={"productId": "other"}))


def test_lifetime_purchase_of_another_product_is_invalid(verify_lifetime):
    with pytest.raises(InvalidReceiptError):
        verify_lifetime(build_product_response(productLineItem=[{"productId": "other"}]))


@pytest.mark.parametrize("status_code", [400, 404, 410])
def test_unknown_token_or_token_of_another_app_is_invalid(verify_lifetime, status_code):
    with pytest.raises(InvalidReceiptError):
        verify_lifetime(httpx.Response(status_code))


@pytest.mark.parametrize(
    "purchase_token",
    ["..", "a/../b", "a?b", "a:acknowledge", pytest.param("a" * 2001, id="too long")],
)
def test_malformed_token_is_invalid_without_a_request(verifier, store_api, purchase_token):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_purchase(ProductId.YEARLY, purchase_token)

    assert store_api.requests == []


@pytest.mark.parametrize("response", OUTAGE_RESPONSES, ids=repr)
def test_failed_request_is_an_outage(verify_subscription, response):
    with pytest.raises(StoreUnavailableError):
        verify_subscription(response)


def test_rejected_service_account_is_an_outage(verify_subscription, store_api):
    store_api.responses_by_url[OAUTH_URL] = httpx.Response(400, json={"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        verify_subscription(build_subscription_response())


def test_new_subscription_is_acknowledged(verify_subscription, store_api):
    verify_subscription(build_subscription_response(**UNACKNOWLEDGED))

    assert store_api.count_requests(YEARLY_ACKNOWLEDGE_URL) == 1


@pytest.mark.parametrize(("state", "expected_count"), [("PURCHASED", 1), ("PENDING", 0)])
def test_lifetime_purchase_is_acknowledged_only_when_paid(
    verify_lifetime, store_api, state, expected_count
):
    verify_lifetime(build_product_response(state, **UNACKNOWLEDGED))

    assert store_api.count_requests(LIFETIME_ACKNOWLEDGE_URL) == expected_count


def test_failed_acknowledgement_does_not_fail_the_verification(verify_lifetime, store_api):
    store_api.responses_by_url[LIFETIME_ACKNOWLEDGE_URL] = httpx.ReadTimeout("timeout")

    purchase = verify_lifetime(build_product_response(**UNACKNOWLEDGED))

    assert purchase.status is PurchaseStatus.ACTIVE


def test_signed_assertion_is_exchanged_for_the_access_token(verify_lifetime, store_api):
    verify_lifetime(build_product_response())

    oauth_request, api_request = store_api.requests
    form = dict(parse_qsl(oauth_request.content.decode()))
    claims = jwt.decode(
        form["assertion"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
        audience=OAUTH_URL,
        issuer="billing@example.com",
        options={"verify_iat": False, "verify_exp": False},
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    assert api_request.headers["Authorization"] == "Bearer access-1"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(58, 1), (59, 2)])
def test_access_token_is_cached_until_shortly_before_it_expires(
    verify_lifetime, store_api, clock, elapsed_minutes, expected_count
):
    verify_lifetime(build_product_response())
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    verify_lifetime(build_product_response())

    assert store_api.count_requests(OAUTH_URL) == expected_count


def test_rejected_access_token_is_not_reused(verify_lifetime, store_api):
    with pytest.raises(StoreUnavailableError):
        verify_lifetime(httpx.Response(401))

    verify_lifetime(build_product_response())

    assert store_api.count_requests(OAUTH_URL) == 2
