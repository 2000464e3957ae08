"""Starts background work, and observes its results."""

from sqlalchemy import func, select

from branchlight.feedback.models import FeedbackRow
from test.support.accounts import create_record
from test.support.waiting import wait_until


def start_recovery_worker(cluster, *recovery_tasks):
    """Start a worker with a short interval for `recovery_tasks`, and a short heartbeat expiry."""
    return cluster.start_worker(dict.fromkeys(recovery_tasks, 2), reply_heartbeat_expiry_seconds=2)


async def count_rows(context, row_class, *conditions):
    async with context.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(row_class).where(*conditions))


async def wait_until_no_rows(context, row_class, *conditions):
    async def has_no_rows():
        return await count_rows(context, row_class, *conditions) == 0

    return await wait_until(has_no_rows)


async def send_feedback(client):
    """Make a request that queues a task."""
    await create_record(client, "/feedback", text="Some feedback")


async def wait_for_feedback_mail(context):
    return await wait_until_no_rows(context, FeedbackRow, FeedbackRow.is_receipt_pending)
