"""Apple requires that deleting an account revokes its refresh token, so sign-in obtains one."""

import structlog
from pydantic import BaseModel

from branchlight.accounts.models import IdentityProvider
from branchlight.auth.identity import AppleTokenError
from branchlight.auth.schemas import SignInRequest
from branchlight.context import ServerContext

logger = structlog.get_logger()


class _AppleGrant(BaseModel):
    client_id: str
    refresh_token: str


async def obtain_apple_grant(
    context: ServerContext, *, request: SignInRequest, client_id: str
) -> bytes | None:
    """Return the encrypted grant, or None if there is none. A failure does not prevent sign-in."""
    if request.provider is not IdentityProvider.APPLE or not request.authorization_code:
        return None
    try:
        refresh_token = await context.services.apple_token_client.exchange_code(
            client_id=client_id, authorization_code=request.authorization_code
        )
    except AppleTokenError as error:
        logger.warning("apple_code_exchange_failed", reason=str(error))
        return None
    grant = _AppleGrant(client_id=client_id, refresh_token=refresh_token)
    return context.key_cipher.encrypt(grant.model_dump_json().encode())


async def revoke_apple_grant(context: ServerContext, *, encrypted_grant: bytes) -> None:
    grant = _AppleGrant.model_validate_json(context.key_cipher.decrypt(encrypted_grant))
    await context.services.apple_token_client.revoke_token(
        client_id=grant.client_id, refresh_token=grant.refresh_token
    )
