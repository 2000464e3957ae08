from contextlib import suppress
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.storage import StorageError, generate_storage_key
from branchlight.context import ServerContext
from branchlight.errors import ConflictError, ErrorCode, NotFoundError, ServiceUnavailableError
from branchlight.imports.models import ImportJobRow
from branchlight.imports.schemas import ImportJobPage
from branchlight.imports.tasks import run_import
from branchlight.pagination import fetch_newest_first

PAGE_SIZE = 10


async def start_import(
    session: AsyncSession, context: ServerContext, *, user_id: UUID, file_name: str, file: BinaryIO
) -> ImportJobRow:
    """Commit the job before its file is stored, so that no failure leaves an unlisted file."""
    storage_key = generate_storage_key()
    job = await session.scalar(
        insert(ImportJobRow)
        .values(user_id=user_id, file_name=file_name, storage_key=storage_key)
        .on_conflict_do_nothing()
        .returning(ImportJobRow)
    )
    if job is None:
        raise ConflictError(ErrorCode.IMPORT_IN_PROGRESS, "Another import is queued or running.")
    await session.commit()
    try:
        await context.services.attachment_storage.save(storage_key, file)
    except StorageError:
        await session.delete(job)
        await session.commit()
        raise
    # `resume_stalled_imports` queues the job once Redis is back, which spares a second upload.
    with suppress(ServiceUnavailableError):
        await context.services.task_queue.enqueue(run_import, job_id=str(job.id))
    return job


async def get_import_job(session: AsyncSession, *, user_id: UUID, job_id: UUID) -> ImportJobRow:
    job = await session.scalar(select(ImportJobRow).filter_by(id=job_id, user_id=user_id))
    if job is None:
        raise NotFoundError("Import")
    return job


async def list_import_jobs(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> ImportJobPage:
    jobs, next_cursor = await fetch_newest_first(
        session,
        select(ImportJobRow).filter_by(user_id=user_id),
        time_column=ImportJobRow.created_at,
        id_column=ImportJobRow.id,
        cursor=cursor,
        page_size=PAGE_SIZE,
    )
    return ImportJobPage(items=jobs, next_cursor=next_cursor)
