from uuid import uuid4

import pytest

from branchlight.feedback.mail import MailError
from branchlight.feedback.service import MAX_FEEDBACK_PER_HOUR
from branchlight.feedback.tasks import retry_feedback_mail
from test.fakes.mail import OPERATOR_ADDRESS
from test.support.clients import get_json
from test.support.conversations import ConversationBuilder


@pytest.fixture
def submission():
    return {"id": str(uuid4()), "text": f"Please add folders. {uuid4()}"}


@pytest.fixture
async def user_address(api_client):
    return (await get_json(api_client, "/me"))["email"]


def list_recipients(services, submission):
    return [
        mail.address for mail in services.mail_sender.sent_mails if submission["text"] in mail.body
    ]


async def test_repeated_feedback_is_mailed_once_to_the_operator_and_the_user(
    api_client, submission, services, run_queued_tasks, user_address
):
    await api_client.post("/feedback", json=submission)
    await api_client.post("/feedback", json=submission)

    await run_queued_tasks()

    assert list_recipients(services, submission) == [OPERATOR_ADDRESS, user_address]


async def test_report_gives_the_operator_the_reply(
    api_client, submission, context, user_id, services, run_queued_tasks
):
    reply = await ConversationBuilder(context, user_id).add_messages("Hello", "An offensive reply")
    await api_client.post("/feedback", json={**submission, "reportedMessageId": str(reply.id)})

    await run_queued_tasks()

    assert "An offensive reply" in services.mail_sender.sent_mails[0].body


async def test_feedback_sent_without_the_queue_is_mailed_later(
    api_client, submission, context, services, run_queued_tasks, user_address
):
    services.task_queue.is_available = False
    (await api_client.post("/feedback", json=submission)).raise_for_status()
    services.task_queue.is_available = True

    await retry_feedback_mail(context)
    await run_queued_tasks()

    assert list_recipients(services, submission) == [OPERATOR_ADDRESS, user_address]


async def test_retry_sends_only_the_mail_that_failed(
    api_client, submission, context, services, run_queued_tasks, user_address
):
    await api_client.post("/feedback", json=submission)
    services.mail_sender.refused_addresses.add(user_address)
    with pytest.raises(MailError):
        await run_queued_tasks()
    services.mail_sender.refused_addresses.clear()

    await retry_feedback_mail(context)
    await run_queued_tasks()

    assert list_recipients(services, submission) == [OPERATOR_ADDRESS, user_address]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2_000, 200), (2_001, 422)])
async def test_feedback_has_at_most_2000_characters(
    api_client, submission, length, expected_status
):
    response = await api_client.post("/feedback", json={**submission, "text": "🌿" * length})

    assert response.status_code == expected_status


async def test_feedback_beyond_the_hourly_limit_is_refused(api_client, submission):
    for _ in range(MAX_FEEDBACK_PER_HOUR):
        await api_client.post("/feedback", json={**submission, "id": str(uuid4())})

    assert (await api_client.post("/feedback", json=submission)).status_code == 429
