"""Checkpoints and expired heartbeats. test/faults covers recovery with real processes."""

import asyncio
from uuid import UUID

import pytest

from branchlight.replies import runner
from branchlight.replies.models import ReplyAttemptRow
from branchlight.replies.subscriptions import subscribe_to_replies
from branchlight.replies.tasks import fail_stalled_replies
from test.fakes.scripts import ReplyScript
from test.support.heartbeats import expire_heartbeat
from test.support.replies import list_ledger_deltas, wait_for_attempt

pytestmark = pytest.mark.settings(reply_heartbeat_expiry_seconds=0.1)


@pytest.fixture
async def running(chat, context, fake_gateway):
    fake_gateway.pause_after(2, text="a b c d")
    running = await chat.start_prompt()
    await wait_for_attempt(context, id=running.reply_id, checkpoint_text="a b")
    return running


@pytest.fixture
async def stalled(running, context, monkeypatch):
    """A running reply whose process has not written a checkpoint for an hour."""
    is_blocked = asyncio.Event()

    async def skip_checkpoints(*_arguments, **_options):
        is_blocked.set()
        return set()

    monkeypatch.setattr(runner, "write_checkpoints", skip_checkpoints)
    await is_blocked.wait()
    await expire_heartbeat(context, ReplyAttemptRow, running.reply_id)
    return running


async def test_another_process_signals_reasoning(chat, context, user_id, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(reasoning_token_count=1, pause_after=0))
    reply_id = (await chat.start_prompt()).reply_id
    await wait_for_attempt(context, id=reply_id, is_reasoning=True)

    async with context.session_factory() as session:
        [subscription] = await subscribe_to_replies(
            session, runner.ReplyRunner(context), user_id=user_id, message_ids=[UUID(reply_id)]
        )

    assert [event.name for event in subscription.read_events()] == ["reasoning"]


async def test_stalled_reply_is_refunded_once(context, stalled):
    await asyncio.gather(fail_stalled_replies(context), fail_stalled_replies(context))

    assert await list_ledger_deltas(context, attempt_id=stalled.reply_id) == [-2, 2]


async def test_process_stops_a_reply_that_was_failed_as_stalled(context, stalled, monkeypatch):
    await fail_stalled_replies(context)

    monkeypatch.undo()

    assert (await stalled.task).reply["errorCode"] == "reply_interrupted"
