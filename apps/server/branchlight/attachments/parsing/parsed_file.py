"""The results that a parser process returns to the API process."""

from dataclasses import dataclass

from branchlight.errors import ErrorCode

PDF_MIME = "application/pdf"
WORD_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"


@dataclass(frozen=True, kw_only=True)
class ParsedFile:
    mime: str
    converted_data: bytes | None = None
    """Stored instead of the uploaded bytes."""
    utf8_text: bytes | None = None
    width: int | None = None
    height: int | None = None
    page_count: int | None = None
    duration_seconds: int | None = None


class FileRefusedError(Exception):
    """Unlike `ApiError`, this keeps both arguments in `args`, so that it can be unpickled."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
