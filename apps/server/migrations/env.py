"""Alembic environment. It migrates `DATABASE_URL`, unless the caller passes `database_url`."""

import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from branchlight.database import Base, create_database_engine
from branchlight.settings import SERVER_DIRECTORY, EnvironmentSettings, load_settings


class MigrationSettings(EnvironmentSettings):
    database_url: str


def import_models() -> None:
    for path in SERVER_DIRECTORY.glob("branchlight/*/models.py"):
        import_module(f"branchlight.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
passed_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(passed_url or load_settings(MigrationSettings).database_url))
