"""Asks a provider whether it accepts a key."""

from pydantic import SecretStr

from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.schemas import KeyTestOutcome
from branchlight.providers.gateway import FailureKind, GatewayError, ModelGateway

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
        await gateway.check_key(provider, api_key.get_secret_value())
    except GatewayError as error:
        return OUTCOME_BY_FAILURE.get(error.kind, KeyTestOutcome.INCONCLUSIVE)
    return KeyTestOutcome.ACCEPTED
