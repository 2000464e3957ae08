from http import HTTPStatus

import pytest

from branchlight.search import service
from branchlight.search.models import SearchDocumentRow
from branchlight.search.tasks import MAX_INDEXED_BYTES, index_search_documents
from branchlight.search.terms import MAX_QUERY_LENGTH
from test.support.catalog import CATALOG
from test.support.chat import COMPARED_MODEL_IDS
from test.support.clients import get_json


def list_message_ids(results):
    return [result["messageId"] for result in results]


async def test_result_on_an_inactive_branch_names_that_branch(conversation, search_messages):
    await conversation.add_messages("Pick a database", "Postgres")
    message = await conversation.add_messages(
        "Alternatives", "Try DynamoDB", parent="Pick a database"
    )
    await conversation.add_messages("Continue", parent="Postgres")

    [result] = await search_messages("dynamodb")

    assert result["messageId"] == str(message.id)
    assert (result["conversationTitle"], result["branchName"]) == (
        "Pick a database",
        "Alternatives",
    )


async def test_generated_reply_is_found(chat, fake_gateway, search_messages):
    fake_gateway.reply_with("Choose Lisbon")
    stream = await chat.send_prompt()

    assert list_message_ids(await search_messages("lisbon")) == [stream.reply["id"]]


async def test_retry_replaces_the_searchable_text(chat, context, fake_gateway, search_messages):
    fake_gateway.fail_after(3)
    failed = await chat.send_prompt("?")
    await index_search_documents(context)
    fake_gateway.reply_with("Porto")

    await chat.retry_reply(failed.reply)

    assert list_message_ids(await search_messages("porto")) == [failed.reply["id"]]
    assert await search_messages(failed.get_text()) == []


async def test_blind_comparison_reveals_no_model(chat, fake_gateway, search_messages):
    for model_id in COMPARED_MODEL_IDS:
        fake_gateway.reply_with("Choose Lisbon", model_id=model_id)
    await chat.send_prompt(model_ids=COMPARED_MODEL_IDS, isBlind=True)

    results = await search_messages("lisbon")

    assert {result["modelLabel"] for result in results} == {"Answer A", "Answer B", "Answer C"}
    for model in map(CATALOG.find_model, COMPARED_MODEL_IDS):
        assert not any(name in str(results) for name in (model.id, model.label, model.provider))


async def test_other_users_messages_are_not_found(context, conversation, other_api_client):
    await conversation.add_messages("confidential plan")
    await index_search_documents(context)
    await conversation.add_messages("confidential budget")

    assert (await get_json(other_api_client, "/search", query="confidential"))["items"] == []


async def test_deleted_conversation_is_not_found(api_client, conversation, search_messages):
    await conversation.add_messages("Lisbon")

    await api_client.delete(conversation.path)

    assert await search_messages("lisbon") == []


async def test_deleting_a_branch_deletes_its_documents(api_client, conversation, session):
    await conversation.add_messages("City", "Porto")
    message = await conversation.add_messages("Lisbon", parent="City")

    await api_client.delete(conversation.get_branch_path("Lisbon"))

    assert await session.get(SearchDocumentRow, message.id) is None


async def test_background_task_indexes_a_new_message(context, conversation, session):
    message = await conversation.add_messages("Lisbon")

    await index_search_documents(context)

    assert (await session.get(SearchDocumentRow, message.id)).is_indexed


async def test_message_too_long_for_the_index_is_found(conversation, search_messages):
    content = " ".join(map(str, range(MAX_INDEXED_BYTES))) + " Lisbon"
    message = await conversation.add_messages(content)

    assert list_message_ids(await search_messages("lisbon")) == [str(message.id)]


@pytest.mark.parametrize("recent_document_count", [5, 500])
async def test_pages_list_each_match_once_newest_first(
    api_client, context, conversation, monkeypatch, recent_document_count
):
    monkeypatch.setattr(service, "RECENT_DOCUMENT_COUNT", recent_document_count)
    contents = [f"option {index}" for index in range(service.PAGE_SIZE * 2)]
    await conversation.add_messages(*contents[:30])
    await index_search_documents(context)
    await conversation.add_messages(*contents[30:])

    first_page = await get_json(api_client, "/search", query="option")
    last_page = await get_json(
        api_client, "/search", query="option", cursor=first_page["nextCursor"]
    )

    expected_ids = [conversation.get_message_id(content) for content in reversed(contents)]
    assert list_message_ids(first_page["items"] + last_page["items"]) == expected_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["", "  ", "\u0301"])
async def test_query_without_terms_finds_nothing(api_client, conversation, query):
    await conversation.add_messages("Lisbon")

    assert (await get_json(api_client, "/search", query=query))["items"] == []


async def test_query_over_the_limit_is_refused(api_client):
    response = await api_client.get("/search", params={"query": "a" * (MAX_QUERY_LENGTH + 1)})

    assert response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY
