from collections.abc import Collection

from pydantic import HttpUrl, SecretStr

from branchlight.providers.provider_gateway import ProviderGateway
from branchlight.providers.settings import ProviderSettings
from test.loopback_providers.addresses import get_base_urls
from test.support.catalog import CATALOG_WITH_LOCAL_PROVIDER

OPERATOR_KEY = "operator-key"


def create_loopback_gateway(
    port: int, *, operator_provider_ids: Collection[str] = CATALOG_WITH_LOCAL_PROVIDER.providers
) -> ProviderGateway:
    """Return the real adapters, addressed to the loopback providers on `port`."""
    provider_settings = {
        provider_id: ProviderSettings(
            api_key=SecretStr(OPERATOR_KEY) if provider_id in operator_provider_ids else None,
            base_url=HttpUrl(base_url),
        )
        for provider_id, base_url in get_base_urls(port).items()
    }
    return ProviderGateway(CATALOG_WITH_LOCAL_PROVIDER, provider_settings)
