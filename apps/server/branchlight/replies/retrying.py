"""Generates a failed reply again under the same message id, so that failures add no nodes."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.catalog.catalog import Capability
from branchlight.comparisons.service import replace_compared_model
from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow, MessageRow, MessageStatus
from branchlight.conversations.schemas import RoutingReason
from branchlight.conversations.tree import lock_message
from branchlight.errors import ConflictError, ErrorCode
from branchlight.job_state import JobState
from branchlight.merges.models import MergeJobRow
from branchlight.merges.service import plan_merge
from branchlight.replies.events import StartEvent
from branchlight.replies.jobs import ReplyJob, ReplyPlan
from branchlight.replies.model_selection import OutputKind
from branchlight.replies.models import AttemptKind, ReplyAttemptRow
from branchlight.replies.pipeline import plan_replies
from branchlight.replies.reply_rows import reset_reply
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.schemas import RetryRequest
from branchlight.replies.sources import load_sources
from branchlight.replies.start_event import load_start_event


async def retry_reply(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    message_id: UUID,
    request: RetryRequest,
) -> tuple[StartEvent, list[ReplyJob]]:
    """Return the reset reply, and the job to start. A repeated request has no job."""
    conversation, reply = await lock_message(session, user_id=user.id, message_id=message_id)
    repeated_attempt = await session.get(ReplyAttemptRow, request.attempt_id)
    if repeated_attempt is not None and repeated_attempt.message_id == reply.id:
        return await load_start_event(session, user_id=user.id, rows=[reply]), []
    if reply.status is not MessageStatus.FAILED:
        raise ConflictError(ErrorCode.CONFLICT, f"The reply is {reply.status}, not failed.")

    merge_job = await session.scalar(select(MergeJobRow).filter_by(result_message_id=reply.id))
    keeps_model = "model_id" not in request.model_fields_set
    model_id = reply.model_id if keeps_model else request.model_id
    plan = await _plan_retry(session, context, user, conversation, reply, merge_job, model_id)
    if keeps_model and reply.routing_reason is not None:
        routing_reason = RoutingReason.model_validate(reply.routing_reason)
        plan = replace(plan, selection=replace(plan.selection, routing_reason=routing_reason))

    kind = AttemptKind.COMPARE if reply.compare_group_id else AttemptKind.CHAT
    if merge_job is not None:
        kind = AttemptKind.MERGE
        merge_job.model_id = plan.model.id
        merge_job.state = JobState.RUNNING
    attempt = NewAttempt(id=request.attempt_id, message_id=reply.id, kind=kind, plan=plan)
    jobs = await reserve_credits(session, context, conversation=conversation, attempts=[attempt])

    previous_model_id = reply.model_id
    reset_reply(reply, plan=plan)
    reply.revision = conversation.revision
    if reply.compare_group_id is not None:
        await replace_compared_model(
            session,
            catalog=context.catalog,
            conversation=conversation,
            answer=reply,
            previous_model_id=previous_model_id,
        )
    return await load_start_event(session, user_id=user.id, rows=[reply]), jobs


async def _plan_retry(
    session: AsyncSession,
    context: ServerContext,
    user: SessionUser,
    conversation: ConversationRow,
    reply: MessageRow,
    merge_job: MergeJobRow | None,
    model_id: str | None,
) -> ReplyPlan:
    parent = await session.get(MessageRow, reply.parent_id) if reply.parent_id else None
    if merge_job is not None:
        return await plan_merge(
            session,
            context,
            user=user,
            conversation=conversation,
            ancestor=parent,
            excerpts=merge_job.excerpts,
            instructions=merge_job.instructions,
            model_id=model_id,
        )
    sources = await load_sources(
        session, user=user, conversation=conversation, parent=parent, prompt=None
    )
    previous_model = context.catalog.find_model(str(reply.model_id))
    was_image = previous_model is not None and Capability.IMAGE in previous_model.capabilities
    [plan] = await plan_replies(
        session,
        context,
        user=user,
        sources=sources,
        model_ids=[model_id],
        output_kind=OutputKind.IMAGE if was_image and model_id is None else OutputKind.ANY,
    )
    return plan
