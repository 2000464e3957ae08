"""Differences: one model call that compares the complete answers of a comparison."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.comparisons.difference_analysis import format_differences_prompt
from branchlight.comparisons.models import CompareGroupRow, DifferenceReportRow
from branchlight.comparisons.schemas import DifferencesRequest
from branchlight.comparisons.service import list_answers, lock_group
from branchlight.context import ServerContext
from branchlight.conversations.models import MessageRow, MessageStatus
from branchlight.errors import ConflictError, ErrorCode
from branchlight.job_state import JobState
from branchlight.replies.jobs import ReplyJob, ReplyPlan
from branchlight.replies.model_selection import OutputKind
from branchlight.replies.models import AttemptKind
from branchlight.replies.pipeline import plan_replies
from branchlight.replies.reservation import NewAttempt, reserve_credits
from branchlight.replies.sources import ContextSources, SourceMessage

MIN_ANSWER_COUNT = 2


async def start_report(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    group_id: UUID,
    request: DifferencesRequest,
) -> tuple[DifferenceReportRow, ReplyJob | None]:
    """Replace the group's report. There is no job if the request is a repeat or one is running."""
    conversation, group = await lock_group(session, user_id=user.id, group_id=group_id)
    if previous_report := await find_report(session, group=group):
        if previous_report.id == request.id or previous_report.state is JobState.RUNNING:
            return previous_report, None
        await session.delete(previous_report)

    answers, plan = await plan_report(
        session, context, user=user, group=group, model_id=request.model_id
    )
    attempt = NewAttempt(id=request.id, message_id=None, kind=AttemptKind.DIFFERENCES, plan=plan)
    [job] = await reserve_credits(session, context, conversation=conversation, attempts=[attempt])
    report = DifferenceReportRow(
        id=request.id,
        compare_group_id=group.id,
        model_id=plan.model.id,
        state=JobState.RUNNING,
        message_ids=[answer.id for answer in answers],
        points=previous_report.points if previous_report else [],
    )
    session.add(report)
    return report, job


async def plan_report(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    group: CompareGroupRow,
    model_id: str | None,
) -> tuple[list[MessageRow], ReplyPlan]:
    """Return the group's complete text answers, and the model call that compares them."""
    answers = [
        answer
        for answer in await list_answers(session, group=group)
        if answer.status is MessageStatus.COMPLETE and answer.content
    ]
    if len(answers) < MIN_ANSWER_COUNT:
        raise ConflictError(
            ErrorCode.REPLY_NOT_COMPLETE,
            f"Differences requires {MIN_ANSWER_COUNT} complete text answers, not {len(answers)}.",
        )
    question = await session.get_one(MessageRow, group.prompt_message_id)
    prompt = format_differences_prompt(
        question=question.content, answers=[answer.content for answer in answers]
    )
    [plan] = await plan_replies(
        session,
        context,
        user=user,
        sources=ContextSources(prompt=SourceMessage("user", prompt, routing_text=question.content)),
        model_ids=[model_id],
        output_kind=OutputKind.TEXT,
    )
    return answers, plan


async def find_report(
    session: AsyncSession, *, group: CompareGroupRow
) -> DifferenceReportRow | None:
    return await session.scalar(select(DifferenceReportRow).filter_by(compare_group_id=group.id))
