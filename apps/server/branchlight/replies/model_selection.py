"""Step 1 of a reply: choose the model, and whether the user's key or credits pay for it."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum, auto

from branchlight.attachments.model_input import (
    estimate_attachment_tokens,
    get_required_capabilities,
    plan_attachments,
)
from branchlight.catalog.catalog import Capability, Catalog, Model, PromptClass
from branchlight.catalog.routing import classify_prompt, list_capable_models
from branchlight.context import ServerContext
from branchlight.conversations.schemas import RoutingReason
from branchlight.errors import ErrorCode, InvalidRequestError
from branchlight.provider_keys.models import KeyStatus
from branchlight.provider_keys.service import ActiveKey
from branchlight.replies.model_context import estimate_text_tokens
from branchlight.replies.sources import SourceMessage


class OutputKind(Enum):
    TEXT = auto()
    IMAGE = auto()
    # The model or the prompt decides.
    ANY = auto()


@dataclass(frozen=True)
class ModelSelection:
    model: Model
    # None if credits pay.
    key: ActiveKey | None
    # None if the user chose the model.
    routing_reason: RoutingReason | None = None


def select_model(
    context: ServerContext,
    *,
    model_id: str | None,
    prompt: SourceMessage,
    output_kind: OutputKind,
    keys: Mapping[str, ActiveKey],
) -> ModelSelection:
    """Select `model_id`, or route automatically if it is None. `keys` is indexed by provider."""
    if model_id is None:
        return _route_prompt(context, prompt, output_kind, keys)

    model = context.catalog.find_model(model_id)
    if model is None:
        raise InvalidRequestError(ErrorCode.MODEL_UNAVAILABLE, "modelId is not in the catalogue.")
    if output_kind is OutputKind.IMAGE and Capability.IMAGE not in model.capabilities:
        return _route_prompt(context, prompt, output_kind, keys)
    if output_kind is OutputKind.TEXT and Capability.CHAT not in model.capabilities:
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, f"Model {model.id} outputs no text.")
    key = keys.get(model.provider)
    if key is None and not context.services.model_gateway.has_operator_key(model.provider):
        raise InvalidRequestError(
            ErrorCode.KEY_REQUIRED, f"Provider {model.provider} requires the user's own key."
        )
    return ModelSelection(model, key)


def _route_prompt(
    context: ServerContext,
    prompt: SourceMessage,
    output_kind: OutputKind,
    keys: Mapping[str, ActiveKey],
) -> ModelSelection:
    """Select the cheapest capable model, preferring the providers of the user's keys."""
    catalog = context.catalog
    key_providers = {key.provider for key in keys.values() if key.status is not KeyStatus.INVALID}
    # A provider with an invalid key is left out, so that it never falls back to credits.
    usable_providers = key_providers | {
        provider
        for provider in catalog.providers
        if provider not in keys and context.services.model_gateway.has_operator_key(provider)
    }
    attachment_capabilities = get_required_capabilities(prompt.attachments)

    for prompt_class in _list_prompt_classes(context, prompt, output_kind):
        capabilities = catalog.routing.capabilities[prompt_class] | attachment_capabilities
        ranked_models = list_capable_models(
            catalog, capabilities=capabilities, preferred_providers=key_providers
        )
        if models := [model for model in ranked_models if model.provider in usable_providers]:
            # If the prompt fits no model, `build_context` refuses it with the reason.
            model = next((item for item in models if _fits_model(prompt, catalog, item)), models[0])
            key = keys.get(model.provider)
            reason = RoutingReason(prompt_class=prompt_class, is_key_preferred=key is not None)
            return ModelSelection(model, key, reason)
    raise InvalidRequestError(
        ErrorCode.KEY_REQUIRED, "No model that can answer the prompt has a usable key."
    )


def _list_prompt_classes(
    context: ServerContext, prompt: SourceMessage, output_kind: OutputKind
) -> list[PromptClass]:
    """Return the prompt's class, then the class to use if no model of that one is available."""
    if output_kind is OutputKind.IMAGE:
        return [PromptClass.IMAGE]
    prompt_class = classify_prompt(
        context.catalog.routing,
        text=prompt.text if prompt.routing_text is None else prompt.routing_text,
        attachment_tokens=estimate_attachment_tokens(prompt.attachments),
    )
    if prompt_class is PromptClass.IMAGE and output_kind is OutputKind.TEXT:
        return [PromptClass.GENERAL]
    return [prompt_class, PromptClass.GENERAL]


def _fits_model(prompt: SourceMessage, catalog: Catalog, model: Model) -> bool:
    files = plan_attachments(prompt.attachments, catalog=catalog, model=model).values()
    token_count = estimate_text_tokens(prompt.text) + sum(file.token_count for file in files)
    return token_count <= model.max_input_tokens and not any(file.refusal_reason for file in files)
