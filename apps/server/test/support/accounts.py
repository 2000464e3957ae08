"""Fills an account with one record of every kind, through the API."""

from test.support.attachments import upload_file
from test.support.chat import COMPARED_MODEL_IDS, Chat, create_id
from test.support.clients import get_json
from test.support.credits import purchase_pack
from test.support.imports import build_chatgpt_chat, start_import
from test.support.provider_keys import put_provider_key
from test.support.waiting import wait_until


async def populate_account(client, *, text="Some text"):
    """Put `text` in each record. Return the records' ids by the names that requests give them."""
    await purchase_pack(client)
    (await put_provider_key(client)).raise_for_status()
    persona = await create_record(client, "/personas", name=text, instructions=text)
    memory_item = await create_record(client, "/memories", text=text)
    attachment = await upload_file(client, data=text.encode())

    chat = Chat(client, personaId=persona["id"])
    stream = await chat.send_prompt(text, model_ids=COMPARED_MODEL_IDS[:2], files=[attachment])
    first_answer, second_answer = stream.replies_by_model_id.values()
    merge_job = (await chat.post_merge(first_answer, second_answer)).raise_for_status().json()
    await chat.resume_replies(merge_job["resultMessageId"])
    report = await create_difference_report(client, first_answer["compareGroupId"])
    feedback = await create_record(
        client, "/feedback", text=text, reportedMessageId=first_answer["id"]
    )
    import_job = await start_import(client, [build_chatgpt_chat(text)])

    return {
        "activeLeafId": first_answer["id"],
        "attachmentId": attachment["id"],
        "attachmentIds": attachment["id"],
        "branchId": second_answer["branchId"],
        "conversationId": chat.id,
        "feedbackId": feedback["id"],
        "groupId": first_answer["compareGroupId"],
        "ids": memory_item["id"],
        "importId": import_job["id"],
        "memoryId": memory_item["id"],
        "mergeId": merge_job["id"],
        "messageId": first_answer["id"],
        "parentId": first_answer["id"],
        "personaId": persona["id"],
        "promptId": stream.prompt["id"],
        "reportId": report["id"],
        "reportedMessageId": first_answer["id"],
        "sourceConversationId": chat.id,
        "sourceMessageId": first_answer["id"],
    }


async def create_record(client, path, **fields):
    return (await client.post(path, json={"id": create_id(), **fields})).raise_for_status().json()


async def create_difference_report(client, group_id):
    path = f"/compare-groups/{group_id}/differences"

    async def is_done():
        return (await get_json(client, path))["state"] == "done"

    report = await create_record(client, path)
    await wait_until(is_done)
    return report
