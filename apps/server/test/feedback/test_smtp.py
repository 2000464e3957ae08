import shutil

import pytest

from branchlight.feedback.mail import MailError
from branchlight.feedback.smtp import MailSettings, SmtpMailSender
from test.support.clients import get_json
from test.support.processes import create_loopback_client, run_process, wait_for_server

pytestmark = pytest.mark.integration


@pytest.fixture
def smtp_port(unused_tcp_port_factory):
    return unused_tcp_port_factory()


@pytest.fixture
async def mailpit_client(smtp_port, unused_tcp_port_factory, tmp_path):
    program = shutil.which("mailpit") or pytest.fail("mailpit is not on PATH")
    http_port = unused_tcp_port_factory()
    options = [
        f"--smtp=127.0.0.1:{smtp_port}",
        f"--listen=127.0.0.1:{http_port}",
        f"--database={tmp_path / 'mailpit.db'}",
        "--smtp-auth-allow-insecure",
        "--smtp-disable-rdns",
        "--disable-version-check",
    ]
    async with (
        run_process(program, *options, environment={"MP_SMTP_AUTH": "mailer:password"}) as process,
        create_loopback_client(http_port) as client,
    ):
        await wait_for_server(process, client, "/readyz")
        yield client


def create_sender(smtp_port, **overrides):
    values = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_port,
        "smtp_security": "none",
        "smtp_username": "mailer",
        "smtp_password": "password",
        "mail_from_address": "hello@example.com",
        "mail_operator_address": "team@example.com",
    }
    return SmtpMailSender(MailSettings(_env_file=None, **values | overrides))


async def test_users_text_arrives_as_the_plain_text_body(mailpit_client, smtp_port):
    body = "Bcc: other@example.com\n\n.\n<b>Grüße</b> 🌿"

    await create_sender(smtp_port).send_to_user(address="ada@example.com", subject="Hi", body=body)

    mail = await get_json(mailpit_client, "/api/v1/message/latest")
    assert (mail["Text"].splitlines(), mail["HTML"], mail["Bcc"]) == (body.splitlines(), "", [])


async def test_operator_copy_goes_to_the_configured_address(mailpit_client, smtp_port):
    await create_sender(smtp_port).send_to_operator(subject="Feedback", body="Hello")

    mail = await get_json(mailpit_client, "/api/v1/message/latest")
    assert [recipient["Address"] for recipient in mail["To"]] == ["team@example.com"]


@pytest.mark.parametrize("overrides", [{"smtp_password": "wrong"}, {"smtp_security": "starttls"}])
async def test_wrong_password_or_missing_tls_is_a_mail_error(mailpit_client, smtp_port, overrides):
    with pytest.raises(MailError):
        await create_sender(smtp_port, **overrides).send_to_operator(subject="Hi", body="Hello")
