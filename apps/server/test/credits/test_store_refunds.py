import asyncio
from fractions import Fraction
from uuid import uuid4

import pytest

from branchlight.credits.purchase_verifier import Store, StoreRefund
from branchlight.credits.tasks import apply_google_play_refunds
from test.support.chat import Chat
from test.support.clients import get_json
from test.support.credits import SMALLEST_PACK, get_credit_balance, purchase_pack, submit_receipt

PACK_CREDITS = SMALLEST_PACK.credit_amount


@pytest.fixture
async def send_refund_notification(api_client, anonymous_client, services):
    """Buy a pack from Apple, and return a function that reports its refund as Apple does."""
    receipt = uuid4().hex
    await submit_receipt(api_client, receipt=receipt)

    async def send_notification(**overrides):
        refund = StoreRefund(**{"store": Store.APPLE, "transaction_id": receipt} | overrides)
        services.purchase_verifier.decode_apple_refund = lambda _signed_payload: refund
        response = await anonymous_client.post(
            "/credits/app-store-notifications", json={"signedPayload": "payload"}
        )
        response.raise_for_status()

    return send_notification


async def test_parallel_notifications_debit_the_pack_once(api_client, send_refund_notification):
    await purchase_pack(api_client)

    await asyncio.gather(*(send_refund_notification() for _ in range(5)))

    assert await get_credit_balance(api_client) == PACK_CREDITS


async def test_partial_refund_debits_its_fraction(api_client, send_refund_notification):
    await send_refund_notification(fraction=Fraction(1, 4))

    assert await get_credit_balance(api_client) == PACK_CREDITS * 3 // 4


async def test_refund_of_spent_credits_leaves_a_balance_of_0(api_client, send_refund_notification):
    await Chat(api_client).send_prompt()

    await send_refund_notification()

    assert await get_credit_balance(api_client) == 0


@pytest.mark.parametrize("reversal_flags", [(False, True), (True, False), (False, True) * 2])
async def test_reversed_refund_leaves_the_pack_in_any_delivery_order(
    api_client, send_refund_notification, reversal_flags
):
    for is_reversed in reversal_flags:
        await send_refund_notification(is_reversed=is_reversed)

    assert await get_credit_balance(api_client) == PACK_CREDITS


async def test_refund_of_an_unknown_purchase_is_ignored(api_client, send_refund_notification):
    await send_refund_notification(transaction_id="unknown")

    assert await get_credit_balance(api_client) == PACK_CREDITS


async def test_refund_is_a_line_of_the_history(api_client, send_refund_notification):
    await send_refund_notification()

    entries = (await get_json(api_client, "/credits/history"))["items"]

    assert [entry["delta"] for entry in entries] == [-PACK_CREDITS, PACK_CREDITS]


async def test_scheduled_task_debits_a_google_play_refund(api_client, context, services):
    refund = StoreRefund(store=Store.GOOGLE, transaction_id=uuid4().hex)
    await submit_receipt(api_client, store="google", receipt=refund.transaction_id)
    services.purchase_verifier.list_google_refunds = lambda: [refund]

    await apply_google_play_refunds(context)

    assert await get_credit_balance(api_client) == 0
