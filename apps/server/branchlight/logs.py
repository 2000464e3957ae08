"""Structured logs. They identify requests and records by id, and hold no prompt or secret."""

import logging
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars, merge_contextvars
from structlog.stdlib import ProcessorFormatter
from structlog.typing import Processor

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-Id"

# At INFO these log query strings, each outgoing request, or each run of a scheduled task.
VERBOSE_LOGGER_NAMES = ["uvicorn.access", "httpx", "httpx2", "google_genai", "botocore", "celery"]


def configure_logging(renderer: Processor, *, level: str) -> None:
    """Write this server's and its libraries' logs to stderr in the format of `renderer`."""
    shared_processors: list[Processor] = [
        merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[ProcessorFormatter.remove_processors_meta, renderer],
        )
    )
    handler.setLevel(level)
    logging.basicConfig(handlers=[handler], level=level, force=True)
    # The uvicorn command installs a plain-text handler before it imports the application.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Logs each request, and puts its id in `X-Request-Id` and in every log line that it causes."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        clear_contextvars()
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=int(status),
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
