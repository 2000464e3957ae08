"""Compare groups: storing their answers, labelling them, and Keep."""

import random
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.comparisons.labels import get_blind_label, get_column_index, relabel_answers
from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations import tree
from branchlight.conversations.models import (
    BranchOrigin,
    BranchRow,
    ConversationRow,
    MessageRow,
    MessageStatus,
)
from branchlight.errors import ConflictError, ErrorCode, InvalidRequestError, NotFoundError


async def start_comparison(
    session: AsyncSession,
    *,
    conversation: ConversationRow,
    prompt: MessageRow,
    answers: Sequence[MessageRow],
    is_blind: bool,
) -> list[BranchRow]:
    """Add each answer on a branch of its own under `prompt`. The active leaf does not move."""
    group = CompareGroupRow(
        id=uuid4(),
        conversation_id=conversation.id,
        prompt_message_id=prompt.id,
        model_ids=[answer.model_id for answer in answers],
        is_blind=is_blind,
    )
    _check_distinct_models(answers)
    session.add(group)
    active_leaf_id = conversation.active_leaf_id
    branches = []
    for answer in answers:
        answer.compare_group_id = group.id
        if is_blind:
            answer.model_label = get_blind_label(group, answer)
        branch = await tree.start_branch(
            session,
            conversation=conversation,
            parent=prompt,
            message=answer,
            branch_name=answer.model_label or "",
            origin=BranchOrigin.COMPARE,
        )
        branches.append(branch)
    conversation.active_leaf_id = active_leaf_id
    return branches


async def keep_answer(
    session: AsyncSession, *, catalog: Catalog, user_id: UUID, message_id: UUID
) -> CompareGroupRow:
    """Keep the answer in place of any other, make its branch active, and reveal the models."""
    conversation, kept_answer = await tree.lock_message(
        session, user_id=user_id, message_id=message_id
    )
    if kept_answer.compare_group_id is None:
        raise ConflictError(ErrorCode.CONFLICT, "The message is not an answer in a comparison.")
    if kept_answer.status is not MessageStatus.COMPLETE:
        raise ConflictError(
            ErrorCode.REPLY_NOT_COMPLETE, f"The answer is {kept_answer.status}, not complete."
        )
    group = await session.get_one(CompareGroupRow, kept_answer.compare_group_id)
    group.kept_message_id = kept_answer.id
    group.is_blind = False
    answers = await list_answers(session, group=group)
    for answer in answers:
        answer.kept = answer is kept_answer
    await relabel_answers(
        session, catalog=catalog, conversation=conversation, group=group, answers=answers
    )

    conversation.active_leaf_id = await session.scalar(
        select(MessageRow.id)
        .where(MessageRow.branch_id == kept_answer.branch_id)
        .order_by(MessageRow.depth.desc())
        .limit(1)
    )
    await tree.join_parent_branch(session, conversation=conversation, message=kept_answer)
    return group


async def set_blind_mode(
    session: AsyncSession, *, catalog: Catalog, user_id: UUID, group_id: UUID, is_blind: bool
) -> CompareGroupRow:
    """Hide or reveal the group's models. Hiding them also shuffles the columns."""
    conversation, group = await lock_group(session, user_id=user_id, group_id=group_id)
    if is_blind and not group.is_blind:
        group.model_ids = random.sample(group.model_ids, k=len(group.model_ids))
    group.is_blind = is_blind
    answers = await list_answers(session, group=group)
    await relabel_answers(
        session, catalog=catalog, conversation=conversation, group=group, answers=answers
    )
    return group


async def replace_compared_model(
    session: AsyncSession,
    *,
    catalog: Catalog,
    conversation: ConversationRow,
    answer: MessageRow,
    previous_model_id: str | None,
) -> None:
    """Give the column of `previous_model_id` to the model that now generates `answer`."""
    group = await session.get_one(CompareGroupRow, answer.compare_group_id)
    model_ids = [
        str(answer.model_id) if model_id == previous_model_id else model_id
        for model_id in group.model_ids
    ]
    # The new model is listed already if its own answer has been deleted.
    group.model_ids = list(dict.fromkeys(model_ids))
    answers = await list_answers(session, group=group)
    _check_distinct_models(answers)
    await relabel_answers(
        session, catalog=catalog, conversation=conversation, group=group, answers=answers
    )


async def get_group(session: AsyncSession, *, user_id: UUID, group_id: UUID) -> CompareGroupRow:
    group = await session.scalar(
        select(CompareGroupRow)
        .join(ConversationRow, ConversationRow.id == CompareGroupRow.conversation_id)
        .where(
            CompareGroupRow.id == group_id,
            ConversationRow.user_id == user_id,
            ConversationRow.deleted_at.is_(None),
        )
        .execution_options(populate_existing=True)
    )
    if group is None:
        raise NotFoundError("Compare group")
    return group


async def lock_group(
    session: AsyncSession, *, user_id: UUID, group_id: UUID
) -> tuple[ConversationRow, CompareGroupRow]:
    """Lock the group's conversation, then read the group under the lock."""
    group = await get_group(session, user_id=user_id, group_id=group_id)
    conversation = await tree.lock_conversation(
        session, user_id=user_id, conversation_id=group.conversation_id
    )
    return conversation, await get_group(session, user_id=user_id, group_id=group_id)


async def list_answers(session: AsyncSession, *, group: CompareGroupRow) -> list[MessageRow]:
    """Return the group's answers in column order."""
    answers = await session.scalars(select(MessageRow).filter_by(compare_group_id=group.id))
    return sorted(answers, key=lambda answer: get_column_index(group, answer))


def _check_distinct_models(answers: Sequence[MessageRow]) -> None:
    if len({answer.model_id for answer in answers}) < len(answers):
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST, "The models of a comparison must be distinct."
        )
