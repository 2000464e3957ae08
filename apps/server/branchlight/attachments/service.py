"""Finds attachments and links them to messages."""

from collections.abc import Sequence
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, UnidentifiedImageError
from sqlalchemy import inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.models import IS_MESSAGE_DELETED, AttachmentKind, AttachmentRow
from branchlight.attachments.storage import generate_storage_key
from branchlight.errors import NotFoundError
from branchlight.providers.gateway import FailureKind, GatewayError


async def get_owned_attachments(
    session: AsyncSession, *, user_id: UUID, attachment_ids: Sequence[UUID], lock: bool = False
) -> list[AttachmentRow]:
    """Return the distinct attachments in the order of `attachment_ids`, or raise a 404."""
    if not attachment_ids:
        return []
    statement = select(AttachmentRow).where(
        AttachmentRow.user_id == user_id, AttachmentRow.id.in_(attachment_ids), ~IS_MESSAGE_DELETED
    )
    if lock:
        statement = statement.order_by(AttachmentRow.id).with_for_update()
    rows = await session.scalars(statement, execution_options={"populate_existing": lock})
    rows_by_id = {row.id: row for row in rows}
    if rows_by_id.keys() != set(attachment_ids):
        raise NotFoundError("Attachment")
    return [rows_by_id[attachment_id] for attachment_id in dict.fromkeys(attachment_ids)]


async def link_attachments(
    session: AsyncSession, *, attachments: Sequence[AttachmentRow], message_id: UUID
) -> list[AttachmentRow]:
    """Put `attachments` on a message. One that another message has is copied, sharing its file."""
    if not attachments:
        return []
    locked_rows = await get_owned_attachments(
        session,
        user_id=attachments[0].user_id,
        attachment_ids=[attachment.id for attachment in attachments],
        lock=True,
    )
    linked_rows = [row if row.message_id is None else _copy_row(row) for row in locked_rows]
    for position, row in enumerate(linked_rows):
        row.message_id = message_id
        row.position = position
    session.add_all(linked_rows)
    return linked_rows


def create_generated_image_row(*, user_id: UUID, image: bytes) -> AttachmentRow:
    try:
        header = Image.open(BytesIO(image), formats=["PNG", "JPEG", "WEBP"])
    except UnidentifiedImageError:
        raise GatewayError(FailureKind.PROVIDER_ERROR, "image is not PNG, JPEG or WebP") from None
    return AttachmentRow(
        id=uuid4(),
        user_id=user_id,
        kind=AttachmentKind.GENERATED_IMAGE,
        mime=header.get_format_mimetype(),
        file_name=f"generated-image.{str(header.format).lower()}",
        size_bytes=len(image),
        storage_key=generate_storage_key(),
        width=header.width,
        height=header.height,
    )


def _copy_row(row: AttachmentRow) -> AttachmentRow:
    values = {
        column.key: getattr(row, column.key) for column in inspect(AttachmentRow).column_attrs
    }
    return AttachmentRow(**values | {"id": uuid4()})
