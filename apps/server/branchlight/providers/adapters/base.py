"""What each wire protocol implements. `ProviderGateway` holds the logic that they share."""

from abc import ABC, abstractmethod
from base64 import b64encode
from collections.abc import AsyncIterator, Callable, Iterator, Mapping
from contextlib import AbstractAsyncContextManager
from typing import Any, ClassVar

from branchlight.catalog.catalog import Model
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    Part,
    ReasoningDelta,
    TextDelta,
    Usage,
)

JsonObject = dict[str, Any]

# SDK clients are created with this key, so that none reads one from the environment. Every call
# replaces it.
UNSET_KEY = "unset"


class StreamDecoder(ABC):
    """The state of one response stream."""

    usage: Usage | None = None
    finish: Finish | None = None
    """Stays `None` until the provider's terminal event."""

    @abstractmethod
    def decode_event(self, event: JsonObject) -> Iterator[TextDelta | ReasoningDelta]:
        """Yield the deltas of one server-sent event, and update `usage` and `finish`."""


class Adapter(ABC):
    decoder_class: type[StreamDecoder]
    sdk_error_class: ClassVar[type[Exception]]

    @abstractmethod
    def __init__(self, *, base_url: str) -> None: ...

    @abstractmethod
    def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AbstractAsyncContextManager[AsyncIterator[JsonObject]]:
        """Send `request` and provide the response's events. Exiting closes the response."""

    @abstractmethod
    async def check_key(self, key: str) -> None: ...

    @abstractmethod
    async def aclose(self) -> None: ...

    async def generate_image(self, model: Model, prompt: str, key: str) -> bytes:
        raise GatewayError(FailureKind.PROVIDER_ERROR, f"model {model.id} generates no images")


def get_finish(finishes_by_reason: Mapping[str, Finish], reason: str) -> Finish:
    """A `reason` that is not in `finishes_by_reason` is a failure of the provider."""
    if reason not in finishes_by_reason:
        raise GatewayError(FailureKind.PROVIDER_ERROR, f"stream ended with reason={reason}")
    return finishes_by_reason[reason]


def encode_messages(
    request: ChatRequest, encode_part: Callable[[Part], Mapping[str, Any]]
) -> list[JsonObject]:
    """Return a `{role, content}` message for each turn.

    The content of a turn without files is a string, which every server accepts.
    """
    return [
        {
            "role": turn.role,
            "content": list(map(encode_part, turn.parts)) if turn.has_files else turn.text,
        }
        for turn in request.turns
    ]


def encode_base64(data: bytes) -> str:
    return b64encode(data).decode("ascii")


def encode_data_url(mime: str, data: bytes) -> str:
    return f"data:{mime};base64,{encode_base64(data)}"
