"""Shares a running reply with other processes through PostgreSQL."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import and_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from branchlight.attachments.models import AttachmentRow
from branchlight.conversations.message_conversion import convert_message_row
from branchlight.conversations.models import ConversationRow, MessageRole, MessageRow
from branchlight.conversations.schemas import Message
from branchlight.errors import NotFoundError
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow

CHECKPOINT_INTERVAL_SECONDS = 0.5

# SKIP LOCKED: this statement never waits for a request's transaction, so the two cannot deadlock.
_WRITE_CHECKPOINTS = text("""
    WITH unlocked AS (
        SELECT id FROM reply_attempts
        WHERE id = ANY(CAST(:ids AS uuid[])) AND state = 'running'
        FOR NO KEY UPDATE SKIP LOCKED
    ), updated AS (
        UPDATE reply_attempts
        SET checkpoint_text = progress.text,
            is_reasoning = progress.is_reasoning,
            heartbeat_at = now()
        FROM json_to_recordset(CAST(:progress AS json))
            AS progress (id uuid, text text, is_reasoning boolean)
        JOIN unlocked USING (id)
        WHERE reply_attempts.id = progress.id
    )
    SELECT id FROM reply_attempts
    WHERE id = ANY(CAST(:ids AS uuid[])) AND state = 'running' AND NOT is_cancel_requested
""")

_SELECT_STORED_REPLIES = (
    select(MessageRow, ReplyAttemptRow, AttachmentRow)
    .join(ConversationRow, ConversationRow.id == MessageRow.conversation_id)
    .outerjoin(ReplyAttemptRow, and_(ReplyAttemptRow.message_id == MessageRow.id, IS_RUNNING))
    .outerjoin(AttachmentRow, AttachmentRow.message_id == MessageRow.id)
    .where(
        MessageRow.id.in_(bindparam("message_ids", expanding=True)),
        MessageRow.role == MessageRole.ASSISTANT,
        ConversationRow.user_id == bindparam("user_id"),
        ConversationRow.deleted_at.is_(None),
    )
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class StoredReply:
    message: Message
    # None once the reply is settled.
    running_attempt: ReplyAttemptRow | None


async def write_checkpoints(
    connection: AsyncConnection, *, feeds_by_attempt_id: Mapping[UUID, ReplyFeed]
) -> set[UUID]:
    """Store each attempt's text and heartbeat. Return the ids of the attempts that must stop.

    Those are the attempts that were cancelled, or that another process settled or deleted.
    """
    progress = [
        {"id": attempt_id, "text": feed.text, "is_reasoning": feed.is_reasoning}
        for attempt_id, feed in feeds_by_attempt_id.items()
    ]
    # JSON, because psycopg escapes the items of a text array in Python, which blocks the loop.
    parameters = {"ids": list(feeds_by_attempt_id), "progress": to_json(progress).decode()}
    active_ids = await connection.scalars(_WRITE_CHECKPOINTS, parameters)
    return set(feeds_by_attempt_id) - set(active_ids)


async def load_stored_replies(
    session: AsyncSession, *, user_id: UUID, message_ids: Collection[UUID]
) -> dict[UUID, StoredReply]:
    """Return the user's replies among `message_ids`, with their checkpoints, from one snapshot."""
    parameters = {"user_id": user_id, "message_ids": list(message_ids)}
    replies = {}
    for message_row, attempt, image in await session.execute(_SELECT_STORED_REPLIES, parameters):
        message = convert_message_row(message_row, [image] if image else [])
        replies[message.id] = StoredReply(message, attempt)
    return replies


async def get_stored_reply(
    session: AsyncSession, *, user_id: UUID, message_id: UUID
) -> StoredReply:
    replies = await load_stored_replies(session, user_id=user_id, message_ids=[message_id])
    if not replies:
        raise NotFoundError("Reply")
    return replies[message_id]
