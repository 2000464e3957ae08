"""Builds small export files, imports them, and reads the result."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from test.support.chat import Chat
from test.support.clients import get_json

START_TIME = 1_700_000_000


def build_node(parent_id, role, *parts, **fields):
    content = {"content_type": "text", "parts": list(parts)}
    return {
        "parent": parent_id,
        "message": {"author": {"role": role}, "content": content, **fields},
    }


def build_chatgpt_chat(title="Tea", *, mapping=None, **fields):
    """`mapping` adds to or replaces the nodes `root`, `prompt` and `reply`."""
    default_mapping = {
        "root": {"parent": None, "message": None},
        "prompt": build_node("root", "user", "Which tea?"),
        "reply": build_node("prompt", "assistant", "Sencha."),
    }
    return {
        "id": f"id-{title}",
        "title": title,
        "create_time": START_TIME,
        "mapping": default_mapping | (mapping or {}),
        **fields,
    }


def encode_document(document):
    return document if isinstance(document, bytes) else json.dumps(document).encode()


def build_archive(documents_by_name, *, compression=ZIP_DEFLATED):
    buffer = BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, document in documents_by_name.items():
            archive.writestr(name, encode_document(document))
    return buffer.getvalue()


async def post_import(client, document, *, file_name="export.json"):
    return await client.post("/imports", files={"file": (file_name, encode_document(document))})


async def start_import(client, document, **options):
    return (await post_import(client, document, **options)).raise_for_status().json()


def get_skip_counts(job):
    return {group["reason"]: group["count"] for group in job["skipGroups"]}


async def list_titles(client):
    return sorted(item["title"] for item in (await get_json(client, "/conversations"))["items"])


async def get_only_chat(client):
    [conversation] = (await get_json(client, "/conversations"))["items"]
    chat = Chat(client)
    chat.id = conversation["id"]
    return chat


async def get_only_tree(client):
    return await (await get_only_chat(client)).get_tree()


def find_by_content(tree, content):
    return next(message for message in tree["items"] if message["content"] == content)


def get_active_path(tree):
    """Return the content of each message from the first one to the active leaf."""
    messages_by_id = {message["id"]: message for message in tree["items"]}
    contents = []
    message = messages_by_id[tree["activeLeafId"]]
    while message:
        contents.append(message["content"])
        message = messages_by_id.get(message["parentId"])
    return contents[::-1]
