import pytest

from test.support.chat import EventStream
from test.support.replies import wait_for_attempt

TEXT_LARGER_THAN_SOCKET_BUFFERS = (" " + "x" * 50_000) * 160


@pytest.fixture
async def unread_response(chat, context, fake_gateway):
    """A response that the client has not read, although its reply is complete."""
    fake_gateway.reply_with(TEXT_LARGER_THAN_SOCKET_BUFFERS)
    request = chat.build_request()
    async with chat.client.stream("POST", "/messages/stream", json=request) as response:
        await wait_for_attempt(context, id=request["replies"][0]["id"], state="complete")
        yield response


async def test_client_that_reads_late_loses_nothing(unread_response):
    stream = await EventStream.read(unread_response)

    assert stream.get_text() == TEXT_LARGER_THAN_SOCKET_BUFFERS


@pytest.mark.usefixtures("unread_response")
async def test_client_that_does_not_read_blocks_no_other_reply(chat):
    assert (await chat.send_prompt()).reply["status"] == "complete"
