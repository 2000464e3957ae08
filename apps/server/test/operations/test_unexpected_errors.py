import pytest
from httpx import ASGITransport, AsyncClient


@pytest.fixture
async def error_response(app):
    async def raise_error():
        raise RuntimeError("confidential")

    app.add_api_route("/error", raise_error)
    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        return await client.get("http://branchlight.test/error")


def test_unexpected_error_does_not_reveal_its_cause(error_response):
    assert error_response.json() == {"code": "internal_error", "message": "Internal error."}


def test_unexpected_error_has_a_request_id(error_response):
    assert error_response.headers["X-Request-Id"]
