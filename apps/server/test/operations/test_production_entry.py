"""Runs the production API and worker as processes. Each outside service is a loopback server."""

import json
import sys

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import select

from branchlight.accounts.models import UserRow
from branchlight.production import ProductionSettings
from branchlight.settings import load_settings
from test.support.app_store import TransactionSigner
from test.support.chat import create_id
from test.support.clients import sign_in
from test.support.credits import submit_receipt
from test.support.google_play import LoopbackGooglePlay
from test.support.processes import create_loopback_client, run_process, wait_for_server
from test.support.sign_in_platforms import LoopbackSignInPlatforms, create_id_token
from test.support.waiting import wait_until

APP_ID = "com.example.branchlight"


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
async def environment(base_settings, directory, closed_port):
    platforms = LoopbackSignInPlatforms()
    google_play = LoopbackGooglePlay(APP_ID)
    async with platforms.server, google_play.server:
        (directory / "root.cer").write_bytes(TransactionSigner().root_certificate)
        google_play.write_service_account(directory / "publisher.json")
        values = platforms.create_settings(directory).model_dump() | {
            "database_url": base_settings.database_url,
            "redis_url": base_settings.redis_url,
            "log_level": "INFO",
            "provider_key_master_keys": Fernet.generate_key().decode(),
            "attachment_directory": directory,
            "apple_bundle_id": APP_ID,
            "apple_app_id": 1,
            "apple_root_certificate_path": directory / "root.cer",
            "google_play_package_name": APP_ID,
            "google_play_service_account_path": directory / "publisher.json",
            "google_play_base_url": google_play.base_url,
            "smtp_host": "127.0.0.1",
            "smtp_port": closed_port,
            "mail_from_address": "hello@example.com",
            "mail_operator_address": "team@example.com",
        }
        yield {
            name.upper(): ",".join(value) if isinstance(value, list) else str(value)
            for name, value in values.items()
        }


@pytest.fixture(scope="module")
async def api_port(environment, directory, unused_tcp_port_factory):
    port = unused_tcp_port_factory()
    command = [sys.executable, "-m", "uvicorn", "branchlight.main:app", f"--port={port}"]
    with (directory / "api.log").open("w") as log:
        async with (
            run_process(*command, environment=environment, stdout=log, stderr=log) as process,
            create_loopback_client(port) as client,
        ):
            await wait_for_server(process, client, "/health")
            yield port


@pytest.fixture
async def client(api_port):
    async with create_loopback_client(api_port) as client:
        await sign_in(client, idToken=create_id_token("google", sub=create_id()))
        yield client


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize("id_token", ["any", "user:ada"])
async def test_development_token_is_refused(client, provider, id_token):
    response = await client.post("/auth/signin", json={"provider": provider, "idToken": id_token})

    assert (response.status_code, response.json()["code"]) == (401, "sign_in_failed")


@pytest.mark.parametrize("store", ["apple", "google"])
async def test_development_receipt_is_refused(client, store):
    assert (await submit_receipt(client, store=store)).json()["code"] == "purchase_refused"


async def test_unsigned_app_store_notification_is_refused(client):
    response = await client.post("/credits/app-store-notifications", json={"signedPayload": "a"})

    assert response.status_code == 422


async def test_seeding_route_does_not_exist(client):
    assert (await client.post("/dev/seed", json={})).status_code == 404


async def read_log_after(response, directory):
    log_path = directory / "api.log"
    await wait_until(lambda: response.headers["X-Request-Id"] in log_path.read_text())
    return log_path.read_text()


async def test_log_is_json_with_the_id_of_each_request(client, directory):
    response = await client.get("/me")

    entries = map(json.loads, (await read_log_after(response, directory)).splitlines())

    [entry] = (
        item for item in entries if item.get("request_id") == response.headers["X-Request-Id"]
    )
    assert (entry["path"], entry["status"], entry["user_id"]) == ("/me", 200, response.json()["id"])


async def test_log_has_no_query_text_or_session_token(client, directory):
    response = await client.get("/conversations", params={"query": "confidential"})

    log = await read_log_after(response, directory)

    assert "confidential" not in log
    assert client.headers["Authorization"].removeprefix("Bearer ") not in log


async def test_worker_runs_a_task_that_the_api_queued(client, environment, session):
    user_id = (await client.get("/me")).json()["id"]
    await client.delete("/me")

    async def is_user_purged():
        return await session.scalar(select(UserRow.id).filter_by(id=user_id)) is None

    command = [sys.executable, "-m", "celery", "--app=branchlight.worker", "worker", "--pool=solo"]
    async with run_process(*command, environment=environment):
        assert await wait_until(is_user_purged)


def test_error_names_every_missing_setting(monkeypatch):
    fields = ProductionSettings.model_fields
    required_names = {name.upper() for name, field in fields.items() if field.is_required()}
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)
    for name in required_names:
        monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    reported_names = {line.split(":")[0].strip() for line in str(exit_info.value).splitlines()[1:]}
    assert (
        reported_names
        == required_names
        >= {"DATABASE_URL", "PROVIDER_KEY_MASTER_KEYS", "SMTP_HOST"}
    )


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "PROVIDER_KEY_MASTER_KEYS"])
def test_error_names_an_invalid_setting_without_its_value(environment, monkeypatch, name):
    for variable, value in (environment | {name: "mistyped-secret"}).items():
        monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(ProductionSettings)

    assert "mistyped-secret" not in str(exit_info.value)
