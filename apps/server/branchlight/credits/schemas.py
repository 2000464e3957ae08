from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from branchlight.credits.purchase_verifier import Store
from branchlight.pagination import Page
from branchlight.replies.models import AttemptKind
from branchlight.schemas import Schema

MAX_RECEIPT_LENGTH = 20_000
MAX_NOTIFICATION_LENGTH = 100_000


class CreditPack(Schema):
    id: str
    credit_amount: int


class CreditPackPage(Page[CreditPack]):
    pass


class PurchaseRequest(Schema):
    store: Store
    pack_id: str
    receipt: Annotated[str, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class PurchaseResult(Schema):
    credits_added: int = Field(description="0 when the caller was already credited for it.")
    credit_balance: int


class AppStoreNotification(Schema):
    signed_payload: str = Field(max_length=MAX_NOTIFICATION_LENGTH)


class CreditUsage(Schema):
    """What a charge paid for. The conversation and message fields are null after a deletion."""

    kind: AttemptKind
    model_label: str
    conversation_id: UUID | None
    conversation_title: str | None
    message_id: UUID | None


class CreditHistoryEntry(Schema):
    id: UUID
    delta: int
    created_at: datetime
    usage: CreditUsage | None = Field(description="Null for a purchase and for its refund.")


class CreditHistoryPage(Page[CreditHistoryEntry]):
    pass


class DailyUsage(Schema):
    day: date
    credit_amount: int


class DailyUsagePage(Page[DailyUsage]):
    pass
