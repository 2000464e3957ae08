"""Creates, migrates and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from urllib.parse import unquote
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from branchlight.settings import SERVER_DIRECTORY


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it. Concurrent callers take turns."""
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [name])
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))
        command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    name = f"branchlight_test_{uuid4().hex}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            # WITH (FORCE) fails for a role that may not terminate a running autovacuum worker.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [name],
            )
            connection.execute(SQL("DROP DATABASE IF EXISTS {}").format(Identifier(name)))


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql")
    try:
        return psycopg.connect(
            url.set(database="postgres").render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {unquote(str(url))} ({str(error).splitlines()[0]}). "
            'Start it and run `createuser --createdb "$USER"`, or set DATABASE_URL.'
        ) from None
