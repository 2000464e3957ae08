"""Each function returns the ids of the records that violate one invariant."""

from contextlib import suppress

from sqlalchemy import func, select, union

from branchlight.accounts.models import UserRow
from branchlight.conversations.models import ConversationRow, MessageRow, MessageStatus
from branchlight.credits.models import CreditTxnRow
from branchlight.replies.models import IS_RUNNING, AttemptState, ReplyAttemptRow
from dev.databases import open_transaction
from test.support.waiting import wait_until

_SELECT_RUNNING_REPLY_IDS = union(
    select(ReplyAttemptRow.id).where(IS_RUNNING),
    select(MessageRow.id)
    .join(ConversationRow, ConversationRow.id == MessageRow.conversation_id)
    .where(MessageRow.status == MessageStatus.STREAMING, ConversationRow.deleted_at.is_(None)),
)


async def list_lost_message_ids(chats):
    """An acknowledged message exists until its user deletes it, and a final one is unchanged."""
    return [message_id for chat in chats for message_id in await chat.list_lost_message_ids()]


async def list_stuck_reply_ids(database_url):
    """Every reply ends, also if its process has died."""

    async def have_all_replies_ended(session):
        return await session.scalar(_SELECT_RUNNING_REPLY_IDS) is None

    with suppress(TimeoutError):
        async with open_transaction(database_url) as session:
            await wait_until(lambda: have_all_replies_ended(session))
    async with open_transaction(database_url) as session:
        return list(await session.scalars(_SELECT_RUNNING_REPLY_IDS))


async def list_unbalanced_user_ids(database_url, accounts):
    """A balance equals its ledger, and the purchases less the replies that did not fail."""
    async with open_transaction(database_url) as session:
        return [item.user_id for item in accounts if not await _is_balanced(session, item)]


async def _is_balanced(session, account):
    balance = await session.scalar(select(UserRow.credit_balance).filter_by(id=account.user_id))
    ledger_sum = await session.scalar(
        select(func.sum(CreditTxnRow.delta)).filter_by(user_id=account.user_id)
    )
    charges = await session.scalars(
        select(ReplyAttemptRow.credits_charged).where(
            ReplyAttemptRow.user_id == account.user_id, ReplyAttemptRow.state != AttemptState.FAILED
        )
    )
    return balance == ledger_sum == account.purchased_credits - sum(charges)
