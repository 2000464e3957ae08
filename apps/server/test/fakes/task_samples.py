"""The fake gateway's output for Merge and Differences, derived from the request's own text."""

import re
import textwrap
from collections import Counter
from collections.abc import Iterable

from branchlight.comparisons.difference_analysis import DIFFERENCES_RULES
from branchlight.merges.prompts import MERGE_RULES

_EXCERPT_PATTERN = re.compile(r'<excerpt number="(\d+)">\n(.*?)\n</excerpt>', re.DOTALL)
_ANSWER_PATTERN = re.compile(r'<answer number="(\d+)">\n(.*?)\n</answer>', re.DOTALL)
_BLOCK_PATTERN = re.compile(r"```.*?(?:```|\Z)|\$\$.*?\$\$", re.DOTALL)
_LINE_MARKER_PATTERN = re.compile(r"^\s*(?:[-*>] (?:\[[ x]\] )?|\d+\. )*")
_SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?]) |(?<=[.!?]\*\*) ")
_KEYWORD_PATTERN = re.compile(r"[^\W\d]{7,}")

MAX_AGREEMENT_COUNT = 2
TITLE_LENGTH = 44

SentencesByAnswer = dict[int, list[str]]


def generate_task_sample(prompt: str) -> str | None:
    """Return None unless `prompt` asks for a merge or for differences."""
    if prompt.startswith(MERGE_RULES):
        return _generate_merge(_EXCERPT_PATTERN.findall(prompt))
    if prompt.endswith(DIFFERENCES_RULES):
        answers = _ANSWER_PATTERN.findall(prompt)
        sentences = {int(number): _split_sentences(text) for number, text in answers}
        return "\n".join(_generate_points(sentences))
    return None


def _generate_merge(excerpts: list[tuple[str, str]]) -> str:
    passages = []
    for number, text in excerpts:
        ends_with_block = text.rstrip().endswith(("```", "|", "$$"))
        passages.append(
            f"For reference:[^{number}]\n\n{text}" if ends_with_block else f"{text}[^{number}]"
        )
    footer = f"*Sample merge of {len(excerpts)} excerpts*"
    return "\n\n".join(["## Combined answer", *passages, footer])


def _generate_points(sentences: SentencesByAnswer) -> list[str]:
    """Quote each sentence at most once, by removing it from `sentences`."""
    agreements = []
    while sentence := _find_shared_item(sentences.values()):
        quotes = _extract_sentences(sentences, sentence)
        agreements.append(_format_point("agreement", _create_title(sentence), quotes))

    openings = {number: remaining.pop(0) for number, remaining in sentences.items() if remaining}
    disagreement = _format_point("disagreement", "The main recommendation", openings)

    keywords = [_KEYWORD_PATTERN.findall(" ".join(remaining)) for remaining in sentences.values()]
    if keyword := _find_shared_item(keywords):
        quotes = _extract_sentences(sentences, keyword)
        agreements.append(_format_point("agreement", f"They mention “{keyword}”", quotes))

    unique_points = [
        _format_point("unique", _create_title(remaining[0]), {number: remaining[0]})
        for number, remaining in sentences.items()
        if remaining
    ]
    return [disagreement, *agreements[:MAX_AGREEMENT_COUNT], *unique_points]


def _split_sentences(markdown: str) -> list[str]:
    """Return the prose sentences of `markdown`, verbatim."""
    return [
        sentence
        for line in _BLOCK_PATTERN.sub("", markdown).splitlines()
        if not line.startswith(("#", "|", "*Sample"))
        for sentence in _SENTENCE_BOUNDARY_PATTERN.split(_LINE_MARKER_PATTERN.sub("", line))
        if sentence.strip() and not sentence.endswith(":")
    ]


def _find_shared_item(item_lists: Iterable[list[str]]) -> str | None:
    """Return the item that the most lists contain, if at least two do."""
    list_counts = Counter(item for items in item_lists for item in dict.fromkeys(items))
    return next((item for item, count in list_counts.most_common(1) if count > 1), None)


def _create_title(sentence: str) -> str:
    return textwrap.shorten(
        re.sub(r"[*`]", "", sentence).rstrip("."), TITLE_LENGTH, placeholder="…"
    )


def _extract_sentences(sentences: SentencesByAnswer, substring: str) -> dict[int, str]:
    quotes = {}
    for number, remaining in sentences.items():
        if matches := [sentence for sentence in remaining if substring in sentence]:
            quotes[number] = matches[0]
            remaining.remove(matches[0])
    return quotes


def _format_point(kind: str, title: str, quotes: dict[int, str]) -> str:
    quote_tags = [f'<quote answer="{number}">{text}</quote>' for number, text in quotes.items()]
    return "\n".join([f'<point kind="{kind}">', f"<title>{title}</title>", *quote_tags, "</point>"])
