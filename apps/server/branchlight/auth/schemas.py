from pydantic import Field

from branchlight.accounts.models import IdentityProvider
from branchlight.accounts.schemas import User
from branchlight.schemas import Schema


class SignInRequest(Schema):
    provider: IdentityProvider
    id_token: str = Field(min_length=1, max_length=8_192)
    authorization_code: str | None = Field(
        default=None, max_length=1_024, description="Lets account deletion revoke Apple's grant."
    )
    display_name: str | None = Field(
        default=None, max_length=200, description="Apple gives it to the app at first sign-in only."
    )


class SignInResponse(Schema):
    session_token: str
    user: User
