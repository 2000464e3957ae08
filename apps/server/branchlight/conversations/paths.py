"""Queries for the path from a conversation's first message to a leaf."""

from typing import Any
from uuid import UUID

from sqlalchemy import CTE, BindParameter, Select, select

from branchlight.conversations.models import BranchRow, MessageRow


def select_path(leaf_id: UUID | BindParameter[UUID], *columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns` of the message `leaf_id` and of its ancestors, first message first."""
    segments = select_path_segments(leaf_id)
    return (
        select(*columns)
        .select_from(MessageRow)
        .join(segments, MessageRow.branch_id == segments.c.branch_id)
        .where(MessageRow.depth <= segments.c.depth)
        .order_by(MessageRow.depth)
    )


def select_path_segments(leaf_id: UUID | BindParameter[UUID]) -> CTE:
    """Select each branch that the path runs through, and the depth at which it leaves it.

    The recursion takes one step for each branch, not for each message.
    """
    positions = select(MessageRow.branch_id, MessageRow.depth)
    segments = positions.where(MessageRow.id == leaf_id).cte(recursive=True)
    return segments.union_all(
        positions.join(BranchRow, BranchRow.fork_message_id == MessageRow.id).join(
            segments, segments.c.branch_id == BranchRow.id
        )
    )
