"""Removal of expired rows. Each is already refused when it expires, so nothing waits for this."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.models import EmailCode, RateLimitCounter, SignIn
from tuckleaf.services.sign_ins import get_sign_in_cutoff


def delete_expired_credentials(session: Session) -> None:
    """Delete expired sign-ins, email codes and rate-limit counters."""
    now = get_current_time()
    session.execute(delete(SignIn).where(SignIn.last_used_at < get_sign_in_cutoff()))
    session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
