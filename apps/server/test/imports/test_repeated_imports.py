from test.support.imports import (
    build_chatgpt_chat,
    build_node,
    find_by_content,
    get_active_path,
    get_only_tree,
    get_skip_counts,
    list_titles,
)

CHAT = build_chatgpt_chat()
CONTINUED_CHAT = build_chatgpt_chat(
    mapping={
        "question": build_node("reply", "user", "How hot?"),
        "answer": build_node("question", "assistant", "70 °C."),
    }
)


async def test_second_import_of_a_file_adds_nothing(api_client, import_document, import_tree):
    initial_tree = await import_tree(CHAT)

    job = await import_document([CHAT])

    assert (job["importedCount"], get_skip_counts(job)) == (0, {"duplicate": 1})
    assert await get_only_tree(api_client) == initial_tree


async def test_chat_listed_twice_is_imported_once(import_document):
    job = await import_document([CHAT, CHAT])

    assert (job["importedCount"], get_skip_counts(job)) == (1, {"duplicate": 1})


async def test_two_users_can_import_the_same_file(other_api_client, import_document):
    await import_document([CHAT])

    await import_document([CHAT], client=other_api_client)

    assert await list_titles(other_api_client) == ["Tea"]


async def test_deleted_chat_can_be_imported_again(api_client, import_document, import_tree):
    tree = await import_tree(CHAT)
    await api_client.delete(f"/conversations/{tree['conversation']['id']}")

    await import_document([CHAT])

    assert await list_titles(api_client) == ["Tea"]


async def test_later_export_extends_the_imported_chat(api_client, import_document):
    await import_document([CHAT])

    job = await import_document([CONTINUED_CHAT])

    assert (job["importedCount"], job["extendedCount"], job["messageCount"]) == (1, 1, 2)
    tree = await get_only_tree(api_client)
    assert get_active_path(tree) == ["Which tea?", "Sencha.", "How hot?", "70 °C."]


async def test_chat_continued_in_both_apps_gains_a_branch(chat, import_tree):
    tree = await import_tree(CHAT)
    chat.id = tree["conversation"]["id"]
    stream = await chat.send_prompt("Why?", parent=find_by_content(tree, "Sencha."))

    tree = await import_tree(CONTINUED_CHAT)

    assert [branch["name"] for branch in tree["branches"]] == ["Main", "How hot?"]
    assert tree["activeLeafId"] == stream.reply["id"]


async def test_deleted_branch_does_not_come_back(api_client, import_tree):
    mapping = {"retry": build_node("prompt", "assistant", "Assam.")}
    tree = await import_tree(build_chatgpt_chat(mapping=mapping))
    await api_client.delete(f"/branches/{find_by_content(tree, 'Assam.')['branchId']}")
    mapping["question"] = build_node("retry", "user", "With milk?")

    tree = await import_tree(build_chatgpt_chat(mapping=mapping))

    assert [message["content"] for message in tree["items"]] == ["Which tea?", "Sencha."]
