from collections.abc import Iterator
from tempfile import NamedTemporaryFile
from typing import Annotated, BinaryIO, cast
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Request, UploadFile
from fastapi.responses import FileResponse

from branchlight.attachments.limits import MAX_FILE_BYTES
from branchlight.attachments.schemas import Attachment
from branchlight.attachments.service import get_owned_attachments
from branchlight.attachments.uploads import parse_upload, record_upload, save_upload
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.errors import ErrorCode, InvalidRequestError
from branchlight.uploads import UPLOAD_OPENAPI, UploadReceiver

router = APIRouter(prefix="/attachments", tags=["attachments"])

_DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


def open_temporary_file() -> Iterator[BinaryIO]:
    """Provide a file that is deleted after the response has been sent."""
    with NamedTemporaryFile(buffering=0) as file:
        yield cast(BinaryIO, file)


async def _read_attachment_id(request: Request) -> UUID:
    form = await request.form()
    try:
        return UUID(str(form["id"])) if "id" in form else uuid4()
    except ValueError:
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, "id must be a UUID.") from None


@router.post("", openapi_extra=UPLOAD_OPENAPI)
async def upload_attachment(
    context: Context,
    user: CurrentUser,
    session: DatabaseSession,
    request: Request,
    file: Annotated[UploadFile, Depends(UploadReceiver(max_size_bytes=MAX_FILE_BYTES))],
) -> Attachment:
    """Store a file for a later prompt. An image becomes a JPEG or PNG without metadata.

    A request that repeats the optional multipart field `id` has no second effect.
    """
    attachment_id = await _read_attachment_id(request)
    upload = await parse_upload(file.file, raw_file_name=file.filename or "")
    row = await record_upload(session, user_id=user.id, attachment_id=attachment_id, upload=upload)
    # The row precedes the file, so that the clean-up task finds whatever a failure leaves behind.
    await session.commit()
    await save_upload(context.services.attachment_storage, row=row, upload=upload)
    return Attachment.model_validate(row)


@router.get("/{attachment_id}/metadata")
async def get_attachment(
    user: CurrentUser, session: DatabaseSession, attachment_id: UUID
) -> Attachment:
    [row] = await get_owned_attachments(session, user_id=user.id, attachment_ids=[attachment_id])
    return Attachment.model_validate(row)


@router.get("/{attachment_id}", response_class=FileResponse)
async def download_attachment(
    context: Context,
    user: CurrentUser,
    session: DatabaseSession,
    attachment_id: UUID,
    temporary_file: Annotated[BinaryIO, Depends(open_temporary_file)],
) -> FileResponse:
    [row] = await get_owned_attachments(session, user_id=user.id, attachment_ids=[attachment_id])
    # Releases the database connection before the wait for the store.
    await session.commit()
    await context.services.attachment_storage.load(row.storage_key, temporary_file)
    # An explicit header stops Starlette from declaring UTF-8 for a text in another encoding.
    headers = {**_DOWNLOAD_HEADERS, "Content-Type": row.mime}
    return FileResponse(temporary_file.name, filename=row.file_name, headers=headers)
