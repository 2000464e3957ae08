"""The prompt that asks a model for the differences between answers, and the check of its output."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel, OnErrorOmit, ValidationError

from branchlight.comparisons.schemas import DifferenceKind, DifferencePoint, DifferenceQuote
from branchlight.schemas import Schema, TrimmedText

DIFFERENCES_RULES = """\
Compare the numbered answers below, for a person who has to make a decision.
List up to 10 points that matter, most important first, each of one of these kinds:
- "disagreement": answers recommend or claim different things. Quote each side.
- "agreement": two or more answers say the same thing. Quote each of them.
- "unique": only one answer mentions it. Quote that answer.
A title has at most 10 words, is in the language of the answers, and does not refer to an answer \
by its number. A quote is one or two consecutive sentences, copied exactly from its answer.
Reply with JSON alone, in this form:
{"points": [{"kind": "disagreement", "title": "…", "quotes": [{"answer": 1, "text": "…"}]}]}"""

_EMPHASIS_MARKERS = re.compile(r"[*`]")


class _ClaimedQuote(Schema):
    answer: int
    text: TrimmedText


class _ClaimedPoint(Schema):
    kind: DifferenceKind
    title: TrimmedText
    quotes: list[OnErrorOmit[_ClaimedQuote]]


class _ClaimedReport(BaseModel):
    points: list[OnErrorOmit[_ClaimedPoint]]


@dataclass(frozen=True)
class AnalysedAnswer:
    message_id: UUID
    text: str


def format_differences_prompt(*, question: str, answers: Sequence[str]) -> str:
    """Number the answers instead of naming their models, so that the result can be shown blind."""
    answer_blocks = [
        f'<answer number="{number}">\n{answer}\n</answer>'
        for number, answer in enumerate(answers, start=1)
    ]
    return "\n\n".join([DIFFERENCES_RULES, f"<question>\n{question}\n</question>", *answer_blocks])


def parse_difference_points(
    model_output: str, *, answers_by_number: Mapping[int, AnalysedAnswer]
) -> list[DifferencePoint]:
    """Return the points in `model_output` that genuine quotes support. Drop everything else."""
    # Models often wrap JSON in a code fence or a sentence.
    json_text = model_output[model_output.find("{") : model_output.rfind("}") + 1]
    try:
        report = _ClaimedReport.model_validate_json(json_text)
    except ValidationError:
        return []
    points = [_verify_quotes(point, answers_by_number) for point in report.points]
    return [point for point in points if _is_supported(point)]


def _verify_quotes(
    point: _ClaimedPoint, answers_by_number: Mapping[int, AnalysedAnswer]
) -> DifferencePoint:
    quotes = [
        DifferenceQuote(message_id=answer.message_id, text=quote.text)
        for quote in point.quotes
        if (answer := answers_by_number.get(quote.answer))
        and _contains_quote(answer.text, quote.text)
    ]
    return DifferencePoint(kind=point.kind, title=point.title, quotes=quotes)


def _contains_quote(answer: str, quote: str) -> bool:
    normalised_quote = _normalise_text(quote)
    return normalised_quote != "" and normalised_quote in _normalise_text(answer)


def _normalise_text(text: str) -> str:
    """Remove what models change when they copy text: emphasis markers and line breaks."""
    return " ".join(_EMPHASIS_MARKERS.sub("", text).split())


def _is_supported(point: DifferencePoint) -> bool:
    answer_count = len({quote.message_id for quote in point.quotes})
    return answer_count == 1 if point.kind is DifferenceKind.UNIQUE else answer_count >= 2
