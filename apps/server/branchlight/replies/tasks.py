import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import func, select

from branchlight.context import ServerContext
from branchlight.errors import ErrorCode
from branchlight.replies.checkpoints import CHECKPOINT_INTERVAL_SECONDS
from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow
from branchlight.replies.outcomes import create_failed_outcome
from branchlight.replies.settlement import settle_reply

logger = structlog.get_logger()

# A database outage also expires the heartbeats of live processes. They renew them within this time.
HEARTBEAT_RENEWAL_SECONDS = 4 * CHECKPOINT_INTERVAL_SECONDS


async def fail_stalled_replies(context: ServerContext) -> None:
    """Fail and refund the attempts of processes that have died, keeping their checkpointed text."""
    if not await _list_stalled_attempts(context):
        return
    await asyncio.sleep(HEARTBEAT_RENEWAL_SECONDS)
    for attempt in await _list_stalled_attempts(context):
        logger.warning("reply_stalled", attempt_id=str(attempt.id))
        outcome = create_failed_outcome(ErrorCode.REPLY_INTERRUPTED, text=attempt.checkpoint_text)
        async with context.session_factory.begin() as session:
            await settle_reply(session, attempt=attempt, outcome=outcome)


async def _list_stalled_attempts(context: ServerContext) -> Sequence[ReplyAttemptRow]:
    expiry = timedelta(seconds=context.settings.reply_heartbeat_expiry_seconds)
    statement = select(ReplyAttemptRow).where(
        IS_RUNNING, ReplyAttemptRow.heartbeat_at < func.now() - expiry
    )
    async with context.session_factory() as session:
        return (await session.scalars(statement)).all()
