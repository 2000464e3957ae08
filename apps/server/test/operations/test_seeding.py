import pytest

from dev.seeding.samples import load_samples
from dev.seeding.service import SeedOptions, seed_account
from test.support.chat import Chat
from test.support.conversations import get_message_pages, list_contents


@pytest.fixture
def seed_chats(context, user_id):
    async def seed_user(**options):
        async with context.session_factory.begin() as session:
            return await seed_account(
                session, context.catalog, user_id=user_id, options=SeedOptions(**options)
            )

    return seed_user


async def test_samples_are_added_once(seed_chats):
    assert len(await seed_chats()) == len(load_samples().chats)
    assert await seed_chats() == []


async def test_sample_merge_can_be_continued(seed_chats, api_client, fake_gateway):
    chat = Chat(api_client)
    chat.id = str((await seed_chats())[0])

    await chat.send_prompt("Shorter", parent={"id": (await chat.get_tree())["activeLeafId"]})

    assert "Decision: Postgres, with a queue" in fake_gateway.requests[0].turns[-2].text


@pytest.mark.parametrize(("message_count", "branch_count"), [(1, 1), (5, 5), (101, 7)])
async def test_generated_chat_has_the_requested_size(
    seed_chats, api_client, message_count, branch_count
):
    [conversation_id] = await seed_chats(chats=1, messages=message_count, branches=branch_count)

    pages = await get_message_pages(api_client, conversation_id)

    assert (len(list_contents(*pages)), len(pages[0]["branches"])) == (message_count, branch_count)
