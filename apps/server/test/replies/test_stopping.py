import pytest

from test.support.conversations import list_contents
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, list_ledger_deltas, wait_for_attempt

PARTIAL_TEXT = " ab" * 100


@pytest.fixture
async def running(chat, context, fake_gateway):
    """A reply on a side branch that has stalled after 100 tokens."""
    fake_gateway.reply_with("Root answer")
    await chat.send_prompt("Root prompt")
    fake_gateway.pause_after(100, text=PARTIAL_TEXT * 5)
    running = await chat.start_prompt("abc" * 50)
    await wait_for_attempt(context, id=running.reply_id, checkpoint_text=PARTIAL_TEXT)
    return running


async def test_stop_keeps_the_text_and_ends_both_streams(chat, fake_gateway, running):
    reply = await chat.cancel_reply(running.reply_id)

    assert (reply["status"], reply["content"]) == ("cancelled", PARTIAL_TEXT)
    assert (await running.task).events[-1] == ("done", {"messageId": reply["id"], "message": reply})
    assert fake_gateway.calls[-1].is_closed


async def test_stop_charges_for_what_was_sent_and_received(chat, running):
    reply = await chat.cancel_reply(running.reply_id)

    assert (reply["tokensIn"], reply["tokensOut"], reply["creditsCharged"]) == (50, 100, 11)


async def test_stop_before_any_output_is_free(chat, fake_gateway):
    fake_gateway.pause_after(0)
    running = await chat.start_prompt()

    await chat.cancel_reply(running.reply_id)

    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_stop_before_the_generation_task_has_run_settles_the_reply(app, chat, monkeypatch):
    runner = app.state.reply_runner
    start_job = runner.start_job

    def start_and_stop_job(job):
        feed = start_job(job)
        runner.stop_attempt(job.attempt.id)
        return feed

    monkeypatch.setattr(runner, "start_job", start_and_stop_job)

    assert (await chat.send_prompt()).reply["status"] == "cancelled"


async def test_stop_leaves_a_finished_reply_unchanged(chat):
    reply = (await chat.send_prompt()).reply

    assert await chat.cancel_reply(reply["id"]) == reply


async def test_another_user_cannot_stop_a_reply(other_api_client, running):
    response = await other_api_client.post(f"/messages/{running.reply_id}/cancel")

    assert response.status_code == 404


async def test_branch_deleted_while_streaming_does_not_return(chat, running):
    await chat.delete_branch((await chat.find_message(running.reply_id))["branchId"])

    [error] = (await running.task).list_data("error")

    assert (error["code"], error["reply"]) == ("not_found", None)
    assert list_contents(await chat.get_tree()) == ["Root prompt", "Root answer"]


async def test_branch_deleted_while_streaming_settles_once(chat, context, running):
    await chat.delete_branch((await chat.find_message(running.reply_id))["branchId"])

    await running.task

    assert await list_ledger_deltas(context, attempt_id=running.reply_id) == [-2, -9]


@pytest.mark.parametrize("path", ["/conversations/{conversation_id}", "/me"])
async def test_deletion_of_the_chat_or_account_stops_the_reply(chat, context, running, path):
    (await chat.client.delete(path.format(conversation_id=chat.id))).raise_for_status()

    await running.task

    assert (await wait_for_attempt(context, id=running.reply_id)).state == "cancelled"
