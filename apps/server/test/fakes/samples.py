"""Sample Markdown replies that differ by model and by the subject of the prompt."""

import re
import textwrap
import tomllib
from pathlib import Path

from branchlight.catalog.catalog import Capability, Catalog, PromptClass
from branchlight.catalog.routing import classify_prompt
from branchlight.providers.gateway import ChatRequest, TextPart
from branchlight.replies.model_context import MEMORY_HEADING
from test.fakes.scripts import remove_triggers
from test.fakes.task_samples import generate_task_sample

SAMPLES: dict[str, list[str]] = tomllib.loads(
    Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
)
TOPIC_PATTERNS = {
    "database": re.compile(r"\b(database|postgres\w*|sqlite|mongo\w*|dynamo\w*)\b", re.IGNORECASE),
    "email": re.compile(r"\b(e-?mail|letter|draft)\b", re.IGNORECASE),
    "maths": re.compile(r"\b(maths?|formula|equation|interest|calculate)\b", re.IGNORECASE),
}
QUOTE_LENGTH = 60


def get_latest_prompt(request: ChatRequest) -> str:
    """Return the last text of the last turn, which also holds any prompts that got no answer."""
    texts = [part.text for part in request.turns[-1].parts if isinstance(part, TextPart)]
    return texts[-1] if texts else ""


def generate_sample(catalog: Catalog, request: ChatRequest, section_count: int = 1) -> str:
    """Return `section_count` samples, then a line that names the model and quotes the request."""
    latest_prompt = get_latest_prompt(request)
    if task_sample := generate_task_sample(latest_prompt):
        return task_sample
    prompt = remove_triggers(latest_prompt)
    variants = SAMPLES[_select_topic(catalog, request, prompt)]
    model = next(model for model in catalog.models if model.id == request.model_id)
    # Models of one provider differ, and so do models of the same tier across providers.
    tier_index = [
        other
        for other in catalog.models
        if other.provider == model.provider and Capability.CHAT in other.capabilities
    ].index(model)
    first_index = list(catalog.providers).index(model.provider) + tier_index
    first_index += len(request.turns) // 2
    sections = [variants[(first_index + index) % len(variants)] for index in range(section_count)]
    summary = f"Sample reply from {model.label} to “{_shorten_quote(prompt) or 'your message'}”"
    return "\n".join([*sections, f"*{summary}{_describe_system_text(request.system_text or '')}*"])


def _describe_system_text(system_text: str) -> str:
    """Quote the start of the persona's instructions and of the memory items, if there are any."""
    instructions, _, memory_list = system_text.partition(MEMORY_HEADING)
    quotes_by_label = {
        "persona": _shorten_quote(instructions),
        "memory": _shorten_quote("; ".join(memory_list.split("\n- ")[1:])),
    }
    return "".join(f", with {label} “{quote}”" for label, quote in quotes_by_label.items() if quote)


def _select_topic(catalog: Catalog, request: ChatRequest, prompt: str) -> str:
    parts = request.turns[-1].parts
    if any(not isinstance(part, TextPart) or part.text.startswith("<file ") for part in parts):
        return "attachment"
    for topic, pattern in TOPIC_PATTERNS.items():
        if pattern.search(prompt):
            return topic
    is_code = classify_prompt(catalog.routing, text=prompt) is PromptClass.CODE
    return "code" if is_code else "decision"


def _shorten_quote(text: str) -> str:
    plain_text = re.sub(r"[*_`#<>\[\]|$\\]", "", text[: 4 * QUOTE_LENGTH])
    return textwrap.shorten(plain_text, QUOTE_LENGTH, placeholder="…")
