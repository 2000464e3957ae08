"""The server side of a provider protocol."""

import json
from abc import ABC, abstractmethod
from typing import Any, ClassVar

from branchlight.providers.gateway import ChatRequest, FailureKind, Finish, TextPart, Turn, Usage

JsonObject = dict[str, Any]


class WireFormat(ABC):
    errors: ClassVar[dict[FailureKind, tuple[int, JsonObject]]]
    """The status and the body for each kind of failure. In a stream, the body is an event."""
    model_list: ClassVar[JsonObject]
    trailer: ClassVar[bytes] = b""

    @abstractmethod
    def parse_request(self, body: JsonObject, model_id: str) -> ChatRequest:
        """Return the text of a request, without its files."""

    def encode_start(self) -> list[JsonObject]:
        return []

    @abstractmethod
    def encode_text(self, text: str) -> JsonObject: ...

    @abstractmethod
    def encode_reasoning(self, text: str) -> JsonObject: ...

    @abstractmethod
    def encode_end(self, usage: Usage, finish: Finish) -> list[JsonObject]: ...


def parse_turn(role: str, content: str | list[JsonObject]) -> Turn:
    blocks = [{"text": content}] if isinstance(content, str) else content
    parts = [TextPart(block.get("text", "")) for block in blocks]
    return Turn("user" if role == "user" else "assistant", parts)


def encode_events(*events: JsonObject) -> bytes:
    """Frame `events` as server-sent events, each named after its `type` if it has one."""
    frames = []
    for event in events:
        name_line = f"event: {event['type']}\n" if "type" in event else ""
        frames.append(f"{name_line}data: {json.dumps(event, ensure_ascii=False)}\n\n")
    return "".join(frames).encode()
