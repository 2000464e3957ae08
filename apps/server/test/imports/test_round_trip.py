import json
import re

import pytest

from test.support.accounts import create_record
from test.support.attachments import upload_file
from test.support.chat import COMPARED_MODEL_IDS
from test.support.clients import get_json
from test.support.imports import get_active_path, get_only_tree, get_skip_counts

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def normalize_ids(document):
    """Replace each id with the index of its first occurrence."""
    indexes = {}
    text = UUID_PATTERN.sub(
        lambda match: str(indexes.setdefault(match[0], len(indexes))), json.dumps(document)
    )
    return json.loads(text)


def get_added_counts(job):
    return job["importedCount"], job["personaCount"], job["memoryCount"]


@pytest.fixture
async def document(api_client, chat, fake_gateway):
    """An export with a persona, memory, a comparison, a merge, an edit and a failed reply."""
    persona = await create_record(api_client, "/personas", name="Editor", instructions="Be brief.")
    chat.settings = {"personaId": persona["id"]}
    stream = await chat.send_prompt("Which tea?", model_ids=COMPARED_MODEL_IDS)
    answers = list(stream.replies_by_model_id.values())
    await chat.keep_answer(answers[1])
    await chat.merge_messages(*answers)
    fake_gateway.fail_after(token_count=1)
    await chat.send_prompt("Which coffee?", model_ids=[None])
    await create_record(api_client, "/memories", text="No milk", sourceConversationId=chat.id)
    return await get_json(api_client, "/me/export")


async def test_import_reproduces_the_exported_account(other_api_client, import_document, document):
    await import_document(document, client=other_api_client)

    assert normalize_ids(await get_json(other_api_client, "/me/export")) == normalize_ids(document)


async def test_order_of_keys_does_not_matter(other_api_client, import_document, document):
    await import_document(json.dumps(document, sort_keys=True).encode(), client=other_api_client)

    assert normalize_ids(await get_json(other_api_client, "/me/export")) == normalize_ids(document)


async def test_import_into_the_exported_account_adds_nothing(import_document, document):
    job = await import_document(document)

    assert get_added_counts(job) == (0, 0, 0)


async def test_second_import_adds_nothing(other_api_client, import_document, document):
    jobs = [await import_document(document, client=other_api_client) for _ in range(2)]

    assert list(map(get_added_counts, jobs)) == [(1, 1, 1), (0, 0, 0)]


async def test_deleted_chat_is_restored_with_its_persona(
    api_client, chat, import_document, document
):
    await api_client.delete(f"/conversations/{chat.id}")

    job = await import_document(document)

    assert get_added_counts(job) == (1, 0, 0)
    assert (await get_only_tree(api_client))["conversation"]["personaName"] == "Editor"


async def test_attachment_becomes_a_placeholder(
    api_client, other_api_client, chat, import_document
):
    file = await upload_file(api_client)
    await chat.send_prompt("Read this", files=[file])

    job = await import_document(await get_json(api_client, "/me/export"), client=other_api_client)

    prompt, _ = get_active_path(await get_only_tree(other_api_client))
    assert prompt == f"[File not imported: {file['fileName']}]\n\nRead this"
    assert job["placeholderCount"] == 1


async def test_reply_exported_while_streaming_is_stopped(
    other_api_client, import_document, document
):
    document["conversations"][0]["messages"][-1]["status"] = "streaming"

    await import_document(document, client=other_api_client)

    statuses = {message["status"] for message in (await get_only_tree(other_api_client))["items"]}
    assert statuses == {"complete", "cancelled"}


@pytest.mark.parametrize(
    ("list_name", "index", "changes"),
    [
        ("messages", -1, {"parentId": "unknown"}),
        ("messages", -1, {"parentId": None}),
        ("messages", -1, {"branchId": "unknown"}),
        ("messages", -1, {"tokensIn": 2**40}),
        ("branches", 0, {"isRoot": False}),
        ("branches", 1, {"isRoot": True}),
        ("compareGroups", 0, {"modelIds": []}),
        ("compareGroups", 0, {"keptMessageId": "unknown"}),
        ("mergeJobs", 0, {"resultMessageId": "unknown"}),
        ("mergeJobs", 0, {"excerpts": []}),
    ],
)
async def test_inconsistent_tree_is_skipped(
    other_api_client, import_document, document, list_name, index, changes
):
    document["conversations"][0][list_name][index].update(changes)

    job = await import_document(document, client=other_api_client)

    assert (job["state"], get_skip_counts(job)) == ("done", {"malformed": 1})
