import pytest

from branchlight.imports.sources.chatgpt_text import format_model_label, replace_markers
from test.support.chat import COMPARED_MODEL_IDS
from test.support.imports import (
    START_TIME,
    build_chatgpt_chat,
    build_node,
    find_by_content,
    get_active_path,
)
from test.support.replies import list_turns

HIDDEN = {"is_visually_hidden_from_conversation": True}
IMAGE_PART = {"content_type": "image_asset_pointer", "asset_pointer": "sediment://file-1"}


async def test_hidden_system_node_leaves_one_path(import_tree):
    mapping = {
        "hidden": build_node("reply", "system", "Rules", metadata=HIDDEN),
        "question": build_node("hidden", "user", "How hot?"),
    }

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert get_active_path(tree) == ["Which tea?", "Sencha.", "How hot?"]
    assert len(tree["branches"]) == 1


async def test_reply_keeps_its_model_label(import_tree):
    reply = build_node("prompt", "assistant", "Sencha.", metadata={"model_slug": "gpt-4o"})

    tree = await import_tree(build_chatgpt_chat(mapping={"reply": reply}))

    assert find_by_content(tree, "Sencha.")["modelLabel"] == "GPT-4o"


async def test_regeneration_becomes_a_branch_named_after_its_prompt(import_tree):
    mapping = {"retry": build_node("prompt", "assistant", "Assam.")}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    prompt_id = find_by_content(tree, "Which tea?")["id"]
    forks = [(branch["name"], branch["forkMessageId"]) for branch in tree["branches"]]
    assert forks == [("Main", None), ("Which tea?", prompt_id)]


async def test_edit_of_the_first_prompt_becomes_a_branch_without_a_fork(import_tree):
    mapping = {"edit": build_node("root", "user", "Which coffee?")}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    forks = [(item["name"], item["isRoot"], item["forkMessageId"]) for item in tree["branches"]]
    assert forks == [("Main", True, None), ("Which coffee?", False, None)]


async def test_hidden_current_node_selects_its_visible_ancestor(import_tree):
    mapping = {
        "hidden": build_node("reply", "assistant", "", metadata=HIDDEN),
        "retry": build_node("prompt", "assistant", "Assam."),
    }

    tree = await import_tree(build_chatgpt_chat(mapping=mapping, current_node="hidden"))

    assert get_active_path(tree) == ["Which tea?", "Sencha."]


async def test_dates_are_kept(import_tree):
    mapping = {"reply": build_node("prompt", "assistant", "Sencha.", create_time=START_TIME + 40.5)}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping, update_time=START_TIME + 100))

    assert find_by_content(tree, "Sencha.")["createdAt"] == "2023-11-14T22:14:00.500000Z"
    assert tree["conversation"]["updatedAt"] == "2023-11-14T22:15:00Z"


@pytest.mark.parametrize("create_time", [None, START_TIME - 60, "yesterday", 1e300])
async def test_reply_with_an_unusable_time_sorts_after_its_prompt(import_tree, create_time):
    mapping = {"reply": build_node("prompt", "assistant", "Sencha.", create_time=create_time)}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert [message["content"] for message in tree["items"]] == ["Which tea?", "Sencha."]


async def test_reply_around_a_tool_call_is_one_message(import_tree):
    mapping = {
        "call": build_node("reply", "assistant", "search('tea')", recipient="browser"),
        "output": build_node("call", "tool", "Search results"),
        "reasoning": build_node("output", "assistant", content={"content_type": "thoughts"}),
        "rest": build_node("reasoning", "assistant", "Brew it at 70 °C."),
    }

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert get_active_path(tree) == ["Which tea?", "Sencha.\n\nBrew it at 70 °C."]


async def test_uploaded_and_generated_images_leave_placeholders(import_tree):
    metadata = {"attachments": [{"id": "file-1", "name": "leaf.png"}]}
    mapping = {
        "prompt": build_node("root", "user", IMAGE_PART, "Redraw it", metadata=metadata),
        "reply": build_node("prompt", "tool", IMAGE_PART),
    }

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert get_active_path(tree) == [
        "[File not imported: leaf.png]\n\nRedraw it",
        "[Image not imported]",
    ]


async def test_voice_message_keeps_its_transcript(import_tree):
    transcript = {"content_type": "audio_transcription", "text": "Any tea?"}
    mapping = {"prompt": build_node("root", "user", transcript)}

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert get_active_path(tree) == ["Any tea?", "Sencha."]


async def test_untitled_chat_takes_its_first_prompt_as_title(import_tree):
    tree = await import_tree(build_chatgpt_chat(None))

    assert tree["conversation"]["title"] == "Which tea?"


async def test_chain_deeper_than_the_recursion_limit_is_imported(import_document):
    mapping = {
        str(index): build_node(str(index - 1), ["user", "assistant"][index % 2], "Text")
        for index in range(1_500)
    }

    job = await import_document([build_chatgpt_chat(mapping=mapping)])

    assert job["messageCount"] == 1_502


@pytest.mark.parametrize("model_id", COMPARED_MODEL_IDS)
async def test_imported_chat_continues_with_any_model(import_tree, chat, fake_gateway, model_id):
    tree = await import_tree(build_chatgpt_chat())
    chat.id = tree["conversation"]["id"]
    leaf = find_by_content(tree, "Sencha.")

    stream = await chat.send_prompt("Why?", parent=leaf, model_ids=[model_id])

    assert (stream.reply["status"], stream.reply["branchId"]) == ("complete", leaf["branchId"])
    assert list_turns(fake_gateway.requests[-1]) == [
        ("user", "Which tea?"),
        ("assistant", "Sencha."),
        ("user", "Why?"),
    ]


@pytest.mark.parametrize(
    ("slug", "expected"),
    [
        ("gpt-4o-mini", "GPT-4o Mini"),
        ("gpt-5-4-thinking", "GPT-5.4 Thinking"),
        ("text-davinci-002-render-sha", "GPT-3.5"),
        ("o3-mini", "o3-mini"),
        ("", "ChatGPT"),
    ],
)
def test_model_slug_becomes_a_label(slug, expected):
    assert format_model_label(slug) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Green【6†source】【7†source】.", "Green."),
        ("Green. \ue200cite\ue202turn0search1\ue201", "Green."),
        ('From \ue200entity\ue202["city", "Uji", 0]\ue201.', "From Uji."),
        ("\ue203Green\ue204\ue206 tea", "Green tea"),
        ("【注意】熱い", "【注意】熱い"),
    ],
)
def test_markers_leave_readable_text(text, expected):
    assert replace_markers(text, []) == expected


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://example.com/a(b)", "Green ([example.com](https://example.com/a%28b%29))."),
        ("javascript:alert(1)", "Green."),
    ],
)
def test_only_a_citation_of_a_web_page_becomes_a_link(url, expected):
    citation = {"start_ix": 5, "metadata": {"url": url}}

    assert replace_markers("Green【6†source】.", [citation]) == expected
