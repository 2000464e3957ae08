"""Removes the credits of a purchase that its store refunded after it was credited."""

import math

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_credit_balance
from branchlight.credits.ledger import record_store_refund
from branchlight.credits.models import CreditReason, CreditTxnRow
from branchlight.credits.purchase_verifier import StoreRefund
from branchlight.credits.purchases import create_purchase_reference

logger = structlog.get_logger()


async def apply_store_refund(session: AsyncSession, *, refund: StoreRefund) -> None:
    """Debit the refunded credits, down to a balance of 0, or return that debit after a reversal.

    The stores report a refund repeatedly, so only its first report has an effect.
    """
    reference = create_purchase_reference(refund.store, refund.transaction_id)
    purchase = await session.scalar(
        select(CreditTxnRow).filter_by(reason=CreditReason.PURCHASE, reference=reference)
    )
    if purchase is None:
        return
    user_id = purchase.user_id
    credit_balance = await lock_credit_balance(session, user_id=user_id)
    statement = select(CreditTxnRow.delta).filter_by(
        user_id=user_id, reason=CreditReason.REFUND, reference=reference
    )
    earlier_deltas = (await session.scalars(statement)).all()

    if refund.is_reversed:
        delta = -sum(earlier_deltas)
    elif earlier_deltas:
        delta = 0
    else:
        delta = -min(math.floor(purchase.delta * refund.fraction), credit_balance)
    # The first row is written even if `delta` is 0, because it marks the refund as applied.
    if delta != 0 or not earlier_deltas:
        await record_store_refund(session, user_id=user_id, delta=delta, reference=reference)
        logger.info(
            "store_refund_applied",
            user_id=str(user_id),
            purchased_credits=purchase.delta,
            delta=delta,
        )
