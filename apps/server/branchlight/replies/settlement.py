"""Step 5 of a reply: store its result, and charge or refund its credits."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_credit_balance
from branchlight.attachments.service import link_attachments
from branchlight.comparisons.report_storage import finish_difference_report
from branchlight.conversations.message_conversion import convert_message_row
from branchlight.conversations.models import ConversationRow, MessageRow, MessageStatus
from branchlight.conversations.schemas import Message
from branchlight.conversations.tree import try_lock_conversation
from branchlight.credits.ledger import record_usage
from branchlight.credits.models import AttemptPhase
from branchlight.errors import ErrorCode
from branchlight.job_state import JobState
from branchlight.merges.citations import normalize_citations
from branchlight.merges.models import MergeJobRow
from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.service import ActiveKey, set_key_status
from branchlight.replies.models import AttemptKind, AttemptState, ReplyAttemptRow
from branchlight.replies.outcomes import ReplyOutcome

_SELECT_ATTEMPT = (
    select(ReplyAttemptRow, MessageRow)
    .outerjoin(MessageRow, MessageRow.id == ReplyAttemptRow.message_id)
    .where(ReplyAttemptRow.id == bindparam("attempt_id"))
    .execution_options(populate_existing=True)
)


async def settle_reply(
    session: AsyncSession,
    *,
    attempt: ReplyAttemptRow,
    outcome: ReplyOutcome,
    key: ActiveKey | None = None,
) -> Message | None:
    """Settle `attempt` with `outcome`, and return the reply that this finished.

    Return None if the attempt is settled already, or if it has no message.
    """
    conversation = None
    if attempt.conversation_id is not None:
        conversation = await try_lock_conversation(
            session, user_id=attempt.user_id, conversation_id=attempt.conversation_id
        )
    # The user's lock also serialises concurrent settlements of one attempt.
    credit_balance = await lock_credit_balance(session, user_id=attempt.user_id)
    attempt, message = (await session.execute(_SELECT_ATTEMPT, {"attempt_id": attempt.id})).one()
    if attempt.state is not AttemptState.RUNNING:
        return None

    available_credits = attempt.reserved_credits + credit_balance
    outcome = replace(outcome, charge=min(outcome.charge, available_credits))
    reply = None
    if attempt.kind is AttemptKind.DIFFERENCES:
        outcome = await finish_difference_report(session, report_id=attempt.id, outcome=outcome)
    elif conversation is not None and message is not None:
        reply = await _finish_message(session, conversation, message, attempt, outcome)
    if key is not None:
        await _update_key_status(session, key, outcome)
    await _close_attempt(session, attempt, outcome)
    return reply


async def _finish_message(
    session: AsyncSession,
    conversation: ConversationRow,
    message: MessageRow,
    attempt: ReplyAttemptRow,
    outcome: ReplyOutcome,
) -> Message:
    message.revision = conversation.revision
    message.status = MessageStatus(outcome.state)
    message.content = outcome.text
    message.finish_reason = outcome.finish_reason
    message.error_code = outcome.error_code
    message.tokens_in = outcome.tokens_in
    message.tokens_out = outcome.tokens_out
    message.credits_charged = outcome.charge
    message.duration_ms = (outcome.ended_at - attempt.created_at) // timedelta(milliseconds=1)
    if attempt.kind is AttemptKind.MERGE:
        await _finish_merge(session, message)
    images = [outcome.image] if outcome.image else []
    attachments = await link_attachments(session, attachments=images, message_id=message.id)
    return convert_message_row(message, attachments)


async def _finish_merge(session: AsyncSession, message: MessageRow) -> None:
    statement = select(MergeJobRow).where(MergeJobRow.result_message_id == message.id)
    merge_job = (await session.scalars(statement)).one()
    merge_job.state = JobState.FAILED if message.status is MessageStatus.FAILED else JobState.DONE
    message.content = normalize_citations(message.content, excerpt_count=len(merge_job.excerpts))


async def _update_key_status(session: AsyncSession, key: ActiveKey, outcome: ReplyOutcome) -> None:
    if outcome.error_code is ErrorCode.INVALID_KEY:
        await set_key_status(session, key_id=key.id, status=KeyStatus.INVALID)
    elif outcome.state is AttemptState.COMPLETE and key.status is not KeyStatus.VALID:
        await set_key_status(session, key_id=key.id, status=KeyStatus.VALID)


async def _close_attempt(
    session: AsyncSession, attempt: ReplyAttemptRow, outcome: ReplyOutcome
) -> None:
    attempt.state = outcome.state
    attempt.credits_charged = outcome.charge
    attempt.checkpoint_text = ""
    await record_usage(
        session,
        user_id=attempt.user_id,
        attempt_id=attempt.id,
        phase=AttemptPhase.SETTLEMENT,
        delta=attempt.reserved_credits - outcome.charge,
    )
