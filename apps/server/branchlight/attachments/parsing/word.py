"""Converts a Word file to HTML, which keeps its headings, lists, tables and footnotes."""

from io import BytesIO
from zipfile import ZipFile

import mammoth

from branchlight.attachments.limits import MAX_EXPANDED_BYTES
from branchlight.attachments.parsing.parsed_file import WORD_MIME, FileRefusedError, ParsedFile
from branchlight.errors import ErrorCode


def parse_word_file(data: bytes) -> ParsedFile:
    with ZipFile(BytesIO(data)) as archive:
        # Pictures hardly compress, so the growth is a close measure of the XML.
        growth_bytes = sum(entry.file_size for entry in archive.infolist()) - len(data)
    if growth_bytes > MAX_EXPANDED_BYTES:
        message = f"The file expands by {growth_bytes} bytes; the limit is {MAX_EXPANDED_BYTES}."
        raise FileRefusedError(ErrorCode.ATTACHMENT_OVER_LIMIT, message)
    html: str = mammoth.convert_to_html(
        BytesIO(data), convert_image=lambda _image: [], include_embedded_style_map=False
    ).value
    if not html:
        raise FileRefusedError(ErrorCode.ATTACHMENT_EMPTY, "The Word file has no text.")
    return ParsedFile(mime=WORD_MIME, utf8_text=html.encode())
