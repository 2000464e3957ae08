"""Merge: one reply, on a new branch, that combines excerpts of several messages."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.context import ServerContext
from branchlight.conversations import tree
from branchlight.conversations.models import BranchOrigin, ConversationRow, MessageRow
from branchlight.errors import NotFoundError
from branchlight.job_state import JobState
from branchlight.merges.excerpts import find_common_ancestor, resolve_excerpts
from branchlight.merges.models import MergeJobRow
from branchlight.merges.prompts import format_merge_prompt
from branchlight.merges.schemas import MergeEstimateRequest, MergeExcerpt, MergeRequest
from branchlight.replies.jobs import ReplyJob, ReplyPlan
from branchlight.replies.model_selection import OutputKind
from branchlight.replies.models import AttemptKind
from branchlight.replies.pipeline import plan_replies
from branchlight.replies.previews import estimate_cost
from branchlight.replies.reply_rows import create_reply
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.schemas import CostEstimate, DraftPrompt
from branchlight.replies.sources import load_sources

DEFAULT_BRANCH_NAME = "Merged"


async def start_merge(
    session: AsyncSession, context: ServerContext, *, user: SessionUser, request: MergeRequest
) -> tuple[MergeJobRow, ReplyJob | None]:
    """Store the merge and its empty result. There is no reply job if the request is a repeat."""
    conversation = await tree.lock_conversation(
        session, user_id=user.id, conversation_id=request.conversation_id
    )
    repeated_merge = await session.get(MergeJobRow, request.id)
    if repeated_merge is not None and repeated_merge.conversation_id == conversation.id:
        return repeated_merge, None

    excerpts, ancestor, plan = await _plan_request(session, context, user, conversation, request)
    result = create_reply(message_id=uuid4(), plan=plan)
    attempt = NewAttempt(id=request.id, message_id=result.id, kind=AttemptKind.MERGE, plan=plan)
    [job] = await reserve_credits(session, context, conversation=conversation, attempts=[attempt])
    await tree.start_branch(
        session,
        conversation=conversation,
        parent=ancestor,
        message=result,
        branch_name=request.branch_name or request.instructions.strip() or DEFAULT_BRANCH_NAME,
        origin=BranchOrigin.MERGE,
    )
    merge_job = MergeJobRow(
        id=request.id,
        conversation_id=conversation.id,
        source_message_ids=[excerpt.source_message_id for excerpt in excerpts],
        excerpts=[excerpt.text for excerpt in excerpts],
        instructions=request.instructions,
        model_id=plan.model.id,
        state=JobState.RUNNING,
        result_message_id=result.id,
    )
    session.add(merge_job)
    return merge_job, job


async def estimate_merge_cost(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    request: MergeEstimateRequest,
) -> CostEstimate:
    conversation = await tree.find_conversation(
        session, user_id=user.id, conversation_id=request.conversation_id
    )
    if conversation is None:
        raise NotFoundError("Conversation")
    _, _, plan = await _plan_request(session, context, user, conversation, request)
    return estimate_cost([plan], credit_balance=user.credit_balance)


async def plan_merge(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    conversation: ConversationRow,
    ancestor: MessageRow | None,
    excerpts: Sequence[str],
    instructions: str,
    model_id: str | None,
) -> ReplyPlan:
    """Plan a call with the usual context up to `ancestor`, then the merge as a user turn."""
    prompt = DraftPrompt(content=format_merge_prompt(excerpts=excerpts, instructions=instructions))
    sources = await load_sources(
        session, user=user, conversation=conversation, parent=ancestor, prompt=prompt
    )
    routing_text = "\n".join([instructions, *excerpts])
    [plan] = await plan_replies(
        session,
        context,
        user=user,
        sources=replace(sources, prompt=sources.prompt._replace(routing_text=routing_text)),
        model_ids=[model_id],
        output_kind=OutputKind.TEXT,
    )
    return plan


async def _plan_request(
    session: AsyncSession,
    context: ServerContext,
    user: SessionUser,
    conversation: ConversationRow,
    request: MergeEstimateRequest,
) -> tuple[list[MergeExcerpt], MessageRow | None, ReplyPlan]:
    excerpts = await resolve_excerpts(
        session, conversation_id=conversation.id, excerpts=request.excerpts
    )
    ancestor = await find_common_ancestor(
        session, message_ids={excerpt.source_message_id for excerpt in excerpts}
    )
    plan = await plan_merge(
        session,
        context,
        user=user,
        conversation=conversation,
        ancestor=ancestor,
        excerpts=[excerpt.text for excerpt in excerpts],
        instructions=request.instructions,
        model_id=request.model_id,
    )
    return excerpts, ancestor, plan
