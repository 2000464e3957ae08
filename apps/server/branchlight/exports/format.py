"""The records of an export file. Every importer also converts its source to these."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field

from branchlight.conversations.models import (
    MAX_BRANCH_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    BranchOrigin,
    FinishReason,
    MessageRole,
    MessageStatus,
)
from branchlight.conversations.schemas import RoutingReason
from branchlight.database import MAX_INTEGER, get_current_time
from branchlight.edits import EARLIEST_EDIT_TIME
from branchlight.errors import ErrorCode
from branchlight.memories.schemas import MemoryText
from branchlight.merges.schemas import MAX_EXCERPT_COUNT, MAX_INSTRUCTIONS_LENGTH
from branchlight.personas.schemas import PersonaInstructions, PersonaName
from branchlight.schemas import Schema

FORMAT_NAME = "branchlight"
FORMAT_VERSION = 1


def clamp_time(time: datetime) -> datetime:
    """Limit `time` to the past, since a future date would pin a conversation atop the list."""
    return min(max(time, EARLIEST_EDIT_TIME), get_current_time())


def _convert_uuid(value: object) -> object:
    return str(value) if isinstance(value, UUID) else value


Identifier = Annotated[str, Field(min_length=1, max_length=200), BeforeValidator(_convert_uuid)]
PastTime = Annotated[AwareDatetime, AfterValidator(clamp_time)]
# Leaves room in an integer column for later increments.
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER // 2)]


class ExportedPersona(Schema):
    id: UUID
    name: PersonaName
    instructions: PersonaInstructions
    default_model_id: Identifier | None = None
    created_at: PastTime


class ExportedMemoryItem(Schema):
    id: UUID
    text: MemoryText
    source_conversation_id: Identifier | None = None
    created_at: PastTime


class ExportedBranch(Schema):
    id: Identifier
    name: str = Field(min_length=1, max_length=MAX_BRANCH_NAME_LENGTH)
    origin: BranchOrigin = BranchOrigin.MANUAL
    is_root: bool
    color_index: Count
    created_at: PastTime


class ExportedMessage(Schema):
    id: Identifier
    parent_id: Identifier | None = None
    branch_id: Identifier
    role: MessageRole
    content: str
    status: MessageStatus = MessageStatus.COMPLETE
    created_at: PastTime
    attachment_names: list[str] = Field(default_factory=list)

    model_id: Identifier | None = None
    model_label: Identifier | None = None
    provider: Identifier | None = None
    routed_auto: bool = False
    routing_reason: RoutingReason | None = None
    finish_reason: FinishReason | None = None
    error_code: ErrorCode | None = None
    tokens_in: Count = 0
    tokens_out: Count = 0
    duration_ms: Count | None = None
    compare_group_id: Identifier | None = None
    kept: bool = False


class ExportedCompareGroup(Schema):
    id: Identifier
    prompt_message_id: Identifier
    model_ids: list[Identifier] = Field(max_length=4)
    kept_message_id: Identifier | None = None
    is_blind: bool = False
    created_at: PastTime


class ExportedMergeJob(Schema):
    id: Identifier
    source_message_ids: list[Identifier] = Field(max_length=MAX_EXCERPT_COUNT)
    excerpts: list[str]
    instructions: str = Field(max_length=MAX_INSTRUCTIONS_LENGTH)
    model_id: Identifier
    result_message_id: Identifier
    created_at: PastTime


class ExportedConversation(Schema):
    id: Identifier
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    persona_id: UUID | None = None
    memory_enabled: bool = True
    active_leaf_id: Identifier | None = None
    created_at: PastTime
    updated_at: PastTime
    branches: list[ExportedBranch]
    # A parent precedes its children.
    messages: list[ExportedMessage]
    compare_groups: list[ExportedCompareGroup] = Field(default_factory=list)
    merge_jobs: list[ExportedMergeJob] = Field(default_factory=list)
