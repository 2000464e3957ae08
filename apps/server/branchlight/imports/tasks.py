from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from branchlight.context import ServerContext
from branchlight.database import get_current_time
from branchlight.imports.attempt import ImportAttempt
from branchlight.imports.cleanup import delete_import_files
from branchlight.imports.models import IS_ACTIVE, ImportJobRow
from branchlight.job_state import JobState

HEARTBEAT_TIMEOUT = timedelta(seconds=30)


async def run_import(context: ServerContext, *, job_id: str) -> None:
    """Run the job, unless it has finished or another worker is running it."""
    is_job = ImportJobRow.id == UUID(job_id)
    async with context.session_factory.begin() as session:
        job = await session.scalar(
            update(ImportJobRow)
            .where(is_job, (ImportJobRow.state == JobState.QUEUED) | _match_stalled_jobs())
            .values(
                state=JobState.RUNNING,
                attempt_number=ImportJobRow.attempt_number + 1,
                heartbeat_at=get_current_time(),
            )
            .returning(ImportJobRow)
        )
    if job is None:
        return
    await ImportAttempt(context, job).run()
    async with context.session_factory.begin() as session:
        storage = context.services.attachment_storage
        await delete_import_files(session, storage, condition=is_job & ~IS_ACTIVE)


async def resume_stalled_imports(context: ServerContext) -> None:
    """Queue each job that lost its worker or never reached the queue, and delete leftover files."""
    async with context.session_factory.begin() as session:
        for job_id in await session.scalars(select(ImportJobRow.id).where(_match_stalled_jobs())):
            await context.services.task_queue.enqueue(run_import, job_id=str(job_id))
        storage = context.services.attachment_storage
        await delete_import_files(session, storage, condition=~IS_ACTIVE)


def _match_stalled_jobs() -> ColumnElement[bool]:
    return IS_ACTIVE & (ImportJobRow.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT)
