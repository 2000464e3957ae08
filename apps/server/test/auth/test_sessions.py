from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update

from branchlight.auth.models import UserSessionRow
from branchlight.auth.tasks import purge_expired_sessions
from branchlight.database import get_current_time
from test.support.clients import sign_in


async def set_remaining_lifetime(session, user_id, lifetime):
    expires_at = get_current_time() + lifetime
    await session.execute(
        update(UserSessionRow).filter_by(user_id=user_id).values(expires_at=expires_at)
    )
    await session.commit()


async def list_stored_sessions(session, user_id):
    return (await session.scalars(select(UserSessionRow).filter_by(user_id=user_id))).all()


async def test_second_sign_in_returns_the_same_user(anonymous_client):
    name = uuid4().hex

    first_user = await sign_in(anonymous_client, name=name)

    assert await sign_in(anonymous_client, name=name) == first_user


async def test_session_token_is_not_stored(api_client, session, user_id):
    session_token = api_client.headers["Authorization"].removeprefix("Bearer ")

    [stored_session] = await list_stored_sessions(session, user_id)

    assert session_token.encode() not in stored_session.token_hash


async def test_sign_out_ends_only_that_session(api_client, other_api_client):
    name = uuid4().hex
    await sign_in(api_client, name=name)
    await sign_in(other_api_client, name=name)

    await api_client.post("/auth/signout")

    assert (await api_client.get("/me")).status_code == 401
    assert (await other_api_client.get("/me")).status_code == 200


async def test_expired_session_is_refused(api_client, session, user_id):
    await set_remaining_lifetime(session, user_id, timedelta(minutes=-1))

    response = await api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_use_extends_a_session(api_client, session, user_id):
    await set_remaining_lifetime(session, user_id, timedelta(hours=1))

    await api_client.get("/me")

    [stored_session] = await list_stored_sessions(session, user_id)
    assert stored_session.expires_at > get_current_time() + timedelta(days=59)


async def test_purge_removes_only_expired_sessions(other_api_client, context, session, user_id):
    await set_remaining_lifetime(session, user_id, timedelta(minutes=-1))

    await purge_expired_sessions(context)

    assert await list_stored_sessions(session, user_id) == []
    assert (await other_api_client.get("/me")).status_code == 200


async def test_failed_code_exchange_does_not_prevent_sign_in(anonymous_client, services):
    services.apple_token_client.is_available = False

    await sign_in(anonymous_client, provider="apple", authorizationCode="code")

    assert (await anonymous_client.get("/me")).status_code == 200
