import pytest

from branchlight.accounts.models import UserRow
from branchlight.accounts.tasks import retry_account_purges
from branchlight.conversations.models import ConversationRow
from branchlight.imports.models import ImportJobRow
from branchlight.imports.reading.file_reader import MAX_BATCH_RECORD_COUNT
from branchlight.imports.tasks import resume_stalled_imports
from test.faults.background_work import (
    count_rows,
    send_feedback,
    start_recovery_worker,
    wait_for_feedback_mail,
    wait_until_no_rows,
)
from test.support.clients import get_json, sign_in
from test.support.heartbeats import expire_heartbeat
from test.support.imports import build_chatgpt_chat, start_import
from test.support.waiting import wait_until


async def start_stalled_worker(cluster, *, statement_part):
    """Return a worker that waits inside the transaction that has sent `statement_part`."""
    cluster.postgresql.stall_after(statement_part)
    worker = cluster.start_worker()
    await wait_until(cluster.postgresql.is_stalled)
    return worker


@pytest.fixture
async def purging_worker(cluster, chat):
    await chat.send_prompt()
    await chat.client.delete("/me")
    return await start_stalled_worker(cluster, statement_part=b"DELETE FROM users")


async def test_next_worker_finishes_the_purge_of_a_killed_one(cluster, context, purging_worker):
    await purging_worker.kill()
    cluster.postgresql.restore_connections()

    start_recovery_worker(cluster, retry_account_purges)

    assert await wait_until_no_rows(context, UserRow)


async def test_next_worker_resumes_the_import_of_a_killed_one(cluster, context, api_client):
    titles = [*map(str, range(MAX_BATCH_RECORD_COUNT)), "Second batch"]
    job = await start_import(api_client, list(map(build_chatgpt_chat, titles)))
    worker = await start_stalled_worker(cluster, statement_part=b"Second batch")
    await worker.kill()
    cluster.postgresql.restore_connections()
    assert await count_rows(context, ConversationRow) == MAX_BATCH_RECORD_COUNT

    await expire_heartbeat(context, ImportJobRow, job["id"])
    start_recovery_worker(cluster, resume_stalled_imports)

    await wait_until_no_rows(context, ImportJobRow, ImportJobRow.state != "done")
    job = await get_json(api_client, f"/imports/{job['id']}")
    assert (job["importedCount"], job["skippedCount"]) == (len(titles), 0)
    assert await count_rows(context, ConversationRow) == len(titles)


async def test_worker_that_starts_during_an_outage_runs_tasks_after_it(
    cluster, context, api_client
):
    await send_feedback(api_client)
    cluster.postgresql.cut_connections()
    cluster.redis.cut_connections()
    cluster.start_worker()
    await cluster.redis.wait_for_connections(1)

    cluster.postgresql.restore_connections()
    cluster.redis.restore_connections()

    assert await wait_for_feedback_mail(context)


@pytest.mark.usefixtures("purging_worker")
async def test_worker_that_loses_redis_during_a_task_runs_later_tasks(cluster, context, api_client):
    cluster.redis.cut_connections()
    await cluster.redis.wait_for_connections(1)
    cluster.postgresql.restore_connections()
    await wait_until_no_rows(context, UserRow)

    cluster.redis.restore_connections()
    await sign_in(api_client)
    await send_feedback(api_client)

    assert await wait_for_feedback_mail(context)
