import pytest

from branchlight.auth.tasks import purge_expired_sessions
from branchlight.celery_queue import CeleryTaskQueue
from branchlight.errors import ServiceUnavailableError
from dev.databases import prepare_database
from dev.startup import check_redis


async def test_queueing_without_redis_is_a_service_error(settings, closed_port):
    settings.redis_url = f"redis://127.0.0.1:{closed_port}"

    with pytest.raises(ServiceUnavailableError, match="Redis"):
        await CeleryTaskQueue(settings).enqueue(purge_expired_sessions)


@pytest.mark.parametrize(
    ("check", "scheme", "name"),
    [(prepare_database, "postgresql", "PostgreSQL"), (check_redis, "redis", "Redis")],
)
def test_missing_prerequisite_is_one_line_with_its_address(closed_port, check, scheme, name):
    with pytest.raises(SystemExit) as exit_info:
        check(f"{scheme}://user:secret@127.0.0.1:{closed_port}/0")

    [line] = str(exit_info.value).splitlines()
    assert line.startswith(
        f"Cannot connect to {name} at {scheme}://user:***@127.0.0.1:{closed_port}"
    )
