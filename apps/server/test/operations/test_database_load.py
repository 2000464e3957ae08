"""The database work of the requests that users wait for. The benchmarks measure their time."""

import pytest
from sqlalchemy import event, select, text

from branchlight.conversations.message_pages import read_message_page
from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.paths import select_path
from branchlight.replies import runner
from dev.seeding.service import SeedOptions, seed_account
from test.support.catalog import CATALOG
from test.support.clients import get_json

COUNT_TABLE_SCANS = text(
    "SELECT sum(seq_scan) FROM pg_stat_xact_user_tables WHERE relname IN ('branches', 'messages')"
)


@pytest.fixture(autouse=True)
def disable_checkpoints(monkeypatch):
    monkeypatch.setattr(runner, "CHECKPOINT_INTERVAL_SECONDS", 3_600)


def record_statements(context):
    """Return a list that receives the SQL of each later statement, and "COMMIT" for a commit."""
    statements = []

    def append_statement(*, statement="COMMIT", **_arguments):
        statements.append(statement)

    for event_name in ("before_cursor_execute", "commit"):
        event.listen(context.engine.sync_engine, event_name, append_statement, named=True)
    return statements


@pytest.fixture
async def seeded_conversation_ids(session, user_id):
    """Enough rows for PostgreSQL to prefer an index. They are never committed."""
    options = SeedOptions(chats=200, messages=20, branches=5, paragraphs=5)
    conversation_ids = await seed_account(session, CATALOG, user_id=user_id, options=options)
    await session.execute(text("ANALYZE branches, messages"))
    return conversation_ids


async def test_list_of_chats_is_one_statement_after_authentication(api_client, context):
    statements = record_statements(context)

    await get_json(api_client, "/conversations")

    assert len(statements) == 2


async def test_message_page_is_one_statement_after_authentication(chat, context):
    await chat.send_prompt()
    statements = record_statements(context)

    await chat.get_tree()

    assert len(statements) == 2


async def test_new_chat_starts_its_reply_after_12_statements(chat, context):
    statements = record_statements(context)

    await chat.send_prompt()

    assert statements.index("COMMIT") == 12


async def test_later_prompt_starts_its_reply_after_13_statements(chat, context):
    first_turn = await chat.send_prompt()
    statements = record_statements(context)

    await chat.send_prompt(parent=first_turn.reply, newConversation=None)

    assert statements.index("COMMIT") == 13


async def test_message_page_scans_no_whole_table(session, user_id, seeded_conversation_ids):
    scan_count = await session.scalar(COUNT_TABLE_SCANS)

    await read_message_page(
        await session.connection(),
        user_id=user_id,
        conversation_id=seeded_conversation_ids[0],
        since_revision=None,
        cursor=None,
    )

    assert await session.scalar(COUNT_TABLE_SCANS) == scan_count


async def test_path_scans_no_whole_table(session, seeded_conversation_ids):
    conversation = await session.get_one(ConversationRow, seeded_conversation_ids[0])
    scan_count = await session.scalar(COUNT_TABLE_SCANS)

    await session.execute(select_path(conversation.active_leaf_id, select(MessageRow.content)))

    assert await session.scalar(COUNT_TABLE_SCANS) == scan_count
