"""Adds to an imported conversation the messages that a later export of it has gained."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.tree import append_message, start_branch, try_lock_conversation
from branchlight.exports.format import ExportedConversation
from branchlight.imports.models import ConversationOriginRow
from branchlight.imports.writing.tree_rows import AddedCounts, TreeRows, Values, insert_rows
from branchlight.merges.models import MergeJobRow


async def extend_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID, source: ExportedConversation
) -> AddedCounts:
    """Leave a conversation unchanged if it was not imported, since it is then the original."""
    origin = await session.get(ConversationOriginRow, conversation_id)
    if origin is None:
        return AddedCounts()
    rows = TreeRows(source, conversation_id=conversation_id)
    new_ids = rows.messages_by_id.keys() - origin.message_ids
    if not new_ids:
        return AddedCounts()
    conversation = await try_lock_conversation(
        session, user_id=user_id, conversation_id=conversation_id
    )
    if conversation is None:
        return AddedCounts()

    origin.message_ids = [*origin.message_ids, *new_ids]
    added_ids = set()
    for message_id, values in rows.messages_by_id.items():
        branch = rows.branches_by_id[values["branch_id"]]
        if message_id in new_ids and await _try_add_message(session, conversation, values, branch):
            added_ids.add(message_id)
    await _add_compare_groups(session, rows, added_ids)
    merge_jobs = [job for job in rows.merge_jobs if job["result_message_id"] in added_ids]
    await insert_rows(session, MergeJobRow, merge_jobs)
    return rows.count_added(added_ids)


async def _try_add_message(
    session: AsyncSession, conversation: ConversationRow, values: Values, branch: Values
) -> bool:
    """Add the message unless the user has deleted its parent. Fork if the user has continued."""
    parent = await session.get(MessageRow, values["parent_id"]) if values["parent_id"] else None
    if values["parent_id"] and parent is None:
        return False
    active_leaf_id, updated_at = conversation.active_leaf_id, conversation.updated_at
    message = MessageRow(**values)
    if message.starts_branch:
        await start_branch(
            session,
            conversation=conversation,
            parent=parent,
            message=message,
            branch_name=branch["name"],
            origin=branch["origin"],
        )
    else:
        await append_message(
            session,
            conversation=conversation,
            parent=parent,
            message=message,
            branch_name=message.content,
        )
    # The tree operations treat the message as sent now and select it.
    message.created_at = values["created_at"]
    conversation.updated_at = max(updated_at, message.created_at)
    if message.parent_id != active_leaf_id:
        conversation.active_leaf_id = active_leaf_id
    return True


async def _add_compare_groups(session: AsyncSession, rows: TreeRows, added_ids: set[UUID]) -> None:
    group_ids = {rows.messages_by_id[message_id]["compare_group_id"] for message_id in added_ids}
    for values in rows.compare_groups:
        if values["id"] in group_ids and not await session.get(CompareGroupRow, values["id"]):
            group = CompareGroupRow(**values)
            if group.kept_message_id not in added_ids:
                group.kept_message_id = None
            session.add(group)
