"""The clock on which all streams are read and published.

Serving every stream in one burst costs much less CPU time than waking for each token.
"""

import asyncio

TICK_INTERVAL_MS = 40


def get_next_tick_time() -> float:
    """Return the time of the next tick on the event loop's clock."""
    current_ms = round(asyncio.get_running_loop().time() * 1000)
    return (current_ms - current_ms % TICK_INTERVAL_MS + TICK_INTERVAL_MS) / 1000


async def wait_for_next_tick() -> None:
    await asyncio.sleep(get_next_tick_time() - asyncio.get_running_loop().time())
