"""Verifies purchases with the App Store Server API."""

import re
from datetime import timedelta
from enum import IntEnum
from typing import Annotated, Any

import httpx
import jwt
from pydantic import AwareDatetime, BeforeValidator, Field

from visitail.clock import Clock
from visitail.entitlements.stores.protocol import (
    InvalidReceiptError,
    ProductId,
    PurchaseStatus,
    StorePurchase,
    parse_buyer_id,
)
from visitail.entitlements.stores.responses import parse_response, send_request
from visitail.schemas import ApiSchema
from visitail.settings import AppStoreSettings

_API_TOKEN_LIFETIME = timedelta(minutes=5)


class _SubscriptionStatus(IntEnum):
    ACTIVE = 1
    GRACE_PERIOD = 4
    REVOKED = 5


def _decode_payload(jws: str) -> dict[str, Any]:
    """Skips the signature. Only a payload fetched from Apple over TLS may be trusted."""
    try:
        return jwt.decode(jws, options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise ValueError("value is not a JWS") from error


class _Transaction(ApiSchema):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    app_account_token: str | None = None
    revocation_date: AwareDatetime | None = None


class _SubscriptionTransaction(_Transaction):
    expires_date: AwareDatetime


class _RenewalInfo(ApiSchema):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class _TransactionResponse(ApiSchema):
    signed_transaction_info: Annotated[_Transaction, BeforeValidator(_decode_payload)]


class _Subscription(ApiSchema):
    status: int
    signed_transaction_info: Annotated[_SubscriptionTransaction, BeforeValidator(_decode_payload)]
    signed_renewal_info: Annotated[_RenewalInfo, BeforeValidator(_decode_payload)]


class _SubscriptionGroup(ApiSchema):
    subscriptions: list[_Subscription] = Field(alias="lastTransactions")


class _StatusResponse(ApiSchema):
    groups: list[_SubscriptionGroup] = Field(alias="data")


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, client: httpx.Client, clock: Clock) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._client = client
        self._clock = clock

    def verify_purchase(self, product_id: ProductId, purchase_token: str) -> StorePurchase:
        transaction_id = _read_transaction_id(purchase_token)
        if product_id is ProductId.YEARLY:
            return self._verify_subscription(transaction_id)
        return self._verify_lifetime_purchase(transaction_id)

    def _verify_lifetime_purchase(self, transaction_id: str) -> StorePurchase:
        response = self._fetch_resource(f"/inApps/v1/transactions/{transaction_id}")
        transaction = parse_response(response, _TransactionResponse).signed_transaction_info
        if not self._is_for_product(transaction, ProductId.LIFETIME):
            raise InvalidReceiptError(f"The transaction is not for {ProductId.LIFETIME}")
        is_refunded = transaction.revocation_date is not None
        return StorePurchase(
            purchase_ref=transaction.original_transaction_id,
            status=PurchaseStatus.REFUNDED if is_refunded else PurchaseStatus.ACTIVE,
            buyer_id=parse_buyer_id(transaction.app_account_token),
            is_sandbox=transaction.environment != "Production",
        )

    def _verify_subscription(self, transaction_id: str) -> StorePurchase:
        response = self._fetch_resource(f"/inApps/v1/subscriptions/{transaction_id}")
        subscriptions = [
            subscription
            for group in parse_response(response, _StatusResponse).groups
            for subscription in group.subscriptions
            if self._is_for_product(subscription.signed_transaction_info, ProductId.YEARLY)
        ]
        if not subscriptions:
            raise InvalidReceiptError(f"The transaction is not for {ProductId.YEARLY}")
        subscription = max(
            subscriptions, key=lambda candidate: candidate.signed_transaction_info.expires_date
        )
        transaction = subscription.signed_transaction_info
        renewal_info = subscription.signed_renewal_info
        valid_until = transaction.expires_date
        if subscription.status == _SubscriptionStatus.GRACE_PERIOD:
            valid_until = renewal_info.grace_period_expires_date or valid_until
        return StorePurchase(
            purchase_ref=transaction.original_transaction_id,
            status=_get_purchase_status(subscription.status),
            valid_until=valid_until,
            will_renew=renewal_info.auto_renew_status,
            buyer_id=parse_buyer_id(transaction.app_account_token),
            is_sandbox=transaction.environment != "Production",
        )

    def _is_for_product(self, transaction: _Transaction, product_id: ProductId) -> bool:
        is_for_app = transaction.bundle_id == self._settings.bundle_id
        return is_for_app and transaction.product_id == product_id

    def _fetch_resource(self, path: str) -> httpx.Response:
        response = self._send_get_request(self._settings.production_url + path)
        # App Review buys in the sandbox, and production responds 401 before the first release.
        if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.UNAUTHORIZED):
            sandbox_response = self._send_get_request(self._settings.sandbox_url + path)
            # The sandbox has no production purchase, so its 404 must not override a 401.
            if sandbox_response.status_code != httpx.codes.NOT_FOUND:
                response = sandbox_response
        if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.BAD_REQUEST):
            raise InvalidReceiptError("The App Store has no such transaction for this app")
        return response

    def _send_get_request(self, url: str) -> httpx.Response:
        now = self._clock.get_current_time()
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + _API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        api_token = jwt.encode(claims, self._signing_key, headers={"kid": self._settings.key_id})
        headers = {"Authorization": f"Bearer {api_token}"}
        return send_request(self._client, self._client.build_request("GET", url, headers=headers))


def _read_transaction_id(purchase_token: str) -> str:
    """The id only selects what to fetch. No other field of the client's JWS is read."""
    try:
        transaction_id = str(_decode_payload(purchase_token).get("transactionId"))
    except ValueError as error:
        raise InvalidReceiptError("purchaseToken is not a signed transaction") from error
    if not re.fullmatch(r"[0-9]{1,32}", transaction_id):
        raise InvalidReceiptError("purchaseToken has no numeric transactionId")
    return transaction_id


def _get_purchase_status(subscription_status: int) -> PurchaseStatus:
    if subscription_status in (_SubscriptionStatus.ACTIVE, _SubscriptionStatus.GRACE_PERIOD):
        return PurchaseStatus.ACTIVE
    if subscription_status == _SubscriptionStatus.REVOKED:
        return PurchaseStatus.REFUNDED
    return PurchaseStatus.EXPIRED
