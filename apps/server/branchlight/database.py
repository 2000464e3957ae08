"""The declarative base of the ORM models, and the engine."""

import enum
import select
import time
from datetime import UTC, datetime
from typing import Any, ClassVar, Literal

import psycopg
from psycopg import AsyncConnection
from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Result, Text, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError, InvalidatePoolError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from tenacity import retry, retry_if_exception_type, wait_random_exponential

MAX_INTEGER = 2**31 - 1

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 15
TCP_KEEPALIVE_SECONDS = 5
TCP_TIMEOUT_MILLISECONDS = 15_000

# A lost connection, a deadlock or an exhausted pool. The same transaction can succeed later.
# Direct reads raise psycopg's error, which SQLAlchemy otherwise wraps in its own.
TRANSIENT_DATABASE_ERRORS = (OperationalError, psycopg.OperationalError, PoolTimeoutError)

# Repeats an idempotent transaction until it commits.
retry_transaction = retry(
    retry=retry_if_exception_type(TRANSIENT_DATABASE_ERRORS),
    wait=wait_random_exponential(multiplier=0.1, max=2),
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_foreign_key(
    column: str, *, ondelete: Literal["CASCADE", "SET NULL"], use_alter: bool = False
) -> ForeignKey:
    """Return a foreign key that is checked at commit, so rows can be inserted in any order."""
    return ForeignKey(
        column, ondelete=ondelete, use_alter=use_alter, deferrable=True, initially="DEFERRED"
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows as dictionaries, which Pydantic reads several times faster than objects."""
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


class _ConnectionWithTimeout(AsyncConnection):
    """Closes itself if PostgreSQL does not answer in time.

    libpq has no such setting, and TCP detects nothing while a hung server or a proxy in front of it
    keeps the connection open.
    """

    timeout_seconds: float | None = None

    async def wait(self, *arguments: Any, **options: Any) -> Any:
        options.setdefault("timeout", self.timeout_seconds)
        start_time = time.monotonic()
        try:
            return await super().wait(*arguments, **options)
        except psycopg.OperationalError:
            if self.timeout_seconds and time.monotonic() - start_time >= self.timeout_seconds:
                await self.close()
            raise


def create_database_engine(
    database_url: str, *, pool_size: int, timeout_seconds: float | None = None
) -> AsyncEngine:
    """`timeout_seconds` limits each statement, in this process and in PostgreSQL."""

    async def open_connection(*arguments: Any, **options: Any) -> AsyncConnection:
        connection = await _ConnectionWithTimeout.connect(*arguments, **options)
        connection.timeout_seconds = timeout_seconds
        return connection

    server_settings = {
        "timezone": "UTC",
        # JIT compilation costs more than any statement of this server takes to run.
        "jit": "off",
        "statement_timeout": f"{timeout_seconds or 0}s",
        # By default, PostgreSQL keeps the locks of a host that has vanished for two hours.
        "tcp_keepalives_idle": TCP_KEEPALIVE_SECONDS,
        "tcp_keepalives_interval": TCP_KEEPALIVE_SECONDS,
        "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
    }
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        json_deserializer=from_json,
        # `fetch_rows` releases its connection synchronously, so it could not await a rollback.
        skip_autocommit_rollback=True,
        # Statement parameters contain prompts, which must not reach the logs.
        hide_parameters=True,
        connect_args={
            "async_creator_fn": open_connection,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "keepalives_idle": TCP_KEEPALIVE_SECONDS,
            "keepalives_interval": TCP_KEEPALIVE_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in server_settings.items()),
        },
    )
    event.listen(engine.pool, "checkout", _reject_closed_connection)
    event.listen(engine.pool, "checkout", _disable_autocommit)
    return engine


def _reject_closed_connection(connection: AdaptedConnection, *_arguments: object) -> None:
    """Make the pool replace a lost connection, as `pool_pre_ping` does but without a round trip.

    An idle socket becomes readable when PostgreSQL closes it or when its TCP keepalives fail.
    """
    if connection.driver_connection.closed:
        # As SQLAlchemy does when one of its own statements fails, assume that all are lost.
        raise InvalidatePoolError("the connection was lost during fetch_rows")
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("the connection was closed while it was idle")


def _disable_autocommit(connection: DBAPIConnection, *_arguments: object) -> None:
    """Restore the default of a connection that `fetch_rows` has used."""
    if connection.autocommit:
        connection.autocommit = False
