"""The base of the models that describe other products' exports."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    BaseModel,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from branchlight.exports.format import clamp_time


def _parse_time(value: object, parse_datetime: ValidatorFunctionWrapHandler) -> datetime | None:
    try:
        time: datetime = parse_datetime(value)
    except ValidationError:
        return None
    return clamp_time(time.replace(tzinfo=time.tzinfo or UTC))


# A Unix time or an ISO 8601 time. An invalid one is unknown, and does not discard its message.
SourceTime = Annotated[datetime | None, WrapValidator(_parse_time)]


class SourceModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, hide_input_in_errors=True)

    @model_validator(mode="before")
    @classmethod
    def _omit_nulls(cls, data: object) -> object:
        """Give a null field its default: these formats use null and absence interchangeably."""
        if isinstance(data, dict):
            return {key: value for key, value in data.items() if value is not None}
        return data
