from datetime import datetime
from uuid import UUID

from pydantic import Field

from branchlight.conversations.models import MessageRole
from branchlight.pagination import Page
from branchlight.schemas import Schema


class TextSegment(Schema):
    text: str
    is_match: bool


class SearchResult(Schema):
    conversation_id: UUID
    conversation_title: str
    branch_id: UUID
    branch_name: str
    branch_color_index: int
    message_id: UUID
    role: MessageRole
    model_label: str | None = Field(description="A letter while the comparison is blind.")
    created_at: datetime
    snippet: list[TextSegment] = Field(description="One line of text around the match.")


class SearchResultPage(Page[SearchResult]):
    pass
