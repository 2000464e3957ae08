"""What the server has acknowledged to one user."""

from test.support.chat import Chat
from test.support.credits import SMALLEST_PACK, purchase_pack

# A streaming reply grows and a failed one can be retried. Any other message never changes.
FINAL_STATUSES = {"complete", "cancelled"}


class RecordedChat(Chat):
    def __init__(self, client):
        super().__init__(client)
        self.messages_by_id = {}
        self.deleted_message_ids = set()

    def record_messages(self, messages):
        for message in messages:
            recorded = self.messages_by_id.get(message["id"])
            if recorded is None or recorded["status"] not in FINAL_STATUSES:
                self.messages_by_id[message["id"]] = message

    def record_stream(self, stream):
        for start in stream.list_data("start"):
            self.record_messages(start["messages"])
        self.record_messages(stream.replies_by_model_id.values())

    def list_messages(self, **fields):
        """Return the acknowledged messages that have `fields`, unless the user has deleted them."""
        return [
            message
            for message in self.messages_by_id.values()
            if fields.items() <= message.items() and not self._is_deleted(message["id"])
        ]

    async def list_lost_message_ids(self):
        stored_by_id = {message["id"]: message for message in (await self.get_tree())["items"]}
        return [
            message["id"]
            for message in self.list_messages()
            if not _is_intact(message, stored_by_id.get(message["id"]))
        ]

    def _is_deleted(self, message_id):
        """A message is deleted with any of its ancestors."""
        while message_id in self.messages_by_id and message_id not in self.deleted_message_ids:
            message_id = self.messages_by_id[message_id]["parentId"]
        return message_id in self.deleted_message_ids


class Account:
    def __init__(self, client, user_id):
        self.client = client
        self.user_id = user_id
        self.chats = []
        self.purchased_credits = 0

    async def create_chat(self):
        chat = RecordedChat(self.client)
        (await self.client.post("/conversations", json={"id": chat.id})).raise_for_status()
        self.chats.append(chat)

    async def purchase_credits(self):
        self.purchased_credits += SMALLEST_PACK.credit_amount
        await purchase_pack(self.client)


def _is_intact(acknowledged, stored):
    if stored is None:
        return False
    is_unchanged = all(
        stored[name] == acknowledged[name] for name in ("status", "content", "creditsCharged")
    )
    return is_unchanged or acknowledged["status"] not in FINAL_STATUSES
