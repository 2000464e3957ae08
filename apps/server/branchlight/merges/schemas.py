from uuid import UUID

from pydantic import Field

from branchlight.conversations.models import MAX_BRANCH_NAME_LENGTH
from branchlight.job_state import JobState
from branchlight.schemas import Schema

MIN_EXCERPT_COUNT = 2
MAX_EXCERPT_COUNT = 10
MAX_EXCERPT_LENGTH = 4_000
MAX_INSTRUCTIONS_LENGTH = 2_000


class MergeExcerpt(Schema):
    source_message_id: UUID
    text: str = Field(max_length=MAX_EXCERPT_LENGTH, pattern=r"\S")


class MergeEstimateRequest(Schema):
    conversation_id: UUID
    excerpts: list[MergeExcerpt] = Field(min_length=MIN_EXCERPT_COUNT, max_length=MAX_EXCERPT_COUNT)
    instructions: str = Field(default="", max_length=MAX_INSTRUCTIONS_LENGTH)
    model_id: str | None = Field(default=None, description="Null is Auto.")


class MergeRequest(MergeEstimateRequest):
    id: UUID
    branch_name: str | None = Field(
        default=None,
        max_length=MAX_BRANCH_NAME_LENGTH,
        description="Defaults to the first words of `instructions`.",
    )


class MergeJob(Schema):
    """The citation `[^n]` in the result refers to item n, from 1, of both lists."""

    id: UUID
    conversation_id: UUID
    source_message_ids: list[UUID]
    excerpts: list[str]
    instructions: str
    model_id: str
    state: JobState
    result_message_id: UUID | None
