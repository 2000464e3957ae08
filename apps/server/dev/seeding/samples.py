"""The format of samples.toml."""

import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from branchlight.catalog.catalog import PromptClass


class SampleMerge(BaseModel, extra="forbid"):
    instructions: str
    # The key of the source message -> the excerpt.
    excerpts: dict[str, str]


class SampleMessage(BaseModel, extra="forbid"):
    content: str
    # The name by which later messages refer to this one.
    key: str | None = None
    # The key of the parent. Without it, the parent is the previous message.
    parent: str | None = None
    branch_name: str | None = None
    # A message without a model is a prompt.
    model_id: str | None = None
    # Set on a reply whose model Auto chose.
    prompt_class: PromptClass | None = None
    # The kept answer of a comparison comes before the others.
    comparison: Literal["kept", "compared"] | None = None
    merge: SampleMerge | None = None


class SampleChat(BaseModel, extra="forbid"):
    title: str
    persona: str | None = None
    age_hours: float
    # The last one is the active leaf.
    messages: list[SampleMessage]


class Samples(BaseModel, extra="forbid"):
    memories: list[str]
    # Name -> instructions.
    personas: dict[str, str]
    chats: list[SampleChat]


def load_samples() -> Samples:
    with Path(__file__).with_suffix(".toml").open("rb") as file:
        return Samples.model_validate(tomllib.load(file))
