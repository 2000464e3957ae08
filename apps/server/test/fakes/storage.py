from typing import BinaryIO

from branchlight.attachments.storage import StorageError


class MemoryStorage:
    """An `AttachmentStorage` in a dictionary. Set `is_available` to simulate an outage."""

    def __init__(self) -> None:
        self.objects: dict[str, bytes] = {}
        self.is_available = True

    async def save(self, key: str, source: BinaryIO) -> None:
        self._check_availability()
        self.objects[key] = source.read()

    async def load(self, key: str, destination: BinaryIO) -> None:
        self._check_availability()
        if key not in self.objects:
            raise StorageError(f"No object has key={key!r}")
        destination.write(self.objects[key])

    async def delete(self, key: str) -> None:
        self._check_availability()
        self.objects.pop(key, None)

    def _check_availability(self) -> None:
        if not self.is_available:
            raise StorageError("is_available=False")
