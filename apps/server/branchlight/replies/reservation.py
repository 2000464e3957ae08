"""Step 3 of a reply: record its attempt and reserve its minimum charge."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_credit_balance
from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow
from branchlight.credits.ledger import record_usage
from branchlight.credits.models import AttemptPhase
from branchlight.credits.pricing import calculate_output_limit
from branchlight.direct_reads import fetch_rows_in_transaction
from branchlight.errors import ErrorCode, PaymentRequiredError, TooManyRequestsError
from branchlight.replies.jobs import ReplyJob, ReplyPlan
from branchlight.replies.models import IS_RUNNING, AttemptKind, ReplyAttemptRow

_COUNT_RUNNING_ATTEMPTS = select(func.count().label("running_count")).where(
    ReplyAttemptRow.user_id == bindparam("user_id"), IS_RUNNING
)


@dataclass(frozen=True, kw_only=True)
class NewAttempt:
    id: UUID
    # None for Differences, whose result is not a message.
    message_id: UUID | None
    kind: AttemptKind
    plan: ReplyPlan


async def reserve_credits(
    session: AsyncSession,
    context: ServerContext,
    *,
    conversation: ConversationRow,
    attempts: Sequence[NewAttempt],
) -> list[ReplyJob]:
    """Reserve credits for all of `attempts`, or refuse them all. `conversation` must be locked."""
    user_id = conversation.user_id
    credit_balance = await lock_credit_balance(session, user_id=user_id)
    await _check_concurrency_limit(session, context, user_id, new_attempt_count=len(attempts))

    minimum_credits = sum(attempt.plan.minimum_credits for attempt in attempts)
    if credit_balance < minimum_credits:
        raise PaymentRequiredError(
            ErrorCode.INSUFFICIENT_CREDITS,
            f"The minimum is {minimum_credits} credits; the balance is {credit_balance}.",
        )
    credit_paid_count = sum(not attempt.plan.is_key_paid for attempt in attempts)
    balance_share = (credit_balance - minimum_credits) // max(credit_paid_count, 1)

    rows = [_create_row(attempt, conversation) for attempt in attempts]
    session.add_all(rows)
    # A flush inserts in order of id, so requests that reuse ids conflict instead of deadlocking.
    await session.flush()

    jobs = []
    for attempt, row in zip(attempts, rows, strict=True):
        await record_usage(
            session,
            user_id=user_id,
            attempt_id=row.id,
            phase=AttemptPhase.RESERVATION,
            delta=-row.reserved_credits,
        )
        output_limit = _get_output_limit(attempt.plan, balance_share)
        jobs.append(ReplyJob(attempt=row, plan=attempt.plan, max_output_tokens=output_limit))
    return jobs


async def _check_concurrency_limit(
    session: AsyncSession, context: ServerContext, user_id: UUID, *, new_attempt_count: int
) -> None:
    limit = context.settings.max_concurrent_replies
    [row] = await fetch_rows_in_transaction(session, _COUNT_RUNNING_ATTEMPTS, user_id=user_id)
    if row["running_count"] + new_attempt_count > limit:
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_REPLIES, f"At most {limit} replies of a user can run concurrently."
        )


def _create_row(attempt: NewAttempt, conversation: ConversationRow) -> ReplyAttemptRow:
    return ReplyAttemptRow(
        id=attempt.id,
        user_id=conversation.user_id,
        conversation_id=conversation.id,
        message_id=attempt.message_id,
        kind=AttemptKind.IMAGE if attempt.plan.is_image else attempt.kind,
        model_id=attempt.plan.model.id,
        is_key_paid=attempt.plan.is_key_paid,
        reserved_credits=attempt.plan.minimum_credits,
    )


def _get_output_limit(plan: ReplyPlan, balance_share: int) -> int:
    if plan.is_key_paid:
        return plan.model.max_output_tokens
    return calculate_output_limit(
        model=plan.model,
        tokens_in=plan.model_context.token_count,
        credit_budget=plan.minimum_credits + balance_share,
    )
