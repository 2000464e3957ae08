"""Follows replies for one client: from memory if this process runs them, else from checkpoints."""

import asyncio
from collections.abc import AsyncGenerator, Sequence
from contextlib import suppress
from uuid import UUID

from anyio import CancelScope
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.context import ServerContext
from branchlight.conversations.models import MessageStatus
from branchlight.conversations.schemas import Message
from branchlight.database import TRANSIENT_DATABASE_ERRORS
from branchlight.errors import ErrorCode, NotFoundError
from branchlight.replies.checkpoints import (
    CHECKPOINT_INTERVAL_SECONDS,
    StoredReply,
    load_stored_replies,
)
from branchlight.replies.events import DoneEvent, ErrorEvent, ReasoningEvent, ReplyEvent, TokenEvent
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.runner import ReplyRunner


class Subscription:
    """One client's position in one reply's feed."""

    def __init__(self, reply: Message, feed: ReplyFeed) -> None:
        self.reply = reply
        self.feed = feed
        self.is_finished = False
        self._sent_chunk_count = 0
        self._is_reasoning_sent = False

    def read_events(self) -> list[ReplyEvent]:
        """Return the events for what has changed since the last call."""
        events: list[ReplyEvent] = []
        if self.feed.is_reasoning and not self._is_reasoning_sent:
            self._is_reasoning_sent = True
            events.append(ReasoningEvent(message_id=self.reply.id))
        if text := "".join(self.feed.chunks[self._sent_chunk_count :]):
            self._sent_chunk_count = len(self.feed.chunks)
            events.append(
                TokenEvent(message_id=self.reply.id, model_id=self.reply.model_id, text=text)
            )
        if self.feed.result is not None:
            self.is_finished = True
            events.append(_create_final_event(self.reply.id, self.feed.result))
        return events


class CheckpointSubscription(Subscription):
    """Follows a reply that is finished, or that another process runs, in a feed of its own."""

    def __init__(self, stored: StoredReply) -> None:
        super().__init__(stored.message, ReplyFeed())
        self._attempt_id = stored.running_attempt.id if stored.running_attempt else None
        self.update_feed(stored)

    def update_feed(self, stored: StoredReply | None) -> None:
        if stored is None:
            self.feed.close(ErrorCode.NOT_FOUND)
        elif stored.running_attempt is None or stored.running_attempt.id != self._attempt_id:
            self._extend_text(stored.message.content)
            self.feed.close(stored.message)
        else:
            self._extend_text(stored.running_attempt.checkpoint_text)
            if stored.running_attempt.is_reasoning:
                self.feed.start_reasoning()

    def _extend_text(self, full_text: str) -> None:
        published_text = self.feed.text
        # False if settlement removed a citation. The `done` event then corrects the text.
        if full_text.startswith(published_text):
            self.feed.append_text(full_text.removeprefix(published_text))
            self.feed.flush_text()


async def subscribe_to_replies(
    session: AsyncSession, runner: ReplyRunner, *, user_id: UUID, message_ids: Sequence[UUID]
) -> list[Subscription]:
    stored_replies = await load_stored_replies(session, user_id=user_id, message_ids=message_ids)
    if stored_replies.keys() != set(message_ids):
        raise NotFoundError("Reply")
    subscriptions = []
    for stored in stored_replies.values():
        feed = runner.find_feed(stored.running_attempt.id) if stored.running_attempt else None
        subscriptions.append(
            Subscription(stored.message, feed) if feed else CheckpointSubscription(stored)
        )
    return subscriptions


async def stream_events(subscriptions: Sequence[Subscription]) -> AsyncGenerator[ReplyEvent, None]:
    """Yield the events of all `subscriptions` as they occur, until each one has ended."""
    has_changed = asyncio.Event()
    has_changed.set()
    for subscription in subscriptions:
        subscription.feed.listeners.add(has_changed)
    try:
        while unfinished := [item for item in subscriptions if not item.is_finished]:
            await has_changed.wait()
            has_changed.clear()
            for subscription in unfinished:
                for event in subscription.read_events():
                    yield event
    finally:
        for subscription in subscriptions:
            subscription.feed.listeners.discard(has_changed)


async def poll_checkpoints(
    context: ServerContext, *, user_id: UUID, subscriptions: Sequence[Subscription]
) -> None:
    """Update each `CheckpointSubscription` until its reply is settled."""
    while polled := {
        subscription.reply.id: subscription
        for subscription in subscriptions
        if isinstance(subscription, CheckpointSubscription) and subscription.feed.result is None
    }:
        await asyncio.sleep(CHECKPOINT_INTERVAL_SECONDS)
        # Shielded, so that a disconnect never interrupts a statement or the connection's release.
        with CancelScope(shield=True), suppress(*TRANSIENT_DATABASE_ERRORS):
            async with context.session_factory() as session:
                stored = await load_stored_replies(session, user_id=user_id, message_ids=polled)
            for message_id, subscription in polled.items():
                subscription.update_feed(stored.get(message_id))


def _create_final_event(message_id: UUID, result: Message | ErrorCode) -> DoneEvent | ErrorEvent:
    if isinstance(result, ErrorCode):
        code, reply = result, None
    elif result.status in {MessageStatus.COMPLETE, MessageStatus.CANCELLED}:
        return DoneEvent(message_id=message_id, message=result)
    else:
        code, reply = result.error_code or ErrorCode.REPLY_INTERRUPTED, result
    return ErrorEvent(
        message_id=message_id, code=code, message=f"The reply failed: {code}.", reply=reply
    )
