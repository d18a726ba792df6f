"""State that belongs to the deployment, not to a user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tuckleaf.models.base import Base


class SyncEpoch(Base):
    """A single row, whose id changes when a backup is restored."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class RateLimitCounter(Base):
    """Attempts in a fixed window. The key is an HMAC, so no email or IP address is stored."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
