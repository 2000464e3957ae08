import jwt
import pytest

from branchlight.auth.apple_token_client import HttpAppleTokenClient
from branchlight.auth.identity import AppleTokenError
from test.support.sign_in_platforms import CLIENT_SECRET_KEY, ISSUERS


@pytest.fixture
def token_client(platforms, tmp_path):
    return HttpAppleTokenClient(platforms.create_settings(tmp_path))


async def test_authorization_code_is_exchanged_for_a_refresh_token(token_client):
    token = await token_client.exchange_code(client_id="bundle", authorization_code="valid-code")

    assert token == "refresh-token"


@pytest.mark.parametrize(
    ("client_id", "expected_uri"),
    [("apple-bundle", None), ("apple-services", "https://example.com/return")],
)
async def test_only_the_web_flow_repeats_its_redirect_uri(
    token_client, platforms, client_id, expected_uri
):
    await token_client.exchange_code(client_id=client_id, authorization_code="valid-code")

    assert platforms.received_forms[0].get("redirect_uri") == expected_uri


async def test_refused_authorization_code_raises(token_client):
    with pytest.raises(AppleTokenError):
        await token_client.exchange_code(client_id="bundle", authorization_code="used-code")


async def test_revocation_sends_the_refresh_token(token_client, platforms):
    await token_client.revoke_token(client_id="bundle", refresh_token="refresh-token")

    [form] = platforms.received_forms
    assert (form["client_id"], form["token"]) == ("bundle", "refresh-token")


async def test_client_secret_is_signed_by_the_team_for_the_client(token_client, platforms):
    await token_client.revoke_token(client_id="bundle", refresh_token="refresh-token")

    [form] = platforms.received_forms
    public_key = jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256")
    secret = jwt.decode_complete(
        form["client_secret"], public_key, ["ES256"], audience=ISSUERS["apple"]
    )
    assert secret["header"]["kid"] == "CLIENT-KEY"
    assert (secret["payload"]["iss"], secret["payload"]["sub"]) == ("TEAM", "bundle")
