from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.edits import apply_edit
from branchlight.errors import ErrorCode, InvalidRequestError, NotFoundError
from branchlight.pagination import fetch_newest_first
from branchlight.personas.models import PersonaRow
from branchlight.personas.schemas import Persona, PersonaCreate, PersonaEdit, PersonaPage

PERSONA_PAGE_SIZE = 100


def check_default_model(catalog: Catalog, *, model_id: str | None) -> None:
    if model_id is not None and catalog.find_model(model_id) is None:
        raise InvalidRequestError(
            ErrorCode.MODEL_UNAVAILABLE, "defaultModelId is not a model of the catalogue."
        )


async def list_personas(
    session: AsyncSession, *, catalog: Catalog, user_id: UUID, cursor: str | None
) -> PersonaPage:
    """List personas, newest first. A default model that has left `catalog` is reported as Auto."""
    rows, next_cursor = await fetch_newest_first(
        session,
        select(PersonaRow).where(PersonaRow.user_id == user_id),
        time_column=PersonaRow.created_at,
        id_column=PersonaRow.id,
        cursor=cursor,
        page_size=PERSONA_PAGE_SIZE,
    )
    personas = [Persona.model_validate(row) for row in rows]
    for persona in personas:
        if persona.default_model_id and catalog.find_model(persona.default_model_id) is None:
            persona.default_model_id = None
    return PersonaPage(items=personas, next_cursor=next_cursor)


async def create_persona(
    session: AsyncSession, *, user_id: UUID, persona: PersonaCreate
) -> Persona:
    """Insert `persona`. A repeated request returns the stored persona unchanged."""
    await session.execute(
        insert(PersonaRow)
        .values(user_id=user_id, **persona.model_dump(by_alias=False))
        .on_conflict_do_nothing()
    )
    row = await _lock_persona(session, user_id=user_id, persona_id=persona.id)
    return Persona.model_validate(row)


async def update_persona(
    session: AsyncSession, *, user_id: UUID, persona_id: UUID, edit: PersonaEdit
) -> Persona:
    row = await _lock_persona(session, user_id=user_id, persona_id=persona_id)
    apply_edit(row, edit)
    return Persona.model_validate(row)


async def delete_persona(session: AsyncSession, *, user_id: UUID, persona_id: UUID) -> None:
    """Delete the persona. The database clears `persona_id` on its conversations."""
    await session.delete(await _lock_persona(session, user_id=user_id, persona_id=persona_id))


async def _lock_persona(session: AsyncSession, *, user_id: UUID, persona_id: UUID) -> PersonaRow:
    row = await session.scalar(
        select(PersonaRow).filter_by(id=persona_id, user_id=user_id).with_for_update(key_share=True)
    )
    if row is None:
        raise NotFoundError("Persona")
    return row
