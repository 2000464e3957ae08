import json
from zipfile import ZIP_LZMA

import pytest

from branchlight.imports import limits
from branchlight.imports.reading import documents
from branchlight.imports.reading.escapes import replace_unstorable_escapes
from test.support.imports import (
    build_archive,
    build_chatgpt_chat,
    build_node,
    encode_document,
    get_active_path,
    get_skip_counts,
    list_titles,
)

CHAT = build_chatgpt_chat()
ARCHIVE = build_archive({"conversations.json": [CHAT]})


def mark_as_encrypted(archive):
    flags_index = archive.index(b"PK\x01\x02") + 8
    return archive[:flags_index] + b"\x01" + archive[flags_index + 1 :]


@pytest.mark.parametrize(
    "malformed_chat",
    [
        {"title": "Broken", "mapping": "text"},
        build_chatgpt_chat("Cycle", mapping={"root": {"parent": "reply"}}),
        None,
    ],
)
async def test_archive_of_two_files_imports_all_but_a_malformed_chat(
    api_client, import_document, malformed_chat
):
    archive = build_archive(
        {
            "conversations-000.json": [malformed_chat, build_chatgpt_chat("A")],
            "conversations-001.json": [build_chatgpt_chat("B"), build_chatgpt_chat("C")],
        }
    )

    job = await import_document(archive)

    assert (job["state"], job["importedCount"], job["skippedCount"]) == ("done", 3, 1)
    assert await list_titles(api_client) == ["A", "B", "C"]


async def test_other_files_of_an_archive_are_ignored(import_document):
    archive = build_archive(
        {
            "export/conversations.json": [CHAT],
            "export/shared_conversations.json": [{"id": "1"}],
            "__MACOSX/export/._conversations.json": b"\x00\x05",
        }
    )

    job = await import_document(archive)

    assert (job["state"], job["importedCount"], job["skippedCount"]) == ("done", 1, 0)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "utf-32"])
async def test_encoding_and_line_ends_do_not_matter(api_client, import_document, encoding):
    text = json.dumps([build_chatgpt_chat("Thé 茶 🍵")], indent=2, ensure_ascii=False)

    await import_document(text.replace("\n", "\r\n").encode(encoding))

    assert await list_titles(api_client) == ["Thé 茶 🍵"]


async def test_single_chat_needs_no_array(api_client, import_document):
    await import_document(CHAT)

    assert await list_titles(api_client) == ["Tea"]


async def test_export_of_an_empty_account_succeeds(import_document):
    job = await import_document([])

    assert (job["state"], job["importedCount"]) == ("done", 0)


async def test_nul_and_lone_surrogates_are_replaced(import_tree):
    mapping = {"reply": build_node("prompt", "assistant", "a\x00 \udf75 \ud83cé 🍵 \\u0000")}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert get_active_path(tree)[-1] == "a\ufffd \ufffd \ufffdé 🍵 \\u0000"


def test_escape_split_between_chunks_is_unchanged():
    text = json.dumps("🍵 \\ud83c")

    assert "".join(replace_unstorable_escapes(iter(text))) == text


@pytest.mark.parametrize(
    ("document", "expected_code"),
    [
        pytest.param(b"", "import_unsupported", id="empty"),
        pytest.param(b"%PDF-1.7\n\xe2\xe3", "import_unsupported", id="pdf"),
        pytest.param({"name": "package"}, "import_unsupported", id="other object"),
        pytest.param([1, 2], "import_unsupported", id="other array"),
        pytest.param(build_archive({"a.txt": b"a"}), "import_unsupported", id="other archive"),
        pytest.param(
            build_archive({"conversations.json": []}, compression=ZIP_LZMA),
            "import_unsupported",
            id="lzma",
        ),
        pytest.param(build_archive({"a.zip": ARCHIVE}), "import_nested_archive", id="nested"),
        pytest.param(ARCHIVE[:-30], "import_damaged", id="truncated archive"),
        pytest.param(b"[" + b"1" * 5000 + b"]", "import_damaged", id="long integer"),
        pytest.param(b"[1e9999999999999999999999]", "import_damaged", id="large exponent"),
        pytest.param(mark_as_encrypted(ARCHIVE), "import_encrypted", id="encrypted"),
        pytest.param(b"[" * 100_000, "import_too_deep", id="deep"),
        pytest.param(
            {"format": "branchlight", "version": 2}, "import_version_unsupported", id="v2"
        ),
    ],
)
async def test_refusal_names_its_cause(import_document, document, expected_code):
    job = await import_document(document)

    assert (job["state"], job["errorCode"], job["skippedCount"]) == ("failed", expected_code, 0)


async def test_upload_over_the_limit_is_refused_before_it_is_read(api_client):
    headers = {"Content-Length": str(2 * limits.MAX_UPLOAD_BYTES)}

    response = await api_client.post("/imports", files={"file": b"[]"}, headers=headers)

    assert response.json()["code"] == "payload_too_large"


@pytest.mark.parametrize("limit_name", ["MAX_EXPANDED_BYTES", "MAX_ARCHIVE_DIRECTORY_BYTES"])
async def test_archive_over_a_limit_is_refused(import_document, monkeypatch, limit_name):
    monkeypatch.setattr(documents, limit_name, 50)

    job = await import_document(ARCHIVE)

    assert (job["errorCode"], job["importedCount"]) == ("import_expands_too_far", 0)


async def test_string_over_the_limit_is_refused(import_document, monkeypatch):
    monkeypatch.setattr(limits, "MAX_JSON_TOKEN_LENGTH", 200_000)

    job = await import_document([build_chatgpt_chat("a" * 1_000_000)])

    assert job["errorCode"] == "import_text_too_long"


async def test_chat_over_the_limit_is_skipped_by_title(import_document, monkeypatch):
    monkeypatch.setattr(limits, "MAX_RECORD_TEXT_LENGTH", 1_000)
    mapping = {"reply": build_node("prompt", "assistant", "Text " * 300)}

    job = await import_document([build_chatgpt_chat("Long", mapping=mapping), CHAT])

    assert job["importedCount"] == 1
    assert job["skipGroups"] == [{"reason": "too_large", "count": 1, "titles": ["Long"]}]


@pytest.mark.parametrize(("excess_length", "expected"), [(0, {}), (1, {"too_large": 1})])
async def test_message_may_be_as_long_as_the_limit(import_document, excess_length, expected):
    text = " ".join(map(str, range(200_000)))[: limits.MAX_MESSAGE_LENGTH + excess_length]
    chat = build_chatgpt_chat(mapping={"prompt": build_node("root", "user", text)})

    job = await import_document([chat])

    assert (job["state"], get_skip_counts(job)) == ("done", expected)


async def test_chat_with_too_many_messages_is_skipped(import_document):
    mapping = {str(index): {} for index in range(limits.MAX_MESSAGE_COUNT)}

    job = await import_document([build_chatgpt_chat(mapping=mapping)])

    assert get_skip_counts(job) == {"too_large": 1}


async def test_truncated_file_fails_and_keeps_every_intact_chat(api_client, import_document):
    truncated = encode_document([build_chatgpt_chat("A"), build_chatgpt_chat("B")])[:-20]
    archive = build_archive({"conversations-000.json": truncated, "conversations-001.json": [CHAT]})

    job = await import_document(archive)

    assert (job["errorCode"], job["importedCount"]) == ("import_damaged", 2)
    assert await list_titles(api_client) == ["A", "Tea"]
