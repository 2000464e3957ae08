from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from branchlight.feedback.models import MAX_FEEDBACK_LENGTH
from branchlight.schemas import Schema, TrimmedText


class FeedbackCreate(Schema):
    id: UUID
    text: Annotated[TrimmedText, Field(max_length=MAX_FEEDBACK_LENGTH)]
    reported_message_id: UUID | None = Field(
        default=None, description="Reports a reply. Its text is sent to the operator."
    )


class Feedback(Schema):
    id: UUID
    text: str
    created_at: datetime
