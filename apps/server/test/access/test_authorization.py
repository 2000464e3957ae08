import pytest

from test.access.operations import OPERATIONS
from test.support.accounts import populate_account
from test.support.chat import create_id

PUBLIC_OPERATION_NAMES = {"get_health", "sign_in"}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if item.name not in PUBLIC_OPERATION_NAMES]
FIELDS = [(operation, field) for operation in OPERATIONS for field in operation.fields]
REFERENCE_FIELDS = [
    (operation, field)
    for operation, field in FIELDS
    # That operation lists another user's id as missing, which test_listing.py checks.
    if field.is_reference and operation.name != "list_missing_conversations"
]
NEW_ID_FIELDS = [(operation, field) for operation, field in FIELDS if field.is_new_id]
PRIVATE_TEXT = "Confidential"


@pytest.fixture
async def own_ids(api_client):
    return await populate_account(api_client)


@pytest.fixture
async def foreign_ids(other_api_client):
    """Another user's records. The test fails if it changes anything that this user can read."""
    record_ids = await populate_account(other_api_client, text=PRIVATE_TEXT)
    initial_responses = await read_account(other_api_client, record_ids)
    yield record_ids
    assert await read_account(other_api_client, record_ids) == initial_responses


async def read_account(client, record_ids):
    return {
        operation.name: (await operation.send(client, record_ids)).raise_for_status().text
        for operation in PRIVATE_OPERATIONS
        if operation.method == "get"
    }


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
async def test_every_private_route_requires_a_session(anonymous_client, headers):
    anonymous_client.headers.update(headers)

    statuses = {
        operation.name: (await operation.send(anonymous_client)).status_code
        for operation in PRIVATE_OPERATIONS
    }

    assert statuses == dict.fromkeys(statuses, 401)


async def test_generated_requests_are_valid_for_their_owner(api_client, own_ids):
    """Otherwise the other tests could see a refusal that has nothing to do with ownership."""
    operations = list(dict.fromkeys(operation for operation, _ in REFERENCE_FIELDS))
    deletions = [operation for operation in reversed(operations) if operation.method == "delete"]

    for operation in [item for item in operations if item not in deletions] + deletions:
        response = await operation.send(api_client, own_ids)

        assert response.status_code not in (404, 422), (operation.name, response.text)


async def test_another_users_id_in_a_path_query_or_body_is_not_found(
    api_client, own_ids, foreign_ids
):
    statuses = {}
    for operation, field in REFERENCE_FIELDS:
        replacements = {field.location: foreign_ids[field.name]}
        if "newConversation" in field.location:
            # This field applies only to a conversation that does not exist yet.
            replacements |= {("body", "conversationId"): create_id(), ("body", "parentId"): None}
        response = await operation.send(api_client, own_ids, replacements=replacements)
        statuses[operation.name, field.location] = response.status_code

    assert statuses == dict.fromkeys(statuses, 404)


async def test_reusing_another_users_id_does_not_reach_their_record(
    api_client, own_ids, foreign_ids
):
    for operation, field in NEW_ID_FIELDS:
        for foreign_id in dict.fromkeys(foreign_ids.values()):
            replacements = {field.location: foreign_id}
            response = await operation.send(api_client, own_ids, replacements=replacements)

            assert PRIVATE_TEXT not in response.text, (operation.name, field.location)
