"""Reads a JSON document of any size one value at a time, in bounded memory."""

import json
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import TextIOWrapper
from itertools import chain
from typing import IO, Any
from zipfile import BadZipFile

import ijson

from branchlight.errors import ErrorCode
from branchlight.imports import limits
from branchlight.imports.reading.documents import Document
from branchlight.imports.reading.escapes import replace_unstorable_escapes
from branchlight.imports.records import UnreadableFileError

CHUNK_LENGTH = 128 * 1024

# An ijson event's name and value, and the number of containers that are open after it.
Event = tuple[str, Any, int]

_DEPTH_CHANGES = {"start_map": 1, "start_array": 1, "end_map": -1, "end_array": -1}


@dataclass(frozen=True)
class OversizedValue:
    # The part that was read before the limit.
    partial_value: object


class JsonStream:
    def __init__(self, stream: IO[bytes]) -> None:
        encoding = json.detect_encoding(stream.read(4))
        stream.seek(0)
        self._text = TextIOWrapper(stream, encoding=encoding)
        self._events = self._parse_events()
        self.has_started = False

    @property
    def position_bytes(self) -> int:
        return self._text.buffer.tell()

    def read_root_values(self) -> Iterator[object]:
        """Yield the items of the root array, or the root value if it is not an array."""
        for event in self._events:
            yield from self._read_items(event)

    def read_member_values(self, key: str) -> Iterator[object]:
        """Like `read_root_values`, for the root object's member `key`. Reads no further."""
        if self._try_seek_member(key):
            yield from self._read_items(next(self._events))

    def _try_seek_member(self, key: str) -> bool:
        """Consume the events up to the value of the root object's member `key`."""
        root_event_name, _, _ = next(self._events)
        return root_event_name == "start_map" and any(
            depth == 1 and name == "map_key" and value == key for name, value, depth in self._events
        )

    def _read_items(self, first_event: Event) -> Iterator[object]:
        name, _, array_depth = first_event
        if name != "start_array":
            yield self._read_value(first_event)
            return
        for event in self._events:
            _, _, depth = event
            if depth < array_depth:
                return
            yield self._read_value(event)

    def _read_value(self, first_event: Event) -> object:
        first_name, _, first_depth = first_event
        end_depth = first_depth - _DEPTH_CHANGES.get(first_name, 0)
        builder = ijson.ObjectBuilder()
        remaining_length = limits.MAX_RECORD_TEXT_LENGTH
        remaining_event_count = limits.MAX_RECORD_EVENT_COUNT
        for name, value, depth in chain([first_event], self._events):
            remaining_event_count -= 1
            if isinstance(value, str):
                remaining_length -= len(value)
            is_within_limits = remaining_length >= 0 and remaining_event_count >= 0
            if is_within_limits:
                builder.event(name, value)
            if depth == end_depth:
                break
        return builder.value if is_within_limits else OversizedValue(builder.value)

    def _parse_events(self) -> Iterator[Event]:
        depth = 0
        for name, value in chain.from_iterable(self._parse_chunks()):
            depth += _DEPTH_CHANGES.get(name, 0)
            if depth > limits.MAX_NESTING_DEPTH:
                raise UnreadableFileError(ErrorCode.IMPORT_TOO_DEEP, f"Nesting depth is {depth}.")
            self.has_started |= depth > 0
            yield name, value, depth

    def _parse_chunks(self) -> Iterator[list[tuple[str, Any]]]:
        events = ijson.sendable_list()
        parser = ijson.basic_parse_coro(events)
        token_length = 0
        chunks = iter(lambda: self._text.read(CHUNK_LENGTH), "")
        try:
            for chunk in replace_unstorable_escapes(chunks):
                # An empty chunk would signal the end of the document.
                if chunk:
                    parser.send(chunk.encode())
                # The parser buffers an unfinished token, and emits no event until that ends.
                token_length = 0 if events else token_length + CHUNK_LENGTH
                if token_length > limits.MAX_JSON_TOKEN_LENGTH:
                    raise UnreadableFileError(
                        ErrorCode.IMPORT_TEXT_TOO_LONG, f"A token has {token_length} characters."
                    )
                yield events
                events.clear()
            parser.close()
        except ijson.JSONError:
            # The values before the error are intact.
            yield events
            raise
        except (ArithmeticError, SystemError) as error:
            # ijson raises these for a number that Python cannot represent.
            raise UnreadableFileError(ErrorCode.IMPORT_DAMAGED, "A number is too long.") from error
        yield events


@contextmanager
def open_json_stream(document: Document) -> Iterator[JsonStream]:
    """Open `document`. A failure to decompress, decode or parse it is an `UnreadableFileError`."""
    try:
        with document.open_stream() as stream:
            json_stream = JsonStream(stream)
            try:
                yield json_stream
            except (ijson.JSONError, UnicodeError) as error:
                is_json = json_stream.has_started
                code = ErrorCode.IMPORT_DAMAGED if is_json else ErrorCode.IMPORT_UNSUPPORTED
                raise UnreadableFileError(code, "The document is not valid JSON.") from error
    except (BadZipFile, EOFError, zlib.error) as error:
        raise UnreadableFileError(ErrorCode.IMPORT_DAMAGED, "Decompression failed.") from error
