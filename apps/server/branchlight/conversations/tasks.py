from sqlalchemy import delete, exists, select

from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow
from branchlight.replies.models import IS_RUNNING, ReplyAttemptRow


async def purge_deleted_conversations(context: ServerContext) -> None:
    """Remove each deleted conversation whose replies have settled, in a transaction of its own."""
    has_running_reply = exists().where(
        ReplyAttemptRow.conversation_id == ConversationRow.id,
        IS_RUNNING,
    )
    async with context.autocommit_engine.connect() as connection:
        conversation_ids = await connection.scalars(
            select(ConversationRow.id).where(
                ConversationRow.deleted_at.is_not(None), ~has_running_reply
            )
        )
        for conversation_id in conversation_ids:
            await connection.execute(
                delete(ConversationRow).where(ConversationRow.id == conversation_id)
            )
