"""Lets screenshot scenarios and benchmarks seed an account without access to the database."""

from uuid import UUID

from fastapi import APIRouter

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from dev.seeding.service import SeedOptions, seed_account

router = APIRouter(include_in_schema=False)


@router.post("/dev/seed")
async def seed_own_account(
    options: SeedOptions, user: CurrentUser, context: Context, session: DatabaseSession
) -> list[UUID]:
    return await seed_account(session, context.catalog, user_id=user.id, options=options)
