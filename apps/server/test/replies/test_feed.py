from branchlight.errors import ErrorCode
from branchlight.replies.feed import ReplyFeed
from test.support.waiting import wait_until


def create_feed(*tokens):
    feed = ReplyFeed()
    for token in tokens:
        feed.append_text(token)
    return feed


async def test_only_the_first_token_is_published_at_once():
    assert create_feed("a", "b", "c").chunks == ["a"]


async def test_later_tokens_are_published_as_one_chunk():
    feed = create_feed("a", "b", "c")

    await wait_until(lambda: len(feed.chunks) > 1)

    assert feed.chunks == ["a", "bc"]


async def test_close_publishes_the_pending_tokens():
    feed = create_feed("a", "b")

    feed.close(ErrorCode.NOT_FOUND)

    assert feed.text == "ab"


async def test_reasoning_after_text_is_not_signalled():
    feed = create_feed("a")

    feed.start_reasoning()

    assert not feed.is_reasoning
