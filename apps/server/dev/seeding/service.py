from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from branchlight.catalog.catalog import Catalog
from branchlight.credits.purchase_verifier import Store
from branchlight.credits.purchases import credit_purchase
from branchlight.schemas import Schema
from dev.seeding.generated_chats import ChatGenerator
from dev.seeding.sample_account import insert_samples


class SeedOptions(Schema):
    chats: int = Field(default=0, ge=0, description="chats to generate; 0 adds the samples instead")
    messages: int = Field(default=20, ge=1, description="messages in each generated chat")
    branches: int = Field(default=1, ge=1, description="branches in each generated chat")
    paragraphs: int = Field(
        default=1, ge=1, description="sample paragraphs in each generated reply"
    )

    @model_validator(mode="after")
    def _check_branch_count(self) -> Self:
        if self.branches > self.messages:
            raise ValueError("branches must not exceed messages")
        return self


async def seed_account(
    session: AsyncSession, catalog: Catalog, *, user_id: UUID, options: SeedOptions
) -> list[UUID]:
    """Give the user a first pack of credits and chats. Return the new chats' ids, newest first."""
    await credit_first_pack(session, catalog, user_id=user_id)
    if options.chats == 0:
        return await insert_samples(session, catalog, user_id=user_id)

    generator = ChatGenerator(
        session, user_id=user_id, model=catalog.models[0], paragraph_count=options.paragraphs
    )
    conversation_ids = await generator.insert_chats(
        chat_count=options.chats, message_count=options.messages, branch_count=options.branches
    )
    # The foreign key checks at commit, and the first queries after it, need current statistics.
    await session.execute(text("ANALYZE conversations, branches, messages"))
    return conversation_ids


async def credit_first_pack(session: AsyncSession, catalog: Catalog, *, user_id: UUID) -> None:
    """Credit the catalogue's first pack, at most once for each user."""
    await credit_purchase(
        session,
        user_id=user_id,
        store=Store.APPLE,
        transaction_id=f"first-pack-{user_id}",
        credit_amount=catalog.packs[0].credit_amount,
    )
