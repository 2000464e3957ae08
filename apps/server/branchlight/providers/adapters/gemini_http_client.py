"""Raw streams for Gemini's generateContent, for which its SDK has no `with_streaming_response`."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress
from contextvars import ContextVar
from typing import Any

import httpx2
from pydantic_core import from_json

from branchlight.providers.failures import classify_stream_failure

# Each reply runs in a task of its own, so concurrent replies never share this value.
_streaming_response: ContextVar[httpx2.Response] = ContextVar("streaming_response")


class GeminiHttpClient(httpx2.AsyncClient):
    """Keeps each successful stream for `open_raw_stream`, and gives the SDK an empty one."""

    async def send(
        self, request: httpx2.Request, *, stream: bool = False, **options: Any
    ) -> httpx2.Response:
        response = await super().send(request, stream=stream, **options)
        if not (stream and response.is_success):
            return response
        _streaming_response.set(response)
        return httpx2.Response(httpx2.codes.OK, request=request)


@asynccontextmanager
async def open_raw_stream(sdk_stream: AsyncIterator[object]) -> AsyncIterator[httpx2.Response]:
    """Provide the response of `sdk_stream`, whose SDK must use a `GeminiHttpClient`."""
    # On this read, the SDK sends its request and raises its error for a failure status.
    await anext(sdk_stream, None)
    async with aclosing(_streaming_response.get()) as response:
        yield httpx2.Response(
            httpx2.codes.OK, content=_read_body(response), request=response.request
        )


async def _read_body(response: httpx2.Response) -> AsyncIterator[bytes]:
    """Yield the body. Raise the error that Gemini can send after its last event, as bare JSON."""
    # From the last `data:` line on. The line break stands for that line until there is one.
    body_tail = b"\n"
    async for chunk in response.aiter_bytes():
        yield chunk
        body_tail = (body_tail + chunk).rpartition(b"\ndata:")[2]
        _last_event, _, trailer = body_tail.partition(b"\n")
        if trailer.lstrip().startswith(b"{"):
            # The JSON is invalid until its last chunk has arrived.
            with suppress(ValueError):
                raise classify_stream_failure(from_json(trailer)["error"])
    # Like the SDK, accept a last event that no blank line follows.
    yield b"\n\n"
