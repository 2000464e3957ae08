import asyncio
import os
import socket
from contextlib import asynccontextmanager, suppress

import httpx

from branchlight.settings import SERVER_DIRECTORY
from test.support.waiting import wait_until


@asynccontextmanager
async def run_process(*command, environment=None, **options):
    """Run `command` in the server's directory, and kill it afterwards."""
    process = await asyncio.create_subprocess_exec(
        *command, cwd=SERVER_DIRECTORY, env={**os.environ, **(environment or {})}, **options
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


async def wait_for_server(process, client, path):
    async def is_ready():
        assert process.returncode is None, "The server exited"
        with suppress(httpx.TransportError):
            return (await client.get(path)).is_success

    await wait_until(is_ready)


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def create_loopback_client(port):
    return httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False)
