"""The in-memory progress of one reply, which any number of subscribers read."""

import asyncio

from branchlight.conversations.schemas import Message
from branchlight.errors import ErrorCode
from branchlight.schemas import UNSTORABLE_CHARACTER_PATTERN
from branchlight.ticks import TICK_INTERVAL_MS, get_next_tick_time


class ReplyFeed:
    """Publishes the first token at once, then at most one chunk a tick.

    Subscribers keep their own index into `chunks`, so a slow one neither queues data nor blocks
    the writer.
    """

    def __init__(self) -> None:
        self.chunks: list[str] = []
        self.is_reasoning = False
        # The settled reply, or the reason why there is none. None while the feed is open.
        self.result: Message | ErrorCode | None = None
        # Set on every change.
        self.listeners: set[asyncio.Event] = set()
        self._loop = asyncio.get_running_loop()
        self._closed = asyncio.Event()
        self._pending_tokens: list[str] = []
        self._next_publish_time = 0.0

    @property
    def text(self) -> str:
        """The published text."""
        return "".join(self.chunks)

    def start_reasoning(self) -> None:
        if not (self.is_reasoning or self.chunks or self._pending_tokens):
            self.is_reasoning = True
            self._notify_listeners()

    def append_text(self, text: str) -> None:
        self._pending_tokens.append(text)
        if self._loop.time() >= self._next_publish_time:
            self._queue_flush()
        elif len(self._pending_tokens) == 1:
            # This token is published with the next tick's, or at the end of that tick. An earlier
            # deadline could precede the tick's read, and make every later token one tick late.
            deadline = self._next_publish_time + TICK_INTERVAL_MS / 1000
            self._loop.call_at(deadline, self._flush_overdue_text, len(self.chunks))

    def flush_text(self) -> None:
        """Publish the pending tokens now."""
        chunk = "".join(self._pending_tokens)
        self._pending_tokens.clear()
        if chunk:
            self.chunks.append(UNSTORABLE_CHARACTER_PATTERN.sub("\N{REPLACEMENT CHARACTER}", chunk))
            self.is_reasoning = False
            self._notify_listeners()

    def close(self, result: Message | ErrorCode) -> None:
        self.flush_text()
        self.result = result
        self._closed.set()
        self._notify_listeners()

    async def wait_until_closed(self) -> None:
        await self._closed.wait()

    def _queue_flush(self) -> None:
        """Flush behind the current read, so that the chunk includes all of its tokens."""
        self._next_publish_time = get_next_tick_time(self._loop)
        self._loop.call_soon(self.flush_text)

    def _flush_overdue_text(self, chunk_count: int) -> None:
        """Do nothing if a chunk has been published since the feed had `chunk_count` chunks."""
        if len(self.chunks) == chunk_count:
            self._queue_flush()

    def _notify_listeners(self) -> None:
        for listener in self.listeners:
            listener.set()
