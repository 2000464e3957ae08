import pytest

from test.fakes.scripts import ReplyScript
from test.support.chat import (
    ANTHROPIC_MODEL_ID,
    COMPARED_MODEL_IDS,
    GOOGLE_MODEL_ID,
    OPENAI_MODEL_ID,
)

TWO_MODEL_IDS = [OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID]


async def test_each_answer_has_a_compare_branch_named_for_its_model(chat, comparison, answers):
    branches = [await chat.get_branch(answer) for answer in answers]

    assert [(branch["origin"], branch["forkMessageId"], branch["name"]) for branch in branches] == [
        ("compare", comparison.prompt["id"], answer["modelLabel"]) for answer in answers
    ]


async def test_active_leaf_is_the_prompt_until_keep(chat, comparison):
    assert (await chat.get_tree())["activeLeafId"] == comparison.prompt["id"]


async def test_undecided_comparison_is_stored_with_all_its_columns(chat, comparison, answers):
    tree = await chat.get_tree()

    assert tree["compareGroups"] == [comparison.start["compareGroup"]]
    assert tree["items"] == [comparison.prompt, *answers]


async def test_interleaved_columns_stay_distinct_live_and_when_resumed(chat, fake_gateway):
    expected_texts = [" A" * 20, " B" * 20]
    for model_id, text in zip(TWO_MODEL_IDS, expected_texts, strict=True):
        script = ReplyScript(text=text, token_interval_seconds=0.01)
        fake_gateway.enqueue_script(script, model_id=model_id)

    running = await chat.start_prompt(model_ids=TWO_MODEL_IDS)
    live_stream = await running.task
    resumed_stream = await chat.resume_replies(*running.reply_ids)

    assert [live_stream.get_text(model_id) for model_id in TWO_MODEL_IDS] == expected_texts
    assert [resumed_stream.get_text(model_id) for model_id in TWO_MODEL_IDS] == expected_texts


async def test_columns_fail_independently(chat, fake_gateway):
    fake_gateway.fail_after(0, model_id=ANTHROPIC_MODEL_ID)

    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS)

    statuses = [stream.replies_by_model_id[model_id]["status"] for model_id in COMPARED_MODEL_IDS]
    assert statuses == ["complete", "failed", "complete"]


async def test_columns_stop_independently(chat, fake_gateway):
    fake_gateway.pause_after(1, model_id=OPENAI_MODEL_ID)
    resume = fake_gateway.pause_after(1, model_id=ANTHROPIC_MODEL_ID)
    running = await chat.start_prompt(model_ids=TWO_MODEL_IDS)

    await chat.cancel_reply(running.reply_ids[0])
    resume.set()
    replies = (await running.task).replies_by_model_id

    assert [replies[model_id]["status"] for model_id in TWO_MODEL_IDS] == ["cancelled", "complete"]


async def test_retry_with_another_model_stays_in_its_column(chat, fake_gateway):
    fake_gateway.fail_after(0, model_id=OPENAI_MODEL_ID)
    failed = (await chat.send_prompt(model_ids=TWO_MODEL_IDS)).replies_by_model_id[OPENAI_MODEL_ID]

    stream = await chat.retry_reply(failed, modelId=GOOGLE_MODEL_ID)

    assert stream.start["compareGroup"]["modelIds"] == [GOOGLE_MODEL_ID, ANTHROPIC_MODEL_ID]
    assert (await chat.get_branch(failed))["name"] == stream.reply["modelLabel"]


async def test_retry_with_the_model_of_another_column_is_refused(chat, fake_gateway):
    fake_gateway.fail_after(0, model_id=OPENAI_MODEL_ID)
    failed = (await chat.send_prompt(model_ids=TWO_MODEL_IDS)).replies_by_model_id[OPENAI_MODEL_ID]

    response = await chat.post_retry(failed, modelId=ANTHROPIC_MODEL_ID)

    assert response.status_code == 422
    assert await chat.find_message(failed["id"]) == failed


@pytest.mark.parametrize(
    "model_ids",
    [[OPENAI_MODEL_ID] * 2, [None, None], [*COMPARED_MODEL_IDS, "gpt-6-luna", "claude-haiku-5-5"]],
)
async def test_comparison_requires_at_most_four_distinct_models(chat, fake_gateway, model_ids):
    response = await chat.post_prompt(model_ids=model_ids)

    assert response.status_code == 422
    assert fake_gateway.calls == []


async def test_comparison_of_an_answered_prompt_leaves_the_active_leaf(chat):
    original = await chat.send_prompt()

    await chat.send_prompt(None, parent=original.prompt, model_ids=TWO_MODEL_IDS)

    assert (await chat.get_tree())["activeLeafId"] == original.reply["id"]


async def test_retry_with_the_model_of_a_deleted_column_lists_it_once(chat, fake_gateway):
    fake_gateway.fail_after(0, model_id=OPENAI_MODEL_ID)
    replies = (await chat.send_prompt(model_ids=TWO_MODEL_IDS)).replies_by_model_id
    await chat.delete_branch(replies[ANTHROPIC_MODEL_ID]["branchId"])

    stream = await chat.retry_reply(replies[OPENAI_MODEL_ID], modelId=ANTHROPIC_MODEL_ID)

    assert stream.start["compareGroup"]["modelIds"] == [ANTHROPIC_MODEL_ID]
