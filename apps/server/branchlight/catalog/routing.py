"""Auto routing: classify a prompt, then rank the models that can answer it."""

from collections.abc import Collection, Set

from branchlight.catalog.catalog import (
    Capability,
    Catalog,
    Model,
    PromptClass,
    Routing,
    RoutingRule,
)

# The request in a long prompt precedes or follows the pasted material. Matching only both ends
# also bounds the time spent in regular expressions.
CLASSIFIED_EDGE_LENGTH = 400

# Models are ranked by the price of a reply with this many input tokens per output token.
INPUT_TO_OUTPUT_RATIO = 2


def classify_prompt(routing: Routing, *, text: str, attachment_tokens: int = 0) -> PromptClass:
    """Return the class of the first rule that matches `text`, or `GENERAL`.

    A prompt with attachments is never an image request, because image models receive no files.
    """
    if attachment_tokens >= routing.long_attachment_tokens:
        return PromptClass.LONG_ATTACHMENT
    text = text.strip()
    if len(text) > 2 * CLASSIFIED_EDGE_LENGTH:
        text = f"{text[:CLASSIFIED_EDGE_LENGTH]}\n{text[-CLASSIFIED_EDGE_LENGTH:]}"
    for rule in routing.rules:
        if rule.prompt_class is PromptClass.IMAGE and attachment_tokens > 0:
            continue
        if _matches_rule(rule, text):
            return rule.prompt_class
    return PromptClass.GENERAL


def list_capable_models(
    catalog: Catalog, *, capabilities: Set[Capability], preferred_providers: Collection[str] = ()
) -> list[Model]:
    """Return the models with all `capabilities`: `preferred_providers` first, then by price.

    Models with equal prices keep their catalogue order.
    """
    return sorted(
        (model for model in catalog.models if capabilities <= model.capabilities),
        key=lambda model: (model.provider not in preferred_providers, _get_ranking_price(model)),
    )


def _matches_rule(rule: RoutingRule, text: str) -> bool:
    if not any(pattern.search(text) for pattern in rule.match_any):
        return False
    return not any(pattern.search(text) for pattern in rule.unless_any)


def _get_ranking_price(model: Model) -> int:
    token_price = INPUT_TO_OUTPUT_RATIO * model.credit_per_1k_in + model.credit_per_1k_out
    return token_price + model.credit_per_image
