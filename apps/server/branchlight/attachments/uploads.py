"""Turns an uploaded file into an attachment."""

import asyncio
import re
import shutil
from dataclasses import dataclass
from io import SEEK_END, BytesIO
from mimetypes import guess_extension, guess_type
from pathlib import Path, PurePosixPath
from tempfile import NamedTemporaryFile
from typing import BinaryIO
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.limits import MAX_FILE_NAME_LENGTH
from branchlight.attachments.models import AttachmentKind, AttachmentRow
from branchlight.attachments.parsing.parsed_file import ParsedFile
from branchlight.attachments.parsing.runner import parse_in_child_process
from branchlight.attachments.service import get_owned_attachments
from branchlight.attachments.storage import AttachmentStorage, generate_storage_key
from branchlight.errors import ConflictError, ErrorCode, InvalidRequestError

_KINDS_BY_MEDIA_TYPE = {"image": AttachmentKind.IMAGE, "audio": AttachmentKind.AUDIO}
# Control characters, lone surrogates and overrides of the text direction.
_UNPRINTABLE_PATTERN = re.compile("[\x00-\x1f\x7f\ud800-\udfff\u202a-\u202e]")
_MAX_SUFFIX_LENGTH = 16


@dataclass(frozen=True)
class ParsedUpload:
    file_name: str
    content: BinaryIO
    size_bytes: int
    details: ParsedFile


async def parse_upload(source: BinaryIO, *, raw_file_name: str) -> ParsedUpload:
    size_bytes = source.seek(0, SEEK_END)
    if size_bytes == 0:
        raise InvalidRequestError(ErrorCode.ATTACHMENT_EMPTY, "file has 0 bytes.")
    file_name = clean_file_name(raw_file_name)
    source.seek(0)
    with NamedTemporaryFile(buffering=0) as copy:
        await asyncio.to_thread(shutil.copyfileobj, source, copy)
        details = await parse_in_child_process(Path(copy.name), file_name=file_name)
    source.seek(0)
    if (data := details.converted_data) is None:
        return ParsedUpload(file_name, source, size_bytes, details)
    if guess_type(file_name)[0] != details.mime:
        file_name = f"{PurePosixPath(file_name).stem}{guess_extension(details.mime)}"
    return ParsedUpload(file_name, BytesIO(data), len(data), details)


async def record_upload(
    session: AsyncSession, *, user_id: UUID, attachment_id: UUID, upload: ParsedUpload
) -> AttachmentRow:
    """Insert the upload's row, or return the row of an earlier request with `attachment_id`."""
    details = upload.details
    statement = insert(AttachmentRow).values(
        id=attachment_id,
        user_id=user_id,
        kind=_KINDS_BY_MEDIA_TYPE.get(details.mime.partition("/")[0], AttachmentKind.FILE),
        mime=details.mime,
        file_name=upload.file_name,
        size_bytes=upload.size_bytes,
        storage_key=generate_storage_key(),
        width=details.width,
        height=details.height,
        page_count=details.page_count,
        duration_seconds=details.duration_seconds,
        text_size_bytes=None if details.utf8_text is None else len(details.utf8_text),
    )
    await session.execute(statement.on_conflict_do_nothing())
    [row] = await get_owned_attachments(session, user_id=user_id, attachment_ids=[attachment_id])
    if (row.file_name, row.size_bytes) != (upload.file_name, upload.size_bytes):
        raise ConflictError(ErrorCode.CONFLICT, f"id {attachment_id} belongs to another file.")
    return row


async def save_upload(
    storage: AttachmentStorage, *, row: AttachmentRow, upload: ParsedUpload
) -> None:
    """Store the upload's bytes and text. A sent message's file is never overwritten."""
    if row.message_id is not None:
        return
    await storage.save(row.storage_key, upload.content)
    if upload.details.utf8_text is not None:
        await storage.save(row.text_storage_key, BytesIO(upload.details.utf8_text))


def clean_file_name(raw_file_name: str) -> str:
    # React Native percent-encodes the name of a multipart file.
    printable_name = _UNPRINTABLE_PATTERN.sub("", unquote(raw_file_name))
    name = PurePosixPath(printable_name.replace("\\", "/")).name.strip() or "file"
    if len(name) <= MAX_FILE_NAME_LENGTH:
        return name
    suffix = PurePosixPath(name).suffix[:_MAX_SUFFIX_LENGTH]
    return name[: MAX_FILE_NAME_LENGTH - len(suffix)] + suffix
