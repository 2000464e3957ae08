from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import SecretStr

from branchlight.feedback.mail import MailError
from branchlight.settings import EnvironmentSettings

SMTP_TIMEOUT_SECONDS = 20


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from_address: str
    mail_operator_address: str


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    async def send_to_user(self, *, address: str, subject: str, body: str) -> None:
        await self._send_message(self._create_message(address, subject, body))

    async def send_to_operator(self, *, subject: str, body: str) -> None:
        address = self._settings.mail_operator_address
        await self._send_message(self._create_message(address, subject, body))

    def _create_message(self, address: str, subject: str, body: str) -> EmailMessage:
        from_address = self._settings.mail_from_address
        message = EmailMessage()
        message["From"] = f"Branchlight <{from_address}>"
        message["To"] = address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body)
        return message

    async def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            # The server's reply can quote the recipient's address.
            status = getattr(error, "code", "no status")
            raise MailError(f"{type(error).__name__} ({status})") from None
