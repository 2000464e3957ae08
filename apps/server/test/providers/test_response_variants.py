"""Events and errors that only one provider sends."""

import json

import pytest

from branchlight.providers.gateway import FailureKind, Finish, TextDelta, Usage
from test.loopback_providers.gemini_format import build_chunk
from test.providers.streams import (
    LOCAL_MODEL_ID,
    build_request,
    catch_failure,
    collect_events,
)
from test.support.chat import ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID, OPENAI_MODEL_ID


async def test_gemini_output_count_includes_reasoning(gateway, providers):
    counts = {"promptTokenCount": 7, "candidatesTokenCount": 20, "thoughtsTokenCount": 409}
    providers.enqueue_events({"candidates": [{"finishReason": "STOP"}], "usageMetadata": counts})

    events = await collect_events(gateway, build_request(GOOGLE_MODEL_ID))

    assert events == [Usage(7, 429), Finish("stop")]


async def test_gemini_blocked_prompt_is_a_refusal(gateway, providers):
    providers.enqueue_events({"promptFeedback": {"blockReason": "PROHIBITED_CONTENT"}})

    assert await collect_events(gateway, build_request(GOOGLE_MODEL_ID)) == [Finish("refusal")]


@pytest.mark.parametrize("ending", [b"\r\n\r\n", b"\r\n", b""])
async def test_gemini_last_event_is_read_with_any_line_ending(gateway, providers, ending):
    providers.enqueue_events(trailer=b'data: {"candidates": [{"finishReason": "STOP"}]}' + ending)

    assert await collect_events(gateway, build_request(GOOGLE_MODEL_ID)) == [Finish("stop")]


async def test_gemini_null_field_counts_as_absent(gateway, providers):
    providers.enqueue_events(
        {
            "candidates": [{"content": None, "finishReason": "STOP"}],
            "promptFeedback": None,
            "usageMetadata": {"promptTokenCount": 7, "candidatesTokenCount": None},
        }
    )

    events = await collect_events(gateway, build_request(GOOGLE_MODEL_ID))

    assert events == [Usage(7, 0), Finish("stop")]


@pytest.mark.parametrize("event_count", [0, 1, 3])
async def test_gemini_error_after_its_events_is_classified(gateway, providers, event_count):
    trailer = json.dumps({"error": {"code": 503, "status": "UNAVAILABLE"}}, indent=2).encode()
    providers.enqueue_events(*[build_chunk({"text": "Partial"})] * event_count, trailer=trailer)

    error = await catch_failure(collect_events(gateway, build_request(GOOGLE_MODEL_ID)))

    assert error.kind is FailureKind.BUSY


@pytest.mark.filterwarnings("ignore:Interaction stopped before completion")
async def test_gemini_image_is_not_continued_with_a_second_request(gateway, providers):
    providers.enqueue_json(200, {"status": "requires_continuation", "continuation_token": "dG9r"})

    await catch_failure(gateway.generate_image("gemini-nano-banana-3", "A lighthouse", None))

    assert len(providers.requests) == 1


async def test_anthropic_input_count_includes_cached_tokens(gateway, providers):
    start_counts = {"input_tokens": 5, "cache_read_input_tokens": 100, "output_tokens": 1}
    end_counts = {"input_tokens": None, "cache_creation_input_tokens": 20, "output_tokens": 9}
    providers.enqueue_events(
        {"type": "message_start", "message": {"usage": start_counts}},
        {"type": "message_delta", "delta": {"stop_reason": "end_turn"}, "usage": end_counts},
        {"type": "message_stop"},
    )

    events = await collect_events(gateway, build_request(ANTHROPIC_MODEL_ID))

    assert events == [Usage(125, 9), Finish("stop")]


async def test_openai_refusal_keeps_its_explanation(gateway, providers):
    providers.enqueue_events(
        {"type": "response.refusal.delta", "delta": "I can't."},
        {"type": "response.completed", "response": {}},
    )

    events = await collect_events(gateway, build_request(OPENAI_MODEL_ID))

    assert events == [TextDelta("I can't."), Finish("refusal")]


async def test_openai_final_event_may_exceed_one_mebibyte(gateway, providers):
    reasoning_item = {"type": "reasoning", "encrypted_content": "x" * 2**21}
    providers.enqueue_events(
        {"type": "response.completed", "response": {"output": [reasoning_item]}}
    )

    assert await collect_events(gateway, build_request(OPENAI_MODEL_ID)) == [Finish("stop")]


