"""Encrypts users' provider keys under a rotatable master key."""

from collections.abc import Sequence
from typing import Annotated

from cryptography.fernet import Fernet, MultiFernet
from pydantic import AfterValidator, SecretStr


def _check_master_key(master_key: SecretStr) -> SecretStr:
    """Raise `ValueError` unless `master_key` is a Fernet key."""
    Fernet(master_key.get_secret_value())
    return master_key


MasterKey = Annotated[SecretStr, AfterValidator(_check_master_key)]


def create_key_cipher(master_keys: Sequence[SecretStr]) -> MultiFernet:
    """Return a cipher that encrypts with `master_keys[0]` and decrypts with any of them."""
    return MultiFernet([Fernet(master_key.get_secret_value()) for master_key in master_keys])


def encrypt_provider_key(api_key: SecretStr, *, cipher: MultiFernet) -> bytes:
    return cipher.encrypt(api_key.get_secret_value().encode())


def decrypt_provider_key(encrypted_key: bytes, *, cipher: MultiFernet) -> SecretStr:
    return SecretStr(cipher.decrypt(encrypted_key).decode())
