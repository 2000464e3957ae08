"""The settings and the external services that the production API and worker share."""

from structlog.processors import JSONRenderer

from branchlight.attachments.settings import StorageSettings, create_storage
from branchlight.auth.apple_token_client import HttpAppleTokenClient
from branchlight.auth.settings import SignInSettings
from branchlight.auth.token_verifier import PlatformIdentityVerifier
from branchlight.catalog.catalog import load_catalog
from branchlight.celery_queue import CeleryTaskQueue
from branchlight.credits.stores.verifier import StorePurchaseVerifier, StoreSettings
from branchlight.external_services import ExternalServices
from branchlight.feedback.smtp import MailSettings, SmtpMailSender
from branchlight.logs import configure_logging
from branchlight.providers.provider_gateway import ProviderGateway
from branchlight.providers.settings import load_provider_settings
from branchlight.settings import Settings, load_settings


class ProductionSettings(MailSettings, StoreSettings, SignInSettings, StorageSettings, Settings):
    """One class, so that one error names every missing variable."""


def configure_process() -> tuple[Settings, ExternalServices]:
    settings = load_settings(ProductionSettings)
    configure_logging(JSONRenderer(), level=settings.log_level)
    catalog = load_catalog(settings.catalog_path)
    return settings, ExternalServices(
        identity_verifier=PlatformIdentityVerifier(settings),
        apple_token_client=HttpAppleTokenClient(settings),
        purchase_verifier=StorePurchaseVerifier(settings),
        mail_sender=SmtpMailSender(settings),
        model_gateway=ProviderGateway(catalog, load_provider_settings(catalog)),
        attachment_storage=create_storage(settings),
        task_queue=CeleryTaskQueue(settings),
    )
