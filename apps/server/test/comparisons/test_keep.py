from test.support.chat import COMPARED_MODEL_IDS, OPENAI_MODEL_ID
from test.support.conversations import get_message_pages


async def test_kept_answer_ends_the_prompts_branch(chat, comparison, answers):
    response = await chat.keep_answer(answers[1])

    tree = await chat.get_tree()
    assert response.json()["keptMessageId"] == tree["activeLeafId"] == answers[1]["id"]
    assert (await chat.get_branch(answers[1]))["id"] == comparison.prompt["branchId"]
    assert [branch["origin"] for branch in tree["branches"]] == ["manual", "compare", "compare"]


async def test_keep_is_among_the_changes_since_the_previous_revision(chat, answers):
    revision = (await chat.get_tree())["revision"]

    await chat.keep_answer(answers[1])

    [page] = await get_message_pages(chat.client, chat.id, sinceRevision=revision)
    assert [message["id"] for message in page["items"] if message["kept"]] == [answers[1]["id"]]


async def test_keep_can_be_changed(chat, answers):
    await chat.keep_answer(answers[1])

    await chat.keep_answer(answers[0])

    tree = await chat.get_tree()
    kept_ids = [message["id"] for message in tree["items"] if message["kept"]]
    assert kept_ids == [tree["activeLeafId"]] == [answers[0]["id"]]


async def test_keep_moves_no_message_if_the_prompts_branch_continues(chat):
    prompt = (await chat.send_prompt()).prompt
    stream = await chat.send_prompt(None, parent=prompt, model_ids=COMPARED_MODEL_IDS)
    answer = stream.replies_by_model_id[OPENAI_MODEL_ID]

    await chat.keep_answer(answer)

    assert (await chat.get_branch(answer))["id"] == answer["branchId"]


async def test_follow_ups_of_the_kept_answer_move_with_it(chat, comparison, answers):
    follow_up = (await chat.send_prompt("Why?", parent=answers[0])).reply

    await chat.keep_answer(answers[0])

    assert (await chat.get_branch(follow_up))["id"] == comparison.prompt["branchId"]
    assert (await chat.get_tree())["activeLeafId"] == follow_up["id"]


async def test_incomplete_answer_cannot_be_kept(chat, fake_gateway):
    fake_gateway.fail_after(3, model_id=OPENAI_MODEL_ID)
    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS)

    response = await chat.keep_answer(stream.replies_by_model_id[OPENAI_MODEL_ID])

    assert (response.status_code, response.json()["code"]) == (409, "reply_not_complete")


async def test_reply_outside_a_comparison_cannot_be_kept(chat):
    reply = (await chat.send_prompt()).reply

    assert (await chat.keep_answer(reply)).status_code == 409
