from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.personas import service
from branchlight.personas.schemas import Persona, PersonaCreate, PersonaEdit, PersonaPage

router = APIRouter(prefix="/personas", tags=["personas"])


@router.get("")
async def list_personas(
    user: CurrentUser, session: DatabaseSession, context: Context, cursor: str | None = None
) -> PersonaPage:
    return await service.list_personas(
        session, catalog=context.catalog, user_id=user.id, cursor=cursor
    )


@router.post("")
async def create_persona(
    persona: PersonaCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> Persona:
    service.check_default_model(context.catalog, model_id=persona.default_model_id)
    return await service.create_persona(session, user_id=user.id, persona=persona)


@router.patch("/{persona_id}")
async def update_persona(
    persona_id: UUID,
    edit: PersonaEdit,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> Persona:
    service.check_default_model(context.catalog, model_id=edit.default_model_id)
    return await service.update_persona(session, user_id=user.id, persona_id=persona_id, edit=edit)


@router.delete("/{persona_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_persona(persona_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_persona(session, user_id=user.id, persona_id=persona_id)
