import asyncio
from contextlib import suppress
from http import HTTPStatus
from itertools import cycle

import httpx

RETRY_INTERVAL_SECONDS = 0.2


class FailoverTransport(httpx.AsyncHTTPTransport):
    """Alternates between API processes, and repeats a request until one is able to answer it."""

    def __init__(self, apis):
        """The caller replaces an item of `apis` when it restarts that process."""
        super().__init__(trust_env=False)
        self.retry_count = 0
        self._apis = apis
        self._api_indexes = cycle(range(len(apis)))

    async def handle_async_request(self, request):
        await request.aread()
        while True:
            request.url = request.url.copy_with(port=self._apis[next(self._api_indexes)].port)
            with suppress(httpx.NetworkError, httpx.RemoteProtocolError):
                response = await super().handle_async_request(request)
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    return response
                await response.aclose()
            self.retry_count += 1
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)
