import asyncio
from unittest.mock import patch

import pytest

from branchlight.errors import ErrorCode
from branchlight.replies.feed import ReplyFeed
from branchlight.ticks import TICK_INTERVAL_MS, get_next_tick_time
from test.support.waiting import wait_until


@pytest.fixture
async def advance_to_tick():
    """Stop the event loop's clock at tick 0, and provide a function that moves it."""
    loop = asyncio.get_running_loop()
    start_time = get_next_tick_time(loop)

    async def advance_to_tick(tick_count):
        await run_queued_callbacks()
        get_time.return_value = start_time + tick_count * TICK_INTERVAL_MS / 1000
        await run_queued_callbacks()

    with patch.object(loop, "time", return_value=start_time) as get_time:
        yield advance_to_tick


async def run_queued_callbacks():
    for _ in range(3):
        await asyncio.sleep(0)


def create_feed(*tokens):
    feed = ReplyFeed()
    for token in tokens:
        feed.append_text(token)
    return feed


async def test_tokens_that_arrive_together_are_published_as_one_chunk():
    feed = create_feed("a", "b", "c")

    await wait_until(lambda: feed.chunks)

    assert feed.chunks == ["abc"]


async def test_second_token_of_a_tick_is_not_published_in_that_tick(advance_to_tick):
    feed = create_feed("a")
    await advance_to_tick(0.5)

    feed.append_text("b")
    await advance_to_tick(0.9)

    assert feed.chunks == ["a"]


async def test_pending_token_is_published_without_a_further_token(advance_to_tick):
    feed = create_feed("a")
    await advance_to_tick(0.5)

    feed.append_text("b")
    await advance_to_tick(2.1)

    assert feed.chunks == ["a", "b"]


@pytest.mark.parametrize("read_tick", [1.1, 1.9])
async def test_pending_token_is_published_with_the_next_read(advance_to_tick, read_tick):
    feed = create_feed("a")
    await advance_to_tick(0.5)
    feed.append_text("b")
    await advance_to_tick(read_tick)

    feed.append_text("c")
    await run_queued_callbacks()

    assert feed.chunks == ["a", "bc"]


async def test_deadline_of_a_published_token_does_not_delay_a_later_one(advance_to_tick):
    feed = create_feed("a")
    await advance_to_tick(0.5)
    feed.append_text("b")
    await advance_to_tick(1.5)
    feed.append_text("c")
    await advance_to_tick(2.5)

    feed.append_text("d")
    await run_queued_callbacks()

    assert feed.chunks == ["a", "bc", "d"]


async def test_close_publishes_the_pending_tokens():
    feed = create_feed("a", "b")

    feed.close(ErrorCode.NOT_FOUND)

    assert feed.text == "ab"


async def test_reasoning_after_text_is_not_signalled():
    feed = create_feed("a")

    feed.start_reasoning()

    assert not feed.is_reasoning
