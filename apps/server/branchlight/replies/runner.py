"""Runs this process's replies, independently of the requests that started them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

import structlog

from branchlight.context import ServerContext
from branchlight.conversations.schemas import Message
from branchlight.database import retry_transaction
from branchlight.errors import ErrorCode
from branchlight.replies.checkpoints import (
    CHECKPOINT_INTERVAL_SECONDS,
    load_stored_replies,
    write_checkpoints,
)
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.generation import SHUTDOWN_MESSAGE, generate_reply
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.outcomes import ReplyOutcome
from branchlight.replies.settlement import settle_reply

logger = structlog.get_logger()

FINAL_SETTLEMENT_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class _RunningReply:
    feed: ReplyFeed
    # Two tasks, so that Stop cancels the generation and never the settlement.
    generation: asyncio.Task[ReplyOutcome]
    settlement: asyncio.Task[None]


class ReplyRunner:
    def __init__(self, context: ServerContext) -> None:
        self._context = context
        self._replies_by_attempt_id: dict[UUID, _RunningReply] = {}

    def start_job(self, job: ReplyJob) -> ReplyFeed:
        """Generate and settle `job`. The transaction that reserved it must have committed."""
        feed = ReplyFeed()
        generation = asyncio.create_task(generate_reply(self._context, job=job, feed=feed))
        settlement = asyncio.create_task(self._settle_when_generated(job, feed, generation))
        self._replies_by_attempt_id[job.attempt.id] = _RunningReply(feed, generation, settlement)
        return feed

    def find_feed(self, attempt_id: UUID) -> ReplyFeed | None:
        """Return None unless this process is running the attempt."""
        reply = self._replies_by_attempt_id.get(attempt_id)
        return reply.feed if reply else None

    def stop_attempt(self, attempt_id: UUID) -> None:
        if reply := self._replies_by_attempt_id.get(attempt_id):
            # Queued behind the task's first step: cancelled before it, a task returns no outcome.
            asyncio.get_running_loop().call_soon(reply.generation.cancel)

    async def wait_until_settled(self, attempt_id: UUID) -> None:
        if reply := self._replies_by_attempt_id.get(attempt_id):
            await asyncio.wait([reply.settlement])

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Write checkpoints until the block exits, then let the running replies finish."""
        checkpoint_task = asyncio.create_task(self._write_checkpoints_periodically())
        try:
            yield
            await self._drain_replies()
        finally:
            checkpoint_task.cancel()
            await asyncio.wait([checkpoint_task])

    async def _settle_when_generated(
        self, job: ReplyJob, feed: ReplyFeed, generation: asyncio.Task[ReplyOutcome]
    ) -> None:
        try:
            feed.close(await self._commit_settlement(job, await generation))
        except Exception:
            # Without a heartbeat, `fail_stalled_replies` fails and refunds the attempt.
            logger.exception("settlement_failed", attempt_id=str(job.attempt.id))
            feed.close(ErrorCode.INTERNAL_ERROR)
        finally:
            del self._replies_by_attempt_id[job.attempt.id]

    @retry_transaction
    async def _commit_settlement(self, job: ReplyJob, outcome: ReplyOutcome) -> Message | ErrorCode:
        """Return the settled reply, or `NOT_FOUND` if the job has no message any more."""
        async with self._context.session_factory.begin() as session:
            reply = await settle_reply(
                session, attempt=job.attempt, outcome=outcome, key=job.plan.selection.key
            )
            if reply is not None:
                return reply
            if job.attempt.message_id is None:
                return ErrorCode.NOT_FOUND
            # Another process, or a commit whose confirmation was lost, can have settled it.
            replies = await load_stored_replies(
                session, user_id=job.attempt.user_id, message_ids=[job.attempt.message_id]
            )
            return replies[job.attempt.message_id].message if replies else ErrorCode.NOT_FOUND

    async def _write_checkpoints_periodically(self) -> None:
        while True:
            await asyncio.sleep(CHECKPOINT_INTERVAL_SECONDS)
            try:
                await self._write_checkpoints()
            except Exception as error:
                logger.warning("checkpoint_failed", reason=str(error).partition("\n")[0])

    async def _write_checkpoints(self) -> None:
        feeds = {
            attempt_id: reply.feed for attempt_id, reply in self._replies_by_attempt_id.items()
        }
        if not feeds:
            return
        async with self._context.autocommit_engine.connect() as connection:
            for attempt_id in await write_checkpoints(connection, feeds_by_attempt_id=feeds):
                self.stop_attempt(attempt_id)

    async def _drain_replies(self) -> None:
        """Wait for the running replies. After the grace period, fail and refund the rest."""
        await self._wait_for_settlements(self._context.settings.shutdown_grace_seconds)
        for reply in self._replies_by_attempt_id.values():
            reply.generation.cancel(SHUTDOWN_MESSAGE)
        await self._wait_for_settlements(FINAL_SETTLEMENT_TIMEOUT_SECONDS)

    async def _wait_for_settlements(self, timeout_seconds: float) -> None:
        if settlements := [reply.settlement for reply in self._replies_by_attempt_id.values()]:
            await asyncio.wait(settlements, timeout=timeout_seconds)
