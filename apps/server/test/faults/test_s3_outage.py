import asyncio

import pytest

from branchlight.accounts.models import UserRow
from branchlight.accounts.tasks import retry_account_purges
from branchlight.attachments.s3_storage import MAX_CONNECTION_COUNT
from branchlight.replies.tasks import fail_stalled_replies
from test.faults.background_work import send_feedback, start_recovery_worker, wait_until_no_rows
from test.faults.live_stream import start_stream
from test.support.attachments import post_file, upload_file
from test.support.chat import create_id
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE
from test.support.s3 import S3_BUCKET
from test.support.waiting import wait_until

pytestmark = pytest.mark.integration

PNG_END_MARKER = b"IEND\xaeB`\x82"
STORAGE_ERROR = {"code": "service_unavailable", "message": "The attachment storage is unavailable."}


@pytest.fixture
async def s3(cluster):
    return await cluster.start_s3()


@pytest.fixture
def api(cluster, s3):
    return cluster.start_api()


@pytest.fixture
def list_objects(tmp_path):
    return lambda: list((tmp_path / S3_BUCKET).glob("*/*"))


async def test_upload_and_download_get_a_clear_error(s3, api_client):
    attachment = await upload_file(api_client)
    s3.cut_connections()

    responses = [
        await post_file(api_client, "notes.txt", b"Some notes"),
        await api_client.get(f"/attachments/{attachment['id']}"),
    ]

    assert [(item.status_code, item.json()) for item in responses] == [(503, STORAGE_ERROR)] * 2


async def test_stalled_downloads_do_not_block_other_requests(s3, api_client):
    path = f"/attachments/{(await upload_file(api_client))['id']}"
    await s3.reset_connections()
    s3.stall_connections()
    downloads = [asyncio.create_task(api_client.get(path)) for _ in range(MAX_CONNECTION_COUNT)]
    await s3.wait_for_connections(MAX_CONNECTION_COUNT)

    # Queueing its task needs a thread, as sign-in does.
    await send_feedback(api_client)

    assert not any(download.done() for download in downloads)
    s3.cut_connections()
    await asyncio.gather(*downloads)


async def test_failed_upload_can_be_repeated_after_an_outage(s3, api_client):
    attachment_id = create_id()
    s3.cut_connections()
    await post_file(api_client, "notes.txt", b"Some notes", id=attachment_id)

    s3.restore_connections()
    await upload_file(api_client, "notes.txt", b"Some notes", id=attachment_id)

    assert (await api_client.get(f"/attachments/{attachment_id}")).content == b"Some notes"


async def test_running_reply_about_a_file_finishes(s3, chat, provider_resume):
    stream = start_stream(chat, chat.build_request(files=[await upload_file(chat.client)]))
    await stream.wait_for_text("a b")

    s3.cut_connections()
    provider_resume.set()

    assert (await stream.wait_for_reply())["status"] == "complete"


async def test_reply_that_cannot_read_its_file_can_be_retried_after_an_outage(s3, chat):
    attachment = await upload_file(chat.client)
    s3.cut_connections()
    failed_reply = (await chat.send_prompt(files=[attachment])).reply

    s3.restore_connections()
    reply = (await chat.retry_reply(failed_reply)).reply

    assert (failed_reply["errorCode"], reply["status"]) == ("service_unavailable", "complete")


async def test_image_that_cannot_be_stored_is_refunded(s3, chat):
    s3.cut_connections()

    reply = (await chat.send_prompt(generatesImage=True)).reply

    assert reply["errorCode"] == "service_unavailable"
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_image_whose_process_is_killed_before_settlement_is_purged_with_the_account(
    cluster, s3, api, context, chat, chat_on_other_api, list_objects
):
    s3.stall_after(PNG_END_MARKER)
    stream = start_stream(chat, chat.build_request(generatesImage=True))
    await wait_until(s3.is_stalled)
    await wait_until(list_objects)
    await api.kill()
    await stream.wait_for_end()
    s3.restore_connections()

    await chat_on_other_api.client.delete("/me")
    start_recovery_worker(cluster, fail_stalled_replies, retry_account_purges)

    await wait_until_no_rows(context, UserRow)
    assert list_objects() == []


async def test_account_deleted_during_an_outage_loses_its_files_after_it(
    cluster, s3, context, api_client, list_objects
):
    await upload_file(api_client)
    s3.cut_connections()
    await api_client.delete("/me")
    start_recovery_worker(cluster, retry_account_purges)
    await s3.wait_for_connections(2)

    s3.restore_connections()

    await wait_until_no_rows(context, UserRow)
    assert list_objects() == []
