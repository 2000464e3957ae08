"""Stores personas and memory items, unless the account has the same record or the same text."""

from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.exports.format import ExportedMemoryItem, ExportedPersona
from branchlight.imports.models import ImportSource
from branchlight.imports.writing.conversations import find_existing_conversation_id
from branchlight.memories.models import MemoryItemRow
from branchlight.personas.models import PersonaRow


async def find_persona_id(
    session: AsyncSession, *, user_id: UUID, persona: ExportedPersona
) -> UUID | None:
    has_same_id = PersonaRow.id.in_([persona.id, _derive_id(user_id, persona.id)])
    has_same_name = PersonaRow.name == persona.name
    has_same_text = has_same_name & (PersonaRow.instructions == persona.instructions)
    return await session.scalar(
        select(PersonaRow.id).filter_by(user_id=user_id).where(has_same_id | has_same_text).limit(1)
    )


async def try_add_persona(
    session: AsyncSession, *, catalog: Catalog, user_id: UUID, persona: ExportedPersona
) -> bool:
    if await find_persona_id(session, user_id=user_id, persona=persona):
        return False
    default_model = catalog.find_model(persona.default_model_id or "")
    session.add(
        PersonaRow(
            id=_derive_id(user_id, persona.id),
            user_id=user_id,
            name=persona.name,
            instructions=persona.instructions,
            default_model_id=default_model.id if default_model else None,
            created_at=persona.created_at,
        )
    )
    return True


async def try_add_memory_item(
    session: AsyncSession, *, user_id: UUID, item: ExportedMemoryItem
) -> bool:
    row = MemoryItemRow(
        id=_derive_id(user_id, item.id), user_id=user_id, text=item.text, created_at=item.created_at
    )
    is_same = MemoryItemRow.id.in_([item.id, row.id]) | (MemoryItemRow.text == item.text)
    if await session.scalar(select(MemoryItemRow.id).filter_by(user_id=user_id).where(is_same)):
        return False
    if item.source_conversation_id is not None:
        row.source_conversation_id = await find_existing_conversation_id(
            session,
            user_id=user_id,
            source=ImportSource.BRANCHLIGHT,
            source_id=item.source_conversation_id,
        )
    session.add(row)
    return True


def _derive_id(user_id: UUID, exported_id: UUID) -> UUID:
    """Return the same id on every import, so that a record is recognised after an edit."""
    return uuid5(user_id, str(exported_id))
