"""Tests share one database and really commit. Each test has its own application and users."""

from functools import partial
from uuid import UUID

import pytest

from branchlight.app import create_app
from branchlight.external_services import ExternalServices
from dev.identity import DevIdentityVerifier
from dev.purchase_verifier import DevPurchaseVerifier
from test.fakes.apple_tokens import FakeAppleTokenClient
from test.fakes.gateway import FakeGateway
from test.fakes.mail import FakeMailSender
from test.fakes.storage import MemoryStorage
from test.fakes.task_queue import FakeTaskQueue
from test.support.catalog import CATALOG
from test.support.chat import Chat
from test.support.clients import create_client, get_json, sign_in
from test.support.replies import INITIAL_BALANCE, set_credit_balance
from test.support.settings import create_temporary_settings


@pytest.fixture(scope="session")
def base_settings():
    with create_temporary_settings(shutdown_grace_seconds=0) as settings:
        yield settings


@pytest.fixture
def settings(base_settings, request):
    """`@pytest.mark.settings(name=value)` changes a setting for a test or a module."""
    marker = request.node.get_closest_marker("settings")
    return base_settings.model_copy(update=marker.kwargs if marker else {})


@pytest.fixture
def fake_gateway():
    return FakeGateway(CATALOG)


@pytest.fixture
def services(fake_gateway):
    return ExternalServices(
        identity_verifier=DevIdentityVerifier(),
        apple_token_client=FakeAppleTokenClient(),
        purchase_verifier=DevPurchaseVerifier(),
        mail_sender=FakeMailSender(),
        model_gateway=fake_gateway,
        attachment_storage=MemoryStorage(),
        task_queue=FakeTaskQueue(),
    )


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.session_factory() as session:
        yield session


@pytest.fixture
def run_queued_tasks(context):
    return partial(context.services.task_queue.run_all, context)


@pytest.fixture
async def anonymous_client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def api_client(app):
    """A client that is signed in as a new user with a balance of 0."""
    async with create_client(app) as client:
        await sign_in(client)
        yield client


@pytest.fixture
async def other_api_client(app):
    async with create_client(app) as client:
        await sign_in(client)
        yield client


@pytest.fixture
async def user_id(api_client):
    return UUID((await get_json(api_client, "/me"))["id"])


@pytest.fixture
async def chat(api_client, context, user_id):
    """A conversation of `api_client`, whose user is given `INITIAL_BALANCE` credits."""
    await set_credit_balance(context, user_id, INITIAL_BALANCE)
    return Chat(api_client)
