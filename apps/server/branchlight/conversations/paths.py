"""Queries for the path from a conversation's first message to a leaf."""

from typing import Any
from uuid import UUID

from sqlalchemy import CTE, BindParameter, ColumnElement, Select, select, true

from branchlight.conversations.models import BranchRow, MessageRow


def select_path(
    leaf_id: UUID | BindParameter[UUID], messages: Select[*tuple[Any, ...]]
) -> Select[*tuple[Any, ...]]:
    """Limit the query `messages` to `leaf_id` and its ancestors, first message first."""
    segments = select_path_segments(leaf_id)
    # With a plain join, PostgreSQL assumes 100 segments and can scan every user's messages. The
    # ORDER BY stops it from rewriting this subquery as that join.
    segment_messages = (
        messages.add_columns(MessageRow.depth)
        .where(MessageRow.branch_id == segments.c.branch_id, MessageRow.depth <= segments.c.depth)
        .order_by(MessageRow.depth)
        .correlate(segments)
        .lateral()
    )
    *columns, depth = segment_messages.columns
    return select(*columns).join_from(segments, segment_messages, true()).order_by(depth)


def select_path_segments(leaf_id: UUID | ColumnElement[UUID]) -> CTE:
    """Select each branch that the path runs through, and the depth at which it leaves it.

    The recursion takes one step for each branch, not for each message.
    """
    positions = select(MessageRow.branch_id, MessageRow.depth)
    segments = positions.where(MessageRow.id == leaf_id).cte(recursive=True)
    # A join would let PostgreSQL hash every user's branches to find this one.
    fork_id = select(BranchRow.fork_message_id).where(BranchRow.id == segments.c.branch_id)
    return segments.union_all(positions.join(segments, MessageRow.id == fork_id.scalar_subquery()))
