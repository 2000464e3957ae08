"""The interface of the store that holds attachment bytes."""

from io import BytesIO
from typing import BinaryIO, Protocol
from uuid import uuid4


class StorageError(Exception):
    """The store is unreachable, or it has no object for the key."""


class AttachmentStorage(Protocol):
    """Keys are server-generated relative paths. Every call raises only `StorageError`."""

    async def save(self, key: str, source: BinaryIO) -> None:
        """Store the rest of `source` atomically, replacing any object at `key`."""

    async def load(self, key: str, destination: BinaryIO) -> None:
        """Write the object at `key` to `destination`."""

    async def delete(self, key: str) -> None:
        """Delete the object at `key`, if there is one."""


async def read_bytes(storage: AttachmentStorage, key: str) -> bytes:
    buffer = BytesIO()
    await storage.load(key, buffer)
    return buffer.getvalue()


def generate_storage_key() -> str:
    """Return a new key. Its prefix spreads the files on disk over 256 directories."""
    name = uuid4().hex
    return f"{name[:2]}/{name}"
