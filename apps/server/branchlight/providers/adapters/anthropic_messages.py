"""Anthropic's Messages API."""

from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager

import anthropic
import httpx2
from pydantic_core import to_json

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    UNSET_KEY,
    Adapter,
    JsonObject,
    StreamDecoder,
    encode_base64,
    encode_messages,
)
from branchlight.providers.adapters.json_events import read_json_events
from branchlight.providers.adapters.transport import ProviderTransport
from branchlight.providers.gateway import (
    AudioPart,
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    ImagePart,
    Part,
    PdfPart,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Usage,
)

_FINISHES_BY_STOP_REASON = {
    "max_tokens": Finish("length"),
    "model_context_window_exceeded": Finish("length"),
    "refusal": Finish("refusal"),
}
_INPUT_COUNT_NAMES = ("input_tokens", "cache_creation_input_tokens", "cache_read_input_tokens")


class MessagesDecoder(StreamDecoder):
    def __init__(self) -> None:
        self._counts: JsonObject = {}
        self._stop_reason = ""

    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        match event["type"]:
            case "content_block_delta":
                delta = event["delta"]
                if delta["type"] == "text_delta":
                    yield TextDelta(delta["text"])
                elif delta["type"] == "thinking_delta":
                    yield ReasoningDelta(delta["thinking"])
            case "message_start":
                self._update_usage(event["message"]["usage"])
            case "message_delta":
                self._update_usage(event["usage"])
                self._stop_reason = event["delta"]["stop_reason"]
            case "message_stop":
                self.finish = _FINISHES_BY_STOP_REASON.get(self._stop_reason, Finish("stop"))

    def _update_usage(self, counts: JsonObject) -> None:
        """Counts are cumulative, and a later event can leave one out or set it to null."""
        self._counts |= {name: count for name, count in counts.items() if count is not None}
        tokens_in = sum(self._counts.get(name, 0) for name in _INPUT_COUNT_NAMES)
        self.usage = Usage(tokens_in, self._counts.get("output_tokens", 0))


class MessagesAdapter(Adapter):
    decoder_class = MessagesDecoder
    sdk_error_class = anthropic.APIError

    def __init__(self, *, base_url: str) -> None:
        http_client = httpx2.AsyncClient(transport=ProviderTransport(base_url))
        self._client = anthropic.AsyncAnthropic(
            api_key=UNSET_KEY, base_url=base_url, http_client=http_client, max_retries=0
        )

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[AsyncIterator[JsonObject]]:
        body: JsonObject = {
            "model": model.id,
            "messages": encode_messages(request, _encode_part),
            "max_tokens": request.max_output_tokens,
            "stream": True,
        }
        if request.system_text:
            body["system"] = request.system_text
        if model.has_reasoning:
            body["thinking"] = {"type": "adaptive", "display": "summarized"}
        # Unlike `messages.create`, this does not traverse the history in Python.
        response = await self._client.post(
            "/v1/messages",
            content=to_json(body),
            options={"headers": _build_key_headers(key)},
            # The SDK's stream class has a reference cycle, which would keep `body` in memory.
            cast_to=httpx2.Response,
            stream=True,
        )
        async with aclosing(response):
            yield read_json_events(response)

    async def check_key(self, key: str) -> None:
        await self._client.models.list(limit=1, extra_headers=_build_key_headers(key))

    async def aclose(self) -> None:
        await self._client.close()


def _build_key_headers(key: str) -> dict[str, str]:
    return {"X-Api-Key": key}


def _encode_part(part: Part) -> JsonObject:
    match part:
        case TextPart(text):
            return {"type": "text", "text": text}
        case ImagePart(mime, data):
            return {"type": "image", "source": _encode_source(mime, data)}
        case PdfPart(file_name, data):
            source = _encode_source("application/pdf", data)
            return {"type": "document", "title": file_name, "source": source}
        case AudioPart():
            raise GatewayError(FailureKind.PROVIDER_ERROR, "the Messages API accepts no audio")


def _encode_source(mime: str, data: bytes) -> JsonObject:
    return {"type": "base64", "media_type": mime, "data": encode_base64(data)}
