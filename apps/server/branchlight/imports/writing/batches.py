"""Stores records and counts them in the same transaction, so the counts are always true."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.exports.format import ExportedMemoryItem, ExportedPersona
from branchlight.imports.models import ImportJobRow, SkipReason
from branchlight.imports.records import ConversationRecord, Record, SkippedRecord
from branchlight.imports.schemas import SkipGroup
from branchlight.imports.writing.account_records import (
    find_persona_id,
    try_add_memory_item,
    try_add_persona,
)
from branchlight.imports.writing.conversations import (
    find_existing_conversation_id,
    insert_conversation,
)
from branchlight.imports.writing.extension import extend_conversation

MAX_SKIPPED_TITLE_COUNT = 5


async def write_batch(
    session: AsyncSession, *, catalog: Catalog, job: ImportJobRow, records: Sequence[Record]
) -> None:
    # Changing `job` after each record would add an UPDATE to each flush.
    counts = Counter(record_count=len(records))
    skipped_records = []
    for record in records:
        match record:
            case ConversationRecord():
                added_counts = await _write_conversation(session, job.user_id, record)
                counts.update(added_counts)
                if not added_counts:
                    title = record.conversation.title
                    skipped_records.append(SkippedRecord(SkipReason.DUPLICATE, title))
            case ExportedPersona():
                counts["persona_count"] += await try_add_persona(
                    session, catalog=catalog, user_id=job.user_id, persona=record
                )
            case ExportedMemoryItem():
                counts["memory_count"] += await try_add_memory_item(
                    session, user_id=job.user_id, item=record
                )
            case SkippedRecord():
                skipped_records.append(record)
    for column_name, count in counts.items():
        setattr(job, column_name, getattr(job, column_name) + count)
    _count_skipped_records(job, skipped_records)


async def _write_conversation(
    session: AsyncSession, user_id: UUID, record: ConversationRecord
) -> dict[str, int]:
    """Return the increments of the job's counts, or nothing if no message is new."""
    source = record.conversation
    existing_id = await find_existing_conversation_id(
        session, user_id=user_id, source=record.source, source_id=source.id
    )
    if existing_id is None:
        persona_id = None
        if record.persona is not None:
            persona_id = await find_persona_id(session, user_id=user_id, persona=record.persona)
        added = await insert_conversation(
            session, user_id=user_id, record=record, persona_id=persona_id
        )
    else:
        added = await extend_conversation(
            session, user_id=user_id, conversation_id=existing_id, source=source
        )
    if added.message_count == 0:
        return {}
    return {"imported_count": 1, "extended_count": int(existing_id is not None), **asdict(added)}


def _count_skipped_records(job: ImportJobRow, records: Sequence[SkippedRecord]) -> None:
    groups = {group.reason: group for group in map(SkipGroup.model_validate, job.skip_groups)}
    for record in records:
        empty_group = SkipGroup(reason=record.reason, count=0, titles=[])
        group = groups.setdefault(record.reason, empty_group)
        group.count += 1
        if record.title and len(group.titles) < MAX_SKIPPED_TITLE_COUNT:
            group.titles.append(record.title)
    job.skip_groups = [group.model_dump() for group in groups.values()]
