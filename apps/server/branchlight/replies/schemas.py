from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from branchlight.schemas import Schema

MAX_PROMPT_LENGTH = 200_000
MAX_ATTACHMENT_COUNT = 5
MAX_COMPARED_MODELS = 4


class DraftPrompt(Schema):
    content: str = Field(max_length=MAX_PROMPT_LENGTH)
    attachment_ids: list[UUID] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)


class NewPrompt(DraftPrompt):
    id: UUID

    @model_validator(mode="after")
    def _check_not_empty(self) -> Self:
        if not self.content.strip() and not self.attachment_ids:
            raise ValueError("content must not be blank unless attachmentIds has an item")
        return self


class NewConversation(Schema):
    """The settings of a conversation that may not exist yet. An existing one keeps its own."""

    persona_id: UUID | None = None
    memory_enabled: bool = True


class NewReply(Schema):
    id: UUID
    model_id: str | None = Field(default=None, description="Null is Auto.")


class PromptRequest(Schema):
    """A prompt and its position in a conversation."""

    conversation_id: UUID
    parent_id: UUID | None = None
    prompt: DraftPrompt | None = Field(
        default=None, description="If null, `parentId` is a stored prompt to answer again."
    )
    generates_image: bool = False
    new_conversation: NewConversation | None = None


class SendRequest(PromptRequest):
    prompt: NewPrompt | None = None
    replies: list[NewReply] = Field(
        min_length=1, max_length=MAX_COMPARED_MODELS, description="Two or more are a comparison."
    )
    starts_branch: bool = False
    is_blind: bool = Field(default=False, description="Names no compared model until Keep.")

    @property
    def message_ids(self) -> list[UUID]:
        prompt_ids = [self.prompt.id] if self.prompt else []
        return prompt_ids + [reply.id for reply in self.replies]

    @model_validator(mode="after")
    def _check_distinct_ids(self) -> Self:
        if len(set(self.message_ids)) < len(self.message_ids):
            raise ValueError("the ids of prompt and replies must be distinct")
        return self


class RetryRequest(Schema):
    attempt_id: UUID
    model_id: str | None = Field(
        default=None, description="Null is Auto. If omitted, the reply keeps its model."
    )


class EstimateRequest(PromptRequest):
    model_ids: list[str | None] = Field(min_length=1, max_length=MAX_COMPARED_MODELS)


class ModelCostEstimate(Schema):
    model_id: str
    is_key_paid: bool
    estimated_credits: int


class CostEstimate(Schema):
    items: list[ModelCostEstimate]
    estimated_credits: int = Field(description="The charge for replies of typical length.")
    minimum_credits: int = Field(description="The balance below which the request is refused.")
    is_affordable: bool


class ContextPreviewRequest(PromptRequest):
    model_id: str | None = Field(default=None, description="Null is Auto.")


class ContextPersona(Schema):
    id: UUID
    name: str
    instructions: str


class ContextMemoryItem(Schema):
    id: UUID
    text: str


class ContextMessage(Schema):
    message_id: UUID | None = Field(description="Null for the draft and for merge instructions.")
    role: Literal["user", "assistant"]
    preview: str
    token_count: int
    is_trimmed: bool


class ContextFile(Schema):
    attachment_id: UUID
    file_name: str
    token_count: int
    is_trimmed: bool


class ContextPreview(Schema):
    """What the model would receive for a prompt, oldest first."""

    model_id: str
    model_label: str
    persona: ContextPersona | None
    memory_items: list[ContextMemoryItem]
    messages: list[ContextMessage]
    files: list[ContextFile]
    token_count: int
    max_input_tokens: int
    trimmed_message_count: int
