import pytest

from branchlight.providers.gateway import FailureKind, ImagePart
from test.support.attachments import upload_file
from test.support.catalog import CATALOG
from test.support.chat import OPENAI_MODEL_ID
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, list_turns, set_credit_balance

IMAGE_MODEL = CATALOG.find_model("gemini-nano-banana-3")


async def test_image_is_stored_as_an_attachment_of_the_reply(chat):
    [image] = (await chat.send_prompt(model_ids=[IMAGE_MODEL.id])).reply["attachments"]

    response = await chat.client.get(f"/attachments/{image['id']}")
    assert image["kind"] == "generated_image"
    assert response.content.startswith(b"\x89PNG")


@pytest.mark.parametrize("model_id", [None, OPENAI_MODEL_ID])
async def test_image_toggle_selects_an_image_model(chat, model_id):
    reply = (await chat.send_prompt(model_ids=[model_id], generatesImage=True)).reply

    assert reply["modelId"] == IMAGE_MODEL.id


async def test_image_costs_its_fixed_price(chat):
    await chat.send_prompt(generatesImage=True)

    assert await get_credit_balance(chat.client) == INITIAL_BALANCE - IMAGE_MODEL.credit_per_image


async def test_image_is_refused_below_its_price(chat, context, user_id):
    await set_credit_balance(context, user_id, IMAGE_MODEL.credit_per_image - 1)

    assert (await chat.post_prompt(generatesImage=True)).status_code == 402


@pytest.mark.parametrize("failure", [FailureKind.REFUSED, FailureKind.PROVIDER_ERROR])
async def test_failed_image_is_refunded(chat, fake_gateway, failure):
    fake_gateway.fail_after(0, kind=failure)

    await chat.send_prompt(generatesImage=True)

    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


@pytest.mark.settings(image_timeout_seconds=0.1)
async def test_image_has_its_own_timeout(chat, fake_gateway):
    fake_gateway.pause_after(0)

    assert (await chat.send_prompt(generatesImage=True)).reply["errorCode"] == "model_timeout"


async def test_image_model_receives_only_the_prompt(chat, fake_gateway):
    reply = (await chat.send_prompt()).reply

    await chat.send_prompt("A lighthouse", parent=reply, generatesImage=True)

    assert list_turns(fake_gateway.requests[-1]) == [("user", "A lighthouse")]


async def test_image_request_with_a_file_is_refused(chat):
    response = await chat.post_prompt(files=[await upload_file(chat.client)], generatesImage=True)

    assert response.json()["code"] == "attachment_unsupported"


async def test_follow_up_shows_the_generated_image_to_the_model(chat, fake_gateway):
    reply = (await chat.send_prompt(generatesImage=True)).reply

    await chat.send_prompt("Describe it", parent=reply)

    assert isinstance(fake_gateway.requests[-1].turns[-1].parts[0], ImagePart)


async def test_retry_of_an_image_with_auto_is_an_image(chat, fake_gateway):
    fake_gateway.fail_after(0)
    failed_reply = (await chat.send_prompt(generatesImage=True)).reply

    assert (await chat.retry_reply(failed_reply, modelId=None)).reply["modelId"] == IMAGE_MODEL.id
