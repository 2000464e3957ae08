"""Citations in a merged reply. The marker `[^n]` cites excerpt n, counted from 1.

Inside code, the same characters can be a regex class or a C# index, so code has its own rule.
"""

import re

from markdown_it import MarkdownIt

_BLOCK_PARSER = MarkdownIt("commonmark").disable("inline")

# Models also write markers as `[^1, ^2]`, `[^1,2]` and `[^1^]`.
_CODE_SPAN_OR_MARKER = re.compile(
    r"(?<!`)(?P<backticks>`++).+?(?<!`)(?P=backticks)(?!`)"
    r"|(?P<space> ?)\[\^(?P<numbers>[0-9]{1,4}(?:, ?\^?[0-9]{1,4})*)\^?\]"
)

# Markers at the end of a line of code, after a space or a semicolon. No language puts them there.
_MARKERS_AFTER_CODE = re.compile(r"(?: |(?<=;))(?:\[\^[0-9]{1,4}\] ?){1,10}$")

# Text after a closing fence would leave the code block open to the end of the reply.
_MARKERS_AFTER_FENCE = re.compile(r"^( *(?:```+|~~~+))(?: ?\[\^[0-9]{1,4}\])+ *$", re.MULTILINE)

# Models define their markers as footnotes out of habit, often under a horizontal rule.
_FOOTNOTE_DEFINITIONS = re.compile(r"(?:\n\n---)?(?:\n\n?\[\^[0-9]{1,4}\]:.*)+")


def strip_citations(text: str) -> str:
    """Return the Markdown `text` without any citation."""
    return _filter_citations(text, excerpt_count=0)


def normalize_citations(model_output: str, *, excerpt_count: int) -> str:
    """Return a merge's `model_output` with only citations of the form `[^n]` that are valid."""
    text = _MARKERS_AFTER_FENCE.sub(r"\1", _FOOTNOTE_DEFINITIONS.sub("", model_output))
    return _filter_citations(text, excerpt_count=excerpt_count)


def _filter_citations(text: str, *, excerpt_count: int) -> str:
    """Return `text` without the citations that name no excerpt or that are inside code."""
    if "[^" not in text:
        return text

    def filter_match(match: re.Match[str]) -> str:
        if match["backticks"]:
            return match[0]
        numbers = map(int, re.findall(r"[0-9]+", match["numbers"]))
        markers = "".join(f"[^{number}]" for number in numbers if 1 <= number <= excerpt_count)
        return match["space"] + markers if markers else ""

    code_line_indexes = _find_code_lines(text)
    return "\n".join(
        _MARKERS_AFTER_CODE.sub("", line)
        if index in code_line_indexes
        else _CODE_SPAN_OR_MARKER.sub(filter_match, line)
        for index, line in enumerate(text.split("\n"))
    )


def _find_code_lines(text: str) -> set[int]:
    return {
        index
        for token in _BLOCK_PARSER.parse(text)
        if token.type in {"fence", "code_block"} and token.map
        for index in range(*token.map)
    }
