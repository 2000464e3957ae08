"""Deletes attachments. Files go before the commit, so an interrupted deletion can be repeated."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.limits import UNSENT_UPLOAD_LIFETIME
from branchlight.attachments.models import IS_MESSAGE_DELETED, AttachmentRow
from branchlight.attachments.storage import AttachmentStorage
from branchlight.database import get_current_time

BATCH_SIZE = 100


async def delete_unused_attachments(session: AsyncSession, storage: AttachmentStorage) -> int:
    """Delete one batch of abandoned uploads and deleted messages' attachments. Return its size."""
    is_expired = AttachmentRow.created_at < get_current_time() - UNSENT_UPLOAD_LIFETIME
    statement = (
        select(AttachmentRow)
        .where(AttachmentRow.message_id.is_(None), is_expired | IS_MESSAGE_DELETED)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    rows = (await session.scalars(statement)).all()
    shared_keys = set(
        await session.scalars(
            select(AttachmentRow.storage_key).where(
                AttachmentRow.storage_key.in_(row.storage_key for row in rows),
                AttachmentRow.message_id.is_not(None),
            )
        )
    )
    await _delete_files(storage, (row for row in rows if row.storage_key not in shared_keys))
    await session.execute(delete(AttachmentRow).where(AttachmentRow.id.in_(row.id for row in rows)))
    return len(rows)


async def delete_user_attachments(
    session: AsyncSession, storage: AttachmentStorage, *, user_id: UUID
) -> None:
    rows = await session.scalars(
        delete(AttachmentRow).filter_by(user_id=user_id).returning(AttachmentRow)
    )
    await _delete_files(storage, rows)


async def _delete_files(storage: AttachmentStorage, rows: Iterable[AttachmentRow]) -> None:
    for row in rows:
        await storage.delete(row.storage_key)
        if row.text_size_bytes is not None:
            await storage.delete(row.text_storage_key)
