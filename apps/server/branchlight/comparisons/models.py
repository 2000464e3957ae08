from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time
from branchlight.errors import ErrorCode
from branchlight.job_state import JobState


class CompareGroupRow(Base):
    __tablename__ = "compare_groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        create_foreign_key("conversations.id", ondelete="CASCADE"), index=True
    )
    prompt_message_id: Mapped[UUID] = mapped_column(
        create_foreign_key("messages.id", ondelete="CASCADE"), index=True
    )
    model_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    kept_message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="SET NULL"), index=True
    )
    is_blind: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DifferenceReportRow(Base):
    __tablename__ = "difference_reports"

    # The id of the reply attempt that generates the report.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    compare_group_id: Mapped[UUID] = mapped_column(
        create_foreign_key("compare_groups.id", ondelete="CASCADE"), unique=True
    )
    model_id: Mapped[str]
    state: Mapped[JobState]
    message_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    points: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    credits_charged: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[ErrorCode | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
