from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time


class AttemptKind(StrEnum):
    CHAT = auto()
    COMPARE = auto()
    MERGE = auto()
    DIFFERENCES = auto()
    IMAGE = auto()


class AttemptState(StrEnum):
    RUNNING = auto()
    COMPLETE = auto()
    FAILED = auto()
    CANCELLED = auto()


class ReplyAttemptRow(Base):
    """One call to a model. It outlives a deleted message, so that its credits can still settle."""

    __tablename__ = "reply_attempts"
    __table_args__ = (
        Index("ix_reply_attempts_running", "user_id", postgresql_where=text("state = 'running'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        create_foreign_key("users.id", ondelete="CASCADE"), index=True
    )
    conversation_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("conversations.id", ondelete="SET NULL"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[AttemptKind]
    model_id: Mapped[str]
    state: Mapped[AttemptState] = mapped_column(default=AttemptState.RUNNING)
    is_key_paid: Mapped[bool] = mapped_column(default=False)
    reserved_credits: Mapped[int] = mapped_column(default=0)
    credits_charged: Mapped[int] = mapped_column(default=0)
    checkpoint_text: Mapped[str] = mapped_column(default="")
    is_reasoning: Mapped[bool] = mapped_column(default=False)
    is_cancel_requested: Mapped[bool] = mapped_column(default=False)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Rendered inline, because the plan of a prepared statement cannot match the partial index on a
# bound parameter.
IS_RUNNING = ReplyAttemptRow.state == literal_column("'running'")
