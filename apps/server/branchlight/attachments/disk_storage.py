import asyncio
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from branchlight.attachments.storage import StorageError


class DiskStorage:
    """An `AttachmentStorage` in a directory that every API and worker process can reach."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def save(self, key: str, source: BinaryIO) -> None:
        with _translate_errors():
            await asyncio.to_thread(_write_file, self._directory / key, source)

    async def load(self, key: str, destination: BinaryIO) -> None:
        with _translate_errors():
            await asyncio.to_thread(_read_file, self._directory / key, destination)

    async def delete(self, key: str) -> None:
        with _translate_errors():
            await asyncio.to_thread((self._directory / key).unlink, missing_ok=True)


def _write_file(path: Path, source: BinaryIO) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = path.with_name(f"{uuid4()}.partial")
    try:
        with partial_path.open("wb") as file:
            shutil.copyfileobj(source, file)
            file.flush()
            os.fsync(file.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)


def _read_file(path: Path, destination: BinaryIO) -> None:
    with path.open("rb") as file:
        shutil.copyfileobj(file, destination)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageError(error.strerror or type(error).__name__) from error
