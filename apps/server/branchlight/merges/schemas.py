from uuid import UUID

from branchlight.job_state import JobState
from branchlight.schemas import Schema


class MergeJob(Schema):
    id: UUID
    conversation_id: UUID
    source_message_ids: list[UUID]
    excerpts: list[str]
    instructions: str
    model_id: str
    state: JobState
    result_message_id: UUID | None
