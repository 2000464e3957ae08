import pytest

from branchlight.attachments.models import AttachmentKind, AttachmentRow
from branchlight.conversations import message_pages
from branchlight.conversations.page_queries import TAIL_LENGTH
from test.support.clients import get_json
from test.support.conversations import get_message_pages, list_contents

MAIN_CONTENTS = [f"main {index}" for index in range(60)]
SIDE_CONTENTS = [f"side {index}" for index in range(10)]


@pytest.fixture
async def long_conversation(conversation, monkeypatch):
    """The active branch forks at "main 25" and ends well above the end of the root branch."""
    monkeypatch.setattr(message_pages, "LATER_PAGE_SIZE", 10)
    await conversation.add_messages(*MAIN_CONTENTS, parent="a2")
    await conversation.add_messages(*SIDE_CONTENTS, parent="main 25")
    return conversation


async def test_short_conversation_is_one_page_with_every_branch(api_client, conversation):
    await conversation.add_messages("q3", parent="a1")

    [page] = await get_message_pages(api_client, conversation.id)

    assert list_contents(page) == ["q1", "a1", "q2", "a2", "q3"]
    assert [branch["name"] for branch in page["branches"]] == ["Main", "q3"]


async def test_first_page_has_the_end_of_the_active_path(api_client, long_conversation):
    page = await get_json(api_client, f"{long_conversation.path}/messages")

    active_path = MAIN_CONTENTS[:26] + SIDE_CONTENTS
    assert set(active_path[-TAIL_LENGTH:]) <= set(list_contents(page))


async def test_pages_contain_each_message_once(api_client, long_conversation):
    pages = await get_message_pages(api_client, long_conversation.id)

    assert sorted(list_contents(*pages)) == sorted(long_conversation.messages)


async def test_deleting_the_active_branch_between_pages_loses_no_message(
    api_client, long_conversation
):
    first_page = await get_json(api_client, f"{long_conversation.path}/messages")
    await api_client.delete(long_conversation.get_branch_path("side 0"))

    pages = await get_message_pages(
        api_client, long_conversation.id, cursor=first_page["nextCursor"]
    )

    assert set(MAIN_CONTENTS) <= set(list_contents(first_page, *pages))


async def test_since_revision_returns_only_later_changes(api_client, conversation):
    revision = (await get_json(api_client, conversation.path))["revision"]
    await conversation.add_messages("q3", "a3", parent="a2")

    pages = await get_message_pages(api_client, conversation.id, sinceRevision=revision)

    assert list_contents(*pages) == ["q3", "a3"]


async def test_pages_since_a_revision_contain_each_change_once(api_client, long_conversation):
    revision = long_conversation.messages["a2"].revision

    pages = await get_message_pages(api_client, long_conversation.id, sinceRevision=revision)

    assert sorted(list_contents(*pages)) == sorted(MAIN_CONTENTS + SIDE_CONTENTS)


async def test_messages_carry_their_attachments_in_order(
    api_client, conversation, session, user_id
):
    session.add_all(
        AttachmentRow(
            user_id=user_id,
            message_id=conversation.messages["q1"].id,
            position=position,
            kind=AttachmentKind.FILE,
            mime="text/plain",
            file_name=f"{position}.txt",
            size_bytes=1,
            storage_key="unused",
        )
        for position in (1, 0)
    )
    await session.commit()

    [page] = await get_message_pages(api_client, conversation.id)

    assert [file["fileName"] for file in page["items"][0]["attachments"]] == ["0.txt", "1.txt"]


@pytest.mark.parametrize("content", ['"quoted" \\u0000 \\', "\x01\t\r\n\u2028", "👩‍💻 日本語"])
async def test_text_is_returned_unchanged(api_client, conversation, content):
    await conversation.add_messages(content, parent="a2")

    [page] = await get_message_pages(api_client, conversation.id)

    assert list_contents(page)[-1] == content


async def test_reply_equals_the_one_in_its_done_event(chat):
    stream = await chat.send_prompt(model_ids=[None])

    assert await chat.find_message(stream.reply["id"]) == stream.reply


async def test_cursor_of_another_conversation_returns_none_of_its_messages(chat, long_conversation):
    await chat.send_prompt()
    cursor = (await get_json(chat.client, f"{long_conversation.path}/messages"))["nextCursor"]

    [page] = await get_message_pages(chat.client, chat.id, cursor=cursor)

    assert {message["conversationId"] for message in page["items"]} == {chat.id}


@pytest.mark.parametrize("query", [{"cursor": "é"}, {"cursor": "e30="}, {"sinceRevision": 2**40}])
async def test_malformed_query_is_refused(api_client, conversation, query):
    response = await api_client.get(f"{conversation.path}/messages", params=query)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
