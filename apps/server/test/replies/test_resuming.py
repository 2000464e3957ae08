"""Lost connections. These need a socket, because ASGITransport buffers."""

import asyncio
import socket

import pytest
import uvicorn
from httpx import AsyncClient

from test.support.chat import EventStream, create_id, read_events
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, wait_for_attempt

TOKENS = [f" {number}" for number in range(200)]
TEXT = "".join(TOKENS)


@pytest.fixture
async def socket_client(app, api_client):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        async with AsyncClient(
            base_url=base_url, headers=api_client.headers, timeout=60, trust_env=False
        ) as client:
            yield client
        server.should_exit = True
        await server_task


@pytest.fixture
def provider_resume(fake_gateway):
    return fake_gateway.pause_after(10, text=TEXT)


@pytest.fixture
async def disconnected_reply_id(chat, socket_client, provider_resume):
    """A running reply whose client has disconnected after 10 of 200 tokens."""
    request = chat.build_request()
    async with socket_client.stream("POST", "/messages/stream", json=request) as response:
        async for name, data in read_events(response):
            if name == "token" and data["text"].endswith(TOKENS[9]):
                break
    return request["replies"][0]["id"]


async def test_reply_completes_without_a_client_and_is_charged_once(
    chat, context, provider_resume, disconnected_reply_id
):
    provider_resume.set()
    await wait_for_attempt(context, id=disconnected_reply_id, state="complete")

    stream = await chat.resume_replies(disconnected_reply_id)

    assert stream.get_text() == TEXT
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - stream.reply["creditsCharged"]


async def test_running_reply_resumes_from_its_first_character(
    socket_client, provider_resume, disconnected_reply_id
):
    path = f"/messages/stream?messageId={disconnected_reply_id}"
    async with socket_client.stream("GET", path) as response:
        provider_resume.set()
        stream = await EventStream.read(response)

    assert stream.get_text() == stream.reply["content"] == TEXT


async def test_failed_reply_resumes_with_its_error(chat, fake_gateway):
    fake_gateway.fail_after(2)
    original = await chat.send_prompt()

    assert (await chat.resume_replies(original.reply["id"])).events[-1] == original.events[-1]


async def test_unknown_reply_cannot_be_resumed(api_client):
    response = await api_client.get("/messages/stream", params={"messageId": create_id()})

    assert response.status_code == 404
