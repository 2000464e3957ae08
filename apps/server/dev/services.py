"""The external services of a development server."""

from branchlight.attachments.storage import AttachmentStorage
from branchlight.catalog.catalog import load_catalog
from branchlight.celery_queue import CeleryTaskQueue
from branchlight.external_services import ExternalServices
from branchlight.providers.gateway import ModelGateway
from dev.developer_account import CreditingIdentityVerifier
from dev.mail import LoggingMailSender
from dev.purchase_verifier import DevPurchaseVerifier
from dev.settings import DevSettings
from test.fakes.apple_tokens import FakeAppleTokenClient
from test.fakes.gateway import FakeGateway
from test.fakes.storage import MemoryStorage

FAKE_TOKEN_INTERVAL_SECONDS = 0.02


def create_dev_services(
    settings: DevSettings,
    *,
    model_gateway: ModelGateway | None = None,
    attachment_storage: AttachmentStorage | None = None,
) -> ExternalServices:
    """Return the stand-ins. The environment chooses the gateway and storage that are not given."""
    return ExternalServices(
        identity_verifier=CreditingIdentityVerifier(settings),
        apple_token_client=FakeAppleTokenClient(),
        purchase_verifier=DevPurchaseVerifier(),
        mail_sender=LoggingMailSender(),
        model_gateway=model_gateway or create_fake_gateway(settings),
        attachment_storage=attachment_storage or MemoryStorage(),
        task_queue=CeleryTaskQueue(settings),
    )


def create_fake_gateway(settings: DevSettings) -> FakeGateway:
    return FakeGateway(
        load_catalog(settings.catalog_path), token_interval_seconds=FAKE_TOKEN_INTERVAL_SECONDS
    )
