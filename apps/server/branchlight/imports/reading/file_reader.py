"""Reads an uploaded file as a sequence of records, which is the same on every attempt."""

from collections.abc import Generator, Iterator
from functools import partial
from itertools import islice
from typing import IO

from branchlight.errors import ErrorCode
from branchlight.exports.format import (
    FORMAT_NAME,
    FORMAT_VERSION,
    ExportedMemoryItem,
    ExportedPersona,
)
from branchlight.imports.limits import MEBIBYTE
from branchlight.imports.reading.conversion import (
    convert_foreign_conversation,
    convert_or_skip,
    is_foreign_conversation,
)
from branchlight.imports.reading.documents import Document, open_documents
from branchlight.imports.reading.json_stream import open_json_stream
from branchlight.imports.records import Record, UnreadableFileError
from branchlight.imports.sources.native import convert_native_conversation

MAX_BATCH_RECORD_COUNT = 100
MAX_BATCH_BYTES = 2 * MEBIBYTE
# A document that starts with this many values of an unknown kind is not an export.
MAX_LEADING_UNKNOWN_COUNT = 100


class ExportFileReader:
    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._total_bytes = 0
        self._finished_document_bytes = 0
        self._position_bytes = 0

    @property
    def progress(self) -> float:
        return self._position_bytes / self._total_bytes

    def read_batches(self, *, start_index: int) -> Generator[list[Record], None, None]:
        """Yield the records from `start_index` on, then raise the error of a bad document."""
        batch: list[Record] = []
        batch_start_bytes = 0
        errors: list[UnreadableFileError] = []
        for record in islice(self._read_records(errors), start_index, None):
            batch.append(record)
            batch_bytes = self._position_bytes - batch_start_bytes
            if len(batch) == MAX_BATCH_RECORD_COUNT or batch_bytes >= MAX_BATCH_BYTES:
                yield batch
                batch, batch_start_bytes = [], self._position_bytes
        if batch:
            yield batch
        if errors:
            raise errors[0]

    def _read_records(self, errors: list[UnreadableFileError]) -> Iterator[Record]:
        """Append each bad document's error to `errors`, and continue with the next document."""
        with open_documents(self._file) as documents:
            self._total_bytes = sum(document.size_bytes for document in documents)
            for document in documents:
                try:
                    if _read_first_value(document, "format") == FORMAT_NAME:
                        yield from self._read_native_document(document)
                    else:
                        yield from self._read_foreign_document(document)
                except UnreadableFileError as error:
                    # A copy has no traceback, which would retain the parser's buffers.
                    errors.append(UnreadableFileError(error.code, error.message))
                self._finished_document_bytes += document.size_bytes

    def _read_native_document(self, document: Document) -> Iterator[Record]:
        """Read each list after the one that it refers to, whatever their order in the file."""
        if _read_first_value(document, "version") != FORMAT_VERSION:
            raise UnreadableFileError(
                ErrorCode.IMPORT_VERSION_UNSUPPORTED, f"version is not {FORMAT_VERSION}."
            )
        personas_by_id = {}
        for value in self._read_values(document, "personas"):
            record = convert_or_skip(ExportedPersona.model_validate, value)
            if isinstance(record, ExportedPersona):
                personas_by_id[record.id] = record
            yield record
        convert_conversation = partial(convert_native_conversation, personas_by_id=personas_by_id)
        for value in self._read_values(document, "conversations"):
            yield convert_or_skip(convert_conversation, value)
        for value in self._read_values(document, "memories"):
            yield convert_or_skip(ExportedMemoryItem.model_validate, value)

    def _read_foreign_document(self, document: Document) -> Iterator[Record]:
        if not _is_foreign_export(document):
            raise UnreadableFileError(ErrorCode.IMPORT_UNSUPPORTED, "No value is a conversation.")
        for value in self._read_values(document):
            yield convert_or_skip(convert_foreign_conversation, value)

    def _read_values(self, document: Document, key: str | None = None) -> Iterator[object]:
        with open_json_stream(document) as stream:
            for value in stream.read_member_values(key) if key else stream.read_root_values():
                position_bytes = self._finished_document_bytes + stream.position_bytes
                self._position_bytes = max(self._position_bytes, position_bytes)
                yield value


def _read_first_value(document: Document, key: str) -> object:
    with open_json_stream(document) as stream:
        return next(stream.read_member_values(key), None)


def _is_foreign_export(document: Document) -> bool:
    is_empty = True
    with open_json_stream(document) as stream:
        for value in islice(stream.read_root_values(), MAX_LEADING_UNKNOWN_COUNT):
            if is_foreign_conversation(value):
                return True
            is_empty = False
    # An empty array is the export of an account without conversations.
    return is_empty
