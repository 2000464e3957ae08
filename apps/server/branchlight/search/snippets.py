"""Extracts the text around a match and marks the terms in it."""

import re
from bisect import bisect_left, bisect_right

from branchlight.conversations.naming import strip_markdown
from branchlight.search.schemas import TextSegment
from branchlight.search.terms import build_term_pattern, fold_text

# Short enough that the match is within two lines of a small phone, also in full-width characters.
LEADING_CONTEXT_LENGTH = 24
TRAILING_CONTEXT_LENGTH = 220
CHUNK_LENGTH = 500
ELLIPSIS = "…"


def create_snippet(content: str, terms: list[str]) -> list[TextSegment]:
    """Return the part of `content` around the first occurrence of `terms[0]`."""
    term_patterns = [build_term_pattern(term) for term in terms]
    markdown = _extract_context(content, _find_match_index(content, term_patterns[0]))
    pattern = "|".join(term_patterns)
    # The markup is kept only if it contains a match, as a link's URL can.
    text = max(strip_markdown(markdown), markdown, key=lambda text: _count_matches(text, pattern))
    return _split_at_matches(" ".join(text.split()), pattern)


def _count_matches(text: str, pattern: str) -> int:
    return len(re.findall(pattern, fold_text(text)))


def _find_match_index(content: str, pattern: str) -> int:
    match = re.search(pattern, fold_text(content))
    folded_index = match.start() if match else 0
    # `_get_source_index` folds its text many times, so it is given only the chunk with the match.
    for chunk_start in range(0, len(content), CHUNK_LENGTH):
        chunk = content[chunk_start : chunk_start + CHUNK_LENGTH]
        folded_length = len(fold_text(chunk))
        if folded_index < folded_length:
            return chunk_start + _get_source_index(chunk, folded_index)
        folded_index -= folded_length
    return 0


def _extract_context(content: str, match_index: int) -> str:
    line_start = content.rfind("\n", 0, match_index) + 1
    start = max(line_start, match_index - LEADING_CONTEXT_LENGTH)
    if start > line_start:
        start = max(start, content.find(" ", start - 1, match_index) + 1)
    end = match_index + TRAILING_CONTEXT_LENGTH
    prefix = ELLIPSIS if start > line_start else ""
    suffix = ELLIPSIS if end < len(content) else ""
    return prefix + content[start:end] + suffix


def _split_at_matches(text: str, pattern: str) -> list[TextSegment]:
    segments = []
    end = 0
    for match in re.finditer(pattern, fold_text(text)):
        start = _get_source_index(text, match.start())
        segments.append(TextSegment(text=text[end:start], is_match=False))
        end = _get_source_index(text, match.end())
        segments.append(TextSegment(text=text[start:end], is_match=True))
    segments.append(TextSegment(text=text[end:], is_match=False))
    return [segment for segment in segments if segment.text]


def _get_source_index(text: str, folded_index: int) -> int:
    """Map an index in `fold_text(text)` to one in `text`, after any combining marks there."""

    def get_folded_length(end: int) -> int:
        return len(fold_text(text[:end]))

    if get_folded_length(folded_index) == folded_index < get_folded_length(folded_index + 1):
        return folded_index
    indexes = range(len(text) + 1)
    # `folded_index` can be inside the expansion of one character, such as the "ss" of "ß".
    boundary = bisect_left(indexes, folded_index, key=get_folded_length)
    return bisect_right(indexes, get_folded_length(boundary), boundary, key=get_folded_length) - 1
