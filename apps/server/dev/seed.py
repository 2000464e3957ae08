"""Adds sample chats, or any number of generated ones, to an account in the development database."""

import argparse
import asyncio

from pydantic import ValidationError

from branchlight.accounts.service import upsert_user
from branchlight.auth.identity import Identity
from branchlight.catalog.catalog import load_catalog
from branchlight.settings import load_settings
from dev.databases import open_transaction, prepare_database
from dev.identity import DEV_IDENTITY, create_named_identity
from dev.seeding.service import SeedOptions, seed_account
from dev.settings import DevSettings


def parse_arguments() -> tuple[Identity, SeedOptions]:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--user", help="the account of the token user:USER (default: developer)")
    for name, field in SeedOptions.model_fields.items():
        description = f"{field.description} (default: {field.default})"
        parser.add_argument(f"--{name}", type=int, default=field.default, help=description)
    arguments = parser.parse_args()
    try:
        options = SeedOptions.model_validate(arguments)
    except ValidationError as error:
        problem = error.errors()[0]
        parser.error(": ".join([*map(str, problem["loc"]), problem["msg"]]))
    return create_named_identity(arguments.user) if arguments.user else DEV_IDENTITY, options


async def seed_database(settings: DevSettings, identity: Identity, options: SeedOptions) -> None:
    catalog = load_catalog(settings.catalog_path)
    async with open_transaction(settings.database_url) as session:
        user = await upsert_user(session, identity=identity)
        conversation_ids = await seed_account(session, catalog, user_id=user.id, options=options)
    print(f"Chats added to the account of {identity.display_name}: {len(conversation_ids):,}")


def main() -> None:
    identity, options = parse_arguments()
    settings = load_settings(DevSettings)
    prepare_database(settings.database_url)
    asyncio.run(seed_database(settings, identity, options))


if __name__ == "__main__":
    main()
