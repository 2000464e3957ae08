from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.replies.models import AttemptState, ReplyAttemptRow


async def request_cancellation(session: AsyncSession, *, condition: ColumnElement[bool]) -> None:
    """Flag the running attempts that match. Their process stops them at its next checkpoint."""
    await session.execute(
        update(ReplyAttemptRow)
        .where(condition, ReplyAttemptRow.state == AttemptState.RUNNING)
        .values(is_cancel_requested=True)
    )
