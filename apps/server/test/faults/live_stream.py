import asyncio
from contextlib import suppress

import httpx

from test.support.chat import EventStream, read_events
from test.support.waiting import wait_until


class LiveStream(EventStream):
    """Collects the events of a response as they arrive, until it ends or its connection is lost."""

    def __init__(self, client, method, **options):
        super().__init__([])
        self._task = asyncio.create_task(self._collect_events(client, method, options))

    @property
    def reply_id(self):
        return self.start["messages"][-1]["id"]

    async def wait_for_start(self):
        """Return False if the connection is lost before the first event."""
        await wait_until(lambda: self.events or self._task.done())
        if not self.events:
            await self.wait_for_end()
        return bool(self.events)

    async def wait_for_text(self, text):
        await wait_until(lambda: self.get_text() == text)

    async def wait_for_end(self):
        await self._task

    async def wait_for_reply(self):
        await self.wait_for_end()
        return self.reply

    async def disconnect(self):
        self._task.cancel()
        await asyncio.wait([self._task])

    async def _collect_events(self, client, method, options):
        with suppress(httpx.TransportError):
            async with client.stream(method, "/messages/stream", **options) as response:
                if response.is_error:
                    # Makes the body available to whoever handles the `HTTPStatusError`.
                    await response.aread()
                async for event in read_events(response):
                    self.events.append(event)


def start_stream(chat, request=None):
    return LiveStream(chat.client, "POST", json=request or chat.build_request())


def resume_stream(chat, reply_id):
    return LiveStream(chat.client, "GET", params={"messageId": reply_id})
