"""An HTTP server that speaks all four provider protocols, in front of the fake gateway.

Scripts, samples, key rules and prompt triggers are the fake gateway's. It adds these triggers:

- `/reset`, `/malformed`, `/early-close`: break the stream after `FAULT_TOKEN_INDEX` tokens.
- `/tokens 500@50`: 500 tokens at 50 a second. Each is its Unix time in milliseconds and a space.
"""

import asyncio
import re
import time
from base64 import b64encode
from collections import deque
from collections.abc import AsyncGenerator, Awaitable, Callable, Mapping
from contextlib import aclosing
from dataclasses import dataclass
from functools import partial
from socket import socket

from aiohttp import web

from branchlight.providers.gateway import (
    ChatRequest,
    Finish,
    GatewayError,
    GatewayEvent,
    ReasoningDelta,
    TextDelta,
    Usage,
)
from test.fakes.gateway import FakeGateway
from test.loopback_providers.anthropic_format import MessagesFormat
from test.loopback_providers.gemini_format import GeminiFormat, InteractionsFormat
from test.loopback_providers.openai_formats import ChatCompletionsFormat, ResponsesFormat
from test.loopback_providers.wire_format import JsonObject, WireFormat, encode_events
from test.support.catalog import CATALOG_WITH_LOCAL_PROVIDER

FAULT_TOKEN_INDEX = 5
_FAULT_PATTERN = re.compile(r"(?<!\S)/(reset|malformed|early-close)\b")
_TIMED_TOKENS_PATTERN = re.compile(r"/tokens (\d+)@(\d+)")


@dataclass(frozen=True)
class ReceivedRequest:
    http_request: web.Request
    wire_format: WireFormat
    body: JsonObject

    @property
    def headers(self) -> Mapping[str, str]:
        return self.http_request.headers

    @property
    def key(self) -> str:
        bearer_token = self.headers.get("Authorization", "").removeprefix("Bearer ")
        return self.headers.get("x-goog-api-key") or self.headers.get("x-api-key") or bearer_token

    @property
    def model_id(self) -> str:
        return self.http_request.match_info.get("model") or self.body["model"]


Responder = Callable[[ReceivedRequest], Awaitable[web.StreamResponse]]


