"""The message rows of a new prompt, and of a reply that is about to be generated."""

from uuid import UUID

from branchlight.conversations.models import MessageRole, MessageRow, MessageStatus
from branchlight.replies.jobs import ReplyPlan


def create_prompt(*, message_id: UUID, content: str) -> MessageRow:
    return MessageRow(
        id=message_id,
        role=MessageRole.USER,
        content=content,
        # These are the defaults, but SQLAlchemy batches only rows that set the same columns.
        status=MessageStatus.COMPLETE,
        routed_auto=False,
        is_key_paid=False,
        trimmed_message_count=0,
        trimmed_attachment_names=[],
    )


def create_reply(*, message_id: UUID, plan: ReplyPlan) -> MessageRow:
    """Return a streaming reply that is not yet in a tree."""
    reply = MessageRow(id=message_id, role=MessageRole.ASSISTANT)
    reset_reply(reply, plan=plan)
    return reply


def reset_reply(reply: MessageRow, *, plan: ReplyPlan) -> None:
    routing_reason = plan.selection.routing_reason
    reply.status = MessageStatus.STREAMING
    reply.content = ""
    reply.error_code = None
    reply.duration_ms = None
    reply.model_id = plan.model.id
    reply.model_label = plan.model.label
    reply.provider = plan.model.provider
    reply.routed_auto = routing_reason is not None
    reply.routing_reason = routing_reason.model_dump() if routing_reason else None
    reply.is_key_paid = plan.is_key_paid
    reply.trimmed_message_count = plan.model_context.trimmed_message_count
    reply.trimmed_attachment_names = [
        attachment.file_name for attachment in plan.model_context.trimmed_attachments
    ]
