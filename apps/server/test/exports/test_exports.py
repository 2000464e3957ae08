from branchlight.exports.service import CONVERSATION_BATCH_SIZE
from test.support.accounts import create_record, populate_account
from test.support.clients import get_json
from test.support.provider_keys import USER_API_KEY


def list_ids(records):
    return [record["id"] for record in records]


async def test_empty_account_exports_a_versioned_document(api_client):
    assert await get_json(api_client, "/me/export") == {
        "format": "branchlight",
        "version": 1,
        "personas": [],
        "memories": [],
        "conversations": [],
    }


async def test_export_has_no_provider_key(api_client):
    await populate_account(api_client, text="Quarterly plan")

    text = (await api_client.get("/me/export")).text

    assert "Quarterly plan" in text
    assert USER_API_KEY not in text


async def test_account_export_has_every_chat_except_deleted_ones(api_client):
    deleted_chat, *chats = [
        await create_record(api_client, "/conversations")
        for _ in range(CONVERSATION_BATCH_SIZE + 2)
    ]
    await api_client.delete(f"/conversations/{deleted_chat['id']}")

    document = await get_json(api_client, "/me/export")

    assert list_ids(document["conversations"]) == list_ids(chats)


async def test_chat_export_has_only_its_own_persona_and_memory(api_client):
    await populate_account(api_client)
    persona = await create_record(api_client, "/personas", name="Editor", instructions="Be brief.")
    chat = await create_record(api_client, "/conversations", personaId=persona["id"])
    item = await create_record(api_client, "/memories", text="Tea", sourceConversationId=chat["id"])

    document = await get_json(api_client, f"/conversations/{chat['id']}/export")

    records = document["conversations"] + document["personas"] + document["memories"]
    assert list_ids(records) == list_ids([chat, persona, item])
