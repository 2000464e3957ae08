"""Verifies the signature, issuer, audience and expiry of Google's and Apple's identity tokens."""

import asyncio
from collections.abc import Mapping
from functools import partial
from typing import Any, cast

import jwt
import requests
import structlog
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request as GoogleRequest
from google.oauth2.id_token import verify_token as verify_google_token

from branchlight.accounts.models import IdentityProvider
from branchlight.auth.identity import Identity, InvalidIdentityTokenError
from branchlight.auth.settings import (
    APPLE_ISSUER,
    CLOCK_SKEW_SECONDS,
    REQUEST_TIMEOUT_SECONDS,
    SignInSettings,
)
from branchlight.errors import ErrorCode, ServiceUnavailableError

logger = structlog.get_logger()

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class PlatformIdentityVerifier:
    def __init__(self, settings: SignInSettings) -> None:
        self._settings = settings
        # google-auth fetches the certificates for every token, so its session caches them.
        caching_request = GoogleRequest(CacheControl(requests.Session()))
        self._google_request = cast(
            GoogleRequest, partial(caching_request, timeout=REQUEST_TIMEOUT_SECONDS)
        )
        self._apple_keys = jwt.PyJWKClient(
            f"{settings.apple_sign_in_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS
        )

    async def verify_token(self, provider: IdentityProvider, id_token: str) -> Identity:
        decode_token = {
            IdentityProvider.APPLE: self._decode_apple_token,
            IdentityProvider.GOOGLE: self._decode_google_token,
        }[provider]
        try:
            claims = await asyncio.to_thread(decode_token, id_token)
        except (TransportError, jwt.PyJWKClientConnectionError) as error:
            logger.error("signing_keys_unavailable", provider=provider, reason=str(error))
            raise ServiceUnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, f"The signing keys of {provider} are unavailable."
            ) from error
        except (GoogleAuthError, jwt.PyJWTError, ValueError) as error:
            # The message of the error can quote the token.
            logger.info("identity_token_refused", provider=provider, reason=type(error).__name__)
            raise InvalidIdentityTokenError from None
        return Identity(
            provider=provider,
            provider_uid=claims["sub"],
            client_id=claims["aud"],
            display_name=claims.get("name"),
            # Apple sends this claim as a boolean or as a string.
            email=claims.get("email") if claims.get("email_verified") in (True, "true") else None,
        )

    def _decode_google_token(self, id_token: str) -> Mapping[str, Any]:
        claims = verify_google_token(
            id_token,
            self._google_request,
            audience=self._settings.google_client_ids,
            certs_url=self._settings.google_certificates_url,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise jwt.InvalidIssuerError
        return claims

    def _decode_apple_token(self, id_token: str) -> Mapping[str, Any]:
        return jwt.decode(
            id_token,
            self._apple_keys.get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=[self._settings.apple_bundle_id, self._settings.apple_services_id],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )
