"""A loopback server for Google's OAuth token endpoint and the Android Publisher API."""

import json

from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

ACCESS_TOKEN = "loopback-access-token"


class LoopbackGooglePlay:
    def __init__(self, package_name):
        self.purchases = {}
        self.acknowledged_tokens = []
        self.voided_tokens = []
        self.failure_status = None
        prefix = f"/applications/{package_name}/purchases"
        app = web.Application()
        app.router.add_post("/token", self._issue_access_token)
        app.router.add_get(prefix + "/productsv2/tokens/{token}", self._get_purchase)
        app.router.add_get(prefix + "/voidedpurchases", self._list_voided_purchases)
        app.router.add_post(
            prefix + "/products/{product}/tokens/{token}:acknowledge", self._acknowledge_purchase
        )
        self.server = TestServer(app)

    @property
    def base_url(self):
        return f"http://{self.server.host}:{self.server.port}"

    def write_service_account(self, path):
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        service_account = {
            "client_email": "publisher@example.test",
            "private_key": pem.decode(),
            "token_uri": f"{self.base_url}/token",
        }
        path.write_text(json.dumps(service_account))

    async def _issue_access_token(self, _request):
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3600})

    async def _get_purchase(self, request):
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise web.HTTPUnauthorized
        if self.failure_status:
            return web.Response(status=self.failure_status)
        if request.match_info["token"] not in self.purchases:
            raise web.HTTPBadRequest
        return web.json_response(self.purchases[request.match_info["token"]])

    async def _acknowledge_purchase(self, request):
        self.acknowledged_tokens.append(request.match_info["token"])
        return web.Response(status=204)

    async def _list_voided_purchases(self, request):
        """Answer with one purchase a page. Like Google, omit each field that is empty."""
        index = int(request.query.get("token", 0))
        page = {}
        if self.voided_tokens:
            page["voidedPurchases"] = [{"purchaseToken": self.voided_tokens[index]}]
        if index + 1 < len(self.voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return web.json_response(page)
