from typing import Annotated

from fastapi import APIRouter, Query

from branchlight.dependencies import Context, CurrentUser
from branchlight.schemas import StorableText
from branchlight.search import service
from branchlight.search.schemas import SearchResultPage
from branchlight.search.terms import MAX_QUERY_LENGTH

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_messages(
    user: CurrentUser,
    context: Context,
    query: Annotated[StorableText, Query(max_length=MAX_QUERY_LENGTH)],
    cursor: str | None = None,
) -> SearchResultPage:
    """List the messages, on any branch, that contain every term of `query`, newest first."""
    async with context.autocommit_engine.connect() as connection:
        return await service.search_messages(
            connection, user_id=user.id, query=query, cursor=cursor
        )
