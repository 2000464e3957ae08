import pytest

from branchlight.comparisons.models import CompareGroupRow
from test.support.clients import get_json
from test.support.conversations import ConversationBuilder
from test.support.provider_keys import put_provider_key


async def get_model_info(client, model_id):
    page = await get_json(client, "/models")
    return next(model for model in page["items"] if model["id"] == model_id)


async def add_comparison(context, user_id, *, kept_model_id):
    conversation = ConversationBuilder(context, user_id)
    prompt = await conversation.add_messages("prompt")
    group = CompareGroupRow(
        conversation_id=conversation.id,
        prompt_message_id=prompt.id,
        model_ids=["gpt-6.2-sol", "gemini-helium"],
    )
    async with context.session_factory() as session:
        session.add(group)
        await session.commit()
        for model_id in group.model_ids:
            await conversation.add_messages(
                model_id, parent="prompt", model_id=model_id, compare_group_id=group.id
            )
        group.kept_message_id = kept_model_id and conversation.messages[kept_model_id].id
        await session.commit()


async def test_model_has_its_prices_and_a_typical_cost(api_client):
    assert await get_model_info(api_client, "gpt-6.2-sol") == {
        "id": "gpt-6.2-sol",
        "provider": "openai",
        "providerLabel": "OpenAI",
        "label": "GPT-6.2 Sol",
        "description": "Balanced, for code and analysis",
        "capabilities": ["chat", "code", "long_context", "vision"],
        "creditPer1kIn": 20,
        "creditPer1kOut": 100,
        "creditPerImage": 0,
        "contextWindowTokens": 336_000,
        "maxOutputTokens": 64_000,
        "paymentMode": "credits",
        "typicalCreditCost": 100,
        "keptCount": 0,
        "comparedCount": 0,
    }


async def test_model_without_any_key_needs_one(api_client, fake_gateway):
    fake_gateway.operator_provider_ids.remove("google")

    assert (await get_model_info(api_client, "gemini-helium"))["paymentMode"] == "needs_key"


@pytest.mark.parametrize(("use_key", "expected_mode"), [(True, "key"), (False, "credits")])
async def test_payment_mode_follows_the_users_choice(api_client, use_key, expected_mode):
    await put_provider_key(api_client, "google", useKey=use_key)

    assert (await get_model_info(api_client, "gemini-helium"))["paymentMode"] == expected_mode


async def test_rejected_key_does_not_fall_back_to_credits(api_client):
    await put_provider_key(api_client, "google", key="invalid-key-1234")
    await api_client.post("/provider-keys/google/test")

    assert (await get_model_info(api_client, "gemini-helium"))["paymentMode"] == "needs_key"


async def test_kept_count_covers_only_decided_comparisons(api_client, context, user_id):
    for kept_model_id in ("gemini-helium", "gpt-6.2-sol", "gemini-helium", None):
        await add_comparison(context, user_id, kept_model_id=kept_model_id)

    model = await get_model_info(api_client, "gemini-helium")

    assert (model["keptCount"], model["comparedCount"]) == (2, 3)


async def test_kept_count_excludes_other_users(other_api_client, context, user_id):
    await add_comparison(context, user_id, kept_model_id="gemini-helium")

    assert (await get_model_info(other_api_client, "gemini-helium"))["comparedCount"] == 0
