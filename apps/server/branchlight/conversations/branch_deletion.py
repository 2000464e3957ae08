from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.models import BranchRow, MessageRow
from branchlight.conversations.tree import lock_branch
from branchlight.errors import ConflictError, ErrorCode
from branchlight.replies.cancellation import request_cancellation
from branchlight.replies.models import ReplyAttemptRow


async def delete_branch(session: AsyncSession, *, user_id: UUID, branch_id: UUID) -> None:
    """Delete the branch, its messages and every branch that forks from them."""
    conversation, branch = await lock_branch(session, user_id=user_id, branch_id=branch_id)
    if branch.is_root:
        raise ConflictError(
            ErrorCode.ROOT_BRANCH_NOT_DELETABLE,
            "The root branch is deleted only with its conversation.",
        )
    surviving_leaf_id = await _find_parent_branch_end(session, branch)
    await request_cancellation(
        session, condition=ReplyAttemptRow.message_id.in_(_select_subtree_message_ids(branch_id))
    )
    # Foreign keys delete the subtree and clear the references to its messages.
    await session.execute(delete(BranchRow).where(BranchRow.id == branch_id))
    await _delete_empty_compare_groups(session, conversation.id)

    await session.refresh(conversation)
    conversation.active_leaf_id = conversation.active_leaf_id or surviving_leaf_id


def _select_subtree_message_ids(branch_id: UUID) -> Select[UUID]:
    branches = select(BranchRow.id).where(BranchRow.id == branch_id).cte(recursive=True)
    branches = branches.union_all(
        select(BranchRow.id)
        .join(MessageRow, MessageRow.id == BranchRow.fork_message_id)
        .join(branches, branches.c.id == MessageRow.branch_id)
    )
    return select(MessageRow.id).join(branches, branches.c.id == MessageRow.branch_id)


async def _find_parent_branch_end(session: AsyncSession, branch: BranchRow) -> UUID:
    """Return the last message of the branch that `branch` forks from, or of the root branch."""
    if branch.fork_message_id is None:
        parent_branch_id = select(BranchRow.id).where(
            BranchRow.conversation_id == branch.conversation_id, BranchRow.is_root
        )
    else:
        parent_branch_id = select(MessageRow.branch_id).where(
            MessageRow.id == branch.fork_message_id
        )
    statement = (
        select(MessageRow.id)
        .where(MessageRow.branch_id == parent_branch_id.scalar_subquery())
        .order_by(MessageRow.depth.desc())
        .limit(1)
    )
    return (await session.scalars(statement)).one()


async def _delete_empty_compare_groups(session: AsyncSession, conversation_id: UUID) -> None:
    await session.execute(
        delete(CompareGroupRow).where(
            CompareGroupRow.conversation_id == conversation_id,
            ~exists().where(MessageRow.compare_group_id == CompareGroupRow.id),
        )
    )
