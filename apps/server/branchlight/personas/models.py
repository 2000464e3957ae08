from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import create_foreign_key, get_current_time
from branchlight.edits import EditableRow

MAX_PERSONA_NAME_LENGTH = 40
MAX_PERSONA_INSTRUCTIONS_LENGTH = 2_000


class PersonaRow(EditableRow):
    __tablename__ = "personas"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        create_foreign_key("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str] = mapped_column(String(MAX_PERSONA_NAME_LENGTH))
    instructions: Mapped[str] = mapped_column(String(MAX_PERSONA_INSTRUCTIONS_LENGTH))
    default_model_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
