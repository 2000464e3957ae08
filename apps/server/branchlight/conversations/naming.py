"""Default titles and branch names, and the preview in the list of conversations."""

import re
from collections.abc import Set

from branchlight.conversations.models import MAX_BRANCH_NAME_LENGTH, MAX_TITLE_LENGTH
from branchlight.merges.citations import strip_citations

DEFAULT_TITLE = "New chat"
ROOT_BRANCH_NAME = "Main"
DEFAULT_BRANCH_NAME = "Branch"

MAX_PREVIEW_LENGTH = 100
# The number of characters of a message from which a title, a name or a preview is made.
SOURCE_PREFIX_LENGTH = 160

# A prefix can end inside any Markdown construct, so markers are removed rather than parsed.
_LINK_PATTERN = re.compile(r"!?\[([^\]]*)\]\([^)]*\)?")
# Both marker patterns start with a literal, which lets `re` skip all other characters.
_LINE_MARKER_PATTERN = re.compile(
    r"\n[ >]*(?:```.*|[-=*_|: ]{3,}$|#{1,6} |[-*+] (?:\[[ x]\] )?)?", re.MULTILINE
)
_INLINE_MARKER_PATTERN = re.compile(r"`|~~|\||\*\*+|\*(?<!\S\*)(?=\S)|\*(?<=\S\*)(?!\w)")
_PUNCTUATION_MARKS = tuple(".,:;!?…。")


def create_title(prompt: str) -> str:
    return shorten_text(prompt, MAX_TITLE_LENGTH) or DEFAULT_TITLE


def create_branch_name(text: str, *, used_names: Set[str]) -> str:
    """Return the first words of `text`, with a number if they are in `used_names`."""
    base_name = shorten_text(text, MAX_BRANCH_NAME_LENGTH) or DEFAULT_BRANCH_NAME
    name = base_name
    number = 1
    while name in used_names:
        number += 1
        suffix = f" ({number})"
        name = shorten_text(base_name, MAX_BRANCH_NAME_LENGTH - len(suffix)) + suffix
    return name


def create_text_preview(markdown: str) -> str:
    text = ""
    for line in filter(None, map(str.strip, strip_markdown(markdown).split("\n"))):
        # A heading, list item or table row would otherwise read as part of the next line.
        needs_separator = text and not text.endswith(_PUNCTUATION_MARKS)
        text += f" · {line}" if needs_separator else f" {line}"
    return shorten_text(text, MAX_PREVIEW_LENGTH)


def strip_markdown(markdown: str) -> str:
    text = strip_citations(markdown)
    if "](" in text:
        text = _LINK_PATTERN.sub(r"\1", text)
    # The temporary line break lets the pattern match the first line.
    text = _LINE_MARKER_PATTERN.sub("\n", f"\n{text}").removeprefix("\n")
    return _INLINE_MARKER_PATTERN.sub("", text)


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` as one line of at most `max_length` characters.

    Unlike `textwrap.shorten`, it also cuts inside a long word, as text without spaces requires.
    """
    line = " ".join(text.lstrip()[:SOURCE_PREFIX_LENGTH].split())
    if len(line) <= max_length:
        return line
    space_index = line.rfind(" ", max_length // 2, max_length)
    return line[: space_index if space_index > 0 else max_length - 1] + "…"
