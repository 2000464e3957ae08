from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from branchlight.accounts.models import UserRow
from branchlight.context import ServerContext
from branchlight.conversations.models import MessageRow
from branchlight.database import get_current_time
from branchlight.feedback.mail import MailSender
from branchlight.feedback.models import FeedbackRow

MAIL_RETRY_PERIOD = timedelta(days=3)


async def send_feedback_mail(context: ServerContext, *, feedback_id: str) -> None:
    """Send the operator's copy and the user's receipt, unless they have been sent."""
    mail_sender = context.services.mail_sender
    async with context.session_factory.begin() as session:
        if feedback := await _claim_mail(
            session, feedback_id, FeedbackRow.is_operator_copy_pending
        ):
            await _send_operator_copy(session, mail_sender, feedback)
    async with context.session_factory.begin() as session:
        if feedback := await _claim_mail(session, feedback_id, FeedbackRow.is_receipt_pending):
            await _send_receipt(session, mail_sender, feedback)


async def retry_feedback_mail(context: ServerContext) -> None:
    async with context.session_factory() as session:
        feedback_ids = await session.scalars(
            select(FeedbackRow.id).where(
                FeedbackRow.is_operator_copy_pending | FeedbackRow.is_receipt_pending,
                FeedbackRow.created_at > get_current_time() - MAIL_RETRY_PERIOD,
            )
        )
    for feedback_id in feedback_ids:
        await context.services.task_queue.enqueue(send_feedback_mail, feedback_id=str(feedback_id))


async def _claim_mail(
    session: AsyncSession, feedback_id: str, is_pending: InstrumentedAttribute[bool]
) -> FeedbackRow | None:
    """Clear `is_pending` and return the row, if it was set. A failure to send rolls this back."""
    return await session.scalar(
        update(FeedbackRow)
        .where(FeedbackRow.id == UUID(feedback_id), is_pending)
        .values({is_pending: False})
        .returning(FeedbackRow)
    )


async def _send_operator_copy(
    session: AsyncSession, mail_sender: MailSender, feedback: FeedbackRow
) -> None:
    subject = "Branchlight feedback"
    author_address = await _find_author_address(session, feedback)
    body = f"{feedback.text}\n\nFrom: {author_address or 'no address'}\nFeedback id: {feedback.id}"
    if feedback.reported_message_id is not None:
        reply = await session.get_one(MessageRow, feedback.reported_message_id)
        subject = "Branchlight report of a reply"
        body += f"\n\nReported reply {reply.id} by {reply.model_id}:\n\n{reply.content}"
    await mail_sender.send_to_operator(subject=subject, body=body)


async def _send_receipt(
    session: AsyncSession, mail_sender: MailSender, feedback: FeedbackRow
) -> None:
    if address := await _find_author_address(session, feedback):
        await mail_sender.send_to_user(
            address=address,
            subject="We received your feedback",
            body=f"Thank you for helping to make Branchlight better. You wrote:\n\n{feedback.text}",
        )


async def _find_author_address(session: AsyncSession, feedback: FeedbackRow) -> str | None:
    return await session.scalar(select(UserRow.email).where(UserRow.id == feedback.user_id))
