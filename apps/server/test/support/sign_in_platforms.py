"""A loopback server for Google's and Apple's sign-in endpoints, with generated keys."""

import time
from collections import Counter

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    PublicFormat,
)
from jwt.algorithms import RSAAlgorithm

from branchlight.auth.settings import SignInSettings

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())
KEY_ID = "signing-key"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}
CLIENT_IDS = {"google": ["google-web", "google-ios"], "apple": ["apple-bundle", "apple-services"]}


def create_id_token(provider, *, key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256", **claims):
    default_claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider][0],
        "sub": "subject",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
    }
    loaded_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode({**default_claims, **claims}, loaded_key, algorithm, headers={"kid": key_id})


class LoopbackSignInPlatforms:
    def __init__(self):
        self.is_available = True
        self.request_counts = Counter()
        self.received_forms = []
        app = web.Application(middlewares=[self._record_request])
        app.router.add_get("/google/certs", self._get_google_keys)
        app.router.add_get("/apple/auth/keys", self._get_apple_keys)
        app.router.add_post("/apple/auth/token", self._exchange_code)
        app.router.add_post("/apple/auth/revoke", self._revoke_token)
        self.server = TestServer(app)

    def create_settings(self, key_directory):
        key_path = key_directory / "apple-sign-in.p8"
        key_path.write_bytes(
            CLIENT_SECRET_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        return SignInSettings(
            _env_file=None,
            google_client_ids=CLIENT_IDS["google"],
            google_certificates_url=str(self.server.make_url("/google/certs")),
            apple_bundle_id="apple-bundle",
            apple_services_id="apple-services",
            apple_redirect_url="https://example.com/return",
            apple_team_id="TEAM",
            apple_sign_in_key_id="CLIENT-KEY",
            apple_sign_in_key_path=key_path,
            apple_sign_in_url=str(self.server.make_url("/apple")),
        )

    @web.middleware
    async def _record_request(self, request, handler):
        if not self.is_available:
            raise web.HTTPServiceUnavailable
        self.request_counts[request.path] += 1
        self.received_forms.append(await request.post())
        return await handler(request)

    async def _get_google_keys(self, _request):
        pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        headers = {"Cache-Control": "public, max-age=20000, must-revalidate, no-transform"}
        return web.json_response({KEY_ID: pem.decode()}, headers=headers)

    async def _get_apple_keys(self, _request):
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return web.json_response({"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]})

    async def _exchange_code(self, request):
        form = await request.post()
        if (form["grant_type"], form["code"]) != ("authorization_code", "valid-code"):
            return web.json_response({"error": "invalid_grant"}, status=400)
        return web.json_response({"refresh_token": "refresh-token", "token_type": "Bearer"})

    async def _revoke_token(self, _request):
        return web.Response()
