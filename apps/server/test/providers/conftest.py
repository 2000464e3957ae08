from contextlib import aclosing

import pytest
from aiohttp.test_utils import TestServer

from test.loopback_providers.server import LoopbackProviders
from test.support.providers import create_loopback_gateway


@pytest.fixture
def providers():
    return LoopbackProviders()


@pytest.fixture
async def provider_server(providers):
    async with TestServer(providers.create_app()) as server:
        yield server


@pytest.fixture
async def gateway(provider_server):
    async with aclosing(create_loopback_gateway(provider_server.port)) as gateway:
        yield gateway
