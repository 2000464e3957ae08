from uuid import UUID

from sqlalchemy import select

from branchlight.accounts.deletion import purge_closed_account
from branchlight.accounts.models import UserRow
from branchlight.context import ServerContext


async def purge_account(context: ServerContext, *, user_id: str) -> None:
    await purge_closed_account(context, user_id=UUID(user_id))


async def retry_account_purges(context: ServerContext) -> None:
    """Queue each closed account whose purge was postponed, failed or never reached the queue."""
    async with context.session_factory() as session:
        user_ids = await session.scalars(select(UserRow.id).where(UserRow.deleted_at.is_not(None)))
    for user_id in user_ids:
        await context.services.task_queue.enqueue(purge_account, user_id=str(user_id))
