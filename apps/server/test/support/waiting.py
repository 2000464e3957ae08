import asyncio
import inspect
from collections.abc import Callable
from typing import Any

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(condition: Callable[[], Any], *, timeout_seconds: float = 60) -> Any:
    """Call `condition`, which may be async, until it returns a truthy value. Return that value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = condition()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
