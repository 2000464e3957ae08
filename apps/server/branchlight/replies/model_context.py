"""Step 2 of a reply: decide what the model receives. Nothing here reads the database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from branchlight.attachments.model_input import AttachmentPlan, plan_attachments
from branchlight.attachments.models import AttachmentRow
from branchlight.catalog.catalog import Capability, Catalog, Model
from branchlight.catalog.tokens import estimate_token_count
from branchlight.errors import ErrorCode, InvalidRequestError
from branchlight.replies.sources import ContextSources, SourceMessage

MEMORY_HEADING = "The user saved these notes, newest first. Apply them where they are relevant."


class ContextEntry(NamedTuple):
    """A message, with those of its attachments that the model can read."""

    message: SourceMessage
    files: Sequence[AttachmentPlan]
    token_count: int


@dataclass(frozen=True, kw_only=True)
class ModelContext:
    system_text: str = ""
    # The first and the last entry are from the user.
    entries: Sequence[ContextEntry]
    token_count: int
    trimmed_entries: Sequence[ContextEntry] = ()
    trimmed_attachments: Sequence[AttachmentRow] = ()

    @property
    def trimmed_message_count(self) -> int:
        return sum(entry.message.message_id is not None for entry in self.trimmed_entries)


def build_context(sources: ContextSources, *, catalog: Catalog, model: Model) -> ModelContext:
    """Return the persona, the memory, the prompt and as much recent history as `model` accepts."""
    if Capability.IMAGE in model.capabilities:
        return _build_image_context(sources.prompt)

    messages = [*sources.history, sources.prompt]
    attachments = [attachment for message in messages for attachment in message.attachments]
    plans = plan_attachments(attachments[::-1], catalog=catalog, model=model)
    for attachment in sources.prompt.attachments:
        if refusal_reason := plans[attachment.id].refusal_reason:
            raise InvalidRequestError(ErrorCode.ATTACHMENT_UNSUPPORTED, refusal_reason)

    history = [_create_entry(message, plans) for message in sources.history]
    entries = [entry for entry in history if entry.files or entry.message.text.strip()]
    entries.append(_create_entry(sources.prompt, plans))

    system_text = _format_system_text(sources)
    system_token_count = estimate_text_tokens(system_text)
    first_index = _find_first_entry(entries, model.max_input_tokens - system_token_count)
    sent_entries = entries[first_index:]
    sent_attachments = {file.attachment for entry in sent_entries for file in entry.files}
    return ModelContext(
        system_text=system_text,
        entries=sent_entries,
        token_count=system_token_count + sum(entry.token_count for entry in sent_entries),
        trimmed_entries=entries[:first_index],
        trimmed_attachments=[item for item in attachments if item not in sent_attachments],
    )


def estimate_text_tokens(text: str) -> int:
    return estimate_token_count(len(text.encode()))


def _build_image_context(prompt: SourceMessage) -> ModelContext:
    """An image model receives the prompt's text and nothing else."""
    if prompt.attachments:
        raise InvalidRequestError(
            ErrorCode.ATTACHMENT_UNSUPPORTED,
            "Images are made from a description only. Remove the attachments to continue.",
        )
    entry = _create_entry(prompt, {})
    return ModelContext(entries=[entry], token_count=entry.token_count)


def _create_entry(message: SourceMessage, plans: Mapping[UUID, AttachmentPlan]) -> ContextEntry:
    files = []
    token_count = estimate_text_tokens(message.text)
    for attachment in message.attachments:
        plan = plans[attachment.id]
        if plan.refusal_reason is None:
            files.append(plan)
            token_count += plan.token_count
    return ContextEntry(message, files, token_count)


def _format_system_text(sources: ContextSources) -> str:
    sections = []
    if sources.persona is not None:
        sections.append(sources.persona.instructions)
    if sources.memory_items:
        memory_lines = [f"- {item.text}" for item in sources.memory_items]
        sections.append("\n".join([MEMORY_HEADING, *memory_lines]))
    return "\n\n".join(sections)


def _find_first_entry(entries: Sequence[ContextEntry], token_budget: int) -> int:
    """Return the index of the oldest user entry from which the rest fits in `token_budget`."""
    token_count = sum(entry.token_count for entry in entries)
    for index, entry in enumerate(entries):
        if token_count <= token_budget and entry.message.role == "user":
            return index
        token_count -= entry.token_count
    raise InvalidRequestError(
        ErrorCode.CONTEXT_TOO_LONG,
        f"The prompt has about {entries[-1].token_count} tokens; the model accepts {token_budget}.",
    )
