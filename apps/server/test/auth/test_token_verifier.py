import time

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from branchlight.accounts.models import IdentityProvider
from branchlight.auth.identity import InvalidIdentityTokenError
from branchlight.auth.token_verifier import PlatformIdentityVerifier
from branchlight.errors import ServiceUnavailableError
from test.support.sign_in_platforms import CLIENT_IDS, create_id_token

pytestmark = pytest.mark.parametrize("provider", IdentityProvider)

TOKEN_DEFECTS = {
    "another signer": {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    "unknown key id": {"key_id": "unknown"},
    "no signature": {"key": None, "algorithm": "none"},
    "symmetric algorithm": {"key": "s" * 32, "algorithm": "HS256"},
    "another key type": {"key": ec.generate_private_key(ec.SECP256R1()), "algorithm": "ES256"},
    "another issuer": {"iss": "https://issuer.example"},
    "another audience": {"aud": "another-app"},
    "expired": {"iat": 1_000, "exp": 2_000},
}


@pytest.fixture
def verifier(platforms, tmp_path):
    return PlatformIdentityVerifier(platforms.create_settings(tmp_path))


@pytest.mark.parametrize("client_index", [0, 1])
async def test_token_for_any_configured_client_is_accepted(verifier, provider, client_index):
    client_id = CLIENT_IDS[provider][client_index]

    identity = await verifier.verify_token(provider, create_id_token(provider, aud=client_id))

    assert (identity.provider_uid, identity.client_id) == ("subject", client_id)


@pytest.mark.parametrize("defect", TOKEN_DEFECTS)
async def test_defective_token_is_refused(verifier, provider, defect):
    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_token(provider, create_id_token(provider, **TOKEN_DEFECTS[defect]))


@pytest.mark.parametrize("id_token", ["user:ada", "a.b.c", "W10.W10.W10", "é.é.é"])
async def test_malformed_token_is_refused(verifier, provider, id_token):
    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_token(provider, id_token)


async def test_token_from_a_slightly_fast_clock_is_accepted(verifier, provider):
    id_token = create_id_token(provider, iat=int(time.time()) + 30)

    assert (await verifier.verify_token(provider, id_token)).provider is provider


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "ada@example.com"), ("true", "ada@example.com"), (False, None), ("false", None)],
)
async def test_only_a_verified_address_is_kept(verifier, provider, email_verified, expected_email):
    id_token = create_id_token(provider, email="ada@example.com", email_verified=email_verified)

    assert (await verifier.verify_token(provider, id_token)).email == expected_email


async def test_signing_keys_are_fetched_once(verifier, provider, platforms):
    for _ in range(3):
        await verifier.verify_token(provider, create_id_token(provider))

    assert platforms.request_counts.total() == 1


async def test_unavailable_signing_keys_are_a_service_error(verifier, provider, platforms):
    platforms.is_available = False

    with pytest.raises(ServiceUnavailableError):
        await verifier.verify_token(provider, create_id_token(provider))
