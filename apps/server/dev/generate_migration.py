"""Writes an Alembic revision for the differences between the models and the migrations."""

import argparse

from alembic import command
from alembic.script import ScriptDirectory

from branchlight.settings import load_settings
from dev.databases import create_alembic_config, create_temporary_database
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("message", help='what the revision does, such as "Add import jobs"')
    arguments = parser.parse_args()

    with create_temporary_database(load_settings(DevSettings).database_url) as database_url:
        config = create_alembic_config(database_url)
        head_number = int(ScriptDirectory.from_config(config).get_current_head() or 0)
        command.revision(
            config, arguments.message, autogenerate=True, rev_id=f"{head_number + 1:04}"
        )


if __name__ == "__main__":
    main()
