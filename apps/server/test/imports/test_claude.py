from test.support.imports import find_by_content, get_active_path, get_skip_counts

ROOT_ID = "00000000-0000-4000-8000-000000000000"


def build_chat(*messages, **fields):
    """The messages get the ids "0", "1" and so on."""
    messages = [{"uuid": str(index), **message} for index, message in enumerate(messages)]
    return {"uuid": "chat-1", "name": "Tea", "chat_messages": messages, **fields}


def build_prompt(text="Which tea?", **fields):
    return {"sender": "human", "text": text, **fields}


def build_reply(text="Sencha.", **fields):
    return {"sender": "assistant", "text": text, **fields}


async def test_file_order_is_the_chain_without_parent_links(import_tree):
    tree = await import_tree(build_chat(build_prompt(), build_reply(), build_prompt("Why?")))

    assert get_active_path(tree) == ["Which tea?", "Sencha.", "Why?"]


async def test_parent_links_become_branches_with_the_newest_active(import_tree):
    chat = build_chat(
        build_prompt(parent_message_uuid=ROOT_ID),
        build_reply(parent_message_uuid="0"),
        build_reply("Assam.", parent_message_uuid="0"),
    )

    tree = await import_tree(chat)

    assert len(tree["branches"]) == 2
    assert get_active_path(tree) == ["Which tea?", "Assam."]


async def test_only_text_blocks_form_the_message(import_tree):
    blocks = [
        {"type": "thinking", "thinking": "Let me think."},
        {"type": "text", "text": "Sencha."},
        {"type": "tool_result", "content": [{"type": "text", "text": "Output"}]},
    ]

    tree = await import_tree(
        build_chat(build_prompt(), build_reply("Let me think.", content=blocks))
    )

    assert get_active_path(tree) == ["Which tea?", "Sencha."]


async def test_artifact_becomes_a_code_block(import_tree):
    block = {"type": "tool_use", "name": "artifacts", "input": {"language": "sh", "content": "ls"}}

    tree = await import_tree(build_chat(build_prompt(), build_reply("", content=[block])))

    assert get_active_path(tree)[-1] == "```sh\nls\n```"


async def test_file_leaves_a_placeholder(import_tree):
    tree = await import_tree(build_chat(build_prompt("", files=[{"file_name": "menu.pdf"}])))

    assert get_active_path(tree) == ["[File not imported: menu.pdf]"]


async def test_pasted_text_stays_in_its_prompt(import_tree):
    paste = {"file_name": "", "extracted_content": "Sencha, Assam"}

    tree = await import_tree(build_chat(build_prompt(attachments=[paste])))

    assert get_active_path(tree) == ["Which tea?\n\nSencha, Assam"]


async def test_reply_is_labelled_with_the_model_of_its_chat(import_tree):
    chat = build_chat(build_prompt(), build_reply(), model="claude-sonnet-4-5-20250929")

    tree = await import_tree(chat)

    assert find_by_content(tree, "Sencha.")["modelLabel"] == "Claude Sonnet 4.5"


async def test_chat_of_blank_messages_is_skipped_as_empty(import_document):
    job = await import_document([build_chat(build_prompt(""), build_reply("  "))])

    assert get_skip_counts(job) == {"empty": 1}


async def test_chat_with_an_unknown_sender_is_reported_as_malformed(import_document):
    job = await import_document([build_chat(build_prompt(sender="visitor"), build_reply())])

    assert get_skip_counts(job) == {"malformed": 1}
