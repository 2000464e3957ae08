from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from branchlight.database import Base


class SearchDocumentRow(Base):
    """The searchable form of a message. A trigger on `messages` writes it at commit."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "user_id", "created_at", "message_id"),
        Index("ix_search_documents_unindexed", "user_id", postgresql_where=text("NOT is_indexed")),
        Index(
            "ix_search_documents_vector",
            text("build_search_vector(user_id, folded_text)"),
            postgresql_using="gin",
            postgresql_where=text("is_indexed"),
            # Every search would have to scan the pending list.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[UUID]
    user_id: Mapped[UUID]
    created_at: Mapped[datetime]
    # Set by a background task, so that no request waits for the GIN index. Until then, searches
    # scan the document.
    is_indexed: Mapped[bool] = mapped_column(server_default=false())
    folded_text: Mapped[str]
