"""Verifies StoreKit 2 signed transactions against Apple's root certificate."""

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from branchlight.credits.purchase_verifier import PurchaseClaim, VerifiedPurchase
from branchlight.credits.stores.transaction import StoreTransaction, check_transaction
from branchlight.errors import ErrorCode, InvalidRequestError

# For its other environments, Xcode and LocalTesting, the library skips the signature check.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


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

    def _decode_transaction(self, receipt: str) -> JWSTransactionDecodedPayload:
        for verifier in self._signature_verifiers:
            try:
                return verifier.verify_and_decode_signed_transaction(receipt)
            except VerificationException as error:
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidRequestError(ErrorCode.PURCHASE_REFUSED, str(error)) from error
        raise InvalidRequestError(
            ErrorCode.PURCHASE_REFUSED, "The receipt's environment is not accepted."
        )
