import pytest

from branchlight.merges.citations import normalize_citations, strip_citations


def test_citations_are_stripped_with_their_leading_space():
    assert strip_citations("Fast [^1], cheap.[^2][^10]\n- Safe [^3]") == "Fast, cheap.\n- Safe"


def test_only_citations_of_existing_excerpts_remain():
    text = "A[^0] B[^1] C[^2][^3]"

    assert normalize_citations(text, excerpt_count=2) == "A B[^1] C[^2]"


@pytest.mark.parametrize(
    "code",
    [
        "`[^1]`",
        "``a`[^1]``",
        "```csharp\nvar last = items[^1]\n```",
        "~~~\nre.sub('[^0]', '', text)\n~~~",
        "- item\n\n  ```\n  items[^1]\n  ```",
        "    items[^1]",
        "```\nunclosed[^1]",
    ],
)
def test_code_that_resembles_a_citation_is_unchanged(code):
    assert strip_citations(f"Text[^1]\n\n{code}") == f"Text\n\n{code}"


@pytest.mark.parametrize("markers", [" [^1]", "[^1]", " [^1][^2]", " [^1] [^2]"])
def test_citation_after_a_line_of_code_is_removed(markers):
    text = f"```js\nconnect();{markers}\n```"

    assert normalize_citations(text, excerpt_count=2) == "```js\nconnect();\n```"


def test_unmatched_backtick_does_not_start_code():
    assert strip_citations("Press ` to open.[^1]") == "Press ` to open."


@pytest.mark.parametrize("markers", ["[^1, ^2]", "[^1,2,3]", "[^1^][^2^]"])
def test_other_forms_of_marker_are_normalized(markers):
    assert normalize_citations(f"Fast.{markers}", excerpt_count=2) == "Fast.[^1][^2]"


@pytest.mark.parametrize("separator", ["\n\n", "\n\n---\n", "\n\n---\n\n"])
def test_footnote_definitions_are_removed(separator):
    text = f"Fast.[^1][^2]{separator}[^1]: Excerpt 1\n[^2]: Excerpt 2"

    assert normalize_citations(text, excerpt_count=2) == "Fast.[^1][^2]"


@pytest.mark.parametrize("markers", ["[^1]", " [^1][^2]"])
def test_citation_after_a_closing_fence_does_not_leave_the_code_open(markers):
    text = f"```js\nconnect();\n```{markers}\n\nFast. [^2]"

    assert normalize_citations(text, excerpt_count=2) == "```js\nconnect();\n```\n\nFast. [^2]"
