"""Finds the JSON documents in an uploaded file, which is one document or a zip archive."""

import os
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from io import BufferedReader, FileIO
from pathlib import PureWindowsPath
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from branchlight.errors import ErrorCode
from branchlight.imports.limits import MAX_ARCHIVE_DIRECTORY_BYTES, MAX_EXPANDED_BYTES
from branchlight.imports.records import UnreadableFileError

_ZIP_SIGNATURE = b"PK"
_ZIP_ENCRYPTION_FLAG = 0x1
_DOCUMENT_NAME_PATTERN = re.compile(r"(conversations|branchlight).*\.json", re.IGNORECASE)


@dataclass(frozen=True)
class Document:
    size_bytes: int
    open_stream: Callable[[], IO[bytes]]


class _ArchiveReader(BufferedReader):
    """`ZipFile` loads the archive's whole directory with one read, which this class limits."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > MAX_ARCHIVE_DIRECTORY_BYTES:
            raise UnreadableFileError(
                ErrorCode.IMPORT_EXPANDS_TOO_FAR, f"The archive's directory has {size} bytes."
            )
        return super().read(size)


@contextmanager
def open_documents(upload: IO[bytes]) -> Iterator[list[Document]]:
    """The documents share the position of `upload`, so only one stream may be open at a time."""

    def reopen_upload() -> FileIO:
        raw_file = FileIO(upload.fileno(), closefd=False)
        raw_file.seek(0)
        return raw_file

    with _ArchiveReader(reopen_upload()) as file:
        if not file.peek().startswith(_ZIP_SIGNATURE):
            size_bytes = os.fstat(upload.fileno()).st_size
            yield [Document(size_bytes, lambda: BufferedReader(reopen_upload()))]
            return
        try:
            archive = ZipFile(file)
        except (BadZipFile, NotImplementedError, ValueError) as error:
            raise UnreadableFileError(ErrorCode.IMPORT_DAMAGED, "Invalid zip archive.") from error
        with archive:
            members = _select_members(archive)
            _check_members(members)
            yield [Document(member.file_size, partial(archive.open, member)) for member in members]


def _select_members(archive: ZipFile) -> list[ZipInfo]:
    members = [
        member
        for member in archive.infolist()
        # A Windows path accepts both separators.
        if _DOCUMENT_NAME_PATTERN.fullmatch(PureWindowsPath(member.filename).name)
    ]
    if members:
        return sorted(members, key=lambda member: member.filename)
    if any(name.lower().endswith(".zip") for name in archive.namelist()):
        raise UnreadableFileError(ErrorCode.IMPORT_NESTED_ARCHIVE, "The archive holds an archive.")
    raise UnreadableFileError(ErrorCode.IMPORT_UNSUPPORTED, "conversations.json is missing.")


def _check_members(members: list[ZipInfo]) -> None:
    # `ZipFile` reads no further than the declared size, so a false one cannot evade the limit.
    expanded_bytes = sum(member.file_size for member in members)
    if expanded_bytes > MAX_EXPANDED_BYTES:
        raise UnreadableFileError(
            ErrorCode.IMPORT_EXPANDS_TOO_FAR, f"The documents expand to {expanded_bytes} bytes."
        )
    if any(member.flag_bits & _ZIP_ENCRYPTION_FLAG for member in members):
        raise UnreadableFileError(ErrorCode.IMPORT_ENCRYPTED, "The archive is encrypted.")
    # `ZipFile` decompresses the other methods without a bound on memory.
    if any(member.compress_type not in {ZIP_STORED, ZIP_DEFLATED} for member in members):
        raise UnreadableFileError(ErrorCode.IMPORT_UNSUPPORTED, "Compression is not Deflate.")
