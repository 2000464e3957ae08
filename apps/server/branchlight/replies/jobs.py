"""A model call before and after its credits are reserved."""

from dataclasses import dataclass

from branchlight.catalog.catalog import Capability, Model
from branchlight.credits.pricing import calculate_minimum_charge, calculate_typical_charge
from branchlight.replies.model_context import ModelContext
from branchlight.replies.model_selection import ModelSelection
from branchlight.replies.models import ReplyAttemptRow


@dataclass(frozen=True)
class ReplyPlan:
    """A model call that is decided but not yet paid for."""

    selection: ModelSelection
    model_context: ModelContext

    @property
    def model(self) -> Model:
        return self.selection.model

    @property
    def is_image(self) -> bool:
        return Capability.IMAGE in self.model.capabilities

    @property
    def is_key_paid(self) -> bool:
        return self.selection.key is not None

    @property
    def minimum_credits(self) -> int:
        if self.is_key_paid:
            return 0
        return calculate_minimum_charge(model=self.model, tokens_in=self.model_context.token_count)

    @property
    def estimated_credits(self) -> int:
        if self.is_key_paid:
            return 0
        return calculate_typical_charge(model=self.model, tokens_in=self.model_context.token_count)


@dataclass(frozen=True, kw_only=True)
class ReplyJob:
    """A model call whose credits are reserved."""

    attempt: ReplyAttemptRow
    plan: ReplyPlan
    max_output_tokens: int

    @property
    def is_limited_by_balance(self) -> bool:
        return self.max_output_tokens < self.plan.model.max_output_tokens
