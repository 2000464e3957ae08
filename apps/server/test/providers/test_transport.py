"""The HTTP transport of the SDKs. The TLS tests run on uvloop, as production does."""

import asyncio
import ssl
import struct
from socket import SO_LINGER, SOL_SOCKET, create_server

import aiohttp
import httpx2
import pytest
import trustme
import uvloop
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from branchlight.providers.adapters import transport
from branchlight.providers.adapters.paced_body import IMMEDIATE_CHUNK_COUNT
from branchlight.providers.adapters.transport import ProviderTransport

BODY_CHUNKS = [b"token "] * (IMMEDIATE_CHUNK_COUNT * 3)


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


async def send_get_request(url):
    async with httpx2.AsyncClient(transport=ProviderTransport(url)) as client:
        return await client.get(url)


async def stream_body_and_reset(reader, writer):
    await reader.readuntil(b"\r\n\r\n")
    writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: %d\r\n\r\n" % sum(map(len, BODY_CHUNKS)))
    for chunk in BODY_CHUNKS:
        writer.write(chunk)
        await asyncio.sleep(0.002)
    writer.get_extra_info("socket").setsockopt(SOL_SOCKET, SO_LINGER, struct.pack("ii", 1, 0))
    writer.transport.abort()


async def fetch_body_over_tls(authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    server = await asyncio.start_server(stream_body_and_reset, "127.0.0.1", ssl=context)
    async with server:
        _, port = server.sockets[0].getsockname()
        return (await send_get_request(f"https://127.0.0.1:{port}")).content


def test_body_is_complete_if_the_server_resets_between_ticks(trusted_authority):
    body = uvloop.run(fetch_body_over_tls(trusted_authority))

    assert body == b"".join(BODY_CHUNKS)


def test_untrusted_certificate_is_refused():
    with pytest.raises(aiohttp.ClientConnectorCertificateError):
        uvloop.run(fetch_body_over_tls(trustme.CA()))


async def test_unanswered_tls_handshake_times_out(monkeypatch):
    monkeypatch.setattr(transport, "CONNECT_TIMEOUT_SECONDS", 0.05)

    with create_server(("127.0.0.1", 0)) as listener, pytest.raises(aiohttp.ConnectionTimeoutError):
        await send_get_request(f"https://127.0.0.1:{listener.getsockname()[1]}")


async def test_response_can_take_longer_than_the_connect_timeout(monkeypatch):
    monkeypatch.setattr(transport, "CONNECT_TIMEOUT_SECONDS", 1)

    async def respond_after_timeout(_request):
        await asyncio.sleep(1.2)
        return web.Response()

    async with RawTestServer(respond_after_timeout) as server:
        response = await send_get_request(str(server.make_url("/")))

    assert response.is_success


async def test_redirect_is_not_followed():
    async def redirect_request(_request):
        raise web.HTTPTemporaryRedirect("/elsewhere")

    async with RawTestServer(redirect_request) as server:
        response = await send_get_request(str(server.make_url("/")))

    assert response.is_redirect


@pytest.mark.parametrize(
    ("variable", "address"),
    [("http_proxy", "http://127.0.0.1"), ("http_proxy", "127.0.0.1"), ("all_proxy", "127.0.0.1")],
)
async def test_request_goes_through_the_proxy(
    provider_server, unused_tcp_port, monkeypatch, variable, address
):
    monkeypatch.setenv(variable, f"{address}:{provider_server.port}")
    monkeypatch.setenv("no_proxy", "provider.invalid")

    response = await send_get_request(f"http://127.0.0.1:{unused_tcp_port}/health")

    assert response.is_success


@pytest.mark.parametrize("pattern", ["127.0.0.1", "127.0.0.1:{port}", "127.0.0.0/8"])
async def test_no_proxy_bypasses_the_proxy(provider_server, unused_tcp_port, monkeypatch, pattern):
    monkeypatch.setenv("http_proxy", f"http://127.0.0.1:{unused_tcp_port}")
    monkeypatch.setenv("no_proxy", pattern.format(port=provider_server.port))

    response = await send_get_request(f"http://127.0.0.1:{provider_server.port}/health")

    assert response.is_success
