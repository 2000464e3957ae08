async def test_responses_are_not_cacheable(api_client):
    assert (await api_client.get("/conversations")).headers["Cache-Control"] == "no-store"
