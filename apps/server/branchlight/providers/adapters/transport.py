"""Sends the requests of every provider's SDK with aiohttp, which takes less CPU time a token.

The SDKs' own aiohttp transport hides the connection, which `PacedBody` needs.
"""

from urllib.parse import urlsplit
from urllib.request import proxy_bypass

import aiohttp
import httpx2
from requests.utils import get_environ_proxies, select_proxy

from branchlight.providers.adapters.paced_body import PacedBody

CONNECT_TIMEOUT_SECONDS = 10
KEEPALIVE_SECONDS = 30
MAX_CONNECTION_COUNT = 5_000


class ProviderTransport(httpx2.AsyncBaseTransport):
    """One connection pool to `base_url`, for all keys of its provider.

    It raises aiohttp's exceptions, and ignores the SDKs' timeouts: only connecting has one.
    """

    def __init__(self, base_url: str) -> None:
        self._proxy_url = _find_proxy_url(base_url)
        self._ssl_context = httpx2.create_ssl_context()
        # Created at the first request, because it needs a running event loop.
        self._session: aiohttp.ClientSession | None = None

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        self._session = self._session or self._create_session()
        response = await self._session.request(
            request.method,
            str(request.url),
            headers=request.headers.multi_items(),
            data=await request.aread() or None,
            allow_redirects=False,
        )
        return httpx2.Response(
            response.status, headers=response.raw_headers, stream=PacedBody(response)
        )

    async def aclose(self) -> None:
        if self._session is not None:
            await self._session.close()

    def _create_session(self) -> aiohttp.ClientSession:
        return aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(
                ssl=self._ssl_context,
                limit=MAX_CONNECTION_COUNT,
                keepalive_timeout=KEEPALIVE_SECONDS,
            ),
            proxy=self._proxy_url,
            timeout=aiohttp.ClientTimeout(connect=CONNECT_TIMEOUT_SECONDS),
            # httpx2 handles cookies and compression.
            cookie_jar=aiohttp.DummyCookieJar(),
            auto_decompress=False,
        )


def _find_proxy_url(url: str) -> str | None:
    """Read the environment's proxy, which aiohttp would do in a thread for each request."""
    proxy_url = select_proxy(url, get_environ_proxies(url))
    # Of the two libraries, only urllib matches an IP address with a port in NO_PROXY.
    if proxy_url is None or proxy_bypass(urlsplit(url).netloc):
        return None
    return proxy_url if "://" in proxy_url else f"http://{proxy_url}"
