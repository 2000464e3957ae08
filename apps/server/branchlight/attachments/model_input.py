"""Decides in which form a model receives each attachment, and loads it in that form."""

from collections.abc import Iterable
from dataclasses import dataclass
from html import escape
from uuid import UUID

from branchlight.attachments.models import AttachmentKind, AttachmentRow
from branchlight.attachments.parsing.parsed_file import PDF_MIME
from branchlight.attachments.storage import AttachmentStorage, read_bytes
from branchlight.catalog.catalog import Capability, Catalog, Model, Provider, WireProtocol
from branchlight.catalog.tokens import estimate_token_count
from branchlight.providers.gateway import AudioPart, ImagePart, Part, PdfPart, TextPart

PIXELS_PER_TOKEN = 28 * 28
TOKENS_PER_AUDIO_SECOND = 32
# Providers send a picture of each PDF page to the model, in addition to its text.
TOKENS_PER_PDF_PAGE = 1_600

_IMAGE_KINDS = (AttachmentKind.IMAGE, AttachmentKind.GENERATED_IMAGE)
_CHAT_COMPLETIONS_AUDIO_MIMES = ("audio/mpeg", "audio/wav")


@dataclass(frozen=True)
class AttachmentPlan:
    attachment: AttachmentRow
    token_count: int = 0
    is_sent_as_text: bool = False
    refusal_reason: str | None = None
    """Why the model cannot read the attachment, in the user's words."""


def get_required_capabilities(attachments: Iterable[AttachmentRow]) -> frozenset[Capability]:
    return frozenset(
        Capability.AUDIO if attachment.kind is AttachmentKind.AUDIO else Capability.VISION
        for attachment in attachments
        if attachment.text_size_bytes is None
    )


def estimate_attachment_tokens(attachments: Iterable[AttachmentRow]) -> int:
    """Estimate the tokens of `attachments` for a model that takes each in its own format."""
    return sum(_estimate_native_tokens(attachment) for attachment in attachments)


def plan_attachments(
    attachments: Iterable[AttachmentRow], *, catalog: Catalog, model: Model
) -> dict[UUID, AttachmentPlan]:
    """Plan one request. Earlier items in `attachments` have the first claim on its limits."""
    budget = _RequestBudget(model, catalog.providers[model.provider])
    return {attachment.id: budget.plan_attachment(attachment) for attachment in attachments}


async def load_part(storage: AttachmentStorage, plan: AttachmentPlan) -> Part:
    attachment = plan.attachment
    if plan.is_sent_as_text:
        text = (await read_bytes(storage, attachment.text_storage_key)).decode()
        return TextPart(f'<file name="{escape(attachment.file_name)}">\n{text}\n</file>')
    data = await read_bytes(storage, attachment.storage_key)
    if attachment.kind in _IMAGE_KINDS:
        return ImagePart(attachment.mime, data)
    if attachment.kind is AttachmentKind.AUDIO:
        return AudioPart(attachment.mime, data)
    return PdfPart(attachment.file_name, data)


class _RequestBudget:
    """What is left of a model's and its provider's limits for one request."""

    def __init__(self, model: Model, provider: Provider) -> None:
        self._model = model
        self._protocol = provider.protocol
        self._token_count = model.max_input_tokens
        self._byte_count = provider.max_attachment_bytes
        self._image_count = provider.max_image_count
        self._page_count = provider.max_pdf_pages

    def plan_attachment(self, attachment: AttachmentRow) -> AttachmentPlan:
        """Prefer the attachment's own format, then its text."""
        problem = self._find_format_problem(attachment)
        if problem is None and self._has_room(attachment):
            token_count = _estimate_native_tokens(attachment)
            self._token_count -= token_count
            self._byte_count -= attachment.size_bytes
            self._image_count -= attachment.kind in _IMAGE_KINDS
            self._page_count -= attachment.page_count or 0
            return AttachmentPlan(attachment, token_count)
        if attachment.text_size_bytes is None:
            return self._refuse_attachment(attachment, problem or "it is too large for this model")
        token_count = estimate_token_count(attachment.text_size_bytes)
        if token_count > self._token_count:
            return self._refuse_attachment(attachment, "it is too long for this model")
        self._token_count -= token_count
        return AttachmentPlan(attachment, token_count, is_sent_as_text=True)

    def _find_format_problem(self, attachment: AttachmentRow) -> str | None:
        has_vision = Capability.VISION in self._model.capabilities
        if attachment.kind in _IMAGE_KINDS:
            return None if has_vision else "this model doesn’t take images"
        if attachment.kind is AttachmentKind.FILE:
            is_native = has_vision and attachment.mime == PDF_MIME
            return None if is_native else "its pages are scans, and this model reads only text"
        if Capability.AUDIO not in self._model.capabilities:
            return "this model doesn’t take audio"
        if (
            self._protocol is WireProtocol.CHAT_COMPLETIONS
            and attachment.mime not in _CHAT_COMPLETIONS_AUDIO_MIMES
        ):
            return "this model takes only MP3 and WAV audio"
        return None

    def _has_room(self, attachment: AttachmentRow) -> bool:
        return (
            _estimate_native_tokens(attachment) <= self._token_count
            and attachment.size_bytes <= self._byte_count
            and (attachment.page_count or 0) <= self._page_count
            and (attachment.kind not in _IMAGE_KINDS or self._image_count > 0)
        )

    def _refuse_attachment(self, attachment: AttachmentRow, problem: str) -> AttachmentPlan:
        reason = f"{self._model.label} can’t read “{attachment.file_name}”: {problem}."
        return AttachmentPlan(attachment, refusal_reason=reason)


def _estimate_native_tokens(attachment: AttachmentRow) -> int:
    pixel_count = (attachment.width or 0) * (attachment.height or 0)
    return (
        estimate_token_count(attachment.text_size_bytes or 0)
        + (pixel_count + PIXELS_PER_TOKEN - 1) // PIXELS_PER_TOKEN
        + (attachment.page_count or 0) * TOKENS_PER_PDF_PAGE
        + (attachment.duration_seconds or 0) * TOKENS_PER_AUDIO_SECOND
    )
