"""The real adapters behind the API: from an upload to the provider, and back."""

import json
from base64 import b64encode
from dataclasses import replace

import pytest

from test.support.attachments import create_image_file, upload_file
from test.support.chat import COMPARED_MODEL_IDS


@pytest.fixture
def services(services, gateway):
    return replace(services, model_gateway=gateway)


@pytest.mark.parametrize(
    ("name", "data"),
    [("photo.heic", create_image_file("HEIF")), ("scan.pdf", create_image_file("PDF"))],
    ids=["heic_photo", "scanned_pdf"],
)
async def test_each_compared_provider_receives_the_stored_file(chat, providers, name, data):
    attachment = await upload_file(chat.client, name, data)
    stored_data = (await chat.client.get(f"/attachments/{attachment['id']}")).content

    await chat.send_prompt(model_ids=COMPARED_MODEL_IDS, files=[attachment])

    encoded_data = b64encode(stored_data).decode()
    assert [encoded_data in json.dumps(sent.body) for sent in providers.requests] == [True] * 3


@pytest.mark.parametrize("model_id", COMPARED_MODEL_IDS)
async def test_stream_closed_before_its_final_event_is_failed_and_refunded(chat, model_id):
    reply = (await chat.send_prompt("/early-close", model_ids=[model_id])).reply

    assert (reply["status"], reply["creditsCharged"]) == ("failed", 0)
