"""The clock on which all streams are read and published.

Serving every stream in one burst costs much less CPU time than waking for each token.
"""

import asyncio
from functools import lru_cache

TICK_INTERVAL_MS = 40


def get_next_tick_time(loop: asyncio.AbstractEventLoop) -> float:
    """Return the time of the next tick on the clock of `loop`."""
    current_ms = round(loop.time() * 1000)
    return (current_ms - current_ms % TICK_INTERVAL_MS + TICK_INTERVAL_MS) / 1000


async def wait_for_next_tick(loop: asyncio.AbstractEventLoop) -> None:
    await _schedule_tick(loop, get_next_tick_time(loop)).wait()


# Cached, so that all streams share one timer.
@lru_cache(maxsize=1)
def _schedule_tick(loop: asyncio.AbstractEventLoop, tick_time: float) -> asyncio.Event:
    tick = asyncio.Event()
    loop.call_at(tick_time, tick.set)
    return tick
