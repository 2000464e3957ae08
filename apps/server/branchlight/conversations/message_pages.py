"""Reads all messages of a conversation, or those changed since a revision, in pages.

The first page is small and starts with the tail of the active path, which is the first screen.
All other messages follow, deepest first, so each page extends that path upwards. Changes since a
revision follow newest first instead, so that finding them reads no unchanged message.
"""

from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Select, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from branchlight.comparisons.models import CompareGroupRow
from branchlight.comparisons.schemas import CompareGroup
from branchlight.conversations.listing import get_conversation
from branchlight.conversations.message_conversion import ATTACHMENT_COUNT, load_attachments
from branchlight.conversations.models import BranchRow, MessageRow
from branchlight.conversations.paths import select_path_segments
from branchlight.conversations.schemas import Branch, Conversation, Message
from branchlight.database import MAX_INTEGER, Base, list_dicts
from branchlight.merges.models import MergeJobRow
from branchlight.merges.schemas import MergeJob
from branchlight.pagination import Cursor, Page

TAIL_LENGTH = 30
FIRST_PAGE_SIZE = 50
LATER_PAGE_SIZE = 400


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
    sort_key: int = Field(default=MAX_INTEGER, ge=0, le=MAX_INTEGER)
    id: UUID = UUID(int=0)


def _select_fields(row_class: type[Base], schema: type[BaseModel]) -> Select[*tuple[Any, ...]]:
    """Select the columns that `schema` has. Loading entities would cost several times as much."""
    columns = row_class.__table__.columns
    return select(*(column for column in columns if column.name in schema.model_fields)).where(
        columns.conversation_id == bindparam("conversation_id")
    )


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

_SELECT_CHANGED_MESSAGES = (
    _select_fields(MessageRow, Message)
    .add_columns(ATTACHMENT_COUNT)
    .where(MessageRow.revision > bindparam("since_revision"))
)
_SELECT_TAIL = _SELECT_CHANGED_MESSAGES.where(_IS_IN_TAIL)
_SELECT_BY_DEPTH, _SELECT_BY_REVISION = (
    _SELECT_CHANGED_MESSAGES.add_columns(sort_key.label("sort_key"))
    .where(
        ~_IS_IN_TAIL,
        tuple_(sort_key, MessageRow.id) < tuple_(bindparam("sort_key"), bindparam("id")),
    )
    .order_by(sort_key.desc(), MessageRow.id.desc())
    .limit(bindparam("limit"))
    for sort_key in (MessageRow.depth, MessageRow.revision)
)
_SELECT_BRANCHES = _select_fields(BranchRow, Branch).order_by(BranchRow.color_index)
_SELECT_COMPARE_GROUPS = _select_fields(CompareGroupRow, CompareGroup).order_by(
    CompareGroupRow.created_at
)
_SELECT_MERGE_JOBS = _select_fields(MergeJobRow, MergeJob).order_by(MergeJobRow.created_at)


async def read_message_page(
    session: AsyncSession,
    *,
    user_id: UUID,
    conversation_id: UUID,
    since_revision: int | None,
    cursor: str | None,
) -> MessagePage:
    """Read one page from one snapshot. `session` must not have begun a transaction."""
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    conversation = await get_conversation(session, user_id=user_id, conversation_id=conversation_id)
    rows, next_cursor = await _fetch_message_rows(connection, conversation, since_revision, cursor)
    parameters = {"conversation_id": conversation_id}
    return MessagePage(
        items=await _convert_rows(session, rows),
        next_cursor=next_cursor,
        conversation=conversation,
        branches=list_dicts(await connection.execute(_SELECT_BRANCHES, parameters)),
        compare_groups=list_dicts(await connection.execute(_SELECT_COMPARE_GROUPS, parameters)),
        merge_jobs=list_dicts(await connection.execute(_SELECT_MERGE_JOBS, parameters)),
        active_leaf_id=conversation.active_leaf_id,
        revision=conversation.revision,
    )


async def _fetch_message_rows(
    connection: AsyncConnection,
    conversation: Conversation,
    since_revision: int | None,
    cursor: str | None,
) -> tuple[list[dict[str, Any]], str | None]:
    first_position = _MessageCursor(leaf_id=conversation.active_leaf_id)
    position = _MessageCursor.decode(cursor) if cursor else first_position
    parameters = {
        "conversation_id": conversation.id,
        "since_revision": since_revision or -1,
        **position.model_dump(),
    }
    tail = [] if cursor else list_dicts(await connection.execute(_SELECT_TAIL, parameters))
    limit = LATER_PAGE_SIZE if cursor else FIRST_PAGE_SIZE - len(tail)
    statement = _SELECT_BY_REVISION if since_revision else _SELECT_BY_DEPTH
    rows = list_dicts(await connection.execute(statement, {**parameters, "limit": limit + 1}))
    if len(rows) <= limit:
        return tail + rows, None
    position.sort_key, position.id = rows[limit - 1]["sort_key"], rows[limit - 1]["id"]
    return tail + rows[:limit], position.encode()


async def _convert_rows(session: AsyncSession, rows: list[dict[str, Any]]) -> list[Message]:
    """Return the messages with their attachments, oldest first."""
    attachments = await load_attachments(
        session, message_ids=[row["id"] for row in rows if row["attachment_count"]]
    )
    messages = [Message(**row, attachments=attachments[row["id"]]) for row in rows]
    return sorted(messages, key=lambda message: message.created_at)
