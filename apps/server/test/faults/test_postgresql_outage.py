import asyncio

import pytest

from branchlight.replies.models import ReplyAttemptRow
from branchlight.replies.tasks import fail_stalled_replies
from test.faults.background_work import start_recovery_worker
from test.faults.cluster import COMMIT_STATEMENT
from test.faults.live_stream import resume_stream, start_stream
from test.support.credits import get_credit_balance
from test.support.heartbeats import expire_heartbeat
from test.support.replies import INITIAL_BALANCE, wait_for_attempt
from test.support.waiting import wait_until

DATABASE_ERROR = {
    "code": "service_unavailable",
    "message": "The database (PostgreSQL) is unavailable.",
}


async def test_requests_get_a_clear_error(cluster, chat):
    cluster.postgresql.cut_connections()

    responses = [
        await chat.post_prompt(),
        await chat.client.get("/conversations"),
        await chat.client.get("/health"),
    ]

    assert [(item.status_code, item.json()) for item in responses] == [(503, DATABASE_ERROR)] * 3


@pytest.mark.settings(database_timeout_seconds=5)
async def test_request_gets_a_clear_error_if_postgresql_stops_answering(cluster, api_client):
    cluster.postgresql.stall_connections()

    response = await api_client.get("/conversations")

    assert (response.status_code, response.json()) == (503, DATABASE_ERROR)


async def test_first_requests_after_an_outage_succeed(cluster, api_client):
    async def list_status_codes():
        responses = await asyncio.gather(*[api_client.get("/conversations") for _ in range(5)])
        return [response.status_code for response in responses]

    await list_status_codes()

    await cluster.postgresql.reset_connections()

    assert await list_status_codes() == [200] * 5


async def test_reply_streams_during_an_outage_and_settles_after_it(
    cluster, chat, stream, provider_resume
):
    cluster.postgresql.cut_connections()
    provider_resume.set()
    await stream.wait_for_text("a b c d")
    await cluster.postgresql.wait_for_connections(4)

    cluster.postgresql.restore_connections()

    reply = await stream.wait_for_reply()
    assert (reply["status"], reply["content"]) == ("complete", "a b c d")
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - reply["creditsCharged"]


async def test_stream_on_another_process_outlasts_an_outage(
    cluster, chat_on_other_api, stream, provider_resume
):
    resumed = resume_stream(chat_on_other_api, stream.reply_id)
    await resumed.wait_for_text("a b")

    cluster.postgresql.cut_connections()
    await cluster.postgresql.wait_for_connections(4)
    cluster.postgresql.restore_connections()
    provider_resume.set()

    reply = await resumed.wait_for_reply()
    assert (reply["status"], resumed.get_text()) == ("complete", "a b c d")


async def test_reply_outlasts_an_outage_that_expires_its_heartbeat(
    cluster, context, stream, provider_resume
):
    cluster.postgresql.cut_connections()
    # The process renews its heartbeat only after this connection attempt has timed out.
    cluster.postgresql.stall_connections()
    await cluster.postgresql.wait_for_connections(1)
    await expire_heartbeat(context, ReplyAttemptRow, stream.reply_id)

    cluster.postgresql.restore_connections()
    await fail_stalled_replies(context)
    provider_resume.set()

    assert (await stream.wait_for_reply())["status"] == "complete"


async def test_settlement_whose_commit_is_not_confirmed_charges_once(
    cluster, chat, stream, provider_resume
):
    cluster.postgresql.stall_after(COMMIT_STATEMENT)
    provider_resume.set()
    await wait_until(cluster.postgresql.is_stalled)

    await cluster.postgresql.reset_connections()

    reply = await stream.wait_for_reply()
    assert reply["status"] == "complete"
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - reply["creditsCharged"]


async def test_generated_image_outlasts_a_lost_connection(cluster, chat):
    cluster.postgresql.stall_after(b"INSERT INTO attachments")
    stream = start_stream(chat, chat.build_request(generatesImage=True))
    await wait_until(cluster.postgresql.is_stalled)

    await cluster.postgresql.reset_connections()

    [image] = (await stream.wait_for_reply())["attachments"]
    assert (await chat.client.get(f"/attachments/{image['id']}")).content.startswith(b"\x89PNG")


async def test_start_whose_commit_is_not_confirmed_keeps_the_prompt_and_is_refunded(
    cluster, context, chat
):
    request = chat.build_request()
    cluster.postgresql.stall_after(COMMIT_STATEMENT)
    first_response = asyncio.create_task(chat.post_request(request))
    await wait_for_attempt(context)

    await cluster.postgresql.reset_connections()
    start_recovery_worker(cluster, fail_stalled_replies)

    assert (await first_response).json() == DATABASE_ERROR
    repeated = await chat.send_request(request)
    assert (repeated.prompt["content"], repeated.reply["status"]) == ("Hello", "failed")
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE
