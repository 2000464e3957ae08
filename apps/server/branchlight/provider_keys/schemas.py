import re
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, SecretStr

from branchlight.pagination import Page
from branchlight.provider_keys.models import KeyStatus
from branchlight.schemas import Schema

# A key is sent in an HTTP header, and must be longer than the four characters that are shown.
API_KEY_PATTERN = re.compile(r"[!-~]{5,1000}")


def _normalize_api_key(api_key: SecretStr) -> SecretStr:
    text = api_key.get_secret_value().strip()
    if not API_KEY_PATTERN.fullmatch(text):
        raise ValueError("key must be 5 to 1000 printable ASCII characters without spaces")
    return SecretStr(text)


class ProviderKey(Schema):
    id: UUID
    provider: str
    last4: str
    status: KeyStatus
    use_key: bool


class ProviderKeyRequest(Schema):
    key: Annotated[SecretStr, AfterValidator(_normalize_api_key)]
    use_key: bool
    should_test: bool = Field(
        default=False, description="Test the key first, and store nothing if it is rejected."
    )


class ProviderKeyUpdate(Schema):
    use_key: bool


class KeyTestOutcome(StrEnum):
    ACCEPTED = auto()
    REJECTED = auto()
    QUOTA_EXHAUSTED = auto()
    PROVIDER_BUSY = auto()
    INCONCLUSIVE = auto()


class KeyTestResult(Schema):
    outcome: KeyTestOutcome


class ProviderInfo(Schema):
    id: str
    label: str
    key_url: HttpUrl | None = Field(description="The provider's page for creating a key.")
    accepts_credits: bool
    key: ProviderKey | None


class ProviderInfoPage(Page[ProviderInfo]):
    pass
