"""A TCP proxy on loopback, which interrupts the connections to a service that keeps running."""

import asyncio
from contextlib import closing, suppress

from test.support.waiting import wait_until

CHUNK_BYTES = 256 * 1024


class TcpProxy:
    def __init__(self, connect_upstream):
        """`connect_upstream()` opens a connection to the service, as `(reader, writer)`."""
        self._accepted_count = 0
        self._connect_upstream = connect_upstream
        self._is_cut = False
        self._is_forwarding = asyncio.Event()
        self._is_forwarding.set()
        self._stall_pattern = None
        self._relay_tasks = set()

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._accept_connection, "127.0.0.1", 0)
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_exception_info):
        self._server.close()
        await self.reset_connections()

    def cut_connections(self):
        """Close every connection, and each new one at once."""
        self._is_cut = True
        for task in self._relay_tasks:
            task.cancel()

    def stall_connections(self):
        """Hold back the data of open connections, and never answer new ones."""
        self._is_cut = False
        self._is_forwarding.clear()

    def stall_after(self, pattern):
        """Stall once a client has sent the bytes `pattern` to the service, before it answers."""
        self._stall_pattern = pattern

    def is_stalled(self):
        return not self._is_forwarding.is_set()

    def restore_connections(self):
        self._is_cut = False
        self._is_forwarding.set()

    async def reset_connections(self):
        """Close every connection, and accept new ones."""
        self.cut_connections()
        await wait_until(lambda: not self._relay_tasks)
        self.restore_connections()

    async def wait_for_connections(self, connection_count):
        """Wait until clients have tried to connect `connection_count` more times."""
        expected_count = self._accepted_count + connection_count
        await wait_until(lambda: self._accepted_count >= expected_count)

    def _accept_connection(self, reader, writer):
        self._accepted_count += 1
        if self._is_cut:
            writer.transport.abort()
            return
        task = asyncio.create_task(self._relay_connection(reader, writer))
        self._relay_tasks.add(task)
        task.add_done_callback(self._relay_tasks.discard)
        task.add_done_callback(lambda _task: writer.close())

    async def _relay_connection(self, client_reader, client_writer):
        if self.is_stalled():
            with suppress(ConnectionError):
                await client_reader.read()
            return
        upstream_reader, upstream_writer = await self._connect_upstream()
        await asyncio.gather(
            self._copy_stream(client_reader, upstream_writer, is_from_client=True),
            self._copy_stream(upstream_reader, client_writer, is_from_client=False),
        )

    async def _copy_stream(self, reader, writer, *, is_from_client):
        # The pattern can span two chunks.
        searched_data = b""
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self._is_forwarding.wait()
                if writer.is_closing():
                    return
                writer.write(chunk)
                if is_from_client and (pattern := self._stall_pattern):
                    searched_data = searched_data[1 - len(pattern) :] + chunk
                    if pattern in searched_data:
                        self._stall_pattern = None
                        self.stall_connections()
                await writer.drain()
