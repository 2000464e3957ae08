from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from branchlight.edits import Edit
from branchlight.memories.models import MAX_MEMORY_TEXT_LENGTH
from branchlight.pagination import Page
from branchlight.schemas import Schema, TrimmedText

MAX_DELETED_ITEM_COUNT = 10_000

MemoryText = Annotated[TrimmedText, Field(max_length=MAX_MEMORY_TEXT_LENGTH)]


class MemoryItem(Schema):
    """Both source fields are null if the item has no source chat, or that chat was deleted."""

    id: UUID
    text: str
    source_conversation_id: UUID | None
    source_conversation_title: str | None
    created_at: datetime


class MemoryItemPage(Page[MemoryItem]):
    pass


class MemoryItemCreate(Edit):
    """An item can be saved offline, so `updatedAt` becomes its creation time."""

    id: UUID
    text: MemoryText
    source_conversation_id: UUID | None = None


class MemoryItemEdit(Edit):
    text: MemoryText


class MemoryItemDeletion(Schema):
    ids: list[UUID] = Field(max_length=MAX_DELETED_ITEM_COUNT)
