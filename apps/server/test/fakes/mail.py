from dataclasses import dataclass

from branchlight.feedback.mail import MailError

OPERATOR_ADDRESS = "operator@example.com"


@dataclass
class SentMail:
    address: str
    subject: str
    body: str


class FakeMailSender:
    def __init__(self):
        self.sent_mails = []
        self.refused_addresses = set()

    async def send_to_user(self, *, address, subject, body):
        if address in self.refused_addresses:
            raise MailError("The address is in refused_addresses")
        self.sent_mails.append(SentMail(address, subject, body))

    async def send_to_operator(self, *, subject, body):
        await self.send_to_user(address=OPERATOR_ADDRESS, subject=subject, body=body)
