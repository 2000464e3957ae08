"""A client of the Sign in with Apple REST API."""

from datetime import timedelta

import aiohttp
import jwt
from pydantic import BaseModel, ValidationError

from branchlight.auth.identity import AppleTokenError
from branchlight.auth.settings import APPLE_ISSUER, REQUEST_TIMEOUT_SECONDS, SignInSettings
from branchlight.database import get_current_time

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class _TokenResponse(BaseModel):
    refresh_token: str


class HttpAppleTokenClient:
    def __init__(self, settings: SignInSettings) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.apple_sign_in_key_path.read_text(), "ES256")

    async def exchange_code(self, *, client_id: str, authorization_code: str) -> str:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        if client_id == self._settings.apple_services_id:
            fields["redirect_uri"] = self._settings.apple_redirect_url
        body = await self._post_form("/auth/token", client_id, fields)
        try:
            return _TokenResponse.model_validate_json(body).refresh_token
        except ValidationError:
            raise AppleTokenError("/auth/token returned no refresh_token") from None

    async def revoke_token(self, *, client_id: str, refresh_token: str) -> None:
        await self._post_form(
            "/auth/revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    async def _post_form(self, path: str, client_id: str, fields: dict[str, str]) -> bytes:
        client_secret = self._create_client_secret(client_id)
        try:
            async with aiohttp.request(
                "POST",
                self._settings.apple_sign_in_url + path,
                data={"client_id": client_id, "client_secret": client_secret, **fields},
                timeout=aiohttp.ClientTimeout(REQUEST_TIMEOUT_SECONDS),
                raise_for_status=True,
            ) as response:
                return await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            raise AppleTokenError(f"{path} failed: {type(error).__name__} {error}") from error

    def _create_client_secret(self, client_id: str) -> str:
        current_time = get_current_time()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": current_time,
            "exp": current_time + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self._settings.apple_sign_in_key_id}
        return jwt.encode(claims, self._private_key, algorithm="ES256", headers=headers)
