"""Writes an export file in chunks. No database connection is held while a chunk is sent."""

from collections import defaultdict
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.models import AttachmentRow
from branchlight.comparisons.models import CompareGroupRow
from branchlight.context import ServerContext
from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.conversations.tree import find_conversation
from branchlight.database import list_dicts
from branchlight.errors import NotFoundError
from branchlight.exports.format import (
    FORMAT_NAME,
    FORMAT_VERSION,
    ExportedConversation,
    ExportedMemoryItem,
    ExportedPersona,
)
from branchlight.memories.models import MemoryItemRow
from branchlight.merges.models import MergeJobRow
from branchlight.personas.models import PersonaRow

CONVERSATION_BATCH_SIZE = 20

_ATTACHMENT_NAMES = func.array(
    select(AttachmentRow.file_name)
    .where(AttachmentRow.message_id == MessageRow.id)
    .order_by(AttachmentRow.position)
    .scalar_subquery()
).label("attachment_names")

# The query for each list of an `ExportedConversation`.
_STATEMENTS_BY_FIELD: dict[str, Select[*tuple[Any, ...]]] = {
    "branches": select(BranchRow.__table__).order_by(BranchRow.color_index),
    "messages": select(MessageRow.__table__, _ATTACHMENT_NAMES).order_by(
        MessageRow.depth, MessageRow.created_at, MessageRow.id
    ),
    "compare_groups": select(CompareGroupRow.__table__).order_by(CompareGroupRow.created_at),
    "merge_jobs": select(MergeJobRow.__table__).order_by(MergeJobRow.created_at),
}


@dataclass(frozen=True)
class ExportContents:
    personas: list[ExportedPersona]
    memories: list[ExportedMemoryItem]
    conversation_ids: Sequence[UUID]


async def list_export_contents(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID | None = None
) -> ExportContents:
    """List the account, or one conversation with its persona and the memory saved from it."""
    personas = select(PersonaRow).filter_by(user_id=user_id).order_by("created_at", "id")
    memories = select(MemoryItemRow).filter_by(user_id=user_id).order_by("created_at", "id")
    conversation_ids = (
        select(ConversationRow.id)
        .filter_by(user_id=user_id, deleted_at=None)
        .order_by(ConversationRow.created_at, ConversationRow.id)
    )
    if conversation_id is not None:
        row = await find_conversation(session, user_id=user_id, conversation_id=conversation_id)
        if row is None:
            raise NotFoundError("Conversation")
        personas = personas.filter_by(id=row.persona_id)
        memories = memories.filter_by(source_conversation_id=row.id)
        conversation_ids = conversation_ids.filter_by(id=row.id)
    return ExportContents(
        personas=list(map(ExportedPersona.model_validate, await session.scalars(personas))),
        memories=list(map(ExportedMemoryItem.model_validate, await session.scalars(memories))),
        conversation_ids=(await session.scalars(conversation_ids)).all(),
    )


async def stream_export(context: ServerContext, contents: ExportContents) -> AsyncIterator[bytes]:
    """Yield the JSON document, with one conversation on each line."""
    document = {
        "format": FORMAT_NAME,
        "version": FORMAT_VERSION,
        "personas": contents.personas,
        "memories": contents.memories,
        "conversations": [],
    }
    closing_brackets = b"]}"
    yield to_json(document).removesuffix(closing_brackets)
    separator = b"\n"
    for start in range(0, len(contents.conversation_ids), CONVERSATION_BATCH_SIZE):
        batch_ids = contents.conversation_ids[start : start + CONVERSATION_BATCH_SIZE]
        async with context.session_factory() as session:
            conversations = await _load_conversations(session, batch_ids)
        for values in conversations:
            yield separator + to_json(ExportedConversation.model_validate(values))
            separator = b",\n"
    yield b"\n" + closing_brackets + b"\n"


async def _load_conversations(
    session: AsyncSession, conversation_ids: Sequence[UUID]
) -> list[dict[str, Any]]:
    """Read from one snapshot, so that a tree that changes meanwhile stays consistent."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    conversations = list_dicts(
        await session.execute(
            select(ConversationRow.__table__)
            .where(ConversationRow.id.in_(conversation_ids))
            .order_by(ConversationRow.created_at, ConversationRow.id)
        )
    )
    for field_name, statement in _STATEMENTS_BY_FIELD.items():
        is_in_batch = statement.selected_columns.conversation_id.in_(conversation_ids)
        rows_by_conversation_id = defaultdict(list)
        for row in list_dicts(await session.execute(statement.where(is_in_batch))):
            rows_by_conversation_id[row["conversation_id"]].append(row)
        for conversation in conversations:
            conversation[field_name] = rows_by_conversation_id[conversation["id"]]
    return conversations
