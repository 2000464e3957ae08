"""The dependencies that route functions declare."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.contextvars import bind_contextvars

from branchlight.accounts.schemas import SessionUser
from branchlight.auth.sessions import authenticate_session
from branchlight.context import ServerContext


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


# Commits when the route function returns, which is before the response is sent or streamed.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

BearerToken = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_user(context: Context, token: BearerToken) -> SessionUser:
    user = await authenticate_session(context.engine, session_token=token.credentials)
    bind_contextvars(user_id=str(user.id))
    context.user_rate_limiter.record_request(user.id)
    return user


# A snapshot from the start of the request. Lock the user's row to act on the credit balance.
CurrentUser = Annotated[SessionUser, Depends(get_current_user)]
