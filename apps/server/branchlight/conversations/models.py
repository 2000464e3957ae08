from datetime import datetime
from enum import StrEnum, auto
from types import MappingProxyType
from typing import TYPE_CHECKING, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKeyConstraint,
    Index,
    String,
    Text,
    UniqueConstraint,
    exists,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncAttrs
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from branchlight.database import Base, create_foreign_key, get_current_time
from branchlight.edits import EditableRow
from branchlight.errors import ErrorCode

MAX_TITLE_LENGTH = 80
MAX_BRANCH_NAME_LENGTH = 40


class BranchOrigin(StrEnum):
    MANUAL = auto()
    COMPARE = auto()
    MERGE = auto()


class MessageRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()
    SYSTEM = auto()


class MessageStatus(StrEnum):
    PENDING = auto()
    STREAMING = auto()
    COMPLETE = auto()
    FAILED = auto()
    CANCELLED = auto()


class FinishReason(StrEnum):
    STOP = auto()
    LENGTH = auto()
    REFUSAL = auto()
    CREDIT_LIMIT = auto()


class ConversationRow(AsyncAttrs, EditableRow):
    __tablename__ = "conversations"
    __mapper_args__ = MappingProxyType({"eager_defaults": False})
    __table_args__ = (
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id", ondelete="CASCADE"))
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    folded_title: Mapped[str] = mapped_column(
        Computed("fold_search_text(title::text)", persisted=True), deferred=True
    )
    persona_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("personas.id", ondelete="SET NULL"), index=True
    )
    memory_enabled: Mapped[bool] = mapped_column(default=True)
    # Null only while the conversation has no message.
    active_leaf_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="SET NULL", use_alter=True), index=True
    )
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    # Read through `awaitable_attrs`. `create_conversation` sets it, which saves that query.
    root_branch: Mapped["BranchRow"] = relationship(
        primaryjoin=lambda: (BranchRow.conversation_id == ConversationRow.id) & BranchRow.is_root,
        viewonly=True,
    )


class BranchRow(EditableRow):
    __tablename__ = "branches"
    __table_args__ = (
        Index("uq_branches_root", "conversation_id", unique=True, postgresql_where=text("is_root")),
        CheckConstraint("NOT is_root OR fork_message_id IS NULL", name="root_has_no_fork"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        create_foreign_key("conversations.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str] = mapped_column(String(MAX_BRANCH_NAME_LENGTH))
    fork_message_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="CASCADE", use_alter=True), index=True
    )
    origin: Mapped[BranchOrigin] = mapped_column(default=BranchOrigin.MANUAL)
    is_root: Mapped[bool] = mapped_column(default=False)
    color_index: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MessageRow(Base):
    __tablename__ = "messages"
    # Inserts do not read back the computed columns, which only constraints and indexes use.
    __mapper_args__ = MappingProxyType({"eager_defaults": False})
    __table_args__ = (
        # A branch is one chain: it has one first message, every other message has its parent in
        # the same branch, and no message has two children in one branch.
        Index(
            "uq_messages_branch_start",
            "branch_id",
            unique=True,
            postgresql_where=text("starts_branch"),
        ),
        CheckConstraint("starts_branch OR parent_id IS NOT NULL", name="continuation_has_parent"),
        ForeignKeyConstraint(
            ["parent_id", "continued_branch_id"],
            ["messages.id", "messages.branch_id"],
            deferrable=True,
            initially="DEFERRED",
        ),
        UniqueConstraint("parent_id", "branch_id"),
        UniqueConstraint("id", "branch_id"),
        UniqueConstraint("branch_id", "depth"),
        Index(None, "conversation_id", "depth", "id"),
        Index(None, "conversation_id", "revision"),
        Index(None, "compare_group_id", postgresql_where=text("compare_group_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(
        create_foreign_key("conversations.id", ondelete="CASCADE")
    )
    branch_id: Mapped[UUID] = mapped_column(create_foreign_key("branches.id", ondelete="CASCADE"))
    parent_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("messages.id", ondelete="CASCADE")
    )
    # The number of ancestors.
    depth: Mapped[int]
    starts_branch: Mapped[bool]
    continued_branch_id: Mapped[UUID | None] = mapped_column(
        Computed("CASE WHEN NOT starts_branch THEN branch_id END", persisted=True), deferred=True
    )
    # The conversation's revision when this message last changed.
    revision: Mapped[int]

    role: Mapped[MessageRole]
    content: Mapped[str] = mapped_column(default="")
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.COMPLETE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    model_id: Mapped[str | None]
    # Copied from the catalogue, so that they outlive the model's entry there.
    model_label: Mapped[str | None]
    provider: Mapped[str | None]
    routed_auto: Mapped[bool] = mapped_column(default=False)
    routing_reason: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    finish_reason: Mapped[FinishReason | None]
    error_code: Mapped[ErrorCode | None]
    trimmed_message_count: Mapped[int] = mapped_column(default=0)
    trimmed_attachment_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    tokens_in: Mapped[int] = mapped_column(default=0)
    tokens_out: Mapped[int] = mapped_column(default=0)
    credits_charged: Mapped[int] = mapped_column(default=0)
    is_key_paid: Mapped[bool] = mapped_column(default=False)
    duration_ms: Mapped[int | None]
    compare_group_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("compare_groups.id", ondelete="SET NULL", use_alter=True)
    )
    kept: Mapped[bool] = mapped_column(default=False)

    if TYPE_CHECKING:
        is_branch_end: Mapped[bool]


# Not stored: it is read with each message, and the tree operations update the loaded rows. It is
# declared outside the class, because it refers to the class's own table.
_child = MessageRow.__table__.alias()
MessageRow.is_branch_end = column_property(
    ~exists()
    .where(_child.c.parent_id == MessageRow.id, _child.c.branch_id == MessageRow.branch_id)
    .correlate_except(_child),
    expire_on_flush=False,
)
