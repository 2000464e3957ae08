import asyncio
import signal

import pytest

from branchlight.replies.tasks import fail_stalled_replies
from test.fakes.scripts import ReplyScript
from test.faults.background_work import start_recovery_worker
from test.support.credits import get_credit_balance
from test.support.processes import is_listening
from test.support.replies import INITIAL_BALANCE, list_ledger_deltas, wait_for_attempt
from test.support.waiting import wait_until


@pytest.fixture
def provider_resume(fake_gateway):
    """The tokens are slow, so that a process that did not wait for them would exit first."""
    script = ReplyScript(
        text="a b c d", pause_after=2, resume=asyncio.Event(), token_interval_seconds=0.5
    )
    fake_gateway.enqueue_script(script)
    return script.resume


async def test_reply_of_a_killed_process_fails_with_its_checkpoint_and_one_refund(
    cluster, api, context, chat_on_other_api, stream
):
    attempt = await wait_for_attempt(context, id=stream.reply_id, checkpoint_text="a b")

    await api.kill()
    for _ in range(2):
        start_recovery_worker(cluster, fail_stalled_replies)

    reply = (await chat_on_other_api.resume_replies(stream.reply_id)).reply
    assert (reply["errorCode"], reply["content"]) == ("reply_interrupted", "a b")
    deltas = await list_ledger_deltas(context, attempt_id=attempt.id)
    assert deltas == [-attempt.reserved_credits, attempt.reserved_credits]


async def test_process_that_was_suspended_does_not_overwrite_a_retry(
    cluster, api, chat_on_other_api, fake_gateway, stream, provider_resume
):
    api.send_signal(signal.SIGSTOP)
    worker = start_recovery_worker(cluster, fail_stalled_replies)
    failed_reply = (await chat_on_other_api.resume_replies(stream.reply_id)).reply
    await worker.kill()
    fake_gateway.reply_with("Retried")
    retried_reply = (await chat_on_other_api.retry_reply(failed_reply)).reply

    provider_resume.set()
    api.send_signal(signal.SIGCONT)

    assert await stream.wait_for_reply() == retried_reply
    expected_balance = INITIAL_BALANCE - retried_reply["creditsCharged"]
    assert await get_credit_balance(chat_on_other_api.client) == expected_balance


async def terminate_api(api):
    """Send SIGTERM, and wait until the process refuses new connections."""
    api.send_signal(signal.SIGTERM)
    await wait_until(lambda: not is_listening(api.port))


async def test_sigterm_lets_a_streaming_reply_finish(api, stream, provider_resume):
    await terminate_api(api)

    provider_resume.set()

    await api.wait_for_exit()
    reply = await stream.wait_for_reply()
    assert (reply["status"], stream.get_text()) == ("complete", "a b c d")


async def test_sigterm_lets_a_reply_without_a_client_finish(
    api, chat_on_other_api, stream, provider_resume
):
    await stream.disconnect()
    await terminate_api(api)

    provider_resume.set()

    await api.wait_for_exit()
    reply = await chat_on_other_api.find_message(stream.reply_id)
    assert (reply["status"], reply["content"]) == ("complete", "a b c d")


@pytest.mark.settings(shutdown_grace_seconds=0)
async def test_reply_that_outlasts_the_grace_period_is_refunded(api, chat_on_other_api, stream):
    await terminate_api(api)

    await api.wait_for_exit()
    reply = await chat_on_other_api.find_message(stream.reply_id)
    assert (reply["errorCode"], reply["content"]) == ("reply_interrupted", "a b")
    assert await get_credit_balance(chat_on_other_api.client) == INITIAL_BALANCE
