"""Converts another product's parent links to a conversation with branches."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from branchlight.conversations.models import MessageRole
from branchlight.conversations.naming import ROOT_BRANCH_NAME, create_branch_name, create_title
from branchlight.database import get_current_time
from branchlight.exports.format import ExportedBranch, ExportedConversation, ExportedMessage
from branchlight.imports.limits import MAX_BRANCH_COUNT
from branchlight.imports.models import SkipReason
from branchlight.imports.records import UnusableRecordError

# Separates messages whose times are missing or out of order, since the app sorts by time.
TIME_STEP = timedelta(milliseconds=1)


@dataclass(kw_only=True)
class SourceNode:
    """A node without text and attachments is hidden."""

    id: str
    parent_id: str | None
    role: MessageRole = MessageRole.SYSTEM
    text: str = ""
    # An image without a name has an empty one.
    attachment_names: list[str] = field(default_factory=list)
    created_at: datetime | None = None
    model_id: str | None = None
    model_label: str | None = None
    provider: str | None = None
    visible_children: list["SourceNode"] = field(default_factory=list)
    is_current: bool = False


def build_conversation(
    nodes: Sequence[SourceNode],
    *,
    source_id: str,
    title: str,
    created_at: datetime | None,
    updated_at: datetime | None,
    current_node_id: str | None,
) -> ExportedConversation:
    root = _link_visible_nodes(nodes, current_node_id)
    if not root.visible_children:
        raise UnusableRecordError(SkipReason.EMPTY, "No node is visible.")
    start_time = created_at or min(
        (node.created_at for node in nodes if node.created_at),
        default=updated_at or get_current_time() - len(nodes) * TIME_STEP,
    )
    messages, current_message = _list_messages(root, start_time)
    active_leaf = next(
        item for item in messages[::-1] if item.branch_id == current_message.branch_id
    )
    return ExportedConversation(
        id=source_id,
        title=create_title(title.strip() or _describe_message(messages[0])),
        active_leaf_id=active_leaf.id,
        created_at=start_time,
        updated_at=updated_at or max(message.created_at for message in messages),
        branches=_list_branches(messages),
        messages=messages,
    )


def join_paragraphs(texts: Sequence[str]) -> str:
    return "\n\n".join(text.strip("\n") for text in texts if text.strip())


def _link_visible_nodes(nodes: Sequence[SourceNode], current_node_id: str | None) -> SourceNode:
    """Attach each visible node to its nearest visible ancestor, or to the returned root."""
    node_ids = {node.id for node in nodes}
    if len(node_ids) < len(nodes):
        raise UnusableRecordError(SkipReason.MALFORMED, "Two nodes have the same id.")
    children_by_parent_id = defaultdict(list)
    for node in reversed(nodes):
        children_by_parent_id[node.parent_id if node.parent_id in node_ids else None].append(node)

    root = SourceNode(id="", parent_id=None)
    stack = [(node, root) for node in children_by_parent_id.pop(None, [])]
    while stack:
        node, visible_node = stack.pop()
        if node.text or node.attachment_names:
            visible_node.visible_children.append(node)
            visible_node = node
        visible_node.is_current |= node.id == current_node_id
        stack += [(child, visible_node) for child in children_by_parent_id.pop(node.id, [])]
    if children_by_parent_id:
        raise UnusableRecordError(SkipReason.MALFORMED, "The parent links form a cycle.")
    return root


def _list_messages(
    root: SourceNode, start_time: datetime
) -> tuple[list[ExportedMessage], ExportedMessage]:
    """Return the messages, parents first, and the current or else the newest one.

    The oldest child continues its parent's branch. A branch has the id of its first message.
    """
    messages = []
    current_message = None
    stack: list[tuple[SourceNode, ExportedMessage | None]] = [(root, None)]
    while stack:
        parent_node, parent = stack.pop()
        time = parent.created_at if parent else start_time - TIME_STEP
        for index, node in enumerate(_sort_siblings(parent_node.visible_children)):
            _join_reply_parts(node)
            time = max(node.created_at or time, time + TIME_STEP)
            message = ExportedMessage(
                id=node.id,
                parent_id=parent.id if parent else None,
                branch_id=parent.branch_id if parent and index == 0 else node.id,
                role=node.role,
                content=node.text,
                attachment_names=node.attachment_names,
                created_at=time,
                model_id=node.model_id,
                model_label=node.model_label,
                provider=node.provider,
            )
            messages.append(message)
            stack.append((node, message))
            if node.is_current:
                current_message = message
    return messages, current_message or max(messages, key=lambda message: message.created_at)


def _sort_siblings(nodes: list[SourceNode]) -> list[SourceNode]:
    """Return `nodes` oldest first, or in file order if a time is unknown."""
    times = {node.id: node.created_at for node in nodes if node.created_at}
    return sorted(nodes, key=lambda node: times[node.id]) if len(times) == len(nodes) else nodes


def _join_reply_parts(node: SourceNode) -> None:
    """Make one message of a reply that tool calls split into a chain of nodes."""
    texts = [node.text]
    while len(node.visible_children) == 1:
        [part] = node.visible_children
        if not (node.role is part.role is MessageRole.ASSISTANT):
            break
        texts.append(part.text)
        node.attachment_names += part.attachment_names
        node.visible_children = part.visible_children
        node.is_current |= part.is_current
        if part.model_id is not None:
            node.model_id, node.model_label = part.model_id, part.model_label
    node.text = join_paragraphs(texts)


def _list_branches(messages: Sequence[ExportedMessage]) -> list[ExportedBranch]:
    root_start, *fork_starts = (message for message in messages if message.id == message.branch_id)
    if len(fork_starts) >= MAX_BRANCH_COUNT:
        raise UnusableRecordError(SkipReason.TOO_LARGE, f"There are {len(fork_starts)} forks.")
    messages_by_id = {message.id: message for message in messages}
    starts_by_name = {ROOT_BRANCH_NAME: root_start}
    for start in sorted(fork_starts, key=lambda message: message.created_at):
        prompt_id = start.parent_id if start.role is MessageRole.ASSISTANT else None
        text = _describe_message(messages_by_id[prompt_id or start.id])
        starts_by_name[create_branch_name(text, used_names=starts_by_name.keys())] = start
    return [
        ExportedBranch(
            id=start.id,
            name=name,
            is_root=start is root_start,
            color_index=index,
            created_at=start.created_at,
        )
        for index, (name, start) in enumerate(starts_by_name.items())
    ]


def _describe_message(message: ExportedMessage) -> str:
    return message.content or " ".join(message.attachment_names)
