from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from branchlight.attachments.uploads import clean_file_name
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.imports.limits import MAX_UPLOAD_BYTES
from branchlight.imports.schemas import ImportJob, ImportJobPage
from branchlight.imports.service import get_import_job, list_import_jobs, start_import
from branchlight.uploads import UPLOAD_OPENAPI, UploadReceiver

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("", openapi_extra=UPLOAD_OPENAPI)
async def create_import(
    context: Context,
    user: CurrentUser,
    session: DatabaseSession,
    file: Annotated[UploadFile, Depends(UploadReceiver(max_size_bytes=MAX_UPLOAD_BYTES))],
) -> ImportJob:
    """Queue the import of a ChatGPT, Claude or Branchlight export, as a zip archive or JSON."""
    file_name = clean_file_name(file.filename or "")
    job = await start_import(session, context, user_id=user.id, file_name=file_name, file=file.file)
    return ImportJob.model_validate(job)


@router.get("")
async def list_imports(
    user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> ImportJobPage:
    """Return the user's imports, newest first."""
    return await list_import_jobs(session, user_id=user.id, cursor=cursor)


@router.get("/{import_id}")
async def get_import(user: CurrentUser, session: DatabaseSession, import_id: UUID) -> ImportJob:
    job = await get_import_job(session, user_id=user.id, job_id=import_id)
    return ImportJob.model_validate(job)
