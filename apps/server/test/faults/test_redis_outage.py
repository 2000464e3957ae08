"""No request fails without Redis: its task is recorded in PostgreSQL and queued again later."""

import pytest
from redis import Redis

from branchlight.celery_queue import get_redis_key_prefix
from branchlight.feedback.tasks import retry_feedback_mail
from test.faults.background_work import send_feedback, start_recovery_worker, wait_for_feedback_mail
from test.faults.tcp_proxy import TcpProxy


async def test_replies_start_and_finish(cluster, chat, stream, provider_resume):
    cluster.redis.cut_connections()

    provider_resume.set()
    reply = await stream.wait_for_reply()
    next_reply = (await chat.send_prompt(parent=reply)).reply

    assert reply["status"] == next_reply["status"] == "complete"


@pytest.mark.parametrize("start_outage", [TcpProxy.cut_connections, TcpProxy.stall_connections])
async def test_task_that_is_requested_during_an_outage_runs_after_it(
    cluster, context, api_client, start_outage
):
    start_recovery_worker(cluster, retry_feedback_mail)
    await send_feedback(api_client)
    await wait_for_feedback_mail(context)

    start_outage(cluster.redis)
    await send_feedback(api_client)
    await cluster.redis.wait_for_connections(2)
    cluster.redis.restore_connections()

    assert await wait_for_feedback_mail(context)


async def test_api_queues_tasks_again_after_an_outage(cluster, settings, api_client):
    await send_feedback(api_client)
    cluster.redis.cut_connections()
    await send_feedback(api_client)

    cluster.redis.restore_connections()
    await send_feedback(api_client)

    with Redis.from_url(settings.redis_url) as redis:
        assert redis.llen(f"{get_redis_key_prefix(settings)}celery") == 2
