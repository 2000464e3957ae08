"""Reads a raw stream from an SDK. Building the SDK's event models would triple the CPU time."""

import asyncio
from collections.abc import AsyncIterator

import httpx2
from pydantic_core import from_json

from branchlight.providers.adapters.base import JsonObject
from branchlight.providers.failures import classify_stream_failure
from branchlight.ticks import wait_for_next_tick

# These chunks are read as they arrive, because they include the first token.
IMMEDIATE_CHUNK_COUNT = 10
# After a chunk of this size, more data can be buffered already.
BACKLOG_CHUNK_BYTES = 8 * 1024
# OpenAI's final event repeats the whole reply, with its encrypted reasoning.
MAX_EVENT_BYTES = 16 * 1024 * 1024


async def read_json_events(chunks: AsyncIterator[bytes]) -> AsyncIterator[JsonObject]:
    # `EventSource` reads only a `Response` that has a request.
    response = httpx2.Response(
        httpx2.codes.OK,
        headers={"Content-Type": "text/event-stream"},
        content=_read_on_ticks(chunks),
        request=httpx2.Request("POST", "/"),
    )
    async for server_sent_event in httpx2.EventSource(response, max_event_size=MAX_EVENT_BYTES):
        if server_sent_event.data in ("", "[DONE]"):
            continue
        event = from_json(server_sent_event.data)
        if error := event.get("error"):
            raise classify_stream_failure(error)
        yield event


async def _read_on_ticks(chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    loop = asyncio.get_running_loop()
    chunk_count = 0
    async for chunk in chunks:
        yield chunk
        chunk_count += 1
        if chunk_count >= IMMEDIATE_CHUNK_COUNT and len(chunk) < BACKLOG_CHUNK_BYTES:
            await wait_for_next_tick(loop)
