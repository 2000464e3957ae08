import time

from sqlalchemy import any_, func, select, update

from branchlight.context import ServerContext
from branchlight.search.models import SearchDocumentRow

BATCH_SIZE = 100
# Shorter than the task's interval, so that a large import occupies at most one worker process.
MAX_RUN_SECONDS = 8
# A tsvector holds at most 1 MB. A longer document stays unindexed, so every search scans it.
MAX_INDEXED_BYTES = 100_000

_SELECT_BATCH = (
    select(SearchDocumentRow.message_id)
    .where(
        ~SearchDocumentRow.is_indexed,
        func.octet_length(SearchDocumentRow.folded_text) <= MAX_INDEXED_BYTES,
    )
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)
_INDEX_BATCH = (
    update(SearchDocumentRow)
    .where(SearchDocumentRow.message_id == any_(func.array(_SELECT_BATCH.scalar_subquery())))
    .values(is_indexed=True)
)


async def index_search_documents(context: ServerContext) -> None:
    """Add new and changed documents to the GIN index, one batch in each transaction."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    async with context.autocommit_engine.connect() as connection:
        while time.monotonic() < deadline:
            result = await connection.execute(_INDEX_BATCH)
            if result.rowcount < BATCH_SIZE:
                return
