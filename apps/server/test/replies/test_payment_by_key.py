import pytest

from branchlight.providers.gateway import FailureKind
from test.support.chat import ANTHROPIC_MODEL_ID, OPENAI_MODEL_ID
from test.support.provider_keys import USER_API_KEY, get_provider_key, put_provider_key
from test.support.replies import list_ledger_deltas, set_credit_balance


async def test_reply_on_the_users_key_is_free(chat, context, user_id, fake_gateway):
    await set_credit_balance(context, user_id, 0)
    await put_provider_key(chat.client)

    reply = (await chat.send_prompt()).reply

    assert fake_gateway.calls[0].key == USER_API_KEY
    assert (reply["finishReason"], reply["isKeyPaid"], reply["creditsCharged"]) == ("stop", True, 0)
    assert await list_ledger_deltas(context, attempt_id=reply["id"]) == []


async def test_key_that_is_switched_off_is_not_used(chat, fake_gateway):
    await put_provider_key(chat.client, useKey=False)

    await chat.send_prompt()

    assert fake_gateway.calls[0].key is None


async def test_key_pays_only_for_its_own_provider(chat, fake_gateway):
    await put_provider_key(chat.client)

    await chat.send_prompt(model_ids=[OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID])

    assert [call.key for call in fake_gateway.calls] == [USER_API_KEY, None]


async def test_estimate_on_the_users_key_is_zero(chat):
    await put_provider_key(chat.client)

    [item] = (await chat.estimate_cost())["items"]

    assert (item["isKeyPaid"], item["estimatedCredits"]) == (True, 0)


@pytest.mark.parametrize(
    ("failure", "expected_code", "is_key_invalid"),
    [
        (FailureKind.INVALID_KEY, "invalid_key", True),
        (FailureKind.QUOTA_EXHAUSTED, "quota_exhausted", False),
        (FailureKind.BUSY, "model_busy", False),
    ],
)
async def test_only_a_rejected_key_becomes_invalid(
    chat, fake_gateway, failure, expected_code, is_key_invalid
):
    await put_provider_key(chat.client)
    fake_gateway.fail_after(0, kind=failure)

    assert (await chat.send_prompt()).reply["errorCode"] == expected_code
    assert ((await get_provider_key(chat.client))["status"] == "invalid") is is_key_invalid


@pytest.mark.parametrize("failure", [FailureKind.INVALID_KEY, FailureKind.QUOTA_EXHAUSTED])
async def test_fault_in_the_operators_key_does_not_blame_the_user(chat, fake_gateway, failure):
    await put_provider_key(chat.client, useKey=False)
    fake_gateway.fail_after(0, kind=failure)

    assert (await chat.send_prompt()).reply["errorCode"] == "model_unavailable"
    assert (await get_provider_key(chat.client))["status"] != "invalid"


@pytest.fixture
async def rejected_reply(chat, fake_gateway):
    await put_provider_key(chat.client)
    fake_gateway.fail_after(0, kind=FailureKind.INVALID_KEY)
    return (await chat.send_prompt()).reply


async def test_invalid_key_does_not_fall_back_to_credits(chat, fake_gateway, rejected_reply):
    await chat.retry_reply(rejected_reply)

    assert [call.key for call in fake_gateway.calls] == [USER_API_KEY, USER_API_KEY]


async def test_invalid_key_that_completes_a_reply_becomes_valid(chat, rejected_reply):
    await chat.retry_reply(rejected_reply)

    assert (await get_provider_key(chat.client))["status"] == "valid"


async def test_retry_after_switching_to_credits_is_charged(chat, rejected_reply):
    await chat.client.patch("/provider-keys/openai", json={"useKey": False})

    reply = (await chat.retry_reply(rejected_reply)).reply

    assert not reply["isKeyPaid"]
    assert reply["creditsCharged"] > 0


@pytest.mark.usefixtures("rejected_reply")
async def test_auto_skips_the_provider_of_an_invalid_key(chat):
    assert (await chat.send_prompt(model_ids=[None])).reply["provider"] != "openai"


@pytest.mark.parametrize("model_id", [OPENAI_MODEL_ID, None])
async def test_request_without_any_key_is_refused(chat, fake_gateway, model_id):
    fake_gateway.operator_provider_ids.clear()

    assert (await chat.post_prompt(model_ids=[model_id])).json()["code"] == "key_required"
