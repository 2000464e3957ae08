import json
from uuid import uuid4

import pytest

from branchlight.comparisons.difference_analysis import AnalysedAnswer, parse_difference_points

ANSWERS_BY_NUMBER = {
    1: AnalysedAnswer(uuid4(), "**Use Postgres.** It has\ntransactions."),
    2: AnalysedAnswer(uuid4(), "Use DynamoDB. It scales."),
}


def create_point(kind, *quotes):
    claimed_quotes = [{"answer": number, "text": text} for number, text in quotes]
    return {"kind": kind, "title": "Title", "quotes": claimed_quotes}


def list_verified_quotes(*points, template="{}"):
    model_output = template.format(json.dumps({"points": points}))
    parsed_points = parse_difference_points(model_output, answers_by_number=ANSWERS_BY_NUMBER)
    return [quote.text for point in parsed_points for quote in point.quotes]


@pytest.mark.parametrize(
    "false_quote",
    [(2, "It is free."), (2, "Use Postgres."), (3, "It scales."), (2, "**"), (2, "\x00")],
)
def test_quote_that_is_not_in_its_answer_is_dropped(false_quote):
    point = create_point("unique", false_quote, (2, "It scales."))

    assert list_verified_quotes(point) == ["It scales."]


def test_quote_may_omit_emphasis_and_line_breaks():
    point = create_point("unique", (1, "Use Postgres. It has transactions."))

    assert list_verified_quotes(point) == ["Use Postgres. It has transactions."]


@pytest.mark.parametrize("kind", ["disagreement", "agreement"])
def test_point_about_several_answers_requires_quotes_from_two(kind):
    point = create_point(kind, (1, "Use Postgres."), (2, "Invented."))

    assert list_verified_quotes(point) == []


def test_unique_point_with_quotes_from_two_answers_is_dropped():
    assert list_verified_quotes(create_point("unique", (1, "Use"), (2, "Use"))) == []


def test_malformed_point_does_not_discard_the_others():
    points = [create_point("other", (1, "Use")), create_point("unique", (2, "It scales."))]

    assert list_verified_quotes(*points) == ["It scales."]


def test_json_inside_a_code_fence_is_read():
    point = create_point("unique", (2, "It scales."))

    assert list_verified_quotes(point, template="Here:\n```json\n{}\n```") == ["It scales."]
