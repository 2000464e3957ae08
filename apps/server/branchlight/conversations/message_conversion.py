"""Converts message rows and their attachments to the API's `Message`."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.schemas import Attachment
from branchlight.conversations.models import MessageRow
from branchlight.conversations.schemas import Message

# EXISTS would let PostgreSQL hash the whole table instead of using the index for each message.
ATTACHMENT_COUNT = (
    select(func.count()).where(AttachmentRow.message_id == MessageRow.id).label("attachment_count")
)

_SELECT_ATTACHMENTS = (
    select(AttachmentRow)
    .where(AttachmentRow.message_id == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
    .order_by(AttachmentRow.position)
)


def convert_message_row(row: MessageRow, attachments: Iterable[AttachmentRow] = ()) -> Message:
    message = Message.model_validate(row)
    message.attachments = list(map(Attachment.model_validate, attachments))
    return message


async def convert_message_rows(session: AsyncSession, rows: Sequence[MessageRow]) -> list[Message]:
    """Return the messages with their attachments, oldest first."""
    attachments = await load_attachments(session, message_ids=[row.id for row in rows])
    messages = [convert_message_row(row, attachments[row.id]) for row in rows]
    return sorted(messages, key=lambda message: message.created_at)


async def load_attachments(
    session: AsyncSession, *, message_ids: list[UUID]
) -> defaultdict[UUID | None, list[AttachmentRow]]:
    """Return the attachments by message id. An empty `message_ids` needs no statement."""
    attachments = defaultdict(list)
    if message_ids:
        for row in await session.scalars(_SELECT_ATTACHMENTS, {"message_ids": message_ids}):
            attachments[row.message_id].append(row)
    return attachments
