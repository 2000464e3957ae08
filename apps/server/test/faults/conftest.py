"""Each test has its own database and processes. `context` reaches the database without a proxy."""

import pytest

from test.faults.cluster import Cluster
from test.faults.live_stream import start_stream
from test.support.chat import Chat
from test.support.clients import sign_in
from test.support.processes import create_loopback_client
from test.support.settings import create_temporary_settings


@pytest.fixture
def base_settings():
    with create_temporary_settings() as settings:
        yield settings


@pytest.fixture
async def cluster(settings, tmp_path):
    async with Cluster(settings, tmp_path).run_services() as cluster:
        yield cluster
    # pytest shows this if the test has failed.
    print(cluster.log_path.read_text())
    assert cluster.list_unexpected_exit_codes() == []


@pytest.fixture
def fake_gateway(cluster):
    """Scripts the loopback providers, which the processes call through the real adapters."""
    return cluster.providers.fake_gateway


@pytest.fixture
def api(cluster):
    return cluster.start_api()


@pytest.fixture
async def api_client(api):
    async with create_loopback_client(api.port) as client:
        await sign_in(client)
        yield client


@pytest.fixture
async def chat_on_other_api(cluster, chat):
    async with create_loopback_client(cluster.start_api().port) as client:
        client.headers = chat.client.headers
        other_chat = Chat(client)
        other_chat.id = chat.id
        yield other_chat


@pytest.fixture
def provider_resume(fake_gateway):
    return fake_gateway.pause_after(2, text="a b c d")


@pytest.fixture
async def stream(chat, provider_resume):
    """A reply that has streamed "a b". Setting `provider_resume` completes it with " c d"."""
    stream = start_stream(chat)
    await stream.wait_for_text("a b")
    yield stream
    await stream.disconnect()
