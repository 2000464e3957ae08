"""A `ModelGateway` that calls no provider. Tests script it; development uses its samples."""

import asyncio
from collections import deque
from collections.abc import AsyncGenerator
from dataclasses import dataclass

from branchlight.catalog.catalog import Catalog
from branchlight.catalog.tokens import estimate_token_count
from branchlight.providers.gateway import (
    ChatRequest,
    FailureKind,
    Finish,
    GatewayError,
    GatewayEvent,
    ReasoningDelta,
    TextDelta,
    TextPart,
    Turn,
    Usage,
)
from test.fakes.sample_image import draw_sample_image
from test.fakes.samples import generate_sample, get_latest_prompt
from test.fakes.scripts import ReplyScript, get_key_failure, parse_triggers, split_tokens

IMAGE_DURATION_IN_TOKENS = 60


@dataclass
class RecordedCall:
    request: ChatRequest
    key: str | None
    is_closed: bool = False


class FakeGateway:
    def __init__(self, catalog: Catalog, *, token_interval_seconds: float = 0) -> None:
        self.calls: list[RecordedCall] = []
        self.operator_provider_ids = set(catalog.providers)
        self._catalog = catalog
        self._token_interval_seconds = token_interval_seconds
        self._scripts: dict[str | None, deque[ReplyScript]] = {}
        self._failed_prompts: set[tuple[str, str]] = set()

    @property
    def requests(self) -> list[ChatRequest]:
        return [call.request for call in self.calls]

    def enqueue_script(self, script: ReplyScript, *, model_id: str | None = None) -> None:
        """Use `script` once, for the next request to `model_id` (`None`: to any model)."""
        self._scripts.setdefault(model_id, deque()).append(script)

    def reply_with(self, text: str, *, model_id: str | None = None) -> None:
        self.enqueue_script(ReplyScript(text=text), model_id=model_id)

    def fail_after(
        self,
        token_count: int,
        *,
        kind: FailureKind = FailureKind.PROVIDER_ERROR,
        model_id: str | None = None,
    ) -> None:
        self.enqueue_script(ReplyScript(failure=kind, fail_after=token_count), model_id=model_id)

    def pause_after(
        self, token_count: int, *, text: str | None = None, model_id: str | None = None
    ) -> asyncio.Event:
        """Stall the next reply after `token_count` tokens, until the returned event is set."""
        resume = asyncio.Event()
        script = ReplyScript(text=text, pause_after=token_count, resume=resume)
        self.enqueue_script(script, model_id=model_id)
        return resume

    def has_operator_key(self, provider_id: str) -> bool:
        return provider_id in self.operator_provider_ids

    async def stream(
        self, request: ChatRequest, key: str | None
    ) -> AsyncGenerator[GatewayEvent, None]:
        call = RecordedCall(request, key)
        self.calls.append(call)
        try:
            _raise_failure(get_key_failure(key))
            script = self._select_script(request)
            all_tokens = self._generate_tokens(request, script)
            tokens = all_tokens[: max(request.max_output_tokens - script.reasoning_token_count, 0)]
            for _ in range(script.reasoning_token_count):
                await self._wait_for_tokens(script, 1)
                yield ReasoningDelta("Weighing the options. ")
            for index, token in enumerate(tokens):
                await _apply_interruptions(script, index)
                await self._wait_for_tokens(script, 1)
                yield TextDelta(token)
            await _apply_interruptions(script, len(tokens))
            _raise_failure(script.failure)
            yield _calculate_usage(request, script, len(tokens))
            yield Finish("length" if len(tokens) < len(all_tokens) else script.finish_reason)
        finally:
            call.is_closed = True

    async def generate_image(self, model_id: str, prompt: str, key: str | None) -> bytes:
        turns = [Turn("user", [TextPart(prompt)])]
        request = ChatRequest(model_id=model_id, turns=turns, max_output_tokens=0)
        self.calls.append(RecordedCall(request, key))
        _raise_failure(get_key_failure(key))
        script = self._select_script(request)
        await _apply_interruptions(script, 0)
        await self._wait_for_tokens(script, IMAGE_DURATION_IN_TOKENS)
        _raise_failure(FailureKind.REFUSED if script.finish_reason == "refusal" else script.failure)
        return await asyncio.to_thread(draw_sample_image, prompt)

    async def check_key(self, provider_id: str, key: str) -> None:
        _raise_failure(get_key_failure(key))

    async def aclose(self) -> None:
        """The fake holds no connections."""

    def _select_script(self, request: ChatRequest) -> ReplyScript:
        if queued_scripts := self._scripts.get(request.model_id) or self._scripts.get(None):
            return queued_scripts.popleft()
        prompt = get_latest_prompt(request)
        prompt_key = (request.model_id, prompt)
        is_repeated = prompt_key in self._failed_prompts
        script = parse_triggers(prompt, model_id=request.model_id, is_repeated=is_repeated)
        if script.failure:
            self._failed_prompts.add(prompt_key)
        else:
            self._failed_prompts.discard(prompt_key)
        return script

    def _generate_tokens(self, request: ChatRequest, script: ReplyScript) -> list[str]:
        if script.text is not None:
            return split_tokens(script.text * script.repeat_count)
        tokens = split_tokens(generate_sample(self._catalog, request, script.repeat_count))
        return tokens[: len(tokens) // 3] if script.finish_reason == "length" else tokens

    async def _wait_for_tokens(self, script: ReplyScript, token_count: int) -> None:
        interval_seconds = script.token_interval_seconds
        if interval_seconds is None:
            interval_seconds = self._token_interval_seconds
        await asyncio.sleep(interval_seconds * token_count)


async def _apply_interruptions(script: ReplyScript, sent_token_count: int) -> None:
    if sent_token_count == script.pause_after:
        await (script.resume or asyncio.Event()).wait()
    if sent_token_count == script.fail_after:
        _raise_failure(script.failure)


def _raise_failure(kind: FailureKind | None) -> None:
    if kind is not None:
        raise GatewayError(kind, "scripted failure")


def _calculate_usage(request: ChatRequest, script: ReplyScript, text_token_count: int) -> Usage:
    input_text = (request.system_text or "") + "".join(turn.text for turn in request.turns)
    tokens_in = estimate_token_count(len(input_text.encode()))
    tokens_out = script.reasoning_token_count + text_token_count
    return Usage(
        tokens_in if script.tokens_in is None else script.tokens_in,
        tokens_out if script.tokens_out is None else script.tokens_out,
    )
