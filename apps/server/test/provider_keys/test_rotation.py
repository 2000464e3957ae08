import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select, update

from branchlight.accounts.models import UserRow
from branchlight.provider_keys.encryption import create_key_cipher
from branchlight.provider_keys.models import ProviderKeyRow
from branchlight.provider_keys.rotation import rotate_secrets, run_rotation
from branchlight.provider_keys.service import load_active_keys
from test.support.provider_keys import USER_API_KEY

OLD_MASTER_KEY = SecretStr(Fernet.generate_key().decode())
OLD_CIPHER = create_key_cipher([OLD_MASTER_KEY])


@pytest.fixture
def rotation_cipher(settings):
    return create_key_cipher([*settings.provider_key_master_keys, OLD_MASTER_KEY])


async def store_key_under_old_master_key(session, user_id):
    encrypted_key = OLD_CIPHER.encrypt(USER_API_KEY.encode())
    session.add(
        ProviderKeyRow(
            user_id=user_id,
            provider="openai",
            encrypted_key=encrypted_key,
            last4="7f3a",
            use_key=True,
        )
    )
    await session.commit()


async def read_api_key(session, user_id, cipher):
    active_keys = await load_active_keys(session, user_id=user_id, cipher=cipher)
    return active_keys["openai"].api_key.get_secret_value()


async def test_old_master_key_still_decrypts_before_rotation(session, user_id, rotation_cipher):
    await store_key_under_old_master_key(session, user_id)

    assert await read_api_key(session, user_id, rotation_cipher) == USER_API_KEY


async def test_rotated_key_needs_only_the_new_master_key(
    context, session, user_id, rotation_cipher
):
    await store_key_under_old_master_key(session, user_id)

    await rotate_secrets(context.engine, cipher=rotation_cipher)

    assert await read_api_key(session, user_id, context.key_cipher) == USER_API_KEY


async def test_rotation_includes_apple_grants(context, session, user_id, rotation_cipher):
    old_grant = OLD_CIPHER.encrypt(b"grant")
    await session.execute(
        update(UserRow).filter_by(id=user_id).values(encrypted_apple_grant=old_grant)
    )
    await session.commit()

    await rotate_secrets(context.engine, cipher=rotation_cipher)

    new_grant = await session.scalar(select(UserRow.encrypted_apple_grant).filter_by(id=user_id))
    assert context.key_cipher.decrypt(new_grant) == b"grant"


async def test_command_fails_without_data_loss_when_a_master_key_is_missing(
    settings, session, user_id, rotation_cipher
):
    await store_key_under_old_master_key(session, user_id)

    with pytest.raises(SystemExit, match="PROVIDER_KEY_MASTER_KEYS"):
        await run_rotation(settings)

    assert await read_api_key(session, user_id, rotation_cipher) == USER_API_KEY


async def test_prompt_is_a_service_error_while_a_master_key_is_missing(chat, session, user_id):
    await store_key_under_old_master_key(session, user_id)

    response = await chat.post_prompt()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
