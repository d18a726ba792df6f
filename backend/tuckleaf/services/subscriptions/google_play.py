"""Verification of Google Play purchase tokens, through the Play Developer API."""

import hashlib
import logging
import re
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.errors import ApiError
from tuckleaf.schemas.common import ApiModel
from tuckleaf.services.subscriptions.receipts import VerifiedPurchase, build_invalid_receipt_error

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_ALGORITHM = "RS256"
ASSERTION_LIFETIME = timedelta(minutes=10)
# A verification makes up to three requests, and the app waits 15 seconds.
TIMEOUT_SECONDS = 4
# The token becomes a path segment, so it must not hold a separator or be a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}

logger = logging.getLogger(__name__)


class ServiceAccount(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: SecretStr
    token_uri: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(ApiModel):
    """Part of Google's SubscriptionPurchaseV2."""

    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def hash_token(purchase_token: str) -> str:
    return hashlib.sha256(purchase_token.encode()).hexdigest()


def send_request(method: str, url: str, **options: Any) -> httpx.Response:
    """Raise `invalid_receipt` if a GET names an unknown token, and a 503 on any other failure."""
    try:
        response = httpx.request(method, url, timeout=TIMEOUT_SECONDS, **options)
    except httpx.TransportError as error:
        failure = type(error).__name__
    else:
        if response.is_success:
            return response
        if method == "GET" and response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise build_invalid_receipt_error()
        failure = f"status {response.status_code}"
    logger.warning("A %s request to Google Play failed: %s", method, failure)
    raise ApiError(503, "store_unavailable", "The store could not be reached.")


class GooglePlayVerifier:
    def __init__(self, settings: Settings, service_account_json: bytes) -> None:
        self._product_id = settings.store_product_id
        self._service_account = ServiceAccount.model_validate_json(service_account_json)
        self._signing_key = jwt.Key.load(
            self._service_account.private_key.get_secret_value(), ASSERTION_ALGORITHM
        )
        self._purchases_url = (
            f"{settings.google_play_api_url}/androidpublisher/v3"
            f"/applications/{settings.store_app_id}/purchases"
        )

    def verify(self, receipt: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise build_invalid_receipt_error()
        headers = {"Authorization": f"Bearer {self._fetch_access_token()}"}
        now = get_current_time()
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{receipt}"
        try:
            purchase = SubscriptionPurchase.model_validate_json(
                send_request("GET", url, headers=headers).content
            )
        except ValidationError:
            raise build_invalid_receipt_error() from None
        items = [item for item in purchase.line_items if item.product_id == self._product_id]
        if not items:
            raise build_invalid_receipt_error()

        is_entitled = purchase.subscription_state in ENTITLED_STATES
        expires_at = max(item.expiry_time or now for item in items) if is_entitled else now
        is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        url = f"{self._purchases_url}/subscriptions/{self._product_id}/tokens/{receipt}:acknowledge"
        acknowledge = partial(send_request, "POST", url, headers=headers, json={})
        linked_token = purchase.linked_purchase_token
        return VerifiedPurchase(
            subscription_id=hash_token(receipt),
            product_id=self._product_id,
            user_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            expires_at=expires_at,
            stated_at=now,
            replaced_subscription_id=hash_token(linked_token) if linked_token else None,
            acknowledge=acknowledge if is_unacknowledged and expires_at > now else None,
        )

    def _fetch_access_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._service_account.client_email,
            "aud": self._service_account.token_uri,
            "scope": SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, ASSERTION_ALGORITHM)
        form = {"grant_type": GRANT_TYPE, "assertion": assertion}
        response = send_request("POST", self._service_account.token_uri, data=form)
        return str(response.json()["access_token"])
