"""Replaces the JSON escapes of NUL and of lone surrogates, which a text cut in an emoji has.

PostgreSQL can store neither, and one lone surrogate would make the parser reject the whole file.
"""

import re
from collections.abc import Iterable, Iterator
from string import hexdigits

_ESCAPE_CHARACTERS = "\\u" + hexdigits
_ESCAPE_PATTERN = re.compile(
    r"\\(?:\\|ud[89ab]\w\w\\ud[c-f]\w\w|(?P<unstorable>u0000|ud[89a-f]\w\w))", re.IGNORECASE
)


def replace_unstorable_escapes(chunks: Iterable[str]) -> Iterator[str]:
    """Yield one text for each chunk. What may be an unfinished escape waits for the next chunk."""
    pending_text = ""
    for chunk in chunks:
        complete_text = chunk.rstrip(_ESCAPE_CHARACTERS)
        if complete_text:
            yield _ESCAPE_PATTERN.sub(_replace_escape, pending_text + complete_text)
            pending_text = chunk[len(complete_text) :]
        else:
            yield ""
            pending_text += chunk
    yield pending_text


def _replace_escape(match: re.Match[str]) -> str:
    return "\N{REPLACEMENT CHARACTER}" if match["unstorable"] else match[0]
