"""The only writer of credit balances, so that a balance always equals the sum of its ledger."""

from uuid import UUID

from sqlalchemy import bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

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
    .returning(UserRow.credit_balance)
)


async def record_purchase(
    session: AsyncSession, *, user: UserRow, credit_amount: int, reference: str
) -> None:
    """Credit a purchase to `user`, whose row must be locked."""
    await _append_transaction(
        session, user, delta=credit_amount, reason=CreditReason.PURCHASE, reference=reference
    )


async def record_store_refund(
    session: AsyncSession, *, user: UserRow, delta: int, reference: str
) -> None:
    """Debit a refunded purchase (`delta` <= 0), or reverse that debit. `user` must be locked."""
    await _append_transaction(
        session, user, delta=delta, reason=CreditReason.REFUND, reference=reference
    )


async def record_usage(
    session: AsyncSession, *, user: UserRow, attempt_id: UUID, phase: AttemptPhase, delta: int
) -> None:
    """Debit (`delta` < 0) or refund (`delta` > 0) a reply attempt. `user` must be locked."""
    if delta == 0:
        return
    await _append_transaction(
        session,
        user,
        delta=delta,
        reason=CreditReason.USAGE if delta < 0 else CreditReason.REFUND,
        reference=str(attempt_id),
        attempt_id=attempt_id,
        phase=phase,
    )


async def _append_transaction(
    session: AsyncSession,
    user: UserRow,
    *,
    delta: int,
    reason: CreditReason,
    reference: str,
    attempt_id: UUID | None = None,
    phase: AttemptPhase | None = None,
) -> None:
    parameters = {
        "user_id": user.id,
        "delta": delta,
        "reason": reason,
        "reference": reference,
        "attempt_id": attempt_id,
        "phase": phase,
    }
    connection = await session.connection()
    credit_balance = await connection.scalar(_APPEND_TRANSACTION, parameters)
    set_committed_value(user, "credit_balance", credit_balance)
