"""Checks PostgreSQL and Redis, and creates and migrates the development database."""

from redis import Redis, RedisError
from sqlalchemy import make_url
from structlog.dev import ConsoleRenderer, plain_traceback

from branchlight.celery_queue import REDIS_TIMEOUT_SECONDS
from branchlight.logs import configure_logging
from branchlight.settings import load_settings
from dev.databases import prepare_database
from dev.settings import DevSettings


def prepare_process(settings: DevSettings) -> None:
    prepare_database(settings.database_url)
    check_redis(settings.redis_url)
    renderer = ConsoleRenderer(colors=False, exception_formatter=plain_traceback)
    configure_logging(renderer, level=settings.log_level)


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot connect to Redis at {make_url(redis_url)} ({error}). "
            "Start it, or set REDIS_URL."
        ) from None


if __name__ == "__main__":
    prepare_process(load_settings(DevSettings))
