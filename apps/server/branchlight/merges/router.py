from fastapi import APIRouter

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.merges import service
from branchlight.merges.schemas import MergeEstimateRequest, MergeJob, MergeRequest
from branchlight.replies.dependencies import Runner
from branchlight.replies.schemas import CostEstimate

router = APIRouter(tags=["merges"])


@router.post("/merges")
async def create_merge(
    body: MergeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    runner: Runner,
) -> MergeJob:
    """Start a merge, whose `resultMessageId` streams. Excerpts of deleted sources are dropped."""
    merge_job, reply_job = await service.start_merge(session, context, user=user, request=body)
    await session.commit()
    if reply_job is not None:
        runner.start_job(reply_job)
    return MergeJob.model_validate(merge_job)


@router.post("/merges/estimate")
async def estimate_merge_cost(
    body: MergeEstimateRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> CostEstimate:
    return await service.estimate_merge_cost(session, context, user=user, request=body)
