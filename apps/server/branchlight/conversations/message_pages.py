"""Reads all messages of a conversation, or those changed since a revision, in pages.

The first page is small and starts with the tail of the active path, which is the first screen.
All other messages follow, deepest first, so each page extends that path upwards. Changes since a
revision follow newest first instead, so that finding them reads no unchanged message.
"""

from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncEngine

from branchlight.comparisons.schemas import CompareGroup
from branchlight.conversations.listing import convert_conversation_row
from branchlight.conversations.page_queries import SELECT_PAGE_BY_DEPTH, SELECT_PAGE_BY_REVISION
from branchlight.conversations.schemas import Branch, Conversation, Message
from branchlight.database import MAX_INTEGER
from branchlight.direct_reads import fetch_rows
from branchlight.errors import NotFoundError
from branchlight.merges.schemas import MergeJob
from branchlight.pagination import Cursor, Page

# At least `TAIL_LENGTH`, because later pages leave out the tail.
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


async def read_message_page(
    engine: AsyncEngine,
    *,
    user_id: UUID,
    conversation_id: UUID,
    since_revision: int | None,
    cursor: str | None,
) -> MessagePage:
    position = _MessageCursor.decode(cursor) if cursor else _MessageCursor(leaf_id=None)
    page_size = LATER_PAGE_SIZE if cursor else FIRST_PAGE_SIZE
    statement = SELECT_PAGE_BY_REVISION if since_revision else SELECT_PAGE_BY_DEPTH
    rows = await fetch_rows(
        engine,
        statement,
        user_id=user_id,
        conversation_id=conversation_id,
        since_revision=since_revision or -1,
        limit=page_size + 1,
        **position.model_dump(),
    )
    if not rows:
        raise NotFoundError("Conversation")

    [row] = rows
    conversation = convert_conversation_row(row)
    page = MessagePage(
        items=row["messages"][:page_size],
        conversation=conversation,
        branches=row["branches"],
        compare_groups=row["compare_groups"],
        merge_jobs=row["merge_jobs"],
        active_leaf_id=conversation.active_leaf_id,
        revision=conversation.revision,
    )
    page.items.sort(key=lambda message: message.created_at)
    if len(row["messages"]) > page_size:
        last_message = row["messages"][page_size - 1]
        page.next_cursor = _MessageCursor(
            leaf_id=position.leaf_id or conversation.active_leaf_id,
            sort_key=last_message["sort_key"],
            id=last_message["id"],
        ).encode()
    return page
