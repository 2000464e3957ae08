"""Any server that implements OpenAI's Chat Completions API."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager

from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    JsonObject,
    StreamDecoder,
    encode_base64,
    encode_data_url,
)
from branchlight.providers.adapters.json_events import read_json_events
from branchlight.providers.adapters.openai_sdk import OpenAiSdkAdapter, build_key_headers
from branchlight.providers.gateway import (
    AudioPart,
    ChatRequest,
    Finish,
    ImagePart,
    Part,
    PdfPart,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Usage,
)

_FINISHES_BY_REASON = {"length": Finish("length"), "content_filter": Finish("refusal")}


class ChatCompletionsDecoder(StreamDecoder[JsonObject]):
    _default_finish = Finish("stop")

    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        if usage := event.get("usage"):
            self.usage = Usage(usage["prompt_tokens"], usage["completion_tokens"])
        for choice in event.get("choices") or ():
            delta = choice.get("delta") or {}
            # Reasoning is an extension of the protocol, and servers use two names for it.
            if reasoning := delta.get("reasoning_content") or delta.get("reasoning"):
                yield ReasoningDelta(reasoning)
            if content := delta.get("content"):
                yield TextDelta(content)
            if refusal := delta.get("refusal"):
                self._default_finish = Finish("refusal")
                yield TextDelta(refusal)
            if reason := choice.get("finish_reason"):
                self.finish = _FINISHES_BY_REASON.get(reason, self._default_finish)


class ChatCompletionsAdapter(OpenAiSdkAdapter):
    decoder_class = ChatCompletionsDecoder

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[AsyncIterator[JsonObject]]:
        async with self._client.chat.completions.with_streaming_response.create(
            model=model.id,
            messages=[],
            # Several compatible servers ignore the newer `max_completion_tokens`.
            max_tokens=request.max_output_tokens,
            stream=True,
            stream_options={"include_usage": True},
            extra_headers=build_key_headers(key),
            # Replaces `messages`, and skips the SDK's slow type-driven transform.
            extra_body={"messages": list(_encode_messages(request))},
        ) as response:
            yield read_json_events(response.http_response)


def _encode_messages(request: ChatRequest) -> Iterator[ChatCompletionMessageParam]:
    if request.system_text:
        yield {"role": "system", "content": request.system_text}
    for turn in request.turns:
        if turn.role == "assistant":
            yield {"role": "assistant", "content": turn.text}
        elif all(isinstance(part, TextPart) for part in turn.parts):
            # A text-only server can reject a list of parts.
            yield {"role": "user", "content": turn.text}
        else:
            yield {"role": "user", "content": [_encode_part(part) for part in turn.parts]}


def _encode_part(part: Part) -> ChatCompletionContentPartParam:
    match part:
        case TextPart(text):
            return {"type": "text", "text": text}
        case ImagePart(mime, data):
            return {"type": "image_url", "image_url": {"url": encode_data_url(mime, data)}}
        case PdfPart(file_name, data):
            file_data = encode_data_url("application/pdf", data)
            return {"type": "file", "file": {"filename": file_name, "file_data": file_data}}
        case AudioPart(mime, data):
            return {
                "type": "input_audio",
                "input_audio": {
                    "data": encode_base64(data),
                    "format": "wav" if mime == "audio/wav" else "mp3",
                },
            }
