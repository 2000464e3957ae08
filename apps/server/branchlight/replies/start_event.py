"""Describes what a request stored, so that its client needs no second request to show it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.listing import get_conversation
from branchlight.conversations.message_conversion import convert_message_rows
from branchlight.conversations.models import BranchRow, MessageRow
from branchlight.conversations.schemas import Message
from branchlight.replies.events import StartEvent


async def create_start_event(
    session: AsyncSession,
    *,
    user_id: UUID,
    messages: Sequence[Message],
    branches: Sequence[BranchRow],
) -> StartEvent:
    group_id = messages[-1].compare_group_id
    return StartEvent(
        conversation=await get_conversation(
            session, user_id=user_id, conversation_id=messages[0].conversation_id
        ),
        messages=messages,
        branches=branches,
        compare_group=await session.get_one(CompareGroupRow, group_id) if group_id else None,
    )


async def load_start_event(
    session: AsyncSession, *, user_id: UUID, rows: Sequence[MessageRow]
) -> StartEvent:
    """Create the event for `rows`, reading their attachments and the branches that they start."""
    await session.flush()
    return await create_start_event(
        session,
        user_id=user_id,
        messages=await convert_message_rows(session, rows),
        branches=[
            await session.get_one(BranchRow, row.branch_id) for row in rows if row.starts_branch
        ],
    )
