from uuid import uuid4

import pytest

from branchlight.comparisons.difference_analysis import parse_difference_points
from branchlight.comparisons.quotes import AnalyzedAnswer

ANSWERS_BY_NUMBER = {
    1: AnalyzedAnswer(uuid4(), "Use Postgres. It has transactions."),
    2: AnalyzedAnswer(uuid4(), "Use DynamoDB. It scales."),
}


def format_point(kind, *quotes, title="Title"):
    quote_tags = "".join(f'<quote answer="{number}">{text}</quote>\n' for number, text in quotes)
    return f'<point kind="{kind}">\n<title>{title}</title>\n{quote_tags}</point>\n'


def list_verified_quotes(model_output):
    points = parse_difference_points(model_output, answers_by_number=ANSWERS_BY_NUMBER)
    return [quote.text for point in points for quote in point.quotes]


VALID_POINT = format_point("unique", (2, "It scales."))


@pytest.mark.parametrize(
    "false_quote", [(2, "It is free."), (2, "Use Postgres."), (3, "Use"), (21, "Use")]
)
def test_quote_that_is_not_in_its_answer_is_dropped(false_quote):
    point = format_point("unique", false_quote, (2, "It scales."))

    assert list_verified_quotes(point) == ["It scales."]


@pytest.mark.parametrize("kind", ["disagreement", "agreement"])
def test_point_about_several_answers_requires_quotes_from_two(kind):
    point = format_point(kind, (1, "Use Postgres."), (2, "Invented."))

    assert list_verified_quotes(point) == []


def test_unique_point_with_quotes_from_two_answers_is_dropped():
    assert list_verified_quotes(format_point("unique", (1, "Use"), (2, "Use"))) == []


@pytest.mark.parametrize(
    "model_output",
    [
        pytest.param(f"Here it is:\n```xml\n<points>{VALID_POINT}</points>\n```", id="wrapped"),
        pytest.param(format_point("other", (1, "Use")) + VALID_POINT, id="after an unknown kind"),
        pytest.param('<point kind="unique"></point>' + VALID_POINT, id="after an empty point"),
        pytest.param(VALID_POINT + VALID_POINT[:-20], id="cut off"),
        pytest.param(VALID_POINT.replace("</point>", ""), id="no closing tag"),
        pytest.param(VALID_POINT.replace('"', "'"), id="single quotes"),
        pytest.param(format_point("Unique", ("Answer 2", "It scales.")), id="verbose attributes"),
    ],
)
def test_point_is_read_from_irregular_output(model_output):
    assert list_verified_quotes(model_output) == ["It scales."]


def test_title_is_plain_text():
    model_output = format_point("unique", (2, "It scales."), title="\n**Scale** &amp; cost\n")

    [point] = parse_difference_points(model_output, answers_by_number=ANSWERS_BY_NUMBER)

    assert point.title == "Scale & cost"
