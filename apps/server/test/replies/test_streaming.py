import asyncio

import pytest

from branchlight.conversations.schemas import Message
from branchlight.replies import streaming
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.subscriptions import Subscription, stream_events


@pytest.fixture
async def subscription(chat):
    """A subscription to a reply that is still running."""
    reply = Message.model_validate((await chat.send_prompt()).reply)
    return Subscription(reply, ReplyFeed())


@pytest.fixture
async def unread_response(context, user_id, subscription, monkeypatch):
    """The task that sends `subscription` to a client that reads nothing."""

    async def block_forever(*_arguments):
        await asyncio.Event().wait()

    monkeypatch.setattr(streaming, "DELIVERY_TIMEOUT_SECONDS", 0)
    response = streaming.create_event_response(
        context, user_id=user_id, subscriptions=[subscription]
    )
    scope = {"type": "http", "method": "GET"}
    task = asyncio.create_task(response(scope, block_forever, block_forever))
    yield task
    task.cancel()
    await asyncio.wait([task])


async def test_client_that_does_not_read_a_finished_reply_is_disconnected(
    subscription, unread_response
):
    subscription.feed.close(subscription.reply)

    with pytest.raises(TimeoutError, match="did not read"):
        await unread_response


async def test_delivery_timeout_does_not_start_while_the_reply_runs(unread_response):
    await asyncio.wait([unread_response], timeout=0.1)

    assert not unread_response.done()


async def test_closed_stream_no_longer_listens_to_its_feed(subscription):
    subscription.feed.append_text("a")
    events = stream_events([subscription])
    await anext(events)

    await events.aclose()

    assert subscription.feed.listeners == set()
