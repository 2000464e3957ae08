import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update

from branchlight.imports import attempt
from branchlight.imports.models import ImportJobRow
from branchlight.imports.reading import file_reader
from branchlight.imports.tasks import HEARTBEAT_TIMEOUT, resume_stalled_imports, run_import
from branchlight.imports.writing.batches import write_batch
from test.support.clients import get_json
from test.support.imports import (
    build_chatgpt_chat,
    encode_document,
    list_titles,
    post_import,
    start_import,
)

CHATS = [build_chatgpt_chat(title) for title in "ABC"]


@pytest.fixture
def resume_job(api_client, context, run_queued_tasks):
    """Expire the job's heartbeat, run the scheduled task, and return the job."""

    async def resume_job(job, **values):
        expired_time = ImportJobRow.heartbeat_at - HEARTBEAT_TIMEOUT
        statement = update(ImportJobRow).filter_by(id=UUID(job["id"]))
        async with context.session_factory.begin() as session:
            await session.execute(statement.values(heartbeat_at=expired_time, **values))
        await resume_stalled_imports(context)
        await run_queued_tasks()
        return await get_json(api_client, f"/imports/{job['id']}")

    return resume_job


@pytest.fixture
async def interrupted_job(api_client, run_queued_tasks, monkeypatch):
    """A job whose worker ended just before it committed the second of three chats."""

    async def write_until_second_batch(session, *, job, **arguments):
        await write_batch(session, job=job, **arguments)
        if job.record_count == 2:
            raise asyncio.CancelledError

    job = await start_import(api_client, CHATS)
    with monkeypatch.context() as patch:
        patch.setattr(file_reader, "MAX_BATCH_RECORD_COUNT", 1)
        patch.setattr(attempt, "write_batch", write_until_second_batch)
        with pytest.raises(asyncio.CancelledError):
            await run_queued_tasks()
    return await get_json(api_client, f"/imports/{job['id']}")


async def test_running_job_reports_what_is_committed(api_client, interrupted_job):
    assert (interrupted_job["state"], interrupted_job["importedCount"]) == ("running", 1)
    assert await list_titles(api_client) == ["A"]


async def test_job_fails_after_too_many_interruptions(interrupted_job, resume_job):
    job = await resume_job(interrupted_job, attempt_number=attempt.MAX_ATTEMPT_COUNT)

    assert (job["state"], job["importedCount"]) == ("failed", 1)


async def test_superseded_attempt_writes_nothing(api_client, context, session, interrupted_job):
    row = await session.get_one(ImportJobRow, UUID(interrupted_job["id"]))
    row.attempt_number -= 1

    await attempt.ImportAttempt(context, row).run()

    assert await get_json(api_client, f"/imports/{row.id}") == interrupted_job


async def test_second_delivery_of_the_task_changes_nothing(api_client, context, import_document):
    job = await import_document(CHATS)

    await run_import(context, job_id=job["id"])

    assert await get_json(api_client, f"/imports/{job['id']}") == job


async def test_job_uploaded_while_the_queue_is_down_runs_later(api_client, services, resume_job):
    services.task_queue.is_available = False
    job = await start_import(api_client, CHATS)
    services.task_queue.is_available = True

    assert (await resume_job(job))["importedCount"] == 3


async def test_job_outlasts_a_storage_outage(api_client, services, run_queued_tasks, resume_job):
    job = await start_import(api_client, CHATS)
    services.attachment_storage.is_available = False
    await run_queued_tasks()
    services.attachment_storage.is_available = True

    assert (await resume_job(job))["importedCount"] == 3


async def test_upload_during_a_storage_outage_leaves_no_job(api_client, services):
    services.attachment_storage.is_available = False

    response = await post_import(api_client, CHATS)

    assert response.status_code == 503
    assert (await get_json(api_client, "/imports"))["items"] == []


async def test_user_has_one_import_at_a_time(api_client):
    await start_import(api_client, CHATS)

    response = await post_import(api_client, CHATS)

    assert response.json()["code"] == "import_in_progress"


async def test_uploaded_file_is_deleted_when_the_job_ends(services, import_document):
    await import_document(CHATS)

    assert services.attachment_storage.objects == {}


async def test_account_purge_deletes_an_unprocessed_file(api_client, services, run_queued_tasks):
    await start_import(api_client, CHATS)
    services.task_queue.queued_calls.clear()

    await api_client.delete("/me")
    await run_queued_tasks()

    assert services.attachment_storage.objects == {}


def test_progress_rises_with_the_bytes_read(tmp_path):
    path = tmp_path / "export.json"
    path.write_bytes(encode_document([build_chatgpt_chat(padding="x" * 4_000)] * 200))

    with path.open("rb") as file:
        reader = file_reader.ExportFileReader(file)
        progress_values = [reader.progress for _ in reader.read_batches(start_index=0)]

    assert progress_values == [pytest.approx(0.5, abs=0.2), 1]
