"""The statements that read a page of messages.

A page is one row with a JSON array for each list, so it needs one round trip, and comes from one
snapshot without a transaction. The parameter `leaf_id` is null for the first page.
"""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    CompoundSelect,
    Integer,
    Label,
    Select,
    Uuid,
    bindparam,
    desc,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import InstrumentedAttribute

from branchlight.attachments.models import AttachmentRow
from branchlight.attachments.schemas import Attachment
from branchlight.comparisons.models import CompareGroupRow
from branchlight.comparisons.schemas import CompareGroup
from branchlight.conversations.listing import SELECT_CONVERSATION
from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.conversations.paths import select_path_segments
from branchlight.conversations.schemas import Branch, Message
from branchlight.database import MAX_INTEGER, Base
from branchlight.merges.models import MergeJobRow
from branchlight.merges.schemas import MergeJob

TAIL_LENGTH = 30

AnySelect = Select[*tuple[Any, ...]]

_CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
_LEAF_ID = bindparam("leaf_id", type_=Uuid)
_LIMIT = bindparam("limit", type_=Integer)


def _select_page(sort_key: InstrumentedAttribute[int]) -> AnySelect:
    return SELECT_CONVERSATION.add_columns(
        _aggregate_rows("messages", _select_messages(sort_key)),
        _aggregate_rows("branches", _select_list(BranchRow, Branch, order_by="color_index")),
        _aggregate_rows("compare_groups", _select_list(CompareGroupRow, CompareGroup)),
        _aggregate_rows("merge_jobs", _select_list(MergeJobRow, MergeJob)),
    )


def _select_messages(sort_key: InstrumentedAttribute[int]) -> AnySelect:
    keys = _select_message_keys(sort_key).subquery()
    attachments = (
        _select_fields(AttachmentRow, Attachment)
        .where(AttachmentRow.message_id == MessageRow.id)
        .order_by(AttachmentRow.position)
        .correlate(MessageRow)
    )
    return (
        _select_fields(MessageRow, Message)
        .add_columns(keys.c.sort_key, _aggregate_rows("attachments", attachments))
        .join(keys, keys.c.id == MessageRow.id)
        .order_by(keys.c.sort_key.desc(), keys.c.id.desc())
    )


def _select_message_keys(sort_key: InstrumentedAttribute[int]) -> CompoundSelect[UUID, int]:
    """Select each message's id and sort key. The tail has the highest key, so it comes first."""
    is_in_tail = MessageRow.id.in_(select(_select_tail_ids().cte()))
    is_changed = MessageRow.revision > bindparam("since_revision")
    is_first_page = _LEAF_ID.is_(None)
    # A cursor's `leaf_id` comes from the client, so its tail is only ever used to exclude rows.
    tail = select(MessageRow.id, literal(MAX_INTEGER).label("sort_key")).where(
        is_first_page, is_in_tail, is_changed
    )
    others = (
        select(MessageRow.id, sort_key)
        .where(MessageRow.conversation_id == _CONVERSATION_ID, ~is_in_tail, is_changed)
        .where(tuple_(sort_key, MessageRow.id) < tuple_(bindparam("sort_key"), bindparam("id")))
        .order_by(sort_key.desc(), MessageRow.id.desc())
        .limit(_LIMIT)
    )
    return tail.union_all(others).order_by(desc("sort_key"), desc("id")).limit(_LIMIT)


def _select_tail_ids() -> AnySelect:
    """Select the last messages of the path to `leaf_id`, or of the active path if that is null."""
    active_leaf_id = select(ConversationRow.active_leaf_id).filter_by(id=_CONVERSATION_ID)
    segments = select_path_segments(func.coalesce(_LEAF_ID, active_leaf_id.scalar_subquery()))
    segment_tail = (
        select(MessageRow.id, MessageRow.depth)
        .where(MessageRow.branch_id == segments.c.branch_id, MessageRow.depth <= segments.c.depth)
        .order_by(MessageRow.depth.desc())
        .limit(TAIL_LENGTH)
        .correlate(segments)
        .lateral()
    )
    return (
        select(segment_tail.c.id)
        .join_from(segments, segment_tail, true())
        .order_by(segment_tail.c.depth.desc())
        .limit(TAIL_LENGTH)
    )


def _select_list(
    row_class: type[Base], schema: type[BaseModel], *, order_by: str = "created_at"
) -> AnySelect:
    statement = _select_fields(row_class, schema).filter_by(conversation_id=_CONVERSATION_ID)
    return statement.order_by(row_class.__table__.columns[order_by])


def _select_fields(row_class: type[Base], schema: type[BaseModel]) -> AnySelect:
    columns = row_class.__table__.columns
    return select(*(column for column in columns if column.name in schema.model_fields))


def _aggregate_rows(column_name: str, statement: AnySelect) -> Label[Any]:
    """Return the rows of `statement`, in its order, as one column with a JSON array of objects."""
    array = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(array, func.json_build_array())).label(column_name)


SELECT_PAGE_BY_DEPTH = _select_page(MessageRow.depth)
SELECT_PAGE_BY_REVISION = _select_page(MessageRow.revision)
