from uuid import UUID

from fastapi import APIRouter

from branchlight.comparisons import differences, service
from branchlight.comparisons.schemas import (
    CompareGroup,
    CompareGroupEdit,
    DifferenceReport,
    DifferencesEstimateRequest,
    DifferencesRequest,
)
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.replies.dependencies import Runner
from branchlight.replies.previews import estimate_cost
from branchlight.replies.schemas import CostEstimate

router = APIRouter(tags=["comparisons"])


@router.post("/messages/{message_id}/keep")
async def keep_answer(
    message_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> CompareGroup:
    group = await service.keep_answer(
        session, catalog=context.catalog, user_id=user.id, message_id=message_id
    )
    return CompareGroup.model_validate(group)


@router.patch("/compare-groups/{group_id}")
async def edit_compare_group(
    group_id: UUID,
    body: CompareGroupEdit,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> CompareGroup:
    group = await service.set_blind_mode(
        session, catalog=context.catalog, user_id=user.id, group_id=group_id, is_blind=body.is_blind
    )
    return CompareGroup.model_validate(group)


@router.post("/compare-groups/{group_id}/differences")
async def create_difference_report(
    group_id: UUID,
    body: DifferencesRequest,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    runner: Runner,
) -> DifferenceReport:
    """Start a report and return it at once. Poll the GET route until it is done or failed."""
    report, job = await differences.start_report(
        session, context, user=user, group_id=group_id, request=body
    )
    await session.commit()
    if job is not None:
        runner.start_job(job)
    return DifferenceReport.model_validate(report)


@router.get("/compare-groups/{group_id}/differences")
async def get_difference_report(
    group_id: UUID, user: CurrentUser, session: DatabaseSession
) -> DifferenceReport | None:
    """Return null if no report has been requested."""
    group = await service.get_group(session, user_id=user.id, group_id=group_id)
    report = await differences.find_report(session, group=group)
    return DifferenceReport.model_validate(report) if report else None


@router.post("/compare-groups/{group_id}/differences/estimate")
async def estimate_differences_cost(
    group_id: UUID,
    body: DifferencesEstimateRequest,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> CostEstimate:
    group = await service.get_group(session, user_id=user.id, group_id=group_id)
    _, plan = await differences.plan_report(
        session, context, user=user, group=group, model_id=body.model_id
    )
    return estimate_cost([plan], credit_balance=user.credit_balance)
