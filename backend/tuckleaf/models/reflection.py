"""Conversations with the companion."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tuckleaf.clock import get_current_time
from tuckleaf.enums import CrisisKind, MessageRole
from tuckleaf.models.base import Encrypted, SyncedModel, create_change_index


class ReflectionSession(SyncedModel):
    __tablename__ = "reflection_sessions"
    __table_args__ = (create_change_index(), Index(None, "relationship_id"))

    relationship_id: Mapped[UUID] = mapped_column(
        ForeignKey("relationships.id", ondelete="CASCADE")
    )
    seeded_share_id: Mapped[UUID | None]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Message(SyncedModel):
    __tablename__ = "messages"
    __table_args__ = (
        create_change_index(),
        Index(None, "session_id"),
        UniqueConstraint("user_id", "reply_to_message_id"),
    )

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("reflection_sessions.id", ondelete="CASCADE")
    )
    role: Mapped[MessageRole] = mapped_column(Text)
    text: Mapped[str] = mapped_column(Encrypted)
    # Each item is a `schemas.rows.Segment` in its JSON form, with camelCase keys.
    segments: Mapped[list[dict[str, Any]]] = mapped_column(Encrypted, default=list)
    # Must list every quoted entry: deleting an entry finds its quotes through this column.
    cited_entry_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    is_crisis: Mapped[bool] = mapped_column(default=False)
    crisis_kind: Mapped[CrisisKind | None] = mapped_column(Text)
    reply_to_message_id: Mapped[UUID | None]
    # Opaque to the rest of the server and never synced. It must hold no entry text.
    companion_metadata: Mapped[dict[str, Any] | None] = mapped_column(Encrypted)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
