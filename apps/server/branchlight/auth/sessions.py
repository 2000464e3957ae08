"""Session tokens: random, stored as hashes, and expired after a period without use."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from branchlight.accounts.models import UserRow
from branchlight.accounts.schemas import SessionUser, User
from branchlight.auth.models import UserSessionRow
from branchlight.database import get_current_time
from branchlight.direct_reads import fetch_rows
from branchlight.errors import ErrorCode, UnauthorizedError
from branchlight.memories.models import MemoryItemRow
from branchlight.provider_keys.models import ProviderKeyRow

SESSION_LIFETIME = timedelta(days=60)
RENEWAL_INTERVAL = timedelta(days=1)

# EXISTS would let PostgreSQL scan the whole table if it expects many items for each user.
_LATEST_MEMORY_TIME = (
    select(func.max(MemoryItemRow.created_at))
    .where(MemoryItemRow.user_id == UserRow.id)
    .scalar_subquery()
)

_SELECT_SESSION_USER = (
    select(
        UserSessionRow.expires_at,
        *(getattr(UserRow, name) for name in User.model_fields),
        _LATEST_MEMORY_TIME.is_not(None).label("has_memory_items"),
        exists().where(ProviderKeyRow.user_id == UserRow.id).label("has_provider_keys"),
    )
    .join_from(UserSessionRow, UserRow)
    .where(
        UserSessionRow.token_hash == bindparam("token_hash"),
        UserSessionRow.expires_at > func.now(),
        UserRow.deleted_at.is_(None),
    )
)


def issue_session_token(session: AsyncSession, *, user_id: UUID) -> str:
    session_token = secrets.token_urlsafe(32)
    session.add(
        UserSessionRow(
            token_hash=_hash_token(session_token),
            user_id=user_id,
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return session_token


async def authenticate_session(engine: AsyncEngine, *, session_token: str) -> SessionUser:
    """Return the session's user, and extend the session at most once a `RENEWAL_INTERVAL`."""
    token_hash = _hash_token(session_token)
    rows = await fetch_rows(engine, _SELECT_SESSION_USER, token_hash=token_hash)
    if not rows:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The session token is invalid or expired.")
    [row] = rows
    renewed_expiry = get_current_time() + SESSION_LIFETIME
    if renewed_expiry - row["expires_at"] > RENEWAL_INTERVAL:
        async with engine.begin() as connection:
            await connection.execute(
                update(UserSessionRow)
                .where(UserSessionRow.token_hash == token_hash)
                .values(expires_at=renewed_expiry)
            )
    return SessionUser.model_validate(row)


async def revoke_session(session: AsyncSession, *, session_token: str) -> None:
    await session.execute(
        delete(UserSessionRow).where(UserSessionRow.token_hash == _hash_token(session_token))
    )


def _hash_token(session_token: str) -> bytes:
    return hashlib.sha256(session_token.encode()).digest()
