import pytest

from branchlight.app import create_app
from branchlight.auth.tasks import purge_expired_sessions
from branchlight.celery_queue import CeleryTaskQueue
from branchlight.errors import ServiceUnavailableError
from dev.databases import prepare_database
from dev.startup import check_redis
from test.support.clients import create_client


@pytest.mark.parametrize("path", ["/health", "/conversations"])
async def test_request_without_postgresql_gets_a_503(settings, services, closed_port, path):
    settings.database_url = f"postgresql://127.0.0.1:{closed_port}/branchlight"

    async with create_client(create_app(settings, services)) as client:
        response = await client.get(path, headers={"Authorization": "Bearer token"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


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
