"""Reads a conversation of a Claude export."""

import re
from pathlib import PurePosixPath
from typing import Any, Literal

from pydantic import Field

from branchlight.conversations.models import MessageRole
from branchlight.exports.format import ExportedConversation
from branchlight.imports.sources.source_model import SourceModel, SourceTime
from branchlight.imports.sources.source_tree import SourceNode, build_conversation, join_paragraphs

PROVIDER_ID = "anthropic"
DEFAULT_MODEL_LABEL = "Claude"

# Claude stores a long paste as an attachment with such a name, or with none.
_PASTE_NAME_PATTERN = re.compile(r"(paste(-\d+)?\.txt)?")


class _File(SourceModel):
    file_name: str = ""
    extracted_content: str = ""

    @property
    def is_paste(self) -> bool:
        return bool(self.extracted_content and _PASTE_NAME_PATTERN.fullmatch(self.file_name))


class _Message(SourceModel):
    uuid: str = ""
    parent_message_uuid: str | None = None
    sender: Literal["human", "assistant"]
    text: str = ""
    content: list[Any] = Field(default_factory=list)
    attachments: list[_File] = Field(default_factory=list)
    files: list[_File] = Field(default_factory=list)
    created_at: SourceTime = None


class _Conversation(SourceModel):
    uuid: str
    name: str = ""
    model: str = ""
    created_at: SourceTime = None
    updated_at: SourceTime = None
    current_leaf_message_uuid: str | None = None
    chat_messages: list[_Message]


def convert_claude_conversation(value: object) -> ExportedConversation:
    source = _Conversation.model_validate(value)
    nodes: list[SourceNode] = []
    for index, message in enumerate(source.chat_messages):
        # Older exports have no parent links, and their file order is the chain.
        parent_id = message.parent_message_uuid or (nodes[-1].id if nodes else None)
        node = SourceNode(id=message.uuid or str(index), parent_id=parent_id)
        _populate_node(node, message, model_id=source.model)
        nodes.append(node)
    return build_conversation(
        nodes,
        source_id=source.uuid,
        title=source.name,
        created_at=source.created_at,
        updated_at=source.updated_at,
        current_node_id=source.current_leaf_message_uuid,
    )


def _populate_node(node: SourceNode, message: _Message, *, model_id: str) -> None:
    files = message.attachments + message.files
    pasted_texts = [file.extracted_content for file in files if file.is_paste]
    node.text = join_paragraphs([_get_text(message), *pasted_texts])
    # A document can be in both lists.
    node.attachment_names = list(
        dict.fromkeys(file.file_name for file in files if not file.is_paste)
    )
    node.created_at = message.created_at
    if message.sender == "human":
        node.role = MessageRole.USER
        return
    node.role = MessageRole.ASSISTANT
    node.text = node.text.strip()
    node.attachment_names += _list_created_file_names(message)
    node.provider = PROVIDER_ID
    node.model_id = model_id or None
    node.model_label = _format_model_label(model_id)


def _get_text(message: _Message) -> str:
    """Prefer the blocks, because `text` also repeats the reasoning of a message that has any."""
    block_text = join_paragraphs([_format_block(block) for block in message.content])
    has_reasoning = any(
        isinstance(block, dict) and "thinking" in block for block in message.content
    )
    return block_text if block_text or has_reasoning else message.text


def _format_block(block: object) -> str:
    match block:
        case {"type": "text", "text": str(text)}:
            return text
        case {"name": "artifacts", "input": {"type": "text/markdown", "content": str(text)}}:
            return text
        case {"name": "artifacts", "input": {"content": str(code)} as artifact}:
            fence = "`" + max(re.findall("``+", code), key=len, default="``")
            return f"{fence}{artifact.get('language') or ''}\n{code}\n{fence}"
    return ""


def _list_created_file_names(message: _Message) -> list[str]:
    names = []
    for block in message.content:
        match block:
            case {"name": "create_file", "input": {"path": str(path)}}:
                names.append(PurePosixPath(path).name)
            case {"name": "artifacts", "input": {"command": "update"}}:
                names.append("Edited artifact")
    return list(dict.fromkeys(names))


def _format_model_label(model_id: str) -> str:
    """Return a label such as "Claude Sonnet 4.5" for "claude-sonnet-4-5-20250929"."""
    undated_id = re.sub(r"-\d{8}$", "", model_id)
    label = re.sub(r"(?<=\d)-(?=\d)", ".", undated_id).replace("-", " ").title()
    return label or DEFAULT_MODEL_LABEL
