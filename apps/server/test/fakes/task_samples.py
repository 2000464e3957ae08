"""The fake gateway's output for Merge and Differences, derived from the request's own text."""

import json
import re
import textwrap
from collections import Counter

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
Point = dict[str, object]


def generate_task_sample(prompt: str) -> str | None:
    """Return None unless `prompt` asks for a merge or for differences."""
    if prompt.startswith(MERGE_RULES):
        return _generate_merge(_EXCERPT_PATTERN.findall(prompt))
    if prompt.startswith(DIFFERENCES_RULES):
        answers = _ANSWER_PATTERN.findall(prompt)
        sentences = {int(number): _split_sentences(text) for number, text in answers}
        return json.dumps({"points": _generate_points(sentences)}, ensure_ascii=False)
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


def _generate_points(sentences: SentencesByAnswer) -> list[Point]:
    """Quote each sentence at most once, by removing it from `sentences`."""
    openings = {number: remaining.pop(0) for number, remaining in sentences.items() if remaining}
    opening_kind = "disagreement" if len(set(openings.values())) > 1 else "agreement"
    points = [_create_point(opening_kind, "The main recommendation", openings)]

    for _ in range(MAX_AGREEMENT_COUNT):
        if keyword := _find_shared_keyword(sentences):
            quotes = _extract_sentences(sentences, keyword)
            points.append(_create_point("agreement", f"They mention “{keyword}”", quotes))
    for number, remaining in sentences.items():
        if remaining:
            plain_text = re.sub(r"[*`]", "", remaining[-1]).rstrip(".")
            title = textwrap.shorten(plain_text, TITLE_LENGTH, placeholder="…")
            points.append(_create_point("unique", title, {number: remaining[-1]}))
    return points


def _split_sentences(markdown: str) -> list[str]:
    """Return the prose sentences of `markdown`, verbatim."""
    return [
        sentence
        for line in _BLOCK_PATTERN.sub("", markdown).splitlines()
        if not line.startswith(("#", "|", "*Sample"))
        for sentence in _SENTENCE_BOUNDARY_PATTERN.split(_LINE_MARKER_PATTERN.sub("", line))
        if sentence.strip() and not sentence.endswith(":")
    ]


def _find_shared_keyword(sentences: SentencesByAnswer) -> str | None:
    """Return the long word that the most answers contain, if at least two do."""
    answer_counts: Counter[str] = Counter(
        keyword
        for remaining in sentences.values()
        for keyword in dict.fromkeys(_KEYWORD_PATTERN.findall(" ".join(remaining)))
    )
    return next((keyword for keyword, count in answer_counts.most_common(1) if count > 1), None)


def _extract_sentences(sentences: SentencesByAnswer, keyword: str) -> dict[int, str]:
    quotes = {}
    for number, remaining in sentences.items():
        if matches := [sentence for sentence in remaining if keyword in sentence]:
            quotes[number] = matches[0]
            remaining.remove(matches[0])
    return quotes


def _create_point(kind: str, title: str, quotes: dict[int, str]) -> Point:
    return {
        "kind": kind,
        "title": title,
        "quotes": [{"answer": number, "text": text} for number, text in quotes.items()],
    }
