"""Reads a conversation of a Branchlight export. The file can be edited, so its tree is checked."""

from collections.abc import Hashable, Mapping, Sequence
from uuid import UUID

from branchlight.conversations.models import MessageRole, MessageStatus
from branchlight.exports.format import ExportedConversation, ExportedMessage, ExportedPersona
from branchlight.imports.models import ImportSource, SkipReason
from branchlight.imports.records import ConversationRecord, UnusableRecordError

MessagesById = Mapping[str, ExportedMessage]


def convert_native_conversation(
    value: object, *, personas_by_id: Mapping[UUID, ExportedPersona]
) -> ConversationRecord:
    conversation = ExportedConversation.model_validate(value)
    if not conversation.messages:
        raise UnusableRecordError(SkipReason.EMPTY, "messages is empty.")
    messages_by_id = _index_messages(conversation)
    _check_branches(conversation, messages_by_id)
    _check_compare_groups(conversation, messages_by_id)
    _check_merge_jobs(conversation, messages_by_id)
    persona = personas_by_id.get(conversation.persona_id) if conversation.persona_id else None
    return ConversationRecord(ImportSource.BRANCHLIGHT, conversation, persona)


def _index_messages(conversation: ExportedConversation) -> MessagesById:
    messages_by_id: dict[str, ExportedMessage] = {}
    for message in conversation.messages:
        _check_field("id", message.id not in messages_by_id)
        _check_field("parentId", message.parent_id is None or message.parent_id in messages_by_id)
        is_reply = message.role is MessageRole.ASSISTANT
        _check_field("status", is_reply or message.status is MessageStatus.COMPLETE)
        messages_by_id[message.id] = message
    _check_field("activeLeafId", conversation.active_leaf_id in messages_by_id)
    return messages_by_id


def _check_branches(conversation: ExportedConversation, messages_by_id: MessagesById) -> None:
    """Check that each branch is one chain, and that the only root branch starts at the top."""
    first_messages: dict[str, ExportedMessage] = {}
    last_message_ids: dict[str, str] = {}
    for message in messages_by_id.values():
        if first_messages.setdefault(message.branch_id, message) is not message:
            _check_field("parentId", message.parent_id == last_message_ids[message.branch_id])
        last_message_ids[message.branch_id] = message.id

    branches = conversation.branches
    _check_field("branchId", sorted(branch.id for branch in branches) == sorted(first_messages))
    _check_field("colorIndex", _are_unique([branch.color_index for branch in branches]))
    root = min(branches, key=lambda branch: branch.color_index)
    _check_field("isRoot", [branch for branch in branches if branch.is_root] == [root])
    _check_field("isRoot", first_messages[root.id].parent_id is None)


def _check_compare_groups(conversation: ExportedConversation, messages_by_id: MessagesById) -> None:
    groups = conversation.compare_groups
    _check_field("id", _are_unique([group.id for group in groups]))
    for group in groups:
        _check_field("promptMessageId", group.prompt_message_id in messages_by_id)
        kept_id = group.kept_message_id
        _check_field("keptMessageId", kept_id is None or kept_id in messages_by_id)
    columns = {(group.id, model_id) for group in groups for model_id in group.model_ids}
    for message in conversation.messages:
        if message.compare_group_id is not None:
            _check_field("compareGroupId", (message.compare_group_id, message.model_id) in columns)


def _check_merge_jobs(conversation: ExportedConversation, messages_by_id: MessagesById) -> None:
    jobs = conversation.merge_jobs
    _check_field("id", _are_unique([job.id for job in jobs]))
    _check_field("resultMessageId", _are_unique([job.result_message_id for job in jobs]))
    for job in jobs:
        _check_field("resultMessageId", job.result_message_id in messages_by_id)
        _check_field("excerpts", len(job.excerpts) == len(job.source_message_ids))


def _are_unique(values: Sequence[Hashable]) -> bool:
    return len(set(values)) == len(values)


def _check_field(field_name: str, is_valid: bool) -> None:
    if not is_valid:
        raise UnusableRecordError(SkipReason.MALFORMED, f"{field_name} contradicts the tree.")
