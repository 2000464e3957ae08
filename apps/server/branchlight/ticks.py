"""The clock on which all streams are read and published.

Serving every stream in one burst costs much less CPU time than waking for each token.
"""

import asyncio
from collections.abc import Callable
from functools import lru_cache

TICK_INTERVAL_MS = 40


def get_next_tick_time(loop: asyncio.AbstractEventLoop) -> float:
    """Return the time of the next tick on the clock of `loop`."""
    current_ms = round(loop.time() * 1000)
    return (current_ms - current_ms % TICK_INTERVAL_MS + TICK_INTERVAL_MS) / 1000


def call_on_next_tick(loop: asyncio.AbstractEventLoop, callback: Callable[[], None]) -> None:
    _schedule_tick(loop, get_next_tick_time(loop)).add_done_callback(lambda _tick: callback())


# Cached, so that all streams share one timer.
@lru_cache(maxsize=1)
def _schedule_tick(loop: asyncio.AbstractEventLoop, tick_time: float) -> asyncio.Future[None]:
    tick = loop.create_future()
    loop.call_at(tick_time, tick.set_result, None)
    return tick
