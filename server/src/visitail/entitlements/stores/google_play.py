"""Verifies purchases with the Google Play Developer API."""

import hashlib
import logging
import re
from datetime import timedelta

import httpx
import jwt
from pydantic import AwareDatetime

from visitail.clock import Clock
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StorePurchase,
    StoreUnavailableError,
    parse_buyer_id,
)
from visitail.entitlements.stores.responses import parse_response, send_request
from visitail.schemas import ApiSchema
from visitail.settings import GooglePlaySettings

logger = logging.getLogger(__name__)

_ASSERTION_LIFETIME = timedelta(minutes=5)
_ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
_ACKNOWLEDGEMENT_PENDING = "ACKNOWLEDGEMENT_STATE_PENDING"

# Every other state (on hold, paused, expired, unknown) grants nothing.
_STATUSES_BY_SUBSCRIPTION_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": PurchaseStatus.PENDING,
}
_STATUSES_BY_PRODUCT_STATE = {
    "PURCHASED": PurchaseStatus.ACTIVE,
    "PENDING": PurchaseStatus.PENDING,
    "CANCELLED": PurchaseStatus.REFUNDED,
}


class _AccessToken(ApiSchema):
    access_token: str
    expires_in: timedelta


class _AutoRenewingPlan(ApiSchema):
    auto_renew_enabled: bool = False


