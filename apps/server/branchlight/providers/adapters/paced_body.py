"""Reads a streaming response once a tick, so that a token does not wake the event loop.

Between ticks, the socket's low-water mark keeps the data in the kernel. `pause_reading` is no
substitute: uvloop discards the data of a paused TLS connection that the peer resets.
"""

import asyncio
import sys
from collections.abc import AsyncIterator
from socket import SO_RCVLOWAT, SOL_SOCKET, socket

import aiohttp
import httpx2

from branchlight.ticks import call_on_next_tick

# These chunks are read as they arrive, because they include the first token.
IMMEDIATE_CHUNK_COUNT = 10
# This much data is read without waiting for a tick.
BACKLOG_BYTES = 8 * 1024


class PacedBody(httpx2.AsyncByteStream):
    def __init__(self, response: aiohttp.ClientResponse) -> None:
        self._response = response
        # Without a socket, every chunk is read as it arrives. Pacing relies on Linux, which reports
        # the waiting data when the mark is lowered.
        self._socket = _duplicate_socket(response) if sys.platform == "linux" else None

    async def __aiter__(self) -> AsyncIterator[bytes]:
        loop = asyncio.get_running_loop()
        chunk_count = 0
        while chunk := await self._response.content.readany():
            chunk_count += 1
            if self._socket is not None and chunk_count >= IMMEDIATE_CHUNK_COUNT:
                self._socket.setsockopt(SOL_SOCKET, SO_RCVLOWAT, BACKLOG_BYTES)
                call_on_next_tick(loop, self._resume_reading)
            yield chunk

    async def aclose(self) -> None:
        if self._socket is not None:
            self._resume_reading()
            self._socket.close()
            self._socket = None
        self._response.close()

    def _resume_reading(self) -> None:
        if self._socket is not None:
            self._socket.setsockopt(SOL_SOCKET, SO_RCVLOWAT, 1)


def _duplicate_socket(response: aiohttp.ClientResponse) -> socket | None:
    """Return a plain socket, because each call of uvloop's socket wrapper is slow.

    Return None if the response has ended, or if the process has no free descriptor.
    """
    transport = response.connection.transport if response.connection else None
    wrapper = transport.get_extra_info("socket") if transport else None
    try:
        return wrapper.dup() if wrapper else None
    except OSError:
        return None
