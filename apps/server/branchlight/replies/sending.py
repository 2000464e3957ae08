"""Stores a prompt and its replies, in the transaction that reserves their credits."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import User
from branchlight.attachments.service import link_attachments
from branchlight.comparisons.service import start_comparison
from branchlight.context import ServerContext
from branchlight.conversations import tree
from branchlight.conversations.models import ConversationRow, MessageRole, MessageRow
from branchlight.conversations.service import create_conversation
from branchlight.errors import ConflictError, ErrorCode
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.model_selection import OutputKind
from branchlight.replies.models import AttemptKind
from branchlight.replies.pipeline import plan_replies
from branchlight.replies.reply_rows import create_reply
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.schemas import SendRequest
from branchlight.replies.sources import load_sources

_SELECT_MESSAGES = select(MessageRow).where(
    MessageRow.id == any_(bindparam("message_ids", type_=ARRAY(Uuid)))
)


@dataclass(frozen=True)
class StartedReplies:
    # The prompt, if it is new, then the replies.
    messages: Sequence[MessageRow]
    # Empty for a repeated request, whose jobs were started by the first one.
    jobs: Sequence[ReplyJob] = ()


async def send_prompt(
    session: AsyncSession, context: ServerContext, *, user: User, request: SendRequest
) -> StartedReplies:
    conversation = await _lock_or_create_conversation(session, user.id, request)
    if stored_messages := await _find_repeated_messages(session, request):
        return StartedReplies(stored_messages)

    parent = None
    if request.parent_id is not None:
        parent = await tree.get_message(
            session, conversation_id=conversation.id, message_id=request.parent_id
        )
    sources = await load_sources(
        session, user=user, conversation=conversation, parent=parent, prompt=request.prompt
    )
    plans = await plan_replies(
        session,
        context,
        user_id=user.id,
        sources=sources,
        model_ids=[reply.model_id for reply in request.replies],
        output_kind=OutputKind.IMAGE if request.generates_image else OutputKind.ANY,
    )
    kind = AttemptKind.COMPARE if len(plans) > 1 else AttemptKind.CHAT
    # A reply's first attempt has the reply's id.
    attempts = [
        NewAttempt(id=reply.id, message_id=reply.id, kind=kind, plan=plan)
        for reply, plan in zip(request.replies, plans, strict=True)
    ]
    jobs = await reserve_credits(session, context, conversation=conversation, attempts=attempts)

    messages = [create_reply(message_id=attempt.id, plan=attempt.plan) for attempt in attempts]
    if request.prompt is not None:
        prompt = MessageRow(
            id=request.prompt.id, role=MessageRole.USER, content=sources.prompt.text
        )
        await _add_message(session, conversation, request, parent, prompt, prompt.content)
        await _add_replies(session, conversation, request, prompt, messages)
        await link_attachments(
            session, attachments=sources.prompt.attachments, message_id=prompt.id
        )
        messages.insert(0, prompt)
    elif parent is not None:
        await _add_replies(session, conversation, request, parent, messages)
    return StartedReplies(messages, jobs)


async def _lock_or_create_conversation(
    session: AsyncSession, user_id: UUID, request: SendRequest
) -> ConversationRow:
    if request.new_conversation is not None:
        await create_conversation(
            session,
            user_id=user_id,
            conversation_id=request.conversation_id,
            persona_id=request.new_conversation.persona_id,
            memory_enabled=request.new_conversation.memory_enabled,
        )
    return await tree.lock_conversation(
        session, user_id=user_id, conversation_id=request.conversation_id
    )


async def _find_repeated_messages(session: AsyncSession, request: SendRequest) -> list[MessageRow]:
    """Return the messages that an earlier copy of `request` stored, if there was one."""
    rows = await session.scalars(_SELECT_MESSAGES, {"message_ids": request.message_ids})
    messages = sorted(rows, key=lambda message: request.message_ids.index(message.id))
    matching_count = sum(message.conversation_id == request.conversation_id for message in messages)
    if messages and matching_count < len(request.message_ids):
        raise ConflictError(ErrorCode.CONFLICT, "An id of prompt or replies is already in use.")
    return messages


async def _add_replies(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    prompt: MessageRow,
    replies: Sequence[MessageRow],
) -> None:
    if len(replies) > 1:
        await start_comparison(
            session,
            conversation=conversation,
            prompt=prompt,
            answers=replies,
            is_blind=request.is_blind,
        )
    elif request.prompt is not None:
        tree.continue_branch(session, conversation=conversation, parent=prompt, message=replies[0])
    else:
        await _add_message(session, conversation, request, prompt, replies[0], prompt.content)


async def _add_message(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    parent: MessageRow | None,
    message: MessageRow,
    branch_name: str,
) -> None:
    add_to_tree = tree.start_branch if request.starts_branch else tree.append_message
    await add_to_tree(
        session, conversation=conversation, parent=parent, message=message, branch_name=branch_name
    )
