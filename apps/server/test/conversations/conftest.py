import pytest

from test.support.conversations import ConversationBuilder


@pytest.fixture
async def conversation(context, user_id):
    """A conversation with one branch: q1, a1, q2, a2."""
    builder = ConversationBuilder(context, user_id)
    await builder.add_messages("q1", "a1", "q2", "a2")
    return builder
