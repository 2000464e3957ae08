"""The background tasks and their schedule."""

import asyncio
from contextlib import aclosing
from datetime import timedelta

from celery import Celery
from structlog.contextvars import bound_contextvars

from branchlight.accounts.tasks import purge_account, retry_account_purges
from branchlight.attachments.tasks import purge_unused_attachments
from branchlight.auth.tasks import purge_expired_sessions
from branchlight.celery_queue import create_celery
from branchlight.context import ServerContext
from branchlight.conversations.tasks import purge_deleted_conversations
from branchlight.credits.tasks import apply_google_play_refunds
from branchlight.external_services import ExternalServices
from branchlight.feedback.tasks import retry_feedback_mail, send_feedback_mail
from branchlight.imports.tasks import resume_stalled_imports, run_import
from branchlight.replies.tasks import fail_stalled_replies
from branchlight.search.tasks import index_search_documents
from branchlight.settings import Settings
from branchlight.task_queue import Task

# The purge of a large account is one statement.
TASK_DATABASE_TIMEOUT_SECONDS = 600

# A task without an interval runs only when it is queued. The scheduled task that follows it queues
# it again if Redis or a killed worker lost it.
TASK_INTERVALS: dict[Task, timedelta | None] = {
    fail_stalled_replies: timedelta(seconds=10),
    index_search_documents: timedelta(seconds=10),
    purge_deleted_conversations: timedelta(minutes=10),
    purge_unused_attachments: timedelta(minutes=10),
    purge_expired_sessions: timedelta(hours=1),
    apply_google_play_refunds: timedelta(hours=1),
    purge_account: None,
    retry_account_purges: timedelta(minutes=5),
    run_import: None,
    resume_stalled_imports: timedelta(seconds=15),
    send_feedback_mail: None,
    retry_feedback_mail: timedelta(minutes=15),
}


def create_worker(settings: Settings, services: ExternalServices) -> Celery:
    celery = create_celery(settings)
    task_settings = settings.model_copy(
        update={"database_timeout_seconds": TASK_DATABASE_TIMEOUT_SECONDS}
    )
    for task in TASK_INTERVALS:
        _register_task(celery, task, task_settings, services)
    celery.conf.beat_schedule = {
        # Runs that were scheduled while no worker was up expire instead of accumulating.
        task.__name__: {
            "task": task.__name__,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for task, interval in TASK_INTERVALS.items()
        if interval is not None
    }
    return celery


def _register_task(
    celery: Celery, task: Task, settings: Settings, services: ExternalServices
) -> None:
    # Each run has its own event loop, and therefore its own database connections.
    async def run_with_context(arguments: dict[str, str]) -> None:
        async with aclosing(ServerContext(settings, services)) as context:
            await task(context, **arguments)

    @celery.task(name=task.__name__, shared=False)
    def run_task(**arguments: str) -> None:
        with bound_contextvars(task=task.__name__):
            asyncio.run(run_with_context(arguments))
