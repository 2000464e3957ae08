"""The labels of compared answers: model names, or letters while the comparison is blind.

Letters are stored in place of the names, so that no screen or export reveals a model.
"""

from collections.abc import Sequence
from string import ascii_uppercase

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.naming import create_branch_name
from branchlight.conversations.tree import list_branches


def get_column_index(group: CompareGroupRow, answer: MessageRow) -> int:
    return group.model_ids.index(str(answer.model_id))


def get_blind_label(group: CompareGroupRow, answer: MessageRow) -> str:
    return f"Answer {ascii_uppercase[get_column_index(group, answer)]}"


async def relabel_answers(
    session: AsyncSession,
    *,
    catalog: Catalog,
    conversation: ConversationRow,
    group: CompareGroupRow,
    answers: Sequence[MessageRow],
) -> None:
    """Label `answers` by `group.is_blind`, and also their branches unless the user named them."""
    for answer in answers:
        answer.revision = conversation.revision
        answer.model_label = (
            get_blind_label(group, answer) if group.is_blind else _get_model_label(catalog, answer)
        )

    labels_by_branch_id = {
        answer.branch_id: str(answer.model_label) for answer in answers if answer.starts_branch
    }
    branches = await list_branches(session, conversation_id=conversation.id)
    renamed_branches = [
        branch
        for branch in branches
        if branch.id in labels_by_branch_id and "name" not in branch.field_edit_times
    ]
    used_names = {branch.name for branch in branches if branch not in renamed_branches}
    for branch in renamed_branches:
        branch.name = create_branch_name(labels_by_branch_id[branch.id], used_names=used_names)
        used_names.add(branch.name)


def _get_model_label(catalog: Catalog, answer: MessageRow) -> str:
    model = catalog.find_model(str(answer.model_id))
    return model.label if model else str(answer.model_id)
