"""Reads all messages of a conversation, or those changed since a revision, in pages.

The first page is small and starts with the tail of the active path, which is the first screen.
All other messages follow, deepest first, so each page extends that path upwards.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Row, Uuid, any_, bindparam, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.schemas import Attachment
from branchlight.comparisons.models import CompareGroupRow
from branchlight.comparisons.schemas import CompareGroup
from branchlight.conversations.listing import get_conversation
from branchlight.conversations.models import MessageRow
from branchlight.conversations.paths import select_path_segments
from branchlight.conversations.schemas import Branch, Conversation, Message
from branchlight.conversations.tree import list_branches
from branchlight.database import MAX_INTEGER
from branchlight.merges.models import MergeJobRow
from branchlight.merges.schemas import MergeJob
from branchlight.pagination import Cursor, Page

TAIL_LENGTH = 30
FIRST_PAGE_SIZE = 50
LATER_PAGE_SIZE = 400

MessageColumns = Row[*tuple[Any, ...]]


class MessagePage(Page[Message]):
    """Only `items` is paged and filtered. The other lists are complete on every page."""

    conversation: Conversation
    branches: list[Branch]
    compare_groups: list[CompareGroup]
    merge_jobs: list[MergeJob]
    active_leaf_id: UUID | None
    revision: int


class _MessageCursor(Cursor):
    # The active leaf at the time of the first page. Later pages leave out its tail.
    leaf_id: UUID | None
    depth: int = Field(default=MAX_INTEGER, ge=0, le=MAX_INTEGER)
    id: UUID = UUID(int=0)


_segments = select_path_segments(bindparam("leaf_id"))
_segment_tail = (
    select(MessageRow.id, MessageRow.depth)
    .where(MessageRow.branch_id == _segments.c.branch_id, MessageRow.depth <= _segments.c.depth)
    .order_by(MessageRow.depth.desc())
    .limit(TAIL_LENGTH)
    .correlate(_segments)
    .lateral()
)
_IS_IN_TAIL = MessageRow.id.in_(
    select(_segment_tail.c.id)
    .join_from(_segments, _segment_tail, true())
    .order_by(_segment_tail.c.depth.desc())
    .limit(TAIL_LENGTH)
)

# Columns, not entities, because loading an entity costs several times as much.
_SELECT_CHANGED_MESSAGES = select(
    MessageRow.depth,
    *(column for column in MessageRow.__table__.columns if column.name in Message.model_fields),
).where(
    MessageRow.conversation_id == bindparam("conversation_id"),
    MessageRow.revision > bindparam("since_revision"),
)
_SELECT_TAIL = _SELECT_CHANGED_MESSAGES.where(_IS_IN_TAIL)
_SELECT_AFTER_CURSOR = (
    _SELECT_CHANGED_MESSAGES.where(
        ~_IS_IN_TAIL,
        tuple_(MessageRow.depth, MessageRow.id) < tuple_(bindparam("depth"), bindparam("id")),
    )
    .order_by(MessageRow.depth.desc(), MessageRow.id.desc())
    .limit(bindparam("limit"))
)
_SELECT_ATTACHMENTS = (
    select(AttachmentRow)
    .where(AttachmentRow.message_id == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
    .order_by(AttachmentRow.position)
)
_SELECT_COMPARE_GROUPS = (
    select(CompareGroupRow)
    .where(CompareGroupRow.conversation_id == bindparam("conversation_id"))
    .order_by(CompareGroupRow.created_at)
)
_SELECT_MERGE_JOBS = (
    select(MergeJobRow)
    .where(MergeJobRow.conversation_id == bindparam("conversation_id"))
    .order_by(MergeJobRow.created_at)
)


async def read_message_page(
    session: AsyncSession,
    *,
    user_id: UUID,
    conversation_id: UUID,
    since_revision: int | None,
    cursor: str | None,
) -> MessagePage:
    """Read one page from one snapshot. `session` must not have begun a transaction."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    conversation = await get_conversation(session, user_id=user_id, conversation_id=conversation_id)
    rows, next_cursor = await _fetch_message_rows(session, conversation, since_revision, cursor)
    parameters = {"conversation_id": conversation_id}
    return MessagePage(
        items=await convert_message_rows(session, rows),
        next_cursor=next_cursor,
        conversation=conversation,
        branches=await list_branches(session, conversation_id=conversation_id),
        compare_groups=(await session.scalars(_SELECT_COMPARE_GROUPS, parameters)).all(),
        merge_jobs=(await session.scalars(_SELECT_MERGE_JOBS, parameters)).all(),
        active_leaf_id=conversation.active_leaf_id,
        revision=conversation.revision,
    )


async def _fetch_message_rows(
    session: AsyncSession,
    conversation: Conversation,
    since_revision: int | None,
    cursor: str | None,
) -> tuple[list[MessageColumns], str | None]:
    if cursor is None:
        position = _MessageCursor(leaf_id=conversation.active_leaf_id)
    else:
        position = _MessageCursor.decode(cursor)
    parameters = {
        "conversation_id": conversation.id,
        "since_revision": since_revision or -1,
        **position.model_dump(),
    }
    tail = (await session.execute(_SELECT_TAIL, parameters)).all() if cursor is None else []
    limit = FIRST_PAGE_SIZE - len(tail) if cursor is None else LATER_PAGE_SIZE
    rows = (await session.execute(_SELECT_AFTER_CURSOR, {**parameters, "limit": limit + 1})).all()
    if len(rows) <= limit:
        return [*tail, *rows], None
    last_row = rows[limit - 1]
    next_position = _MessageCursor(leaf_id=position.leaf_id, depth=last_row.depth, id=last_row.id)
    return [*tail, *rows[:limit]], next_position.encode()


async def convert_message_rows(
    session: AsyncSession, rows: Sequence[MessageColumns | MessageRow]
) -> list[Message]:
    """Return the messages with their attachments, oldest first."""
    messages_by_id = {
        row.id: Message.model_validate(row)
        for row in sorted(rows, key=lambda row: (row.created_at, row.depth))
    }
    for row in await session.scalars(_SELECT_ATTACHMENTS, {"message_ids": list(messages_by_id)}):
        messages_by_id[row.message_id].attachments.append(Attachment.model_validate(row))
    return list(messages_by_id.values())
