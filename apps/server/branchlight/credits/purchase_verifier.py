"""The interface through which the server checks store receipts and learns of refunds."""

from dataclasses import dataclass
from enum import StrEnum
from fractions import Fraction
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


@dataclass(frozen=True, kw_only=True)
class StoreRefund:
    store: Store
    transaction_id: str
    fraction: Fraction = Fraction(1)
    """The refunded part of the price."""
    is_reversed: bool = False
    """Whether the store has cancelled this refund and charged the customer again."""


class PurchaseVerifier(Protocol):
    """Each method can raise `ApiError`. It blocks, so callers run it in a thread."""

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        """Return the paid purchase that `claim.receipt` proves."""

    def decode_apple_refund(self, signed_payload: str) -> StoreRefund | None:
        """Verify an App Store notification. Return None if it is not about a refund."""

    def list_google_refunds(self) -> list[StoreRefund]:
        """Return Google Play's refunds and chargebacks of the last 30 days."""
