"""Cost estimates and "What the model sees", from the code that sends and charges."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow
from branchlight.conversations.naming import SOURCE_PREFIX_LENGTH, create_text_preview
from branchlight.conversations.tree import find_conversation
from branchlight.errors import NotFoundError
from branchlight.replies.jobs import ReplyPlan
from branchlight.replies.model_context import ContextEntry, ModelContext
from branchlight.replies.pipeline import PlannedPrompt, plan_prompt
from branchlight.replies.schemas import (
    ContextFile,
    ContextMessage,
    ContextPreview,
    ContextPreviewRequest,
    CostEstimate,
    EstimateRequest,
    ModelCostEstimate,
    PromptRequest,
)


def estimate_cost(plans: Sequence[ReplyPlan], *, credit_balance: int) -> CostEstimate:
    minimum_credits = sum(plan.minimum_credits for plan in plans)
    return CostEstimate(
        items=[
            ModelCostEstimate(
                model_id=plan.model.id,
                is_key_paid=plan.is_key_paid,
                estimated_credits=plan.estimated_credits,
            )
            for plan in plans
        ],
        estimated_credits=sum(plan.estimated_credits for plan in plans),
        minimum_credits=minimum_credits,
        is_affordable=credit_balance >= minimum_credits,
    )


async def estimate_prompt_cost(
    session: AsyncSession, context: ServerContext, *, user: SessionUser, request: EstimateRequest
) -> CostEstimate:
    planned = await _plan_draft(session, context, user, request, request.model_ids)
    return estimate_cost(planned.plans, credit_balance=user.credit_balance)


async def preview_context(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    request: ContextPreviewRequest,
) -> ContextPreview:
    planned = await _plan_draft(session, context, user, request, [request.model_id])
    [plan] = planned.plans
    model_context = plan.model_context
    return ContextPreview(
        model_id=plan.model.id,
        model_label=plan.model.label,
        persona=None if plan.is_image else planned.sources.persona,
        memory_items=[] if plan.is_image else planned.sources.memory_items,
        messages=[
            *_describe_messages(model_context.trimmed_entries, is_trimmed=True),
            *_describe_messages(model_context.entries, is_trimmed=False),
        ],
        files=_describe_files(model_context),
        token_count=model_context.token_count,
        max_input_tokens=plan.model.max_input_tokens,
        trimmed_message_count=model_context.trimmed_message_count,
    )


async def _plan_draft(
    session: AsyncSession,
    context: ServerContext,
    user: SessionUser,
    request: PromptRequest,
    model_ids: Sequence[str | None],
) -> PlannedPrompt:
    conversation = await find_conversation(
        session, user_id=user.id, conversation_id=request.conversation_id
    )
    if conversation is None:
        if request.new_conversation is None:
            raise NotFoundError("Conversation")
        # Never stored. Its id is new, because `request.conversation_id` can be another user's.
        conversation = ConversationRow(id=uuid4(), **dict(request.new_conversation))
    return await plan_prompt(
        session, context, user=user, conversation=conversation, request=request, model_ids=model_ids
    )


def _describe_messages(
    entries: Sequence[ContextEntry], *, is_trimmed: bool
) -> list[ContextMessage]:
    return [
        ContextMessage(
            message_id=entry.message.message_id,
            role=entry.message.role,
            preview=create_text_preview(entry.message.text[:SOURCE_PREFIX_LENGTH]),
            token_count=entry.token_count,
            is_trimmed=is_trimmed,
        )
        for entry in entries
        if entry.message.text
    ]


def _describe_files(model_context: ModelContext) -> list[ContextFile]:
    trimmed_files = [
        ContextFile(
            attachment_id=attachment.id,
            file_name=attachment.file_name,
            token_count=0,
            is_trimmed=True,
        )
        for attachment in model_context.trimmed_attachments
    ]
    sent_files = [
        ContextFile(
            attachment_id=file.attachment.id,
            file_name=file.attachment.file_name,
            token_count=file.token_count,
            is_trimmed=False,
        )
        for entry in model_context.entries
        for file in entry.files
    ]
    return trimmed_files + sent_files
