"""The in-memory progress of one reply, which any number of subscribers read."""

import asyncio

from branchlight.conversations.schemas import Message
from branchlight.errors import ErrorCode
from branchlight.schemas import UNSTORABLE_CHARACTER_PATTERN

# Shorter than `TICK_INTERVAL_MS`, so that a feed that is behind its stream's reads catches up.
PUBLISH_INTERVAL_SECONDS = 0.04


class ReplyFeed:
    """Publishes the first token at once, then at most one chunk every `PUBLISH_INTERVAL_SECONDS`.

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
        if not self._pending_tokens:
            # Even a time in the past queues the flush after the other tokens of this read.
            self._loop.call_at(self._next_publish_time, self.flush_text)
        self._pending_tokens.append(text)

    def flush_text(self) -> None:
        """Publish the pending tokens now, regardless of the interval."""
        chunk = "".join(self._pending_tokens)
        self._pending_tokens.clear()
        if chunk:
            self.chunks.append(UNSTORABLE_CHARACTER_PATTERN.sub("\N{REPLACEMENT CHARACTER}", chunk))
            self.is_reasoning = False
            self._next_publish_time = self._loop.time() + PUBLISH_INTERVAL_SECONDS
            self._notify_listeners()

    def close(self, result: Message | ErrorCode) -> None:
        self.flush_text()
        self.result = result
        self._closed.set()
        self._notify_listeners()

    async def wait_until_closed(self) -> None:
        await self._closed.wait()

    def _notify_listeners(self) -> None:
        for listener in self.listeners:
            listener.set()
