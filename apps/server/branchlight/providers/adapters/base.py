"""What each wire protocol implements. `ProviderGateway` holds the logic that they share."""

from abc import ABC, abstractmethod
from base64 import b64encode
from collections.abc import Iterator
from contextlib import AbstractAsyncContextManager
from typing import Any, ClassVar

import httpx2

from branchlight.catalog.catalog import Model
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    GeneratedImage,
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
    decoder_class: ClassVar[type[StreamDecoder]]
    sdk_error_class: ClassVar[type[Exception]]

    @abstractmethod
    def __init__(self, *, base_url: str, http_client: httpx2.AsyncClient) -> None: ...

    @abstractmethod
    def open_stream(
        self, model: Model, request: ChatRequest, key: str
    ) -> AbstractAsyncContextManager[httpx2.Response]:
        """Send `request`, and provide the successful response with its body unread."""

    @abstractmethod
    async def check_key(self, key: str) -> None: ...

    async def generate_image(self, model: Model, prompt: str, key: str) -> GeneratedImage:
        raise GatewayError(FailureKind.PROVIDER_ERROR, f"model {model.id} generates no images")


def encode_base64(data: bytes) -> str:
    return b64encode(data).decode("ascii")


def encode_data_url(mime: str, data: bytes) -> str:
    return f"data:{mime};base64,{encode_base64(data)}"
