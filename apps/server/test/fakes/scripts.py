"""What a fake model does with one request, and the prompt triggers that select it."""

import asyncio
import re
from dataclasses import dataclass, replace
from typing import Any, Literal

from branchlight.providers.gateway import FailureKind


@dataclass(frozen=True, kw_only=True)
class ReplyScript:
    text: str | None = None
    """Streamed one word a token. `None` selects a sample that fits the prompt."""
    repeat_count: int = 1
    reasoning_token_count: int = 0
    token_interval_seconds: float | None = None
    pause_after: int | None = None
    """The number of text tokens after which the stream waits for `resume`."""
    resume: asyncio.Event | None = None
    """`None` makes the pause last until the stream is closed."""
    failure: FailureKind | None = None
    fail_after: int = 0
    """The number of text tokens that precede `failure`."""
    finish_reason: Literal["stop", "length", "refusal"] = "stop"
    tokens_in: int | None = None
    tokens_out: int | None = None


TRIGGERS: dict[str, dict[str, Any]] = {
    "fail": {"failure": FailureKind.PROVIDER_ERROR},
    "fail-once": {"failure": FailureKind.PROVIDER_ERROR},
    "fail-midway": {"failure": FailureKind.PROVIDER_ERROR, "fail_after": 20},
    "rate-limit": {"failure": FailureKind.BUSY},
    "rate-limit-once": {"failure": FailureKind.BUSY},
    "stall": {"pause_after": 0},
    "stall-midway": {"pause_after": 40},
    "slow": {"token_interval_seconds": 0.25},
    "reason": {"reasoning_token_count": 60, "token_interval_seconds": 0.05},
    "cut-off": {"finish_reason": "length"},
    "refuse": {"text": "I can't help with that request.", "finish_reason": "refusal"},
    "long": {"repeat_count": 25},
}

# A model id has a hyphen, which tells it from an ordinary word after the trigger.
_TRIGGER_PATTERN = re.compile(
    rf"(?<!\S)/(?P<name>{'|'.join(TRIGGERS)})(?: (?P<model_id>[a-z]+-[\w.-]*\w))?(?![\w-])"
)


def parse_triggers(prompt: str, *, model_id: str, is_repeated: bool) -> ReplyScript:
    """Combine the triggers in `prompt` that apply to `model_id`, such as `/fail gpt-6-luna`."""
    script = ReplyScript()
    for match in _TRIGGER_PATTERN.finditer(prompt):
        is_spent = is_repeated and match["name"].endswith("-once")
        if match["model_id"] in (None, model_id) and not is_spent:
            script = replace(script, **TRIGGERS[match["name"]])
    return script


def remove_triggers(prompt: str) -> str:
    return _TRIGGER_PATTERN.sub("", prompt).strip()


def get_key_failure(key: str | None) -> FailureKind | None:
    """Reject a key that contains `invalid` or `quota`."""
    if key and "invalid" in key:
        return FailureKind.INVALID_KEY
    if key and "quota" in key:
        return FailureKind.QUOTA_EXHAUSTED
    return None


def split_tokens(text: str) -> list[str]:
    """Split `text` into words that concatenate to it."""
    return re.findall(r"\s*\S+|\s+", text)
