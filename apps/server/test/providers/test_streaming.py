"""Behaviour that every adapter shares, tested over HTTP in each wire format."""

import asyncio
import gc
import weakref

import pytest

from branchlight.providers.adapters.transport import ProviderTransport
from branchlight.providers.gateway import FailureKind, Finish, ReasoningDelta, TextDelta, Usage
from test.fakes.scripts import ReplyScript
from test.providers.streams import (
    build_request,
    catch_failure,
    collect_events,
    for_each_model,
)
from test.support.waiting import wait_until

pytestmark = for_each_model


async def test_stream_has_text_then_usage_then_finish(gateway, providers, model_id):
    script = ReplyScript(text="Grüße\u2028 你好", tokens_in=12, tokens_out=34)
    providers.fake_gateway.enqueue_script(script)

    events = await collect_events(gateway, build_request(model_id))

    assert events == [TextDelta("Grüße"), TextDelta("\u2028 你好"), Usage(12, 34), Finish("stop")]


async def test_reasoning_is_reported_apart_from_text(gateway, providers, model_id):
    providers.fake_gateway.enqueue_script(ReplyScript(text="Yes", reasoning_token_count=1))

    events = await collect_events(gateway, build_request(model_id))

    assert [type(event) for event in events] == [ReasoningDelta, TextDelta, Usage, Finish]


@pytest.mark.parametrize("reason", ["length", "refusal"])
async def test_finish_reason_is_reported(gateway, providers, model_id, reason):
    providers.fake_gateway.enqueue_script(ReplyScript(text="Partial", finish_reason=reason))

    events = await collect_events(gateway, build_request(model_id))

    assert events[-1] == Finish(reason)


@pytest.mark.parametrize("token_count", [0, 3], ids=["http_status", "inside_stream"])
@pytest.mark.parametrize("kind", [kind for kind in FailureKind if kind is not FailureKind.REFUSED])
async def test_failure_is_classified(gateway, providers, model_id, kind, token_count):
    providers.fake_gateway.fail_after(token_count, kind=kind)

    error = await catch_failure(collect_events(gateway, build_request(model_id)))

    assert error.kind is kind


async def test_failed_request_is_not_retried(gateway, providers, model_id):
    await catch_failure(collect_events(gateway, build_request(model_id, "/rate-limit")))

    assert len(providers.requests) == 1


@pytest.mark.parametrize("trigger", ["/early-close", "/reset", "/malformed"])
async def test_broken_stream_fails(gateway, model_id, trigger):
    error = await catch_failure(collect_events(gateway, build_request(model_id, trigger)))

    assert error.kind is FailureKind.PROVIDER_ERROR


async def test_response_that_is_not_a_stream_fails(gateway, providers, model_id):
    providers.enqueue_json(200, "Welcome to the proxy")

    error = await catch_failure(collect_events(gateway, build_request(model_id)))

    assert error.kind is FailureKind.PROVIDER_ERROR


async def test_unreachable_provider_fails(gateway, provider_server, model_id):
    await provider_server.close()

    error = await catch_failure(collect_events(gateway, build_request(model_id)))

    assert error.kind is FailureKind.PROVIDER_ERROR


async def test_closing_the_stream_disconnects_from_the_provider(gateway, providers, model_id):
    providers.fake_gateway.pause_after(1)
    stream = gateway.stream(build_request(model_id), None)
    await anext(stream)

    await stream.aclose()

    await wait_until(lambda: providers.fake_gateway.calls[0].is_closed)


async def test_cancelling_a_stalled_stream_disconnects(gateway, providers, model_id):
    task = asyncio.create_task(collect_events(gateway, build_request(model_id, "/stall")))
    await wait_until(lambda: providers.fake_gateway.calls)

    task.cancel()

    await wait_until(lambda: providers.fake_gateway.calls[0].is_closed)


async def test_consecutive_replies_share_a_connection(gateway, providers, model_id):
    await collect_events(gateway, build_request(model_id))
    await collect_events(gateway, build_request(model_id))

    first, second = providers.requests
    assert first.http_request.protocol is second.http_request.protocol


async def test_concurrent_replies_each_receive_their_own_stream(gateway, model_id):
    token_counts = [3, 7, 11]
    requests = [build_request(model_id, f"/tokens {count}@200") for count in token_counts]

    streams = await asyncio.gather(*(collect_events(gateway, request) for request in requests))

    assert [events[-2].tokens_out for events in streams] == token_counts


async def test_tokens_that_arrive_between_ticks_are_all_received(gateway, model_id):
    events = await collect_events(gateway, build_request(model_id, "/tokens 40@200"))

    assert sum(isinstance(event, TextDelta) for event in events) == 40


@pytest.fixture
def disable_garbage_collection():
    gc.disable()
    yield
    gc.enable()


@pytest.mark.usefixtures("disable_garbage_collection")
async def test_request_is_freed_without_a_garbage_collection(gateway, monkeypatch, model_id):
    request_references = []
    send_request = ProviderTransport.handle_async_request

    async def record_request(transport, request):
        request_references.append(weakref.ref(request))
        return await send_request(transport, request)

    monkeypatch.setattr(ProviderTransport, "handle_async_request", record_request)

    # As in the server, the reply has a task, whose context variables end with it.
    await asyncio.create_task(collect_events(gateway, build_request(model_id)))

    [request_reference] = request_references
    await wait_until(lambda: request_reference() is None)
