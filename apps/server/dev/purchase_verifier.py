"""A `PurchaseVerifier` that needs no store."""

from branchlight.credits.purchase_verifier import PurchaseClaim, VerifiedPurchase


class DevPurchaseVerifier:
    """Approves any receipt. The receipt is its own transaction id, so it is credited once."""

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        return VerifiedPurchase(transaction_id=claim.receipt, quantity=1)
