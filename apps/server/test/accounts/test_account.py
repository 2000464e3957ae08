from uuid import uuid4

from branchlight.accounts.models import IdentityProvider
from branchlight.accounts.service import upsert_user
from branchlight.auth.identity import Identity
from test.support.clients import get_json


async def test_name_from_the_first_apple_sign_in_is_kept(session):
    identity = Identity(
        provider=IdentityProvider.APPLE,
        provider_uid=uuid4().hex,
        client_id="bundle",
        display_name=None,
        email=None,
    )
    await upsert_user(session, identity=identity, display_name="Ada Lovelace")
    session.expunge_all()

    user = await upsert_user(session, identity=identity)

    assert user.display_name == "Ada Lovelace"


async def test_account_has_no_field_of_the_session(api_client):
    account = await get_json(api_client, "/me")

    assert account.keys().isdisjoint({"hasMemoryItems", "hasProviderKeys"})


async def test_new_user_has_not_consented(api_client):
    assert (await get_json(api_client, "/me"))["consentedAt"] is None


async def test_repeated_consent_keeps_its_first_time(api_client):
    first_time = (await api_client.post("/me/consent")).json()["consentedAt"]

    await api_client.post("/me/consent")

    assert first_time is not None
    assert (await get_json(api_client, "/me"))["consentedAt"] == first_time


async def test_older_offline_edit_does_not_turn_memory_back_on(api_client):
    await api_client.patch("/me", json={"memoryEnabled": False})

    await api_client.patch("/me", json={"memoryEnabled": True, "updatedAt": "2020-01-01T00:00:00Z"})

    assert (await get_json(api_client, "/me"))["memoryEnabled"] is False
