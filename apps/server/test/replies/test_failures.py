import pytest

from branchlight.providers.gateway import FailureKind, TextDelta
from test.fakes.scripts import ReplyScript
from test.support.chat import ANTHROPIC_MODEL_ID, create_id
from test.support.conversations import list_contents
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, set_credit_balance


@pytest.fixture
async def failed_reply(chat, fake_gateway):
    fake_gateway.fail_after(2)
    return (await chat.send_prompt()).reply


@pytest.mark.parametrize(
    ("script", "expected_code"),
    [
        (ReplyScript(failure=FailureKind.BUSY), "model_busy"),
        (ReplyScript(failure=FailureKind.CONTEXT_OVERFLOW), "context_too_long"),
        (ReplyScript(failure=FailureKind.REFUSED), "content_refused"),
        (ReplyScript(failure=FailureKind.PROVIDER_ERROR), "provider_error"),
        (ReplyScript(text="", finish_reason="refusal"), "content_refused"),
        (ReplyScript(text="", finish_reason="length", reasoning_token_count=9), "empty_reply"),
        (ReplyScript(text="\n"), "empty_reply"),
    ],
)
async def test_failure_is_reported_and_stored_with_its_code(
    chat, fake_gateway, script, expected_code
):
    fake_gateway.enqueue_script(script)

    [error] = (await chat.send_prompt()).list_data("error")

    assert error["code"] == error["reply"]["errorCode"] == expected_code


async def test_failed_reply_keeps_its_partial_text(chat, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(text="a b c", failure=FailureKind.BUSY, fail_after=2))

    assert (await chat.send_prompt()).reply["content"] == "a b"


async def test_refusal_with_text_is_complete(chat, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(text="I can't.", finish_reason="refusal"))

    reply = (await chat.send_prompt()).reply

    assert (reply["status"], reply["finishReason"]) == ("complete", "refusal")


async def test_stream_that_ends_before_its_final_event_fails(chat, fake_gateway):
    async def stream_without_finish(_request, _key):
        yield TextDelta("Partial")

    fake_gateway.stream = stream_without_finish

    assert (await chat.send_prompt()).reply["errorCode"] == "provider_error"
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_defect_in_an_adapter_fails_the_reply(chat, fake_gateway):
    async def stream_with_defect(_request, _key):
        yield TextDelta("Partial")
        raise KeyError("usage")

    fake_gateway.stream = stream_with_defect

    assert (await chat.send_prompt()).reply["errorCode"] == "internal_error"


async def test_characters_that_postgresql_cannot_store_are_replaced(chat, fake_gateway):
    fake_gateway.reply_with("a\x00 b\ud83d")

    assert (await chat.send_prompt()).reply["content"] == "a\ufffd b\ufffd"


@pytest.mark.settings(reply_timeout_seconds=0.2)
@pytest.mark.parametrize("token_count", [0, 3])
async def test_stalled_reply_times_out_and_closes_the_provider_stream(
    chat, fake_gateway, token_count
):
    fake_gateway.pause_after(token_count)

    assert (await chat.send_prompt()).reply["errorCode"] == "model_timeout"
    assert fake_gateway.calls[0].is_closed


@pytest.mark.settings(reply_timeout_seconds=2)
async def test_reasoning_for_twice_the_timeout_completes(chat, fake_gateway):
    script = ReplyScript(text="Answer", reasoning_token_count=80, token_interval_seconds=0.05)
    fake_gateway.enqueue_script(script)

    assert (await chat.send_prompt()).reply["status"] == "complete"


async def test_five_failures_and_a_success_leave_one_reply(chat, fake_gateway, failed_reply):
    for _ in range(4):
        fake_gateway.fail_after(2)
        await chat.retry_reply(failed_reply)
    fake_gateway.reply_with("Answer")

    reply = (await chat.retry_reply(failed_reply)).reply

    tree = await chat.get_tree()
    assert (list_contents(tree), len(tree["branches"])) == (["Hello", "Answer"], 1)
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - reply["creditsCharged"]


async def test_retry_can_change_the_model(chat, failed_reply):
    reply = (await chat.retry_reply(failed_reply, modelId=ANTHROPIC_MODEL_ID)).reply

    assert (reply["id"], reply["modelId"]) == (failed_reply["id"], ANTHROPIC_MODEL_ID)


async def test_repeated_retry_does_not_call_the_provider_again(chat, fake_gateway, failed_reply):
    attempt_id = create_id()
    reply = (await chat.retry_reply(failed_reply, attemptId=attempt_id)).reply

    assert (await chat.retry_reply(failed_reply, attemptId=attempt_id)).reply == reply
    assert len(fake_gateway.calls) == 2


async def test_complete_reply_cannot_be_retried(chat):
    reply = (await chat.send_prompt()).reply

    assert (await chat.post_retry(reply)).status_code == 409


async def test_refused_retry_leaves_the_reply_unchanged(chat, context, user_id, failed_reply):
    await set_credit_balance(context, user_id, 0)

    assert (await chat.post_retry(failed_reply)).status_code == 402
    assert await chat.find_message(failed_reply["id"]) == failed_reply
