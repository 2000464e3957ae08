"""The user turns that stand for a merge in a model's context."""

from collections.abc import Sequence

DEFAULT_INSTRUCTIONS = "Combine the best parts of the selected excerpts into one answer."

MERGE_RULES = """\
Write one text from the numbered excerpts below, following the instructions at the end.
Use the language of the excerpts unless the instructions name another. Resolve repetition, and \
where excerpts conflict, say so or choose and give the reason. Reply with the text alone.
After each passage, cite the excerpts that it draws on, as [^1] or [^2][^3]. \
Never put a citation inside code, and add no footnote definitions or list of sources."""


def format_merge_prompt(*, excerpts: Sequence[str], instructions: str) -> str:
    """Return the user turn that asks for the merged text."""
    excerpt_blocks = [
        f'<excerpt number="{number}">\n{excerpt}\n</excerpt>'
        for number, excerpt in enumerate(excerpts, start=1)
    ]
    instructions_block = f"<instructions>\n{format_instructions(instructions)}\n</instructions>"
    return "\n\n".join([MERGE_RULES, *excerpt_blocks, instructions_block])


def format_instructions(instructions: str) -> str:
    """Return the user turn that precedes a merged reply in later context. It is never empty."""
    return instructions.strip() or DEFAULT_INSTRUCTIONS
