"""Lets screenshot scenarios and benchmarks seed an account without access to the database."""

from uuid import UUID

from fastapi import APIRouter

from branchlight.dependencies import Context, CurrentUser
from dev.databases import open_transaction
from dev.seeding.service import SeedOptions, seed_account

router = APIRouter(include_in_schema=False)


@router.post("/dev/seed")
async def seed_own_account(options: SeedOptions, user: CurrentUser, context: Context) -> list[UUID]:
    # A connection of its own, because a large seed exceeds the API's statement timeout.
    async with open_transaction(context.settings.database_url) as session:
        return await seed_account(session, context.catalog, user_id=user.id, options=options)
