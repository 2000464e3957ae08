from enum import StrEnum, auto

from pydantic import Field

from branchlight.catalog.catalog import Capability
from branchlight.pagination import Page
from branchlight.schemas import Schema


class PaymentMode(StrEnum):
    KEY = auto()
    CREDITS = auto()
    NEEDS_KEY = auto()


class ModelInfo(Schema):
    id: str
    provider: str
    provider_label: str
    label: str
    description: str
    capabilities: list[Capability]
    # `to_camel` would capitalise the k.
    credit_per_1k_in: int = Field(serialization_alias="creditPer1kIn")
    credit_per_1k_out: int = Field(serialization_alias="creditPer1kOut")
    credit_per_image: int
    context_window_tokens: int
    max_output_tokens: int
    payment_mode: PaymentMode
    typical_credit_cost: int = Field(description="The credits of a typical reply or one image.")
    kept_count: int
    compared_count: int = Field(description="The caller's decided comparisons with this model.")


class ModelInfoPage(Page[ModelInfo]):
    pass
