import pytest

from branchlight.credits.pricing import TYPICAL_OUTPUT_TOKENS
from branchlight.merges.prompts import DEFAULT_INSTRUCTIONS
from test.fakes.scripts import ReplyScript
from test.support.chat import Chat
from test.support.credits import get_credit_balance
from test.support.replies import list_turns


@pytest.fixture
async def fork(chat, fake_gateway):
    fake_gateway.reply_with("Shared answer")
    return (await chat.send_prompt("Shared prompt")).reply


@pytest.fixture
async def sources(chat, fake_gateway, fork):
    """Three replies, each on its own branch under `fork`. The first is on the root branch."""
    replies = []
    for text in ["Use Postgres.", "Add a queue.", "Archive monthly."]:
        fake_gateway.reply_with(text)
        replies.append((await chat.send_prompt("Branch prompt", parent=fork)).reply)
    return replies


async def test_merge_opens_a_branch_with_one_reply_at_the_common_ancestor(chat, fork, sources):
    result = await chat.merge_messages(*sources)

    tree = await chat.get_tree()
    branch = await chat.get_branch(result)
    assert (branch["origin"], branch["forkMessageId"]) == ("merge", fork["id"])
    assert [item for item in tree["items"] if item["branchId"] == branch["id"]] == [result]
    assert (tree["activeLeafId"], tree["mergeJobs"][0]["state"]) == (result["id"], "done")


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"instructions": ""}, "Merged"),
        ({"instructions": "Be brief"}, "Be brief"),
        ({"instructions": "Be brief", "branchName": "Email"}, "Email"),
    ],
)
async def test_branch_is_named_from_the_request(chat, sources, fields, expected_name):
    result = await chat.merge_messages(*sources, **fields)

    assert (await chat.get_branch(result))["name"] == expected_name


async def test_source_is_the_ancestor_of_its_own_descendant(chat, sources):
    descendant = (await chat.send_prompt(parent=sources[1], startsBranch=True)).reply

    result = await chat.merge_messages(sources[1], descendant)

    assert result["parentId"] == sources[1]["id"]


async def test_sources_without_a_common_ancestor_give_no_fork_message(chat, sources):
    unrelated = (await chat.send_prompt("Edited first prompt")).reply

    result = await chat.merge_messages(sources[0], unrelated)

    assert (await chat.get_branch(result))["forkMessageId"] is None


async def test_model_receives_the_shared_path_then_the_excerpts(chat, fake_gateway, sources):
    await chat.merge_messages(sources[2], sources[0], instructions="Be brief")

    *history, (_, merge_prompt) = list_turns(fake_gateway.requests[-1])
    assert history == [("user", "Shared prompt"), ("assistant", "Shared answer")]
    assert merge_prompt.endswith(
        '<excerpt number="1">\nArchive monthly.\n</excerpt>\n\n'
        '<excerpt number="2">\nUse Postgres.\n</excerpt>\n\n'
        "<instructions>\nBe brief\n</instructions>"
    )


@pytest.mark.parametrize(
    ("instructions", "expected_turn"), [("Be brief", "Be brief"), ("", DEFAULT_INSTRUCTIONS)]
)
async def test_later_context_has_the_instructions_and_the_text_without_citations(
    chat, fake_gateway, sources, instructions, expected_turn
):
    fake_gateway.reply_with("Postgres[^1] with a queue. [^2]")
    result = await chat.merge_messages(*sources, instructions=instructions)

    await chat.send_prompt("shorter", parent=result)

    assert list_turns(fake_gateway.requests[-1])[2:] == [
        ("user", expected_turn),
        ("assistant", "Postgres with a queue."),
        ("user", "shorter"),
    ]


async def test_citation_that_names_no_excerpt_is_not_stored(chat, fake_gateway, sources):
    fake_gateway.reply_with("Postgres.[^3] Redis.[^4]")

    assert (await chat.merge_messages(*sources))["content"] == "Postgres.[^3] Redis."