class _LineItem(ApiSchema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: _AutoRenewingPlan = _AutoRenewingPlan()


class _AccountIdentifiers(ApiSchema):
    obfuscated_external_account_id: str | None = None


class _Subscription(ApiSchema):
    subscription_state: str
    line_items: list[_LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    test_purchase: object = None


class _PurchaseStateContext(ApiSchema):
    purchase_state: str


class _ProductPurchase(ApiSchema):
    purchase_state_context: _PurchaseStateContext
    product_line_item: list[_LineItem]
    acknowledgement_state: str | None = None
    obfuscated_external_account_id: str | None = None
    test_purchase_context: object = None


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings, client: httpx.Client, clock: Clock) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "RS256")
        self._client = client
        self._clock = clock
        self._purchases_url = (
            f"{settings.api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )
        self._access_token: str | None = None
        self._access_token_expires_at = clock.get_current_time()

    def verify_purchase(self, product_id: ProductId, purchase_token: str) -> StorePurchase:
        # The token becomes a path segment.
        if not re.fullmatch(r"[\w-][\w.-]{0,1999}", purchase_token, re.ASCII):
            raise InvalidReceiptError("purchaseToken is not a Google Play purchase token")
        if product_id is ProductId.YEARLY:
            return self._verify_subscription(purchase_token)
        return self._verify_lifetime_purchase(purchase_token)

    def _verify_subscription(self, purchase_token: str) -> StorePurchase:
        response = self._fetch_purchase("subscriptionsv2", purchase_token)
        # Google Play discards a token 60 days after its subscription expires.
        if response.status_code == httpx.codes.GONE:
            return StorePurchase(_compute_purchase_ref(purchase_token), PurchaseStatus.EXPIRED)
        subscription = parse_response(response, _Subscription)
        line_item = _get_line_item(subscription.line_items, ProductId.YEARLY)
        status = self._get_subscription_status(subscription.subscription_state, line_item)
        is_unacknowledged = subscription.acknowledgement_state == _ACKNOWLEDGEMENT_PENDING
        if status is PurchaseStatus.ACTIVE and is_unacknowledged:
            self._acknowledge_purchase(f"subscriptions/{ProductId.YEARLY}", purchase_token)
        account_token = subscription.external_account_identifiers.obfuscated_external_account_id
        linked_token = subscription.linked_purchase_token
        return StorePurchase(
            purchase_ref=_compute_purchase_ref(purchase_token),
            status=status,
            valid_until=line_item.expiry_time,
            will_renew=line_item.auto_renewing_plan.auto_renew_enabled,
            buyer_id=parse_buyer_id(account_token),
            is_sandbox=subscription.test_purchase is not None,
            replaced_purchase_ref=_compute_purchase_ref(linked_token) if linked_token else None,
        )

    def _get_subscription_status(self, state: str, line_item: _LineItem) -> PurchaseStatus:
        status = _STATUSES_BY_SUBSCRIPTION_STATE.get(state, PurchaseStatus.EXPIRED)
        expiry_time = line_item.expiry_time
        has_ended = expiry_time is None or expiry_time <= self._clock.get_current_time()
        return PurchaseStatus.EXPIRED if status is PurchaseStatus.ACTIVE and has_ended else status

    def _verify_lifetime_purchase(self, purchase_token: str) -> StorePurchase:
        response = self._fetch_purchase("productsv2", purchase_token)
        if response.status_code == httpx.codes.GONE:
            raise InvalidReceiptError("purchaseToken is no longer valid")
        purchase = parse_response(response, _ProductPurchase)
        line_item = _get_line_item(purchase.product_line_item, ProductId.LIFETIME)
        state = purchase.purchase_state_context.purchase_state
        status = _STATUSES_BY_PRODUCT_STATE.get(state)
        if status is None:
            raise StoreUnavailableError(f"Google Play returned the unknown purchaseState '{state}'")
        is_unacknowledged = purchase.acknowledgement_state == _ACKNOWLEDGEMENT_PENDING
        if status is PurchaseStatus.ACTIVE and is_unacknowledged:
            self._acknowledge_purchase(f"products/{line_item.product_id}", purchase_token)
        return StorePurchase(
            purchase_ref=_compute_purchase_ref(purchase_token),
            status=status,
            buyer_id=parse_buyer_id(purchase.obfuscated_external_account_id),
            is_sandbox=purchase.test_purchase_context is not None,
        )

    def _fetch_purchase(self, collection: str, purchase_token: str) -> httpx.Response:
        response = self._call_api("GET", f"{collection}/tokens/{purchase_token}")
        if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.BAD_REQUEST):
            raise InvalidReceiptError("Google Play has no such purchase for this app")
        return response

    def _acknowledge_purchase(self, collection: str, purchase_token: str) -> None:
        """Google Play refunds a purchase that is not acknowledged within three days.

        A failure is not fatal: the app acknowledges too, and each re-verification tries again.
        """
        try:
            path = f"{collection}/tokens/{purchase_token}:acknowledge"
            self._call_api("POST", path, json={}).raise_for_status()
        except (StoreUnavailableError, httpx.HTTPStatusError) as error:
            logger.warning("The acknowledgement failed with %s", type(error).__name__)

    def _call_api(self, method: str, path: str, json: object = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self._get_access_token()}"}
        url = f"{self._purchases_url}/{path}"
        request = self._client.build_request(method, url, headers=headers, json=json)
        response = send_request(self._client, request)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._access_token = None
        return response

    def _get_access_token(self) -> str:
        now = self._clock.get_current_time()
        cached_token = self._access_token
        if cached_token is not None and now < self._access_token_expires_at:
            return cached_token
        claims = {
            "iss": self._settings.client_email,
            "scope": "https://www.googleapis.com/auth/androidpublisher",
            "aud": self._settings.token_url,
            "iat": now,
            "exp": now + _ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._signing_key),
        }
        request = self._client.build_request("POST", self._settings.token_url, data=form)
        token = parse_response(send_request(self._client, request), _AccessToken)
        self._access_token = token.access_token
        self._access_token_expires_at = now + token.expires_in - _ACCESS_TOKEN_EXPIRY_MARGIN
        return token.access_token


def _get_line_item(line_items: list[_LineItem], product_id: ProductId) -> _LineItem:
    for line_item in line_items:
        if line_item.product_id == product_id:
            return line_item
    raise InvalidReceiptError(f"The purchase is not for {product_id}")


def _compute_purchase_ref(purchase_token: str) -> str:
    """The order id can be absent and changes with each renewal; the token does neither."""
    return hashlib.sha256(purchase_token.encode()).hexdigest()
