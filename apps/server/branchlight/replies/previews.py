"""Cost estimates and "What the model sees", from the code that sends and charges."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import User
from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow
from branchlight.conversations.naming import SOURCE_PREFIX_LENGTH, create_preview
from branchlight.conversations.tree import find_conversation, get_message
from branchlight.errors import NotFoundError
from branchlight.replies.jobs import ReplyPlan
from branchlight.replies.model_context import ContextEntry, ModelContext
from branchlight.replies.model_selection import OutputKind
from branchlight.replies.pipeline import plan_replies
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
from branchlight.replies.sources import ContextSources, load_sources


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
    session: AsyncSession, context: ServerContext, *, user: User, request: EstimateRequest
) -> CostEstimate:
    _, plans = await _plan_prompt(session, context, user, request, request.model_ids)
    return estimate_cost(plans, credit_balance=user.credit_balance)


async def preview_context(
    session: AsyncSession, context: ServerContext, *, user: User, request: ContextPreviewRequest
) -> ContextPreview:
    sources, [plan] = await _plan_prompt(session, context, user, request, [request.model_id])
    model_context = plan.model_context
    return ContextPreview(
        model_id=plan.model.id,
        model_label=plan.model.label,
        persona=sources.persona if model_context.system_text else None,
        memory_items=sources.memory_items if model_context.system_text else [],
        messages=[
            *_describe_messages(model_context.trimmed_entries, is_trimmed=True),
            *_describe_messages(model_context.entries, is_trimmed=False),
        ],
        files=_describe_files(model_context),
        token_count=model_context.token_count,
        max_input_tokens=plan.model.max_input_tokens,
        trimmed_message_count=model_context.trimmed_message_count,
    )


async def _plan_prompt(
    session: AsyncSession,
    context: ServerContext,
    user: User,
    request: PromptRequest,
    model_ids: Sequence[str | None],
) -> tuple[ContextSources, list[ReplyPlan]]:
    conversation = (
        await find_conversation(session, user_id=user.id, conversation_id=request.conversation_id)
        or request.new_conversation
    )
    if conversation is None:
        raise NotFoundError("Conversation")
    parent = None
    if request.parent_id is not None:
        if not isinstance(conversation, ConversationRow):
            raise NotFoundError("Message")
        parent = await get_message(
            session, conversation_id=conversation.id, message_id=request.parent_id
        )
    sources = await load_sources(
        session, user=user, conversation=conversation, parent=parent, prompt=request.prompt
    )
    plans = await plan_replies(
        session,
        context,
        user_id=user.id,
        sources=sources,
        model_ids=model_ids,
        output_kind=OutputKind.IMAGE if request.generates_image else OutputKind.ANY,
    )
    return sources, plans


def _describe_messages(
    entries: Sequence[ContextEntry], *, is_trimmed: bool
) -> list[ContextMessage]:
    return [
        ContextMessage(
            message_id=entry.message.message_id,
            role=entry.message.role,
            preview=create_preview(entry.message.text[:SOURCE_PREFIX_LENGTH]),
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
