from branchlight.search.snippets import create_snippet
from branchlight.search.terms import parse_terms


def format_snippet(content, query):
    segments = create_snippet(content, parse_terms(query))
    return "".join(f"<{part.text}>" if part.is_match else part.text for part in segments)


def test_markup_and_citations_are_removed():
    content = "## Use **Postgres** [^1]\n\n- See [the manual](https://example.com)"

    assert format_snippet(content, "postgres") == "Use <Postgres> See the manual"


def test_markup_is_kept_when_it_contains_the_match():
    assert format_snippet("[manual](https://example.com)", "example") == (
        "[manual](https://<example>.com)"
    )


def test_snippet_starts_at_the_matching_line():
    assert format_snippet("Größe\n\nUse Postgres", "postgres") == "Use <Postgres>"


def test_long_line_is_truncated_at_a_word_before_the_match():
    snippet = format_snippet("preceding " * 50 + "Postgres" + " following" * 50, "postgres")

    assert snippet.startswith("…preceding preceding <Postgres> following")
    assert snippet.endswith("…")


def test_text_without_spaces_is_truncated_near_the_match():
    assert format_snippet("文" * 500 + "数据库", "数据库") == "…" + "文" * 24 + "<数据库>"


def test_match_is_located_after_text_whose_length_changes_when_folded():
    assert format_snippet("ß " * 500 + "Postgres", "postgres").endswith("ß <Postgres>")


def test_partly_matched_character_is_highlighted_whole():
    assert format_snippet("Straße", "stras") == "<Straß>e"


def test_term_inside_a_word_is_not_highlighted():
    assert format_snippet("cat education", "cat") == "<cat> education"
