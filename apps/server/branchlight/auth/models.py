from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key


class UserSessionRow(Base):
    __tablename__ = "user_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        create_foreign_key("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
