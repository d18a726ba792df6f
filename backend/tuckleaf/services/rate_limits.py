"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_attempt_count` attempts per `window` to each subject, such as an email.

    Recording and refunding commit on their own, so that a failed request still counts. Call them
    outside any open session: holding two pooled connections at once can exhaust the pool.
    """

    name: str
    max_attempt_count: int
    window: timedelta

    def record_attempt(self, database: SessionFactory, settings: Settings, subject: str) -> None:
        """Count an attempt before it is made, so that parallel ones count, or raise a 429."""
        now = get_current_time()
        counter = RateLimitCounter
        has_expired = counter.expires_at <= now
        statement = (
            insert(counter)
            .values(
                key_hash=self._hash_key(settings, subject),
                attempt_count=1,
                expires_at=now + self.window,
            )
            .on_conflict_do_update(
                index_elements=[counter.key_hash],
                set_={
                    "attempt_count": case((has_expired, 1), else_=counter.attempt_count + 1),
                    "expires_at": case((has_expired, now + self.window), else_=counter.expires_at),
                },
            )
            .returning(counter.attempt_count, counter.expires_at)
        )
        with database.begin() as session:
            attempt_count, expires_at = session.execute(statement).one()
        if attempt_count > self.max_attempt_count:
            retry_seconds = math.ceil((expires_at - now).total_seconds())
            detail = f"Too many attempts. Retry in {retry_seconds} seconds."
            raise ApiError(429, "rate_limited", detail, {"Retry-After": str(retry_seconds)})

    def refund_attempt(self, database: SessionFactory, settings: Settings, subject: str) -> None:
        """Subtract an attempt that succeeded, for a limit on failures."""
        counter = RateLimitCounter
        is_subject = counter.key_hash == self._hash_key(settings, subject)
        with database.begin() as session:
            session.execute(
                update(counter).where(is_subject).values(attempt_count=counter.attempt_count - 1)
            )
            session.execute(delete(counter).where(is_subject, counter.attempt_count <= 0))

    def clear_attempts(self, session: Session, settings: Settings, subject: str) -> None:
        """Delete the counter of `subject`, as part of the caller's transaction."""
        key_hash = self._hash_key(settings, subject)
        session.execute(delete(RateLimitCounter).filter_by(key_hash=key_hash))

    def _hash_key(self, settings: Settings, subject: str) -> bytes:
        return settings.compute_hmac(f"{self.name}:{subject}")
