from dataclasses import dataclass

from pydantic import Field, HttpUrl, SecretStr

from branchlight.catalog.catalog import Catalog
from branchlight.settings import EnvironmentSettings, load_settings


@dataclass(frozen=True, kw_only=True)
class ProviderSettings:
    api_key: SecretStr | None = None
    """The operator's key."""
    base_url: HttpUrl | None = None
    """Overrides the catalogue's `base_url`."""


def load_provider_settings(catalog: Catalog) -> dict[str, ProviderSettings]:
    return {provider_id: _load_variables(provider_id) for provider_id in catalog.providers}


def _load_variables(provider_id: str) -> ProviderSettings:
    class Variables(EnvironmentSettings):
        api_key: SecretStr | None = Field(None, alias=f"branchlight_{provider_id}_api_key")
        base_url: HttpUrl | None = Field(None, alias=f"branchlight_{provider_id}_base_url")

    variables = load_settings(Variables)
    return ProviderSettings(api_key=variables.api_key, base_url=variables.base_url)
