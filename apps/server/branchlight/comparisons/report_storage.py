"""Stores the result of a Differences call. The reply pipeline calls this when it settles one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.comparisons.difference_analysis import parse_difference_points
from branchlight.comparisons.models import DifferenceReportRow
from branchlight.comparisons.quotes import AnalyzedAnswer
from branchlight.comparisons.schemas import DifferencePoint
from branchlight.conversations.models import FinishReason, MessageRow
from branchlight.errors import ErrorCode
from branchlight.job_state import JobState
from branchlight.replies.models import AttemptState
from branchlight.replies.outcomes import ReplyOutcome, create_failed_outcome


async def finish_difference_report(
    session: AsyncSession, *, report_id: UUID, outcome: ReplyOutcome
) -> ReplyOutcome:
    """Store the verified points. Return `outcome`, or a failure if it contains no such point."""
    report = await session.get(DifferenceReportRow, report_id)
    if report is None:
        return outcome

    is_complete = outcome.state is AttemptState.COMPLETE
    points = await _extract_points(session, report, outcome.text) if is_complete else []
    if points:
        report.state = JobState.DONE
        report.points = [point.model_dump(mode="json") for point in points]
        report.credits_charged = outcome.charge
        return outcome

    report.state = JobState.FAILED
    report.error_code = outcome.error_code or _get_empty_report_code(outcome)
    return create_failed_outcome(report.error_code)


async def _extract_points(
    session: AsyncSession, report: DifferenceReportRow, model_output: str
) -> list[DifferencePoint]:
    answers = await session.scalars(select(MessageRow).where(MessageRow.id.in_(report.message_ids)))
    answers_by_number = {
        report.message_ids.index(answer.id) + 1: AnalyzedAnswer(answer.id, answer.content)
        for answer in answers
    }
    return parse_difference_points(model_output, answers_by_number=answers_by_number)


def _get_empty_report_code(outcome: ReplyOutcome) -> ErrorCode:
    is_cut_short = outcome.finish_reason is FinishReason.CREDIT_LIMIT
    return ErrorCode.INSUFFICIENT_CREDITS if is_cut_short else ErrorCode.EMPTY_REPLY
