"""The production `PurchaseVerifier`, and its settings."""

from pydantic import FilePath

from branchlight.credits.purchase_verifier import (
    PurchaseClaim,
    Store,
    StoreRefund,
    VerifiedPurchase,
)
from branchlight.credits.stores.apple import ApplePurchaseVerifier
from branchlight.credits.stores.google import GooglePurchaseVerifier
from branchlight.settings import EnvironmentSettings


class StoreSettings(EnvironmentSettings):
    apple_bundle_id: str
    apple_app_id: int
    apple_root_certificate_path: FilePath
    google_play_package_name: str
    google_play_service_account_path: FilePath
    google_play_base_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"
    accept_sandbox_purchases: bool = False
    """Sandbox purchases are free. App Review, TestFlight and Play licence testers make them."""


class StorePurchaseVerifier:
    """Passes each call to the verifier of its store."""

    def __init__(self, settings: StoreSettings) -> None:
        self._apple_verifier = ApplePurchaseVerifier(
            root_certificate=settings.apple_root_certificate_path.read_bytes(),
            bundle_id=settings.apple_bundle_id,
            app_id=settings.apple_app_id,
            accepts_sandbox=settings.accept_sandbox_purchases,
        )
        self._google_verifier = GooglePurchaseVerifier(
            service_account_path=settings.google_play_service_account_path,
            base_url=settings.google_play_base_url,
            package_name=settings.google_play_package_name,
            accepts_sandbox=settings.accept_sandbox_purchases,
        )

    def verify_purchase(self, claim: PurchaseClaim) -> VerifiedPurchase:
        verifier = self._apple_verifier if claim.store is Store.APPLE else self._google_verifier
        return verifier.verify_purchase(claim)

    def decode_apple_refund(self, signed_payload: str) -> StoreRefund | None:
        return self._apple_verifier.decode_refund(signed_payload)

    def list_google_refunds(self) -> list[StoreRefund]:
        return self._google_verifier.list_refunds()
