from dataclasses import dataclass

from branchlight.attachments.storage import AttachmentStorage
from branchlight.auth.identity import AppleTokenClient, IdentityVerifier
from branchlight.credits.purchase_verifier import PurchaseVerifier
from branchlight.feedback.mail import MailSender
from branchlight.providers.gateway import ModelGateway
from branchlight.task_queue import TaskQueue


@dataclass(frozen=True, kw_only=True)
class ExternalServices:
    """Everything outside this server except PostgreSQL. An entry point supplies each one."""

    identity_verifier: IdentityVerifier
    apple_token_client: AppleTokenClient
    purchase_verifier: PurchaseVerifier
    mail_sender: MailSender
    model_gateway: ModelGateway
    attachment_storage: AttachmentStorage
    task_queue: TaskQueue
