import pytest

from test.support.clients import get_json
from test.support.imports import get_only_tree, start_import


@pytest.fixture
def import_document(api_client, run_queued_tasks):
    """Import JSON data or bytes, and return the finished job."""

    async def import_document(document, *, client=api_client):
        job = await start_import(client, document)
        await run_queued_tasks()
        return await get_json(client, f"/imports/{job['id']}")

    return import_document


@pytest.fixture
def import_tree(api_client, import_document):
    """Import one conversation, and return the tree of the account's only conversation."""

    async def import_tree(conversation):
        await import_document([conversation])
        return await get_only_tree(api_client)

    return import_tree
