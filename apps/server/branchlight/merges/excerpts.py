"""Relates a merge's excerpts to the tree: which sources still exist, and where they meet."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.conversations.models import MessageRow, MessageStatus
from branchlight.conversations.paths import select_path_segments
from branchlight.errors import ConflictError, ErrorCode, NotFoundError
from branchlight.merges.citations import strip_citations
from branchlight.merges.models import MergeJobRow
from branchlight.merges.schemas import MIN_EXCERPT_COUNT, MergeExcerpt

_SELECT_PATH_SEGMENTS = select(select_path_segments(bindparam("leaf_id")))


async def resolve_excerpts(
    session: AsyncSession, *, conversation_id: UUID, excerpts: Sequence[MergeExcerpt]
) -> list[MergeExcerpt]:
    """Return the excerpts whose source exists, without the citations of an earlier merge."""
    source_ids = {excerpt.source_message_id for excerpt in excerpts}
    is_merged = exists().where(MergeJobRow.result_message_id == MessageRow.id)
    is_merged_by_source_id = {}
    for source, is_source_merged in await session.execute(
        select(MessageRow, is_merged).where(MessageRow.id.in_(source_ids))
    ):
        if source.conversation_id != conversation_id:
            raise NotFoundError("Message")
        if source.status in {MessageStatus.PENDING, MessageStatus.STREAMING}:
            raise ConflictError(
                ErrorCode.REPLY_NOT_COMPLETE, "A source message is still streaming."
            )
        is_merged_by_source_id[source.id] = is_source_merged

    remaining_excerpts = [
        _strip_excerpt_citations(excerpt)
        if is_merged_by_source_id[excerpt.source_message_id]
        else excerpt
        for excerpt in excerpts
        if excerpt.source_message_id in is_merged_by_source_id
    ]
    if len(remaining_excerpts) < MIN_EXCERPT_COUNT:
        raise ConflictError(
            ErrorCode.TOO_FEW_EXCERPTS,
            f"A merge requires {MIN_EXCERPT_COUNT} excerpts whose source exists, "
            f"not {len(remaining_excerpts)}.",
        )
    return remaining_excerpts


async def find_common_ancestor(
    session: AsyncSession, *, message_ids: Collection[UUID]
) -> MessageRow | None:
    """Return the deepest message that is on the path of each of `message_ids`, if there is one."""
    # For each branch, the depths at which the paths that run through it leave it.
    exit_depths_by_branch_id: dict[UUID, list[int]] = defaultdict(list)
    for message_id in message_ids:
        for segment in await session.execute(_SELECT_PATH_SEGMENTS, {"leaf_id": message_id}):
            exit_depths_by_branch_id[segment.branch_id].append(segment.depth)
    shared_positions = [
        (min(exit_depths), branch_id)
        for branch_id, exit_depths in exit_depths_by_branch_id.items()
        if len(exit_depths) == len(message_ids)
    ]
    if not shared_positions:
        return None
    depth, branch_id = max(shared_positions)
    return await session.scalar(select(MessageRow).filter_by(branch_id=branch_id, depth=depth))


def _strip_excerpt_citations(excerpt: MergeExcerpt) -> MergeExcerpt:
    return excerpt.model_copy(update={"text": strip_citations(excerpt.text)})
