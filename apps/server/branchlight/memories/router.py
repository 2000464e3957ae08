from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from branchlight.dependencies import CurrentUser, DatabaseSession
from branchlight.memories import service
from branchlight.memories.schemas import (
    MemoryItem,
    MemoryItemCreate,
    MemoryItemDeletion,
    MemoryItemEdit,
    MemoryItemPage,
)

router = APIRouter(prefix="/memories", tags=["memories"])


@router.get("")
async def list_memory_items(
    user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> MemoryItemPage:
    return await service.list_memory_items(session, user_id=user.id, cursor=cursor)


@router.post("")
async def create_memory_item(
    item: MemoryItemCreate, user: CurrentUser, session: DatabaseSession
) -> MemoryItem:
    return await service.create_memory_item(session, user_id=user.id, item=item)


@router.patch("/{memory_id}")
async def update_memory_item(
    memory_id: UUID, edit: MemoryItemEdit, user: CurrentUser, session: DatabaseSession
) -> MemoryItem:
    return await service.update_memory_item(
        session, user_id=user.id, memory_id=memory_id, edit=edit
    )


@router.post("/delete", status_code=HTTPStatus.NO_CONTENT)
async def delete_memory_items(
    deletion: MemoryItemDeletion, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.delete_memory_items(session, user_id=user.id, memory_ids=deletion.ids)
