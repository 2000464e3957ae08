from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.models import UserRow
from branchlight.auth.identity import Identity
from branchlight.direct_reads import fetch_rows_in_transaction
from branchlight.errors import ErrorCode, UnauthorizedError

DEFAULT_DISPLAY_NAME = "Branchlight user"
DELETED_ACCOUNT_MESSAGE = "The account has been deleted."

# FOR NO KEY UPDATE does not block the inserts of rows that refer to the user.
_LOCK_USER = (
    select(UserRow)
    .where(UserRow.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_LOCK_CREDIT_BALANCE = _LOCK_USER.with_only_columns(UserRow.credit_balance)


async def upsert_user(
    session: AsyncSession, *, identity: Identity, display_name: str | None = None
) -> UserRow:
    """Create or update the user of `identity`. A missing name or address keeps the stored one."""
    known_name = identity.display_name or (display_name or "").strip() or None
    statement = (
        insert(UserRow)
        .values(
            provider=identity.provider,
            provider_uid=identity.provider_uid,
            display_name=known_name or DEFAULT_DISPLAY_NAME,
            email=identity.email,
        )
        .on_conflict_do_update(
            index_elements=[UserRow.provider, UserRow.provider_uid],
            index_where=UserRow.deleted_at.is_(None),
            set_={
                "display_name": func.coalesce(known_name, UserRow.display_name),
                "email": func.coalesce(identity.email, UserRow.email),
            },
        )
        .returning(UserRow)
    )
    return (await session.scalars(statement)).one()


async def lock_user(session: AsyncSession, *, user_id: UUID) -> UserRow:
    """Lock the user's row until the transaction ends. Lock a conversation before its user."""
    user = await session.scalar(_LOCK_USER, {"user_id": user_id})
    if user is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, DELETED_ACCOUNT_MESSAGE)
    return user


async def lock_credit_balance(session: AsyncSession, *, user_id: UUID) -> int:
    """Take the same lock as `lock_user`, and read only the credit balance."""
    rows = await fetch_rows_in_transaction(session, _LOCK_CREDIT_BALANCE, user_id=user_id)
    if not rows:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, DELETED_ACCOUNT_MESSAGE)
    return int(rows[0]["credit_balance"])
