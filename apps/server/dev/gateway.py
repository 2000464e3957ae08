"""Chooses between real providers and sample replies."""

from typing import Literal

from branchlight.catalog.catalog import load_catalog
from branchlight.providers.gateway import ModelGateway
from branchlight.providers.provider_gateway import ProviderGateway
from branchlight.providers.settings import load_provider_settings
from branchlight.settings import EnvironmentSettings, Settings, load_settings
from test.fakes.gateway import FakeGateway

FAKE_TOKEN_INTERVAL_SECONDS = 0.02


class GatewaySettings(EnvironmentSettings):
    # The default is `real` when any provider has an operator key.
    gateway_mode: Literal["real", "fake"] | None = None


def create_dev_gateway(settings: Settings) -> ModelGateway:
    catalog = load_catalog(settings.catalog_path)
    provider_settings = load_provider_settings(catalog)
    has_operator_key = any(provider.api_key for provider in provider_settings.values())
    mode = load_settings(GatewaySettings).gateway_mode or ("real" if has_operator_key else "fake")
    if mode == "real":
        return ProviderGateway(catalog, provider_settings)
    return create_fake_gateway(settings)


def create_fake_gateway(settings: Settings) -> FakeGateway:
    return FakeGateway(
        load_catalog(settings.catalog_path), token_interval_seconds=FAKE_TOKEN_INTERVAL_SECONDS
    )
