from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from branchlight.edits import Edit
from branchlight.pagination import Page
from branchlight.personas.models import MAX_PERSONA_INSTRUCTIONS_LENGTH, MAX_PERSONA_NAME_LENGTH
from branchlight.schemas import Schema, TrimmedText

PersonaName = Annotated[TrimmedText, Field(max_length=MAX_PERSONA_NAME_LENGTH)]
PersonaInstructions = Annotated[TrimmedText, Field(max_length=MAX_PERSONA_INSTRUCTIONS_LENGTH)]


class Persona(Schema):
    id: UUID
    name: str
    instructions: str
    default_model_id: str | None
    created_at: datetime


class PersonaPage(Page[Persona]):
    pass


class PersonaCreate(Schema):
    id: UUID
    name: PersonaName
    instructions: PersonaInstructions
    default_model_id: str | None = None


class PersonaEdit(Edit):
    name: PersonaName | None = None
    instructions: PersonaInstructions | None = None
    default_model_id: str | None = None
