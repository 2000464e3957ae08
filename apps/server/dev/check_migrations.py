"""Fails if the migrations do not produce the schema that the models declare."""

from alembic import command
from alembic.util import CommandError

from branchlight.settings import load_settings
from dev.databases import create_alembic_config, create_temporary_database
from dev.settings import DevSettings


def main() -> None:
    with create_temporary_database(load_settings(DevSettings).database_url) as database_url:
        try:
            command.check(create_alembic_config(database_url))
        except CommandError as error:
            raise SystemExit(f"{error}\nRun `python -m dev.generate_migration MESSAGE`.") from None


if __name__ == "__main__":
    main()
