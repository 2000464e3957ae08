from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.errors import ErrorCode, InvalidRequestError, NotFoundError
from branchlight.provider_keys import service
from branchlight.provider_keys.encryption import decrypt_provider_key
from branchlight.provider_keys.key_checks import STATUS_BY_OUTCOME, check_key
from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.schemas import (
    KeyTestResult,
    ProviderInfo,
    ProviderInfoPage,
    ProviderKey,
    ProviderKeyRequest,
    ProviderKeyUpdate,
)

router = APIRouter(tags=["provider keys"])


async def _get_provider_id(provider: str, context: Context) -> str:
    if provider not in context.catalog.providers:
        raise NotFoundError("Provider")
    return provider


ProviderId = Annotated[str, Depends(_get_provider_id)]


@router.get("/providers")
async def list_providers(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> ProviderInfoPage:
    """List the catalogue's providers, each with the caller's key."""
    key_rows = await service.list_provider_keys(session, user_id=user.id)
    keys = {row.provider: ProviderKey.model_validate(row) for row in key_rows}
    items = [
        ProviderInfo(
            id=provider_id,
            label=provider.label,
            key_url=provider.key_url,
            accepts_credits=context.services.model_gateway.has_operator_key(provider_id),
            key=keys.get(provider_id),
        )
        for provider_id, provider in context.catalog.providers.items()
    ]
    return ProviderInfoPage(items=items)


@router.put("/provider-keys/{provider}")
async def save_provider_key(
    user: CurrentUser,
    provider: ProviderId,
    body: ProviderKeyRequest,
    session: DatabaseSession,
    context: Context,
) -> ProviderKey:
    status = KeyStatus.UNTESTED
    if body.should_test:
        gateway = context.services.model_gateway
        outcome = await check_key(gateway, provider=provider, api_key=body.key)
        status = STATUS_BY_OUTCOME.get(outcome, status)
    if status is KeyStatus.INVALID:
        raise InvalidRequestError(ErrorCode.INVALID_KEY, f"Provider {provider} rejected the key.")
    row = await service.save_provider_key(
        session,
        user_id=user.id,
        provider=provider,
        api_key=body.key,
        use_key=body.use_key,
        status=status,
        cipher=context.key_cipher,
    )
    return ProviderKey.model_validate(row)


@router.patch("/provider-keys/{provider}")
async def update_provider_key(
    user: CurrentUser, provider: ProviderId, body: ProviderKeyUpdate, session: DatabaseSession
) -> ProviderKey:
    row = await service.lock_provider_key(session, user_id=user.id, provider=provider)
    row.use_key = body.use_key
    return ProviderKey.model_validate(row)


@router.post("/provider-keys/{provider}/test")
async def run_provider_key_test(
    user: CurrentUser, provider: ProviderId, session: DatabaseSession, context: Context
) -> KeyTestResult:
    row = await service.lock_provider_key(session, user_id=user.id, provider=provider)
    api_key = decrypt_provider_key(row.encrypted_key, cipher=context.key_cipher)
    # Releases the lock and the connection for the duration of the provider call.
    await session.commit()
    outcome = await check_key(context.services.model_gateway, provider=provider, api_key=api_key)
    if outcome in STATUS_BY_OUTCOME:
        await service.set_key_status(session, key_id=row.id, status=STATUS_BY_OUTCOME[outcome])
    return KeyTestResult(outcome=outcome)


@router.delete("/provider-keys/{provider}", status_code=HTTPStatus.NO_CONTENT)
async def delete_provider_key(
    user: CurrentUser, provider: ProviderId, session: DatabaseSession
) -> None:
    await service.delete_provider_key(session, user_id=user.id, provider=provider)
