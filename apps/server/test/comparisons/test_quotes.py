from uuid import uuid4

import pytest

from branchlight.comparisons.quotes import AnalyzedAnswer, verify_quote


def get_verified_text(answer_text, claimed_text):
    quote = verify_quote(AnalyzedAnswer(uuid4(), answer_text), claimed_text)
    return quote.text if quote else None


@pytest.mark.parametrize(
    ("answer_text", "claimed_text"),
    [
        ("**Use `jsonb`.** It is\n_fast_.", "Use jsonb. It is fast."),
        ("It\u2019s \u201cfree\u201d for now.", 'It\'s "free" for now.'),
        ("A read\u2011only copy, 5\u201310\u202fms away.", "A read-only copy, 5-10 ms away."),
        ("Read [the guide](https://example.com) first.", "Read the guide first."),
        ("Needs:\n\n- A queue\n- A cache", "Needs: A queue"),
        ("If it grows, add a replica, or shard.", "Add a replica."),
        ("If it grows, add a replica, or shard.", "…add a replica..."),
        ("| Writers | Many  | One |", "Writers | Many | One"),
        (r"It takes \(\frac{n}{2}\) steps.", r"It takes \(\frac{n}{2}\) steps."),
        ("Write `&lt;` in HTML.", "Write `&lt;` in HTML."),
        ("```\nconnect(**options)\n```", "connect(**options)"),
    ],
)
def test_quote_may_differ_in_formatting_and_typography(answer_text, claimed_text):
    assert get_verified_text(answer_text, claimed_text) == claimed_text


@pytest.mark.parametrize(
    ("answer_text", "claimed_text"),
    [
        ("Keep latency < 5 ms.", "Keep latency > 5 ms."),
        ("It costs $1.50 a day.", "It costs $150 a day."),
        ("Do not ever shard.", "Do … shard."),
        ("**Use Postgres.**", "**"),
        ("Use Postgres.", "."),
    ],
)
def test_quote_with_other_content_is_refused(answer_text, claimed_text):
    assert get_verified_text(answer_text, claimed_text) is None


@pytest.mark.parametrize("claimed_text", ["“Use R&D.”", "Use R&amp;D.", "**Use R&D.", "Use R&D.**"])
def test_stray_markup_is_removed_from_a_quote(claimed_text):
    assert get_verified_text("**Use R&D. Use R&D.**", claimed_text) == "Use R&D."


def test_quote_that_is_too_long_for_the_merge_tray_is_refused():
    assert get_verified_text("x" * 4_001, "x" * 4_001) is None
