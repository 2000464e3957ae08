"""Recognises a file by its content, and calls the parser of its format."""

import chardet

from branchlight.attachments.parsing.audio import AUDIO_MIMES, parse_audio
from branchlight.attachments.parsing.images import parse_image
from branchlight.attachments.parsing.parsed_file import (
    PDF_MIME,
    WORD_MIME,
    FileRefusedError,
    ParsedFile,
)
from branchlight.attachments.parsing.pdf import parse_pdf
from branchlight.attachments.parsing.word import parse_word_file
from branchlight.errors import ErrorCode

_UNICODE_ENCODINGS = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"]
_WINDOWS_CODE_PAGES = [f"cp{number}" for number in (874, 932, 949, 950, *range(1250, 1259))]
_TEXT_ENCODINGS = [*_UNICODE_ENCODINGS, *_WINDOWS_CODE_PAGES, "gb18030"]


def parse_file(data: bytes, *, file_name: str) -> ParsedFile:
    try:
        return _parse_detected_format(data, file_name)
    except FileRefusedError:
        raise
    except Exception as error:
        # The libraries report a damaged file with many unrelated exception types.
        message = f"The file is damaged: parsing raised {type(error).__name__}."
        raise FileRefusedError(ErrorCode.ATTACHMENT_UNREADABLE, message) from error


def _parse_detected_format(data: bytes, file_name: str) -> ParsedFile:
    detection = chardet.detect(data, max_bytes=len(data), include_encodings=_TEXT_ENCODINGS)
    mime = detection["mime_type"] or "application/octet-stream"
    if encoding := detection["encoding"]:
        mime = "text/csv" if file_name.lower().endswith(".csv") else "text/plain"
        return ParsedFile(mime=mime, utf8_text=data.decode(encoding).encode())
    if mime.startswith("image/"):
        return parse_image(data)
    if mime == PDF_MIME:
        return parse_pdf(data)
    if mime == WORD_MIME:
        return parse_word_file(data)
    if mime in AUDIO_MIMES:
        return parse_audio(data, mime=mime)
    # Android's recorder writes audio with the same container brand as video.
    if mime == "video/mp4" and file_name.lower().endswith(".m4a"):
        return parse_audio(data, mime="audio/mp4")
    raise FileRefusedError(ErrorCode.ATTACHMENT_UNSUPPORTED, f"The type {mime} is not supported.")
