"""Generates large accounts. Messages are written with COPY, which is many times faster."""

import random
from datetime import datetime, timedelta
from typing import Any, cast
from uuid import UUID, uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Model
from branchlight.conversations.models import BranchRow, ConversationRow
from branchlight.conversations.naming import ROOT_BRANCH_NAME
from branchlight.database import get_current_time
from dev.seeding.samples import load_samples

BATCH_MESSAGE_COUNT = 20_000
CHAT_INTERVAL = timedelta(hours=3)

Values = dict[str, Any]


class ChatGenerator:
    def __init__(
        self, session: AsyncSession, *, user_id: UUID, model: Model, paragraph_count: int
    ) -> None:
        self._session = session
        self._user_id = user_id
        self._model = model
        self._paragraph_count = paragraph_count
        self._random = random.Random(0)
        samples = [message for chat in load_samples().chats for message in chat.messages]
        self._prompts = [sample.content for sample in samples if not sample.model_id]
        self._replies = [
            sample.content for sample in samples if sample.model_id and not sample.merge
        ]
        self._conversations: list[Values] = []
        self._branches: list[Values] = []
        self._messages: list[Values] = []

    async def insert_chats(
        self, *, chat_count: int, message_count: int, branch_count: int
    ) -> list[UUID]:
        """Insert chats of `message_count` messages each. Return their ids, newest first."""
        conversation_ids = [uuid4() for _ in range(chat_count)]
        for index, conversation_id in enumerate(conversation_ids):
            updated_at = get_current_time() - index * CHAT_INTERVAL
            created_at = updated_at - timedelta(seconds=message_count)
            leaf_id = self._generate_tree(conversation_id, created_at, message_count, branch_count)
            self._conversations.append(
                {
                    "id": conversation_id,
                    "user_id": self._user_id,
                    "title": f"Generated chat {index + 1}",
                    "active_leaf_id": leaf_id,
                    "revision": 1,
                    "created_at": created_at,
                    "updated_at": updated_at,
                }
            )
            if len(self._messages) >= BATCH_MESSAGE_COUNT or index == chat_count - 1:
                await self._write_batch()
        return conversation_ids

    def _generate_tree(
        self, conversation_id: UUID, start_time: datetime, message_count: int, branch_count: int
    ) -> UUID:
        """Fork each side branch at a random message. Return the id of the root branch's leaf."""
        # The side branches share half of the messages.
        side_length = max(1, message_count // 2 // max(1, branch_count - 1))
        root_length = message_count - side_length * (branch_count - 1)
        messages: list[Values] = []
        for branch_index in range(branch_count):
            parent = self._random.choice(messages) if messages else None
            branch = _create_branch(conversation_id, branch_index, parent)
            self._branches.append(branch)
            for _ in range(side_length if branch_index else root_length):
                created_at = start_time + timedelta(seconds=len(messages))
                parent = self._create_message(branch, parent, created_at)
                messages.append(parent)
        self._messages += messages
        return cast(UUID, messages[root_length - 1]["id"])

    def _create_message(
        self, branch: Values, parent: Values | None, created_at: datetime
    ) -> Values:
        is_reply = parent is not None and parent["role"] == "user"
        return {
            "id": uuid4(),
            "conversation_id": branch["conversation_id"],
            "branch_id": branch["id"],
            "parent_id": parent["id"] if parent else None,
            "depth": parent["depth"] + 1 if parent else 0,
            "starts_branch": parent is None or parent["branch_id"] != branch["id"],
            "revision": 1,
            "role": "assistant" if is_reply else "user",
            "content": self._generate_reply() if is_reply else self._random.choice(self._prompts),
            "status": "complete",
            "created_at": created_at,
            "model_id": self._model.id if is_reply else None,
            "model_label": self._model.label if is_reply else None,
            "provider": self._model.provider if is_reply else None,
            "finish_reason": "stop" if is_reply else None,
            "is_key_paid": is_reply,
            "routed_auto": False,
            "trimmed_message_count": 0,
            "trimmed_attachment_names": [],
            "tokens_in": 0,
            "tokens_out": 0,
            "credits_charged": 0,
            "kept": False,
        }

    def _generate_reply(self) -> str:
        return "\n\n".join(self._random.choice(self._replies) for _ in range(self._paragraph_count))

    async def _write_batch(self) -> None:
        await self._session.execute(insert(ConversationRow), self._conversations)
        await self._session.execute(
            insert(BranchRow).execution_options(render_nulls=True), self._branches
        )
        await _copy_messages(self._session, self._messages)
        self._conversations, self._branches, self._messages = [], [], []


def _create_branch(conversation_id: UUID, branch_index: int, fork_message: Values | None) -> Values:
    return {
        "id": uuid4(),
        "conversation_id": conversation_id,
        "name": f"Alternative {branch_index}" if fork_message else ROOT_BRANCH_NAME,
        "fork_message_id": fork_message["id"] if fork_message else None,
        "is_root": fork_message is None,
        "color_index": branch_index,
    }


async def _copy_messages(session: AsyncSession, messages: list[Values]) -> None:
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    columns = SQL(", ").join(map(Identifier, messages[0]))
    statement = SQL("COPY messages ({}) FROM STDIN").format(columns)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for message in messages:
            await copy.write_row(tuple(message.values()))
