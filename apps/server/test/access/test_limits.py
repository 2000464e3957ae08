import pytest

from branchlight import limits
from branchlight.limits import DEFAULT_MAX_BODY_BYTES

CHUNK = b" " * (1024 * 1024)


class EndlessBody:
    def __init__(self):
        self.sent_bytes = 0

    async def __aiter__(self):
        while True:
            self.sent_bytes += len(CHUNK)
            yield CHUNK


async def test_body_declared_too_large_is_refused_unread(api_client):
    body = EndlessBody()
    headers = {"Content-Length": str(DEFAULT_MAX_BODY_BYTES + 1)}

    response = await api_client.post("/feedback", content=body, headers=headers)

    assert (response.json()["code"], body.sent_bytes) == ("payload_too_large", 0)


async def test_chunked_body_is_refused_when_it_passes_the_limit(api_client):
    body = EndlessBody()

    response = await api_client.post("/feedback", content=body)

    assert (response.status_code, body.sent_bytes) == (413, DEFAULT_MAX_BODY_BYTES + len(CHUNK))


async def test_upload_without_a_session_is_refused_unread(anonymous_client):
    body = EndlessBody()
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await anonymous_client.post("/attachments", content=body, headers=headers)

    assert (response.status_code, body.sent_bytes) == (401, 0)


@pytest.mark.settings(requests_per_user_per_minute=1)
async def test_request_beyond_the_rate_limit_is_told_when_to_retry(api_client):
    await api_client.get("/me")

    response = await api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_requests")
    assert 0 < int(response.headers["Retry-After"]) <= 60


@pytest.mark.settings(requests_per_user_per_minute=1)
async def test_rate_limit_is_separate_for_each_user(api_client, other_api_client):
    await api_client.get("/me")

    assert (await other_api_client.get("/me")).status_code == 200


@pytest.mark.settings(requests_per_user_per_minute=1)
async def test_rate_limit_ends_with_its_window(api_client, monkeypatch):
    monkeypatch.setattr(limits, "RATE_WINDOW_SECONDS", 0)
    await api_client.get("/me")

    assert (await api_client.get("/me")).status_code == 200


@pytest.mark.settings(sign_ins_per_address_per_minute=1)
async def test_sign_ins_from_one_address_are_limited(api_client):
    response = await api_client.post("/auth/signin", json={"provider": "apple", "idToken": "token"})

    assert response.status_code == 429
