"""Sign-in without Apple or Google."""

from branchlight.accounts.models import IdentityProvider
from branchlight.auth.identity import Identity

NAMED_USER_PREFIX = "user:"

DEV_IDENTITY = Identity(
    provider=IdentityProvider.GOOGLE,
    provider_uid="developer",
    client_id="development",
    display_name="Developer",
    email="developer@example.com",
)


def create_named_identity(name: str) -> Identity:
    return Identity(
        provider=IdentityProvider.GOOGLE,
        provider_uid=f"{NAMED_USER_PREFIX}{name}",
        client_id="development",
        display_name=name,
        email=f"{name}@example.com",
    )


class DevIdentityVerifier:
    """The token `user:<name>` is that name's own account. Any other token is the developer's."""

    async def verify_token(self, provider: IdentityProvider, id_token: str) -> Identity:
        if id_token.startswith(NAMED_USER_PREFIX):
            return create_named_identity(id_token.removeprefix(NAMED_USER_PREFIX))
        return DEV_IDENTITY
