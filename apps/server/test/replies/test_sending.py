import asyncio
from uuid import UUID

import pytest

from branchlight.replies.schemas import MAX_PROMPT_LENGTH
from test.fakes.scripts import ReplyScript
from test.support.chat import COMPARED_MODEL_IDS, OPENAI_MODEL_ID, Chat, create_id
from test.support.clients import get_json
from test.support.conversations import get_message_pages, list_contents
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, set_credit_balance


async def test_reply_streams_between_a_start_and_a_done_event(chat, fake_gateway):
    fake_gateway.reply_with("one two three")

    stream = await chat.send_prompt()

    assert (stream.names[0], set(stream.names[1:-1]), stream.names[-1]) == (
        "start",
        {"token"},
        "done",
    )
    assert stream.get_text() == stream.reply["content"] == "one two three"


async def test_start_event_holds_what_was_stored(chat):
    stream = await chat.send_prompt("Plan a trip")

    prompt, reply = stream.start["messages"]
    assert (prompt["content"], reply["status"]) == ("Plan a trip", "streaming")
    assert stream.start["conversation"]["title"] == "Plan a trip"
    assert stream.start["conversation"]["activeLeafId"] == reply["id"]
    assert stream.start["branches"] == (await chat.get_tree())["branches"]


async def test_done_event_holds_the_stored_reply(chat):
    reply = (await chat.send_prompt()).reply

    assert reply == await chat.find_message(reply["id"])
    assert (reply["status"], reply["finishReason"]) == ("complete", "stop")


async def test_settled_reply_is_among_the_changes_since_the_start_event(chat):
    stream = await chat.send_prompt()

    revision = stream.start["conversation"]["revision"]
    [page] = await get_message_pages(chat.client, chat.id, sinceRevision=revision)

    assert page["items"] == [stream.reply]


async def test_reasoning_is_signalled_once_and_is_not_part_of_the_reply(chat, fake_gateway):
    resume = asyncio.Event()
    fake_gateway.enqueue_script(
        ReplyScript(text="Answer", reasoning_token_count=5, pause_after=0, resume=resume)
    )
    running = await chat.start_prompt()

    resume.set()
    stream = await running.task

    assert stream.names == ["start", "reasoning", "token", "done"]
    assert stream.reply["content"] == "Answer"


async def test_follow_up_continues_the_branch(chat):
    first = (await chat.send_prompt()).reply

    second = (await chat.send_prompt(parent=first)).reply

    assert second["branchId"] == first["branchId"]


async def test_prompt_under_a_continued_message_forks_and_changes_no_message(chat):
    fork = (await chat.send_prompt()).reply
    await chat.send_prompt("Original", parent=fork)
    original_messages = (await chat.get_tree())["items"]

    stream = await chat.send_prompt("Alternative", parent=fork)

    [branch] = stream.start["branches"]
    assert (branch["forkMessageId"], branch["name"]) == (fork["id"], "Alternative")
    assert (await chat.get_tree())["items"][:4] == original_messages


async def test_starts_branch_forks_at_a_leaf(chat):
    leaf = (await chat.send_prompt()).reply

    stream = await chat.send_prompt(parent=leaf, startsBranch=True)

    assert (await chat.get_branch(stream.reply))["forkMessageId"] == leaf["id"]


async def test_edit_of_the_first_prompt_is_a_branch_without_a_fork_message(chat):
    await chat.send_prompt("First")

    branch = await chat.get_branch((await chat.send_prompt("Edited")).reply)

    assert (branch["forkMessageId"], branch["isRoot"]) == (None, False)


async def test_regenerated_reply_is_a_sibling_of_the_original(chat):
    original = await chat.send_prompt()

    regenerated = (await chat.send_prompt(None, parent=original.prompt)).reply

    assert regenerated["parentId"] == original.prompt["id"]
    assert await chat.find_message(original.reply["id"]) == original.reply


