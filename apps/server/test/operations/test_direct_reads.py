import asyncio

import psycopg
import pytest
from sqlalchemy import func, literal, select
from sqlalchemy.exc import OperationalError

from branchlight.database import retry_transaction
from branchlight.direct_reads import fetch_rows, fetch_rows_in_transaction

POOL_SIZE = 2

pytestmark = pytest.mark.settings(database_pool_size=POOL_SIZE)


@pytest.fixture
def engine(context):
    return context.engine


async def get_backend_ids(engine):
    """Return PostgreSQL's process id for each connection of the pool."""
    statement = select(func.pg_backend_pid().label("id"))
    results = await asyncio.gather(*(fetch_rows(engine, statement) for _ in range(POOL_SIZE)))
    return {row["id"] for [row] in results}


async def test_failed_statement_keeps_the_connections(engine):
    backend_ids = await get_backend_ids(engine)

    with pytest.raises(psycopg.DataError):
        await fetch_rows(engine, select(func.sqrt(-1)))

    assert await get_backend_ids(engine) == backend_ids


async def test_cancelled_statement_keeps_the_connections(engine):
    backend_ids = await get_backend_ids(engine)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(fetch_rows(engine, select(func.pg_sleep(2))), timeout=0.1)

    assert await get_backend_ids(engine) == backend_ids


async def test_connection_that_is_lost_in_a_statement_replaces_all_connections(engine):
    backend_ids = await get_backend_ids(engine)

    with pytest.raises(psycopg.OperationalError):
        await fetch_rows(engine, select(func.pg_terminate_backend(func.pg_backend_pid())))

    assert backend_ids.isdisjoint(await get_backend_ids(engine))


async def test_connection_that_is_lost_in_a_statement_is_retried(engine):
    statements = [
        select(func.pg_terminate_backend(func.pg_backend_pid())),
        select(literal(2).label("attempt_number")),
    ]

    @retry_transaction
    async def run_next_statement():
        return await fetch_rows(engine, statements.pop(0))

    assert await run_next_statement() == [{"attempt_number": 2}]


async def test_connection_is_transactional_for_its_next_user(engine, session):
    await get_backend_ids(engine)

    transaction_id = await session.scalar(select(func.txid_current()))

    assert await session.scalar(select(func.txid_current())) == transaction_id


async def test_autocommit_engine_starts_no_transaction_afterwards(context, engine):
    await get_backend_ids(engine)

    async with context.autocommit_engine.connect() as connection:
        transaction_id = await connection.scalar(select(func.txid_current()))

        assert await connection.scalar(select(func.txid_current())) != transaction_id


async def test_read_in_a_transaction_shares_that_transaction(session):
    statement = select(func.txid_current().label("id"))

    [row] = await fetch_rows_in_transaction(session, statement)

    assert await session.scalar(statement) == row["id"]


async def test_connection_that_is_lost_in_a_transaction_replaces_all_connections(context, engine):
    backend_ids = await get_backend_ids(engine)
    statement = select(func.pg_terminate_backend(func.pg_backend_pid()))

    # The session's rollback fails too, and SQLAlchemy's error replaces psycopg's.
    with pytest.raises(OperationalError):
        async with context.session_factory() as session:
            await fetch_rows_in_transaction(session, statement)

    assert backend_ids.isdisjoint(await get_backend_ids(engine))
