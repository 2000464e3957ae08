"""The matching rules. A query is split at whitespace into terms, and every term must occur.

The SQL functions `fold_search_text` and `build_search_vector` apply the same rules to stored
text, so a change here needs a migration.
"""

import re
import unicodedata
from uuid import UUID

MAX_QUERY_LENGTH = 200

_USER_PREFIX_LENGTH = 8
_MAX_TOKEN_LENGTH = 16
_MIN_SELECTIVE_WORD_LENGTH = 2

# Accents, Hebrew and Arabic vowel marks, and the emoji variation selector. Other combining marks,
# such as the Japanese voicing marks, distinguish words.
_IGNORED_MARK_PATTERN = re.compile(r"[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\ufe0f]")
# Typographic quotes, which phone keyboards insert, and letters that Unicode does not decompose.
_REPLACEMENTS = {
    **dict(zip("‘’“”đıłøς", "''\"\"diloσ", strict=True)),
    "ß": "ss",
    "æ": "ae",
    "œ": "oe",
}

# Digits and folded Latin, Greek and Cyrillic letters. Text in other scripts matches at any offset.
_WORD_CHARACTERS = r"0-9a-z\u00f8-\u02af\u0370-\u052f"
_WORD_PATTERN = re.compile(f"[{_WORD_CHARACTERS}]+")
# From each non-word character through the next one. The lookahead lets the spans overlap.
_SPAN_PATTERN = re.compile(f"(?=([^{_WORD_CHARACTERS}][{_WORD_CHARACTERS}]*.?))")


def fold_text(text: str) -> str:
    """Return `text` without distinctions of case, accents, character width and quote style."""
    decomposed_text = unicodedata.normalize("NFKD", text).lower()
    folded_text = unicodedata.normalize("NFC", _IGNORED_MARK_PATTERN.sub("", decomposed_text))
    for character, replacement in _REPLACEMENTS.items():
        folded_text = folded_text.replace(character, replacement)
    return folded_text


def parse_terms(query: str) -> list[str]:
    """Return the distinct folded terms of `query`, longest first."""
    return sorted(dict.fromkeys(fold_text(query).split()), key=len, reverse=True)


def build_term_pattern(term: str) -> str:
    """Return a regex, valid in Python and PostgreSQL, for `term` not starting inside a word."""
    boundary = f"(?<![{_WORD_CHARACTERS}])" if _WORD_PATTERN.match(term) else ""
    return boundary + re.escape(term)


def build_index_query(*, user_id: UUID, terms: list[str]) -> str:
    """Return a tsquery that selects a superset of the user's documents that contain `terms`.

    Each lexeme starts with part of `user_id`, so a lookup's cost does not grow with other accounts.
    """
    words = [match[0] for term in terms if (match := _WORD_PATTERN.match(term))]
    spans = [span for term in terms for span in _list_spans(term)]
    # A short prefix expands to many lexemes and excludes few documents.
    selective_words = [word for word in words if len(word) >= _MIN_SELECTIVE_WORD_LENGTH]
    tokens = selective_words + spans or words
    user_prefix = user_id.hex[:_USER_PREFIX_LENGTH]
    return " & ".join(
        f"'{user_prefix}{_escape_lexeme(token[:_MAX_TOKEN_LENGTH])}':*" for token in tokens
    )


def _list_spans(term: str) -> list[str]:
    spans = _SPAN_PATTERN.findall(term)
    # A final span of one character is implied by the span before it.
    return [span for span in spans if len(span) > 1] or spans


def _escape_lexeme(token: str) -> str:
    return token.replace("\\", "\\\\").replace("'", "''")
