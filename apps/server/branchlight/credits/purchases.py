"""Credits each verified purchase exactly once."""

import hashlib
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_credit_balance
from branchlight.catalog.catalog import Catalog, Pack
from branchlight.credits.ledger import record_purchase
from branchlight.credits.models import CreditReason, CreditTxnRow
from branchlight.credits.purchase_verifier import Store
from branchlight.credits.schemas import PurchaseResult
from branchlight.errors import ConflictError, ErrorCode, InvalidRequestError


def get_pack(catalog: Catalog, *, pack_id: str) -> Pack:
    for pack in catalog.packs:
        if pack.id == pack_id:
            return pack
    raise InvalidRequestError(ErrorCode.PURCHASE_REFUSED, "packId is not in the catalogue.")


def create_purchase_reference(store: Store, transaction_id: str) -> str:
    # A Google Play token can exceed the size limit of an index entry; its hash cannot.
    return f"{store}:{hashlib.sha256(transaction_id.encode()).hexdigest()}"


async def credit_purchase(
    session: AsyncSession, *, user_id: UUID, store: Store, transaction_id: str, credit_amount: int
) -> PurchaseResult:
    """Add `credit_amount` to the balance, unless `transaction_id` has been credited before."""
    reference = create_purchase_reference(store, transaction_id)
    credit_balance = await lock_credit_balance(session, user_id=user_id)
    earlier_transaction_id = await session.scalar(
        select(CreditTxnRow.id).filter_by(
            user_id=user_id, reason=CreditReason.PURCHASE, reference=reference
        )
    )
    if earlier_transaction_id is not None:
        return PurchaseResult(credits_added=0, credit_balance=credit_balance)

    try:
        await record_purchase(
            session, user_id=user_id, credit_amount=credit_amount, reference=reference
        )
    except IntegrityError:
        raise ConflictError(
            ErrorCode.PURCHASE_ACCOUNT_MISMATCH, "The receipt was credited to another account."
        ) from None
    return PurchaseResult(
        credits_added=credit_amount, credit_balance=credit_balance + credit_amount
    )
