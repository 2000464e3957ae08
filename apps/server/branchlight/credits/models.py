from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time


class CreditReason(StrEnum):
    PURCHASE = auto()
    USAGE = auto()
    REFUND = auto()


class AttemptPhase(StrEnum):
    RESERVATION = auto()
    SETTLEMENT = auto()


class CreditTxnRow(Base):
    __tablename__ = "credit_transactions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        # A purchase is credited once, and a reply attempt is reserved once and settled once.
        Index(
            "uq_credit_transactions_purchase",
            "reference",
            unique=True,
            postgresql_where=text("reason = 'purchase'"),
        ),
        UniqueConstraint("attempt_id", "phase"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    delta: Mapped[int]
    reason: Mapped[CreditReason]
    reference: Mapped[str]
    attempt_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("reply_attempts.id", ondelete="CASCADE")
    )
    phase: Mapped[AttemptPhase | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
