from branchlight.errors import ErrorCode, ServiceUnavailableError
from branchlight.task_registry import TASK_INTERVALS


class FakeTaskQueue:
    def __init__(self):
        self.is_available = True
        self.queued_calls = []

    async def enqueue(self, task, **arguments):
        assert task in TASK_INTERVALS, f"{task.__name__} is not in the task registry"
        if not self.is_available:
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "is_available is False")
        self.queued_calls.append((task, arguments))

    async def run_all(self, context):
        while self.queued_calls:
            task, arguments = self.queued_calls.pop(0)
            await task(context, **arguments)
