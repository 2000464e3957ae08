import asyncio

from branchlight.context import ServerContext
from branchlight.credits.store_refunds import apply_store_refund


async def apply_google_play_refunds(context: ServerContext) -> None:
    for refund in await asyncio.to_thread(context.services.purchase_verifier.list_google_refunds):
        async with context.session_factory.begin() as session:
            await apply_store_refund(session, refund=refund)
