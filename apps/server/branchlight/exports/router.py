from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.exports.service import list_export_contents, stream_export

router = APIRouter(tags=["exports"])


@router.get("/me/export")
async def export_account(
    context: Context, user: CurrentUser, session: DatabaseSession
) -> StreamingResponse:
    """Return every conversation, persona and memory item, as docs/export-format.md describes."""
    contents = await list_export_contents(session, user_id=user.id)
    return StreamingResponse(stream_export(context, contents), media_type="application/json")


@router.get("/conversations/{conversation_id}/export")
async def export_conversation(
    context: Context, user: CurrentUser, session: DatabaseSession, conversation_id: UUID
) -> StreamingResponse:
    """Return one conversation, its persona and the memory items that were saved from it."""
    contents = await list_export_contents(session, user_id=user.id, conversation_id=conversation_id)
    return StreamingResponse(stream_export(context, contents), media_type="application/json")
