from typing import ClassVar

from branchlight.providers.gateway import ChatRequest, FailureKind, Finish, Usage
from test.loopback_providers.wire_format import JsonObject, WireFormat, parse_turn


def build_error(error_type: str, message: str) -> JsonObject:
    return {"type": "error", "error": {"type": error_type, "message": message}}


class MessagesFormat(WireFormat):
    model_list: ClassVar = {"data": [], "has_more": False}
    errors: ClassVar = {
        FailureKind.INVALID_KEY: (401, build_error("authentication_error", "Invalid key.")),
        FailureKind.QUOTA_EXHAUSTED: (
            400,
            build_error("invalid_request_error", "Your credit balance is too low."),
        ),
        FailureKind.BUSY: (529, build_error("overloaded_error", "Overloaded")),
        FailureKind.CONTEXT_OVERFLOW: (
            400,
            build_error("invalid_request_error", "prompt is too long: 1000001 tokens"),
        ),
        FailureKind.PROVIDER_ERROR: (500, build_error("api_error", "Internal server error")),
    }

    def parse_request(self, body: JsonObject, model_id: str) -> ChatRequest:
        return ChatRequest(
            model_id=model_id,
            system_text=body.get("system"),
            turns=[parse_turn(message["role"], message["content"]) for message in body["messages"]],
            max_output_tokens=body["max_tokens"],
        )

    def encode_start(self) -> list[JsonObject]:
        usage = {"input_tokens": 1, "output_tokens": 1}
        message = {"id": "msg_1", "role": "assistant", "content": [], "usage": usage}
        text_block = {"type": "text", "text": ""}
        return [
            {"type": "message_start", "message": message},
            {"type": "content_block_start", "index": 0, "content_block": text_block},
            {"type": "ping"},
        ]

    def encode_text(self, text: str) -> JsonObject:
        delta = {"type": "text_delta", "text": text}
        return {"type": "content_block_delta", "index": 0, "delta": delta}

    def encode_reasoning(self, text: str) -> JsonObject:
        delta = {"type": "thinking_delta", "thinking": text}
        return {"type": "content_block_delta", "index": 0, "delta": delta}

    def encode_end(self, usage: Usage, finish: Finish) -> list[JsonObject]:
        reason = {"stop": "end_turn", "length": "max_tokens", "refusal": "refusal"}[finish.reason]
        counts = {"input_tokens": usage.tokens_in, "output_tokens": usage.tokens_out}
        return [
            {"type": "content_block_stop", "index": 0},
            {"type": "message_delta", "delta": {"stop_reason": reason}, "usage": counts},
            {"type": "message_stop"},
        ]
