"""Sends replies to a client as server-sent events."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import aclosing
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sse_starlette import EventSourceResponse, ServerSentEvent

from branchlight.context import ServerContext
from branchlight.conversations.models import MessageRole
from branchlight.replies.events import ReplyEvent, StartEvent
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.runner import ReplyRunner
from branchlight.replies.subscriptions import (
    Subscription,
    poll_checkpoints,
    stream_events,
    subscribe_to_replies,
)

# A response that is still unsent this long after its replies ended is aborted. It can be resumed.
# The library's `send_timeout` would start a timer for each event.
DELIVERY_TIMEOUT_SECONDS = 60


async def commit_and_stream(
    session: AsyncSession,
    context: ServerContext,
    runner: ReplyRunner,
    *,
    user_id: UUID,
    start_event: StartEvent,
    jobs: Sequence[ReplyJob],
) -> EventSourceResponse:
    """Commit, start `jobs` and stream the replies. Without jobs, resume the stored replies."""
    await session.commit()
    feeds_by_message_id = {job.attempt.message_id: runner.start_job(job) for job in jobs}

    replies = [item for item in start_event.messages if item.role is MessageRole.ASSISTANT]
    if jobs:
        subscriptions = [Subscription(reply, feeds_by_message_id[reply.id]) for reply in replies]
    else:
        subscriptions = await subscribe_to_replies(
            session, runner, user_id=user_id, message_ids=[reply.id for reply in replies]
        )
    return create_event_response(
        context, user_id=user_id, subscriptions=subscriptions, start_event=start_event
    )


def create_event_response(
    context: ServerContext,
    *,
    user_id: UUID,
    subscriptions: Sequence[Subscription],
    start_event: StartEvent | None = None,
) -> EventSourceResponse:
    async def encode_events() -> AsyncIterator[ServerSentEvent]:
        # iOS reports a response only after the first byte of its body.
        yield _encode_event(start_event) if start_event else ServerSentEvent(comment="connected")
        async with aclosing(stream_events(subscriptions)) as events:
            async for event in events:
                yield _encode_event(event)

    async def supervise_stream() -> None:
        await poll_checkpoints(context, user_id=user_id, subscriptions=subscriptions)
        for subscription in subscriptions:
            await subscription.feed.wait_until_closed()
        await asyncio.sleep(DELIVERY_TIMEOUT_SECONDS)
        raise TimeoutError(f"The client did not read its replies in {DELIVERY_TIMEOUT_SECONDS} s.")

    return EventSourceResponse(
        encode_events(),
        # Runs beside the stream, and is cancelled with it.
        data_sender_callable=supervise_stream,
        shutdown_grace_period=context.settings.shutdown_grace_seconds,
    )


def _encode_event(event: ReplyEvent) -> ServerSentEvent:
    return ServerSentEvent(event.model_dump_json(), event=event.name)
