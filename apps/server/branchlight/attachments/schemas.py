from typing import Literal
from uuid import UUID

from branchlight.attachments.models import AttachmentKind
from branchlight.schemas import Schema


class Attachment(Schema):
    id: UUID
    message_id: UUID | None
    kind: AttachmentKind
    mime: str
    file_name: str
    size_bytes: int
    # The other states exist only on the device.
    upload_state: Literal["stored"] = "stored"
    width: int | None
    height: int | None
    page_count: int | None
