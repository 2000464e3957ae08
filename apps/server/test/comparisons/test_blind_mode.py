from test.support.catalog import CATALOG
from test.support.chat import COMPARED_MODEL_IDS, OPENAI_MODEL_ID

BLIND_LABELS = ["Answer A", "Answer B", "Answer C"]
MODEL_LABELS = [CATALOG.find_model(model_id).label for model_id in COMPARED_MODEL_IDS]


def list_column_labels(tree):
    labels_by_model_id = {message["modelId"]: message["modelLabel"] for message in tree["items"]}
    return [labels_by_model_id[model_id] for model_id in tree["compareGroups"][0]["modelIds"]]


def list_compare_branch_names(tree):
    return [branch["name"] for branch in tree["branches"] if branch["origin"] == "compare"]


async def test_blind_answers_and_branches_are_labelled_with_letters(chat):
    await chat.send_prompt(model_ids=COMPARED_MODEL_IDS, isBlind=True)

    tree = await chat.get_tree()
    assert list_column_labels(tree) == list_compare_branch_names(tree) == BLIND_LABELS


async def test_keep_reveals_the_models(chat):
    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS, isBlind=True)

    response = await chat.keep_answer(stream.replies_by_model_id[OPENAI_MODEL_ID])

    tree = await chat.get_tree()
    assert response.json()["isBlind"] is False
    assert list_column_labels(tree) == MODEL_LABELS
    assert list_compare_branch_names(tree) == MODEL_LABELS[1:]


async def test_retry_does_not_reveal_the_model(chat, fake_gateway):
    fake_gateway.fail_after(0, model_id=OPENAI_MODEL_ID)
    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS, isBlind=True)

    retried = await chat.retry_reply(stream.replies_by_model_id[OPENAI_MODEL_ID])

    assert retried.reply["modelLabel"] == "Answer A"


async def test_existing_comparison_can_be_made_blind(chat, group_path):
    await chat.client.patch(group_path, json={"isBlind": True})

    tree = await chat.get_tree()
    assert list_column_labels(tree) == sorted(list_compare_branch_names(tree)) == BLIND_LABELS


async def test_branch_that_the_user_renamed_keeps_its_name(chat, answers, group_path):
    await chat.client.patch(f"/branches/{answers[0]['branchId']}", json={"name": "Serverless"})

    await chat.client.patch(group_path, json={"isBlind": True})

    assert (await chat.get_branch(answers[0]))["name"] == "Serverless"
