from branchlight.errors import ErrorCode
from branchlight.replies.feed import ReplyFeed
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


async def test_close_publishes_the_pending_tokens():
    feed = create_feed("a", "b")

    feed.close(ErrorCode.NOT_FOUND)

    assert feed.text == "ab"


async def test_reasoning_after_text_is_not_signalled():
    feed = create_feed("a")

    feed.start_reasoning()

    assert not feed.is_reasoning
