from datetime import timedelta

from sqlalchemy import update


async def expire_heartbeat(context, row_class, row_id):
    """Move the row's heartbeat into the past, instead of waiting for it to expire."""
    expired_time = row_class.heartbeat_at - timedelta(hours=1)
    async with context.session_factory.begin() as session:
        await session.execute(
            update(row_class).filter_by(id=row_id).values(heartbeat_at=expired_time)
        )
