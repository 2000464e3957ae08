from contextlib import aclosing

import pytest

from branchlight.providers.gateway import FailureKind, Finish
from test.providers.streams import (
    build_request,
    catch_failure,
    collect_events,
    for_each_model,
)
from test.support.chat import OPENAI_MODEL_ID
from test.support.providers import OPERATOR_KEY, create_loopback_gateway

for_each_provider = pytest.mark.parametrize(
    "provider_id", ["openai", "anthropic", "google", "local"]
)


@pytest.fixture(autouse=True)
def set_sdk_variables(monkeypatch):
    """Set the variables that the SDKs read by default. No request may carry their value."""
    for name in (
        "OPENAI_API_KEY",
        "OPENAI_ADMIN_KEY",
        "OPENAI_ORG_ID",
        "OPENAI_PROJECT_ID",
        "ANTHROPIC_API_KEY",
        "ANTHROPIC_AUTH_TOKEN",
        "GOOGLE_API_KEY",
    ):
        monkeypatch.setenv(name, "shell-value")


@pytest.fixture
async def keyless_gateway(provider_server):
    gateway = create_loopback_gateway(provider_server.port, operator_provider_ids=[])
    async with aclosing(gateway):
        yield gateway


@for_each_model
async def test_each_request_carries_only_its_own_key(gateway, providers, model_id):
    await collect_events(gateway, build_request(model_id), key="user-key")
    await collect_events(gateway, build_request(model_id))

    assert [request.key for request in providers.requests] == ["user-key", OPERATOR_KEY]


@for_each_model
async def test_shell_variables_are_never_sent(gateway, providers, model_id):
    await collect_events(gateway, build_request(model_id), key="user-key")

    assert "shell-value" not in " ".join(providers.requests[0].headers.values())


@for_each_model
async def test_user_key_works_without_an_operator_key(keyless_gateway, model_id):
    events = await collect_events(keyless_gateway, build_request(model_id), key="user-key")

    assert events[-1] == Finish("stop")


async def test_nothing_is_sent_without_any_key(keyless_gateway, providers):
    await catch_failure(collect_events(keyless_gateway, build_request(OPENAI_MODEL_ID)))

    assert not providers.requests


@pytest.mark.parametrize("key", ["", "line\nbreak", "clé"])
async def test_malformed_user_key_is_invalid(gateway, key):
    error = await catch_failure(collect_events(gateway, build_request(OPENAI_MODEL_ID), key=key))

    assert error.kind is FailureKind.INVALID_KEY


@for_each_provider
async def test_key_check_sends_the_key_and_no_prompt(gateway, providers, provider_id):
    await gateway.check_key(provider_id, "user-key")

    assert [(request.key, request.body) for request in providers.requests] == [("user-key", {})]


@for_each_provider
@pytest.mark.parametrize(
    ("key", "expected_kind"),
    [("invalid-key", FailureKind.INVALID_KEY), ("quota-key", FailureKind.QUOTA_EXHAUSTED)],
)
async def test_key_check_classifies_a_rejection(gateway, provider_id, key, expected_kind):
    error = await catch_failure(gateway.check_key(provider_id, key))

    assert error.kind is expected_kind


async def test_openai_key_that_cannot_list_models_passes_the_check(gateway, providers):
    providers.enqueue_json(403, {"error": "Missing scopes: api.model.read."})

    assert await gateway.check_key("openai", "restricted-key") is None


async def test_failure_message_omits_a_key_that_the_provider_quotes(gateway, providers):
    body = {"error": {"code": "invalid_api_key", "message": "Incorrect API key: secret_123"}}
    providers.enqueue_json(401, body)

    error = await catch_failure(gateway.check_key("openai", "secret_123"))

    assert str(error) == "invalid_key: HTTP 401 code=invalid_api_key"
