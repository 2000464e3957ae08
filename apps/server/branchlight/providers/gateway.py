"""The interface through which the server calls every model provider.

The classes with an instance for each message or token are not frozen, which halves their cost.
"""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol

MAX_TOKEN_COUNT = 100_000_000


@dataclass(slots=True)
class TextPart:
    text: str


@dataclass(frozen=True, slots=True)
class ImagePart:
    mime: str
    data: bytes


@dataclass(frozen=True, slots=True)
class PdfPart:
    file_name: str
    data: bytes


@dataclass(frozen=True, slots=True)
class AudioPart:
    mime: str
    data: bytes


Part = TextPart | ImagePart | PdfPart | AudioPart


@dataclass(slots=True)
class Turn:
    role: Literal["user", "assistant"]
    parts: Sequence[Part]
    """Never empty. An assistant turn holds only `TextPart` items."""

    @property
    def text(self) -> str:
        return "\n\n".join(part.text for part in self.parts if isinstance(part, TextPart))

    @property
    def has_files(self) -> bool:
        return not all(isinstance(part, TextPart) for part in self.parts)


@dataclass(frozen=True, slots=True, kw_only=True)
class ChatRequest:
    model_id: str
    turns: Sequence[Turn]
    """Starts and ends with a user turn."""
    max_output_tokens: int
    """Covers reasoning tokens and visible tokens together."""
    system_text: str | None = None


@dataclass(slots=True)
class TextDelta:
    text: str


@dataclass(slots=True)
class ReasoningDelta:
    """A fragment of a reasoning summary: proof of progress, not part of the reply."""

    text: str


@dataclass(frozen=True, slots=True)
class Usage:
    """The provider's final token counts. `tokens_out` includes reasoning tokens."""

    tokens_in: int
    tokens_out: int

    def __post_init__(self) -> None:
        """Reject malformed counts, which would otherwise reach the credit ledger."""
        for count in (self.tokens_in, self.tokens_out):
            if not (isinstance(count, int) and 0 <= count <= MAX_TOKEN_COUNT):
                raise ValueError(f"token count {count!r} is not in 0..{MAX_TOKEN_COUNT}")


@dataclass(frozen=True, slots=True)
class Finish:
    reason: Literal["stop", "length", "refusal"]


GatewayEvent = TextDelta | ReasoningDelta | Usage | Finish


class FailureKind(StrEnum):
    INVALID_KEY = "invalid_key"
    QUOTA_EXHAUSTED = "quota_exhausted"
    BUSY = "busy"
    """A rate limit or an overload; the same request can succeed later."""
    CONTEXT_OVERFLOW = "context_overflow"
    REFUSED = "refused"
    """The provider's safety system rejected the request before any output."""
    PROVIDER_ERROR = "provider_error"
    """Any other status, a connection failure, or a malformed or truncated response."""


class GatewayError(Exception):
    """A failed provider call. The message contains no key or prompt text, so it can be logged."""

    def __init__(self, kind: FailureKind, detail: str) -> None:
        super().__init__(f"{kind}: {detail}")
        self.kind = kind


class ModelGateway(Protocol):
    """Every call raises only `GatewayError`, and leaves the read timeout to the caller.

    `key=None` selects the operator's key.
    """

    def has_operator_key(self, provider_id: str) -> bool:
        """Return whether requests to `provider_id` can be paid with credits."""

    def stream(self, request: ChatRequest, key: str | None) -> AsyncGenerator[GatewayEvent, None]:
        """Yield non-empty deltas, then `Usage` if the provider reports it, then one `Finish`.

        Closing the generator closes the provider's connection.
        """

    async def generate_image(self, model_id: str, prompt: str, key: str | None) -> bytes:
        """Return one image file for `prompt`."""

    async def check_key(self, provider_id: str, key: str) -> None:
        """Return normally if `provider_id` accepts `key`. Generates no tokens."""

    async def aclose(self) -> None:
        """Close the connection pools."""
