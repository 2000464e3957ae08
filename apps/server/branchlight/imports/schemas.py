from datetime import datetime
from uuid import UUID

from pydantic import Field

from branchlight.errors import ErrorCode
from branchlight.imports.models import SkipReason
from branchlight.job_state import JobState
from branchlight.pagination import Page
from branchlight.schemas import Schema


class SkipGroup(Schema):
    reason: SkipReason
    count: int
    titles: list[str] = Field(description="The first few titles.")


class ImportJob(Schema):
    """The counts cover what has been stored so far, also if the job has failed."""

    id: UUID
    file_name: str
    state: JobState
    error_code: ErrorCode | None
    progress: float = Field(description="From 0 to 1.")
    imported_count: int = Field(description="Conversations that were added or extended.")
    extended_count: int = Field(description="Conversations of earlier imports that were extended.")
    message_count: int
    placeholder_count: int = Field(description="Images and files that became placeholders.")
    persona_count: int
    memory_count: int
    skipped_count: int
    skip_groups: list[SkipGroup]
    created_at: datetime


class ImportJobPage(Page[ImportJob]):
    pass
