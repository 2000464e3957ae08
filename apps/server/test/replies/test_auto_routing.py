import pytest

from test.support.provider_keys import put_provider_key

AUTO = [None]


@pytest.mark.parametrize(
    ("prompt", "expected_model_id", "expected_class"),
    [
        ("Where should I travel in May?", "gpt-6-luna", "general"),
        ("write a Python function to reverse a list", "gemini-helium", "code"),
        ("Draw a picture of a lighthouse", "gemini-nano-banana-3", "image"),
    ],
)
async def test_auto_selects_the_cheapest_capable_model_and_says_why(
    chat, prompt, expected_model_id, expected_class
):
    reply = (await chat.send_prompt(prompt, model_ids=AUTO)).reply

    assert (reply["modelId"], reply["routedAuto"]) == (expected_model_id, True)
    assert reply["routingReason"] == {"promptClass": expected_class, "isKeyPreferred": False}


async def test_auto_prefers_the_provider_of_the_users_key(chat):
    await put_provider_key(chat.client, "google")

    reply = (await chat.send_prompt(model_ids=AUTO)).reply

    assert (reply["provider"], reply["routingReason"]["isKeyPreferred"]) == ("google", True)


async def test_auto_skips_providers_without_a_key(chat, fake_gateway):
    fake_gateway.operator_provider_ids = {"google"}

    assert (await chat.send_prompt(model_ids=AUTO)).reply["provider"] == "google"


async def test_auto_answers_in_text_if_no_image_model_is_available(chat, fake_gateway):
    fake_gateway.operator_provider_ids = {"anthropic"}

    reply = (await chat.send_prompt("Draw a picture of a lighthouse", model_ids=AUTO)).reply

    assert reply["routingReason"]["promptClass"] == "general"


async def test_retry_keeps_the_routing_reason(chat, fake_gateway):
    fake_gateway.fail_after(0)
    failed_reply = (await chat.send_prompt(model_ids=AUTO)).reply

    reply = (await chat.retry_reply(failed_reply)).reply

    assert (reply["routedAuto"], reply["routingReason"]) == (True, failed_reply["routingReason"])