async def test_twelve_branches_from_one_prompt_have_distinct_names(chat):
    prompt = (await chat.send_prompt("Compare the options " * 5)).prompt

    for _ in range(11):
        await chat.send_prompt(None, parent=prompt)

    assert len({branch["name"] for branch in (await chat.get_tree())["branches"]}) == 12


async def test_concurrent_replies_complete_each_in_its_own_chat(chat, fake_gateway):
    other_chat = Chat(chat.client)
    resume = fake_gateway.pause_after(1, text="Answer A")
    fake_gateway.reply_with("Answer B")
    running = await chat.start_prompt("A")

    await other_chat.send_prompt("B")
    resume.set()
    await running.task

    assert list_contents(await chat.get_tree()) == ["A", "Answer A"]
    assert list_contents(await other_chat.get_tree()) == ["B", "Answer B"]


async def test_repeated_request_replays_the_reply_without_a_second_charge(chat, fake_gateway):
    request = chat.build_request()

    streams = await asyncio.gather(*(chat.send_request(request) for _ in range(3)))
    streams.append(await chat.send_request(request))

    reply = streams[0].reply
    assert {stream.get_text() for stream in streams} == {reply["content"]}
    assert len(fake_gateway.calls) == 1
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - reply["creditsCharged"]


async def test_repeated_request_does_not_restore_a_deleted_branch(chat):
    await chat.send_prompt()
    request = chat.build_request("Edited")
    await chat.delete_branch((await chat.send_request(request)).reply["branchId"])

    response = await chat.post_request(request)

    assert response.status_code == 409
    assert len((await chat.get_tree())["items"]) == 2


async def test_id_of_another_message_is_refused(chat):
    reply = (await chat.send_prompt()).reply

    response = await chat.post_prompt(replies=[{"id": reply["id"], "modelId": OPENAI_MODEL_ID}])

    assert response.status_code == 409


async def test_concurrent_comparisons_that_share_reply_ids_conflict(
    chat, context, other_api_client
):
    other_user_id = UUID((await get_json(other_api_client, "/me"))["id"])
    await set_credit_balance(context, other_user_id, INITIAL_BALANCE)
    other_chat = Chat(other_api_client)
    request = chat.build_request(model_ids=COMPARED_MODEL_IDS)
    other_request = other_chat.build_request(replies=request["replies"][::-1])

    responses = await asyncio.gather(
        chat.post_request(request), other_chat.post_request(other_request)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_parent_in_another_conversation_is_not_found(chat):
    reply = (await chat.send_prompt()).reply

    assert (await Chat(chat.client).post_prompt(parent=reply)).status_code == 404


async def test_unknown_conversation_is_not_created_without_new_conversation(chat):
    assert (await chat.post_prompt(newConversation=None)).status_code == 404


async def test_only_a_prompt_can_be_answered_again(chat):
    reply = (await chat.send_prompt()).reply

    assert (await chat.post_prompt(None, parent=reply)).status_code == 422


@pytest.mark.parametrize(
    "options",
    [
        {"content": " \n"},
        {"content": "x" * (MAX_PROMPT_LENGTH + 1)},
        {"content": None},
        {"model_ids": []},
        {"model_ids": ["retired-model"]},
        {"replies": [{"id": create_id(), "modelId": OPENAI_MODEL_ID}] * 2},
    ],
)
async def test_invalid_request_is_refused_before_any_provider_call(chat, fake_gateway, options):
    response = await chat.post_prompt(**options)

    assert response.status_code == 422
    assert fake_gateway.calls == []


@pytest.mark.settings(max_concurrent_replies=1)
async def test_reply_over_the_concurrency_limit_is_refused(chat, fake_gateway):
    resume = fake_gateway.pause_after(0)
    running = await chat.start_prompt()

    refused_response = await chat.post_prompt()
    resume.set()
    await running.task

    assert (refused_response.status_code, refused_response.json()["code"]) == (
        429,
        "too_many_replies",
    )


@pytest.mark.settings(max_concurrent_replies=1)
async def test_finished_reply_does_not_count_towards_the_concurrency_limit(chat):
    await chat.send_prompt()

    assert (await chat.post_prompt()).status_code == 200
