from test.faults.live_stream import resume_stream, start_stream
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE
from test.support.waiting import wait_until


async def test_other_process_resumes_a_running_reply(chat_on_other_api, stream, provider_resume):
    await stream.disconnect()

    resumed = resume_stream(chat_on_other_api, stream.reply_id)
    await resumed.wait_for_text("a b")
    provider_resume.set()

    reply = await resumed.wait_for_reply()
    assert (reply["status"], resumed.get_text()) == ("complete", "a b c d")


async def test_other_process_stops_a_running_reply(chat_on_other_api, fake_gateway, stream):
    resumed = resume_stream(chat_on_other_api, stream.reply_id)

    await chat_on_other_api.cancel_reply(stream.reply_id)

    reply = await stream.wait_for_reply()
    assert (reply["status"], reply["content"]) == ("cancelled", "a b")
    assert await resumed.wait_for_reply() == reply
    assert await wait_until(lambda: fake_gateway.calls[0].is_closed)


async def test_request_repeated_on_both_processes_is_answered_and_charged_once(
    chat, chat_on_other_api, fake_gateway, provider_resume
):
    request = chat.build_request()
    await chat_on_other_api.client.get("/health")

    streams = [start_stream(sender, request) for sender in [chat, chat_on_other_api] * 3]
    for stream in streams:
        await stream.wait_for_text("a b")
    provider_resume.set()

    first_reply, *other_replies = [await stream.wait_for_reply() for stream in streams]
    assert other_replies == [first_reply] * 5
    assert len(fake_gateway.calls) == 1
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - first_reply["creditsCharged"]
