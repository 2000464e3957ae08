"""The parts that the Responses and Chat Completions protocols share."""

from base64 import b64decode

import httpx2
import openai
from pydantic_core import to_json

from branchlight.catalog.catalog import Model
from branchlight.providers.adapters.base import UNSET_KEY, Adapter, JsonObject
from branchlight.providers.adapters.transport import ProviderTransport
from branchlight.providers.gateway import FailureKind, GatewayError


class OpenAiSdkAdapter(Adapter):
    sdk_error_class = openai.APIError

    def __init__(self, *, base_url: str) -> None:
        http_client = httpx2.AsyncClient(transport=ProviderTransport(base_url))
        self._client = openai.AsyncOpenAI(
            api_key=UNSET_KEY, base_url=base_url, http_client=http_client, max_retries=0
        )

    async def check_key(self, key: str) -> None:
        try:
            await self._client.models.list(extra_headers=_build_key_headers(key))
        except openai.PermissionDeniedError as error:
            # A restricted key can chat without the permission to list models.
            if "api.model.read" not in error.response.text:
                raise

    async def generate_image(self, model: Model, prompt: str, key: str) -> bytes:
        # The provider bills by size and quality, so fixed values keep `credit_per_image` accurate.
        response = await self._client.images.generate(
            model=model.id,
            prompt=prompt,
            size="1024x1024",
            quality="medium",
            extra_headers=_build_key_headers(key),
        )
        if not response.data or not response.data[0].b64_json:
            raise GatewayError(FailureKind.PROVIDER_ERROR, "response has no b64_json")
        return b64decode(response.data[0].b64_json)

    async def aclose(self) -> None:
        await self._client.close()

    async def _post_stream_request(self, path: str, body: JsonObject, key: str) -> httpx2.Response:
        """Return the open response, which the caller must close.

        Unlike the SDK's `create` methods, this does not traverse the history in Python.
        """
        return await self._client.post(
            path,
            content=to_json(body),
            options={"headers": _build_key_headers(key)},
            cast_to=httpx2.Response,
            stream=True,
        )


def _build_key_headers(key: str) -> dict[str, str | openai.Omit]:
    # The SDK fills the omitted headers from OPENAI_ORG_ID and OPENAI_PROJECT_ID, with which the
    # provider would reject a user's valid key.
    return {
        "Authorization": f"Bearer {key}",
        "OpenAI-Organization": openai.omit,
        "OpenAI-Project": openai.omit,
    }
