"""Stores the sample personas, chats and memory items for one user."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.conversations.models import ConversationRow
from branchlight.conversations.service import create_conversation
from branchlight.conversations.tree import lock_conversation
from branchlight.database import get_current_time
from branchlight.memories.models import MemoryItemRow
from branchlight.personas.models import PersonaRow
from dev.seeding.sample_tree import MESSAGE_INTERVAL, SampleTreeWriter
from dev.seeding.samples import SampleChat, load_samples


async def insert_samples(session: AsyncSession, catalog: Catalog, *, user_id: UUID) -> list[UUID]:
    """Return the ids of the added chats. Ids derive from names, so a second call adds nothing."""
    samples = load_samples()
    for name, instructions in samples.personas.items():
        await session.merge(
            PersonaRow(
                id=uuid5(user_id, name), user_id=user_id, name=name, instructions=instructions
            )
        )
    conversation_ids = [
        await _insert_chat(session, catalog, user_id, chat)
        for chat in samples.chats
        if await session.get(ConversationRow, uuid5(user_id, chat.title)) is None
    ]
    for text in samples.memories:
        await session.merge(
            MemoryItemRow(
                id=uuid5(user_id, text),
                user_id=user_id,
                text=text,
                source_conversation_id=uuid5(user_id, samples.chats[0].title),
            )
        )
    return conversation_ids


async def _insert_chat(
    session: AsyncSession, catalog: Catalog, user_id: UUID, chat: SampleChat
) -> UUID:
    conversation_id = uuid5(user_id, chat.title)
    persona_id = uuid5(user_id, chat.persona) if chat.persona else None
    await create_conversation(
        session, user_id=user_id, conversation_id=conversation_id, persona_id=persona_id
    )
    conversation = await lock_conversation(
        session, user_id=user_id, conversation_id=conversation_id
    )
    conversation.title = chat.title
    age = timedelta(hours=chat.age_hours) + len(chat.messages) * MESSAGE_INTERVAL
    conversation.created_at = get_current_time() - age
    writer = SampleTreeWriter(session, catalog, conversation)
    for sample in chat.messages:
        await writer.add_message(sample)
    return conversation_id
