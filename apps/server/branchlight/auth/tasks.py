from sqlalchemy import delete, func

from branchlight.auth.models import UserSessionRow
from branchlight.context import ServerContext


async def purge_expired_sessions(context: ServerContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(UserSessionRow).where(UserSessionRow.expires_at <= func.now()))
