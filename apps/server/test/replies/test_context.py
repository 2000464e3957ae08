import pytest

from test.support.chat import OPENAI_MODEL_ID, Chat, create_id
from test.support.replies import limit_input_tokens, list_turns


async def create_persona(client):
    body = {"id": create_id(), "name": "Engineer", "instructions": "Be precise."}
    return (await client.post("/personas", json=body)).raise_for_status().json()


async def save_memory(client, text):
    (await client.post("/memories", json={"id": create_id(), "text": text})).raise_for_status()


@pytest.fixture
async def leaf(chat, fake_gateway):
    """The end of three exchanges, in which each message has 10 tokens."""
    reply = None
    for number in "123":
        fake_gateway.reply_with(f"A{number}." * 10)
        reply = (await chat.send_prompt(f"Q{number}." * 10, parent=reply)).reply
    return reply


async def test_persona_instructions_precede_memory_items(chat, fake_gateway):
    await save_memory(chat.client, "prefers metric units")
    persona = await create_persona(chat.client)

    await Chat(chat.client, personaId=persona["id"]).send_prompt()

    lines = fake_gateway.requests[0].system_text.splitlines()
    assert (lines[0], lines[-1]) == ("Be precise.", "- prefers metric units")


async def test_the_newest_twenty_memory_items_are_sent_newest_first(chat, fake_gateway):
    for number in range(22):
        await save_memory(chat.client, f"Item {number}")

    await chat.send_prompt()

    memory_lines = fake_gateway.requests[0].system_text.splitlines()[1:]
    assert memory_lines == [f"- Item {number}" for number in range(21, 1, -1)]


async def test_memory_is_not_sent_if_it_is_off_for_the_chat(chat, fake_gateway):
    await save_memory(chat.client, "prefers metric units")

    await Chat(chat.client, memoryEnabled=False).send_prompt()

    assert fake_gateway.requests[0].system_text is None


async def test_memory_is_not_sent_if_it_is_off_globally(chat, fake_gateway):
    await save_memory(chat.client, "prefers metric units")
    await chat.client.patch("/me", json={"memoryEnabled": False})

    await chat.send_prompt()

    assert fake_gateway.requests[0].system_text is None


async def test_memory_of_another_user_is_not_sent(chat, other_api_client, fake_gateway):
    await save_memory(other_api_client, "private")

    await chat.send_prompt()

    assert fake_gateway.requests[0].system_text is None


async def test_history_is_the_path_to_the_parent_without_other_branches(chat, fake_gateway):
    fake_gateway.reply_with("Answer")
    fork = (await chat.send_prompt("First")).reply
    await chat.send_prompt("Other branch", parent=fork)

    await chat.send_prompt("Second", parent=fork)

    expected_turns = [("user", "First"), ("assistant", "Answer"), ("user", "Second")]
    assert list_turns(fake_gateway.requests[-1]) == expected_turns


async def test_failed_reply_is_left_out_and_its_neighbours_are_joined(chat, fake_gateway):
    fake_gateway.fail_after(3)
    failed_reply = (await chat.send_prompt("First")).reply

    await chat.send_prompt("Second", parent=failed_reply)

    assert list_turns(fake_gateway.requests[-1]) == [("user", "First\n\nSecond")]


async def test_reply_stopped_before_its_first_token_is_left_out(chat, fake_gateway):
    fake_gateway.pause_after(0)
    empty_reply = await chat.cancel_reply((await chat.start_prompt("First")).reply_id)

    await chat.send_prompt("Second", parent=empty_reply)

    assert list_turns(fake_gateway.requests[-1]) == [("user", "First\n\nSecond")]


@pytest.mark.parametrize(
    ("input_token_limit", "expected_count", "expected_start"),
    [(61, 0, "Q1."), (60, 2, "Q2."), (41, 2, "Q2."), (40, 4, "Q3."), (1, 6, "Why")],
)
async def test_oldest_exchanges_are_trimmed_whole(
    chat, context, fake_gateway, leaf, input_token_limit, expected_count, expected_start
):
    limit_input_tokens(context, OPENAI_MODEL_ID, input_token_limit)

    reply = (await chat.send_prompt("Why", parent=leaf)).reply

    assert reply["trimmedMessageCount"] == expected_count
    assert fake_gateway.requests[-1].turns[0].text.startswith(expected_start)


async def test_prompt_longer_than_the_models_limit_is_refused(chat, context):
    limit_input_tokens(context, OPENAI_MODEL_ID, 10)

    response = await chat.post_prompt("abc" * 11)

    assert (response.status_code, response.json()["code"]) == (422, "context_too_long")


async def test_preview_shows_the_turns_that_are_then_sent(chat, context, fake_gateway, leaf):
    limit_input_tokens(context, OPENAI_MODEL_ID, 45)

    preview = await chat.preview_context("Why", parent=leaf)
    await chat.send_prompt("Why", parent=leaf)

    turns = [
        (item["role"], item["preview"]) for item in preview["messages"] if not item["isTrimmed"]
    ]
    assert turns == list_turns(fake_gateway.requests[-1])
    assert (preview["trimmedMessageCount"], preview["tokenCount"]) == (2, 41)


async def test_preview_of_a_new_chat_shows_its_persona_and_memory(chat):
    await save_memory(chat.client, "prefers metric units")
    persona = await create_persona(chat.client)

    preview = await Chat(chat.client, personaId=persona["id"]).preview_context("")

    assert preview["persona"]["name"] == "Engineer"
    assert [item["text"] for item in preview["memoryItems"]] == ["prefers metric units"]


async def test_preview_does_not_show_another_users_persona(chat, other_api_client):
    persona = await create_persona(other_api_client)
    body = Chat(chat.client, personaId=persona["id"]).build_request()

    assert (await chat.client.post("/messages/context", json=body)).status_code == 404


async def test_preview_does_not_show_another_users_conversation(chat, other_api_client, leaf):
    body = chat.build_request(parent=leaf)

    assert (await other_api_client.post("/messages/context", json=body)).status_code == 404
