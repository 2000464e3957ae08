"""The database work of the requests that users wait for. The benchmarks measure their time."""

from uuid import uuid4

import pytest
from psycopg import AsyncConnection, AsyncCursor
from sqlalchemy import select, text

from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.page_queries import SELECT_PAGE_BY_DEPTH
from branchlight.conversations.paths import select_path
from branchlight.database import MAX_INTEGER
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


@pytest.fixture
def driver_calls(monkeypatch):
    """The name of each psycopg method call that sends a statement or a commit."""
    names = []

    def record_calls(owner, name):
        method = getattr(owner, name)

        def call_method(*arguments, **options):
            names.append(name)
            return method(*arguments, **options)

        monkeypatch.setattr(owner, name, call_method)

    record_calls(AsyncCursor, "execute")
    record_calls(AsyncCursor, "executemany")
    record_calls(AsyncConnection, "commit")
    return names


@pytest.fixture
async def seeded_conversation_ids(session, user_id):
    """Enough rows for PostgreSQL to prefer an index. They are never committed."""
    options = SeedOptions(chats=200, messages=20, branches=5, paragraphs=5)
    conversation_ids = await seed_account(session, CATALOG, user_id=user_id, options=options)
    await session.execute(text("ANALYZE branches, messages"))
    return conversation_ids


async def test_list_of_chats_is_one_statement_after_authentication(chat, driver_calls):
    await chat.send_prompt()
    driver_calls.clear()

    await get_json(chat.client, "/conversations")

    assert len(driver_calls) == 2


async def test_message_page_is_one_statement_after_authentication(chat, driver_calls):
    await chat.send_prompt()
    driver_calls.clear()

    await chat.get_tree()

    assert len(driver_calls) == 2


async def test_new_chat_starts_its_reply_after_9_driver_calls(chat, driver_calls):
    driver_calls.clear()

    await chat.send_prompt()

    assert driver_calls.index("commit") == 9


async def test_later_prompt_starts_its_reply_after_11_driver_calls(chat, driver_calls):
    first_turn = await chat.send_prompt()
    driver_calls.clear()

    await chat.send_prompt(parent=first_turn.reply, newConversation=None)

    assert driver_calls.index("commit") == 11


async def test_message_page_scans_no_whole_table(session, user_id, seeded_conversation_ids):
    ids = {"user_id": user_id, "conversation_id": seeded_conversation_ids[0], "id": uuid4()}
    first_page = {"leaf_id": None, "since_revision": -1, "sort_key": MAX_INTEGER, "limit": 50}
    scan_count = await session.scalar(COUNT_TABLE_SCANS)

    await session.execute(SELECT_PAGE_BY_DEPTH, ids | first_page)

    assert await session.scalar(COUNT_TABLE_SCANS) == scan_count


async def test_path_scans_no_whole_table(session, seeded_conversation_ids):
    conversation = await session.get_one(ConversationRow, seeded_conversation_ids[0])
    scan_count = await session.scalar(COUNT_TABLE_SCANS)

    await session.execute(select_path(conversation.active_leaf_id, select(MessageRow.content)))

    assert await session.scalar(COUNT_TABLE_SCANS) == scan_count
