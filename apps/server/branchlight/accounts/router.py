from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter

from branchlight.accounts.deletion import close_account
from branchlight.accounts.schemas import User, UserEdit
from branchlight.accounts.service import lock_user
from branchlight.accounts.tasks import purge_account
from branchlight.database import get_current_time
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.edits import apply_edit
from branchlight.errors import ServiceUnavailableError

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_account(user: CurrentUser) -> User:
    return user


@router.patch("")
async def edit_account(edit: UserEdit, user: CurrentUser, session: DatabaseSession) -> User:
    row = await lock_user(session, user_id=user.id)
    apply_edit(row, edit)
    return User.model_validate(row)


@router.post("/consent")
async def record_consent(user: CurrentUser, session: DatabaseSession) -> User:
    """Record that the user agrees to their prompts being sent to the model providers."""
    row = await lock_user(session, user_id=user.id)
    row.consented_at = row.consented_at or get_current_time()
    return User.model_validate(row)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, context: Context, session: DatabaseSession) -> None:
    await close_account(session, user_id=user.id)
    await session.commit()
    # Without Redis, `retry_account_purges` queues the task later.
    with suppress(ServiceUnavailableError):
        await context.services.task_queue.enqueue(purge_account, user_id=str(user.id))
