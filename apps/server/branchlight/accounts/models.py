from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import get_current_time
from branchlight.edits import EditableRow


class IdentityProvider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class UserRow(EditableRow):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that a person can sign up again while their deleted account awaits its purge.
        Index(
            None,
            "provider",
            "provider_uid",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        CheckConstraint("credit_balance >= 0", name="credit_balance_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[IdentityProvider]
    provider_uid: Mapped[str]
    display_name: Mapped[str]
    email: Mapped[str | None]
    credit_balance: Mapped[int] = mapped_column(BigInteger, default=0)
    memory_enabled: Mapped[bool] = mapped_column(default=True)
    # When the user agreed that prompts are sent to the model providers.
    consented_at: Mapped[datetime | None]
    # The Apple refresh token and its client id, which account deletion must revoke.
    encrypted_apple_grant: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
