from uuid import uuid4

from test.support.catalog import CATALOG
from test.support.clients import get_json

SMALLEST_PACK = CATALOG.packs[0]


async def submit_receipt(client, **overrides):
    body = {"store": "apple", "packId": SMALLEST_PACK.id, "receipt": uuid4().hex} | overrides
    return await client.post("/credits/verify", json=body)


async def purchase_pack(client):
    (await submit_receipt(client)).raise_for_status()


async def get_credit_balance(client):
    return (await get_json(client, "/me"))["creditBalance"]
