import tomllib
from pathlib import Path
from typing import NamedTuple

import pytest

from branchlight.catalog.catalog import PromptClass
from branchlight.catalog.routing import classify_prompt
from test.support.catalog import CATALOG

PROMPTS_PATH = Path(__file__).with_name("labelled_prompts.toml")
LONG_DOCUMENT_TOKENS = 150_000


class Classification(NamedTuple):
    text: str
    expected: PromptClass
    actual: PromptClass


def classify_labelled_prompt(text, expected):
    attachment_tokens = LONG_DOCUMENT_TOKENS if expected == PromptClass.LONG_ATTACHMENT else 0
    actual = classify_prompt(CATALOG.routing, text=text, attachment_tokens=attachment_tokens)
    return Classification(text, expected, actual)


@pytest.fixture(scope="module")
def classifications():
    texts_by_label = tomllib.loads(PROMPTS_PATH.read_text(encoding="utf-8"))
    return [
        classify_labelled_prompt(text, PromptClass(label))
        for label, texts in texts_by_label.items()
        for text in texts
    ]


def test_at_least_90_percent_of_prompts_get_their_labelled_class(classifications):
    mismatches = [item for item in classifications if item.actual != item.expected]

    assert len(mismatches) / len(classifications) <= 0.10, mismatches


def test_under_2_percent_of_text_requests_go_to_an_image_model(classifications):
    text_requests = [item for item in classifications if item.expected != PromptClass.IMAGE]
    misrouted = [item for item in text_requests if item.actual == PromptClass.IMAGE]

    assert len(misrouted) / len(text_requests) < 0.02, misrouted
