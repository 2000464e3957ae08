"""The interface through which the server checks a store receipt."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True, kw_only=True)
class PurchaseClaim:
    """What the client says it bought. Only `user_id` is trusted."""

    user_id: UUID
    store: Store
    pack_id: str
    receipt: str


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    transaction_id: str
    """Unique within the store, and the same for every receipt of one purchase."""
    quantity: int


class PurchaseVerifier(Protocol):
    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        """Return the paid purchase that `claim.receipt` proves, or raise `ApiError`.

        Blocks on cryptography or the network, so callers run it in a thread.
        """
