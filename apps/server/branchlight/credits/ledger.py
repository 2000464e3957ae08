"""The only writer of credit balances, so that a balance always equals the sum of its ledger.

Call `lock_credit_balance` before a function that records a transaction. A loaded `UserRow` keeps
its old balance.
"""

from uuid import UUID

from sqlalchemy import bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.models import UserRow
from branchlight.credits.models import AttemptPhase, CreditReason, CreditTxnRow

_new_transaction = (
    insert(CreditTxnRow)
    .values(
        user_id=bindparam("user_id"),
        delta=bindparam("delta"),
        reason=bindparam("reason"),
        reference=bindparam("reference"),
        attempt_id=bindparam("attempt_id"),
        phase=bindparam("phase"),
    )
    .returning(CreditTxnRow.user_id, CreditTxnRow.delta)
    .cte()
)
# One statement writes the row and the balance, because it runs before each reply's first token.
_APPEND_TRANSACTION = (
    update(UserRow)
    .where(UserRow.id == _new_transaction.c.user_id)
    .values(credit_balance=UserRow.credit_balance + _new_transaction.c.delta)
)


async def record_purchase(
    session: AsyncSession, *, user_id: UUID, credit_amount: int, reference: str
) -> None:
    await _append_transaction(
        session, user_id, delta=credit_amount, reason=CreditReason.PURCHASE, reference=reference
    )


async def record_store_refund(
    session: AsyncSession, *, user_id: UUID, delta: int, reference: str
) -> None:
    """Debit a refunded purchase (`delta` <= 0), or reverse that debit."""
    await _append_transaction(
        session, user_id, delta=delta, reason=CreditReason.REFUND, reference=reference
    )


async def record_usage(
    session: AsyncSession, *, user_id: UUID, attempt_id: UUID, phase: AttemptPhase, delta: int
) -> None:
    """Debit (`delta` < 0) or refund (`delta` > 0) a reply attempt."""
    if delta == 0:
        return
    await _append_transaction(
        session,
        user_id,
        delta=delta,
        reason=CreditReason.USAGE if delta < 0 else CreditReason.REFUND,
        reference=str(attempt_id),
        attempt_id=attempt_id,
        phase=phase,
    )


async def _append_transaction(
    session: AsyncSession,
    user_id: UUID,
    *,
    delta: int,
    reason: CreditReason,
    reference: str,
    attempt_id: UUID | None = None,
    phase: AttemptPhase | None = None,
) -> None:
    parameters = {
        "user_id": user_id,
        "delta": delta,
        "reason": reason,
        "reference": reference,
        "attempt_id": attempt_id,
        "phase": phase,
    }
    connection = await session.connection()
    await connection.execute(_APPEND_TRANSACTION, parameters)
