"""One worker's run of an import job. It resumes after the last batch that was committed."""

import asyncio
from contextlib import closing, suppress
from tempfile import TemporaryFile

import structlog
from sqlalchemy import select, update

from branchlight.attachments.storage import StorageError
from branchlight.context import ServerContext
from branchlight.database import TRANSIENT_DATABASE_ERRORS, get_current_time
from branchlight.errors import ErrorCode
from branchlight.imports.models import ImportJobRow
from branchlight.imports.reading.file_reader import ExportFileReader
from branchlight.imports.records import UnreadableFileError
from branchlight.imports.writing.batches import write_batch
from branchlight.job_state import JobState

logger = structlog.get_logger()

HEARTBEAT_INTERVAL_SECONDS = 5
MAX_ATTEMPT_COUNT = 10

_TRANSIENT_ERRORS = (StorageError, *TRANSIENT_DATABASE_ERRORS)


class ImportAttempt:
    def __init__(self, context: ServerContext, job: ImportJobRow) -> None:
        self._context = context
        self._job = job
        # False once another worker has taken the job over, or the account has been purged.
        self._is_owned = (ImportJobRow.id == job.id) & (
            ImportJobRow.attempt_number == job.attempt_number
        )

    async def run(self) -> None:
        """Finish the job, or leave it for a later attempt if a service is unavailable."""
        if self._job.attempt_number > MAX_ATTEMPT_COUNT:
            await self._update_job(state=JobState.FAILED, error_code=ErrorCode.SERVICE_UNAVAILABLE)
            return
        heartbeat_task = asyncio.create_task(self._send_heartbeats())
        try:
            await self._import_file()
            await self._update_job(state=JobState.DONE, progress=1)
        except UnreadableFileError as error:
            logger.info("import_refused", code=error.code, reason=error.message)
            await self._update_job(state=JobState.FAILED, error_code=error.code)
        except _TRANSIENT_ERRORS as error:
            logger.warning("import_interrupted", reason=type(error).__name__)
        except Exception:
            await self._update_job(state=JobState.FAILED, error_code=ErrorCode.INTERNAL_ERROR)
            raise
        finally:
            heartbeat_task.cancel()
            await asyncio.wait([heartbeat_task])

    async def _import_file(self) -> None:
        storage = self._context.services.attachment_storage
        # The file has no name, so a killed worker leaves no copy of it behind.
        with TemporaryFile() as file:
            await storage.load(str(self._job.storage_key), file)
            file.flush()
            await self._write_records(ExportFileReader(file))

    async def _write_records(self, reader: ExportFileReader) -> None:
        lock_job = select(ImportJobRow).where(self._is_owned).with_for_update()
        with closing(reader.read_batches(start_index=self._job.record_count)) as batches:
            # Parsing in a thread lets the heartbeat continue.
            while records := await asyncio.to_thread(lambda: next(batches, None)):
                async with self._context.session_factory.begin() as session:
                    job = await session.scalar(lock_job)
                    if job is None:
                        return
                    await write_batch(
                        session, catalog=self._context.catalog, job=job, records=records
                    )
                    job.progress = reader.progress
                    job.heartbeat_at = get_current_time()

    async def _send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            with suppress(*TRANSIENT_DATABASE_ERRORS):
                await self._update_job(heartbeat_at=get_current_time())

    async def _update_job(self, **values: object) -> None:
        async with self._context.autocommit_engine.connect() as connection:
            await connection.execute(update(ImportJobRow).where(self._is_owned).values(values))
