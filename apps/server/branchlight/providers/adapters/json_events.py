"""Reads a raw stream from an SDK. Building the SDK's event models would triple the CPU time."""

from collections.abc import AsyncIterator

import httpx2
from pydantic_core import from_json

from branchlight.providers.adapters.base import JsonObject
from branchlight.providers.failures import classify_stream_failure

# OpenAI's final event repeats the whole reply, with its encrypted reasoning.
MAX_EVENT_BYTES = 16 * 1024 * 1024


async def read_json_events(response: httpx2.Response) -> AsyncIterator[JsonObject]:
    # Like the SDKs, accept a stream whatever content type its server declares.
    response.headers["Content-Type"] = "text/event-stream"
    async for server_sent_event in httpx2.EventSource(response, max_event_size=MAX_EVENT_BYTES):
        if server_sent_event.data in ("", "[DONE]"):
            continue
        event = from_json(server_sent_event.data)
        if error := event.get("error"):
            raise classify_stream_failure(error)
        yield event
