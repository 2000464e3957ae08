from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.storage import AttachmentStorage
from branchlight.imports.models import ImportJobRow


async def delete_import_files(
    session: AsyncSession, storage: AttachmentStorage, *, condition: ColumnElement[bool]
) -> None:
    """Delete the uploaded file of each job that matches `condition`."""
    has_file = ImportJobRow.storage_key.is_not(None)
    for job in await session.scalars(select(ImportJobRow).where(has_file, condition)):
        await storage.delete(str(job.storage_key))
        job.storage_key = None
