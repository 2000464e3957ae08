import time
from fractions import Fraction
from uuid import uuid4

import jwt
import pytest

from branchlight.credits.purchase_verifier import (
    PurchaseClaim,
    Store,
    StoreRefund,
    VerifiedPurchase,
)
from branchlight.credits.stores.apple import ApplePurchaseVerifier
from branchlight.errors import ApiError, ErrorCode
from test.support.app_store import TransactionSigner

USER_ID = uuid4()
BUNDLE_ID = "test.example.app"
APP_ID = 1234
PACK_ID = "credits_small"
TRUSTED_SIGNER = TransactionSigner()


def create_payload(**overrides):
    return {
        "transactionId": "2000000123",
        "bundleId": BUNDLE_ID,
        "productId": PACK_ID,
        "type": "Consumable",
        "quantity": 1,
        "appAccountToken": str(USER_ID),
        "environment": "Production",
        "signedDate": int(time.time() * 1000),
    } | overrides


def create_receipt(**overrides):
    return TRUSTED_SIGNER.sign_payload(create_payload(**overrides))


def create_notification(
    notification_type, *, signer=TRUSTED_SIGNER, environment="Production", **overrides
):
    data = {
        "bundleId": BUNDLE_ID,
        # Apple omits the app's id in the sandbox.
        "appAppleId": APP_ID if environment == "Production" else None,
        "environment": environment,
        "signedTransactionInfo": create_receipt(environment=environment, **overrides),
    }
    return signer.sign_payload({"notificationType": notification_type, "data": data})


def create_verifier(*, accepts_sandbox=False):
    return ApplePurchaseVerifier(
        root_certificate=TRUSTED_SIGNER.root_certificate,
        bundle_id=BUNDLE_ID,
        app_id=APP_ID,
        accepts_sandbox=accepts_sandbox,
    )


def verify_receipt(receipt, **options):
    return create_verifier(**options).verify_purchase(
        PurchaseClaim(user_id=USER_ID, store=Store.APPLE, pack_id=PACK_ID, receipt=receipt)
    )


def get_refusal_code(receipt, **options):
    with pytest.raises(ApiError) as raised:
        verify_receipt(receipt, **options)
    return raised.value.code


def test_signed_transaction_gives_its_id_and_quantity():
    purchase = verify_receipt(create_receipt(quantity=3))

    assert purchase == VerifiedPurchase(transaction_id="2000000123", quantity=3)


def test_account_token_matches_in_upper_case():
    assert verify_receipt(create_receipt(appAccountToken=str(USER_ID).upper())).quantity == 1


def test_chain_from_another_root_is_refused():
    receipt = TransactionSigner().sign_payload(create_payload())

    assert get_refusal_code(receipt) == ErrorCode.PURCHASE_REFUSED


def test_payload_changed_after_signing_is_refused():
    header, _, signature = create_receipt().split(".")
    _, changed_payload, _ = create_receipt(quantity=10).split(".")

    assert get_refusal_code(f"{header}.{changed_payload}.{signature}") == ErrorCode.PURCHASE_REFUSED


def test_unsigned_transaction_is_refused():
    receipt = jwt.encode(create_payload(environment="Xcode"), None, algorithm="none")

    assert get_refusal_code(receipt, accepts_sandbox=True) == ErrorCode.PURCHASE_REFUSED


def test_text_that_is_not_a_transaction_is_refused():
    assert get_refusal_code("dev-receipt") == ErrorCode.PURCHASE_REFUSED


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("bundleId", "test.example.other", ErrorCode.PURCHASE_REFUSED),
        ("productId", "credits_other", ErrorCode.PURCHASE_REFUSED),
        ("type", "Non-Consumable", ErrorCode.PURCHASE_REFUSED),
        ("environment", "Sandbox", ErrorCode.PURCHASE_REFUSED),
        ("environment", "Xcode", ErrorCode.PURCHASE_REFUSED),
        ("signedDate", 1_000_000_000_000, ErrorCode.PURCHASE_REFUSED),
        ("revocationDate", 1_800_000_000_000, ErrorCode.PURCHASE_REVOKED),
        ("appAccountToken", None, ErrorCode.PURCHASE_ACCOUNT_MISMATCH),
    ],
)
def test_signed_transaction_with_a_wrong_field_is_refused(field, value, expected_code):
    assert get_refusal_code(create_receipt(**{field: value})) == expected_code


def test_purchase_by_another_account_is_refused():
    receipt = create_receipt(appAccountToken=str(uuid4()))

    assert get_refusal_code(receipt) == ErrorCode.PURCHASE_ACCOUNT_MISMATCH


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_both_environments_verify_when_sandbox_is_accepted(environment):
    receipt = create_receipt(environment=environment)

    assert verify_receipt(receipt, accepts_sandbox=True).transaction_id == "2000000123"


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_refund_notification_names_its_transaction(environment):
    refund = create_verifier().decode_refund(create_notification("REFUND", environment=environment))

    assert refund == StoreRefund(store=Store.APPLE, transaction_id="2000000123")


def test_partial_refund_has_its_fraction():
    notification = create_notification("REFUND", revocationPercentage=25_000)

    assert create_verifier().decode_refund(notification).fraction == Fraction(1, 4)


def test_reversal_notification_is_a_reversed_refund():
    assert create_verifier().decode_refund(create_notification("REFUND_REVERSED")).is_reversed


@pytest.mark.parametrize("notification_type", ["CONSUMPTION_REQUEST", "REFUND_DECLINED", "UNKNOWN"])
def test_other_notification_is_not_a_refund(notification_type):
    assert create_verifier().decode_refund(create_notification(notification_type)) is None


def test_notification_from_another_root_is_refused():
    with pytest.raises(ApiError):
        create_verifier().decode_refund(create_notification("REFUND", signer=TransactionSigner()))
