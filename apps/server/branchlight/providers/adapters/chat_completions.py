"""Any server that implements OpenAI's Chat Completions API."""

from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager

from openai.types.chat import ChatCompletionContentPartParam

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    JsonObject,
    StreamDecoder,
    encode_base64,
    encode_data_url,
    encode_messages,
)
from branchlight.providers.adapters.json_events import read_json_events
from branchlight.providers.adapters.openai_sdk import OpenAiSdkAdapter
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

_FINISHES_BY_REASON = {"length": Finish("length"), "content_filter": Finish("refusal")}
# vLLM reports these. Any other reason is a success, for which servers have various names.
_FAILURE_REASONS = {"abort", "error"}


class ChatCompletionsDecoder(StreamDecoder):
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
                if reason in _FAILURE_REASONS:
                    raise GatewayError(FailureKind.PROVIDER_ERROR, f"finish_reason={reason}")
                self.finish = _FINISHES_BY_REASON.get(reason, self._default_finish)


class ChatCompletionsAdapter(OpenAiSdkAdapter):
    decoder_class = ChatCompletionsDecoder

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[AsyncIterator[JsonObject]]:
        messages = encode_messages(request, _encode_part)
        if request.system_text:
            messages.insert(0, {"role": "system", "content": request.system_text})
        body = {
            "model": model.id,
            "messages": messages,
            # Several compatible servers ignore the newer `max_completion_tokens`.
            "max_tokens": request.max_output_tokens,
            "stream": True,
            "stream_options": {"include_usage": True},
        }
        response = await self._post_stream_request("/chat/completions", body, key)
        async with aclosing(response):
            yield read_json_events(response)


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
