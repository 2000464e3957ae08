"""Reads conversations together with their preview, persona name and branch count."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import aliased

from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.conversations.naming import SOURCE_PREFIX_LENGTH, create_text_preview
from branchlight.conversations.schemas import Conversation, ConversationPage
from branchlight.direct_reads import fetch_rows, fetch_rows_in_transaction
from branchlight.errors import NotFoundError
from branchlight.pagination import TimeCursor, get_cursor_parameters, select_newest_first
from branchlight.personas.models import PersonaRow
from branchlight.search.terms import parse_terms

PAGE_SIZE = 20

_leaf = aliased(MessageRow)
_leaf_parent = aliased(MessageRow)

_PROMPT_PREFIX = select(func.substr(_leaf_parent.content, 1, SOURCE_PREFIX_LENGTH)).where(
    _leaf_parent.id == _leaf.parent_id
)
# A leaf that is pending, failed or an image has no text. Only then is its prompt read.
_PREVIEW_SOURCE = select(
    func.coalesce(
        func.nullif(func.substr(_leaf.content, 1, SOURCE_PREFIX_LENGTH), ""),
        _PROMPT_PREFIX.scalar_subquery(),
    )
).where(_leaf.id == ConversationRow.active_leaf_id)
_PERSONA_NAME = select(PersonaRow.name).where(PersonaRow.id == ConversationRow.persona_id)
_BRANCH_COUNT = select(func.count()).where(BranchRow.conversation_id == ConversationRow.id)

_SELECT_CONVERSATIONS = select(
    ConversationRow.id,
    ConversationRow.user_id,
    ConversationRow.title,
    ConversationRow.persona_id,
    ConversationRow.memory_enabled,
    ConversationRow.active_leaf_id,
    ConversationRow.revision,
    ConversationRow.created_at,
    ConversationRow.updated_at,
    _PREVIEW_SOURCE.label("preview_source"),
    _PERSONA_NAME.label("persona_name"),
    _BRANCH_COUNT.label("branch_count"),
).where(ConversationRow.user_id == bindparam("user_id"), ConversationRow.deleted_at.is_(None))

SELECT_CONVERSATION = _SELECT_CONVERSATIONS.where(
    ConversationRow.id == bindparam("conversation_id")
)

_term = func.unnest(bindparam("terms", type_=ARRAY(Text))).column_valued()
_HAS_EVERY_TERM = ~exists(_term).where(func.strpos(ConversationRow.folded_title, _term) == 0)
_SELECT_PAGE = select_newest_first(
    _SELECT_CONVERSATIONS.where(_HAS_EVERY_TERM),
    time_column=ConversationRow.updated_at,
    id_column=ConversationRow.id,
    page_size=PAGE_SIZE,
)


async def get_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> Conversation:
    await session.flush()
    rows = await fetch_rows_in_transaction(
        session, SELECT_CONVERSATION, user_id=user_id, conversation_id=conversation_id
    )
    if not rows:
        raise NotFoundError("Conversation")
    return convert_conversation_row(rows[0])


async def list_conversations(
    engine: AsyncEngine, *, user_id: UUID, title_query: str, cursor: str | None
) -> ConversationPage:
    rows = await fetch_rows(
        engine,
        _SELECT_PAGE,
        user_id=user_id,
        terms=parse_terms(title_query),
        **get_cursor_parameters(cursor),
    )
    page = ConversationPage(items=[convert_conversation_row(row) for row in rows[:PAGE_SIZE]])
    if len(rows) > PAGE_SIZE:
        page.next_cursor = TimeCursor(time=page.items[-1].updated_at, id=page.items[-1].id).encode()
    return page


async def list_missing_conversation_ids(
    session: AsyncSession, *, user_id: UUID, conversation_ids: list[UUID]
) -> list[UUID]:
    statement = select(ConversationRow.id).where(
        ConversationRow.user_id == user_id,
        ConversationRow.deleted_at.is_(None),
        ConversationRow.id == any_(bindparam("ids", conversation_ids, type_=ARRAY(Uuid))),
    )
    return sorted(set(conversation_ids) - set(await session.scalars(statement)))


def convert_conversation_row(row: dict[str, Any]) -> Conversation:
    return Conversation(**row, preview=create_text_preview(row["preview_source"] or ""))
