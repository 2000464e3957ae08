from typing import ClassVar

from branchlight.providers.gateway import ChatRequest, FailureKind, Finish, Usage
from test.loopback_providers.wire_format import JsonObject, WireFormat, parse_turn


def build_error(error_type: str, code: str | None, message: str) -> JsonObject:
    return {"error": {"message": message, "type": error_type, "param": None, "code": code}}


class OpenAiFormat(WireFormat):
    model_list: ClassVar = {"object": "list", "data": []}
    errors: ClassVar = {
        FailureKind.INVALID_KEY: (
            401,
            build_error("invalid_request_error", "invalid_api_key", "Incorrect API key provided."),
        ),
        FailureKind.QUOTA_EXHAUSTED: (
            429,
            build_error("insufficient_quota", "credit_balance_exhausted", "No credits remain."),
        ),
        FailureKind.BUSY: (429, build_error("tokens", "rate_limit_exceeded", "Try again later.")),
        FailureKind.CONTEXT_OVERFLOW: (
            400,
            build_error("invalid_request_error", "context_length_exceeded", "Input too long."),
        ),
        FailureKind.REFUSED: (
            400,
            build_error("image_generation_user_error", "moderation_blocked", "Request rejected."),
        ),
        FailureKind.PROVIDER_ERROR: (500, build_error("server_error", None, "Internal error.")),
    }


class ResponsesFormat(OpenAiFormat):
    def parse_request(self, body: JsonObject, model_id: str) -> ChatRequest:
        return ChatRequest(
            model_id=model_id,
            system_text=body.get("instructions"),
            turns=[parse_turn(item["role"], item["content"]) for item in body["input"]],
            max_output_tokens=body["max_output_tokens"],
        )

    def encode_start(self) -> list[JsonObject]:
        response = {"id": "resp_1", "object": "response", "status": "in_progress", "output": []}
        return [{"type": "response.created", "response": response}, {"type": "keepalive"}]

    def encode_text(self, text: str) -> JsonObject:
        return {
            "type": "response.output_text.delta",
            "sequence_number": 1,
            "item_id": "msg_1",
            "output_index": 1,
            "content_index": 0,
            "delta": text,
            "logprobs": [],
        }

    def encode_reasoning(self, text: str) -> JsonObject:
        return {"type": "response.reasoning_summary_text.delta", "item_id": "rs_1", "delta": text}

    def encode_end(self, usage: Usage, finish: Finish) -> list[JsonObject]:
        reason = {"length": "max_output_tokens", "refusal": "content_filter"}.get(finish.reason)
        status = "incomplete" if reason else "completed"
        response = {
            "id": "resp_1",
            "status": status,
            "incomplete_details": {"reason": reason} if reason else None,
            "usage": {"input_tokens": usage.tokens_in, "output_tokens": usage.tokens_out},
        }
        return [{"type": f"response.{status}", "response": response}]


class ChatCompletionsFormat(OpenAiFormat):
    trailer = b"data: [DONE]\n\n"

    def parse_request(self, body: JsonObject, model_id: str) -> ChatRequest:
        messages = list(body["messages"])
        system_text = messages.pop(0)["content"] if messages[0]["role"] == "system" else None
        return ChatRequest(
            model_id=model_id,
            system_text=system_text,
            turns=[parse_turn(message["role"], message["content"]) for message in messages],
            max_output_tokens=body["max_tokens"],
        )

    def encode_start(self) -> list[JsonObject]:
        return [build_chunk({"role": "assistant", "content": ""})]

    def encode_text(self, text: str) -> JsonObject:
        return build_chunk({"content": text})

    def encode_reasoning(self, text: str) -> JsonObject:
        return build_chunk({"reasoning_content": text})

    def encode_end(self, usage: Usage, finish: Finish) -> list[JsonObject]:
        reason = "content_filter" if finish.reason == "refusal" else finish.reason
        counts = {"prompt_tokens": usage.tokens_in, "completion_tokens": usage.tokens_out}
        return [build_chunk({}, reason), {"id": "chatcmpl-1", "choices": [], "usage": counts}]


def build_chunk(delta: JsonObject, finish_reason: str | None = None) -> JsonObject:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return {"id": "chatcmpl-1", "object": "chat.completion.chunk", "choices": [choice]}
