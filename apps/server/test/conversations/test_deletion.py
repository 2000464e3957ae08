from sqlalchemy import select

from branchlight.conversations.models import MessageRow
from branchlight.conversations.tasks import purge_deleted_conversations
from dev.seeding.service import SeedOptions, seed_account
from test.support.chat import COMPARED_MODEL_IDS
from test.support.clients import get_json
from test.support.conversations import get_message_pages, list_contents


async def get_active_leaf_id(client, conversation):
    return (await get_json(client, conversation.path))["activeLeafId"]


async def list_stored_message_ids(session, conversation_id):
    return (
        await session.scalars(select(MessageRow.id).filter_by(conversation_id=conversation_id))
    ).all()


async def test_deleting_a_branch_removes_its_subtree_only(api_client, conversation):
    await conversation.add_messages("side q", "side a", parent="a1")
    await conversation.add_messages("nested", parent="side q")

    await api_client.delete(conversation.get_branch_path("side q"))

    [page] = await get_message_pages(api_client, conversation.id)
    assert list_contents(page) == ["q1", "a1", "q2", "a2"]
    assert [branch["name"] for branch in page["branches"]] == ["Main"]


async def test_deleting_the_active_branch_activates_the_end_of_its_parent(api_client, conversation):
    await conversation.add_messages("side q", "side a", parent="a1")
    await conversation.add_messages("nested", parent="side q")

    await api_client.delete(conversation.get_branch_path("nested"))

    assert await get_active_leaf_id(api_client, conversation) == conversation.get_message_id(
        "side a"
    )


async def test_deleting_an_active_branch_without_a_fork_activates_the_root(
    api_client, conversation
):
    await conversation.add_messages("q1 edited")

    await api_client.delete(conversation.get_branch_path("q1 edited"))

    assert await get_active_leaf_id(api_client, conversation) == conversation.get_message_id("a2")


async def test_deleting_another_branch_keeps_the_active_leaf(api_client, conversation):
    await conversation.add_messages("inactive", parent="a1")
    await conversation.add_messages("active", parent="a1")

    await api_client.delete(conversation.get_branch_path("inactive"))

    assert await get_active_leaf_id(api_client, conversation) == conversation.get_message_id(
        "active"
    )


async def test_deleting_the_kept_answer_reopens_its_comparison(chat):
    prompt = (await chat.send_prompt()).prompt
    stream = await chat.send_prompt(None, parent=prompt, model_ids=COMPARED_MODEL_IDS)
    kept_answer = stream.replies_by_model_id[COMPARED_MODEL_IDS[0]]
    (await chat.keep_answer(kept_answer)).raise_for_status()

    await chat.delete_branch(kept_answer["branchId"])

    [group] = (await chat.get_tree())["compareGroups"]
    assert group["keptMessageId"] is None


async def test_deleting_every_answer_removes_the_comparison(chat):
    stream = await chat.send_prompt(model_ids=COMPARED_MODEL_IDS)

    for answer in stream.replies_by_model_id.values():
        await chat.delete_branch(answer["branchId"])

    assert (await chat.get_tree())["compareGroups"] == []


async def test_root_branch_cannot_be_deleted(api_client, conversation):
    response = await api_client.delete(conversation.get_branch_path("q1"))

    assert (response.status_code, response.json()["code"]) == (409, "root_branch_not_deletable")


async def test_deleted_conversation_leaves_the_list(api_client, conversation):
    await api_client.delete(conversation.path)

    assert (await get_json(api_client, "/conversations"))["items"] == []


async def test_purge_removes_a_deleted_conversation_of_any_depth(
    api_client, context, session, user_id
):
    options = SeedOptions(chats=1, messages=3_000)
    [conversation_id] = await seed_account(
        session, context.catalog, user_id=user_id, options=options
    )
    await session.commit()
    await api_client.delete(f"/conversations/{conversation_id}")

    await purge_deleted_conversations(context)

    assert await list_stored_message_ids(session, conversation_id) == []


async def test_purge_keeps_a_conversation_that_is_not_deleted(conversation, context, session):
    await purge_deleted_conversations(context)

    assert len(await list_stored_message_ids(session, conversation.id)) == 4
