from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from redis import Redis

from branchlight.celery_queue import get_redis_key_prefix
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from dev.startup import check_redis
from test.support.catalog import CATALOG_PATH


@contextmanager
def create_temporary_settings(**overrides: Any) -> Iterator[DevSettings]:
    """Yield settings with a new database and Redis key prefix, and remove both afterwards.

    `.env` is ignored. DATABASE_URL and REDIS_URL in the environment choose the servers.
    """
    settings = DevSettings(_env_file=None, **{"catalog_path": CATALOG_PATH, **overrides})
    check_redis(settings.redis_url)
    with create_temporary_database(settings.database_url) as database_url:
        settings.database_url = database_url
        try:
            yield settings
        finally:
            delete_redis_keys(settings)


def delete_redis_keys(settings: DevSettings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{get_redis_key_prefix(settings)}*"):
            redis.delete(key)
