"""Gemini's generateContent API, which stores no conversation."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager

import httpx2
from google import genai
from google.genai import errors, types

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    UNSET_KEY,
    Adapter,
    JsonObject,
    StreamDecoder,
    encode_base64,
)
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    GeneratedImage,
    Part,
    PdfPart,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Usage,
)

_API_VERSION = "v1beta"
_KEY_HEADER = "x-goog-api-key"

_REFUSAL_REASONS = (
    "SAFETY",
    "RECITATION",
    "PROHIBITED_CONTENT",
    "BLOCKLIST",
    "SPII",
    "IMAGE_SAFETY",
    "IMAGE_RECITATION",
    "IMAGE_PROHIBITED_CONTENT",
    "NO_IMAGE",
)
_FINISHES_BY_REASON = {
    "STOP": Finish("stop"),
    "MAX_TOKENS": Finish("length"),
    "CONTINUATION": Finish("length"),
    **dict.fromkeys(_REFUSAL_REASONS, Finish("refusal")),
}


class GeminiDecoder(StreamDecoder):
    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        if counts := event.get("usageMetadata"):
            tokens_out = counts.get("candidatesTokenCount", 0) + counts.get("thoughtsTokenCount", 0)
            self.usage = Usage(counts.get("promptTokenCount", 0), tokens_out)
        if "blockReason" in event.get("promptFeedback", ()):
            self.finish = Finish("refusal")
        for candidate in event.get("candidates", ()):
            for part in candidate.get("content", {}).get("parts", ()):
                if text := part.get("text"):
                    yield ReasoningDelta(text) if part.get("thought") else TextDelta(text)
            if reason := candidate.get("finishReason"):
                if reason not in _FINISHES_BY_REASON:
                    raise GatewayError(FailureKind.PROVIDER_ERROR, f"finishReason={reason}")
                self.finish = _FINISHES_BY_REASON[reason]


class GeminiAdapter(Adapter):
    decoder_class = GeminiDecoder
    sdk_error_class = errors.APIError

    def __init__(self, *, base_url: str, http_client: httpx2.AsyncClient) -> None:
        self._base_url = base_url
        self._http_client = http_client
        self._client = genai.Client(
            vertexai=False,
            api_key=UNSET_KEY,
            http_options=types.HttpOptions(
                base_url=base_url, api_version=_API_VERSION, httpx_async_client=http_client
            ),
        )

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[httpx2.Response]:
        # This is the request of the SDK's `generate_content_stream`. That method does not expose
        # the response, so it cannot be closed on Stop, and it builds models for every chunk.
        async with self._http_client.stream(
            "POST",
            f"{self._base_url}/{_API_VERSION}/models/{model.id}:streamGenerateContent?alt=sse",
            headers={_KEY_HEADER: key},
            json=_encode_request(model, request),
        ) as response:
            if not response.is_success:
                await response.aread()
                response.raise_for_status()
            yield response

    async def check_key(self, key: str) -> None:
        await self._client.aio.models.list(
            config=types.ListModelsConfig(page_size=1, http_options=_build_key_options(key))
        )

    async def generate_image(self, model: Model, prompt: str, key: str) -> GeneratedImage:
        response = await self._client.aio.models.generate_content(
            model=model.id,
            contents=prompt,
            config=types.GenerateContentConfig(
                response_modalities=["IMAGE"], http_options=_build_key_options(key)
            ),
        )
        for part in response.parts or ():
            # A part marked as a thought holds a draft of the image.
            if part.inline_data and part.inline_data.data and not part.thought:
                mime = part.inline_data.mime_type or "image/png"
                return GeneratedImage(mime, part.inline_data.data)
        reason = response.candidates[0].finish_reason if response.candidates else None
        is_blocked = response.prompt_feedback and response.prompt_feedback.block_reason
        is_refused = is_blocked or reason in ("STOP", *_REFUSAL_REASONS)
        kind = FailureKind.REFUSED if is_refused else FailureKind.PROVIDER_ERROR
        raise GatewayError(kind, f"response has no image, finish_reason={reason}")


def _build_key_options(key: str) -> types.HttpOptions:
    return types.HttpOptions(headers={_KEY_HEADER: key})


def _encode_request(model: Model, request: ChatRequest) -> JsonObject:
    body: JsonObject = {
        "contents": [
            {
                "role": "user" if turn.role == "user" else "model",
                "parts": [_encode_part(part) for part in turn.parts],
            }
            for turn in request.turns
        ],
        "generationConfig": {"maxOutputTokens": request.max_output_tokens},
    }
    if model.has_reasoning:
        body["generationConfig"]["thinkingConfig"] = {"includeThoughts": True}
    if request.system_text:
        body["systemInstruction"] = {"role": "user", "parts": [{"text": request.system_text}]}
    return body


def _encode_part(part: Part) -> JsonObject:
    if isinstance(part, TextPart):
        return {"text": part.text}
    mime = "application/pdf" if isinstance(part, PdfPart) else part.mime
    return {"inlineData": {"mimeType": mime, "data": encode_base64(part.data)}}
