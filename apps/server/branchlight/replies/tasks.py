import asyncio
from collections.abc import Sequence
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
    """Fail and refund the attempts of processes that have died, keeping their checkpointed text.

    A database outage also stops the heartbeats of live processes. So that they have time to
    reconnect, the second half of the expiry period starts only when PostgreSQL has answered.
    """
    expiry = timedelta(seconds=context.settings.reply_heartbeat_expiry_seconds)
    if not await _list_stalled_attempts(context, min_heartbeat_age=expiry / 2):
        return
    await asyncio.sleep(expiry.total_seconds() / 2)
    for attempt in await _list_stalled_attempts(context, min_heartbeat_age=expiry):
        logger.warning("reply_stalled", attempt_id=str(attempt.id))
        outcome = create_failed_outcome(ErrorCode.REPLY_INTERRUPTED, text=attempt.checkpoint_text)
        async with context.session_factory.begin() as session:
            await settle_reply(session, attempt=attempt, outcome=outcome)


async def _list_stalled_attempts(
    context: ServerContext, *, min_heartbeat_age: timedelta
) -> Sequence[ReplyAttemptRow]:
    statement = select(ReplyAttemptRow).where(
        IS_RUNNING, ReplyAttemptRow.heartbeat_at < func.now() - min_heartbeat_age
    )
    async with context.session_factory() as session:
        return (await session.scalars(statement)).all()
