"""Arranges and inspects the state behind replies that the API does not expose."""

from uuid import uuid4

from sqlalchemy import select

from branchlight.accounts.service import lock_credit_balance
from branchlight.credits.ledger import record_purchase
from branchlight.credits.models import CreditTxnRow
from branchlight.replies.models import ReplyAttemptRow
from test.support.waiting import wait_until

INITIAL_BALANCE = 100_000


async def set_credit_balance(context, user_id, credit_balance):
    async with context.session_factory.begin() as session:
        credit_amount = credit_balance - await lock_credit_balance(session, user_id=user_id)
        await record_purchase(
            session, user_id=user_id, credit_amount=credit_amount, reference=uuid4().hex
        )


async def list_ledger_deltas(context, **filters):
    statement = select(CreditTxnRow.delta).filter_by(**filters).order_by(CreditTxnRow.created_at)
    async with context.session_factory() as session:
        return (await session.scalars(statement)).all()


def override_model(context, model_id, **fields):
    models = [
        model.model_copy(update=fields) if model.id == model_id else model
        for model in context.catalog.models
    ]
    context.catalog = context.catalog.model_copy(update={"models": models})


def limit_input_tokens(context, model_id, token_count):
    max_output_tokens = context.catalog.find_model(model_id).max_output_tokens
    override_model(context, model_id, context_window_tokens=max_output_tokens + token_count)


async def wait_for_attempt(context, **filters):
    async def find_attempt():
        async with context.session_factory() as session:
            return await session.scalar(select(ReplyAttemptRow).filter_by(**filters))

    return await wait_until(find_attempt)


def list_turns(chat_request):
    return [(turn.role, turn.text) for turn in chat_request.turns]
