"""The clock on which all provider streams are read.

Serving every stream in one burst costs much less CPU time than waking for each token.
"""

import asyncio
from collections.abc import Callable
from functools import lru_cache

TICK_INTERVAL_MS = 45
# Between batches, the event loop sends what it has read and serves requests. A smaller batch costs
# more CPU time, and a larger one delays its tokens.
BATCH_SIZE = 16

TickCallback = Callable[[], None]


def call_on_next_tick(loop: asyncio.AbstractEventLoop, callback: TickCallback) -> None:
    """A tick runs its callbacks in order, `BATCH_SIZE` in each iteration of `loop`."""
    _schedule_tick(loop, _get_next_tick_time(loop)).append(callback)


def _get_next_tick_time(loop: asyncio.AbstractEventLoop) -> float:
    """The result is later than `loop.time()`, so no callback joins a tick that has started."""
    current_ms = round(loop.time() * 1000)
    return (current_ms - current_ms % TICK_INTERVAL_MS + TICK_INTERVAL_MS) / 1000


# Cached, so that all streams share one timer.
@lru_cache(maxsize=1)
def _schedule_tick(loop: asyncio.AbstractEventLoop, tick_time: float) -> list[TickCallback]:
    callbacks: list[TickCallback] = []
    loop.call_at(tick_time, _queue_next_batch, loop, callbacks)
    return callbacks


def _queue_next_batch(loop: asyncio.AbstractEventLoop, callbacks: list[TickCallback]) -> None:
    for callback in callbacks[:BATCH_SIZE]:
        loop.call_soon(callback)
    if remaining_callbacks := callbacks[BATCH_SIZE:]:
        loop.call_soon(_queue_next_batch, loop, remaining_callbacks)
