"""What an import reads from a file."""

from dataclasses import dataclass

from branchlight.errors import InvalidRequestError
from branchlight.exports.format import ExportedConversation, ExportedMemoryItem, ExportedPersona
from branchlight.imports.models import ImportSource, SkipReason


@dataclass(frozen=True)
class ConversationRecord:
    source: ImportSource
    conversation: ExportedConversation
    persona: ExportedPersona | None = None


@dataclass(frozen=True)
class SkippedRecord:
    reason: SkipReason
    title: str = ""


Record = ConversationRecord | ExportedPersona | ExportedMemoryItem | SkippedRecord


class UnreadableFileError(InvalidRequestError):
    """The rest of a file cannot be imported."""


class UnusableRecordError(Exception):
    """One record cannot be imported. The rest of its file can."""

    def __init__(self, reason: SkipReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
