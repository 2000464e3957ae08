"""The only writer of credit balances, so that a balance always equals the sum of its ledger."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.models import UserRow
from branchlight.credits.models import AttemptPhase, CreditReason, CreditTxnRow


def record_purchase(
    session: AsyncSession, *, user: UserRow, credit_amount: int, reference: str
) -> None:
    """Credit a purchase to `user`, whose row must be locked."""
    transaction = CreditTxnRow(
        delta=credit_amount, reason=CreditReason.PURCHASE, reference=reference
    )
    _append_transaction(session, user, transaction)


def record_store_refund(
    session: AsyncSession, *, user: UserRow, delta: int, reference: str
) -> None:
    """Debit a refunded purchase (`delta` <= 0), or reverse that debit. `user` must be locked."""
    transaction = CreditTxnRow(delta=delta, reason=CreditReason.REFUND, reference=reference)
    _append_transaction(session, user, transaction)


def record_usage(
    session: AsyncSession, *, user: UserRow, attempt_id: UUID, phase: AttemptPhase, delta: int
) -> None:
    """Debit (`delta` < 0) or refund (`delta` > 0) a reply attempt. `user` must be locked."""
    if delta == 0:
        return
    transaction = CreditTxnRow(
        delta=delta,
        reason=CreditReason.USAGE if delta < 0 else CreditReason.REFUND,
        reference=str(attempt_id),
        attempt_id=attempt_id,
        phase=phase,
    )
    _append_transaction(session, user, transaction)


def _append_transaction(session: AsyncSession, user: UserRow, transaction: CreditTxnRow) -> None:
    transaction.user_id = user.id
    user.credit_balance += transaction.delta
    session.add(transaction)
