"""Cursor pagination. A cursor is the sort key of the last item that the client received."""

import base64
from collections.abc import Sequence
from datetime import datetime
from typing import Generic, Self, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from branchlight.errors import ErrorCode, InvalidRequestError
from branchlight.schemas import Schema

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class Cursor(BaseModel):
    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> Self:
        try:
            return cls.model_validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidRequestError(ErrorCode.INVALID_REQUEST, "cursor is malformed.") from None


class TimeCursor(Cursor):
    time: AwareDatetime
    id: UUID


async def fetch_newest_first(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
    page_size: int,
) -> tuple[Sequence[ItemT], str | None]:
    """Return one page of the entities that `statement` selects, and the next page's cursor."""
    if cursor is not None:
        position = TimeCursor.decode(cursor)
        statement = statement.where(tuple_(time_column, id_column) < (position.time, position.id))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page_size + 1)
    rows = (await session.scalars(statement)).all()
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    next_position = TimeCursor(
        time=getattr(last_row, time_column.key), id=getattr(last_row, id_column.key)
    )
    return rows[:page_size], next_position.encode()
