from uuid import UUID

from sqlalchemy import bindparam, exists, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from branchlight.conversations.models import BranchRow, ConversationRow
from branchlight.conversations.naming import DEFAULT_TITLE, ROOT_BRANCH_NAME
from branchlight.conversations.schemas import ConversationEdit
from branchlight.conversations.tree import get_message, lock_conversation
from branchlight.database import get_current_time
from branchlight.edits import apply_edit
from branchlight.errors import NotFoundError
from branchlight.personas.models import PersonaRow
from branchlight.replies.cancellation import request_cancellation
from branchlight.replies.models import ReplyAttemptRow

_new_conversation = (
    insert(ConversationRow)
    .values(
        id=bindparam("conversation_id"),
        user_id=bindparam("user_id"),
        title=DEFAULT_TITLE,
        persona_id=bindparam("persona_id"),
        memory_enabled=bindparam("memory_enabled"),
        revision=1,
        # `branches` also has `created_at` and `field_edit_times`, whose defaults would collide.
        created_at=bindparam("current_time"),
        updated_at=bindparam("current_time"),
        field_edit_times={},
    )
    .on_conflict_do_nothing()
    .returning(ConversationRow)
    .cte()
)
_new_root_branch = (
    insert(BranchRow)
    .from_select(
        [BranchRow.conversation_id, BranchRow.name, BranchRow.is_root, BranchRow.color_index],
        select(_new_conversation.c.id, literal(ROOT_BRANCH_NAME), true(), literal(0)),
    )
    .returning(BranchRow)
    .cte()
)
# One statement that is built once, because it runs before the first token of each new chat.
_INSERT_CONVERSATION = select(
    aliased(ConversationRow, _new_conversation), aliased(BranchRow, _new_root_branch)
).join_from(_new_conversation, _new_root_branch)


async def create_conversation(
    session: AsyncSession,
    *,
    user_id: UUID,
    conversation_id: UUID,
    persona_id: UUID | None = None,
    memory_enabled: bool = True,
) -> ConversationRow | None:
    """Create a conversation with an empty root branch. Return None if any user has its id.

    The new row needs no lock, because no other transaction sees it before the commit.
    """
    await _check_persona(session, user_id=user_id, persona_id=persona_id)
    parameters = {
        "conversation_id": conversation_id,
        "user_id": user_id,
        "persona_id": persona_id,
        "memory_enabled": memory_enabled,
        "current_time": get_current_time(),
    }
    row = (await session.execute(_INSERT_CONVERSATION, parameters)).first()
    if row is None:
        return None
    conversation, root_branch = row
    conversation.root_branch = root_branch
    return conversation


async def edit_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID, edit: ConversationEdit
) -> None:
    """Apply `edit`. Only a rename moves the conversation in the list."""
    conversation = await lock_conversation(
        session, user_id=user_id, conversation_id=conversation_id
    )
    await _check_persona(session, user_id=user_id, persona_id=edit.persona_id)
    if edit.active_leaf_id is not None:
        await get_message(session, conversation_id=conversation_id, message_id=edit.active_leaf_id)
        conversation.active_leaf_id = edit.active_leaf_id
    if "title" in apply_edit(conversation, edit):
        conversation.updated_at = max(conversation.updated_at, edit.get_edit_time())


async def delete_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> None:
    """Hide the conversation and stop its replies. `purge_deleted_conversations` removes it."""
    conversation = await lock_conversation(
        session, user_id=user_id, conversation_id=conversation_id
    )
    conversation.deleted_at = get_current_time()
    await request_cancellation(
        session, condition=ReplyAttemptRow.conversation_id == conversation_id
    )


async def _check_persona(session: AsyncSession, *, user_id: UUID, persona_id: UUID | None) -> None:
    if persona_id is None:
        return
    is_owned = exists().where(PersonaRow.id == persona_id, PersonaRow.user_id == user_id)
    if not await session.scalar(select(is_owned)):
        raise NotFoundError("Persona")
