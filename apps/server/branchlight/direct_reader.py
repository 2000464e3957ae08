from contextlib import closing
from functools import lru_cache
from typing import Any, cast

from psycopg import AsyncConnection
from psycopg.rows import dict_row
from sqlalchemy import Compiled, Dialect, Select
from sqlalchemy.ext.asyncio import AsyncEngine


class DirectReader:
    """Runs a SELECT directly on psycopg, which takes about half the CPU time of SQLAlchemy.

    It is for the reads that users wait for most. No column type converts a parameter or a result,
    so an enum is its text, and errors are psycopg's.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        """`engine` needs `is_autocommit`, with which releasing a connection awaits nothing."""
        self._engine = engine

    async def fetch_rows(
        self, statement: Select[*tuple[Any, ...]], **parameters: object
    ) -> list[dict[str, Any]]:
        """`statement` should be a constant, because its SQL is cached by its identity."""
        compiled = _compile_statement(statement, self._engine.dialect)
        with closing(await self._engine.raw_connection()) as pooled_connection:
            connection = cast(AsyncConnection, pooled_connection.driver_connection)
            cursor = connection.cursor(row_factory=dict_row)
            await cursor.execute(compiled.string, compiled.construct_params(parameters))
            return await cursor.fetchall()

    async def aclose(self) -> None:
        await self._engine.dispose()


@lru_cache
def _compile_statement(statement: Select[*tuple[Any, ...]], dialect: Dialect) -> Compiled:
    return statement.compile(dialect=dialect)
