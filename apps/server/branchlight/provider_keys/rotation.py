"""Re-encrypts every stored secret with the newest master key.

Usage: python -m branchlight.provider_keys.rotation
"""

import asyncio
import sys
from dataclasses import dataclass
from uuid import UUID

from cryptography.fernet import InvalidToken, MultiFernet
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from branchlight.accounts.models import UserRow
from branchlight.database import create_database_engine
from branchlight.provider_keys.encryption import create_key_cipher
from branchlight.provider_keys.models import ProviderKeyRow
from branchlight.settings import Settings, load_settings

ENCRYPTED_COLUMNS = (ProviderKeyRow.encrypted_key, UserRow.encrypted_apple_grant)


@dataclass
class RotationResult:
    rotated_count: int = 0
    unreadable_count: int = 0


async def rotate_secrets(engine: AsyncEngine, *, cipher: MultiFernet) -> RotationResult:
    """Safe to repeat, and to run beside the API: each row has its own short transaction."""
    result = RotationResult()
    async with engine.connect() as connection:
        for column in ENCRYPTED_COLUMNS:
            row_ids = await connection.scalars(select(column.class_.id).where(column.is_not(None)))
            for row_id in row_ids.all():
                try:
                    await _rotate_secret(connection, column=column, row_id=row_id, cipher=cipher)
                    result.rotated_count += 1
                except InvalidToken:
                    result.unreadable_count += 1
                await connection.commit()
    return result


async def _rotate_secret(
    connection: AsyncConnection,
    *,
    column: InstrumentedAttribute[bytes | None],
    row_id: UUID,
    cipher: MultiFernet,
) -> None:
    ciphertext = await connection.scalar(select(column).filter_by(id=row_id).with_for_update())
    if ciphertext is not None:
        await connection.execute(
            update(column.class_).filter_by(id=row_id).values({column: cipher.rotate(ciphertext)})
        )


async def run_rotation(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url, pool_size=1)
    cipher = create_key_cipher(settings.provider_key_master_keys)
    result = await rotate_secrets(engine, cipher=cipher)
    await engine.dispose()
    sys.stdout.write(f"Re-encrypted {result.rotated_count} secrets.\n")
    if result.unreadable_count:
        sys.exit(f"No key in PROVIDER_KEY_MASTER_KEYS decrypts {result.unreadable_count} secrets.")


if __name__ == "__main__":
    asyncio.run(run_rotation(load_settings(Settings)))
