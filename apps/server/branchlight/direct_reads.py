"""Runs a SELECT directly on psycopg, which takes about half the CPU time of SQLAlchemy.

This is for the reads that users wait for most. No column type converts a parameter or a result, so
an enum is its text. Errors are psycopg's. SQL is cached by the identity of its statement, so pass a
constant.
"""

from contextlib import closing
from functools import lru_cache
from typing import Any, cast

from psycopg import AsyncConnection
from psycopg.rows import dict_row
from sqlalchemy import Compiled, Dialect, Select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession


async def fetch_rows(
    engine: AsyncEngine, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[dict[str, Any]]:
    """Run `statement` without a transaction."""
    with closing(await engine.raw_connection()) as pooled_connection:
        connection = cast(AsyncConnection, pooled_connection.driver_connection)
        await connection.set_autocommit(True)
        return await _run_statement(connection, engine.dialect, statement, parameters)


async def fetch_rows_in_transaction(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[dict[str, Any]]:
    """Run `statement` in the transaction of `session`, without flushing its pending changes."""
    session_connection = await session.connection()
    pooled_connection = await session_connection.get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    return await _run_statement(connection, session_connection.dialect, statement, parameters)


async def _run_statement(
    connection: AsyncConnection,
    dialect: Dialect,
    statement: Select[*tuple[Any, ...]],
    parameters: dict[str, object],
) -> list[dict[str, Any]]:
    compiled = _compile_statement(statement, dialect)
    cursor = connection.cursor(row_factory=dict_row)
    await cursor.execute(compiled.string, compiled.construct_params(parameters))
    return await cursor.fetchall()


@lru_cache
def _compile_statement(statement: Select[*tuple[Any, ...]], dialect: Dialect) -> Compiled:
    return statement.compile(dialect=dialect)
