"""The external services of a development server."""

from branchlight.attachments.settings import StorageSettings, create_storage
from branchlight.attachments.storage import AttachmentStorage
from branchlight.celery_queue import CeleryTaskQueue
from branchlight.external_services import ExternalServices
from branchlight.providers.gateway import ModelGateway
from branchlight.settings import load_settings
from dev.developer_account import CreditingIdentityVerifier
from dev.gateway import create_dev_gateway
from dev.mail import LoggingMailSender
from dev.purchase_verifier import DevPurchaseVerifier
from dev.settings import DevSettings
from test.fakes.apple_tokens import FakeAppleTokenClient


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
        model_gateway=model_gateway or create_dev_gateway(settings),
        attachment_storage=attachment_storage or create_storage(load_settings(StorageSettings)),
        task_queue=CeleryTaskQueue(settings),
    )
