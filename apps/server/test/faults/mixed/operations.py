"""What users do. Several operations can act on one chat at once, as two devices would."""

import asyncio

from test.faults.background_work import send_feedback
from test.faults.live_stream import start_stream
from test.support.attachments import upload_file
from test.support.chat import COMPARED_MODEL_IDS, create_id
from test.support.clients import get_json

SHORT_REPLY_TRIGGER = "/tokens 5@50"
# Lasts for several checkpoints.
LONG_REPLY_TRIGGER = "/tokens 12@8"
REPLY_TRIGGER_WEIGHTS = {
    SHORT_REPLY_TRIGGER: 70,
    LONG_REPLY_TRIGGER: 15,
    f"/reset {SHORT_REPLY_TRIGGER}": 4,
    f"/malformed {SHORT_REPLY_TRIGGER}": 4,
    f"/early-close {SHORT_REPLY_TRIGGER}": 2,
    "/rate-limit-once": 3,
    "/stall-midway": 2,
}


def _build_request(chat, random, *, model_count=1, trigger=None, **options):
    parents = chat.list_messages(role="assistant", status="complete")
    return chat.build_request(
        f"{create_id()} {trigger or choose_weighted(random, REPLY_TRIGGER_WEIGHTS)}",
        parent=random.choice(parents or [None]),
        model_ids=random.sample(COMPARED_MODEL_IDS, model_count),
        newConversation=None,
        **options,
    )


async def _stream_request(chat, request):
    stream = start_stream(chat, request)
    await stream.wait_for_end()
    chat.record_stream(stream)


async def send_prompt(_account, chat, random):
    await _stream_request(chat, _build_request(chat, random))


async def send_prompt_twice(_account, chat, random):
    request = _build_request(chat, random)
    await asyncio.gather(_stream_request(chat, request), _stream_request(chat, request))


async def send_file(_account, chat, random):
    attachment = await upload_file(chat.client, id=create_id())
    await _stream_request(chat, _build_request(chat, random, files=[attachment]))


async def compare_models(_account, chat, random):
    await _stream_request(chat, _build_request(chat, random, model_count=random.randint(2, 3)))


async def _start_reply_and_disconnect(chat, random):
    request = _build_request(chat, random, trigger=LONG_REPLY_TRIGGER)
    stream = start_stream(chat, request)
    while not await stream.wait_for_start():
        stream = start_stream(chat, request)
    await asyncio.sleep(random.uniform(0, 0.5))
    await stream.disconnect()
    chat.record_stream(stream)
    return request["replies"][0]["id"]


async def resume_reply(_account, chat, random):
    reply_id = await _start_reply_and_disconnect(chat, random)
    chat.record_stream(await chat.resume_replies(reply_id))


async def stop_reply(_account, chat, random):
    reply_id = await _start_reply_and_disconnect(chat, random)
    chat.record_messages([await chat.cancel_reply(reply_id)])


async def retry_reply(_account, chat, random):
    if failed_replies := chat.list_messages(status="failed"):
        chat.record_stream(await chat.retry_reply(random.choice(failed_replies)))
    else:
        await _stream_request(chat, _build_request(chat, random, trigger="/fail-once"))


async def keep_answer(account, chat, random):
    answers = [item for item in chat.list_messages(status="complete") if item["compareGroupId"]]
    if answers:
        (await chat.keep_answer(random.choice(answers))).raise_for_status()
    else:
        await compare_models(account, chat, random)


async def merge_replies(account, chat, random):
    replies = chat.list_messages(role="assistant", status="complete")
    if len(replies) >= 2:
        sources = random.sample(replies, 2)
        response = await chat.post_merge(*sources, instructions=LONG_REPLY_TRIGGER)
        reply_id = response.raise_for_status().json()["resultMessageId"]
        chat.record_stream(await chat.resume_replies(reply_id))
    else:
        await compare_models(account, chat, random)


async def read_chat(_account, chat, _random):
    chat.record_messages((await chat.get_tree())["items"])


async def list_chats(account, _chat, _random):
    await get_json(account.client, "/conversations")


async def rename_chat(account, chat, _random):
    edit = {"title": create_id()}
    (await account.client.patch(f"/conversations/{chat.id}", json=edit)).raise_for_status()


async def delete_branch(_account, chat, random):
    tree = await chat.get_tree()
    if branch_ids := [branch["id"] for branch in tree["branches"] if not branch["isRoot"]]:
        branch_id = random.choice(branch_ids)
        chat.deleted_message_ids |= {
            message["id"] for message in tree["items"] if message["branchId"] == branch_id
        }
        await chat.delete_branch(branch_id)


async def create_chat(account, _chat, _random):
    await account.create_chat()


async def replace_chat(account, chat, _random):
    await account.create_chat()
    account.chats = [item for item in account.chats if item is not chat]
    (await account.client.delete(f"/conversations/{chat.id}")).raise_for_status()


async def purchase_credits(account, _chat, _random):
    await account.purchase_credits()


async def submit_feedback(account, _chat, _random):
    await send_feedback(account.client)


OPERATION_WEIGHTS = {
    send_prompt: 22,
    read_chat: 13,
    list_chats: 10,
    rename_chat: 10,
    compare_models: 5,
    stop_reply: 5,
    keep_answer: 5,
    delete_branch: 5,
    resume_reply: 4,
    retry_reply: 4,
    send_prompt_twice: 4,
    merge_replies: 4,
    create_chat: 3,
    send_file: 2,
    purchase_credits: 2,
    replace_chat: 1,
    submit_feedback: 1,
}


def choose_weighted(random, weights):
    return random.choices(list(weights), list(weights.values()))[0]
