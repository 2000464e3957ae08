"""The statements that select a page of matching messages, newest first.

Each takes the keys of candidate documents in order, and tests their text until the page is full.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Subquery,
    Text,
    all_,
    and_,
    bindparam,
    cast,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.search.models import SearchDocumentRow

_IS_USERS_DOCUMENT = SearchDocumentRow.user_id == bindparam("user_id")
_VECTOR = func.build_search_vector(SearchDocumentRow.user_id, SearchDocumentRow.folded_text)

_SELECT_KEYS = select(SearchDocumentRow.created_at, SearchDocumentRow.message_id)
_SELECT_DELETED_CONVERSATION_IDS = select(ConversationRow.id).where(
    ConversationRow.user_id == bindparam("user_id"), ConversationRow.deleted_at.is_not(None)
)
_IS_MATCH = and_(
    _IS_USERS_DOCUMENT,
    SearchDocumentRow.conversation_id.not_in(_SELECT_DELETED_CONVERSATION_IDS),
    # The substring test rejects most documents at a fraction of the cost of the patterns.
    func.strpos(SearchDocumentRow.folded_text, bindparam("longest_term", type_=Text)) > 0,
    SearchDocumentRow.folded_text.bool_op("~")(all_(bindparam("patterns", type_=ARRAY(Text)))),
)


def _select_newest_first(keys: Subquery) -> Select[Any, Any]:
    return select(keys.c.created_at, keys.c.message_id).order_by(
        keys.c.created_at.desc(), keys.c.message_id.desc()
    )


def _match_keys_after_cursor(keys: Subquery) -> ColumnElement[bool]:
    cursor = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
    return tuple_(keys.c.created_at, keys.c.message_id) < cursor


def _select_results(candidates: Subquery) -> Select[*tuple[Any, ...]]:
    is_match = select(_IS_MATCH).where(SearchDocumentRow.message_id == candidates.c.message_id)
    matches = (
        _select_newest_first(candidates)
        .where(_match_keys_after_cursor(candidates), is_match.scalar_subquery())
        # With a parameter, the generic plan would expect many rows and join whole tables.
        .limit(bindparam("row_count", type_=Integer, literal_execute=True))
        .subquery()
    )
    return (
        _select_newest_first(matches)
        .add_columns(
            MessageRow.conversation_id,
            MessageRow.branch_id,
            MessageRow.role,
            MessageRow.model_label,
            MessageRow.content,
            ConversationRow.title.label("conversation_title"),
            BranchRow.name.label("branch_name"),
            BranchRow.color_index.label("branch_color_index"),
        )
        .join_from(matches, MessageRow, MessageRow.id == matches.c.message_id)
        .join(ConversationRow, ConversationRow.id == MessageRow.conversation_id)
        .join(BranchRow, BranchRow.id == MessageRow.branch_id)
    )


_USERS_KEYS = _SELECT_KEYS.where(_IS_USERS_DOCUMENT).subquery()
_INDEX_KEYS = union_all(
    _SELECT_KEYS.where(
        SearchDocumentRow.is_indexed,
        _VECTOR.bool_op("@@")(cast(bindparam("index_query"), TSQUERY)),
    ),
    _SELECT_KEYS.where(~SearchDocumentRow.is_indexed, _IS_USERS_DOCUMENT),
).subquery()

SELECT_FROM_RECENT_DOCUMENTS = _select_results(
    _select_newest_first(_USERS_KEYS)
    .where(_match_keys_after_cursor(_USERS_KEYS))
    .limit(bindparam("recent_document_count"))
    .subquery()
)
# OFFSET 0 stops PostgreSQL from applying the outer conditions before it has sorted the candidates.
SELECT_FROM_INDEX = _select_results(_select_newest_first(_INDEX_KEYS).offset(0).subquery())
