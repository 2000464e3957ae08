from datetime import timedelta

import structlog
from sqlalchemy import func, select

from branchlight.context import ServerContext
from branchlight.errors import ErrorCode
from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow
from branchlight.replies.outcomes import create_failed_outcome
from branchlight.replies.settlement import settle_reply

logger = structlog.get_logger()


async def fail_stalled_replies(context: ServerContext) -> None:
    """Fail and refund the attempts of processes that have died, keeping their checkpointed text."""
    expiry = timedelta(seconds=context.settings.reply_heartbeat_expiry_seconds)
    async with context.session_factory() as session:
        stalled_attempts = (
            await session.scalars(
                select(ReplyAttemptRow).where(
                    IS_RUNNING, ReplyAttemptRow.heartbeat_at < func.now() - expiry
                )
            )
        ).all()
    for attempt in stalled_attempts:
        logger.warning("reply_stalled", attempt_id=str(attempt.id))
        outcome = create_failed_outcome(ErrorCode.REPLY_INTERRUPTED, text=attempt.checkpoint_text)
        async with context.session_factory.begin() as session:
            await settle_reply(session, attempt=attempt, outcome=outcome)
