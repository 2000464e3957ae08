import pytest

from branchlight.catalog.catalog import Capability, PromptClass
from branchlight.catalog.routing import classify_prompt, list_capable_models
from test.support.catalog import CATALOG


@pytest.mark.parametrize(
    ("text", "expected_class"),
    [
        ("write a Python function to reverse a list", PromptClass.CODE),
        ("Draw a lighthouse at dusk", PromptClass.IMAGE),
        ("Generate a logo for my Python library", PromptClass.IMAGE),
        ("Draw a circle with CSS", PromptClass.CODE),
        ("Draw a conclusion from these results", PromptClass.GENERAL),
        ("Explain the dress code for a garden wedding", PromptClass.GENERAL),
        ("", PromptClass.GENERAL),
    ],
)
def test_prompt_gets_the_class_of_the_first_matching_rule(text, expected_class):
    assert classify_prompt(CATALOG.routing, text=text) is expected_class


def test_request_after_long_pasted_text_is_classified():
    text = "lorem ipsum " * 10_000 + "\nTurn this into a SQL query."

    assert classify_prompt(CATALOG.routing, text=text) is PromptClass.CODE


def test_long_attachment_outranks_the_text():
    prompt_class = classify_prompt(CATALOG.routing, text="Fix this SQL", attachment_tokens=20_000)

    assert prompt_class is PromptClass.LONG_ATTACHMENT


def test_prompt_with_an_attachment_is_not_an_image_request():
    prompt_class = classify_prompt(CATALOG.routing, text="Draw a chart", attachment_tokens=500)

    assert prompt_class is PromptClass.GENERAL


def test_capable_models_are_ordered_by_price():
    models = list_capable_models(CATALOG, capabilities={Capability.IMAGE})

    assert [model.id for model in models] == ["gemini-nano-banana-3", "gpt-image-2.6-flare"]


def test_model_needs_every_capability():
    models = list_capable_models(CATALOG, capabilities={Capability.CODE, Capability.AUDIO})

    assert [model.id for model in models] == ["gemini-helium", "gemini-4-carbon"]


def test_preferred_provider_precedes_cheaper_models():
    models = list_capable_models(
        CATALOG, capabilities={Capability.CODE}, preferred_providers={"anthropic"}
    )

    assert models[0].id == "claude-sonnet-5-6"
