from typing import ClassVar

from branchlight.providers.gateway import ChatRequest, FailureKind, Finish, Usage
from test.loopback_providers.wire_format import JsonObject, WireFormat, parse_turn


def build_error(code: int, status: str, message: str, **detail: object) -> tuple[int, JsonObject]:
    error = {"code": code, "message": message, "status": status, "details": [detail]}
    return code, {"error": error}


def build_chunk(*parts: JsonObject, **candidate_fields: str) -> JsonObject:
    content = {"role": "model", "parts": parts}
    return {"candidates": [{"content": content, "index": 0, **candidate_fields}]}


class GeminiFormat(WireFormat):
    model_list: ClassVar = {"models": []}
    errors: ClassVar = {
        FailureKind.INVALID_KEY: build_error(
            400, "INVALID_ARGUMENT", "API key not valid.", reason="API_KEY_INVALID"
        ),
        FailureKind.QUOTA_EXHAUSTED: build_error(
            429,
            "RESOURCE_EXHAUSTED",
            "You exceeded your current quota.",
            violations=[{"quotaId": "GenerateRequestsPerDayPerProjectPerModel"}],
        ),
        FailureKind.BUSY: build_error(
            429,
            "RESOURCE_EXHAUSTED",
            "You exceeded your current quota.",
            violations=[{"quotaId": "GenerateRequestsPerMinutePerProjectPerModel"}],
        ),
        FailureKind.CONTEXT_OVERFLOW: build_error(
            400, "INVALID_ARGUMENT", "The input token count exceeds the maximum."
        ),
        FailureKind.REFUSED: (200, {"promptFeedback": {"blockReason": "PROHIBITED_CONTENT"}}),
        FailureKind.PROVIDER_ERROR: build_error(500, "INTERNAL", "Internal error."),
    }

    def parse_request(self, body: JsonObject, model_id: str) -> ChatRequest:
        system_instruction = body.get("systemInstruction")
        return ChatRequest(
            model_id=model_id,
            system_text=system_instruction and system_instruction["parts"][0]["text"],
            turns=[parse_turn(content["role"], content["parts"]) for content in body["contents"]],
            max_output_tokens=body["generationConfig"]["maxOutputTokens"],
        )

    def encode_text(self, text: str) -> JsonObject:
        return {**build_chunk({"text": text}), "usageMetadata": {"promptTokenCount": 1}}

    def encode_reasoning(self, text: str) -> JsonObject:
        return build_chunk({"text": text, "thought": True})

    def encode_end(self, usage: Usage, finish: Finish) -> list[JsonObject]:
        reason = {"stop": "STOP", "length": "MAX_TOKENS", "refusal": "SAFETY"}[finish.reason]
        counts = {"promptTokenCount": usage.tokens_in, "candidatesTokenCount": usage.tokens_out}
        return [{**build_chunk({"text": ""}, finishReason=reason), "usageMetadata": counts}]


class InteractionsFormat(GeminiFormat):
    """The API that generates images, whose error codes are strings."""

    errors: ClassVar = {
        kind: (status, {"error": {"code": code, "message": "The request failed."}})
        for kind, status, code in [
            (FailureKind.INVALID_KEY, 401, "authentication"),
            (FailureKind.QUOTA_EXHAUSTED, 429, "quota_exceeded"),
            (FailureKind.BUSY, 429, "rate_limit_exceeded"),
            (FailureKind.REFUSED, 400, "image_safety"),
            (FailureKind.PROVIDER_ERROR, 500, "api_error"),
        ]
    }
