import asyncio
from unittest.mock import patch

import pytest

from branchlight.errors import ErrorCode
from branchlight.replies.feed import PUBLISH_INTERVAL_SECONDS, ReplyFeed
from branchlight.ticks import TICK_INTERVAL_MS
from test.support.waiting import wait_until

PUBLISH_INTERVAL_MS = round(PUBLISH_INTERVAL_SECONDS * 1000)


@pytest.fixture
async def advance_time():
    """Stop the event loop's clock, and provide a function that advances it in steps of 1 ms."""
    loop = asyncio.get_running_loop()

    async def advance_time(duration_ms):
        for _ in range(duration_ms):
            await asyncio.sleep(0)
            get_time.return_value += 0.001

    with patch.object(loop, "time", return_value=loop.time()) as get_time:
        yield advance_time


def create_feed(*tokens):
    feed = ReplyFeed()
    for token in tokens:
        feed.append_text(token)
    return feed


async def test_tokens_that_arrive_together_are_published_as_one_chunk():
    feed = create_feed("a", "b", "c")

    await wait_until(lambda: feed.chunks)

    assert feed.chunks == ["abc"]


async def test_first_token_is_published_at_once(advance_time):
    feed = create_feed("a")

    await advance_time(2)

    assert feed.chunks == ["a"]


async def test_later_token_is_not_published_within_the_interval(advance_time):
    feed = create_feed("a")
    await advance_time(10)

    feed.append_text("b")
    await advance_time(PUBLISH_INTERVAL_MS - 10)

    assert feed.chunks == ["a"]


async def test_later_token_is_published_after_the_interval(advance_time):
    feed = create_feed("a")
    await advance_time(10)

    feed.append_text("b")
    await advance_time(PUBLISH_INTERVAL_MS)

    assert feed.chunks == ["a", "b"]


async def test_feed_catches_up_with_a_stream_that_is_read_once_a_tick(advance_time):
    feed = create_feed("a")
    await advance_time(10)
    # The second chunk is 30 ms late, and each tick recovers 5 ms.
    for _ in range(10):
        feed.append_text("b")
        await advance_time(TICK_INTERVAL_MS)

    feed.append_text("c")
    await advance_time(2)

    assert feed.chunks[-1] == "c"


async def test_close_publishes_the_pending_tokens():
    feed = create_feed("a", "b")

    feed.close(ErrorCode.NOT_FOUND)

    assert feed.text == "ab"


async def test_reasoning_after_text_is_not_signalled():
    feed = create_feed("a")

    feed.start_reasoning()

    assert not feed.is_reasoning
