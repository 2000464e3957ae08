"""Gemini's generateContent API for text, and its Interactions API for images."""

import asyncio
import json
from base64 import b64decode
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import TYPE_CHECKING, cast

from google import genai
from google.genai import errors, types

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    UNSET_KEY,
    Adapter,
    JsonObject,
    StreamDecoder,
    encode_base64,
    get_finish,
)
from branchlight.providers.adapters.gemini_http_client import GeminiHttpClient, open_raw_stream
from branchlight.providers.adapters.json_events import read_json_events
from branchlight.providers.adapters.transport import ProviderTransport
from branchlight.providers.failures import classify_failure
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    Part,
    PdfPart,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Turn,
    Usage,
)

if TYPE_CHECKING:
    from google.genai.interactions import Interaction

_API_VERSION = "v1beta"
# The SDK requires `contents` and converts each of its parts, although `extra_body` replaces it.
_PLACEHOLDER_CONTENT = types.Content()

_REFUSAL_REASONS = ("SAFETY", "RECITATION", "PROHIBITED_CONTENT", "BLOCKLIST", "SPII")
_FINISHES_BY_REASON = {
    "STOP": Finish("stop"),
    "MAX_TOKENS": Finish("length"),
    "CONTINUATION": Finish("length"),
    **dict.fromkeys(_REFUSAL_REASONS, Finish("refusal")),
}
_OUTPUT_COUNT_NAMES = ("candidatesTokenCount", "thoughtsTokenCount")


class GeminiDecoder(StreamDecoder):
    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        if counts := event.get("usageMetadata"):
            tokens_out = sum(counts.get(name) or 0 for name in _OUTPUT_COUNT_NAMES)
            self.usage = Usage(counts.get("promptTokenCount") or 0, tokens_out)
        if (event.get("promptFeedback") or {}).get("blockReason"):
            self.finish = Finish("refusal")
        for candidate in event.get("candidates") or ():
            for part in (candidate.get("content") or {}).get("parts") or ():
                if text := part.get("text"):
                    yield ReasoningDelta(text) if part.get("thought") else TextDelta(text)
            if reason := candidate.get("finishReason"):
                self.finish = get_finish(_FINISHES_BY_REASON, reason)


class GeminiAdapter(Adapter):
    decoder_class = GeminiDecoder
    # The errors of the Interactions API have no public base class.
    sdk_error_class = Exception

    def __init__(self, *, base_url: str) -> None:
        self._http_client = GeminiHttpClient(transport=ProviderTransport(base_url))
        self._client = genai.Client(
            vertexai=False,
            api_key=UNSET_KEY,
            http_options=types.HttpOptions(
                base_url=base_url,
                api_version=_API_VERSION,
                retry_options=types.HttpRetryOptions(attempts=1),
                httpx_async_client=self._http_client,
            ),
        )

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[AsyncIterator[JsonObject]]:
        sdk_stream = await self._client.aio.models.generate_content_stream(
            model=model.id, contents=_PLACEHOLDER_CONTENT, config=_build_config(model, request, key)
        )
        with _classify_api_errors():
            async with open_raw_stream(sdk_stream) as response:
                yield read_json_events(response)

    async def check_key(self, key: str) -> None:
        http_options = types.HttpOptions(headers=_build_key_headers(key))
        config = types.ListModelsConfig(page_size=1, http_options=http_options)
        with _classify_api_errors():
            await self._client.aio.models.list(config=config)

    async def generate_image(self, model: Model, prompt: str, key: str) -> bytes:
        # The first access imports 30 MiB of modules, which would block the loop for a second.
        interactions = await asyncio.to_thread(lambda: self._client.aio.interactions)
        response = await interactions.create(
            model=model.id,
            input=prompt,
            store=False,
            automatic_continuation=False,
            extra_headers=_build_key_headers(key),
        )
        # The SDK's return type includes a stream, which this call does not request.
        interaction = cast("Interaction", response)
        image = interaction.output_image
        if image and image.data:
            return b64decode(image.data)
        # A model that declines a prompt completes the interaction with text.
        is_refused = interaction.status == "completed"
        kind = FailureKind.REFUSED if is_refused else FailureKind.PROVIDER_ERROR
        raise GatewayError(kind, f"response has no image, status={interaction.status}")

    async def aclose(self) -> None:
        await self._http_client.aclose()


@contextmanager
def _classify_api_errors() -> Iterator[None]:
    try:
        yield
    except errors.APIError as error:
        raise classify_failure(error.code, json.dumps(error.details)) from None


def _build_key_headers(key: str) -> dict[str, str]:
    return {"x-goog-api-key": key}


def _build_config(model: Model, request: ChatRequest, key: str) -> types.GenerateContentConfigDict:
    """Return a dictionary, because the SDK makes a deep copy of a model, history included."""
    return {
        "system_instruction": request.system_text,
        "max_output_tokens": request.max_output_tokens,
        "thinking_config": {"include_thoughts": True} if model.has_reasoning else None,
        "store": False,
        # A continuation is a further billed request, for which no credits are reserved.
        "automatic_continuation": False,
        "automatic_function_calling": {"disable": True},
        "http_options": {
            "headers": _build_key_headers(key),
            # Replaces `contents`, and skips the SDK's slow conversion of each turn.
            "extra_body": {"contents": [_encode_turn(turn) for turn in request.turns]},
        },
    }


def _encode_turn(turn: Turn) -> JsonObject:
    role = "user" if turn.role == "user" else "model"
    return {"role": role, "parts": [_encode_part(part) for part in turn.parts]}


def _encode_part(part: Part) -> JsonObject:
    if isinstance(part, TextPart):
        return {"text": part.text}
    mime = "application/pdf" if isinstance(part, PdfPart) else part.mime
    return {"inlineData": {"mimeType": mime, "data": encode_base64(part.data)}}
