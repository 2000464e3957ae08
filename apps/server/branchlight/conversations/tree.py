"""Operations on a conversation's tree. Each change requires the conversation's lock."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.conversations.models import BranchOrigin, BranchRow, ConversationRow, MessageRow
from branchlight.conversations.naming import DEFAULT_TITLE, create_branch_name, create_title
from branchlight.database import get_current_time
from branchlight.errors import NotFoundError

RowT = TypeVar("RowT", MessageRow, BranchRow)

# These run before each reply's first token, so they are built once.
_SELECT_BRANCHES = (
    select(BranchRow)
    .where(BranchRow.conversation_id == bindparam("conversation_id"))
    .order_by(BranchRow.color_index)
)
_LOCK_CONVERSATION = (
    update(ConversationRow)
    .where(
        ConversationRow.id == bindparam("conversation_id"),
        ConversationRow.user_id == bindparam("owner_id"),
        ConversationRow.deleted_at.is_(None),
    )
    .values(revision=ConversationRow.revision + 1)
    .returning(ConversationRow)
    .execution_options(synchronize_session=False, populate_existing=True)
)


async def try_lock_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> ConversationRow | None:
    """Lock the conversation and increment its revision. Return None if the user has no such one."""
    parameters = {"conversation_id": conversation_id, "owner_id": user_id}
    return (await session.scalars(_LOCK_CONVERSATION, parameters)).first()


async def lock_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> ConversationRow:
    conversation = await try_lock_conversation(
        session, user_id=user_id, conversation_id=conversation_id
    )
    if conversation is None:
        raise NotFoundError("Conversation")
    return conversation


async def lock_message(
    session: AsyncSession, *, user_id: UUID, message_id: UUID
) -> tuple[ConversationRow, MessageRow]:
    return await _lock_conversation_of(session, MessageRow, user_id=user_id, row_id=message_id)


async def lock_branch(
    session: AsyncSession, *, user_id: UUID, branch_id: UUID
) -> tuple[ConversationRow, BranchRow]:
    return await _lock_conversation_of(session, BranchRow, user_id=user_id, row_id=branch_id)


async def find_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> ConversationRow | None:
    """Read the conversation without locking it."""
    return await session.scalar(
        select(ConversationRow).filter_by(id=conversation_id, user_id=user_id, deleted_at=None)
    )


async def get_message(
    session: AsyncSession, *, conversation_id: UUID, message_id: UUID
) -> MessageRow:
    message = await session.get(MessageRow, message_id)
    if message is None or message.conversation_id != conversation_id:
        raise NotFoundError("Message")
    return message


async def append_message(
    session: AsyncSession,
    *,
    conversation: ConversationRow,
    parent: MessageRow | None,
    message: MessageRow,
    branch_name: str,
) -> BranchRow | None:
    """Add `message` under `parent`: on its branch if that ends there, otherwise on a new one.

    Return the branch that `message` starts, if it starts one.
    """
    if parent is not None and parent.is_branch_end:
        continue_branch(session, conversation=conversation, parent=parent, message=message)
        return None
    return await start_branch(
        session, conversation=conversation, parent=parent, message=message, branch_name=branch_name
    )


def continue_branch(
    session: AsyncSession, *, conversation: ConversationRow, parent: MessageRow, message: MessageRow
) -> None:
    """Add `message` under `parent`, which must be the last message of its branch."""
    parent.is_branch_end = False
    _add_message(session, conversation, message, parent=parent, branch_id=parent.branch_id)


async def start_branch(
    session: AsyncSession,
    *,
    conversation: ConversationRow,
    parent: MessageRow | None,
    message: MessageRow,
    branch_name: str,
    origin: BranchOrigin = BranchOrigin.MANUAL,
) -> BranchRow:
    """Add `message` on a new branch that forks at `parent`, or on the root branch if that is empty.

    `branch_name` can be any text: it is shortened and made unique.
    """
    if conversation.active_leaf_id is None:
        branch: BranchRow = await conversation.awaitable_attrs.root_branch
    else:
        branches = await list_branches(session, conversation_id=conversation.id)
        branch = BranchRow(
            id=uuid4(),
            conversation_id=conversation.id,
            name=create_branch_name(branch_name, used_names={branch.name for branch in branches}),
            fork_message_id=parent.id if parent else None,
            origin=origin,
            color_index=branches[-1].color_index + 1,
        )
        session.add(branch)
    _add_message(session, conversation, message, parent=parent, branch_id=branch.id)
    return branch


async def join_parent_branch(
    session: AsyncSession, *, conversation: ConversationRow, message: MessageRow
) -> None:
    """Move the branch that `message` starts onto its parent's, if that ends at the parent."""
    if message.parent_id is None:
        return
    parent = await session.get_one(MessageRow, message.parent_id)
    if not parent.is_branch_end:
        return
    parent.is_branch_end = False
    emptied_branch_id = message.branch_id
    await session.execute(
        update(MessageRow)
        .where(MessageRow.branch_id == emptied_branch_id)
        .values(branch_id=parent.branch_id, starts_branch=False, revision=conversation.revision)
    )
    await session.execute(delete(BranchRow).where(BranchRow.id == emptied_branch_id))


async def list_branches(session: AsyncSession, *, conversation_id: UUID) -> Sequence[BranchRow]:
    """Return the conversation's branches in order of creation, so the root branch is first."""
    return (await session.scalars(_SELECT_BRANCHES, {"conversation_id": conversation_id})).all()


def _add_message(
    session: AsyncSession,
    conversation: ConversationRow,
    message: MessageRow,
    *,
    parent: MessageRow | None,
    branch_id: UUID,
) -> None:
    message.conversation_id = conversation.id
    message.branch_id = branch_id
    message.parent_id = parent.id if parent else None
    message.depth = parent.depth + 1 if parent else 0
    message.starts_branch = parent is None or parent.branch_id != branch_id
    message.is_branch_end = True
    message.revision = conversation.revision
    message.created_at = get_current_time()
    session.add(message)

    conversation.active_leaf_id = message.id
    conversation.updated_at = message.created_at
    if conversation.title == DEFAULT_TITLE and "title" not in conversation.field_edit_times:
        conversation.title = create_title(message.content or "")


async def _lock_conversation_of(
    session: AsyncSession, row_class: type[RowT], *, user_id: UUID, row_id: UUID
) -> tuple[ConversationRow, RowT]:
    """Lock the conversation of a message or a branch, then read that row under the lock."""
    conversation_id = await session.scalar(
        select(row_class.conversation_id).where(row_class.id == row_id)
    )
    if conversation_id is not None:
        conversation = await try_lock_conversation(
            session, user_id=user_id, conversation_id=conversation_id
        )
        row = await session.get(row_class, row_id, populate_existing=True)
        if conversation is not None and row is not None:
            return conversation, row
    raise NotFoundError(row_class.__name__.removesuffix("Row"))
