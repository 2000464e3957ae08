import errno
import os
import sys
from contextlib import aclosing
from socket import SO_RCVLOWAT, SOL_SOCKET, socket
from unittest.mock import patch

import psutil
import pytest

from branchlight.providers.adapters.paced_body import BACKLOG_BYTES
from branchlight.providers.gateway import Finish
from test.providers.streams import LOCAL_MODEL_ID, build_request, collect_events

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Reads are paced only on Linux.")

SHORT_REQUEST = build_request(LOCAL_MODEL_ID, "/tokens 30@200")
LONG_REQUEST = build_request(LOCAL_MODEL_ID, "/tokens 1000@50")


def list_client_descriptors(server):
    connections = psutil.Process().net_connections()
    return [item.fd for item in connections if item.raddr and item.raddr.port == server.port]


def get_low_water_mark(server):
    with socket(fileno=os.dup(list_client_descriptors(server)[0])) as client_socket:
        return client_socket.getsockopt(SOL_SOCKET, SO_RCVLOWAT)


async def test_first_token_is_not_deferred(gateway, provider_server):
    async with aclosing(gateway.stream(LONG_REQUEST, None)) as stream:
        await anext(stream)

        assert get_low_water_mark(provider_server) == 1


async def test_later_tokens_are_deferred(gateway, provider_server):
    async with aclosing(gateway.stream(LONG_REQUEST, None)) as stream:
        marks = (get_low_water_mark(provider_server) async for _event in stream)

        assert await anext(mark async for mark in marks if mark > 1) == BACKLOG_BYTES


async def test_pooled_connection_does_not_defer_the_next_response(gateway, provider_server):
    await collect_events(gateway, SHORT_REQUEST)

    assert get_low_water_mark(provider_server) == 1


async def test_finished_reply_leaves_only_the_pooled_descriptor(gateway, provider_server):
    await collect_events(gateway, SHORT_REQUEST)

    assert len(list_client_descriptors(provider_server)) == 1


async def test_reply_finishes_without_a_free_descriptor(gateway):
    with patch.object(socket, "dup", side_effect=OSError(errno.EMFILE, "Too many open files")):
        events = await collect_events(gateway, SHORT_REQUEST)

    assert events[-1] == Finish("stop")
