"""Converts message rows and their attachments to the API's `Message`."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.schemas import Attachment
from branchlight.conversations.models import MessageRow
from branchlight.conversations.schemas import Message

MessageValues = dict[str, Any]

_SELECT_ATTACHMENTS = (
    select(AttachmentRow)
    .where(AttachmentRow.message_id == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
    .order_by(AttachmentRow.position)
)


def convert_message_row(row: MessageRow, attachments: Iterable[AttachmentRow] = ()) -> Message:
    message = Message.model_validate(row)
    message.attachments = list(map(Attachment.model_validate, attachments))
    return message


async def convert_message_rows(
    session: AsyncSession, rows: Iterable[MessageValues | MessageRow]
) -> list[Message]:
    """Return the messages with their attachments, oldest first."""
    messages = sorted(map(Message.model_validate, rows), key=lambda message: message.created_at)
    messages_by_id: dict[UUID | None, Message] = {message.id: message for message in messages}
    for row in await session.scalars(_SELECT_ATTACHMENTS, {"message_ids": list(messages_by_id)}):
        messages_by_id[row.message_id].attachments.append(Attachment.model_validate(row))
    return messages
