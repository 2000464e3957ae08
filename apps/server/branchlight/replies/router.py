from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query
from sse_starlette import EventSourceResponse

from branchlight.conversations.schemas import Message
from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.replies import previews, retrying, sending
from branchlight.replies.cancellation import request_cancellation
from branchlight.replies.checkpoints import get_stored_reply
from branchlight.replies.dependencies import Runner
from branchlight.replies.events import ReplyEvent
from branchlight.replies.models import ReplyAttemptRow
from branchlight.replies.schemas import (
    ContextPreview,
    ContextPreviewRequest,
    CostEstimate,
    EstimateRequest,
    RetryRequest,
    SendRequest,
)
from branchlight.replies.streaming import commit_and_stream, create_event_response
from branchlight.replies.subscriptions import subscribe_to_replies

router = APIRouter(tags=["replies"])

MAX_RESUMED_REPLIES = 64

EVENT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"model": ReplyEvent, "description": "Each reply ends with `done` or `error`."}
}


@router.post("/messages/stream", response_class=EventSourceResponse, responses=EVENT_RESPONSES)
async def send_prompt(
    body: SendRequest, user: CurrentUser, session: DatabaseSession, context: Context, runner: Runner
) -> EventSourceResponse:
    """Store a prompt and stream its replies, which continue if the connection is lost.

    A repeated request streams the same replies again from their first character.
    """
    start_event, jobs = await sending.send_prompt(session, context, user=user, request=body)
    return await commit_and_stream(
        session, context, runner, user_id=user.id, start_event=start_event, jobs=jobs
    )


@router.get("/messages/stream", response_class=EventSourceResponse, responses=EVENT_RESPONSES)
async def resume_replies(
    message_ids: Annotated[list[UUID], Query(alias="messageId", max_length=MAX_RESUMED_REPLIES)],
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    runner: Runner,
) -> EventSourceResponse:
    """Stream running or finished replies from their first character."""
    subscriptions = await subscribe_to_replies(
        session, runner, user_id=user.id, message_ids=message_ids
    )
    return create_event_response(context, user_id=user.id, subscriptions=subscriptions)


@router.post(
    "/messages/{message_id}/retry", response_class=EventSourceResponse, responses=EVENT_RESPONSES
)
async def retry_reply(
    message_id: UUID,
    body: RetryRequest,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    runner: Runner,
) -> EventSourceResponse:
    """Generate a failed reply again, under the same message id."""
    start_event, jobs = await retrying.retry_reply(
        session, context, user=user, message_id=message_id, request=body
    )
    return await commit_and_stream(
        session, context, runner, user_id=user.id, start_event=start_event, jobs=jobs
    )


@router.post("/messages/{message_id}/cancel")
async def cancel_reply(
    message_id: UUID, user: CurrentUser, session: DatabaseSession, runner: Runner
) -> Message:
    """Stop a reply, keeping its text. A finished reply is returned unchanged.

    A reply that another process runs is returned as streaming, and stops at its next checkpoint.
    """
    stored = await get_stored_reply(session, user_id=user.id, message_id=message_id)
    if attempt := stored.running_attempt:
        await request_cancellation(session, condition=ReplyAttemptRow.id == attempt.id)
        await session.commit()
        runner.stop_attempt(attempt.id)
        await runner.wait_until_settled(attempt.id)
        stored = await get_stored_reply(session, user_id=user.id, message_id=message_id)
    return stored.message


@router.post("/messages/estimate")
async def estimate_prompt_cost(
    body: EstimateRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> CostEstimate:
    return await previews.estimate_prompt_cost(session, context, user=user, request=body)


@router.post("/messages/context")
async def preview_context(
    body: ContextPreviewRequest, user: CurrentUser, session: DatabaseSession, context: Context
) -> ContextPreview:
    return await previews.preview_context(session, context, user=user, request=body)
