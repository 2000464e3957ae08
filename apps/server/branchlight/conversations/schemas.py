from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from branchlight.attachments.schemas import Attachment
from branchlight.catalog.catalog import PromptClass
from branchlight.conversations.models import (
    MAX_BRANCH_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    BranchOrigin,
    FinishReason,
    MessageRole,
    MessageStatus,
)
from branchlight.edits import Edit
from branchlight.errors import ErrorCode
from branchlight.pagination import Page
from branchlight.schemas import Schema, TrimmedText, UncheckedSchema


class Conversation(UncheckedSchema):
    id: UUID
    user_id: UUID
    title: str
    preview: str = Field(description="The start of the active path's last text, without Markdown.")
    persona_id: UUID | None
    persona_name: str | None
    memory_enabled: bool
    active_leaf_id: UUID | None = Field(description="Null only while there is no message.")
    branch_count: int
    revision: int
    created_at: datetime
    updated_at: datetime


class ConversationPage(Page[Conversation]):
    pass


class ConversationIds(Schema):
    ids: list[UUID]


class ConversationCreate(Schema):
    id: UUID
    persona_id: UUID | None = None
    memory_enabled: bool = True


class ConversationEdit(Edit):
    title: Annotated[TrimmedText, Field(max_length=MAX_TITLE_LENGTH)] | None = None
    persona_id: UUID | None = Field(default=None, description="Null removes the persona.")
    memory_enabled: bool | None = None
    active_leaf_id: UUID | None = Field(
        default=None, exclude=True, description="Applies whatever `updatedAt` is."
    )


class Branch(Schema):
    id: UUID
    conversation_id: UUID
    name: str
    fork_message_id: UUID | None
    origin: BranchOrigin
    is_root: bool
    color_index: int = Field(description="Stable and unbounded. The root branch has 0.")
    created_at: datetime


class BranchEdit(Edit):
    name: Annotated[TrimmedText, Field(max_length=MAX_BRANCH_NAME_LENGTH)]


class RoutingReason(Schema):
    """Why Auto chose the reply's model."""

    prompt_class: PromptClass
    is_key_preferred: bool


class Message(UncheckedSchema):
    id: UUID
    conversation_id: UUID
    branch_id: UUID
    parent_id: UUID | None
    revision: int
    role: MessageRole
    content: str
    status: MessageStatus
    attachments: list[Attachment] = Field(default_factory=list)
    created_at: datetime

    model_id: str | None
    model_label: str | None
    provider: str | None
    routed_auto: bool
    routing_reason: RoutingReason | None
    finish_reason: FinishReason | None
    error_code: ErrorCode | None
    trimmed_message_count: int
    trimmed_attachment_names: list[str]
    tokens_in: int
    tokens_out: int
    credits_charged: int
    is_key_paid: bool
    duration_ms: int | None
    compare_group_id: UUID | None
    kept: bool
