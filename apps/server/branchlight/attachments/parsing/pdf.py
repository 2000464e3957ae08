"""Counts a PDF's pages, and extracts its text for models that cannot take the PDF itself."""

from contextlib import closing

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_PAGEOBJ_IMAGE

from branchlight.attachments.limits import MAX_EXPANDED_BYTES, MAX_PDF_PAGE_COUNT
from branchlight.attachments.parsing.parsed_file import PDF_MIME, FileRefusedError, ParsedFile
from branchlight.errors import ErrorCode

# A scanned page can still have a page number or the scanner's watermark as text.
_MAX_SCANNED_PAGE_TEXT_LENGTH = 50


def parse_pdf(data: bytes) -> ParsedFile:
    """Leave `utf8_text` unset when most pages are scans, since text would misrepresent the file."""
    with closing(_open_document(data)) as document:
        page_count = len(document)
        if page_count > MAX_PDF_PAGE_COUNT:
            message = f"The PDF has {page_count} pages; the limit is {MAX_PDF_PAGE_COUNT}."
            raise FileRefusedError(ErrorCode.ATTACHMENT_OVER_LIMIT, message)
        utf8_text = bytearray()
        text_page_count = 0
        for page_number, page in enumerate(document, start=1):
            page_text = _extract_page_text(page)
            text_page_count += bool(page_text)
            utf8_text += f"[Page {page_number}]\n{page_text or '[No readable text]'}\n\n".encode()
            if len(utf8_text) > MAX_EXPANDED_BYTES:
                message = f"The PDF's text exceeds {MAX_EXPANDED_BYTES} bytes."
                raise FileRefusedError(ErrorCode.ATTACHMENT_OVER_LIMIT, message)
    is_scanned = 2 * text_page_count < page_count
    return ParsedFile(
        mime=PDF_MIME, page_count=page_count, utf8_text=None if is_scanned else bytes(utf8_text)
    )


def _open_document(data: bytes) -> pypdfium2.PdfDocument:
    try:
        return pypdfium2.PdfDocument(data)
    except pypdfium2.PdfiumError as error:
        if error.err_code != FPDF_ERR_PASSWORD:
            raise
        message = "The PDF requires a password."
        raise FileRefusedError(ErrorCode.ATTACHMENT_ENCRYPTED, message) from None


def _extract_page_text(page: pypdfium2.PdfPage) -> str:
    """Return the page's text, which is empty for a scanned page."""
    with closing(page):
        text: str = page.get_textpage().get_text_bounded().strip().replace("\r\n", "\n")
        if len(text) > _MAX_SCANNED_PAGE_TEXT_LENGTH:
            return text
        return "" if list(page.get_objects(filter=[FPDF_PAGEOBJ_IMAGE])) else text
