"""Runs a SELECT directly on psycopg, which takes about half the CPU time of SQLAlchemy.

This is for the reads that users wait for most. No column type converts a parameter or a result, so
an enum is its text, and errors are psycopg's.
"""

from contextlib import closing
from functools import lru_cache
from typing import Any, cast

from psycopg import AsyncConnection
from psycopg.rows import dict_row
from sqlalchemy import Compiled, Dialect, Select
from sqlalchemy.ext.asyncio import AsyncEngine


async def fetch_rows(
    engine: AsyncEngine, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[dict[str, Any]]:
    """Run `statement` without a transaction. Its SQL is cached by identity, so pass a constant."""
    compiled = _compile_statement(statement, engine.dialect)
    with closing(await engine.raw_connection()) as pooled_connection:
        connection = cast(AsyncConnection, pooled_connection.driver_connection)
        await connection.set_autocommit(True)
        cursor = connection.cursor(row_factory=dict_row)
        await cursor.execute(compiled.string, compiled.construct_params(parameters))
        return await cursor.fetchall()


@lru_cache
def _compile_statement(statement: Select[*tuple[Any, ...]], dialect: Dialect) -> Compiled:
    return statement.compile(dialect=dialect)
