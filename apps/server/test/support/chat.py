"""Drives one conversation through the API, as the app does."""

import asyncio
import json
from dataclasses import dataclass
from uuid import uuid4

from test.support.conversations import get_message_pages
from test.support.waiting import wait_until

OPENAI_MODEL_ID = "gpt-6.2-sol"
ANTHROPIC_MODEL_ID = "claude-sonnet-5-6"
GOOGLE_MODEL_ID = "gemini-helium"
COMPARED_MODEL_IDS = [OPENAI_MODEL_ID, ANTHROPIC_MODEL_ID, GOOGLE_MODEL_ID]


def create_id():
    return str(uuid4())


async def read_events(response):
    """Yield the `(name, data)` of each server-sent event in `response`."""
    name = None
    async for line in response.raise_for_status().aiter_lines():
        field, _, value = line.partition(": ")
        if field == "event":
            name = value
        elif field == "data":
            yield name, json.loads(value)


@dataclass
class EventStream:
    """The events of one finished response."""

    events: list

    @classmethod
    async def read(cls, response):
        return cls([event async for event in read_events(response)])

    @property
    def names(self):
        return [name for name, _ in self.events]

    @property
    def start(self):
        return self.list_data("start")[0]

    @property
    def prompt(self):
        return self.start["messages"][0]

    @property
    def replies_by_model_id(self):
        replies = [data["message"] for data in self.list_data("done")]
        replies += [data["reply"] for data in self.list_data("error") if data["reply"]]
        return {reply["modelId"]: reply for reply in replies}

    @property
    def reply(self):
        [reply] = self.replies_by_model_id.values()
        return reply

    def list_data(self, event_name):
        return [data for name, data in self.events if name == event_name]

    def get_text(self, model_id=None):
        tokens = self.list_data("token")
        return "".join(token["text"] for token in tokens if model_id in (None, token["modelId"]))


@dataclass
class RunningRequest:
    reply_ids: list
    # Its result is the `EventStream`.
    task: asyncio.Task

    @property
    def reply_id(self):
        return self.reply_ids[0]


class Chat:
    def __init__(self, client, **settings):
        """The first request creates the conversation, with `settings`."""
        self.id = create_id()
        self.client = client
        self.settings = settings

    def build_request(
        self, content="Hello", *, model_ids=(OPENAI_MODEL_ID,), parent=None, files=(), **fields
    ):
        """`content=None` answers the prompt `parent` again."""
        attachment_ids = [file["id"] for file in files]
        prompt = {"id": create_id(), "content": content, "attachmentIds": attachment_ids}
        return {
            "conversationId": self.id,
            "newConversation": self.settings,
            "parentId": parent["id"] if parent else None,
            "prompt": None if content is None else prompt,
            "replies": [{"id": create_id(), "modelId": model_id} for model_id in model_ids],
            **fields,
        }

    async def post_request(self, request):
        return await self.client.post("/messages/stream", json=request)

    async def post_prompt(self, content="Hello", **options):
        return await self.post_request(self.build_request(content, **options))

    async def send_request(self, request):
        return await EventStream.read(await self.post_request(request))

    async def send_prompt(self, content="Hello", **options):
        return await self.send_request(self.build_request(content, **options))

    async def start_prompt(self, content="Hello", **options):
        """Send in the background, and return once the replies are stored."""
        request = self.build_request(content, **options)
        task = asyncio.create_task(self.send_request(request))
        running = RunningRequest([reply["id"] for reply in request["replies"]], task)
        await wait_until(lambda: self.find_message(running.reply_id))
        return running

    async def resume_replies(self, *reply_ids):
        response = await self.client.get("/messages/stream", params={"messageId": reply_ids})
        return await EventStream.read(response)

    async def post_retry(self, reply, **fields):
        body = {"attemptId": create_id(), **fields}
        return await self.client.post(f"/messages/{reply['id']}/retry", json=body)

    async def retry_reply(self, reply, **fields):
        return await EventStream.read(await self.post_retry(reply, **fields))

    async def cancel_reply(self, reply_id):
        return (await self.client.post(f"/messages/{reply_id}/cancel")).raise_for_status().json()

    async def keep_answer(self, answer):
        return await self.client.post(f"/messages/{answer['id']}/keep")

    def build_merge(self, *sources, **fields):
        excerpts = [
            {"sourceMessageId": source["id"], "text": source["content"]} for source in sources
        ]
        return {
            "id": create_id(),
            "conversationId": self.id,
            "excerpts": excerpts,
            "instructions": "Write a summary",
            "modelId": OPENAI_MODEL_ID,
            **fields,
        }

    async def post_merge(self, *sources, **fields):
        return await self.client.post("/merges", json=self.build_merge(*sources, **fields))

    async def merge_messages(self, *sources, **fields):
        """Return the finished result."""
        merge_job = (await self.post_merge(*sources, **fields)).raise_for_status().json()
        return (await self.resume_replies(merge_job["resultMessageId"])).reply

    async def estimate_cost(self, content="Hello", *, model_ids=(OPENAI_MODEL_ID,), **options):
        body = self.build_request(content, modelIds=model_ids, **options)
        return (await self.client.post("/messages/estimate", json=body)).raise_for_status().json()

    async def preview_context(self, content="Hello", **options):
        body = self.build_request(content, modelId=OPENAI_MODEL_ID, **options)
        return (await self.client.post("/messages/context", json=body)).raise_for_status().json()

    async def delete_branch(self, branch_id):
        (await self.client.delete(f"/branches/{branch_id}")).raise_for_status()

    async def get_tree(self):
        """Return the first message page, with the messages of all pages."""
        pages = await get_message_pages(self.client, self.id)
        return pages[0] | {"items": [message for page in pages for message in page["items"]]}

    async def find_message(self, message_id):
        response = await self.client.get(f"/conversations/{self.id}/messages")
        messages = response.json().get("items", [])
        return next((message for message in messages if message["id"] == message_id), None)

    async def get_branch(self, message):
        """Return the branch that `message` is on now."""
        branch_id = (await self.find_message(message["id"]))["branchId"]
        return next(item for item in (await self.get_tree())["branches"] if item["id"] == branch_id)
