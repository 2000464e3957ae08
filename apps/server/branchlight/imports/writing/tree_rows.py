"""Converts an exported conversation to column values with ids of its own."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from functools import cache, partial
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.conversations.models import MessageStatus
from branchlight.database import Base
from branchlight.exports.format import ExportedConversation, ExportedMergeJob, ExportedMessage
from branchlight.job_state import JobState
from branchlight.schemas import Schema

INITIAL_REVISION = 1

Values = dict[str, Any]

_ID_FIELD_NAMES = {
    "id",
    "branch_id",
    "compare_group_id",
    "kept_message_id",
    "parent_id",
    "prompt_message_id",
    "result_message_id",
}


@dataclass(frozen=True)
class AddedCounts:
    message_count: int = 0
    placeholder_count: int = 0


class TreeRows:
    """The rows of one conversation. The same `conversation_id` gives the same row ids again."""

    def __init__(self, source: ExportedConversation, *, conversation_id: UUID) -> None:
        self._conversation_id = conversation_id
        self._derive_id = cache(partial(uuid5, conversation_id))
        self.active_leaf_id = self._derive_id(str(source.active_leaf_id))
        self.branches_by_id = {row["id"]: row for row in map(self._convert_record, source.branches)}
        self.messages_by_id: dict[UUID, Values] = {}
        self._placeholder_counts: dict[UUID, int] = {}
        for message in source.messages:
            self._add_message(message)
        self.compare_groups = list(map(self._convert_record, source.compare_groups))
        self.merge_jobs = list(map(self._convert_merge_job, source.merge_jobs))

    def count_added(self, message_ids: Collection[UUID]) -> AddedCounts:
        placeholder_count = sum(self._placeholder_counts[message_id] for message_id in message_ids)
        return AddedCounts(len(message_ids), placeholder_count)

    def _convert_record(self, record: Schema) -> Values:
        values = record.model_dump(by_alias=False, exclude={"attachment_names"})
        for name in _ID_FIELD_NAMES & values.keys():
            values[name] = values[name] and self._derive_id(values[name])
        return values | {"conversation_id": self._conversation_id}

    def _add_message(self, message: ExportedMessage) -> None:
        row = self._convert_record(message)
        parent = self.messages_by_id.get(row["parent_id"])
        row["depth"] = parent["depth"] + 1 if parent else 0
        row["starts_branch"] = parent is None or parent["branch_id"] != row["branch_id"]
        row["revision"] = INITIAL_REVISION
        row["routing_reason"] = message.routing_reason and message.routing_reason.model_dump()
        row["content"] = _format_content(message)
        # Nothing would ever finish a reply that was running when it was exported.
        if message.status in {MessageStatus.PENDING, MessageStatus.STREAMING}:
            row["status"] = MessageStatus.CANCELLED
        if row["starts_branch"]:
            self.branches_by_id[row["branch_id"]]["fork_message_id"] = row["parent_id"]
        self.messages_by_id[row["id"]] = row
        self._placeholder_counts[row["id"]] = len(message.attachment_names)

    def _convert_merge_job(self, job: ExportedMergeJob) -> Values:
        row = self._convert_record(job)
        has_failed = self.messages_by_id[row["result_message_id"]]["status"] is MessageStatus.FAILED
        row["state"] = JobState.FAILED if has_failed else JobState.DONE
        row["source_message_ids"] = list(map(self._derive_id, job.source_message_ids))
        return row


async def insert_rows(session: AsyncSession, row_class: type[Base], rows: Iterable[Values]) -> None:
    if parameters := list(rows):
        # Without `render_nulls`, each change in which columns are null starts a new statement.
        await session.execute(insert(row_class).execution_options(render_nulls=True), parameters)


def _format_content(message: ExportedMessage) -> str:
    """Put the placeholders in the text, so that a model also learns what is missing."""
    placeholders = [
        f"[File not imported: {name}]" if name else "[Image not imported]"
        for name in message.attachment_names
    ]
    return "\n\n".join(filter(None, [*placeholders, message.content]))
