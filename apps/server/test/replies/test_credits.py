import asyncio

import pytest

from branchlight.credits.pricing import TYPICAL_OUTPUT_TOKENS
from test.fakes.scripts import ReplyScript
from test.support.chat import ANTHROPIC_MODEL_ID, COMPARED_MODEL_IDS, OPENAI_MODEL_ID, Chat
from test.support.clients import get_json
from test.support.credits import get_credit_balance
from test.support.replies import (
    INITIAL_BALANCE,
    list_ledger_deltas,
    override_model,
    set_credit_balance,
)

# At 20 credits per 1,000 input tokens its input costs 10, so its minimum is 11.
PROMPT_OF_500_TOKENS = "abc" * 500


async def test_reply_is_charged_for_the_providers_token_counts(chat, context, fake_gateway):
    override_model(context, OPENAI_MODEL_ID, credit_per_1k_in=3, credit_per_1k_out=15)
    fake_gateway.enqueue_script(ReplyScript(tokens_in=200, tokens_out=1_360))

    reply = (await chat.send_prompt()).reply

    assert (reply["tokensIn"], reply["tokensOut"], reply["creditsCharged"]) == (200, 1_360, 21)
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - 21


async def test_reasoning_tokens_count_as_output(chat, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(text=" word" * 20, reasoning_token_count=409))

    assert (await chat.send_prompt()).reply["tokensOut"] == 429


async def test_minimum_is_reserved_while_the_reply_runs(chat, fake_gateway):
    fake_gateway.pause_after(0)

    await chat.start_prompt(PROMPT_OF_500_TOKENS)

    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - 11


async def test_excess_reservation_is_refunded(chat, context, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(tokens_in=100, tokens_out=10))

    reply = (await chat.send_prompt(PROMPT_OF_500_TOKENS)).reply

    assert await list_ledger_deltas(context, attempt_id=reply["id"]) == [-11, 8]


async def test_failed_reply_is_refunded(chat, fake_gateway):
    fake_gateway.fail_after(3)

    reply = (await chat.send_prompt()).reply

    assert reply["creditsCharged"] == 0
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_request_below_the_minimum_is_refused_and_stores_nothing(chat, context, user_id):
    await set_credit_balance(context, user_id, 10)

    response = await chat.post_prompt(PROMPT_OF_500_TOKENS)

    assert (response.status_code, response.json()["code"]) == (402, "insufficient_credits")
    assert (await get_json(chat.client, "/conversations"))["items"] == []


async def test_request_at_the_minimum_is_accepted(chat, context, user_id):
    await set_credit_balance(context, user_id, 11)

    assert (await chat.post_prompt(PROMPT_OF_500_TOKENS)).status_code == 200


async def test_minimum_is_summed_over_the_columns(chat, context, user_id, fake_gateway):
    model_ids = [*COMPARED_MODEL_IDS, "gpt-6-luna"]
    for model_id in model_ids:
        override_model(context, model_id, credit_per_1k_in=20)
    await set_credit_balance(context, user_id, 12)

    response = await chat.post_prompt(PROMPT_OF_500_TOKENS, model_ids=model_ids)

    assert response.status_code == 402
    assert fake_gateway.calls == []


async def test_columns_share_the_remaining_balance(chat, context, user_id, fake_gateway):
    await set_credit_balance(context, user_id, 2 * 11 + 18)

    await chat.send_prompt(PROMPT_OF_500_TOKENS, model_ids=[OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID])

    # Each column has 1 + 9 credits for output, at 100 credits per 1,000 tokens.
    assert [request.max_output_tokens for request in fake_gateway.requests] == [100, 100]


async def test_reply_cut_short_by_the_balance_says_so(chat, context, user_id, fake_gateway):
    await set_credit_balance(context, user_id, 12)
    fake_gateway.reply_with(" word" * 50)

    reply = (await chat.send_prompt(PROMPT_OF_500_TOKENS)).reply

    assert (reply["content"], reply["finishReason"]) == (" word" * 20, "credit_limit")


async def test_reply_cut_short_by_the_model_does_not_blame_the_balance(chat, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(finish_reason="length"))

    assert (await chat.send_prompt()).reply["finishReason"] == "length"


async def test_balance_spent_on_reasoning_alone_is_refunded(chat, context, user_id, fake_gateway):
    await set_credit_balance(context, user_id, 12)
    fake_gateway.enqueue_script(ReplyScript(reasoning_token_count=20))

    reply = (await chat.send_prompt(PROMPT_OF_500_TOKENS)).reply

    assert (reply["status"], reply["errorCode"]) == ("failed", "insufficient_credits")
    assert await get_credit_balance(chat.client) == 12


async def test_charge_stops_at_the_balance(chat, context, user_id, fake_gateway):
    await set_credit_balance(context, user_id, 30)
    fake_gateway.enqueue_script(ReplyScript(text="Answer", tokens_in=100_000))

    assert (await chat.send_prompt()).reply["creditsCharged"] == 30
    assert await get_credit_balance(chat.client) == 0


@pytest.mark.settings(max_concurrent_replies=50)
async def test_parallel_sends_leave_a_small_balance_equal_to_its_ledger(chat, context, user_id):
    await set_credit_balance(context, user_id, 60)

    responses = await asyncio.gather(*(Chat(chat.client).post_prompt() for _ in range(50)))

    balance = await get_credit_balance(chat.client)
    assert {response.status_code for response in responses} == {200, 402}
    assert 0 <= balance == sum(await list_ledger_deltas(context, user_id=user_id))


async def test_estimate_is_the_charge_of_a_typical_reply(chat, fake_gateway):
    fake_gateway.enqueue_script(ReplyScript(tokens_out=TYPICAL_OUTPUT_TOKENS))

    estimate = await chat.estimate_cost(PROMPT_OF_500_TOKENS)
    reply = (await chat.send_prompt(PROMPT_OF_500_TOKENS)).reply

    assert estimate["estimatedCredits"] == reply["creditsCharged"]


@pytest.mark.parametrize(("balance", "is_affordable"), [(21, False), (22, True)])
async def test_estimate_predicts_a_refusal(chat, context, user_id, balance, is_affordable):
    await set_credit_balance(context, user_id, balance)

    estimate = await chat.estimate_cost(
        PROMPT_OF_500_TOKENS, model_ids=[OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID]
    )

    assert (estimate["minimumCredits"], estimate["isAffordable"]) == (22, is_affordable)
