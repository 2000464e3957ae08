from uuid import uuid4

import pytest

from branchlight.personas.models import PersonaRow
from test.support.clients import get_json


def build_persona(**fields):
    return {"id": str(uuid4()), "name": "Editor", "instructions": "Cut filler.", **fields}


async def create_persona(client, **fields):
    response = await client.post("/personas", json=build_persona(**fields))
    return response.raise_for_status().json()


async def list_names(client):
    return [persona["name"] for persona in (await get_json(client, "/personas"))["items"]]


async def test_personas_are_listed_newest_first(api_client):
    await create_persona(api_client, name="Editor")
    await create_persona(api_client, name="Researcher")

    assert await list_names(api_client) == ["Researcher", "Editor"]


async def test_list_omits_other_users_personas(api_client, other_api_client):
    await create_persona(other_api_client)

    assert await list_names(api_client) == []


async def test_repeated_creation_has_no_second_effect(api_client):
    persona = await create_persona(api_client, name="Editor")

    await create_persona(api_client, id=persona["id"], name="Changed")

    assert await list_names(api_client) == ["Editor"]


async def test_creation_with_another_users_id_is_not_found(api_client, other_api_client):
    persona = await create_persona(other_api_client)

    response = await api_client.post("/personas", json=build_persona(id=persona["id"]))

    assert response.status_code == 404


async def test_length_limits_count_an_emoji_as_one_character(api_client):
    await create_persona(api_client, name="🌿" * 40, instructions="🌿" * 2_000)

    assert await list_names(api_client) == ["🌿" * 40]


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"name": "a" * 41}, {"instructions": ""}, {"instructions": "a" * 2_001}],
)
async def test_blank_or_oversized_text_is_refused(api_client, fields):
    response = await api_client.post("/personas", json=build_persona(**fields))

    assert response.json()["code"] == "invalid_request"


async def test_default_model_outside_the_catalogue_is_refused(api_client):
    response = await api_client.post("/personas", json=build_persona(defaultModelId="unknown"))

    assert response.json()["code"] == "model_unavailable"


async def test_retired_default_model_is_listed_as_auto(api_client, session):
    persona = await create_persona(api_client)
    (await session.get(PersonaRow, persona["id"])).default_model_id = "retired"
    await session.commit()

    [listed_persona] = (await get_json(api_client, "/personas"))["items"]

    assert listed_persona["defaultModelId"] is None


async def test_edit_changes_only_the_given_fields(api_client, context):
    persona = await create_persona(api_client, defaultModelId=context.catalog.models[0].id)

    await api_client.patch(f"/personas/{persona['id']}", json={"name": "Critic"})

    assert (await get_json(api_client, "/personas"))["items"] == [{**persona, "name": "Critic"}]


async def test_null_clears_the_default_model(api_client, context):
    persona = await create_persona(api_client, defaultModelId=context.catalog.models[0].id)

    response = await api_client.patch(f"/personas/{persona['id']}", json={"defaultModelId": None})

    assert response.json()["defaultModelId"] is None


async def test_deleting_a_persona_leaves_its_conversations(api_client):
    persona = await create_persona(api_client)
    conversation_id = str(uuid4())
    await api_client.post(
        "/conversations", json={"id": conversation_id, "personaId": persona["id"]}
    )

    await api_client.delete(f"/personas/{persona['id']}")

    assert await list_names(api_client) == []
    assert (await get_json(api_client, f"/conversations/{conversation_id}"))["personaId"] is None
