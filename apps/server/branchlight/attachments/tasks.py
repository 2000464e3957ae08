from branchlight.attachments.cleanup import BATCH_SIZE, delete_unused_attachments
from branchlight.context import ServerContext


async def purge_unused_attachments(context: ServerContext) -> None:
    storage = context.services.attachment_storage
    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        async with context.session_factory.begin() as session:
            deleted_count = await delete_unused_attachments(session, storage)
