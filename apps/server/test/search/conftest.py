import pytest

from branchlight.search.tasks import index_search_documents
from test.support.clients import get_json
from test.support.conversations import ConversationBuilder


@pytest.fixture
def conversation(context, user_id):
    return ConversationBuilder(context, user_id)


@pytest.fixture(params=["unindexed", "indexed"])
def search_messages(request, context, api_client):
    """Returns a query's first page of results, before or after the background indexing."""

    async def get_results(query):
        if request.param == "indexed":
            await index_search_documents(context)
        return (await get_json(api_client, "/search", query=query))["items"]

    return get_results
