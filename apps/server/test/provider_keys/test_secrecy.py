"""Follows a key through the real adapters, with loopback providers."""

import logging
from dataclasses import replace

import pytest
from aiohttp.test_utils import TestServer
from structlog.testing import capture_logs

from test.loopback_providers.server import LoopbackProviders
from test.support.chat import ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID, OPENAI_MODEL_ID
from test.support.provider_keys import put_provider_key
from test.support.providers import create_loopback_gateway


@pytest.fixture
async def services(services):
    async with TestServer(LoopbackProviders().create_app()) as server:
        yield replace(services, model_gateway=create_loopback_gateway(server.port))


@pytest.mark.parametrize("key", ["sk-confidential-7f3a", "sk-invalid-confidential-7f3a"])
@pytest.mark.parametrize(
    ("provider", "model_id"),
    [("openai", OPENAI_MODEL_ID), ("anthropic", ANTHROPIC_MODEL_ID), ("google", GOOGLE_MODEL_ID)],
)
async def test_key_is_in_no_response_or_log(chat, caplog, provider, model_id, key):
    with caplog.at_level(logging.INFO), capture_logs() as log_entries:
        responses = [
            await put_provider_key(chat.client, provider, key=key),
            await chat.post_prompt(model_ids=[model_id]),
            await chat.client.post(f"/provider-keys/{provider}/test"),
            await chat.client.get("/providers"),
            await chat.client.get(f"/conversations/{chat.id}/messages"),
        ]

    response_texts = [response.raise_for_status().text for response in responses]
    assert log_entries
    assert "confidential" not in repr([response_texts, log_entries, caplog.text])
