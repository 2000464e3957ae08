"""The HTTP transport of the SDKs. The TLS tests run on uvloop, as production does."""

import asyncio
import os
import ssl
from socket import SO_RCVLOWAT, SOL_SOCKET, socket

import aiohttp
import httpx2
import psutil
import pytest
import trustme
import uvloop

from branchlight.providers.adapters.paced_body import IMMEDIATE_CHUNK_COUNT
from branchlight.providers.adapters.transport import ProviderTransport
from test.providers.streams import LOCAL_MODEL_ID, build_request, collect_events

BODY_CHUNKS = [b"token "] * (IMMEDIATE_CHUNK_COUNT * 3)
PACED_REQUEST = build_request(LOCAL_MODEL_ID, f"/tokens {len(BODY_CHUNKS)}@200")


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


async def send_get_request(url):
    async with httpx2.AsyncClient(transport=ProviderTransport(url)) as client:
        return await client.get(url)


async def stream_body_and_close(reader, writer):
    await reader.readuntil(b"\r\n\r\n")
    writer.write(b"HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n")
    for chunk in BODY_CHUNKS:
        await asyncio.sleep(0.002)
        writer.write(chunk)
    writer.close()


async def fetch_body_over_tls(authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    server = await asyncio.start_server(stream_body_and_close, "127.0.0.1", ssl=context)
    async with server:
        _, port = server.sockets[0].getsockname()
        return (await send_get_request(f"https://127.0.0.1:{port}")).content


def list_client_connections(server):
    connections = psutil.Process().net_connections()
    return [item for item in connections if item.raddr and item.raddr.port == server.port]


def test_body_is_complete_if_the_server_closes_between_ticks(trusted_authority):
    body = uvloop.run(fetch_body_over_tls(trusted_authority))

    assert body == b"".join(BODY_CHUNKS)


def test_untrusted_certificate_is_refused():
    with pytest.raises(aiohttp.ClientConnectorCertificateError):
        uvloop.run(fetch_body_over_tls(trustme.CA()))


async def test_finished_reply_leaves_only_the_pooled_descriptor(gateway, provider_server):
    await collect_events(gateway, PACED_REQUEST)

    assert len(list_client_connections(provider_server)) == 1


async def test_pooled_connection_does_not_defer_the_next_response(gateway, provider_server):
    await collect_events(gateway, PACED_REQUEST)

    [connection] = list_client_connections(provider_server)
    with socket(fileno=os.dup(connection.fd)) as pooled_socket:
        assert pooled_socket.getsockopt(SOL_SOCKET, SO_RCVLOWAT) == 1


async def test_request_goes_through_the_proxy_of_the_environment(provider_server, monkeypatch):
    monkeypatch.setenv("http_proxy", f"http://127.0.0.1:{provider_server.port}")

    response = await send_get_request("http://provider.invalid/health")

    assert response.is_success


async def test_host_in_no_proxy_is_reached_directly(provider_server, unused_tcp_port, monkeypatch):
    monkeypatch.setenv("http_proxy", f"http://127.0.0.1:{unused_tcp_port}")
    monkeypatch.setenv("no_proxy", "127.0.0.1")

    response = await send_get_request(f"http://127.0.0.1:{provider_server.port}/health")

    assert response.is_success
