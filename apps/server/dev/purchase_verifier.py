"""A `PurchaseVerifier` that needs no store."""

from branchlight.credits.purchase_verifier import PurchaseClaim, StoreRefund, VerifiedPurchase


class DevPurchaseVerifier:
    """Approves any receipt. The receipt is its own transaction id, so it is credited once."""

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        return VerifiedPurchase(transaction_id=claim.receipt, quantity=1)

    def decode_apple_refund(self, signed_payload: str) -> StoreRefund | None:
        return None

    def list_google_refunds(self) -> list[StoreRefund]:
        return []
