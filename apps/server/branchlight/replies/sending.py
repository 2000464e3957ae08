"""The transaction that starts replies: plan them, reserve their credits, and store them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.context import ServerContext
from branchlight.conversations import tree
from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.service import create_conversation
from branchlight.errors import ConflictError, ErrorCode
from branchlight.replies.events import StartEvent
from branchlight.replies.exchange_storage import store_exchange
from branchlight.replies.jobs import ReplyJob, ReplyPlan
from branchlight.replies.models import AttemptKind
from branchlight.replies.pipeline import plan_prompt
from branchlight.replies.reply_rows import create_reply
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.schemas import SendRequest
from branchlight.replies.start_event import load_start_event

_SELECT_MESSAGES = select(MessageRow).where(
    MessageRow.id == any_(bindparam("message_ids", type_=ARRAY(Uuid)))
)


async def send_prompt(
    session: AsyncSession, context: ServerContext, *, user: SessionUser, request: SendRequest
) -> tuple[StartEvent, list[ReplyJob]]:
    """Return what was stored, and the jobs to start. A repeated request has no jobs."""
    conversation = await _create_requested_conversation(session, user.id, request)
    if conversation is None:
        conversation = await tree.lock_conversation(
            session, user_id=user.id, conversation_id=request.conversation_id
        )
        # While this list holds the parent, `plan_prompt` gets it from the session's identity map.
        stored_messages = await _load_referenced_messages(session, request)
        if repeated_messages := _find_repeated_messages(stored_messages, request):
            return await load_start_event(session, user_id=user.id, rows=repeated_messages), []

    planned = await plan_prompt(
        session,
        context,
        user=user,
        conversation=conversation,
        request=request,
        model_ids=[reply.model_id for reply in request.replies],
    )
    attempts = _create_attempts(request, planned.plans)
    jobs = await reserve_credits(session, context, conversation=conversation, attempts=attempts)
    replies = [create_reply(message_id=attempt.id, plan=attempt.plan) for attempt in attempts]
    start_event = await store_exchange(
        session, conversation=conversation, request=request, planned=planned, replies=replies
    )
    return start_event, jobs


async def _create_requested_conversation(
    session: AsyncSession, user_id: UUID, request: SendRequest
) -> ConversationRow | None:
    """Return None if `request` continues a conversation, or if the conversation exists already."""
    if request.new_conversation is None:
        return None
    return await create_conversation(
        session,
        user_id=user_id,
        conversation_id=request.conversation_id,
        persona_id=request.new_conversation.persona_id,
        memory_enabled=request.new_conversation.memory_enabled,
    )


async def _load_referenced_messages(
    session: AsyncSession, request: SendRequest
) -> Sequence[MessageRow]:
    parameters = {"message_ids": [*request.message_ids, request.parent_id]}
    return (await session.scalars(_SELECT_MESSAGES, parameters)).all()


def _find_repeated_messages(
    stored_messages: Sequence[MessageRow], request: SendRequest
) -> list[MessageRow]:
    """Return the messages that an earlier copy of `request` stored, if there was one."""
    messages = [message for message in stored_messages if message.id in request.message_ids]
    matching_count = sum(message.conversation_id == request.conversation_id for message in messages)
    if messages and matching_count < len(request.message_ids):
        raise ConflictError(ErrorCode.CONFLICT, "An id of prompt or replies is already in use.")
    return messages


def _create_attempts(request: SendRequest, plans: Sequence[ReplyPlan]) -> list[NewAttempt]:
    kind = AttemptKind.COMPARE if len(request.replies) > 1 else AttemptKind.CHAT
    # A reply's first attempt has the reply's id.
    return [
        NewAttempt(id=reply.id, message_id=reply.id, kind=kind, plan=plan)
        for reply, plan in zip(request.replies, plans, strict=True)
    ]
