import pytest

from branchlight.conversations.naming import create_text_preview, create_title, shorten_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("  one\n\ntwo  ", "one two"),
        ("exactly 10", "exactly 10"),
        ("first second third", "first…"),
        ("这是一个没有空格的很长的标题", "这是一个没有空格的…"),
        ("a " + "b" * 20, "a bbbbbbb…"),
    ],
)
def test_text_is_shortened_to_one_line(text, expected_text):
    assert shorten_text(text, 10) == expected_text


def test_prompt_without_text_keeps_the_default_title():
    assert create_title(" \n") == "New chat"


@pytest.mark.parametrize(
    ("markdown", "expected_preview"),
    [
        ("## Decision\n\nUse **Postgres**. [^1]", "Decision · Use Postgres."),
        ("- [x] Read [the guide](https://example.com)\n> *now*", "Read the guide · now"),
        ("```python\nuser_id = 2 * 3\n```", "user_id = 2 * 3"),
        ("| a | b |\n|-|-|\n| 1 | 2 |", "a b · 1 2"),
        ("Use Postgres.\n\nIt scales\n", "Use Postgres. It scales"),
        ("Cut in **the midd", "Cut in the midd"),
    ],
)
def test_preview_has_no_markdown(markdown, expected_preview):
    assert create_text_preview(markdown) == expected_preview
