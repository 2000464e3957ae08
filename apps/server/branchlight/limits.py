"""Limits on the size of a request body and on the rate of requests."""

import math
import time
from collections import Counter
from collections.abc import Hashable
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from branchlight.errors import ErrorCode, TooManyRequestsError

DEFAULT_MAX_BODY_BYTES = 4 * 1024 * 1024
RATE_WINDOW_SECONDS = 60

_MAX_BODY_BYTES_KEY = "branchlight.max_body_bytes"


def set_body_limit(scope: Scope, max_body_bytes: int) -> None:
    """Change the limit of one request, before its body is read."""
    scope[_MAX_BODY_BYTES_KEY] = max_body_bytes


class BodyLimitMiddleware:
    """Refuses a body as soon as its declared or received length exceeds the limit.

    Starlette's equivalent answers in plain text, whereas the app needs an error code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(scope, declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(scope, received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_body_size(scope: Scope, size_bytes: int) -> None:
    max_body_bytes = scope.get(_MAX_BODY_BYTES_KEY, DEFAULT_MAX_BODY_BYTES)
    if size_bytes > max_body_bytes:
        # While it reads a body, FastAPI turns every other exception into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {max_body_bytes} bytes."
        )


class RateLimitError(TooManyRequestsError):
    def __init__(self, *, limit: int, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.TOO_MANY_REQUESTS, f"The limit is {limit} requests a minute.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class RateLimiter:
    """Counts requests in fixed one-minute windows, in this process, so that it needs no Redis."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = requests_per_minute
        self._window_end = 0.0
        self._request_counts = Counter[Hashable]()

    def record_request(self, key: Hashable) -> None:
        current_time = time.monotonic()
        if current_time >= self._window_end:
            self._window_end = current_time + RATE_WINDOW_SECONDS
            self._request_counts.clear()
        self._request_counts[key] += 1
        if self._request_counts[key] > self._limit:
            raise RateLimitError(
                limit=self._limit, retry_after_seconds=math.ceil(self._window_end - current_time)
            )