async def test_excerpt_of_a_merged_reply_loses_its_citations(chat, fake_gateway, sources):
    fake_gateway.reply_with("Postgres.[^1]")
    first_result = await chat.merge_messages(*sources)

    response = await chat.post_merge(sources[1], first_result)

    assert response.json()["excerpts"] == ["Add a queue.", "Postgres."]


async def test_deleted_source_is_dropped(chat, sources):
    await chat.delete_branch(sources[1]["branchId"])

    merge_job = (await chat.post_merge(*sources)).json()

    assert merge_job["sourceMessageIds"] == [sources[0]["id"], sources[2]["id"]]
    assert merge_job["excerpts"] == ["Use Postgres.", "Archive monthly."]


async def test_merge_is_refused_if_fewer_than_two_sources_remain(chat, sources):
    await chat.delete_branch(sources[1]["branchId"])

    response = await chat.post_merge(sources[0], sources[1])

    assert response.json()["code"] == "too_few_excerpts"


@pytest.mark.parametrize(
    ("excerpt_count", "text"), [(1, "Text"), (11, "Text"), (2, " "), (2, "x" * 4_001)]
)
async def test_excerpts_outside_the_limits_are_refused(chat, fork, excerpt_count, text):
    response = await chat.post_merge(*[fork | {"content": text}] * excerpt_count)

    assert response.status_code == 422


async def test_streaming_source_is_refused(chat, fake_gateway, fork):
    fake_gateway.pause_after(1)
    running = await chat.start_prompt(parent=fork)

    response = await chat.post_merge(fork, {"id": running.reply_id, "content": "Partial"})

    assert response.json()["code"] == "reply_not_complete"


async def test_source_in_another_conversation_is_not_found(chat, sources):
    foreign_source = (await Chat(chat.client).send_prompt()).reply

    assert (await chat.post_merge(*sources, foreign_source)).status_code == 404


async def test_image_model_cannot_merge(chat, sources):
    assert (await chat.post_merge(*sources, modelId="gpt-image-2.6-flare")).status_code == 422


async def test_repeated_merge_has_no_second_effect(chat, sources):
    merge_id = chat.build_merge()["id"]
    result = await chat.merge_messages(*sources, id=merge_id)
    balance = await get_credit_balance(chat.client)

    assert await chat.merge_messages(*sources, id=merge_id) == result
    assert await get_credit_balance(chat.client) == balance


async def test_failure_of_the_result_fails_the_job(chat, fake_gateway, sources):
    fake_gateway.fail_after(0)

    await chat.merge_messages(*sources)

    assert (await chat.get_tree())["mergeJobs"][0]["state"] == "failed"


async def test_retry_sends_the_same_excerpts(chat, fake_gateway, sources):
    fake_gateway.fail_after(0)

    await chat.retry_reply(await chat.merge_messages(*sources))

    assert fake_gateway.requests[-1] == fake_gateway.requests[-2]
    assert (await chat.get_tree())["mergeJobs"][0]["state"] == "done"


async def test_estimate_is_the_charge_of_a_typical_merge(chat, fake_gateway, sources):
    fake_gateway.enqueue_script(ReplyScript(tokens_out=TYPICAL_OUTPUT_TOKENS))

    response = await chat.client.post("/merges/estimate", json=chat.build_merge(*sources))
    result = await chat.merge_messages(*sources)

    assert response.json()["estimatedCredits"] == result["creditsCharged"]


async def test_sample_merge_cites_each_excerpt(chat, sources):
    result = await chat.merge_messages(*sources)

    assert "Use Postgres.[^1]\n\nAdd a queue.[^2]\n\nArchive monthly.[^3]" in result["content"]


@pytest.mark.parametrize(
    ("excerpt", "expected_class"), [("Visit Rome.", "general"), ("```python\npass\n```", "code")]
)
async def test_auto_classifies_only_the_users_text(chat, fork, excerpt, expected_class):
    result = await chat.merge_messages(*[fork | {"content": excerpt}] * 2, modelId=None)

    assert result["routingReason"]["promptClass"] == expected_class
