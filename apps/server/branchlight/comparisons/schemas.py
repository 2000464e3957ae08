from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from branchlight.errors import ErrorCode
from branchlight.job_state import JobState
from branchlight.schemas import Schema


class CompareGroup(Schema):
    id: UUID
    prompt_message_id: UUID
    model_ids: list[str] = Field(description="In column order.")
    kept_message_id: UUID | None
    is_blind: bool = Field(description="If true, the answers are labelled with letters.")


class CompareGroupEdit(Schema):
    is_blind: bool


class DifferenceKind(StrEnum):
    DISAGREEMENT = auto()
    AGREEMENT = auto()
    UNIQUE = auto()


class DifferenceQuote(Schema):
    message_id: UUID
    text: str


class DifferencePoint(Schema):
    kind: DifferenceKind
    title: str
    quotes: list[DifferenceQuote]


class DifferenceReport(Schema):
    id: UUID
    compare_group_id: UUID
    model_id: str
    state: JobState
    message_ids: list[UUID] = Field(description="The answers that the report covers.")
    points: list[DifferencePoint] = Field(
        description="Unless the state is done, the points of the report that this one replaces."
    )
    credits_charged: int
    error_code: ErrorCode | None


class DifferencesEstimateRequest(Schema):
    model_id: str | None = Field(default=None, description="Null is Auto.")


class DifferencesRequest(DifferencesEstimateRequest):
    id: UUID
