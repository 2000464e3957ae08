from typing import Protocol


class MailError(Exception):
    """The mail server refused a message or did not answer."""


class MailSender(Protocol):
    """Sends plain-text mail. Both methods raise `MailError`."""

    async def send_to_user(self, *, address: str, subject: str, body: str) -> None: ...

    async def send_to_operator(self, *, subject: str, body: str) -> None: ...
