"""Applies seeded random operations to one conversation, two at a time, and checks its tree."""

import asyncio
from functools import partial
from random import Random

import pytest

from test.support.chat import COMPARED_MODEL_IDS

STEP_COUNT = 30
CONCURRENT_OPERATION_COUNT = 2

# A concurrent operation can delete or change the target of another.
EXPECTED_STATUS_CODES = {200, 204, 404, 409}


def choose_operation(random, chat, tree):
    """Return a function that sends one request which is valid for `tree`."""
    messages = tree["items"]
    prompts = [message for message in messages if message["role"] == "user"]
    answers = [message for message in messages if message["compareGroupId"]]
    failures = [message for message in messages if message["status"] == "failed"]
    branches = [branch for branch in tree["branches"] if not branch["isRoot"]]
    content = random.choice(["Next", "Why?", "More", f"Busy /fail-once {COMPARED_MODEL_IDS[0]}"])
    merge_sources = [source | {"content": "Excerpt"} for source in random.choices(messages, k=3)]

    # Each operation with the records that it can be applied to.
    operations = [
        ([{"id": tree["activeLeafId"]}], lambda leaf: chat.post_prompt(content, parent=leaf)),
        (messages, lambda parent: chat.post_prompt(content, parent=parent)),
        (messages, lambda parent: chat.post_prompt(content, parent=parent, startsBranch=True)),
        (prompts, lambda edited: chat.post_prompt(content, parentId=edited["parentId"])),
        (prompts, lambda prompt: chat.post_prompt(None, parent=prompt)),
        (
            messages,
            lambda parent: chat.post_prompt(content, parent=parent, model_ids=COMPARED_MODEL_IDS),
        ),
        (
            prompts,
            lambda prompt: chat.post_prompt(None, parent=prompt, model_ids=COMPARED_MODEL_IDS),
        ),
        (answers, chat.keep_answer),
        (failures, chat.post_retry),
        ([merge_sources], lambda sources: chat.post_merge(*sources)),
        (branches, lambda branch: chat.client.delete(f"/branches/{branch['id']}")),
    ]
    targets, operation = random.choice([item for item in operations if item[0]])
    return partial(operation, random.choice(targets))


def assert_references_resolve(tree):
    message_ids = {message["id"] for message in tree["items"]}
    optional_references = [
        *(message["parentId"] for message in tree["items"]),
        *(branch["forkMessageId"] for branch in tree["branches"]),
        *(group["keptMessageId"] for group in tree["compareGroups"]),
        *(merge_job["resultMessageId"] for merge_job in tree["mergeJobs"]),
    ]
    assert tree["activeLeafId"] in message_ids
    assert set(optional_references) - {None} <= message_ids


def assert_each_branch_is_one_chain(tree):
    ids_by_position = {(item["branchId"], item["parentId"]): item["id"] for item in tree["items"]}
    assert len(ids_by_position) == len(tree["items"])
    for branch in tree["branches"]:
        message_id = ids_by_position.pop((branch["id"], branch["forkMessageId"]))
        while message_id is not None:
            message_id = ids_by_position.pop((branch["id"], message_id), None)
    assert ids_by_position == {}


def assert_finished_messages_are_unchanged(previous_tree, tree):
    previous_messages = {
        message["id"]: message
        for message in previous_tree["items"]
        if message["status"] == "complete"
    }
    for message in tree["items"]:
        if previous := previous_messages.get(message["id"]):
            assert (message["content"], message["parentId"]) == (
                previous["content"],
                previous["parentId"],
            )


@pytest.mark.parametrize("seed", range(4))
async def test_random_operations_keep_the_tree_consistent(chat, seed):
    random = Random(seed)
    await chat.send_prompt()
    tree = await chat.get_tree()

    for _ in range(STEP_COUNT):
        operations = [
            choose_operation(random, chat, tree) for _ in range(CONCURRENT_OPERATION_COUNT)
        ]
        responses = await asyncio.gather(*(operation() for operation in operations))
        previous_tree, tree = tree, await chat.get_tree()

        assert {response.status_code for response in responses} <= EXPECTED_STATUS_CODES
        assert_references_resolve(tree)
        assert_each_branch_is_one_chain(tree)
        assert_finished_messages_are_unchanged(previous_tree, tree)
