"""Stores a prompt and its replies, in the transaction that reserves their credits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import User
from branchlight.attachments.schemas import Attachment
from branchlight.attachments.service import link_attachments
from branchlight.comparisons.service import start_comparison
from branchlight.context import ServerContext
from branchlight.conversations import tree
from branchlight.conversations.models import BranchRow, ConversationRow, MessageRole, MessageRow
from branchlight.conversations.schemas import Message
from branchlight.conversations.service import create_conversation
from branchlight.errors import ConflictError, ErrorCode
from branchlight.replies.events import StartEvent
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.models import AttemptKind
from branchlight.replies.pipeline import PlannedPrompt, plan_prompt
from branchlight.replies.reply_rows import create_reply
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.schemas import SendRequest
from branchlight.replies.start_event import create_start_event, load_start_event

_SELECT_MESSAGES = select(MessageRow).where(
    MessageRow.id == any_(bindparam("message_ids", type_=ARRAY(Uuid)))
)


async def send_prompt(
    session: AsyncSession, context: ServerContext, *, user: User, request: SendRequest
) -> tuple[StartEvent, list[ReplyJob]]:
    """Return what was stored, and the jobs to start. A repeated request has no jobs."""
    conversation = await _lock_or_create_conversation(session, user.id, request)
    if repeated_messages := await _find_repeated_messages(session, request):
        return await load_start_event(session, user_id=user.id, rows=repeated_messages), []

    planned = await plan_prompt(
        session,
        context,
        user=user,
        conversation=conversation,
        request=request,
        model_ids=[reply.model_id for reply in request.replies],
    )
    kind = AttemptKind.COMPARE if len(request.replies) > 1 else AttemptKind.CHAT
    # A reply's first attempt has the reply's id.
    attempts = [
        NewAttempt(id=reply.id, message_id=reply.id, kind=kind, plan=plan)
        for reply, plan in zip(request.replies, planned.plans, strict=True)
    ]
    jobs = await reserve_credits(session, context, conversation=conversation, attempts=attempts)
    replies = [create_reply(message_id=attempt.id, plan=attempt.plan) for attempt in attempts]
    return await _store_messages(session, conversation, request, planned, replies), jobs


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


async def _find_repeated_messages(
    session: AsyncSession, request: SendRequest
) -> Sequence[MessageRow]:
    """Return the messages that an earlier copy of `request` stored, if there was one."""
    messages = (await session.scalars(_SELECT_MESSAGES, {"message_ids": request.message_ids})).all()
    matching_count = sum(message.conversation_id == request.conversation_id for message in messages)
    if messages and matching_count < len(request.message_ids):
        raise ConflictError(ErrorCode.CONFLICT, "An id of prompt or replies is already in use.")
    return messages


async def _store_messages(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    planned: PlannedPrompt,
    replies: Sequence[MessageRow],
) -> StartEvent:
    if request.prompt is None:
        prompt = await session.get_one(MessageRow, request.parent_id)
        await _add_replies(session, conversation, request, prompt, replies)
        return await load_start_event(session, user_id=conversation.user_id, rows=replies)

    prompt = MessageRow(id=request.prompt.id, role=MessageRole.USER, content=request.prompt.content)
    prompt_branch = await _add_message(
        session, conversation, request, planned.parent, prompt, prompt.content
    )
    reply_branches = await _add_replies(session, conversation, request, prompt, replies)
    attachments = await link_attachments(
        session, attachments=planned.sources.prompt.attachments, message_id=prompt.id
    )

    # This is the usual send, so it reads back nothing that it has just written.
    await session.flush()
    messages = [Message.model_validate(row) for row in [prompt, *replies]]
    messages[0].attachments = [Attachment.model_validate(row) for row in attachments]
    branches = [branch for branch in [prompt_branch, *reply_branches] if branch is not None]
    return await create_start_event(
        session, user_id=conversation.user_id, messages=messages, branches=branches
    )


async def _add_replies(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    prompt: MessageRow,
    replies: Sequence[MessageRow],
) -> Sequence[BranchRow | None]:
    """Add `replies` under `prompt`. Return the branch that each one starts, if it starts one."""
    if len(replies) > 1:
        return await start_comparison(
            session,
            conversation=conversation,
            prompt=prompt,
            answers=replies,
            is_blind=request.is_blind,
        )
    [reply] = replies
    if request.prompt is not None:
        tree.continue_branch(session, conversation=conversation, parent=prompt, message=reply)
        return [None]
    return [await _add_message(session, conversation, request, prompt, reply, prompt.content)]


async def _add_message(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    parent: MessageRow | None,
    message: MessageRow,
    branch_name: str,
) -> BranchRow | None:
    add_to_tree = tree.start_branch if request.starts_branch else tree.append_message
    return await add_to_tree(
        session, conversation=conversation, parent=parent, message=message, branch_name=branch_name
    )
