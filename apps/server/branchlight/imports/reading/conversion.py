"""Converts one JSON value to a record, or to the reason why it is skipped."""

from collections.abc import Callable

from pydantic import ValidationError

from branchlight.conversations.models import MAX_TITLE_LENGTH
from branchlight.conversations.naming import shorten_text
from branchlight.imports.limits import MAX_MESSAGE_COUNT, MAX_MESSAGE_LENGTH
from branchlight.imports.models import ImportSource, SkipReason
from branchlight.imports.reading.json_stream import OversizedValue
from branchlight.imports.records import (
    ConversationRecord,
    Record,
    SkippedRecord,
    UnusableRecordError,
)
from branchlight.imports.sources.chatgpt import convert_chatgpt_conversation
from branchlight.imports.sources.claude import convert_claude_conversation


def is_foreign_conversation(value: object) -> bool:
    if isinstance(value, OversizedValue):
        return is_foreign_conversation(value.partial_value)
    return isinstance(value, dict) and ("mapping" in value or "chat_messages" in value)


def convert_foreign_conversation(value: object) -> ConversationRecord:
    if isinstance(value, dict) and "mapping" in value:
        return ConversationRecord(ImportSource.CHATGPT, convert_chatgpt_conversation(value))
    return ConversationRecord(ImportSource.CLAUDE, convert_claude_conversation(value))


def convert_or_skip(convert_value: Callable[[object], Record], value: object) -> Record:
    if isinstance(value, OversizedValue):
        return SkippedRecord(SkipReason.TOO_LARGE, _get_title(value.partial_value))
    if _count_messages(value) > MAX_MESSAGE_COUNT:
        return SkippedRecord(SkipReason.TOO_LARGE, _get_title(value))
    try:
        record = convert_value(value)
    except ValidationError:
        return SkippedRecord(SkipReason.MALFORMED, _get_title(value))
    except UnusableRecordError as error:
        return SkippedRecord(error.reason, _get_title(value))
    if isinstance(record, ConversationRecord) and _has_oversized_message(record):
        return SkippedRecord(SkipReason.TOO_LARGE, record.conversation.title)
    return record


def _has_oversized_message(record: ConversationRecord) -> bool:
    return any(len(item.content) > MAX_MESSAGE_LENGTH for item in record.conversation.messages)


def _count_messages(value: object) -> int:
    """Count before the conversion, which needs several kilobytes for each message."""
    match value:
        case {"mapping": items} | {"chat_messages": items} | {"messages": items}:
            return len(items) if isinstance(items, dict | list) else 0
    return 0


def _get_title(value: object) -> str:
    match value:
        case {"title": str(title)} | {"name": str(title)} | {"text": str(title)}:
            return shorten_text(title, MAX_TITLE_LENGTH)
    return ""
