import asyncio
from uuid import uuid4

import pytest

from branchlight.credits.purchase_verifier import PurchaseClaim, Store, VerifiedPurchase
from branchlight.credits.stores.google import GooglePurchaseVerifier
from branchlight.errors import ApiError, ErrorCode
from test.support.google_play import LoopbackGooglePlay

USER_ID = uuid4()
PACKAGE_NAME = "test.example.app"
PACK_ID = "credits_small"
TOKEN = "opaque.AO-J1Oz_token"


def create_purchase(*, state="PURCHASED", product_id=PACK_ID, quantity=1, **overrides):
    return {
        "kind": "androidpublisher#productPurchaseV2",
        "productLineItem": [
            {"productId": product_id, "productOfferDetails": {"quantity": quantity}}
        ],
        "purchaseStateContext": {"purchaseState": state},
        "obfuscatedExternalAccountId": str(USER_ID),
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
    } | overrides


@pytest.fixture
async def google_play():
    loopback = LoopbackGooglePlay(PACKAGE_NAME)
    async with loopback.server:
        yield loopback


@pytest.fixture
def verifier(google_play, tmp_path):
    service_account_path = tmp_path / "service-account.json"
    google_play.write_service_account(service_account_path)
    return GooglePurchaseVerifier(
        service_account_path=service_account_path,
        base_url=google_play.base_url,
        package_name=PACKAGE_NAME,
        accepts_sandbox=False,
    )


async def verify_token(verifier, token=TOKEN):
    claim = PurchaseClaim(user_id=USER_ID, store=Store.GOOGLE, pack_id=PACK_ID, receipt=token)
    return await asyncio.to_thread(verifier.verify_purchase, claim)


async def get_refusal_code(verifier, token=TOKEN):
    with pytest.raises(ApiError) as raised:
        await verify_token(verifier, token)
    return raised.value.code


async def test_paid_purchase_gives_its_token_and_quantity(google_play, verifier):
    google_play.purchases[TOKEN] = create_purchase(quantity=2)

    assert await verify_token(verifier) == VerifiedPurchase(transaction_id=TOKEN, quantity=2)


async def test_paid_purchase_is_acknowledged(google_play, verifier):
    google_play.purchases[TOKEN] = create_purchase()

    await verify_token(verifier)

    assert google_play.acknowledged_tokens == [TOKEN]


async def test_acknowledged_purchase_is_not_acknowledged_again(google_play, verifier):
    google_play.purchases[TOKEN] = create_purchase(
        acknowledgementState="ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    )

    await verify_token(verifier)

    assert google_play.acknowledged_tokens == []


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"state": "PENDING"}, ErrorCode.PURCHASE_PENDING),
        ({"state": "CANCELLED"}, ErrorCode.PURCHASE_REVOKED),
        ({"product_id": "credits_other"}, ErrorCode.PURCHASE_REFUSED),
        ({"testPurchaseContext": {"fopType": "TEST"}}, ErrorCode.PURCHASE_REFUSED),
        ({"obfuscatedExternalAccountId": "another-user"}, ErrorCode.PURCHASE_ACCOUNT_MISMATCH),
        ({"productLineItem": []}, ErrorCode.STORE_UNAVAILABLE),
    ],
)
async def test_unacceptable_purchase_is_refused_without_acknowledgement(
    google_play, verifier, overrides, expected_code
):
    google_play.purchases[TOKEN] = create_purchase(**overrides)

    assert await get_refusal_code(verifier) == expected_code
    assert google_play.acknowledged_tokens == []


async def test_unknown_token_is_refused(verifier):
    assert await get_refusal_code(verifier) == ErrorCode.PURCHASE_REFUSED


@pytest.mark.parametrize("variant", [f"{TOKEN}?copy=2", f"{TOKEN}#2", f"copy/../{TOKEN}"])
async def test_url_syntax_does_not_turn_one_token_into_many(google_play, verifier, variant):
    google_play.purchases[TOKEN] = create_purchase()

    assert await get_refusal_code(verifier, variant) == ErrorCode.PURCHASE_REFUSED


@pytest.mark.parametrize("status", [403, 429, 503])
async def test_store_failure_is_not_reported_as_a_bad_receipt(google_play, verifier, status):
    google_play.failure_status = status

    assert await get_refusal_code(verifier) == ErrorCode.STORE_UNAVAILABLE


async def test_unreachable_store_is_reported_as_unavailable(google_play, verifier):
    await google_play.server.close()

    assert await get_refusal_code(verifier) == ErrorCode.STORE_UNAVAILABLE


@pytest.mark.parametrize("voided_tokens", [[], ["first", "second", "third"]])
async def test_refunds_are_the_voided_purchases_of_every_page(google_play, verifier, voided_tokens):
    google_play.voided_tokens = voided_tokens

    refunds = await asyncio.to_thread(verifier.list_refunds)

    assert [refund.transaction_id for refund in refunds] == voided_tokens
