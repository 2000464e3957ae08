"""Step 4 of a reply: call the model, and write its output to the reply's feed."""

import asyncio
from collections.abc import Sequence
from contextlib import aclosing
from io import BytesIO
from itertools import groupby
from operator import attrgetter

import structlog

from branchlight.attachments.model_input import load_part
from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.service import create_generated_image_row
from branchlight.attachments.storage import AttachmentStorage, StorageError
from branchlight.context import ServerContext
from branchlight.database import retry_transaction
from branchlight.errors import ErrorCode
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    Part,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Turn,
    Usage,
)
from branchlight.replies.feed import ReplyFeed
from branchlight.replies.jobs import ReplyJob
from branchlight.replies.model_context import ContextEntry
from branchlight.replies.outcomes import (
    ModelOutput,
    ReplyOutcome,
    create_cancelled_outcome,
    create_failed_outcome,
    create_finished_outcome,
)

logger = structlog.get_logger()

# The message of a task cancellation that the user did not request.
SHUTDOWN_MESSAGE = "shutdown"

TIMEOUT_SLACK_SECONDS = 0.25

ERROR_CODES_BY_FAILURE_KIND = {
    FailureKind.INVALID_KEY: ErrorCode.INVALID_KEY,
    FailureKind.QUOTA_EXHAUSTED: ErrorCode.QUOTA_EXHAUSTED,
    FailureKind.BUSY: ErrorCode.MODEL_BUSY,
    FailureKind.CONTEXT_OVERFLOW: ErrorCode.CONTEXT_TOO_LONG,
    FailureKind.REFUSED: ErrorCode.CONTENT_REFUSED,
    FailureKind.PROVIDER_ERROR: ErrorCode.PROVIDER_ERROR,
}
KEY_FAILURE_KINDS = {FailureKind.INVALID_KEY, FailureKind.QUOTA_EXHAUSTED}


async def generate_reply(context: ServerContext, *, job: ReplyJob, feed: ReplyFeed) -> ReplyOutcome:
    """Return an outcome however the call ends. Cancelling the task is Stop."""
    output = ModelOutput()
    try:
        if job.plan.is_image:
            await _generate_image(context, job, output)
        else:
            await _stream_text(context, job, feed, output)
    except asyncio.CancelledError as cancellation:
        if SHUTDOWN_MESSAGE in cancellation.args:
            return create_failed_outcome(ErrorCode.REPLY_INTERRUPTED, text=output.text)
        return create_cancelled_outcome(job, output)
    except (GatewayError, StorageError, TimeoutError) as error:
        logger.warning("reply_failed", model_id=job.plan.model.id, reason=repr(error))
        return create_failed_outcome(_get_error_code(job, error), text=output.text)
    except Exception:
        logger.exception("reply_crashed", model_id=job.plan.model.id)
        return create_failed_outcome(ErrorCode.INTERNAL_ERROR, text=output.text)
    return create_finished_outcome(job, output)


async def _stream_text(
    context: ServerContext, job: ReplyJob, feed: ReplyFeed, output: ModelOutput
) -> None:
    request = ChatRequest(
        model_id=job.plan.model.id,
        system_text=job.plan.model_context.system_text or None,
        turns=await _load_turns(
            context.services.attachment_storage, job.plan.model_context.entries
        ),
        max_output_tokens=job.max_output_tokens,
    )
    timeout_seconds = context.settings.reply_timeout_seconds
    loop = asyncio.get_running_loop()
    try:
        async with (
            asyncio.timeout(timeout_seconds) as timeout,
            aclosing(context.services.model_gateway.stream(request, _get_api_key(job))) as events,
        ):
            async for event in events:
                _extend_timeout(timeout, loop.time() + timeout_seconds)
                match event:
                    case TextDelta():
                        feed.append_text(event.text)
                    case ReasoningDelta():
                        output.reasoning_byte_count += len(event.text.encode(errors="replace"))
                        feed.start_reasoning()
                    case Usage():
                        output.usage = event
                    case Finish():
                        output.finish = event
    finally:
        feed.flush_text()
        output.text = feed.text


def _extend_timeout(timeout: asyncio.Timeout, deadline: float) -> None:
    """Expire no earlier than `deadline`. The slack spares most tokens the cost of a new timer."""
    if (timeout.when() or 0) < deadline:
        timeout.reschedule(deadline + TIMEOUT_SLACK_SECONDS)


async def _generate_image(context: ServerContext, job: ReplyJob, output: ModelOutput) -> None:
    prompt = job.plan.model_context.entries[-1].message.text
    async with asyncio.timeout(context.settings.image_timeout_seconds):
        image = await context.services.model_gateway.generate_image(
            job.plan.model.id, prompt, _get_api_key(job)
        )
    row = create_generated_image_row(user_id=job.attempt.user_id, image=image)
    # The row precedes the file, so that the clean-up task finds whatever a failure leaves behind.
    await _commit_image_row(context, row)
    # Stored unchanged, which keeps the image's provenance data.
    await context.services.attachment_storage.save(row.storage_key, BytesIO(image))
    output.image = row
    output.finish = Finish("stop")


@retry_transaction
async def _commit_image_row(context: ServerContext, row: AttachmentRow) -> None:
    async with context.session_factory.begin() as session:
        await session.merge(row)


async def _load_turns(storage: AttachmentStorage, entries: Sequence[ContextEntry]) -> list[Turn]:
    """Read the files, and join consecutive entries of one role so that the roles alternate."""
    turns = []
    for role, role_entries in groupby(entries, key=attrgetter("message.role")):
        parts: list[Part] = []
        for entry in role_entries:
            if entry.files:
                parts += [await load_part(storage, file) for file in entry.files]
            if entry.message.text.strip():
                parts.append(TextPart(entry.message.text))
        turns.append(Turn(role, parts))
    return turns


def _get_api_key(job: ReplyJob) -> str | None:
    key = job.plan.selection.key
    return key.api_key.get_secret_value() if key else None


def _get_error_code(job: ReplyJob, error: GatewayError | StorageError | TimeoutError) -> ErrorCode:
    if isinstance(error, TimeoutError):
        return ErrorCode.MODEL_TIMEOUT
    if isinstance(error, StorageError):
        return ErrorCode.SERVICE_UNAVAILABLE
    is_operator_fault = error.kind in KEY_FAILURE_KINDS and not job.plan.is_key_paid
    if is_operator_fault:
        return ErrorCode.MODEL_UNAVAILABLE
    return ERROR_CODES_BY_FAILURE_KIND[error.kind]
