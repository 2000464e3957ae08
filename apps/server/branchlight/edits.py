"""Last-write-wins edits, which a device can make offline and send later."""

from datetime import UTC, datetime

from pydantic import AwareDatetime, Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base, get_current_time
from branchlight.schemas import Schema

EARLIEST_EDIT_TIME = datetime.fromtimestamp(0, UTC)


class EditableRow(Base):
    __abstract__ = True

    # Column name -> ISO 8601 time of the last edit of that column.
    field_edit_times: Mapped[dict[str, str]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )


class Edit(Schema):
    """A partial update. A subclass has one optional field for each editable column."""

    updated_at: AwareDatetime | None = Field(
        default=None, description="When the user made the edit. Defaults to the server's time."
    )

    def get_edit_time(self) -> datetime:
        """Return `updated_at` clamped to server time, so a fast clock cannot block later edits."""
        current_time = get_current_time()
        return min(max(self.updated_at or current_time, EARLIEST_EDIT_TIME), current_time)


def apply_edit(row: EditableRow, edit: Edit) -> set[str]:
    """Copy to the locked `row` each field of `edit` that has no later edit. Return their names.

    Null clears a nullable column, and leaves any other column unchanged.
    """
    edit_time = edit.get_edit_time()
    applied_names = set()
    for name, value in edit.model_dump(
        exclude_unset=True, exclude={"updated_at"}, by_alias=False
    ).items():
        if value is None and not row.__table__.columns[name].nullable:
            continue
        last_edit_time = row.field_edit_times.get(name)
        if last_edit_time is None or datetime.fromisoformat(last_edit_time) <= edit_time:
            setattr(row, name, value)
            row.field_edit_times = {**row.field_edit_times, name: edit_time.isoformat()}
            applied_names.add(name)
    return applied_names
