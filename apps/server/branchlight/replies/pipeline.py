"""The path of every model call: chat, Compare, Merge, Differences and images.

    select_model → build_context → reserve_credits → generate_reply → settle_reply

A request runs the first three steps in one short transaction, in which it also stores the
messages. After the commit, `ReplyRunner` runs the last two in a task that outlives the request
and holds no database connection while the model streams. A cost estimate and "What the model
sees" stop after the second step.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.context import ServerContext
from branchlight.provider_keys.service import load_active_keys
from branchlight.replies.jobs import ReplyPlan
from branchlight.replies.model_context import build_context
from branchlight.replies.model_selection import OutputKind, select_model
from branchlight.replies.sources import ContextSources


async def plan_replies(
    session: AsyncSession,
    context: ServerContext,
    *,
    user_id: UUID,
    sources: ContextSources,
    model_ids: Sequence[str | None],
    output_kind: OutputKind,
) -> list[ReplyPlan]:
    """Select a model and build its context for each of `model_ids`. None is Auto."""
    keys = await load_active_keys(session, user_id=user_id, cipher=context.key_cipher)
    plans = []
    for model_id in model_ids:
        selection = select_model(
            context, model_id=model_id, prompt=sources.prompt, output_kind=output_kind, keys=keys
        )
        model_context = build_context(sources, catalog=context.catalog, model=selection.model)
        plans.append(ReplyPlan(selection, model_context))
    return plans
