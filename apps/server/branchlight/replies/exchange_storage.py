"""Adds a prompt and its replies to the conversation tree."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.attachments.service import link_attachments
from branchlight.comparisons.service import start_comparison
from branchlight.conversations import tree
from branchlight.conversations.message_conversion import convert_message_row
from branchlight.conversations.models import BranchRow, ConversationRow, MessageRow
from branchlight.replies.events import StartEvent
from branchlight.replies.pipeline import PlannedPrompt
from branchlight.replies.reply_rows import create_prompt
from branchlight.replies.schemas import SendRequest
from branchlight.replies.start_event import create_start_event, load_start_event


async def store_exchange(
    session: AsyncSession,
    *,
    conversation: ConversationRow,
    request: SendRequest,
    planned: PlannedPrompt,
    replies: Sequence[MessageRow],
) -> StartEvent:
    """Store the prompt of `request`, unless it is answered again, and `replies` under it."""
    if request.prompt is None:
        prompt = await session.get_one(MessageRow, request.parent_id)
        await _add_replies(session, conversation, request, prompt, replies)
        return await load_start_event(session, user_id=conversation.user_id, rows=replies)

    prompt = create_prompt(message_id=request.prompt.id, content=request.prompt.content)
    prompt_branch = await _add_requested_message(
        session, conversation, request, planned.parent, prompt, prompt.content
    )
    reply_branches = await _add_replies(session, conversation, request, prompt, replies)
    attachments = await link_attachments(
        session, attachments=planned.sources.prompt.attachments, message_id=prompt.id
    )

    # Unlike `load_start_event`, this reads back no row, which would delay the first token.
    await session.flush()
    messages = [convert_message_row(prompt, attachments), *map(convert_message_row, replies)]
    branches = [branch for branch in [prompt_branch, *reply_branches] if branch is not None]
    return await create_start_event(
        session, user_id=conversation.user_id, messages=messages, branches=branches
    )


async def _add_replies(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    prompt: MessageRow,
    replies: Sequence[MessageRow],
) -> Sequence[BranchRow | None]:
    """Add `replies` under `prompt`. Return the branch that each one starts, if it starts one."""
    if len(replies) > 1:
        return await start_comparison(
            session,
            conversation=conversation,
            prompt=prompt,
            answers=replies,
            is_blind=request.is_blind,
        )
    [reply] = replies
    if request.prompt is not None:
        tree.continue_branch(session, conversation=conversation, parent=prompt, message=reply)
        return [None]
    return [
        await _add_requested_message(session, conversation, request, prompt, reply, prompt.content)
    ]


async def _add_requested_message(
    session: AsyncSession,
    conversation: ConversationRow,
    request: SendRequest,
    parent: MessageRow | None,
    message: MessageRow,
    branch_name: str,
) -> BranchRow | None:
    add_to_tree = tree.start_branch if request.starts_branch else tree.append_message
    return await add_to_tree(
        session, conversation=conversation, parent=parent, message=message, branch_name=branch_name
    )
