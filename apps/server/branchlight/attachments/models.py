from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time


class AttachmentKind(StrEnum):
    FILE = auto()
    IMAGE = auto()
    GENERATED_IMAGE = auto()
    AUDIO = auto()


class AttachmentRow(Base):
    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(
        create_foreign_key("users.id", ondelete="CASCADE"), index=True
    )
    # Null before the message is sent and after it is deleted.
    message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="SET NULL"), index=True
    )
    # The index within the message. Null before the message is sent.
    position: Mapped[int | None] = mapped_column(SmallInteger)
    kind: Mapped[AttachmentKind]
    mime: Mapped[str]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    # Not unique: an edited prompt shares its files with the original.
    storage_key: Mapped[str] = mapped_column(index=True)
    width: Mapped[int | None]
    height: Mapped[int | None]
    page_count: Mapped[int | None]
    duration_seconds: Mapped[int | None]
    text_size_bytes: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def text_storage_key(self) -> str:
        """The key of the file's text as UTF-8, which exists if `text_size_bytes` is set."""
        return f"{self.storage_key}.txt"


IS_MESSAGE_DELETED = AttachmentRow.message_id.is_(None) & AttachmentRow.position.is_not(None)
