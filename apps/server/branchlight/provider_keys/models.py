from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, create_foreign_key


class KeyStatus(StrEnum):
    UNTESTED = auto()
    VALID = auto()
    INVALID = auto()


class ProviderKeyRow(Base):
    __tablename__ = "provider_keys"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    provider: Mapped[str]
    encrypted_key: Mapped[bytes]
    last4: Mapped[str]
    status: Mapped[KeyStatus] = mapped_column(default=KeyStatus.UNTESTED)
    use_key: Mapped[bool]
