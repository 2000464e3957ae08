"""Verifies StoreKit 2 transactions and server notifications against Apple's root certificate."""

from collections.abc import Callable
from fractions import Fraction
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from branchlight.credits.purchase_verifier import (
    PurchaseClaim,
    Store,
    StoreRefund,
    VerifiedPurchase,
)
from branchlight.credits.stores.transaction import StoreTransaction, check_transaction
from branchlight.errors import ErrorCode, InvalidRequestError

# For its other environments, Xcode and LocalTesting, the library skips the signature check.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
REFUND_NOTIFICATION_TYPES = (NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED)
# `revocationPercentage` is in thousandths of a percent.
FULL_REVOCATION_PERCENTAGE = 100_000

PayloadT = TypeVar("PayloadT")


class ApplePurchaseVerifier:
    def __init__(
        self, *, root_certificate: bytes, bundle_id: str, app_id: int, accepts_sandbox: bool
    ) -> None:
        """`root_certificate` is DER-encoded; `app_id` is the app's numeric App Store id."""
        self._accepts_sandbox = accepts_sandbox
        self._signature_verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate],
                # Offline checks validate the chain at signedDate, so a transaction that stayed
                # unfinished on a device still verifies after its leaf certificate has expired.
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_id,
            )
            for environment in SIGNED_ENVIRONMENTS
        ]

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        payload = self._decode_transaction(claim.receipt)
        if payload.type != Type.CONSUMABLE or not payload.transactionId or not payload.quantity:
            raise InvalidRequestError(
                ErrorCode.PURCHASE_REFUSED, "The receipt is not a consumable purchase."
            )
        transaction = StoreTransaction(
            product_id=payload.productId,
            account_id=payload.appAccountToken,
            is_sandbox=payload.environment == Environment.SANDBOX,
            is_revoked=payload.revocationDate is not None,
        )
        check_transaction(transaction, claim=claim, accepts_sandbox=self._accepts_sandbox)
        return VerifiedPurchase(transaction_id=payload.transactionId, quantity=payload.quantity)

    def decode_refund(self, signed_payload: str) -> StoreRefund | None:
        notification = self._decode_in_any_environment(
            lambda verifier: verifier.verify_and_decode_notification(signed_payload)
        )
        receipt = notification.data.signedTransactionInfo if notification.data else None
        if notification.notificationType not in REFUND_NOTIFICATION_TYPES or receipt is None:
            return None
        payload = self._decode_transaction(receipt)
        percentage = payload.revocationPercentage
        if percentage is None:
            percentage = FULL_REVOCATION_PERCENTAGE
        return StoreRefund(
            store=Store.APPLE,
            transaction_id=payload.transactionId or "",
            fraction=Fraction(percentage, FULL_REVOCATION_PERCENTAGE),
            is_reversed=notification.notificationType == NotificationTypeV2.REFUND_REVERSED,
        )

    def _decode_transaction(self, receipt: str) -> JWSTransactionDecodedPayload:
        return self._decode_in_any_environment(
            lambda verifier: verifier.verify_and_decode_signed_transaction(receipt)
        )

    def _decode_in_any_environment(
        self, decode_payload: Callable[[SignedDataVerifier], PayloadT]
    ) -> PayloadT:
        failure_names = []
        for verifier in self._signature_verifiers:
            try:
                return decode_payload(verifier)
            except VerificationException as error:
                failure_names.append(error.status.name)
        raise InvalidRequestError(
            ErrorCode.PURCHASE_REFUSED,
            f"Verification failed in each environment: {', '.join(failure_names)}.",
        )
