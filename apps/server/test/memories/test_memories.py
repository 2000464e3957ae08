from uuid import uuid4

import pytest

from branchlight.memories.models import MemoryItemRow
from branchlight.memories.service import MEMORY_PAGE_SIZE
from test.support.clients import get_json

EARLIER_TIME = "2025-03-01T09:00:00Z"
LATER_TIME = "2025-03-01T10:00:00Z"


def build_item(**fields):
    return {"id": str(uuid4()), "text": "Prefers metric units", **fields}


async def create_item(client, **fields):
    response = await client.post("/memories", json=build_item(**fields))
    return response.raise_for_status().json()


async def create_source(client, title="Sleep study"):
    conversation_id = str(uuid4())
    await client.post("/conversations", json={"id": conversation_id})
    await client.patch(f"/conversations/{conversation_id}", json={"title": title})
    return conversation_id


async def list_texts(client):
    return [item["text"] for item in (await get_json(client, "/memories"))["items"]]


async def test_item_saved_offline_is_ordered_by_when_it_was_saved(api_client):
    await create_item(api_client, text="Newer", updatedAt=LATER_TIME)
    await create_item(api_client, text="Older", updatedAt=EARLIER_TIME)

    assert await list_texts(api_client) == ["Newer", "Older"]


async def test_list_omits_other_users_items(api_client, other_api_client):
    await create_item(other_api_client)

    assert await list_texts(api_client) == []


async def test_cursor_continues_after_the_first_page(api_client, session, user_id):
    item_count = MEMORY_PAGE_SIZE + 1
    session.add_all(
        MemoryItemRow(id=uuid4(), user_id=user_id, text="Fact") for _ in range(item_count)
    )
    await session.commit()

    first_page = await get_json(api_client, "/memories")
    last_page = await get_json(api_client, "/memories", cursor=first_page["nextCursor"])

    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == item_count


async def test_repeated_creation_does_not_undo_an_edit(api_client):
    item = await create_item(api_client, text="Original")
    await api_client.patch(f"/memories/{item['id']}", json={"text": "Edited"})

    await create_item(api_client, id=item["id"], text="Original")

    assert await list_texts(api_client) == ["Edited"]


@pytest.mark.parametrize("text", [" \n", "a" * 501])
async def test_blank_or_oversized_text_is_refused(api_client, text):
    response = await api_client.post("/memories", json=build_item(text=text))

    assert response.json()["code"] == "invalid_request"


async def test_item_names_its_source_conversation(api_client):
    conversation_id = await create_source(api_client, title="Sleep study")

    item = await create_item(api_client, sourceConversationId=conversation_id)

    assert item["sourceConversationId"] == conversation_id
    assert item["sourceConversationTitle"] == "Sleep study"


async def test_item_outlives_its_source_conversation(api_client):
    conversation_id = await create_source(api_client)
    await create_item(api_client, sourceConversationId=conversation_id)

    await api_client.delete(f"/conversations/{conversation_id}")

    [item] = (await get_json(api_client, "/memories"))["items"]
    assert (item["sourceConversationId"], item["sourceConversationTitle"]) == (None, None)


async def test_item_is_saved_after_its_source_was_purged(api_client):
    await create_item(api_client, text="Fact", sourceConversationId=str(uuid4()))

    assert await list_texts(api_client) == ["Fact"]


async def test_another_users_conversation_is_refused_as_source(api_client, other_api_client):
    item = build_item(sourceConversationId=await create_source(other_api_client))

    response = await api_client.post("/memories", json=item)

    assert response.status_code == 404


async def test_later_edit_wins_when_the_earlier_one_arrives_last(api_client):
    path = f"/memories/{(await create_item(api_client))['id']}"

    await api_client.patch(path, json={"text": "Later", "updatedAt": LATER_TIME})
    await api_client.patch(path, json={"text": "Earlier", "updatedAt": EARLIER_TIME})

    assert await list_texts(api_client) == ["Later"]


async def test_edit_does_not_restore_a_deleted_item(api_client):
    item = await create_item(api_client)
    await api_client.post("/memories/delete", json={"ids": [item["id"]]})

    response = await api_client.patch(f"/memories/{item['id']}", json={"text": "Edited"})

    assert response.status_code == 404


async def test_deletion_keeps_unlisted_items_and_ignores_missing_ones(api_client):
    listed_item = await create_item(api_client, text="Listed")
    await create_item(api_client, text="Unlisted")

    await api_client.post("/memories/delete", json={"ids": [listed_item["id"], str(uuid4())]})

    assert await list_texts(api_client) == ["Unlisted"]


async def test_deletion_refuses_another_users_item(api_client, other_api_client):
    item = await create_item(other_api_client, text="Private")

    response = await api_client.post("/memories/delete", json={"ids": [item["id"]]})

    assert response.status_code == 404
    assert await list_texts(other_api_client) == ["Private"]
