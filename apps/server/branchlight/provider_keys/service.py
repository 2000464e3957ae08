"""Stores users' provider keys, and loads them for the reply pipeline."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from cryptography.fernet import MultiFernet
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.errors import NotFoundError
from branchlight.provider_keys.encryption import decrypt_provider_key, encrypt_provider_key
from branchlight.provider_keys.models import KeyStatus, ProviderKeyRow

_SELECT_KEYS = select(ProviderKeyRow).where(ProviderKeyRow.user_id == bindparam("user_id"))


@dataclass(frozen=True, kw_only=True)
class ActiveKey:
    """A decrypted key that its owner has chosen to pay with."""

    id: UUID
    provider: str
    status: KeyStatus
    api_key: SecretStr


async def list_provider_keys(session: AsyncSession, *, user_id: UUID) -> Sequence[ProviderKeyRow]:
    return (await session.scalars(_SELECT_KEYS, {"user_id": user_id})).all()


async def load_active_keys(
    session: AsyncSession, *, user_id: UUID, cipher: MultiFernet
) -> dict[str, ActiveKey]:
    """Return the keys with `use_key` set, by provider id.

    Invalid keys are included, because their provider must not fall back to credits.
    """
    return {
        row.provider: ActiveKey(
            id=row.id,
            provider=row.provider,
            status=row.status,
            api_key=decrypt_provider_key(row.encrypted_key, cipher=cipher),
        )
        for row in await list_provider_keys(session, user_id=user_id)
        if row.use_key
    }


async def lock_provider_key(
    session: AsyncSession, *, user_id: UUID, provider: str
) -> ProviderKeyRow:
    row = await session.scalar(
        select(ProviderKeyRow).filter_by(user_id=user_id, provider=provider).with_for_update()
    )
    if row is None:
        raise NotFoundError("Provider key")
    return row


async def save_provider_key(
    session: AsyncSession,
    *,
    user_id: UUID,
    provider: str,
    api_key: SecretStr,
    use_key: bool,
    status: KeyStatus,
    cipher: MultiFernet,
) -> ProviderKeyRow:
    """Insert or replace the user's key for `provider`."""
    values = {
        # A replacement gets a new id, so that a late result for the old key cannot mark it.
        "id": uuid4(),
        "encrypted_key": encrypt_provider_key(api_key, cipher=cipher),
        "last4": api_key.get_secret_value()[-4:],
        "status": status,
        "use_key": use_key,
    }
    statement = (
        insert(ProviderKeyRow)
        .values(user_id=user_id, provider=provider, **values)
        .on_conflict_do_update(index_elements=["user_id", "provider"], set_=values)
        .returning(ProviderKeyRow)
    )
    return (await session.scalars(statement)).one()


async def set_key_status(session: AsyncSession, *, key_id: UUID, status: KeyStatus) -> None:
    """Set `status`, unless the key has been replaced or deleted since it was loaded."""
    await session.execute(update(ProviderKeyRow).filter_by(id=key_id).values(status=status))


async def delete_provider_key(session: AsyncSession, *, user_id: UUID, provider: str) -> None:
    await session.execute(delete(ProviderKeyRow).filter_by(user_id=user_id, provider=provider))
