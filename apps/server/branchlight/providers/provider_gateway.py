"""The `ModelGateway` that calls real providers."""

import asyncio
from collections.abc import AsyncGenerator, Mapping
from pkgutil import resolve_name

from branchlight.catalog.catalog import Catalog, WireProtocol
from branchlight.providers.adapters.base import Adapter
from branchlight.providers.failures import translate_errors
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    GatewayError,
    GatewayEvent,
)
from branchlight.providers.settings import ProviderSettings

# An SDK takes 15 to 50 MiB and up to two seconds to import, so only adapters in use are imported.
_ADAPTER_NAMES = {
    WireProtocol.OPENAI: "openai_responses:ResponsesAdapter",
    WireProtocol.ANTHROPIC: "anthropic_messages:MessagesAdapter",
    WireProtocol.GEMINI: "gemini:GeminiAdapter",
    WireProtocol.CHAT_COMPLETIONS: "chat_completions:ChatCompletionsAdapter",
}


class ProviderGateway:
    def __init__(self, catalog: Catalog, provider_settings: Mapping[str, ProviderSettings]) -> None:
        self._providers = catalog.providers
        self._models = {model.id: model for model in catalog.models}
        self._provider_settings = provider_settings
        self._adapters = {
            provider_id: self._create_adapter(provider_id)
            for provider_id in catalog.providers
            if self.has_operator_key(provider_id)
        }

    def has_operator_key(self, provider_id: str) -> bool:
        return self._provider_settings[provider_id].api_key is not None

    async def stream(
        self, request: ChatRequest, key: str | None
    ) -> AsyncGenerator[GatewayEvent, None]:
        model = self._models[request.model_id]
        key = self._select_key(model.provider, key)
        adapter = await self._get_adapter(model.provider)
        decoder = adapter.decoder_class()
        with translate_errors(adapter.sdk_error_class):
            async with adapter.open_stream(model, request, key) as events:
                async for event in events:
                    for delta in decoder.decode_event(event):
                        if not isinstance(delta.text, str):
                            raise GatewayError(FailureKind.PROVIDER_ERROR, "delta is not a string")
                        if delta.text:
                            yield delta
        if decoder.finish is None:
            raise GatewayError(FailureKind.PROVIDER_ERROR, "stream ended before its terminal event")
        if decoder.usage is not None:
            yield decoder.usage
        yield decoder.finish

    async def generate_image(self, model_id: str, prompt: str, key: str | None) -> bytes:
        model = self._models[model_id]
        key = self._select_key(model.provider, key)
        adapter = await self._get_adapter(model.provider)
        with translate_errors(adapter.sdk_error_class):
            return await adapter.generate_image(model, prompt, key)

    async def check_key(self, provider_id: str, key: str) -> None:
        key = self._select_key(provider_id, key)
        adapter = await self._get_adapter(provider_id)
        with translate_errors(adapter.sdk_error_class):
            await adapter.check_key(key)

    async def aclose(self) -> None:
        for adapter in self._adapters.values():
            await adapter.aclose()

    def _select_key(self, provider_id: str, user_key: str | None) -> str:
        if user_key is not None:
            if not (user_key and user_key.isascii() and user_key.isprintable()):
                raise GatewayError(FailureKind.INVALID_KEY, "key is not a valid header value")
            return user_key
        operator_key = self._provider_settings[provider_id].api_key
        if operator_key is None:
            raise GatewayError(FailureKind.PROVIDER_ERROR, f"{provider_id} has no operator key")
        return operator_key.get_secret_value()

    async def _get_adapter(self, provider_id: str) -> Adapter:
        if provider_id not in self._adapters:
            adapter = await asyncio.to_thread(self._create_adapter, provider_id)
            # A concurrent call may have created one, whose pool is then in use.
            self._adapters.setdefault(provider_id, adapter)
        return self._adapters[provider_id]

    def _create_adapter(self, provider_id: str) -> Adapter:
        provider = self._providers[provider_id]
        adapter_name = f"branchlight.providers.adapters.{_ADAPTER_NAMES[provider.protocol]}"
        adapter_class: type[Adapter] = resolve_name(adapter_name)
        base_url = self._provider_settings[provider_id].base_url or provider.base_url
        return adapter_class(base_url=str(base_url).rstrip("/"))
