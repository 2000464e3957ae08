from datetime import timedelta

import pytest

from branchlight.database import get_current_time


async def send_edit(client, path, *, age_minutes=0, **fields):
    updated_at = get_current_time() - timedelta(minutes=age_minutes)
    response = await client.patch(path, json={"updatedAt": updated_at.isoformat(), **fields})
    return response.json()


async def test_later_rename_wins_when_it_arrives_first(api_client, conversation):
    await send_edit(api_client, conversation.path, age_minutes=1, title="Later")

    result = await send_edit(api_client, conversation.path, age_minutes=2, title="Earlier")

    assert result["title"] == "Later"


async def test_later_branch_rename_wins_when_it_arrives_first(api_client, conversation):
    branch_path = conversation.get_branch_path("q1")
    await send_edit(api_client, branch_path, age_minutes=1, name="Later")

    result = await send_edit(api_client, branch_path, age_minutes=2, name="Earlier")

    assert result["name"] == "Later"


async def test_later_message_and_other_edits_do_not_defeat_a_rename(api_client, conversation):
    await conversation.add_messages("q3", parent="a1")
    await send_edit(api_client, conversation.path, memoryEnabled=False)

    result = await send_edit(api_client, conversation.path, age_minutes=60, title="Offline")

    assert (result["title"], result["memoryEnabled"]) == ("Offline", False)


async def test_edit_dated_in_the_future_does_not_block_later_edits(api_client, conversation):
    await send_edit(api_client, conversation.path, age_minutes=-600, title="Fast clock")

    result = await send_edit(api_client, conversation.path, title="Right clock")

    assert result["title"] == "Right clock"


async def test_null_title_changes_nothing(api_client, conversation):
    assert (await send_edit(api_client, conversation.path, title=None))["title"] == "q1"


async def test_title_limit_counts_an_emoji_as_one_character(api_client, conversation):
    assert (await send_edit(api_client, conversation.path, title="🌿" * 80))["title"] == "🌿" * 80


@pytest.mark.parametrize("title", ["   ", "x" * 81, "a\x00b"])
async def test_invalid_title_is_refused(api_client, conversation, title):
    result = await send_edit(api_client, conversation.path, title=title)

    assert result["code"] == "invalid_request"


async def test_delete_beats_a_later_edit(api_client, conversation):
    await api_client.delete(conversation.path)

    assert (await send_edit(api_client, conversation.path, title="Late"))["code"] == "not_found"
