"""The checks that a transaction from either store must pass."""

from dataclasses import dataclass

from branchlight.credits.purchase_verifier import PurchaseClaim
from branchlight.errors import ConflictError, ErrorCode, InvalidRequestError


@dataclass(frozen=True, kw_only=True)
class StoreTransaction:
    """The store's own, authenticated record of a purchase made in this app."""

    product_id: str | None
    account_id: str | None
    is_sandbox: bool
    is_revoked: bool


def check_transaction(
    transaction: StoreTransaction, *, claim: PurchaseClaim, accepts_sandbox: bool
) -> None:
    """Raise `ApiError` unless `transaction` is a paid purchase of the claimed pack by its user."""
    if transaction.product_id != claim.pack_id:
        raise InvalidRequestError(
            ErrorCode.PURCHASE_REFUSED, "The receipt's product does not match packId."
        )
    if transaction.is_sandbox and not accepts_sandbox:
        raise InvalidRequestError(
            ErrorCode.PURCHASE_REFUSED, "The receipt is from the sandbox environment."
        )
    if transaction.is_revoked:
        raise ConflictError(
            ErrorCode.PURCHASE_REVOKED, "The store cancelled or refunded the purchase."
        )
    if (transaction.account_id or "").lower() != str(claim.user_id):
        raise ConflictError(
            ErrorCode.PURCHASE_ACCOUNT_MISMATCH, "The receipt's account is not the caller's."
        )
