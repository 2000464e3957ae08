from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time
from branchlight.errors import ErrorCode
from branchlight.job_state import JobState


class ImportSource(StrEnum):
    BRANCHLIGHT = auto()
    CHATGPT = auto()
    CLAUDE = auto()


class SkipReason(StrEnum):
    DUPLICATE = auto()
    EMPTY = auto()
    MALFORMED = auto()
    TOO_LARGE = auto()


class ImportJobRow(Base):
    __tablename__ = "import_jobs"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        # A user's imports run one at a time, so two of them cannot add the same conversation.
        Index(
            "uq_import_jobs_active",
            "user_id",
            unique=True,
            postgresql_where=text("state IN ('queued', 'running')"),
        ),
        Index(None, "heartbeat_at", postgresql_where=text("storage_key IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    # Null once the uploaded file has been deleted.
    storage_key: Mapped[str | None]
    state: Mapped[JobState] = mapped_column(default=JobState.QUEUED)
    error_code: Mapped[ErrorCode | None]
    # Only the worker that started the latest attempt may write.
    attempt_number: Mapped[int] = mapped_column(default=0)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The number of the file's records that the counts below cover. A new attempt resumes there.
    record_count: Mapped[int] = mapped_column(default=0)
    progress: Mapped[float] = mapped_column(default=0)
    imported_count: Mapped[int] = mapped_column(default=0)
    extended_count: Mapped[int] = mapped_column(default=0)
    message_count: Mapped[int] = mapped_column(default=0)
    placeholder_count: Mapped[int] = mapped_column(default=0)
    persona_count: Mapped[int] = mapped_column(default=0)
    memory_count: Mapped[int] = mapped_column(default=0)
    skip_groups: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def skipped_count(self) -> int:
        return sum(group["count"] for group in self.skip_groups)


IS_ACTIVE = ImportJobRow.state.in_([JobState.QUEUED, JobState.RUNNING])


class ConversationOriginRow(Base):
    """Where an imported conversation came from, so that a later import recognises it."""

    __tablename__ = "conversation_origins"
    __table_args__ = (Index(None, "user_id", "source", "source_id"),)

    conversation_id: Mapped[UUID] = mapped_column(
        create_foreign_key("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    source: Mapped[ImportSource]
    source_id: Mapped[str]
    # Includes the messages that the user has deleted since, which must not come back.
    message_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
