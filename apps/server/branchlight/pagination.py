"""Cursor pagination. A cursor is the sort key of the last item that the client received."""

import base64
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Generic, Self, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Select, bindparam, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from branchlight.errors import ErrorCode, InvalidRequestError
from branchlight.schemas import Schema

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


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


_FIRST_POSITION = TimeCursor(time=datetime.max.replace(tzinfo=UTC), id=UUID(int=0))


def select_newest_first(
    statement: Select[*ColumnTs],
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    page_size: int,
) -> Select[*ColumnTs]:
    """Limit `statement` to one page and one more row. Run it with `get_cursor_parameters`."""
    position = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
    return (
        statement.where(tuple_(time_column, id_column) < position)
        .order_by(time_column.desc(), id_column.desc())
        # With a bound LIMIT, PostgreSQL can replan every execution; with a constant one, it can
        # sort all of a user's rows. A subquery gives one reusable plan that follows the index.
        .limit(select(literal(page_size + 1)).scalar_subquery())
    )


def get_cursor_parameters(cursor: str | None) -> dict[str, object]:
    position = _FIRST_POSITION if cursor is None else TimeCursor.decode(cursor)
    return {"cursor_time": position.time, "cursor_id": position.id}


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
    statement = select_newest_first(
        statement, time_column=time_column, id_column=id_column, page_size=page_size
    )
    rows = (await session.scalars(statement, get_cursor_parameters(cursor))).all()
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    next_position = TimeCursor(
        time=getattr(last_row, time_column.key), id=getattr(last_row, id_column.key)
    )
    return rows[:page_size], next_position.encode()
