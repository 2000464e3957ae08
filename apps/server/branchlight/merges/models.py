from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time
from branchlight.job_state import JobState


class MergeJobRow(Base):
    __tablename__ = "merge_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(
        create_foreign_key("conversations.id", ondelete="CASCADE"), index=True
    )
    # Parallel arrays: excerpt n was taken from source message n.
    source_message_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    excerpts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    instructions: Mapped[str]
    model_id: Mapped[str]
    state: Mapped[JobState]
    result_message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="CASCADE"), unique=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
