import sys

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from test.access.operations import OPERATIONS
from test.support.accounts import populate_account
from test.support.provider_keys import put_provider_key

OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.fields]

EDGE_VALUES = [
    "a\x00b",
    "a\ud800b",
    "",
    " ",
    2**63,
    float("nan"),
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    None,
    ["\x00"],
    {"\ud800": "\ud800"},
]

ANY_JSON = strategies.recursive(
    strategies.text(strategies.characters(exclude_categories=()))
    | strategies.integers()
    | strategies.floats()
    | strategies.booleans(),
    lambda children: (
        strategies.lists(children) | strategies.dictionaries(strategies.text(), children)
    ),
    max_leaves=3,
)


@pytest.fixture
async def record_ids(api_client):
    return await populate_account(api_client)


async def test_edge_values_never_cause_a_server_error(api_client, record_ids):
    for operation in OPERATIONS_WITH_INPUT:
        for field in operation.fields:
            for value in [*EDGE_VALUES, "🌿" * field.schema.get("maxLength", 1_000)]:
                response = await operation.send(
                    api_client, record_ids, replacements={field.location: value}
                )

                assert not response.is_server_error, (operation.name, field.location, value)


@hypothesis_settings(
    max_examples=300,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(operation=strategies.sampled_from(OPERATIONS_WITH_INPUT), data=strategies.data())
async def test_arbitrary_values_never_cause_a_server_error(api_client, record_ids, operation, data):
    locations = strategies.sampled_from([field.location for field in operation.fields])
    replacements = data.draw(strategies.dictionaries(locations, ANY_JSON, min_size=1, max_size=2))

    response = await operation.send(api_client, record_ids, replacements=replacements)

    assert not response.is_server_error


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 100_000], ids=lambda body: repr(body[:3])
)
async def test_body_that_is_not_usable_json_is_an_invalid_request(api_client, body):
    response = await api_client.post(
        "/conversations", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_request"


async def test_lists_nested_near_the_recursion_limit_are_an_invalid_request(api_client):
    for depth in range(sys.getrecursionlimit() - 150, sys.getrecursionlimit()):
        body = '{"id":' + "[" * depth + "]" * depth + "}"

        response = await api_client.post(
            "/conversations", content=body, headers={"Content-Type": "application/json"}
        )

        assert response.json()["code"] == "invalid_request", depth


async def test_validation_error_names_the_field_without_its_value(api_client):
    response = await put_provider_key(api_client, useKey="sk-misplaced-secret")

    assert "body.useKey" in response.json()["message"]
    assert "secret" not in response.text
