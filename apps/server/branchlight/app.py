from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from branchlight.accounts.router import router as accounts_router
from branchlight.attachments.router import router as attachments_router
from branchlight.auth.router import router as auth_router
from branchlight.cache_control import NoStoreMiddleware
from branchlight.catalog.router import router as catalog_router
from branchlight.comparisons.router import router as comparisons_router
from branchlight.context import ServerContext
from branchlight.conversations.router import router as conversations_router
from branchlight.credits.router import router as credits_router
from branchlight.error_handling import add_error_handler
from branchlight.errors import ErrorBody
from branchlight.exports.router import router as exports_router
from branchlight.external_services import ExternalServices
from branchlight.feedback.router import router as feedback_router
from branchlight.health import router as health_router
from branchlight.imports.router import router as imports_router
from branchlight.limits import BodyLimitMiddleware
from branchlight.logs import RequestLogMiddleware
from branchlight.memories.router import router as memories_router
from branchlight.merges.router import router as merges_router
from branchlight.personas.router import router as personas_router
from branchlight.provider_keys.router import router as provider_keys_router
from branchlight.replies.router import router as replies_router
from branchlight.replies.runner import ReplyRunner
from branchlight.search.router import router as search_router
from branchlight.settings import Settings

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    catalog_router,
    conversations_router,
    search_router,
    replies_router,
    comparisons_router,
    merges_router,
    attachments_router,
    feedback_router,
    personas_router,
    memories_router,
    credits_router,
    provider_keys_router,
    exports_router,
    imports_router,
]


def create_app(settings: Settings, external_services: ExternalServices) -> FastAPI:
    app = declare_api()
    app.state.context = ServerContext(settings, external_services)
    add_error_handler(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def declare_api() -> FastAPI:
    """Return the routes without their services, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Branchlight API",
        version="1.0.0",
        lifespan=_run_lifespan,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    app.state.reply_runner = ReplyRunner(context)
    async with (
        aclosing(context),
        aclosing(context.services.model_gateway),
        app.state.reply_runner.run_in_background(),
    ):
        yield
