from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from branchlight.database import list_dicts
from branchlight.pagination import TimeCursor
from branchlight.search.schemas import SearchResult, SearchResultPage
from branchlight.search.snippets import create_snippet
from branchlight.search.statements import SELECT_FROM_INDEX, SELECT_FROM_RECENT_DOCUMENTS
from branchlight.search.terms import build_index_query, build_term_pattern, parse_terms

PAGE_SIZE = 20
RECENT_DOCUMENT_COUNT = 500

_FIRST_PAGE_POSITION = TimeCursor(time=datetime.max.replace(tzinfo=UTC), id=UUID(int=0))


async def search_messages(
    connection: AsyncConnection, *, user_id: UUID, query: str, cursor: str | None
) -> SearchResultPage:
    position = _FIRST_PAGE_POSITION if cursor is None else TimeCursor.decode(cursor)
    terms = parse_terms(query)
    rows = await _fetch_matches(connection, user_id, terms, position) if terms else []
    items = [
        SearchResult(**row, snippet=create_snippet(row["content"], terms))
        for row in rows[:PAGE_SIZE]
    ]
    page = SearchResultPage(items=items)
    if len(rows) > PAGE_SIZE:
        page.next_cursor = TimeCursor(time=items[-1].created_at, id=items[-1].message_id).encode()
    return page


async def _fetch_matches(
    connection: AsyncConnection, user_id: UUID, terms: list[str], position: TimeCursor
) -> list[dict[str, Any]]:
    """Return up to `PAGE_SIZE + 1` matches that are older than `position`.

    A GIN index cannot return rows in order, so it is slow for a frequent term. Such a term fills a
    page from the most recent documents, which are therefore scanned first.
    """
    parameters = {
        "user_id": user_id,
        "cursor_time": position.time,
        "cursor_id": position.id,
        "longest_term": terms[0],
        "patterns": [build_term_pattern(term) for term in terms],
        "index_query": build_index_query(user_id=user_id, terms=terms),
        "recent_document_count": RECENT_DOCUMENT_COUNT,
        "row_count": PAGE_SIZE + 1,
    }
    rows = list_dicts(await connection.execute(SELECT_FROM_RECENT_DOCUMENTS, parameters))
    if len(rows) > PAGE_SIZE:
        return rows
    return list_dicts(await connection.execute(SELECT_FROM_INDEX, parameters))
