from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from branchlight.conversations import branch_deletion, listing, service
from branchlight.conversations.message_pages import MessagePage, read_message_page
from branchlight.conversations.schemas import (
    Branch,
    BranchEdit,
    Conversation,
    ConversationCreate,
    ConversationEdit,
    ConversationIds,
    ConversationPage,
)
from branchlight.conversations.tree import lock_branch
from branchlight.database import MAX_INTEGER
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.edits import apply_edit
from branchlight.schemas import StorableText
from branchlight.search.terms import MAX_QUERY_LENGTH

router = APIRouter(tags=["conversations"])


@router.post("/conversations")
async def create_conversation(
    body: ConversationCreate, user: CurrentUser, session: DatabaseSession
) -> Conversation:
    await service.create_conversation(
        session,
        user_id=user.id,
        conversation_id=body.id,
        persona_id=body.persona_id,
        memory_enabled=body.memory_enabled,
    )
    return await listing.get_conversation(session, user_id=user.id, conversation_id=body.id)


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser,
    context: Context,
    query: Annotated[
        StorableText, Query(max_length=MAX_QUERY_LENGTH, description="Parts of the title.")
    ] = "",
    cursor: str | None = None,
) -> ConversationPage:
    """List the user's conversations, last updated first."""
    return await listing.list_conversations(
        context.engine, user_id=user.id, title_query=query, cursor=cursor
    )


@router.post("/conversations/missing")
async def list_missing_conversations(
    body: ConversationIds, user: CurrentUser, session: DatabaseSession
) -> ConversationIds:
    """Return the `ids` that the user no longer has, so that a device can erase its copies."""
    missing_ids = await listing.list_missing_conversation_ids(
        session, user_id=user.id, conversation_ids=body.ids
    )
    return ConversationIds(ids=missing_ids)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Conversation:
    return await listing.get_conversation(session, user_id=user.id, conversation_id=conversation_id)


@router.patch("/conversations/{conversation_id}")
async def edit_conversation(
    conversation_id: UUID, edit: ConversationEdit, user: CurrentUser, session: DatabaseSession
) -> Conversation:
    await service.edit_conversation(
        session, user_id=user.id, conversation_id=conversation_id, edit=edit
    )
    return await listing.get_conversation(session, user_id=user.id, conversation_id=conversation_id)


@router.delete("/conversations/{conversation_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_conversation(
    conversation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.delete_conversation(session, user_id=user.id, conversation_id=conversation_id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    user: CurrentUser,
    context: Context,
    since_revision: Annotated[
        int | None, Query(alias="sinceRevision", ge=0, le=MAX_INTEGER)
    ] = None,
    cursor: str | None = None,
) -> MessagePage:
    """List the messages of every branch. Pass the same `sinceRevision` with each `cursor`."""
    return await read_message_page(
        context.engine,
        user_id=user.id,
        conversation_id=conversation_id,
        since_revision=since_revision,
        cursor=cursor,
    )


@router.patch("/branches/{branch_id}")
async def edit_branch(
    branch_id: UUID, edit: BranchEdit, user: CurrentUser, session: DatabaseSession
) -> Branch:
    _, branch = await lock_branch(session, user_id=user.id, branch_id=branch_id)
    apply_edit(branch, edit)
    return Branch.model_validate(branch)


@router.delete("/branches/{branch_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_branch(branch_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await branch_deletion.delete_branch(session, user_id=user.id, branch_id=branch_id)
