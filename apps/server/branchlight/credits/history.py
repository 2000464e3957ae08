"""Reads the ledger as users see it: one net line for each purchase, store refund and reply."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta, timezone
from uuid import UUID

from sqlalchemy import Date, and_, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from branchlight.catalog.catalog import Catalog
from branchlight.conversations.models import ConversationRow
from branchlight.credits.models import AttemptPhase, CreditTxnRow
from branchlight.credits.schemas import (
    CreditHistoryEntry,
    CreditHistoryPage,
    CreditUsage,
    DailyUsage,
)
from branchlight.database import get_current_time
from branchlight.pagination import fetch_newest_first
from branchlight.replies.models import ReplyAttemptRow

HISTORY_PAGE_SIZE = 50
USAGE_DAY_COUNT = 14

_settlement = aliased(CreditTxnRow)
_settlement_delta = (
    select(_settlement.delta)
    .filter_by(attempt_id=CreditTxnRow.attempt_id, phase=AttemptPhase.SETTLEMENT)
    .scalar_subquery()
)
# A purchase's delta, or a reservation's delta plus its settlement's. It is 0 after a full refund.
NET_DELTA = (CreditTxnRow.delta + func.coalesce(_settlement_delta, 0)).label("net_delta")


async def list_history(
    session: AsyncSession, *, user_id: UUID, catalog: Catalog, cursor: str | None
) -> CreditHistoryPage:
    statement = select(CreditTxnRow).where(
        CreditTxnRow.user_id == user_id,
        CreditTxnRow.phase.is_distinct_from(AttemptPhase.SETTLEMENT),
        NET_DELTA != 0,
    )
    transactions, next_cursor = await fetch_newest_first(
        session,
        statement,
        time_column=CreditTxnRow.created_at,
        id_column=CreditTxnRow.id,
        cursor=cursor,
        page_size=HISTORY_PAGE_SIZE,
    )
    entries = await _load_entries(session, transactions=transactions, catalog=catalog)
    return CreditHistoryPage(items=entries, next_cursor=next_cursor)


async def _load_entries(
    session: AsyncSession, *, transactions: Sequence[CreditTxnRow], catalog: Catalog
) -> list[CreditHistoryEntry]:
    is_live_conversation = and_(
        ConversationRow.id == ReplyAttemptRow.conversation_id, ConversationRow.deleted_at.is_(None)
    )
    rows = await session.execute(
        select(CreditTxnRow, NET_DELTA, ReplyAttemptRow, ConversationRow)
        .outerjoin(ReplyAttemptRow, ReplyAttemptRow.id == CreditTxnRow.attempt_id)
        .outerjoin(ConversationRow, is_live_conversation)
        .where(CreditTxnRow.id.in_([transaction.id for transaction in transactions]))
        .order_by(CreditTxnRow.created_at.desc(), CreditTxnRow.id.desc())
    )
    return [
        CreditHistoryEntry(
            id=transaction.id,
            delta=net_delta,
            created_at=transaction.created_at,
            usage=_describe_usage(attempt, conversation, catalog) if attempt else None,
        )
        for transaction, net_delta, attempt, conversation in rows
    ]


def _describe_usage(
    attempt: ReplyAttemptRow, conversation: ConversationRow | None, catalog: Catalog
) -> CreditUsage:
    model = catalog.find_model(attempt.model_id)
    return CreditUsage(
        kind=attempt.kind,
        model_label=model.label if model else attempt.model_id,
        conversation_id=conversation.id if conversation else None,
        conversation_title=conversation.title if conversation else None,
        message_id=attempt.message_id if conversation else None,
    )


async def list_daily_usage(
    session: AsyncSession, *, user_id: UUID, utc_offset: timedelta
) -> list[DailyUsage]:
    """Return the credits used on each of the last `USAGE_DAY_COUNT` local days, oldest first."""
    local_zone = timezone(utc_offset)
    today = get_current_time().astimezone(local_zone).date()
    days = [today - timedelta(days=age) for age in reversed(range(USAGE_DAY_COUNT))]
    local_day = cast(CreditTxnRow.created_at + utc_offset, Date).label("local_day")
    rows = await session.execute(
        select(local_day, func.sum(NET_DELTA))
        .where(
            CreditTxnRow.user_id == user_id,
            CreditTxnRow.phase == AttemptPhase.RESERVATION,
            CreditTxnRow.created_at >= datetime.combine(days[0], time.min, local_zone),
        )
        .group_by(local_day)
    )
    amounts_by_day = {day: -net_delta for day, net_delta in rows}
    return [DailyUsage(day=day, credit_amount=amounts_by_day.get(day, 0)) for day in days]
