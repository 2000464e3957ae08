"""Asks a provider whether it accepts a key."""

import asyncio

from pydantic import SecretStr

from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.schemas import KeyTestOutcome
from branchlight.providers.gateway import FailureKind, GatewayError, ModelGateway

# Shorter than the app's request timeout, so that the user gets an outcome.
KEY_CHECK_TIMEOUT_SECONDS = 10

OUTCOME_BY_FAILURE = {
    FailureKind.INVALID_KEY: KeyTestOutcome.REJECTED,
    FailureKind.QUOTA_EXHAUSTED: KeyTestOutcome.QUOTA_EXHAUSTED,
    FailureKind.BUSY: KeyTestOutcome.PROVIDER_BUSY,
}

# The other outcomes prove nothing about the key, so they leave its status unchanged.
STATUS_BY_OUTCOME = {
    KeyTestOutcome.ACCEPTED: KeyStatus.VALID,
    KeyTestOutcome.QUOTA_EXHAUSTED: KeyStatus.VALID,
    KeyTestOutcome.REJECTED: KeyStatus.INVALID,
}


async def check_key(gateway: ModelGateway, *, provider: str, api_key: SecretStr) -> KeyTestOutcome:
    try:
        async with asyncio.timeout(KEY_CHECK_TIMEOUT_SECONDS):
            await gateway.check_key(provider, api_key.get_secret_value())
    except TimeoutError:
        return KeyTestOutcome.INCONCLUSIVE
    except GatewayError as error:
        return OUTCOME_BY_FAILURE.get(error.kind, KeyTestOutcome.INCONCLUSIVE)
    return KeyTestOutcome.ACCEPTED
