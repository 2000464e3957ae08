"""The in-memory progress of one reply, which any number of subscribers read."""

import asyncio
from weakref import WeakSet

from branchlight.conversations.schemas import Message
from branchlight.errors import ErrorCode
from branchlight.schemas import UNSTORABLE_CHARACTER_PATTERN

PUBLISH_INTERVAL_MS = 40


class ReplyFeed:
    """Publishes the first token at once, then at most one chunk every `PUBLISH_INTERVAL_MS`.

    Subscribers keep their own index into `chunks`, so a slow one neither queues data nor blocks
    the writer.
    """

    def __init__(self) -> None:
        self.chunks: list[str] = []
        self.is_reasoning = False
        # The settled reply, or the reason why there is none. None while the feed is open.
        self.result: Message | ErrorCode | None = None
        # Set on every change.
        self.listeners: WeakSet[asyncio.Event] = WeakSet()
        self._pending_tokens: list[str] = []
        self._publish_timer: asyncio.TimerHandle | None = None

    @property
    def text(self) -> str:
        """The published text."""
        return "".join(self.chunks)

    def start_reasoning(self) -> None:
        if not self.is_reasoning and not self.chunks:
            self.is_reasoning = True
            self._notify_listeners()

    def append_text(self, text: str) -> None:
        self._pending_tokens.append(text)
        if self._publish_timer is None:
            self._publish_periodically()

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
        self._notify_listeners()

    def _publish_periodically(self) -> None:
        self._publish_timer = None
        if self._pending_tokens:
            self.flush_text()
            # All feeds publish on the same ticks, so one iteration of the loop serves them all.
            loop = asyncio.get_running_loop()
            delay_ms = PUBLISH_INTERVAL_MS - round(loop.time() * 1000) % PUBLISH_INTERVAL_MS
            self._publish_timer = loop.call_later(delay_ms / 1000, self._publish_periodically)

    def _notify_listeners(self) -> None:
        for listener in self.listeners:
            listener.set()
