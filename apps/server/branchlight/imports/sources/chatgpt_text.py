"""Converts ChatGPT's model slugs and inline markers to readable text."""

import re
from collections.abc import Sequence
from urllib.parse import quote

DEFAULT_MODEL_LABEL = "ChatGPT"

_GPT_SLUG_PATTERN = re.compile(r"gpt-(?P<version>\d+(?:[-.]\d(?!\d))?o?)(?P<variant>.*)")

# A citation such as 【6†source】, or a span: U+E200, a kind, U+E202 before each argument, U+E201.
_MARKER_PATTERN = re.compile(
    "(?P<space> ?)(?P<marker>【[0-9:]+†[^【】]*】|\ue200[^\ue200\ue201]*\ue201)"
)
# The arguments of these spans are a JSON array whose second item is the displayed name.
_NAMED_SPAN_PATTERN = re.compile('\ue200\\w*entity\ue202\\["[^"]*", ?"(?P<name>[^"]*)"')
_DELIMITER_PATTERN = re.compile("[\ue200-\ue206]")
_WEB_URL_PATTERN = re.compile(r"https?://(?:www\.)?(?P<host>[\w.-]+)(?:[/?#]|$)")


def format_model_label(slug: str) -> str:
    """Return a label such as "GPT-5.4 Thinking" for "gpt-5-4-thinking"."""
    if slug.startswith("text-davinci-002"):
        return "GPT-3.5"
    if match := _GPT_SLUG_PATTERN.fullmatch(slug):
        version = match["version"].replace("-", ".")
        return f"GPT-{version}{match['variant'].replace('-', ' ').title()}"
    return DEFAULT_MODEL_LABEL if slug in {"", "auto"} else slug


def replace_markers(text: str, references: Sequence[object]) -> str:
    """Link the first citation of each source that has a URL in `references`. Remove the others."""
    if "†" not in text and not _DELIMITER_PATTERN.search(text):
        return text.rstrip()
    urls_by_marker = _map_markers_to_urls(text, references)

    def format_marker(match: re.Match[str]) -> str:
        if span := _NAMED_SPAN_PATTERN.match(match["marker"]):
            return match["space"] + span["name"]
        url = urls_by_marker.pop(match["marker"], "")
        if web_url := _WEB_URL_PATTERN.match(url):
            return f" ([{web_url['host']}]({quote(url, safe=':/?#&=%+@,;')}))"
        return ""

    return _DELIMITER_PATTERN.sub("", _MARKER_PATTERN.sub(format_marker, text)).rstrip()


def _map_markers_to_urls(text: str, references: Sequence[object]) -> dict[str, str]:
    markers_by_index = {
        match.start("marker"): match["marker"] for match in _MARKER_PATTERN.finditer(text)
    }
    urls_by_marker = {}
    for reference in references:
        match reference:
            case {"matched_text": str(marker), "items": [{"url": str(url)}, *_]}:
                urls_by_marker[marker] = url
            case {"start_ix": int(index), "metadata": {"url": str(url)}}:
                urls_by_marker[markers_by_index.get(index, "")] = url
    return urls_by_marker
