"""The task queue on Celery and Redis."""

import asyncio
import ssl

import structlog
from celery import Celery
from celery.signals import setup_logging
from kombu.exceptions import OperationalError
from sqlalchemy import make_url

from branchlight.errors import ErrorCode, ServiceUnavailableError
from branchlight.settings import Settings
from branchlight.task_queue import Task

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 3


def get_redis_key_prefix(settings: Settings) -> str:
    """Return a prefix for each database, so servers that share Redis keep their tasks apart."""
    return f"{make_url(settings.database_url).database}:"


def _keep_logging_configuration(**_arguments: object) -> None:
    """Without a receiver of `setup_logging`, Celery sets the root logger's level to WARNING."""


def create_celery(settings: Settings) -> Celery:
    setup_logging.connect(_keep_logging_configuration)
    celery = Celery("branchlight", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": get_redis_key_prefix(settings),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A task whose worker dies is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # The in-memory scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    if settings.redis_url.startswith("rediss:"):
        # By default, Celery does not verify the certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A request fails at once, whereas a worker waits for Redis to return.
        self._celery.conf.broker_transport_options["max_retries"] = 0

    async def enqueue(self, task: Task, **arguments: str) -> None:
        try:
            await asyncio.to_thread(
                self._celery.send_task,
                task.__name__,
                kwargs=arguments,
                # One retry replaces a pooled connection that has been closed.
                retry_policy={"max_retries": 1},
            )
        except OperationalError as error:
            logger.error("task_queue_unavailable", task=task.__name__, reason=str(error))
            raise ServiceUnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, "The task queue (Redis) is unavailable."
            ) from error
