"""The interfaces to Apple's and Google's sign-in services."""

from dataclasses import dataclass
from typing import Protocol

from branchlight.accounts.models import IdentityProvider
from branchlight.errors import ErrorCode, UnauthorizedError


@dataclass(frozen=True, kw_only=True)
class Identity:
    provider: IdentityProvider
    provider_uid: str
    # The audience of the identity token.
    client_id: str
    display_name: str | None
    # Set only if the provider has verified the address.
    email: str | None


class InvalidIdentityTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SIGN_IN_FAILED, "idToken is invalid or expired.")


class IdentityVerifier(Protocol):
    async def verify_token(self, provider: IdentityProvider, id_token: str) -> Identity:
        """Raise `InvalidIdentityTokenError`, or `ServiceUnavailableError` without signing keys."""


class AppleTokenError(Exception):
    """Apple's token service refused a request or did not answer."""


class AppleTokenClient(Protocol):
    """Both methods raise `AppleTokenError`."""

    async def exchange_code(self, *, client_id: str, authorization_code: str) -> str:
        """Return the refresh token."""

    async def revoke_token(self, *, client_id: str, refresh_token: str) -> None: ...
