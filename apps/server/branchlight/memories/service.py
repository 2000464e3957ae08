from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.conversations.models import ConversationRow
from branchlight.edits import apply_edit
from branchlight.errors import NotFoundError
from branchlight.memories.models import MemoryItemRow
from branchlight.memories.schemas import (
    MemoryItem,
    MemoryItemCreate,
    MemoryItemEdit,
    MemoryItemPage,
)
from branchlight.pagination import fetch_newest_first

MEMORY_PAGE_SIZE = 200


async def list_memory_items(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> MemoryItemPage:
    rows, next_cursor = await fetch_newest_first(
        session,
        select(MemoryItemRow).where(MemoryItemRow.user_id == user_id),
        time_column=MemoryItemRow.created_at,
        id_column=MemoryItemRow.id,
        cursor=cursor,
        page_size=MEMORY_PAGE_SIZE,
    )
    return MemoryItemPage(items=await _resolve_sources(session, rows), next_cursor=next_cursor)


async def create_memory_item(
    session: AsyncSession, *, user_id: UUID, item: MemoryItemCreate
) -> MemoryItem:
    """Insert `item`. A repeated request returns the stored item unchanged."""
    source_id = item.source_conversation_id
    if source_id is not None:
        source_id = await _find_source_id(session, user_id=user_id, conversation_id=source_id)
    await session.execute(
        insert(MemoryItemRow)
        .values(
            id=item.id,
            user_id=user_id,
            text=item.text,
            source_conversation_id=source_id,
            created_at=item.get_edit_time(),
        )
        .on_conflict_do_nothing()
    )
    row = await _lock_memory_item(session, user_id=user_id, memory_id=item.id)
    [stored_item] = await _resolve_sources(session, [row])
    return stored_item


async def update_memory_item(
    session: AsyncSession, *, user_id: UUID, memory_id: UUID, edit: MemoryItemEdit
) -> MemoryItem:
    row = await _lock_memory_item(session, user_id=user_id, memory_id=memory_id)
    apply_edit(row, edit)
    [stored_item] = await _resolve_sources(session, [row])
    return stored_item


async def delete_memory_items(
    session: AsyncSession, *, user_id: UUID, memory_ids: list[UUID]
) -> None:
    """Delete the listed items. An id that another device has already deleted is ignored."""
    is_listed = MemoryItemRow.id.in_(memory_ids)
    is_owned = MemoryItemRow.user_id == user_id
    if await session.scalar(select(MemoryItemRow.id).where(is_listed, ~is_owned).limit(1)):
        raise NotFoundError("Memory item")
    await session.execute(delete(MemoryItemRow).where(is_listed, is_owned))


async def _lock_memory_item(
    session: AsyncSession, *, user_id: UUID, memory_id: UUID
) -> MemoryItemRow:
    row = await session.scalar(
        select(MemoryItemRow).filter_by(id=memory_id, user_id=user_id).with_for_update()
    )
    if row is None:
        raise NotFoundError("Memory item")
    return row


async def _find_source_id(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> UUID | None:
    """Return None for a purged conversation, so that an item saved offline is not lost with it."""
    owner_id = await session.scalar(
        select(ConversationRow.user_id)
        .where(ConversationRow.id == conversation_id)
        .with_for_update(read=True, key_share=True)
    )
    if owner_id is None:
        return None
    if owner_id != user_id:
        raise NotFoundError("Conversation")
    return conversation_id


async def _resolve_sources(
    session: AsyncSession, rows: Sequence[MemoryItemRow]
) -> list[MemoryItem]:
    sources = await session.execute(
        select(ConversationRow.id, ConversationRow.title).where(
            ConversationRow.id.in_({row.source_conversation_id for row in rows}),
            ConversationRow.deleted_at.is_(None),
        )
    )
    titles_by_id = {source.id: source.title for source in sources}
    return [_build_item(row, titles_by_id.get(row.source_conversation_id)) for row in rows]


def _build_item(row: MemoryItemRow, source_title: str | None) -> MemoryItem:
    return MemoryItem(
        id=row.id,
        text=row.text,
        source_conversation_id=None if source_title is None else row.source_conversation_id,
        source_conversation_title=source_title,
        created_at=row.created_at,
    )
