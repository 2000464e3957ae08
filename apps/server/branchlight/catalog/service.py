"""The catalogue's models as one user sees them."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.catalog.schemas import ModelInfo, PaymentMode
from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations.models import ConversationRow, MessageRow, MessageStatus
from branchlight.credits.pricing import calculate_typical_charge
from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.service import list_provider_keys
from branchlight.providers.gateway import ModelGateway

# A prompt with a few earlier turns.
TYPICAL_INPUT_TOKENS = 1_000


async def list_model_infos(
    session: AsyncSession, *, user_id: UUID, catalog: Catalog, gateway: ModelGateway
) -> list[ModelInfo]:
    keys = await list_provider_keys(session, user_id=user_id)
    key_statuses = {key.provider: key.status for key in keys if key.use_key}
    counts_by_model = await _count_kept_answers(session, user_id=user_id)
    model_infos = []
    for model in catalog.models:
        kept_count, compared_count = counts_by_model.get(model.id, (0, 0))
        model_info = ModelInfo(
            **model.model_dump(exclude={"capabilities"}),
            capabilities=sorted(model.capabilities),
            provider_label=catalog.providers[model.provider].label,
            payment_mode=_get_payment_mode(model.provider, key_statuses, gateway),
            typical_credit_cost=calculate_typical_charge(
                model=model, tokens_in=TYPICAL_INPUT_TOKENS
            ),
            kept_count=kept_count,
            compared_count=compared_count,
        )
        model_infos.append(model_info)
    return model_infos


def _get_payment_mode(
    provider_id: str, key_statuses: Mapping[str, KeyStatus], gateway: ModelGateway
) -> PaymentMode:
    if status := key_statuses.get(provider_id):
        return PaymentMode.NEEDS_KEY if status is KeyStatus.INVALID else PaymentMode.KEY
    return PaymentMode.CREDITS if gateway.has_operator_key(provider_id) else PaymentMode.NEEDS_KEY


async def _count_kept_answers(
    session: AsyncSession, *, user_id: UUID
) -> dict[str | None, tuple[int, int]]:
    """Return (kept, complete) answer counts by model id, over comparisons with a kept answer."""
    is_kept = MessageRow.id == CompareGroupRow.kept_message_id
    rows = await session.execute(
        select(MessageRow.model_id, func.count().filter(is_kept), func.count())
        .join(CompareGroupRow, CompareGroupRow.id == MessageRow.compare_group_id)
        .join(ConversationRow, ConversationRow.id == CompareGroupRow.conversation_id)
        .where(
            ConversationRow.user_id == user_id,
            ConversationRow.deleted_at.is_(None),
            CompareGroupRow.kept_message_id.is_not(None),
            MessageRow.status == MessageStatus.COMPLETE,
        )
        .group_by(MessageRow.model_id)
    )
    return {model_id: (kept_count, answer_count) for model_id, kept_count, answer_count in rows}
