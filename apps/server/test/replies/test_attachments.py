from unittest.mock import AsyncMock

import pytest

from branchlight.attachments.storage import StorageError
from branchlight.providers.gateway import ImagePart, TextPart
from test.support.attachments import create_image_file, create_wav_file, upload_file
from test.support.catalog import CATALOG
from test.support.chat import GOOGLE_MODEL_ID, OPENAI_MODEL_ID
from test.support.credits import get_credit_balance
from test.support.replies import INITIAL_BALANCE, limit_input_tokens


@pytest.fixture
async def photo(api_client):
    return await upload_file(api_client, "photo.png", create_image_file())


@pytest.fixture
async def recording(api_client):
    return await upload_file(api_client, "call.wav", create_wav_file(duration_seconds=1))


@pytest.fixture
async def notes(api_client):
    """A file of 1,000 tokens."""
    return await upload_file(api_client, "notes.txt", b"abc" * 1_000)


def list_part_types(turn):
    return [type(part) for part in turn.parts]


async def test_model_receives_the_files_before_the_prompt(chat, fake_gateway, photo):
    await chat.send_prompt("What is this?", files=[photo])

    assert list_part_types(fake_gateway.requests[0].turns[0]) == [ImagePart, TextPart]


async def test_prompt_may_consist_of_a_file_alone(chat, fake_gateway, photo):
    await chat.send_prompt("", files=[photo])

    assert list_part_types(fake_gateway.requests[0].turns[0]) == [ImagePart]


async def test_stored_prompt_lists_its_files_in_order(chat, photo, notes):
    prompt = (await chat.send_prompt(files=[notes, photo])).prompt

    assert [file["id"] for file in prompt["attachments"]] == [notes["id"], photo["id"]]


async def test_files_of_earlier_prompts_are_sent_again(chat, fake_gateway, photo):
    reply = (await chat.send_prompt(files=[photo])).reply

    await chat.send_prompt(parent=reply)

    assert fake_gateway.requests[1].turns[0] == fake_gateway.requests[0].turns[0]


async def test_unreadable_file_is_refused_with_the_reason_before_any_charge(chat, recording):
    error = (await chat.post_prompt(files=[recording])).json()

    assert error["code"] == "attachment_unsupported"
    assert "call.wav" in error["message"]
    assert await get_credit_balance(chat.client) == INITIAL_BALANCE


async def test_unreadable_file_of_an_earlier_prompt_is_left_out_and_named(chat, recording):
    first = (await chat.send_prompt("", files=[recording], model_ids=[GOOGLE_MODEL_ID])).reply

    second = (await chat.send_prompt(parent=first)).reply

    assert (second["status"], second["trimmedAttachmentNames"]) == ("complete", ["call.wav"])


async def test_files_count_towards_trimming(chat, context, notes):
    first = (await chat.send_prompt(files=[notes])).reply
    limit_input_tokens(context, OPENAI_MODEL_ID, 1_001)

    second = (await chat.send_prompt(parent=first)).reply

    assert (second["trimmedMessageCount"], second["trimmedAttachmentNames"]) == (2, ["notes.txt"])


async def test_files_count_towards_the_estimate(chat, notes):
    without_file = await chat.estimate_cost()
    with_file = await chat.estimate_cost(files=[notes])

    added_credits = with_file["estimatedCredits"] - without_file["estimatedCredits"]
    assert added_credits == CATALOG.find_model(OPENAI_MODEL_ID).credit_per_1k_in


async def test_preview_lists_the_files(chat, notes):
    [file] = (await chat.preview_context(files=[notes]))["files"]

    assert (file["fileName"], file["tokenCount"], file["isTrimmed"]) == ("notes.txt", 1_000, False)


async def test_file_of_another_user_is_not_found(chat, other_api_client):
    file = await upload_file(other_api_client)

    assert (await chat.post_prompt(files=[file])).status_code == 404


async def test_auto_selects_a_model_that_can_read_the_file(chat, recording):
    reply = (await chat.send_prompt(files=[recording], model_ids=[None])).reply

    assert "audio" in CATALOG.find_model(reply["modelId"]).capabilities


async def test_auto_recognises_a_long_attachment(chat):
    file = await upload_file(chat.client, data=b"abc" * CATALOG.routing.long_attachment_tokens)

    reply = (await chat.send_prompt(files=[file], model_ids=[None])).reply

    assert reply["routingReason"]["promptClass"] == "long_attachment"


async def test_unreachable_storage_fails_the_reply(chat, services, photo):
    services.attachment_storage.load = AsyncMock(side_effect=StorageError)

    assert (await chat.send_prompt(files=[photo])).reply["errorCode"] == "service_unavailable"


async def test_auto_skips_a_model_that_the_file_does_not_fit(chat, context, notes):
    limit_input_tokens(context, "gpt-6-luna", 999)

    reply = (await chat.send_prompt(files=[notes], model_ids=[None])).reply

    assert reply["modelId"] == "claude-haiku-5-5"
