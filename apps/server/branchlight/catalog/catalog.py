"""The operator's catalogue of providers, models, packs and routing rules (`catalog.toml`)."""

import re
import tomllib
from collections import Counter
from enum import StrEnum
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    model_validator,
)

Price = Annotated[int, Field(ge=0, strict=True)]
Limit = Annotated[int, Field(gt=0, strict=True)]
Label = Annotated[str, Field(min_length=1, max_length=40)]
ProviderId = Annotated[str, Field(pattern=r"^[a-z][a-z0-9_]*$")]
CaseInsensitivePattern = Annotated[
    re.Pattern[str], AfterValidator(lambda compiled: re.compile(compiled.pattern, re.IGNORECASE))
]


class Capability(StrEnum):
    CHAT = "chat"
    CODE = "code"
    VISION = "vision"
    LONG_CONTEXT = "long_context"
    AUDIO = "audio"
    IMAGE = "image"


class PromptClass(StrEnum):
    CODE = "code"
    IMAGE = "image"
    LONG_ATTACHMENT = "long_attachment"
    GENERAL = "general"


class WireProtocol(StrEnum):
    OPENAI = "openai"
    ANTHROPIC = "anthropic"
    GEMINI = "gemini"
    CHAT_COMPLETIONS = "chat_completions"


class CatalogError(Exception):
    """The catalogue file is unreadable or invalid."""


class _Section(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Provider(_Section):
    label: Label
    protocol: WireProtocol
    base_url: HttpUrl
    key_url: HttpUrl | None = None
    max_attachment_bytes: Limit = 20_000_000
    max_image_count: Limit = 20
    max_pdf_pages: Annotated[int, Field(ge=0)] = 0


class Model(_Section):
    id: Annotated[str, Field(min_length=1, max_length=100)]
    provider: ProviderId
    label: Label
    description: str = ""
    capabilities: Annotated[frozenset[Capability], Field(min_length=1)]
    credit_per_1k_in: Price = 0
    credit_per_1k_out: Price = 0
    credit_per_image: Price = 0
    context_window_tokens: Limit = 0
    max_output_tokens: Limit = 0
    has_reasoning: bool = False

    @property
    def max_input_tokens(self) -> int:
        return self.context_window_tokens - self.max_output_tokens

    @model_validator(mode="after")
    def _check_required_fields(self) -> Self:
        """Reject an omitted price, which would otherwise make the model free."""
        if self.capabilities == {Capability.IMAGE}:
            required_fields = {"credit_per_image"}
        elif Capability.CHAT in self.capabilities and Capability.IMAGE not in self.capabilities:
            required_fields = {
                "credit_per_1k_in",
                "credit_per_1k_out",
                "context_window_tokens",
                "max_output_tokens",
            }
        else:
            raise ValueError('capabilities must be ["image"], or include "chat" and not "image"')
        if missing_fields := required_fields - self.model_fields_set:
            raise ValueError(f"model {self.id!r} requires {', '.join(sorted(missing_fields))}")
        if Capability.CHAT in self.capabilities and self.max_input_tokens <= 0:
            raise ValueError("context_window_tokens must exceed max_output_tokens")
        return self


class Pack(_Section):
    id: Annotated[str, Field(pattern=r"^[a-z0-9][a-z0-9_.]*$")]
    """The product id in both stores."""
    credit_amount: Limit


class RoutingRule(_Section):
    prompt_class: PromptClass
    match_any: Annotated[list[CaseInsensitivePattern], Field(min_length=1)]
    unless_any: list[CaseInsensitivePattern] = []


class Routing(_Section):
    long_attachment_tokens: Limit
    capabilities: dict[PromptClass, frozenset[Capability]]
    rules: list[RoutingRule]

    @model_validator(mode="after")
    def _check_prompt_classes(self) -> Self:
        if missing_classes := set(PromptClass) - self.capabilities.keys():
            raise ValueError(f"capabilities requires {', '.join(sorted(missing_classes))}")
        return self


class Catalog(_Section):
    providers: dict[ProviderId, Provider]
    models: Annotated[list[Model], Field(min_length=1)]
    packs: list[Pack]
    routing: Routing

    def find_model(self, model_id: str) -> Model | None:
        return next((model for model in self.models if model.id == model_id), None)

    @model_validator(mode="after")
    def _check_references(self) -> Self:
        _check_unique_ids("models", [model.id for model in self.models])
        _check_unique_ids("packs", [pack.id for pack in self.packs])
        for index, model in enumerate(self.models):
            provider = self.providers.get(model.provider)
            if provider is None:
                raise ValueError(f"models.{index}.provider: {model.provider!r} is not in providers")
            if unsupported := model.capabilities & _UNSUPPORTED_CAPABILITIES[provider.protocol]:
                raise ValueError(
                    f"models.{index}.capabilities: protocol {provider.protocol} "
                    f"does not support {', '.join(sorted(unsupported))}"
                )
        return self


_UNSUPPORTED_CAPABILITIES: dict[WireProtocol, set[Capability]] = {
    WireProtocol.OPENAI: {Capability.AUDIO},
    WireProtocol.ANTHROPIC: {Capability.AUDIO, Capability.IMAGE},
    WireProtocol.GEMINI: set(),
    WireProtocol.CHAT_COMPLETIONS: set(),
}


def _check_unique_ids(section: str, ids: list[str]) -> None:
    for duplicate_id, count in Counter(ids).items():
        if count > 1:
            raise ValueError(f"{section}: id {duplicate_id!r} occurs {count} times")


def load_catalog(path: Path) -> Catalog:
    """Read and validate `path`. The `CatalogError` message names each invalid field."""
    try:
        return Catalog.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise CatalogError(f"Cannot read the catalogue {path}: {error}") from None
    except ValidationError as error:
        problems = "; ".join(
            f"{'.'.join(map(str, problem['loc'])) or 'catalog'}: {problem['msg']}"
            for problem in error.errors()
        )
        raise CatalogError(f"Invalid catalogue {path}: {problems}") from None
