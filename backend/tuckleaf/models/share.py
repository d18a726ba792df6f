"""Share links and friends' responses."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tuckleaf.clock import get_current_time
from tuckleaf.enums import CircleRead, ShareStatus, ShareType
from tuckleaf.models.base import Encrypted, SyncedModel, create_change_index


class Share(SyncedModel):
    """A frozen snapshot. A deleted share has no token, snapshot or question."""

    __tablename__ = "shares"
    __table_args__ = (create_change_index(), Index(None, "relationship_id"))

    relationship_id: Mapped[UUID] = mapped_column(
        ForeignKey("relationships.id", ondelete="CASCADE")
    )
    type: Mapped[ShareType] = mapped_column(Text)
    entry_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    token: Mapped[str | None] = mapped_column(Encrypted)
    # SHA-256 of the token, by which the public pages look a share up.
    token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    snapshot: Mapped[dict[str, Any] | None] = mapped_column(Encrypted)
    question: Mapped[str | None] = mapped_column(Encrypted)
    include_name: Mapped[bool] = mapped_column(default=False)
    status: Mapped[ShareStatus] = mapped_column(Text, default="active")
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CircleResponse(SyncedModel):
    """`user_id` is the owner of the share. A deleted response has empty texts and no `read`."""

    __tablename__ = "circle_responses"
    __table_args__ = (create_change_index(), Index(None, "share_id"))

    share_id: Mapped[UUID] = mapped_column(ForeignKey("shares.id", ondelete="CASCADE"))
    nickname: Mapped[str] = mapped_column(Encrypted)
    read: Mapped[CircleRead | None] = mapped_column(Encrypted)
    stands_out: Mapped[str] = mapped_column(Encrypted)
    want_you_to_know: Mapped[str] = mapped_column(Encrypted)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
