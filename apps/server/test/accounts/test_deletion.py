import pytest
from sqlalchemy import func, select, update

from branchlight.accounts.deletion import REVOCATION_RETRY_PERIOD
from branchlight.accounts.models import UserRow
from branchlight.accounts.service import lock_user
from branchlight.accounts.tasks import purge_account, retry_account_purges
from branchlight.database import Base
from branchlight.errors import UnauthorizedError
from branchlight.feedback.models import FeedbackRow
from test.support.accounts import populate_account
from test.support.clients import get_json, sign_in
from test.support.settings import create_temporary_settings


async def is_user_stored(session, user_id):
    return await session.scalar(select(UserRow.id).filter_by(id=user_id)) is not None


async def list_tables_with_rows(session):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if await session.scalar(select(func.count()).select_from(table))
    }


class TestOnEmptyDatabase:
    @pytest.fixture
    def base_settings(self):
        with create_temporary_settings() as settings:
            yield settings

    async def test_purge_empties_every_table_except_feedback(
        self, api_client, session, run_queued_tasks
    ):
        await populate_account(api_client)
        await run_queued_tasks()
        assert await list_tables_with_rows(session) == set(Base.metadata.tables)

        await api_client.delete("/me")
        await run_queued_tasks()

        assert await list_tables_with_rows(session) == {"feedback"}


async def test_purge_removes_every_file(api_client, services, run_queued_tasks):
    await populate_account(api_client)

    await api_client.delete("/me")
    await run_queued_tasks()

    assert services.attachment_storage.objects == {}


async def test_feedback_stays_without_its_user(api_client, session, run_queued_tasks):
    record_ids = await populate_account(api_client, text="Please add folders.")

    await api_client.delete("/me")
    await run_queued_tasks()

    feedback = await session.get_one(FeedbackRow, record_ids["feedbackId"])
    assert (feedback.text, feedback.user_id) == ("Please add folders.", None)


async def test_deletion_ends_the_sessions_of_every_device(api_client, other_api_client):
    await sign_in(other_api_client, name=(await get_json(api_client, "/me"))["displayName"])

    await api_client.delete("/me")

    assert (await other_api_client.get("/me")).status_code == 401


async def test_deletion_stops_a_running_reply(api_client, chat, fake_gateway):
    fake_gateway.pause_after(1)
    running_request = await chat.start_prompt()

    await api_client.delete("/me")
    await running_request.task

    assert fake_gateway.calls[0].is_closed


async def test_signing_in_before_the_purge_starts_a_new_account(api_client, run_queued_tasks):
    old_user = await get_json(api_client, "/me")
    await api_client.delete("/me")

    await sign_in(api_client, name=old_user["displayName"])
    await run_queued_tasks()

    assert (await get_json(api_client, "/me"))["id"] != old_user["id"]


async def test_request_that_locks_the_user_after_the_purge_is_unauthorized(
    api_client, session, user_id, run_queued_tasks
):
    await api_client.delete("/me")
    await run_queued_tasks()

    with pytest.raises(UnauthorizedError):
        await lock_user(session, user_id=user_id)


async def test_purge_ignores_an_open_account(context, session, user_id):
    await purge_account(context, user_id=str(user_id))

    assert await is_user_stored(session, user_id)


async def test_account_deleted_without_the_queue_is_purged_later(
    api_client, context, session, user_id, run_queued_tasks
):
    context.services.task_queue.is_available = False
    (await api_client.delete("/me")).raise_for_status()
    context.services.task_queue.is_available = True

    await retry_account_purges(context)
    await run_queued_tasks()

    assert not await is_user_stored(session, user_id)


@pytest.fixture
async def closed_apple_user_id(anonymous_client):
    user = await sign_in(anonymous_client, provider="apple", authorizationCode="code")
    await anonymous_client.delete("/me")
    return user["id"]


async def test_repeated_purge_revokes_the_apple_token_once(context, closed_apple_user_id):
    await purge_account(context, user_id=closed_apple_user_id)
    await purge_account(context, user_id=closed_apple_user_id)

    assert context.services.apple_token_client.revoked_tokens == ["refresh-token-for-code"]


async def test_failed_revocation_postpones_the_purge(context, session, closed_apple_user_id):
    context.services.apple_token_client.is_available = False

    await purge_account(context, user_id=closed_apple_user_id)

    assert await is_user_stored(session, closed_apple_user_id)


async def test_purge_proceeds_when_revocation_keeps_failing(context, session, closed_apple_user_id):
    context.services.apple_token_client.is_available = False
    await session.execute(
        update(UserRow)
        .filter_by(id=closed_apple_user_id)
        .values(deleted_at=UserRow.deleted_at - REVOCATION_RETRY_PERIOD)
    )
    await session.commit()

    await purge_account(context, user_id=closed_apple_user_id)

    assert not await is_user_stored(session, closed_apple_user_id)
