"""Decides from a model's output how its reply ended and what it costs."""

from dataclasses import dataclass, field
from datetime import datetime

from branchlight.attachments.models import AttachmentRow
from branchlight.catalog.tokens import estimate_token_count
from branchlight.conversations.models import FinishReason
from branchlight.credits.pricing import calculate_charge
from branchlight.database import get_current_time
from branchlight.errors import ErrorCode
from branchlight.providers.gateway import Finish, Usage
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.models import AttemptState

EMPTY_OUTPUT_ERROR_CODES = {
    FinishReason.STOP: ErrorCode.EMPTY_REPLY,
    FinishReason.LENGTH: ErrorCode.EMPTY_REPLY,
    FinishReason.REFUSAL: ErrorCode.CONTENT_REFUSED,
    FinishReason.CREDIT_LIMIT: ErrorCode.INSUFFICIENT_CREDITS,
}


@dataclass
class ModelOutput:
    """What the provider has sent."""

    text: str = ""
    reasoning_byte_count: int = 0
    image: AttachmentRow | None = None
    usage: Usage | None = None
    finish: Finish | None = None


@dataclass(frozen=True, kw_only=True)
class ReplyOutcome:
    state: AttemptState
    text: str = ""
    image: AttachmentRow | None = None
    finish_reason: FinishReason | None = None
    error_code: ErrorCode | None = None
    tokens_in: int = 0
    tokens_out: int = 0
    charge: int = 0
    ended_at: datetime = field(default_factory=get_current_time)


def create_failed_outcome(error_code: ErrorCode, *, text: str = "") -> ReplyOutcome:
    """A failure costs nothing, and keeps the `text` that was received."""
    return ReplyOutcome(state=AttemptState.FAILED, error_code=error_code, text=text)


def create_cancelled_outcome(job: ReplyJob, output: ModelOutput) -> ReplyOutcome:
    """Stop costs nothing until the model has produced output."""
    if not output.text and not output.reasoning_byte_count:
        return ReplyOutcome(state=AttemptState.CANCELLED)
    return _create_charged_outcome(job, output, AttemptState.CANCELLED, finish_reason=None)


def create_finished_outcome(job: ReplyJob, output: ModelOutput) -> ReplyOutcome:
    """A reply is complete only if the provider sent its final event and something to show."""
    if output.finish is None:
        return create_failed_outcome(ErrorCode.PROVIDER_ERROR, text=output.text)
    finish_reason = FinishReason(output.finish.reason)
    if finish_reason is FinishReason.LENGTH and job.is_limited_by_balance:
        finish_reason = FinishReason.CREDIT_LIMIT
    if output.image is None and not output.text.strip():
        return create_failed_outcome(EMPTY_OUTPUT_ERROR_CODES[finish_reason])
    return _create_charged_outcome(job, output, AttemptState.COMPLETE, finish_reason)


def _create_charged_outcome(
    job: ReplyJob, output: ModelOutput, state: AttemptState, finish_reason: FinishReason | None
) -> ReplyOutcome:
    usage = output.usage or _estimate_usage(job, output)
    charge = calculate_charge(
        model=job.plan.model, tokens_in=usage.tokens_in, tokens_out=usage.tokens_out
    )
    return ReplyOutcome(
        state=state,
        text=output.text,
        image=output.image,
        finish_reason=finish_reason,
        tokens_in=usage.tokens_in,
        tokens_out=usage.tokens_out,
        charge=0 if job.plan.is_key_paid else charge,
    )


def _estimate_usage(job: ReplyJob, output: ModelOutput) -> Usage:
    output_byte_count = len(output.text.encode()) + output.reasoning_byte_count
    return Usage(
        tokens_in=job.plan.model_context.token_count,
        tokens_out=min(estimate_token_count(output_byte_count), job.max_output_tokens),
    )
