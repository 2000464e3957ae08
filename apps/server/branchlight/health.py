from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from branchlight.dependencies import DatabaseSession
from branchlight.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ready"] = "ready"


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when PostgreSQL does. Chat works without Redis, so Redis is not checked."""
    await session.execute(select(1))
    return Health()
