"""Loads everything that a model could receive with a prompt. `build_context` selects from it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.service import get_owned_attachments
from branchlight.conversations.message_conversion import ATTACHMENT_COUNT, load_attachments
from branchlight.conversations.models import ConversationRow, MessageRole, MessageRow, MessageStatus
from branchlight.conversations.paths import select_path
from branchlight.direct_reads import fetch_rows_in_transaction
from branchlight.errors import ErrorCode, InvalidRequestError, NotFoundError
from branchlight.memories.models import MemoryItemRow
from branchlight.merges.citations import strip_citations
from branchlight.merges.models import MergeJobRow
from branchlight.merges.prompts import format_instructions
from branchlight.personas.models import PersonaRow
from branchlight.replies.schemas import DraftPrompt

MAX_MEMORY_ITEMS = 20
GENERATED_IMAGE_TEXT = "I generated the requested image."


class SourceMessage(NamedTuple):
    role: Literal["user", "assistant"]
    text: str
    attachments: Sequence[AttachmentRow] = ()
    message_id: UUID | None = None
    # What Auto classifies instead of `text`, if that includes instructions from the server.
    routing_text: str | None = None


@dataclass(frozen=True, kw_only=True)
class ContextSources:
    prompt: SourceMessage
    history: Sequence[SourceMessage] = ()
    persona: PersonaRow | None = None
    memory_items: Sequence[MemoryItemRow] = ()


_SELECT_PATH = select_path(
    bindparam("leaf_id"),
    select(
        MessageRow.id,
        MessageRow.role,
        MessageRow.content,
        ATTACHMENT_COUNT,
        select(MergeJobRow.instructions)
        .where(MessageRow.starts_branch, MergeJobRow.result_message_id == MessageRow.id)
        .label("merge_instructions"),
    ).where(MessageRow.status != MessageStatus.FAILED.value),
)

_SELECT_MEMORY_ITEMS = (
    select(MemoryItemRow)
    .where(MemoryItemRow.user_id == bindparam("user_id"))
    .order_by(MemoryItemRow.created_at.desc(), MemoryItemRow.id.desc())
    .limit(MAX_MEMORY_ITEMS)
)


async def load_sources(
    session: AsyncSession,
    *,
    user: SessionUser,
    conversation: ConversationRow,
    parent: MessageRow | None,
    prompt: DraftPrompt | None,
) -> ContextSources:
    """Load the sources for `prompt` under `parent`. If `prompt` is None, `parent` is the prompt."""
    if prompt is None and (parent is None or parent.role is not MessageRole.USER):
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST, "parentId must be a user message if prompt is null."
        )
    messages = await _load_path(session, leaf_id=parent.id) if parent else []
    if prompt is not None:
        attachments = await get_owned_attachments(
            session, user_id=user.id, attachment_ids=prompt.attachment_ids
        )
        messages.append(SourceMessage("user", prompt.content, attachments))
    uses_memory = user.has_memory_items and user.memory_enabled and conversation.memory_enabled
    return ContextSources(
        prompt=messages[-1],
        history=messages[:-1],
        persona=await _load_persona(session, user.id, conversation.persona_id),
        memory_items=await _load_memory_items(session, user.id) if uses_memory else (),
    )


async def _load_path(session: AsyncSession, *, leaf_id: UUID) -> list[SourceMessage]:
    rows = await fetch_rows_in_transaction(session, _SELECT_PATH, leaf_id=leaf_id)
    attachments = await load_attachments(
        session, message_ids=[row["id"] for row in rows if row["attachment_count"]]
    )
    messages = []
    for row in rows:
        messages += _convert_row(row, attachments[row["id"]] if row["attachment_count"] else ())
    return messages


def _convert_row(row: dict[str, Any], attachments: Sequence[AttachmentRow]) -> list[SourceMessage]:
    message_id, content = row["id"], row["content"]
    if row["role"] != MessageRole.ASSISTANT:
        return [SourceMessage("user", content, attachments, message_id)]
    if row["merge_instructions"] is not None:
        return [
            SourceMessage("user", format_instructions(row["merge_instructions"])),
            SourceMessage("assistant", strip_citations(content), message_id=message_id),
        ]
    if attachments:
        # Providers accept an image only in a user turn.
        return [
            SourceMessage("assistant", content or GENERATED_IMAGE_TEXT, message_id=message_id),
            SourceMessage("user", "", attachments),
        ]
    return [SourceMessage("assistant", content, message_id=message_id)]


async def _load_persona(
    session: AsyncSession, user_id: UUID, persona_id: UUID | None
) -> PersonaRow | None:
    if persona_id is None:
        return None
    persona = await session.get(PersonaRow, persona_id)
    if persona is None or persona.user_id != user_id:
        raise NotFoundError("Persona")
    return persona


async def _load_memory_items(session: AsyncSession, user_id: UUID) -> Sequence[MemoryItemRow]:
    return (await session.scalars(_SELECT_MEMORY_ITEMS, {"user_id": user_id})).all()
