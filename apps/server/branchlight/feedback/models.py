from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key, get_current_time

MAX_FEEDBACK_LENGTH = 2_000


class FeedbackRow(Base):
    __tablename__ = "feedback"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null after the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("users.id", ondelete="SET NULL"), index=True
    )
    text: Mapped[str] = mapped_column(String(MAX_FEEDBACK_LENGTH))
    reported_message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="SET NULL"), index=True
    )
    is_operator_copy_pending: Mapped[bool] = mapped_column(default=True)
    is_receipt_pending: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