@pytest.mark.parametrize(
    ("model_id", "final_event"),
    [
        (OPENAI_MODEL_ID, {"type": "response.completed", "response": {}}),
        (GOOGLE_MODEL_ID, build_chunk(finishReason="STOP")),
    ],
)
async def test_compressed_stream_is_decoded(gateway, providers, model_id, final_event):
    providers.enqueue_events(final_event, is_compressed=True)

    assert await collect_events(gateway, build_request(model_id)) == [Finish("stop")]


async def test_chat_completions_server_may_omit_usage(gateway, providers):
    providers.enqueue_events({"choices": [{"delta": {"content": "Hi"}, "finish_reason": "stop"}]})

    events = await collect_events(gateway, build_request(LOCAL_MODEL_ID))

    assert events == [TextDelta("Hi"), Finish("stop")]


@pytest.mark.parametrize(
    ("model_id", "event", "expected_kind"),
    [
        (OPENAI_MODEL_ID, {"type": "error", "code": "server_is_overloaded"}, FailureKind.BUSY),
        (
            OPENAI_MODEL_ID,
            {"type": "response.failed", "response": {"error": {"code": "insufficient_quota"}}},
            FailureKind.QUOTA_EXHAUSTED,
        ),
        (
            OPENAI_MODEL_ID,
            {"type": "response.failed", "response": {"error": {"code": "bio_policy"}}},
            FailureKind.REFUSED,
        ),
        (
            OPENAI_MODEL_ID,
            {
                "type": "response.incomplete",
                "response": {"incomplete_details": {"reason": "reasoning_deadline_exceeded"}},
            },
            FailureKind.PROVIDER_ERROR,
        ),
        (
            OPENAI_MODEL_ID,
            {"type": "response.incomplete", "response": {}},
            FailureKind.PROVIDER_ERROR,
        ),
        (GOOGLE_MODEL_ID, {"candidates": [{"finishReason": "OTHER"}]}, FailureKind.PROVIDER_ERROR),
        (LOCAL_MODEL_ID, {"error": {"code": 429, "message": "Wait"}}, FailureKind.BUSY),
        (LOCAL_MODEL_ID, {"error": "Model crashed"}, FailureKind.PROVIDER_ERROR),
        (LOCAL_MODEL_ID, {"choices": [{"finish_reason": "abort"}]}, FailureKind.PROVIDER_ERROR),
    ],
)
async def test_failure_event_is_classified(gateway, providers, model_id, event, expected_kind):
    providers.enqueue_events(event)

    error = await catch_failure(collect_events(gateway, build_request(model_id)))

    assert error.kind is expected_kind


@pytest.mark.parametrize(
    "event",
    [
        [],
        {"type": "response.output_text.delta"},
        {"type": "response.output_text.delta", "delta": 7},
        {
            "type": "response.completed",
            "response": {"usage": {"input_tokens": -1, "output_tokens": 1}},
        },
    ],
)
async def test_event_of_the_wrong_shape_fails(gateway, providers, event):
    providers.enqueue_events(event, {"type": "response.completed", "response": {}})

    error = await catch_failure(collect_events(gateway, build_request(OPENAI_MODEL_ID)))

    assert error.kind is FailureKind.PROVIDER_ERROR


@pytest.mark.parametrize(
    ("model_id", "status", "error_body", "expected_kind"),
    [
        (ANTHROPIC_MODEL_ID, 429, {"type": "rate_limit_error"}, FailureKind.BUSY),
        (ANTHROPIC_MODEL_ID, 402, {"type": "billing_error"}, FailureKind.QUOTA_EXHAUSTED),
        (
            ANTHROPIC_MODEL_ID,
            429,
            {"type": "rate_limit_error", "details": {"error_code": "enforced_spend_limit_reached"}},
            FailureKind.QUOTA_EXHAUSTED,
        ),
        (
            ANTHROPIC_MODEL_ID,
            400,
            {"message": "You have reached your specified workspace API usage limits."},
            FailureKind.QUOTA_EXHAUSTED,
        ),
        (ANTHROPIC_MODEL_ID, 403, {"type": "permission_error"}, FailureKind.PROVIDER_ERROR),
        (GOOGLE_MODEL_ID, 402, {"status": "RESOURCE_EXHAUSTED"}, FailureKind.QUOTA_EXHAUSTED),
        (GOOGLE_MODEL_ID, 503, {"status": "UNAVAILABLE"}, FailureKind.BUSY),
        (LOCAL_MODEL_ID, 401, "Unauthorized", FailureKind.INVALID_KEY),
    ],
)
async def test_error_response_is_classified(
    gateway, providers, model_id, status, error_body, expected_kind
):
    providers.enqueue_json(status, {"error": error_body})

    error = await catch_failure(collect_events(gateway, build_request(model_id)))

    assert error.kind is expected_kind
