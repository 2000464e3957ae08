"""Sends replies to a client as server-sent events."""

from collections.abc import AsyncIterator, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sse_starlette import EventSourceResponse, ServerSentEvent

from branchlight.comparisons.models import CompareGroupRow
from branchlight.context import ServerContext
from branchlight.conversations.listing import get_conversation
from branchlight.conversations.message_pages import convert_message_rows
from branchlight.conversations.models import BranchRow, MessageRole, MessageRow
from branchlight.replies.events import ReplyEvent, StartEvent
from branchlight.replies.runner import ReplyRunner
from branchlight.replies.sending import StartedReplies
from branchlight.replies.subscriptions import (
    Subscription,
    poll_checkpoints,
    stream_events,
    subscribe_to_replies,
)

# A client that reads nothing for this long is disconnected. It can resume.
SEND_TIMEOUT_SECONDS = 60


async def commit_and_stream(
    session: AsyncSession,
    context: ServerContext,
    runner: ReplyRunner,
    *,
    user_id: UUID,
    started: StartedReplies,
) -> EventSourceResponse:
    """Commit the transaction that stored `started`, run its jobs, and stream its replies."""
    start_event = await _create_start_event(session, user_id, started.messages)
    await session.commit()
    feeds = [runner.start_job(job) for job in started.jobs]

    replies = [item for item in start_event.messages if item.role is MessageRole.ASSISTANT]
    if feeds:
        subscriptions = list(map(Subscription, replies, feeds))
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
        async for event in stream_events(subscriptions):
            yield _encode_event(event)

    return EventSourceResponse(
        encode_events(),
        # Runs beside the stream, and is cancelled with it.
        data_sender_callable=partial(
            poll_checkpoints, context, user_id=user_id, subscriptions=subscriptions
        ),
        send_timeout=SEND_TIMEOUT_SECONDS,
        shutdown_grace_period=context.settings.shutdown_grace_seconds,
    )


def _encode_event(event: ReplyEvent) -> ServerSentEvent:
    return ServerSentEvent(event.model_dump_json(), event=event.name)


async def _create_start_event(
    session: AsyncSession, user_id: UUID, rows: Sequence[MessageRow]
) -> StartEvent:
    conversation = await get_conversation(
        session, user_id=user_id, conversation_id=rows[0].conversation_id
    )
    group_id = rows[-1].compare_group_id
    return StartEvent(
        conversation=conversation,
        messages=await convert_message_rows(session, rows),
        branches=[
            await session.get_one(BranchRow, row.branch_id) for row in rows if row.starts_branch
        ],
        compare_group=await session.get_one(CompareGroupRow, group_id) if group_id else None,
    )
