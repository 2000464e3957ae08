from enum import StrEnum, auto


class JobState(StrEnum):
    """The progress of work that outlives its request."""

    QUEUED = auto()
    RUNNING = auto()
    DONE = auto()
    FAILED = auto()
