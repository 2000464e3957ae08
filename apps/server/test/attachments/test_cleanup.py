from uuid import UUID

import pytest
from sqlalchemy import update

from branchlight.attachments.limits import UNSENT_UPLOAD_LIFETIME
from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.service import get_owned_attachments, link_attachments
from branchlight.attachments.storage import StorageError
from branchlight.attachments.tasks import purge_unused_attachments
from test.support.attachments import upload_file
from test.support.conversations import ConversationBuilder


@pytest.fixture
async def attachment_id(api_client):
    return UUID((await upload_file(api_client, "notes.txt", b"Notes"))["id"])


@pytest.fixture
async def conversation(context, user_id):
    """A conversation whose prompts `original` and `edited` each have a deletable branch."""
    conversation = ConversationBuilder(context, user_id)
    await conversation.add_messages("question", "answer", "main")
    await conversation.add_messages("original", parent="answer")
    await conversation.add_messages("edited", parent="answer")
    return conversation


@pytest.fixture
def link_upload(context, user_id, conversation, attachment_id):
    async def link_to_message(content):
        async with context.session_factory.begin() as session:
            rows = await get_owned_attachments(
                session, user_id=user_id, attachment_ids=[attachment_id]
            )
            message_id = conversation.messages[content].id
            [row] = await link_attachments(session, attachments=rows, message_id=message_id)
        return row.id

    return link_to_message


async def expire_upload(session, attachment_id):
    created_at = AttachmentRow.created_at - UNSENT_UPLOAD_LIFETIME
    await session.execute(
        update(AttachmentRow).filter_by(id=attachment_id).values(created_at=created_at)
    )
    await session.commit()


async def download_bytes(client, attachment_id):
    return (await client.get(f"/attachments/{attachment_id}")).raise_for_status().content


async def test_recent_upload_is_kept(api_client, context, attachment_id):
    await purge_unused_attachments(context)

    assert await download_bytes(api_client, attachment_id) == b"Notes"


async def test_abandoned_upload_is_deleted(context, services, session, attachment_id):
    await expire_upload(session, attachment_id)

    await purge_unused_attachments(context)

    assert not services.attachment_storage.objects
    assert await session.get(AttachmentRow, attachment_id) is None


async def test_old_file_of_a_message_is_kept(api_client, context, session, link_upload):
    attachment_id = await link_upload("original")
    await expire_upload(session, attachment_id)

    await purge_unused_attachments(context)

    assert await download_bytes(api_client, attachment_id) == b"Notes"


async def test_file_of_a_deleted_message_is_hidden_at_once(api_client, conversation, link_upload):
    attachment_id = await link_upload("original")

    await api_client.delete(conversation.get_branch_path("original"))

    assert (await api_client.get(f"/attachments/{attachment_id}")).status_code == 404


async def test_shared_file_outlives_one_message(api_client, context, conversation, link_upload):
    await link_upload("original")
    copy_id = await link_upload("edited")
    await api_client.delete(conversation.get_branch_path("original"))

    await purge_unused_attachments(context)

    assert await download_bytes(api_client, copy_id) == b"Notes"


async def test_shared_file_is_deleted_with_its_last_message(
    api_client, context, services, conversation, link_upload
):
    await link_upload("original")
    await link_upload("edited")
    await api_client.delete(conversation.get_branch_path("original"))
    await api_client.delete(conversation.get_branch_path("edited"))

    await purge_unused_attachments(context)

    assert not services.attachment_storage.objects


async def test_purge_resumes_after_a_storage_outage(context, services, session, attachment_id):
    await expire_upload(session, attachment_id)
    services.attachment_storage.is_available = False
    with pytest.raises(StorageError):
        await purge_unused_attachments(context)
    services.attachment_storage.is_available = True

    await purge_unused_attachments(context)

    assert not services.attachment_storage.objects
