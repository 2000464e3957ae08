import asyncio
import secrets
from uuid import uuid4

from branchlight.credits.purchase_verifier import VerifiedPurchase
from branchlight.errors import ConflictError, ErrorCode
from test.support.catalog import CATALOG
from test.support.clients import get_json
from test.support.credits import SMALLEST_PACK, get_credit_balance, purchase_pack, submit_receipt

PACK_CREDITS = SMALLEST_PACK.credit_amount


async def test_packs_come_from_the_catalogue(api_client):
    page = await get_json(api_client, "/credits/packs")

    assert page["items"] == [
        {"id": pack.id, "creditAmount": pack.credit_amount} for pack in CATALOG.packs
    ]


async def test_each_purchase_adds_its_pack_to_the_balance(api_client):
    await purchase_pack(api_client)

    response = await submit_receipt(api_client, store="google")

    assert response.json() == {"creditsAdded": PACK_CREDITS, "creditBalance": 2 * PACK_CREDITS}


async def test_repeated_receipt_succeeds_and_adds_nothing(api_client):
    receipt = uuid4().hex
    await submit_receipt(api_client, receipt=receipt)

    response = await submit_receipt(api_client, receipt=receipt, packId=CATALOG.packs[-1].id)

    assert response.json() == {"creditsAdded": 0, "creditBalance": PACK_CREDITS}


async def test_receipt_of_another_account_is_refused(api_client, other_api_client):
    receipt = uuid4().hex
    await submit_receipt(other_api_client, receipt=receipt)

    response = await submit_receipt(api_client, receipt=receipt)

    assert response.json()["code"] == "purchase_account_mismatch"
    assert await get_credit_balance(api_client) == 0


async def test_parallel_submissions_by_two_accounts_credit_once(api_client, other_api_client):
    receipt = uuid4().hex
    clients = [api_client, other_api_client]

    await asyncio.gather(*(submit_receipt(client, receipt=receipt) for client in clients * 10))

    assert sorted([await get_credit_balance(client) for client in clients]) == [0, PACK_CREDITS]


async def test_quantity_multiplies_the_pack(api_client, services):
    purchase = VerifiedPurchase(transaction_id=uuid4().hex, quantity=3)
    services.purchase_verifier.verify_purchase = lambda _claim: purchase

    await purchase_pack(api_client)

    assert await get_credit_balance(api_client) == 3 * PACK_CREDITS


async def test_purchase_that_the_verifier_refuses_changes_no_balance(api_client, services):
    def refuse_claim(_claim):
        raise ConflictError(ErrorCode.PURCHASE_PENDING, "purchaseState is PENDING.")

    services.purchase_verifier.verify_purchase = refuse_claim

    response = await submit_receipt(api_client)

    assert response.json()["code"] == "purchase_pending"
    assert await get_credit_balance(api_client) == 0


async def test_unknown_pack_is_refused(api_client):
    response = await submit_receipt(api_client, packId="credits_unlimited")

    assert response.json()["code"] == "purchase_refused"


async def test_token_larger_than_an_index_entry_is_credited(api_client):
    response = await submit_receipt(api_client, receipt=secrets.token_urlsafe(9000))

    assert response.json()["creditsAdded"] == PACK_CREDITS
