"""Stores the messages of a sample chat, with their comparison, merge and charges."""

from datetime import timedelta
from uuid import uuid4, uuid5

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.accounts.service import lock_credit_balance
from branchlight.catalog.catalog import Catalog
from branchlight.catalog.tokens import estimate_token_count
from branchlight.comparisons.models import CompareGroupRow
from branchlight.conversations import tree
from branchlight.conversations.models import (
    BranchOrigin,
    BranchRow,
    ConversationRow,
    FinishReason,
    MessageRole,
    MessageRow,
)
from branchlight.conversations.schemas import RoutingReason
from branchlight.credits.ledger import record_usage
from branchlight.credits.models import AttemptPhase, CreditTxnRow
from branchlight.credits.pricing import calculate_charge
from branchlight.job_state import JobState
from branchlight.merges.models import MergeJobRow
from branchlight.replies.models import AttemptKind, AttemptState, ReplyAttemptRow
from dev.seeding.samples import SampleMerge, SampleMessage

MESSAGE_INTERVAL = timedelta(minutes=1)
INPUT_TOKEN_COUNT = 150
MILLISECONDS_PER_TOKEN = 25


class SampleTreeWriter:
    def __init__(
        self, session: AsyncSession, catalog: Catalog, conversation: ConversationRow
    ) -> None:
        self._session = session
        self._catalog = catalog
        self._conversation = conversation
        self._messages_by_key: dict[str, MessageRow] = {}
        self._previous_message: MessageRow | None = None

    async def add_message(self, sample: SampleMessage) -> None:
        message = self._create_message(sample)
        parent = self._messages_by_key[sample.parent] if sample.parent else self._previous_message
        await tree.append_message(
            self._session,
            conversation=self._conversation,
            parent=parent,
            message=message,
            branch_name=message.model_label or message.content,
        )
        previous_time = (self._previous_message or self._conversation).created_at
        self._conversation.updated_at = message.created_at = previous_time + MESSAGE_INTERVAL
        self._messages_by_key[sample.key or ""] = self._previous_message = message

        branch = await self._session.get_one(BranchRow, message.branch_id)
        branch.name = sample.branch_name or branch.name
        if sample.comparison:
            await self._add_to_comparison(message, branch, is_kept=sample.comparison == "kept")
        elif sample.merge:
            await self._add_merge_job(message, branch, sample.merge)
        elif sample.model_id:
            await self._charge_reply(message, AttemptKind.CHAT)

    def _create_message(self, sample: SampleMessage) -> MessageRow:
        if sample.model_id is None:
            return MessageRow(id=uuid4(), role=MessageRole.USER, content=sample.content)
        model = self._catalog.find_model(sample.model_id) or self._catalog.models[0]
        tokens_out = estimate_token_count(len(sample.content.encode()))
        reply = MessageRow(
            id=uuid4(),
            role=MessageRole.ASSISTANT,
            content=sample.content,
            model_id=model.id,
            model_label=model.label,
            provider=model.provider,
            finish_reason=FinishReason.STOP,
            tokens_in=INPUT_TOKEN_COUNT,
            tokens_out=tokens_out,
            credits_charged=calculate_charge(
                model=model, tokens_in=INPUT_TOKEN_COUNT, tokens_out=tokens_out
            ),
            duration_ms=tokens_out * MILLISECONDS_PER_TOKEN,
        )
        if sample.prompt_class:
            reason = RoutingReason(prompt_class=sample.prompt_class, is_key_preferred=False)
            reply.routed_auto = True
            reply.routing_reason = reason.model_dump()
        return reply

    async def _add_to_comparison(
        self, reply: MessageRow, branch: BranchRow, *, is_kept: bool
    ) -> None:
        group_id = uuid5(self._conversation.id, str(reply.parent_id))
        if is_kept:
            self._session.add(
                CompareGroupRow(
                    id=group_id,
                    conversation_id=self._conversation.id,
                    prompt_message_id=reply.parent_id,
                    model_ids=[reply.model_id],
                    kept_message_id=reply.id,
                )
            )
        else:
            group = await self._session.get_one(CompareGroupRow, group_id)
            group.model_ids = [*group.model_ids, str(reply.model_id)]
            branch.origin = BranchOrigin.COMPARE
        reply.compare_group_id = group_id
        reply.kept = is_kept
        await self._charge_reply(reply, AttemptKind.COMPARE)

    async def _add_merge_job(
        self, reply: MessageRow, branch: BranchRow, merge: SampleMerge
    ) -> None:
        branch.origin = BranchOrigin.MERGE
        self._session.add(
            MergeJobRow(
                id=uuid4(),
                conversation_id=self._conversation.id,
                source_message_ids=[self._messages_by_key[key].id for key in merge.excerpts],
                excerpts=list(merge.excerpts.values()),
                instructions=merge.instructions,
                model_id=reply.model_id,
                state=JobState.DONE,
                result_message_id=reply.id,
            )
        )
        await self._charge_reply(reply, AttemptKind.MERGE)

    async def _charge_reply(self, reply: MessageRow, kind: AttemptKind) -> None:
        user_id = self._conversation.user_id
        credit_balance = await lock_credit_balance(self._session, user_id=user_id)
        reply.credits_charged = min(reply.credits_charged, credit_balance)
        attempt = ReplyAttemptRow(
            id=reply.id,
            user_id=user_id,
            conversation_id=self._conversation.id,
            message_id=reply.id,
            kind=kind,
            model_id=reply.model_id,
            state=AttemptState.COMPLETE,
            credits_charged=reply.credits_charged,
            created_at=reply.created_at,
        )
        self._session.add(attempt)
        await record_usage(
            self._session,
            user_id=user_id,
            attempt_id=attempt.id,
            phase=AttemptPhase.RESERVATION,
            delta=-reply.credits_charged,
        )
        await self._session.execute(
            update(CreditTxnRow)
            .filter_by(attempt_id=attempt.id)
            .values(created_at=reply.created_at)
        )
