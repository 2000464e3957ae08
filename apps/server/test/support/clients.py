from uuid import uuid4

from httpx import ASGITransport, AsyncClient


def create_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://branchlight.test")


async def sign_in(client, *, name=None, **fields):
    """Authenticate `client` as the user `name`, or as a new user. Return the user."""
    body = {"provider": "google", "idToken": f"user:{name or uuid4().hex}", **fields}
    response = (await client.post("/auth/signin", json=body)).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['sessionToken']}"
    return response.json()["user"]


async def get_json(client, path, **query):
    return (await client.get(path, params=query)).raise_for_status().json()
