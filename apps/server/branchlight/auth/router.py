from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from branchlight.accounts.schemas import User
from branchlight.accounts.service import upsert_user
from branchlight.auth.apple_grants import obtain_apple_grant
from branchlight.auth.schemas import SignInRequest, SignInResponse
from branchlight.auth.sessions import issue_session_token, revoke_session
from branchlight.dependencies import BearerToken, Context, DatabaseSession, get_current_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signin")
async def sign_in(
    body: SignInRequest, request: Request, context: Context, session: DatabaseSession
) -> SignInResponse:
    context.sign_in_rate_limiter.record_request(request.client and request.client.host)
    identity = await context.services.identity_verifier.verify_token(body.provider, body.id_token)
    apple_grant = await obtain_apple_grant(context, request=body, client_id=identity.client_id)
    user = await upsert_user(session, identity=identity, display_name=body.display_name)
    user.encrypted_apple_grant = apple_grant or user.encrypted_apple_grant
    session_token = issue_session_token(session, user_id=user.id)
    return SignInResponse(session_token=session_token, user=User.model_validate(user))


@router.post(
    "/signout", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(get_current_user)]
)
async def sign_out(token: BearerToken, session: DatabaseSession) -> None:
    await revoke_session(session, session_token=token.credentials)
