import asyncio
from unittest.mock import AsyncMock

import pytest

from branchlight.provider_keys import key_checks
from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.service import list_provider_keys, load_active_keys, set_key_status
from branchlight.providers.gateway import FailureKind, GatewayError
from test.support.provider_keys import (
    USER_API_KEY,
    get_provider,
    get_provider_key,
    put_provider_key,
)


async def run_key_test(client):
    return (await client.post("/provider-keys/openai/test")).raise_for_status().json()["outcome"]


async def test_saved_key_is_returned_only_as_its_last_four_characters(api_client):
    saved_key = (await put_provider_key(api_client)).json()

    assert await get_provider_key(api_client) == saved_key
    assert saved_key == {
        "id": saved_key["id"],
        "provider": "openai",
        "last4": "7f3a",
        "status": "untested",
        "useKey": True,
    }


async def test_key_is_stored_encrypted(api_client, session, user_id):
    await put_provider_key(api_client)

    [row] = await list_provider_keys(session, user_id=user_id)

    assert USER_API_KEY.encode() not in row.encrypted_key


async def test_whitespace_around_a_pasted_key_is_removed(api_client, context, session, user_id):
    await put_provider_key(api_client, key=f" {USER_API_KEY}\n")

    active_keys = await load_active_keys(session, user_id=user_id, cipher=context.key_cipher)

    assert active_keys["openai"].api_key.get_secret_value() == USER_API_KEY


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": "sk-secret with-space"},
        {"key": "sk-secret\r\nHost:other"},
        {"key": "sk-secret…"},
        {"key": "sk-secret" * 200},
        {"key": ["sk-secret"]},
        {"useKey": "perhaps"},
    ],
)
async def test_validation_error_does_not_quote_the_key(api_client, overrides):
    response = await put_provider_key(api_client, **overrides)

    assert response.status_code == 422
    assert "secret" not in response.text


async def test_unknown_provider_is_not_found(api_client):
    assert (await put_provider_key(api_client, "unknown")).status_code == 404


async def test_key_is_not_listed_for_another_user(api_client, other_api_client):
    await put_provider_key(api_client)

    assert await get_provider_key(other_api_client) is None


async def test_switching_to_credits_keeps_the_key_inactive(api_client, context, session, user_id):
    await put_provider_key(api_client)

    await api_client.patch("/provider-keys/openai", json={"useKey": False})

    assert (await get_provider_key(api_client))["useKey"] is False
    assert await load_active_keys(session, user_id=user_id, cipher=context.key_cipher) == {}


async def test_deleted_key_is_gone(api_client):
    await put_provider_key(api_client)

    await api_client.delete("/provider-keys/openai")

    assert await get_provider_key(api_client) is None


@pytest.mark.parametrize(
    ("key", "expected_outcome", "expected_status"),
    [
        (USER_API_KEY, "accepted", "valid"),
        ("sk-invalid-0000", "rejected", "invalid"),
        ("sk-quota-0000", "quota_exhausted", "valid"),
    ],
)
async def test_key_test_stores_the_status_of_its_outcome(
    api_client, key, expected_outcome, expected_status
):
    await put_provider_key(api_client, key=key)

    assert await run_key_test(api_client) == expected_outcome
    assert (await get_provider_key(api_client))["status"] == expected_status


@pytest.mark.parametrize(
    ("failure_kind", "expected_outcome"),
    [(FailureKind.BUSY, "provider_busy"), (FailureKind.PROVIDER_ERROR, "inconclusive")],
)
async def test_provider_fault_leaves_the_status_unchanged(
    api_client, fake_gateway, failure_kind, expected_outcome
):
    await put_provider_key(api_client, shouldTest=True)
    fake_gateway.check_key = AsyncMock(side_effect=GatewayError(failure_kind, "status 503"))

    assert await run_key_test(api_client) == expected_outcome
    assert (await get_provider_key(api_client))["status"] == "valid"


async def test_check_of_a_stalled_provider_is_inconclusive(api_client, fake_gateway, monkeypatch):
    await put_provider_key(api_client)
    monkeypatch.setattr(key_checks, "KEY_CHECK_TIMEOUT_SECONDS", 0)
    fake_gateway.check_key = lambda _provider_id, _key: asyncio.Event().wait()

    assert await run_key_test(api_client) == "inconclusive"


async def test_rejected_replacement_leaves_the_working_key(api_client):
    working_key = (await put_provider_key(api_client, shouldTest=True)).json()

    response = await put_provider_key(api_client, key="sk-invalid-0000", shouldTest=True)

    assert response.json()["code"] == "invalid_key"
    assert await get_provider_key(api_client) == working_key


async def test_late_rejection_does_not_mark_a_replacement_key(api_client, session):
    first_key = (await put_provider_key(api_client)).json()
    await put_provider_key(api_client, key="sk-replacement-1234")

    await set_key_status(session, key_id=first_key["id"], status=KeyStatus.INVALID)
    await session.commit()

    assert (await get_provider_key(api_client))["status"] == "untested"


async def test_provider_without_an_operator_key_does_not_accept_credits(api_client, fake_gateway):
    fake_gateway.operator_provider_ids.discard("openai")

    assert (await get_provider(api_client))["acceptsCredits"] is False
