"""Several API processes, shutdown and database outages. A second application is a process here."""

import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

import psycopg
import pytest
from sqlalchemy import event, update

from branchlight.app import create_app
from branchlight.replies import runner, tasks
from branchlight.replies.models import ReplyAttemptRow
from branchlight.replies.subscriptions import subscribe_to_replies
from branchlight.replies.tasks import fail_stalled_replies
from test.fakes.scripts import ReplyScript
from test.support.chat import Chat
from test.support.clients import create_client
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, list_ledger_deltas, wait_for_attempt
from test.support.waiting import wait_until


@pytest.fixture
def start_other_process(settings, services, chat):
    """Yield `chat` as another process serves it. Leaving the block shuts that process down."""

    @asynccontextmanager
    async def start_process(**setting_overrides):
        app = create_app(settings.model_copy(update=setting_overrides), services)
        async with create_client(app) as client, app.router.lifespan_context(app):
            client.headers = chat.client.headers
            other_chat = Chat(client)
            other_chat.id = chat.id
            yield other_chat

    return start_process


@pytest.fixture
def provider_resume(fake_gateway):
    return fake_gateway.pause_after(2, text="a b c d")


@pytest.fixture
async def running(chat, context, provider_resume):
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
    monkeypatch.setattr(tasks, "HEARTBEAT_RENEWAL_SECONDS", 0)
    await is_blocked.wait()
    await expire_heartbeat(context, running.reply_id)
    return running


async def expire_heartbeat(context, attempt_id):
    async with context.session_factory.begin() as session:
        await session.execute(
            update(ReplyAttemptRow)
            .filter_by(id=attempt_id)
            .values(heartbeat_at=ReplyAttemptRow.heartbeat_at - timedelta(hours=1))
        )


@asynccontextmanager
async def disconnect_database(context):
    """Refuse connections inside the block. Yield the list of refused attempts."""
    refusals = []

    def refuse_connection(*arguments):
        refusals.append(arguments)
        raise psycopg.OperationalError("connection refused")

    event.listen(context.engine.sync_engine, "do_connect", refuse_connection)
    await context.engine.dispose()
    yield refusals
    event.remove(context.engine.sync_engine, "do_connect", refuse_connection)


async def test_another_process_resumes_a_reply(running, provider_resume, start_other_process):
    async with start_other_process() as other_chat:
        resumed = asyncio.create_task(other_chat.resume_replies(running.reply_id))
        await other_chat.get_tree()
        provider_resume.set()

        assert (await resumed).get_text() == "a b c d"
        assert (await resumed).reply == (await running.task).reply


async def test_another_process_signals_reasoning(chat, context, user_id, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(reasoning_token_count=1, pause_after=0))
    reply_id = (await chat.start_prompt()).reply_id
    await wait_for_attempt(context, id=reply_id, is_reasoning=True)

    async with context.session_factory() as session:
        [subscription] = await subscribe_to_replies(
            session, runner.ReplyRunner(context), user_id=user_id, message_ids=[UUID(reply_id)]
        )

    assert [event.name for event in subscription.read_events()] == ["reasoning"]


async def test_another_process_stops_a_reply(running, start_other_process):
    async with start_other_process() as other_chat:
        await other_chat.cancel_reply(running.reply_id)

    reply = (await running.task).reply
    assert (reply["status"], reply["content"]) == ("cancelled", "a b")


async def test_shutdown_lets_a_running_reply_finish(chat, fake_gateway, start_other_process):
    fake_gateway.enqueue_script(ReplyScript(text=" word" * 50, token_interval_seconds=0.02))

    async with start_other_process(shutdown_grace_seconds=120) as other_chat:
        running = await other_chat.start_prompt()

    assert (await chat.find_message(running.reply_id))["status"] == "complete"


@pytest.mark.usefixtures("provider_resume")
async def test_reply_that_outlasts_the_shutdown_is_refunded(chat, context, start_other_process):
    async with start_other_process(shutdown_grace_seconds=0) as other_chat:
        running = await other_chat.start_prompt()
        await wait_for_attempt(context, id=running.reply_id, checkpoint_text="a b")

    reply = await chat.find_message(running.reply_id)
    assert (reply["errorCode"], reply["content"]) == ("reply_interrupted", "a b")
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_stalled_reply_fails_with_its_checkpointed_text(chat, context, stalled):
    await fail_stalled_replies(context)

    reply = await chat.find_message(stalled.reply_id)
    assert (reply["errorCode"], reply["content"]) == ("reply_interrupted", "a b")


async def test_stalled_reply_is_refunded_once(context, stalled):
    await asyncio.gather(fail_stalled_replies(context), fail_stalled_replies(context))

    assert await list_ledger_deltas(context, attempt_id=stalled.reply_id) == [-2, 2]


async def test_late_result_does_not_overwrite_a_retry(
    chat, context, fake_gateway, provider_resume, stalled
):
    await fail_stalled_replies(context)
    fake_gateway.reply_with("Retried")
    retried = (await chat.retry_reply({"id": stalled.reply_id})).reply

    provider_resume.set()
    await stalled.task

    assert (await chat.find_message(stalled.reply_id))["content"] == "Retried"
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - retried["creditsCharged"]


async def test_process_stops_a_reply_that_was_failed_as_stalled(context, stalled, monkeypatch):
    await fail_stalled_replies(context)

    monkeypatch.undo()

    assert (await stalled.task).reply["errorCode"] == "reply_interrupted"


async def test_reply_whose_process_renews_an_expired_heartbeat_continues(chat, context, running):
    await expire_heartbeat(context, running.reply_id)

    await fail_stalled_replies(context)

    assert (await chat.find_message(running.reply_id))["status"] == "streaming"


async def test_reply_that_ends_during_a_database_outage_settles_later(
    context, running, provider_resume
):
    async with disconnect_database(context) as refusals:
        provider_resume.set()
        await wait_until(lambda: len(refusals) >= 4)

    reply = (await running.task).reply
    assert (reply["status"], reply["content"]) == ("complete", "a b c d")


async def test_lost_commit_acknowledgement_does_not_charge_twice(
    chat, context, running, provider_resume, monkeypatch
):
    def commit_and_fail(connection):
        connection.commit()
        monkeypatch.undo()
        raise psycopg.OperationalError("connection lost")

    monkeypatch.setattr(context.engine.dialect, "do_commit", commit_and_fail)
    provider_resume.set()

    reply = (await running.task).reply
    assert reply["status"] == "complete"
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - reply["creditsCharged"]
