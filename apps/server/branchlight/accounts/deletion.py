"""Account deletion: the request closes the account, and a task then removes its data."""

from datetime import timedelta
from uuid import UUID

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.models import UserRow
from branchlight.accounts.service import lock_user
from branchlight.attachments.cleanup import delete_user_attachments
from branchlight.auth.apple_grants import revoke_apple_grant
from branchlight.auth.identity import AppleTokenError
from branchlight.auth.models import UserSessionRow
from branchlight.context import ServerContext
from branchlight.database import get_current_time
from branchlight.imports.cleanup import delete_import_files
from branchlight.imports.models import ImportJobRow
from branchlight.replies.cancellation import request_cancellation
from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow

logger = structlog.get_logger()

# An account is purged without revoking its Apple grant once revocation has failed for this long.
REVOCATION_RETRY_PERIOD = timedelta(days=3)


async def close_account(session: AsyncSession, *, user_id: UUID) -> None:
    """End the user's sessions and replies, and mark the account for `purge_account`."""
    user = await lock_user(session, user_id=user_id)
    user.deleted_at = get_current_time()
    await request_cancellation(session, condition=ReplyAttemptRow.user_id == user_id)
    await session.execute(delete(UserSessionRow).where(UserSessionRow.user_id == user_id))


async def purge_closed_account(context: ServerContext, *, user_id: UUID) -> None:
    """Remove the account's files and rows. Do nothing while one of its replies has to settle."""
    has_running_reply = exists().where(ReplyAttemptRow.user_id == user_id, IS_RUNNING)
    async with context.session_factory() as session:
        user = await session.scalar(
            select(UserRow).where(UserRow.id == user_id, ~has_running_reply)
        )
    if user is None or user.deleted_at is None:
        return

    if user.encrypted_apple_grant is not None:
        try:
            await revoke_apple_grant(context, encrypted_grant=user.encrypted_apple_grant)
        except (AppleTokenError, InvalidToken) as error:
            logger.warning("apple_revocation_failed", user_id=str(user_id), reason=repr(error))
            if get_current_time() - user.deleted_at < REVOCATION_RETRY_PERIOD:
                return

    storage = context.services.attachment_storage
    async with context.session_factory.begin() as session:
        await delete_user_attachments(session, storage, user_id=user_id)
        await delete_import_files(session, storage, condition=ImportJobRow.user_id == user_id)
        # Foreign keys delete every other row, and detach feedback from the user.
        await session.execute(delete(UserRow).where(UserRow.id == user_id))
