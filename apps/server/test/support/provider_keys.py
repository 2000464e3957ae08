from test.support.clients import get_json

USER_API_KEY = "sk-user-secret-7f3a"


async def put_provider_key(client, provider="openai", **overrides):
    """The fake gateway rejects a `key` that contains "invalid", and has no quota for "quota"."""
    body = {"key": USER_API_KEY, "useKey": True} | overrides
    return await client.put(f"/provider-keys/{provider}", json=body)


async def get_provider(client, provider="openai"):
    providers = (await get_json(client, "/providers"))["items"]
    return next(item for item in providers if item["id"] == provider)


async def get_provider_key(client, provider="openai"):
    return (await get_provider(client, provider))["key"]
