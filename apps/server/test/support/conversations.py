"""Builds conversation trees directly in the database, without generating replies."""

from uuid import uuid4

from branchlight.conversations import tree
from branchlight.conversations.models import MessageRole, MessageRow
from branchlight.conversations.service import create_conversation
from test.support.clients import get_json


class ConversationBuilder:
    """Each method commits. `messages` holds the added rows by their content."""

    def __init__(self, context, user_id):
        self.id = uuid4()
        self.path = f"/conversations/{self.id}"
        self.messages = {}
        self._session_factory = context.session_factory
        self._ids = {"user_id": user_id, "conversation_id": self.id}

    async def add_messages(self, *contents, parent=None, **columns):
        """Add a chain under the message whose content is `parent`. Return its last message."""
        async with self._session_factory.begin() as session:
            await create_conversation(session, **self._ids)
            conversation = await tree.lock_conversation(session, **self._ids)
            parent_row = parent and await session.get_one(MessageRow, self.messages[parent].id)
            for content in contents:
                is_reply = parent_row is not None and parent_row.role is MessageRole.USER
                role = MessageRole.ASSISTANT if is_reply else MessageRole.USER
                message = MessageRow(id=uuid4(), role=role, content=content, **columns)
                await tree.append_message(
                    session,
                    conversation=conversation,
                    parent=parent_row,
                    message=message,
                    branch_name=content,
                )
                self.messages[content] = parent_row = message
        return parent_row

    def get_message_id(self, content):
        return str(self.messages[content].id)

    def get_branch_path(self, content):
        return f"/branches/{self.messages[content].branch_id}"


async def get_message_pages(client, conversation_id, **query):
    path = f"/conversations/{conversation_id}/messages"
    pages = [await get_json(client, path, **query)]
    while cursor := pages[-1]["nextCursor"]:
        assert cursor not in [page["nextCursor"] for page in pages[:-1]], "nextCursor repeats"
        pages.append(await get_json(client, path, **{**query, "cursor": cursor}))
    return pages


def list_contents(*pages):
    return [message["content"] for page in pages for message in page["items"]]
