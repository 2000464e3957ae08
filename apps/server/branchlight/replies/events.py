"""The server-sent events of the stream routes."""

from typing import ClassVar
from uuid import UUID

from pydantic import Field

from branchlight.comparisons.schemas import CompareGroup
from branchlight.conversations.schemas import Branch, Conversation, Message
from branchlight.errors import ErrorCode
from branchlight.schemas import Schema, UncheckedSchema


class StartEvent(Schema):
    """Event `start`: what a POST request stored. It precedes every other event."""

    name: ClassVar[str] = "start"
    conversation: Conversation
    messages: list[Message]
    branches: list[Branch] = Field(description="The branches that `messages` start.")
    compare_group: CompareGroup | None


class ReasoningEvent(Schema):
    """Event `reasoning`: the model is reasoning. Sent at most once, before the first token."""

    name: ClassVar[str] = "reasoning"
    message_id: UUID


class TokenEvent(UncheckedSchema):
    """Event `token`: text to append to a reply."""

    name: ClassVar[str] = "token"
    message_id: UUID
    model_id: str | None
    text: str


class DoneEvent(Schema):
    """Event `done`: a reply is complete or cancelled. Its content replaces the streamed text."""

    name: ClassVar[str] = "done"
    message_id: UUID
    message: Message


class ErrorEvent(Schema):
    """Event `error`: a reply has failed or was deleted."""

    name: ClassVar[str] = "error"
    message_id: UUID
    code: ErrorCode
    message: str
    reply: Message | None


ReplyEvent = StartEvent | ReasoningEvent | TokenEvent | DoneEvent | ErrorEvent
