from uuid import UUID

from branchlight.schemas import Schema


class CompareGroup(Schema):
    id: UUID
    prompt_message_id: UUID
    model_ids: list[str]
    kept_message_id: UUID | None
    is_blind: bool
