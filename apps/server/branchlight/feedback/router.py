from contextlib import suppress

from fastapi import APIRouter

from branchlight.dependencies import Context, CurrentUser, DatabaseSession
from branchlight.errors import ServiceUnavailableError
from branchlight.feedback.schemas import Feedback, FeedbackCreate
from branchlight.feedback.service import create_feedback
from branchlight.feedback.tasks import send_feedback_mail

router = APIRouter(tags=["feedback"])


@router.post("/feedback")
async def send_feedback(
    body: FeedbackCreate, user: CurrentUser, context: Context, session: DatabaseSession
) -> Feedback:
    feedback = await create_feedback(session, user_id=user.id, submission=body)
    await session.commit()
    # Without Redis, `retry_feedback_mail` queues the task later.
    with suppress(ServiceUnavailableError):
        await context.services.task_queue.enqueue(send_feedback_mail, feedback_id=str(feedback.id))
    return Feedback.model_validate(feedback)
