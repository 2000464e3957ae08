import asyncio

import pytest

from branchlight.conversations.schemas import Message
from branchlight.replies import streaming
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.subscriptions import Subscription

SCOPE = {"type": "http", "method": "GET"}


async def block_forever(*_arguments):
    await asyncio.Event().wait()


@pytest.fixture
async def subscription(chat):
    """A subscription to a reply that is still running."""
    reply = Message.model_validate((await chat.send_prompt()).reply)
    return Subscription(reply, ReplyFeed())


@pytest.fixture
def response(context, user_id, subscription):
    return streaming.create_event_response(context, user_id=user_id, subscriptions=[subscription])


@pytest.fixture
async def unread_response(response, monkeypatch):
    """The task that sends `response` to a client that reads nothing."""
    monkeypatch.setattr(streaming, "DELIVERY_TIMEOUT_SECONDS", 0)
    task = asyncio.create_task(response(SCOPE, block_forever, block_forever))
    yield task
    task.cancel()
    await asyncio.wait([task])


async def test_response_is_aborted_if_the_client_does_not_read_a_finished_reply(
    subscription, unread_response
):
    subscription.feed.close(subscription.reply)

    with pytest.raises(TimeoutError, match="did not read"):
        await unread_response


async def test_delivery_timeout_does_not_start_while_the_reply_runs(unread_response):
    await asyncio.wait([unread_response], timeout=0.1)

    assert not unread_response.done()


async def test_response_that_ends_during_a_send_no_longer_listens_to_its_feed(
    subscription, response
):
    async def fail_on_token(message):
        if b"event: token" in message.get("body", b""):
            raise ConnectionResetError

    subscription.feed.append_text("a")

    with pytest.raises(ConnectionResetError):
        await response(SCOPE, block_forever, fail_on_token)

    assert subscription.feed.listeners == set()
