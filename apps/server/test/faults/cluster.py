"""API and worker processes that reach PostgreSQL, Redis and S3 only through proxies."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial

import psycopg
from aiohttp.test_utils import TestServer
from sqlalchemy import make_url

from branchlight.attachments.disk_storage import DiskStorage
from test.faults.processes import ApiProcess, WorkerProcess, create_process_services
from test.faults.tcp_proxy import TcpProxy
from test.loopback_providers.server import LoopbackProviders
from test.support.s3 import create_s3_storage, run_s3_server

DEFAULT_REDIS_PORT = 6379
# In the PostgreSQL protocol, NUL ends the text of a statement.
COMMIT_STATEMENT = b"COMMIT\0"


class Cluster:
    def __init__(self, settings, directory):
        """`settings` names the real PostgreSQL and Redis. `directory` is for files and the log."""
        self.log_path = directory / "processes.log"
        self.log_path.touch()
        self.providers = LoopbackProviders()
        self.settings = settings
        self._directory = directory
        self._create_storage = partial(DiskStorage, directory)
        self._processes = []
        self._exit_stack = AsyncExitStack()

    @asynccontextmanager
    async def run_services(self):
        """Run the proxies and the providers. Leaving the block also kills every process."""
        async with self._exit_stack as stack:
            self.postgresql = await stack.enter_async_context(
                _create_postgresql_proxy(self.settings.database_url)
            )
            self.redis = await stack.enter_async_context(
                _create_redis_proxy(self.settings.redis_url)
            )
            self._provider_server = await stack.enter_async_context(
                TestServer(self.providers.create_app())
            )
            yield self

    async def start_s3(self):
        """Give the processes that start later an S3 server instead of disk. Return its proxy."""
        port = await self._exit_stack.enter_async_context(run_s3_server(self._directory))
        proxy = await self._exit_stack.enter_async_context(
            TcpProxy(partial(asyncio.open_connection, "127.0.0.1", port))
        )
        self._create_storage = partial(create_s3_storage, proxy.port)
        return proxy

    def start_api(self, **setting_overrides):
        return self._start_process(ApiProcess, setting_overrides)

    def start_worker(self, interval_seconds_by_task=None, **setting_overrides):
        """`interval_seconds_by_task` shortens the schedule, whose intervals are mostly minutes."""
        return self._start_process(
            WorkerProcess,
            setting_overrides,
            interval_seconds_by_task=interval_seconds_by_task or {},
        )

    def list_unexpected_exit_codes(self):
        exit_codes = [process.unexpected_exit_code for process in self._processes]
        return [exit_code for exit_code in exit_codes if exit_code is not None]

    def _start_process(self, process_class, setting_overrides, **options):
        # Without TLS, the proxy can find a statement in the bytes.
        database_url = _route_url(self.settings.database_url, self.postgresql, sslmode="disable")
        redis_url = _route_url(self.settings.redis_url, self.redis)
        settings = self.settings.model_copy(
            update={"database_url": database_url, "redis_url": redis_url, **setting_overrides}
        )
        create_services = partial(
            create_process_services,
            provider_port=self._provider_server.port,
            create_storage=self._create_storage,
        )
        process = process_class(settings, create_services, log_path=self.log_path, **options)
        self._processes.append(process)
        self._exit_stack.push_async_callback(process.kill)
        return process


def _create_postgresql_proxy(database_url):
    # libpq resolves the defaults of the URL, such as the directory of the Unix socket.
    url = make_url(database_url).set(drivername="postgresql")
    with psycopg.connect(url.render_as_string(hide_password=False)) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return TcpProxy(partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}"))
    return TcpProxy(partial(asyncio.open_connection, host, port))


def _create_redis_proxy(redis_url):
    url = make_url(redis_url)
    return TcpProxy(partial(asyncio.open_connection, url.host, url.port or DEFAULT_REDIS_PORT))


def _route_url(url, proxy, **query):
    routed_url = make_url(url).set(host="127.0.0.1", port=proxy.port, query=query)
    return routed_url.render_as_string(hide_password=False)
