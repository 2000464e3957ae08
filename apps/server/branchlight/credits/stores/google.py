"""Verifies Google Play purchase tokens and lists refunds through the Android Publisher API."""

from http import HTTPStatus
from pathlib import Path
from typing import TypeVar
from urllib.parse import quote, urlencode

import requests
import structlog
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field, ValidationError

from branchlight.credits.purchase_verifier import (
    PurchaseClaim,
    Store,
    StoreRefund,
    VerifiedPurchase,
)
from branchlight.credits.stores.transaction import StoreTransaction, check_transaction
from branchlight.errors import (
    ConflictError,
    ErrorCode,
    InvalidRequestError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 10
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

ResourceT = TypeVar("ResourceT", bound=BaseModel)


class ProductPurchase(BaseModel):
    """The fields that verification reads from a `ProductPurchaseV2` resource."""

    state: str = Field(validation_alias=AliasPath("purchaseStateContext", "purchaseState"))
    product_id: str = Field(validation_alias=AliasPath("productLineItem", 0, "productId"))
    quantity: int = Field(
        default=1,
        validation_alias=AliasPath("productLineItem", 0, "productOfferDetails", "quantity"),
    )
    account_id: str | None = Field(default=None, validation_alias="obfuscatedExternalAccountId")
    test_context: object = Field(default=None, validation_alias="testPurchaseContext")
    acknowledgement_state: str | None = Field(default=None, validation_alias="acknowledgementState")


class VoidedPurchase(BaseModel):
    purchase_token: str = Field(validation_alias="purchaseToken")


class VoidedPurchasePage(BaseModel):
    items: list[VoidedPurchase] = Field(default=[], validation_alias="voidedPurchases")
    next_page_token: str | None = Field(
        default=None, validation_alias=AliasPath("tokenPagination", "nextPageToken")
    )


class GooglePurchaseVerifier:
    def __init__(
        self, *, service_account_path: Path, base_url: str, package_name: str, accepts_sandbox: bool
    ) -> None:
        credentials = Credentials.from_service_account_file(
            service_account_path, scopes=[PUBLISHER_SCOPE]
        )
        self._http_session = AuthorizedSession(credentials)
        self._purchases_url = f"{base_url}/applications/{package_name}/purchases"
        self._accepts_sandbox = accepts_sandbox

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        quoted_token = quote(claim.receipt, safe="")
        purchase = self._fetch_resource(f"productsv2/tokens/{quoted_token}", ProductPurchase)
        transaction = StoreTransaction(
            product_id=purchase.product_id,
            account_id=purchase.account_id,
            is_sandbox=purchase.test_context is not None,
            is_revoked=purchase.state == "CANCELLED",
        )
        check_transaction(transaction, claim=claim, accepts_sandbox=self._accepts_sandbox)
        if purchase.state != "PURCHASED":
            raise ConflictError(ErrorCode.PURCHASE_PENDING, f"purchaseState is {purchase.state}.")

        # Google refunds a purchase that is unacknowledged after three days, so a client could
        # otherwise keep both credits and money. Acknowledging does not consume: if crediting
        # fails after this call, the device still holds the purchase and submits it again.
        if purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED":
            self._send_request(
                "POST", f"products/{claim.pack_id}/tokens/{quoted_token}:acknowledge"
            )
        return VerifiedPurchase(transaction_id=claim.receipt, quantity=purchase.quantity)

    def list_refunds(self) -> list[StoreRefund]:
        page = self._fetch_resource("voidedpurchases", VoidedPurchasePage)
        purchases = list(page.items)
        while page.next_page_token:
            query = urlencode({"token": page.next_page_token})
            page = self._fetch_resource(f"voidedpurchases?{query}", VoidedPurchasePage)
            purchases += page.items
        return [
            StoreRefund(store=Store.GOOGLE, transaction_id=purchase.purchase_token)
            for purchase in purchases
        ]

    def _fetch_resource(self, path: str, resource_class: type[ResourceT]) -> ResourceT:
        response = self._send_request("GET", path)
        try:
            return resource_class.model_validate_json(response.content)
        except ValidationError as error:
            reason = f"Google Play returned a malformed {resource_class.__name__}."
            raise _report_store_failure(reason) from error

    def _send_request(self, method: str, path: str) -> requests.Response:
        try:
            response: requests.Response = self._http_session.request(
                method, f"{self._purchases_url}/{path}", timeout=REQUEST_TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            raise _report_store_failure(
                f"Google Play request raised {type(error).__name__}."
            ) from error
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidRequestError(
                ErrorCode.PURCHASE_REFUSED, "Google Play rejected the purchase token."
            )
        if not response.ok:
            raise _report_store_failure(f"Google Play returned status {response.status_code}.")
        return response


def _report_store_failure(reason: str) -> ServiceUnavailableError:
    """Log `reason`, which can be a misconfigured service account, and return the error to raise."""
    logger.error("store_unavailable", reason=reason)
    return ServiceUnavailableError(ErrorCode.STORE_UNAVAILABLE, reason)
