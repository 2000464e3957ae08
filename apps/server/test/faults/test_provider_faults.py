import pytest

from test.support.chat import COMPARED_MODEL_IDS
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE


@pytest.mark.parametrize(
    ("trigger", "expected_code"),
    [
        ("/reset", "provider_error"),
        ("/malformed", "provider_error"),
        pytest.param(
            "/stall-midway", "model_timeout", marks=pytest.mark.settings(reply_timeout_seconds=1)
        ),
    ],
)
async def test_broken_stream_of_each_provider_fails_and_is_refunded(chat, trigger, expected_code):
    stream = await chat.send_prompt(trigger, model_ids=COMPARED_MODEL_IDS)

    assert [error["code"] for error in stream.list_data("error")] == [expected_code] * 3
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_each_provider_is_usable_after_it_has_reset_a_connection(chat):
    await chat.send_prompt("/reset", model_ids=COMPARED_MODEL_IDS)

    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS)

    assert [reply["status"] for reply in stream.replies_by_model_id.values()] == ["complete"] * 3
