import asyncio
from contextlib import aclosing

import psycopg
import pytest
from sqlalchemy import func, select

from branchlight.database import create_database_engine
from branchlight.direct_reader import DirectReader

POOL_SIZE = 2


@pytest.fixture
async def reader(settings):
    engine = create_database_engine(settings.database_url, pool_size=POOL_SIZE, is_autocommit=True)
    async with aclosing(DirectReader(engine)) as reader:
        yield reader


async def get_backend_ids(reader):
    """Return PostgreSQL's process id for each connection of the pool."""
    statement = select(func.pg_backend_pid().label("id"))
    results = await asyncio.gather(*(reader.fetch_rows(statement) for _ in range(POOL_SIZE)))
    return {row["id"] for [row] in results}


async def test_failed_statement_keeps_the_connections(reader):
    backend_ids = await get_backend_ids(reader)

    with pytest.raises(psycopg.DataError):
        await reader.fetch_rows(select(func.sqrt(-1)))

    assert await get_backend_ids(reader) == backend_ids


async def test_cancelled_statement_keeps_the_connections(reader):
    backend_ids = await get_backend_ids(reader)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(reader.fetch_rows(select(func.pg_sleep(2))), timeout=0.1)

    assert await get_backend_ids(reader) == backend_ids


async def test_connection_that_is_lost_in_a_statement_replaces_all_connections(reader):
    backend_ids = await get_backend_ids(reader)

    with pytest.raises(psycopg.OperationalError):
        await reader.fetch_rows(select(func.pg_terminate_backend(func.pg_backend_pid())))

    assert backend_ids.isdisjoint(await get_backend_ids(reader))
