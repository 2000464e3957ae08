"""OpenAI's Responses API."""

from collections.abc import AsyncIterator, Iterator
from contextlib import aclosing, asynccontextmanager

import openai
from openai.types.responses import ResponseInputContentParam

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import (
    JsonObject,
    StreamDecoder,
    encode_data_url,
    encode_messages,
    get_finish,
)
from branchlight.providers.adapters.json_events import read_json_events
from branchlight.providers.adapters.openai_sdk import OpenAiSdkAdapter
from branchlight.providers.failures import classify_stream_failure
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

_FINISHES_BY_INCOMPLETE_REASON = {
    "max_output_tokens": Finish("length"),
    "content_filter": Finish("refusal"),
}


class ResponsesDecoder(StreamDecoder):
    _has_refused = False

    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        match event["type"]:
            case "response.output_text.delta":
                yield TextDelta(event["delta"])
            case "response.reasoning_summary_text.delta" | "response.reasoning_text.delta":
                yield ReasoningDelta(event["delta"])
            case "response.refusal.delta":
                self._has_refused = True
                yield TextDelta(event["delta"])
            case "response.completed":
                self._update_usage(event["response"])
                self.finish = Finish("refusal" if self._has_refused else "stop")
            case "response.incomplete":
                self._update_usage(event["response"])
                reason = event["response"]["incomplete_details"]["reason"]
                self.finish = get_finish(_FINISHES_BY_INCOMPLETE_REASON, reason)
            case "response.failed":
                raise classify_stream_failure(event["response"]["error"])
            case "error":
                raise classify_stream_failure(event)

    def _update_usage(self, response: JsonObject) -> None:
        if usage := response.get("usage"):
            self.usage = Usage(usage["input_tokens"], usage["output_tokens"])


class ResponsesAdapter(OpenAiSdkAdapter):
    decoder_class = ResponsesDecoder

    @asynccontextmanager
    async def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AsyncIterator[AsyncIterator[JsonObject]]:
        body: JsonObject = {
            "model": model.id,
            "input": encode_messages(request, _encode_part),
            "max_output_tokens": request.max_output_tokens,
            "store": False,
            "stream": True,
        }
        if request.system_text:
            body["instructions"] = request.system_text
        reasoning = {"reasoning": {"summary": "auto"}} if model.has_reasoning else {}
        try:
            response = await self._post_stream_request("/responses", body | reasoning, key)
        except openai.BadRequestError as error:
            # Only a verified organisation may request summaries, and many users' are not.
            if error.param != "reasoning.summary":
                raise
            response = await self._post_stream_request("/responses", body, key)
        async with aclosing(response):
            yield read_json_events(response)


def _encode_part(part: Part) -> ResponseInputContentParam:
    match part:
        case TextPart(text):
            return {"type": "input_text", "text": text}
        case ImagePart(mime, data):
            image_url = encode_data_url(mime, data)
            return {"type": "input_image", "image_url": image_url, "detail": "auto"}
        case PdfPart(file_name, data):
            file_data = encode_data_url("application/pdf", data)
            return {"type": "input_file", "filename": file_name, "file_data": file_data}
        case AudioPart():
            raise GatewayError(FailureKind.PROVIDER_ERROR, "the Responses API accepts no audio")
