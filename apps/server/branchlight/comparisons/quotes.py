"""Checks that a quote written by a model occurs in the answer to which it is attributed."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cached_property
from html import unescape
from uuid import UUID

from branchlight.comparisons.schemas import DifferenceQuote
from branchlight.conversations.naming import strip_markdown
from branchlight.merges.schemas import MAX_EXCERPT_LENGTH

# Whitespace, Markdown's inline markers, and straight and typographic quotation marks.
_IGNORED_CHARACTER_PATTERN = re.compile(r"""[\s*_\\'"\u2018-\u201f]""")
# Typographic hyphens, dashes and the minus sign.
_DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")
# Does not match the operators in `x ** 2` and `call(**options)`.
_BOLD_MARKER_PATTERN = re.compile(r"\A\*\*|(?<=\S)\*\*(?!\w)")
_ENCLOSED_QUOTE_PATTERN = re.compile(r'\A["“]([^"“”]*)["”]\Z')


@dataclass(frozen=True)
class AnalyzedAnswer:
    message_id: UUID
    text: str

    @cached_property
    def normalized_text(self) -> str:
        return _normalize_text(self.text)


def verify_quote(answer: AnalyzedAnswer, claimed_text: str) -> DifferenceQuote | None:
    """Return the quote, or None if `answer` lacks it or it is too long to be a merge excerpt."""
    # Some models escape text inside tags, but an answer about HTML can contain entities too.
    for text in map(_remove_stray_markers, [claimed_text, unescape(claimed_text)]):
        if len(text) <= MAX_EXCERPT_LENGTH and _contains_quote(answer, text):
            return DifferenceQuote(message_id=answer.message_id, text=text)
    return None


def _remove_stray_markers(quote: str) -> str:
    """Remove enclosing quotation marks, and a bold marker whose pair is outside `quote`."""
    text = _ENCLOSED_QUOTE_PATTERN.sub(r"\1", quote.strip())
    return _BOLD_MARKER_PATTERN.sub("", text) if text.count("**") == 1 else text


def _contains_quote(answer: AnalyzedAnswer, quote: str) -> bool:
    # Models end a list item or a part of a sentence with a full stop or an ellipsis.
    normalized_quote = _normalize_text(quote).strip(".。")
    return normalized_quote != "" and (
        quote in answer.text or normalized_quote in answer.normalized_text
    )


def _normalize_text(markdown: str) -> str:
    """Remove what models change when they copy text: formatting, typography and letter case."""
    text = unicodedata.normalize("NFKC", strip_markdown(markdown)).casefold()
    return _DASH_PATTERN.sub("-", _IGNORED_CHARACTER_PATTERN.sub("", text))
