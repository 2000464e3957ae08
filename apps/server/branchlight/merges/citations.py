"""Citations in a merged reply. The marker `[^n]` cites excerpt n, counted from 1.

Inside code, the same characters can be a regex class or a C# index, so code has its own rule.
"""

import re

from markdown_it import MarkdownIt

_BLOCK_PARSER = MarkdownIt("commonmark").disable("inline")

_CODE_SPAN_OR_MARKER = re.compile(
    r"(?<!`)(?P<backticks>`++).+?(?<!`)(?P=backticks)(?!`)| ?\[\^(?P<number>[0-9]{1,4})\]"
)

# Markers at the end of a line of code, after a space or a semicolon. No language puts them there.
_MARKERS_AFTER_CODE = re.compile(r"(?: |(?<=;))(?:\[\^[0-9]{1,4}\] ?){1,10}$")


def strip_citations(text: str) -> str:
    """Return the Markdown `text` without any citation."""
    return remove_invalid_citations(text, excerpt_count=0)


def remove_invalid_citations(text: str, *, excerpt_count: int) -> str:
    """Return `text` without the citations that name no excerpt or that are inside code."""
    if "[^" not in text:
        return text

    def filter_match(match: re.Match[str]) -> str:
        is_code_span = match["number"] is None
        return match[0] if is_code_span or 1 <= int(match["number"]) <= excerpt_count else ""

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
