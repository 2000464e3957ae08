from datetime import datetime
from uuid import UUID

from branchlight.accounts.models import IdentityProvider
from branchlight.edits import Edit
from branchlight.schemas import Schema


class User(Schema):
    id: UUID
    provider: IdentityProvider
    provider_uid: str
    display_name: str
    email: str | None
    credit_balance: int
    memory_enabled: bool
    consented_at: datetime | None
    created_at: datetime


class SessionUser(User):
    """The signed-in user. The flags spare a reply the queries that would find nothing."""

    has_memory_items: bool
    has_provider_keys: bool


class UserEdit(Edit):
    memory_enabled: bool | None = None
