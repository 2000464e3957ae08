"""The path of every model call: chat, Compare, Merge, Differences and images.

    1. select_model      model_selection.py
    2. build_context     model_context.py
    3. reserve_credits   reservation.py
    4. generate_reply    generation.py
    5. settle_reply      settlement.py

A request runs the first three steps in one short transaction, in which it also stores the
messages: `send_prompt` is the example to read. After the commit, `ReplyRunner` runs the last two
in tasks that outlive the request and hold no database connection while the model streams.

This module joins the first two steps. A cost estimate and "What the model sees" run only those.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.schemas import SessionUser
from branchlight.context import ServerContext
from branchlight.conversations.models import ConversationRow, MessageRow
from branchlight.conversations.tree import get_message
from branchlight.provider_keys.service import load_active_keys
from branchlight.replies.jobs import ReplyPlan
from branchlight.replies.model_context import build_context
from branchlight.replies.model_selection import OutputKind, select_model
from branchlight.replies.schemas import PromptRequest
from branchlight.replies.sources import ContextSources, load_sources


@dataclass(frozen=True)
class PlannedPrompt:
    parent: MessageRow | None
    sources: ContextSources
    plans: list[ReplyPlan]


async def plan_prompt(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    conversation: ConversationRow,
    request: PromptRequest,
    model_ids: Sequence[str | None],
) -> PlannedPrompt:
    parent = None
    if request.parent_id is not None:
        parent = await get_message(
            session, conversation_id=conversation.id, message_id=request.parent_id
        )
    sources = await load_sources(
        session, user=user, conversation=conversation, parent=parent, prompt=request.prompt
    )
    plans = await plan_replies(
        session,
        context,
        user=user,
        sources=sources,
        model_ids=model_ids,
        output_kind=OutputKind.IMAGE if request.generates_image else OutputKind.ANY,
    )
    return PlannedPrompt(parent, sources, plans)


async def plan_replies(
    session: AsyncSession,
    context: ServerContext,
    *,
    user: SessionUser,
    sources: ContextSources,
    model_ids: Sequence[str | None],
    output_kind: OutputKind,
) -> list[ReplyPlan]:
    """Select a model and build its context for each of `model_ids`. None is Auto."""
    keys = {}
    if user.has_provider_keys:
        keys = await load_active_keys(session, user_id=user.id, cipher=context.key_cipher)
    plans = []
    for model_id in model_ids:
        selection = select_model(
            context, model_id=model_id, prompt=sources.prompt, output_kind=output_kind, keys=keys
        )
        model_context = build_context(sources, catalog=context.catalog, model=selection.model)
        plans.append(ReplyPlan(selection, model_context))
    return plans
