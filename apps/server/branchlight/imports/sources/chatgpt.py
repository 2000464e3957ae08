"""Reads a conversation of a ChatGPT export."""

from hashlib import sha256
from typing import Any

from pydantic import Field

from branchlight.conversations.models import MessageRole
from branchlight.exports.format import ExportedConversation
from branchlight.imports.sources.chatgpt_text import format_model_label, replace_markers
from branchlight.imports.sources.source_model import SourceModel, SourceTime
from branchlight.imports.sources.source_tree import SourceNode, build_conversation, join_paragraphs

PROVIDER_ID = "openai"
CANVAS_RECIPIENT = "canmore.create_textdoc"
CANVAS_NAME = "Canvas document"

# The other types hold reasoning, custom instructions and tool output.
_VISIBLE_CONTENT_TYPES = {"text", "multimodal_text", "code"}


class _Author(SourceModel):
    role: str


class _Content(SourceModel):
    content_type: str = "text"
    parts: list[Any] = Field(default_factory=list)
    text: str = ""


class _Attachment(SourceModel):
    id: str = ""
    name: str = ""


class _Metadata(SourceModel):
    model_slug: str = ""
    is_visually_hidden_from_conversation: bool = False
    attachments: list[_Attachment] = Field(default_factory=list)
    citations: list[Any] = Field(default_factory=list)
    content_references: list[Any] = Field(default_factory=list)


class _Message(SourceModel):
    author: _Author
    content: _Content = Field(default_factory=_Content)
    metadata: _Metadata = Field(default_factory=_Metadata)
    recipient: str = "all"
    channel: str = "final"
    create_time: SourceTime = None


class _Node(SourceModel):
    parent: str | None = None
    message: _Message | None = None


class _Conversation(SourceModel):
    id: str = ""
    conversation_id: str = ""
    title: str = ""
    create_time: SourceTime = None
    update_time: SourceTime = None
    current_node: str | None = None
    mapping: dict[str, _Node]


def convert_chatgpt_conversation(value: object) -> ExportedConversation:
    source = _Conversation.model_validate(value)
    nodes = [_convert_node(node_id, node) for node_id, node in source.mapping.items()]
    return build_conversation(
        nodes,
        source_id=source.conversation_id or source.id or _hash_nodes(nodes),
        title=source.title,
        created_at=source.create_time,
        updated_at=source.update_time,
        current_node_id=source.current_node,
    )


def _hash_nodes(nodes: list[SourceNode]) -> str:
    """Identify a conversation of an early export, which has no id."""
    return sha256("".join(sorted(node.id + node.text for node in nodes)).encode()).hexdigest()


def _convert_node(node_id: str, source: _Node) -> SourceNode:
    node = SourceNode(id=node_id, parent_id=source.parent)
    message = source.message
    if message is None or not _is_visible(message):
        return node

    node.created_at = message.create_time
    node.attachment_names = _list_attachment_names(message)
    if message.author.role == "user":
        node.role = MessageRole.USER
        node.text = _get_text(message.content)
        return node

    metadata = message.metadata
    node.role = MessageRole.ASSISTANT
    node.provider = PROVIDER_ID
    node.model_id = metadata.model_slug or None
    node.model_label = format_model_label(metadata.model_slug)
    # Of a tool's output only the generated images remain.
    if message.author.role == "assistant" and message.recipient == "all":
        references = metadata.citations + metadata.content_references
        node.text = replace_markers(_get_text(message.content), references)
    return node


def _is_visible(message: _Message) -> bool:
    return (
        message.author.role in {"user", "assistant", "tool"}
        and message.recipient in {"all", CANVAS_RECIPIENT}
        and message.channel != "analysis"
        and message.content.content_type in _VISIBLE_CONTENT_TYPES
        and not message.metadata.is_visually_hidden_from_conversation
    )


def _get_text(content: _Content) -> str:
    texts = [content.text]
    for part in content.parts:
        match part:
            # A part with `text` is the transcript of a voice message.
            case str(text) | {"text": str(text)}:
                texts.append(text)
    return join_paragraphs(texts)


def _list_attachment_names(message: _Message) -> list[str]:
    if message.recipient == CANVAS_RECIPIENT:
        return [CANVAS_NAME]
    # An uploaded image is both a part and an attachment, and only the attachment has its name.
    names_by_file_id = {file.id or file.name: file.name for file in message.metadata.attachments}
    for part in message.content.parts:
        match part:
            case {"content_type": "image_asset_pointer", "asset_pointer": str(pointer)}:
                names_by_file_id.setdefault(pointer.rpartition("/")[2], "")
    return list(names_by_file_id.values())
