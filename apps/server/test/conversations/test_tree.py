import asyncio

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from branchlight.conversations import tree
from branchlight.conversations.models import MessageRow
from branchlight.conversations.paths import select_path
from test.support.clients import get_json
from test.support.conversations import get_message_pages


async def test_message_under_a_continued_message_starts_a_branch(api_client, conversation):
    await conversation.add_messages("q3", parent="a1")

    [page] = await get_message_pages(api_client, conversation.id)

    fork_ids = [branch["forkMessageId"] for branch in page["branches"]]
    assert fork_ids == [None, conversation.get_message_id("a1")]


async def test_edited_first_prompt_starts_a_branch_without_a_fork(api_client, conversation):
    await conversation.add_messages("q1 edited")

    [page] = await get_message_pages(api_client, conversation.id)

    branches = [(branch["isRoot"], branch["forkMessageId"]) for branch in page["branches"]]
    assert branches == [(True, None), (False, None)]


async def test_twelve_branches_with_the_same_first_words_have_distinct_names(
    api_client, conversation
):
    for index in range(12):
        await conversation.add_messages(f"{'Try it another way. ' * 5}{index}", parent="a1")

    [page] = await get_message_pages(api_client, conversation.id)

    assert len({branch["name"] for branch in page["branches"] if not branch["isRoot"]}) == 12


async def test_concurrent_messages_under_one_leaf_fork_within_one_conversation(
    api_client, conversation
):
    await asyncio.gather(
        *(conversation.add_messages(str(index), parent="a2") for index in range(12))
    )

    [item] = (await get_json(api_client, "/conversations"))["items"]

    assert item["branchCount"] == 12


async def test_parent_no_longer_ends_its_branch_after_a_join(conversation, session, user_id):
    fork = await conversation.add_messages("side", parent="q2")
    await session.execute(delete(MessageRow).filter_by(id=conversation.messages["a2"].id))
    locked_conversation, message = await tree.lock_message(
        session, user_id=user_id, message_id=fork.id
    )
    parent = await session.get_one(MessageRow, message.parent_id)

    await tree.join_parent_branch(session, conversation=locked_conversation, message=message)

    assert not parent.is_branch_end


async def test_path_runs_through_each_fork(conversation, session):
    await conversation.add_messages("q3", "a3", "q4", parent="a1")
    leaf = await conversation.add_messages("q5", "a5", parent="a3")

    contents = await session.scalars(select_path(leaf.id, select(MessageRow.content)))

    assert contents.all() == ["q1", "a1", "q3", "a3", "q5", "a5"]


@pytest.mark.parametrize(
    ("parent", "starts_branch"),
    [
        pytest.param("q2", True, id="second first message"),
        pytest.param("a1", False, id="second child in the branch"),
        pytest.param("side", False, id="parent in another branch"),
    ],
)
async def test_database_refuses_a_branch_that_is_not_one_chain(
    conversation, session, parent, starts_branch
):
    await conversation.add_messages("side", parent="a1")
    statement = (
        update(MessageRow)
        .filter_by(id=conversation.messages["a2"].id)
        .values(parent_id=conversation.messages[parent].id, starts_branch=starts_branch)
    )
    await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})

    with pytest.raises(IntegrityError):
        await session.execute(statement)
