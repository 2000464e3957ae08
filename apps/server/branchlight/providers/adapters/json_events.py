"""Reads a raw stream from an SDK. Building the SDK's event models would triple the CPU time."""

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


async def read_json_events(response: httpx2.Response) -> AsyncIterator[JsonObject]:
    # `EventSource` reads only a `Response`, which also decompresses the raw chunks.
    batched_response = httpx2.Response(
        response.status_code,
        headers=response.headers,
        content=_read_on_ticks(response),
        request=response.request,
    )
    event_source = httpx2.EventSource(batched_response, max_event_size=MAX_EVENT_BYTES)
    async for server_sent_event in event_source:
        if server_sent_event.data in ("", "[DONE]"):
            continue
        event = from_json(server_sent_event.data)
        if error := event.get("error"):
            raise classify_stream_failure(error)
        yield event


async def _read_on_ticks(response: httpx2.Response) -> AsyncIterator[bytes]:
    chunk_count = 0
    async for chunk in response.aiter_raw():
        yield chunk
        chunk_count += 1
        if chunk_count >= IMMEDIATE_CHUNK_COUNT and len(chunk) < BACKLOG_CHUNK_BYTES:
            await wait_for_next_tick()
