import asyncio
import time
from unittest.mock import patch

from branchlight.errors import ErrorCode
from branchlight.replies.feed import PUBLISH_DELAY_SECONDS, ReplyFeed
from branchlight.ticks import get_next_tick_time
from test.support.waiting import wait_until


def create_feed(*tokens):
    feed = ReplyFeed()
    for token in tokens:
        feed.append_text(token)
    return feed


async def test_tokens_that_arrive_together_are_published_as_one_chunk():
    feed = create_feed("a", "b", "c")

    await wait_until(lambda: feed.chunks)

    assert feed.chunks == ["abc"]


async def test_token_after_a_chunk_is_published_without_a_further_token():
    feed = create_feed("a")
    await wait_until(lambda: feed.chunks)

    feed.append_text("b")
    await wait_until(lambda: len(feed.chunks) > 1)

    assert feed.chunks == ["a", "b"]


async def test_chunk_includes_a_token_whose_read_outlasts_the_publish_delay():
    def read_slowly():
        time.sleep(PUBLISH_DELAY_SECONDS * 2)
        # One iteration of the loop receives the data, and the next one runs its reader.
        loop.call_soon(loop.call_soon, feed.append_text, "c")

    loop = asyncio.get_running_loop()
    with patch.object(loop, "time", return_value=loop.time()):
        feed = create_feed("a")
        await asyncio.sleep(0)
        feed.append_text("b")
        loop.call_at(get_next_tick_time(loop), read_slowly)

    await wait_until(lambda: feed.text == "abc")

    assert feed.chunks == ["a", "bc"]


async def test_close_publishes_the_pending_tokens():
    feed = create_feed("a", "b")

    feed.close(ErrorCode.NOT_FOUND)

    assert feed.text == "ab"


async def test_reasoning_after_text_is_not_signalled():
    feed = create_feed("a")

    feed.start_reasoning()

    assert not feed.is_reasoning