class LoopbackProviders:
    def __init__(self, *, token_interval_seconds: float = 0) -> None:
        self.fake_gateway = FakeGateway(
            CATALOG_WITH_LOCAL_PROVIDER, token_interval_seconds=token_interval_seconds
        )
        self.requests: deque[ReceivedRequest] = deque(maxlen=100)
        self._queued_responses: deque[web.Response] = deque()

    def enqueue_json(self, status: int, body: object) -> None:
        """Answer the next request with exactly this response."""
        self._queued_responses.append(web.json_response(body, status=status))

    def enqueue_events(
        self, *events: JsonObject, trailer: bytes = b"", is_compressed: bool = False
    ) -> None:
        """Answer the next request with exactly these server-sent events, then `trailer`."""
        body = encode_events(*events) + trailer
        response = web.Response(body=body, content_type="text/event-stream")
        if is_compressed:
            response.enable_compression(web.ContentCoding.gzip)
        self._queued_responses.append(response)

    def create_app(self) -> web.Application:
        openai, local = ResponsesFormat(), ChatCompletionsFormat()
        anthropic, gemini, interactions = MessagesFormat(), GeminiFormat(), InteractionsFormat()
        gemini_models = "/google/{version}/models"
        routes: list[tuple[str, str, WireFormat, Responder]] = [
            ("POST", "/openai/v1/responses", openai, self._stream_reply),
            ("POST", "/openai/v1/images/generations", openai, self._generate_openai_image),
            ("GET", "/openai/v1/models", openai, self._list_models),
            ("POST", "/local/v1/chat/completions", local, self._stream_reply),
            ("GET", "/local/v1/models", local, self._list_models),
            ("POST", "/anthropic/v1/messages", anthropic, self._stream_reply),
            ("GET", "/anthropic/v1/models", anthropic, self._list_models),
            ("POST", gemini_models + "/{model}:streamGenerateContent", gemini, self._stream_reply),
            ("POST", "/google/{version}/interactions", interactions, self._generate_gemini_image),
            ("GET", gemini_models, gemini, self._list_models),
        ]
        app = web.Application(client_max_size=100 * 1024 * 1024)
        app.router.add_get("/health", _get_health)
        for method, path, wire_format, respond in routes:
            app.router.add_route(method, path, partial(self._handle_request, wire_format, respond))
        return app

    async def _handle_request(
        self, wire_format: WireFormat, respond: Responder, http_request: web.Request
    ) -> web.StreamResponse:
        body = await http_request.json() if http_request.can_read_body else {}
        request = ReceivedRequest(http_request, wire_format, body)
        self.requests.append(request)
        if self._queued_responses:
            return self._queued_responses.popleft()
        try:
            return await respond(request)
        except GatewayError as error:
            status, error_body = wire_format.errors[error.kind]
            return web.json_response(error_body, status=status)

    async def _list_models(self, request: ReceivedRequest) -> web.Response:
        await self.fake_gateway.check_key("loopback", request.key)
        return web.json_response(request.wire_format.model_list)

    async def _generate_openai_image(self, request: ReceivedRequest) -> web.Response:
        data = await self._generate_base64_image(request, request.body["prompt"])
        return web.json_response({"created": 0, "data": [{"b64_json": data}]})

    async def _generate_gemini_image(self, request: ReceivedRequest) -> web.Response:
        data = await self._generate_base64_image(request, request.body["input"])
        image = {"type": "image", "mime_type": "image/png", "data": data}
        steps = [{"type": "model_output", "content": [image]}]
        return web.json_response({"status": "completed", "steps": steps})

    async def _generate_base64_image(self, request: ReceivedRequest, prompt: str) -> str:
        image = await self.fake_gateway.generate_image(request.model_id, prompt, request.key)
        return b64encode(image).decode()

    async def _stream_reply(self, request: ReceivedRequest) -> web.StreamResponse:
        chat_request = request.wire_format.parse_request(request.body, request.model_id)
        fault = _FAULT_PATTERN.search(chat_request.turns[-1].text)
        writer = _StreamWriter(request)
        try:
            async with aclosing(self._generate_events(chat_request, request.key)) as events:
                async for event in events:
                    if fault and writer.token_count == FAULT_TOKEN_INDEX:
                        await writer.write_fault(fault[1])
                        break
                    await writer.write_event(event)
        except GatewayError as error:
            if not writer.response.prepared:
                raise
            _, error_event = request.wire_format.errors[error.kind]
            await writer.response.write(encode_events(error_event))
        return writer.response

    def _generate_events(
        self, request: ChatRequest, key: str
    ) -> AsyncGenerator[GatewayEvent, None]:
        if match := _TIMED_TOKENS_PATTERN.search(request.turns[-1].text):
            return _generate_timed_tokens(int(match[1]), tokens_per_second=int(match[2]))
        return self.fake_gateway.stream(request, key)


def serve_providers(listener: socket, token_interval_seconds: float = 0) -> None:
    """Serve on `listener` until the process is interrupted."""
    web.run_app(
        LoopbackProviders(token_interval_seconds=token_interval_seconds).create_app(),
        sock=listener,
        print=None,
        access_log=None,
        handler_cancellation=True,
        shutdown_timeout=1,
        backlog=1024,
    )


class _StreamWriter:
    """Starts the response at the first event, so that an earlier failure gets an HTTP status."""

    def __init__(self, request: ReceivedRequest) -> None:
        self.response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
        self.token_count = 0
        self._request = request
        self._usage = Usage(0, 0)

    async def write_event(self, event: GatewayEvent) -> None:
        wire_format = self._request.wire_format
        if not self.response.prepared:
            await self.response.prepare(self._request.http_request)
            await self.response.write(encode_events(*wire_format.encode_start()))
        match event:
            case TextDelta(text):
                self.token_count += 1
                await self.response.write(encode_events(wire_format.encode_text(text)))
            case ReasoningDelta(text):
                await self.response.write(encode_events(wire_format.encode_reasoning(text)))
            case Usage():
                self._usage = event
            case Finish():
                end_events = wire_format.encode_end(self._usage, event)
                await self.response.write(encode_events(*end_events) + wire_format.trailer)

    async def write_fault(self, name: str) -> None:
        transport = self._request.http_request.transport
        if name == "malformed":
            await self.response.write(b'data: {"unterminated\n\n')
        elif name == "reset" and transport is not None:
            transport.abort()


async def _generate_timed_tokens(
    token_count: int, *, tokens_per_second: int
) -> AsyncGenerator[GatewayEvent, None]:
    start_time = time.monotonic()
    for index in range(token_count):
        await asyncio.sleep(start_time + index / tokens_per_second - time.monotonic())
        yield TextDelta(f"{time.time_ns() // 1_000_000} ")
    yield Usage(tokens_in=1, tokens_out=token_count)
    yield Finish("stop")


async def _get_health(request: web.Request) -> web.Response:
    return web.Response()
