from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_user
from branchlight.conversations.tree import lock_message
from branchlight.database import get_current_time
from branchlight.errors import ErrorCode, NotFoundError, TooManyRequestsError
from branchlight.feedback.models import FeedbackRow
from branchlight.feedback.schemas import FeedbackCreate

MAX_FEEDBACK_PER_HOUR = 30


async def create_feedback(
    session: AsyncSession, *, user_id: UUID, submission: FeedbackCreate
) -> FeedbackRow:
    """Store `submission`, or return the user's feedback that already has its id."""
    if submission.reported_message_id is not None:
        await lock_message(session, user_id=user_id, message_id=submission.reported_message_id)
    user = await lock_user(session, user_id=user_id)
    if feedback := await session.get(FeedbackRow, submission.id):
        if feedback.user_id != user_id:
            raise NotFoundError("Feedback")
        return feedback

    await _check_hourly_limit(session, user_id)
    feedback = FeedbackRow(
        id=submission.id,
        user_id=user_id,
        text=submission.text,
        reported_message_id=submission.reported_message_id,
        is_receipt_pending=user.email is not None,
        created_at=get_current_time(),
    )
    session.add(feedback)
    return feedback


async def _check_hourly_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = select(func.count()).where(
        FeedbackRow.user_id == user_id,
        FeedbackRow.created_at > get_current_time() - timedelta(hours=1),
    )
    if (await session.scalars(statement)).one() >= MAX_FEEDBACK_PER_HOUR:
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_REQUESTS, f"The limit is {MAX_FEEDBACK_PER_HOUR} messages an hour."
        )
