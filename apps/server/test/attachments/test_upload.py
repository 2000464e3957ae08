from uuid import uuid4

import pytest

from branchlight.attachments.limits import MAX_FILE_BYTES
from test.support.attachments import post_file, upload_file


async def test_upload_returns_the_stored_attachment(api_client):
    attachment_id = str(uuid4())

    attachment = await upload_file(api_client, "prices.csv", b"item,price\n", id=attachment_id)

    assert attachment == {
        "id": attachment_id,
        "messageId": None,
        "kind": "file",
        "mime": "text/csv",
        "fileName": "prices.csv",
        "sizeBytes": 11,
        "uploadState": "stored",
        "width": None,
        "height": None,
        "pageCount": None,
    }


async def test_owner_downloads_the_original_bytes(api_client):
    data = "Grüße".encode("utf-16")
    attachment = await upload_file(api_client, "Grüße 你好.txt", data)

    response = await api_client.get(f"/attachments/{attachment['id']}")

    assert response.content == data


async def test_metadata_equals_the_upload_response(api_client):
    attachment = await upload_file(api_client)

    response = await api_client.get(f"/attachments/{attachment['id']}/metadata")

    assert response.json() == attachment


@pytest.mark.parametrize("suffix", ["", "/metadata"])
async def test_other_user_cannot_download(api_client, other_api_client, suffix):
    attachment = await upload_file(api_client)

    response = await other_api_client.get(f"/attachments/{attachment['id']}{suffix}")

    assert response.status_code == 404


async def test_html_is_downloaded_as_plain_text(api_client):
    attachment = await upload_file(api_client, "page.html", b"<html><script>1</script></html>")

    response = await api_client.get(f"/attachments/{attachment['id']}")

    assert response.headers["Content-Type"] == "text/plain"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


async def test_repeated_upload_has_no_second_effect(api_client, services):
    first = await upload_file(api_client)
    stored_objects = dict(services.attachment_storage.objects)

    second = await upload_file(api_client, id=first["id"])

    assert second == first
    assert services.attachment_storage.objects == stored_objects


async def test_id_of_another_file_is_a_conflict(api_client):
    attachment = await upload_file(api_client)

    response = await post_file(api_client, "other.txt", b"Other", id=attachment["id"])

    assert response.status_code == 409


async def test_other_user_cannot_overwrite_an_upload(api_client, other_api_client):
    attachment = await upload_file(api_client, "notes.txt", b"first")

    response = await post_file(other_api_client, "notes.txt", b"other", id=attachment["id"])

    assert response.status_code == 404
    assert (await api_client.get(f"/attachments/{attachment['id']}")).content == b"first"


async def test_malformed_id_is_refused(api_client):
    response = await post_file(api_client, "notes.txt", b"Notes", id="1")

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(MAX_FILE_BYTES, 200), (MAX_FILE_BYTES + 1, 413)]
)
async def test_size_limit_is_exact(api_client, size_bytes, expected_status):
    response = await post_file(api_client, "large.txt", b"a" * size_bytes)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("Q3%20plan%20%E2%9C%93.txt", "Q3 plan ✓.txt"),
        ("100% done.txt", "100% done.txt"),
        ("../../notes.txt", "notes.txt"),
        ("C:%5CUsers%5Cnotes.txt", "notes.txt"),
        ("no%00tes%0A.txt", "notes.txt"),
        ("%20", "file"),
        ("n" * 500 + ".txt", "n" * 116 + ".txt"),
    ],
)
async def test_file_name_is_cleaned(api_client, sent_name, expected_name):
    attachment = await upload_file(api_client, sent_name)

    assert attachment["fileName"] == expected_name


async def test_upload_can_be_retried_after_a_storage_outage(api_client, services):
    attachment_id = str(uuid4())
    services.attachment_storage.is_available = False
    failed_response = await post_file(api_client, "notes.txt", b"Notes", id=attachment_id)
    services.attachment_storage.is_available = True

    await upload_file(api_client, "notes.txt", b"Notes", id=attachment_id)

    assert failed_response.status_code == 503
    assert (await api_client.get(f"/attachments/{attachment_id}")).content == b"Notes"


async def test_parsing_past_the_timeout_is_refused(api_client, monkeypatch):
    monkeypatch.setattr("branchlight.attachments.parsing.runner.PARSE_TIMEOUT_SECONDS", 0)

    response = await post_file(api_client, "notes.txt", b"Notes")

    assert response.json()["code"] == "attachment_over_limit"
