from uuid import uuid4

import pytest

from branchlight.conversations.listing import PAGE_SIZE
from branchlight.personas.models import PersonaRow
from test.support.clients import get_json


async def create_titled_conversation(client, title):
    conversation_id = str(uuid4())
    await client.post("/conversations", json={"id": conversation_id})
    await client.patch(f"/conversations/{conversation_id}", json={"title": title})


async def list_titles(client, **query):
    return [item["title"] for item in (await get_json(client, "/conversations", **query))["items"]]


async def test_new_account_has_no_conversations(api_client):
    assert await get_json(api_client, "/conversations") == {"items": [], "nextCursor": None}


async def test_repeated_creation_makes_one_conversation_with_one_branch(api_client):
    body = {"id": str(uuid4())}

    await api_client.post("/conversations", json=body)
    await api_client.post("/conversations", json=body)

    [item] = (await get_json(api_client, "/conversations"))["items"]
    assert item["branchCount"] == 1


async def test_new_message_moves_its_conversation_to_the_top(api_client, conversation):
    await create_titled_conversation(api_client, "Newer")

    await conversation.add_messages("q3", parent="a2")

    assert await list_titles(api_client) == ["q1", "Newer"]


async def test_branch_switch_does_not_reorder_the_list(api_client, conversation):
    await create_titled_conversation(api_client, "Newer")

    await api_client.patch(
        conversation.path, json={"activeLeafId": conversation.get_message_id("a1")}
    )

    assert await list_titles(api_client) == ["Newer", "q1"]


async def test_second_page_continues_where_the_first_ends(api_client):
    for index in range(PAGE_SIZE + 2):
        await create_titled_conversation(api_client, str(index))

    cursor = (await get_json(api_client, "/conversations"))["nextCursor"]

    assert await list_titles(api_client, cursor=cursor) == ["1", "0"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [("LAUNCH", ["Launch email"]), ("%", ["100% done"]), ("_", ["user_id"]), ("'", [])],
)
async def test_title_filter_matches_text_ignoring_case(api_client, query, expected_titles):
    for title in ("Launch email", "100% done", "user_id"):
        await create_titled_conversation(api_client, title)

    assert await list_titles(api_client, query=query) == expected_titles


async def test_title_filter_needs_every_term(api_client):
    for title in ("Launch email", "Launch plan"):
        await create_titled_conversation(api_client, title)

    assert await list_titles(api_client, query="plan launch") == ["Launch plan"]


@pytest.mark.parametrize("query", ["NULL", '"', "{a,b}", "\\"])
async def test_title_filter_reads_array_syntax_as_text(api_client, query):
    for title in ("a b", f"About {query}"):
        await create_titled_conversation(api_client, title)

    assert await list_titles(api_client, query=query) == [f"About {query}"]


async def test_preview_shows_the_active_leaf(api_client, conversation):
    await conversation.add_messages("q3", "**Use Postgres.**", parent="a1")

    assert (await get_json(api_client, conversation.path))["preview"] == "Use Postgres."


async def test_preview_shows_the_prompt_of_a_reply_without_text(api_client, conversation):
    await conversation.add_messages("q3", "", parent="a2")

    assert (await get_json(api_client, conversation.path))["preview"] == "q3"


async def test_conversation_names_its_persona(api_client, session, user_id):
    persona = PersonaRow(id=uuid4(), user_id=user_id, name="Editor", instructions="Be brief.")
    session.add(persona)
    await session.commit()

    response = await api_client.post(
        "/conversations", json={"id": str(uuid4()), "personaId": str(persona.id)}
    )

    assert response.json()["personaName"] == "Editor"


async def test_only_a_deleted_conversation_is_missing(api_client):
    kept_id, deleted_id = str(uuid4()), str(uuid4())
    await api_client.post("/conversations", json={"id": kept_id})
    await api_client.post("/conversations", json={"id": deleted_id})
    await api_client.delete(f"/conversations/{deleted_id}")

    response = await api_client.post("/conversations/missing", json={"ids": [kept_id, deleted_id]})

    assert response.json() == {"ids": [deleted_id]}


async def test_conversation_of_another_user_is_missing(api_client, other_api_client):
    body = {"ids": [str(uuid4())]}
    await api_client.post("/conversations", json={"id": body["ids"][0]})

    response = await other_api_client.post("/conversations/missing", json=body)

    assert response.json() == body
