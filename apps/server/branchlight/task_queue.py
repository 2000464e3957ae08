from collections.abc import Awaitable, Callable
from typing import Protocol

# A background task takes the `ServerContext`, then keyword-only string arguments. It can be
# delivered more than once, so it must be idempotent.
Task = Callable[..., Awaitable[None]]


class TaskQueue(Protocol):
    async def enqueue(self, task: Task, **arguments: str) -> None:
        """Queue a task of the task registry. Raise `ServiceUnavailableError` if that fails."""
