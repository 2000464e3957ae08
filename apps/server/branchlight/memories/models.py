from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import create_foreign_key, get_current_time
from branchlight.edits import EditableRow

MAX_MEMORY_TEXT_LENGTH = 500


class MemoryItemRow(EditableRow):
    __tablename__ = "memory_items"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    text: Mapped[str] = mapped_column(String(MAX_MEMORY_TEXT_LENGTH))
    source_conversation_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("conversations.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
