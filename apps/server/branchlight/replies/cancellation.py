from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow


async def request_cancellation(session: AsyncSession, *, condition: ColumnElement[bool]) -> None:
    """Flag the running attempts that match. Their process stops them at its next checkpoint."""
    await session.execute(
        update(ReplyAttemptRow).where(condition, IS_RUNNING).values(is_cancel_requested=True)
    )
