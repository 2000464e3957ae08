"""The base classes and the text types of request and response bodies."""

import re
from collections.abc import Iterable
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, model_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def _check_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


def _check_values(values: Iterable[object]) -> None:
    """Check strings and lists of strings. No field is a nested list, so this does not recurse."""
    for value in values:
        if isinstance(value, str):
            _check_text(value)
        elif isinstance(value, list):
            _check_text("".join(item for item in value if isinstance(item, str)))


# For path and query parameters. `Schema` checks its own fields.
StorableText = Annotated[str, AfterValidator(_check_text)]

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class UncheckedSchema(BaseModel):
    """For frequent responses, whose text is known to be storable."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class Schema(UncheckedSchema):
    @model_validator(mode="before")
    @classmethod
    def _refuse_unstorable_text(cls, data: object) -> object:
        if isinstance(data, dict):
            _check_values(data.values())
        return data
