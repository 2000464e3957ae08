"""Stores a conversation that the account does not have yet."""

from contextlib import suppress
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.conversations.tree import find_conversation
from branchlight.imports.models import ConversationOriginRow, ImportSource
from branchlight.imports.records import ConversationRecord
from branchlight.imports.writing.tree_rows import (
    INITIAL_REVISION,
    AddedCounts,
    TreeRows,
    insert_rows,
)
from branchlight.merges.models import MergeJobRow


async def find_existing_conversation_id(
    session: AsyncSession, *, user_id: UUID, source: ImportSource, source_id: str
) -> UUID | None:
    """Find the conversation that was exported as `source_id`, or an earlier import of it."""
    if source is ImportSource.BRANCHLIGHT:
        # An id that is not a UUID is not one of this server's.
        with suppress(ValueError):
            if await find_conversation(session, user_id=user_id, conversation_id=UUID(source_id)):
                return UUID(source_id)
    return await session.scalar(
        select(ConversationOriginRow.conversation_id)
        .filter_by(user_id=user_id, source=source, source_id=source_id)
        .join(ConversationRow)
        .where(ConversationRow.deleted_at.is_(None))
    )


async def insert_conversation(
    session: AsyncSession, *, user_id: UUID, record: ConversationRecord, persona_id: UUID | None
) -> AddedCounts:
    source = record.conversation
    conversation_id = uuid4()
    rows = TreeRows(source, conversation_id=conversation_id)
    conversation = ConversationRow(
        id=conversation_id,
        user_id=user_id,
        title=source.title,
        persona_id=persona_id,
        memory_enabled=source.memory_enabled,
        active_leaf_id=rows.active_leaf_id,
        revision=INITIAL_REVISION,
        created_at=source.created_at,
        updated_at=source.updated_at,
    )
    origin = ConversationOriginRow(
        conversation_id=conversation_id,
        user_id=user_id,
        source=record.source,
        source_id=source.id,
        message_ids=list(rows.messages_by_id),
    )
    session.add_all([conversation, origin])
    await insert_rows(session, BranchRow, rows.branches_by_id.values())
    await insert_rows(session, MessageRow, rows.messages_by_id.values())
    await insert_rows(session, CompareGroupRow, rows.compare_groups)
    await insert_rows(session, MergeJobRow, rows.merge_jobs)
    return rows.count_added(rows.messages_by_id)
