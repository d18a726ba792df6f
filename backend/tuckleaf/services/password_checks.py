"""The password check of signed-in routes. Hashing runs while no database connection is held."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import User
from tuckleaf.services.passwords import verify_password
from tuckleaf.services.rate_limits import RateLimit
from tuckleaf.services.users import get_user, lock_user

PASSWORD_FAILURES_PER_USER = RateLimit("password_user", 10, timedelta(minutes=15))


def build_wrong_password_error() -> ApiError:
    # Not 401, which signs the phone out.
    return ApiError(403, "wrong_password", "The password is wrong.")


def check_password(
    database: SessionFactory, settings: Settings, user_id: UUID, password: str
) -> User:
    """Return the user as loaded for the check, or raise a 403 or a 429."""
    PASSWORD_FAILURES_PER_USER.record_attempt(database, settings, str(user_id))
    with database.begin() as session:
        user = get_user(session, user_id)
    if not verify_password(password, user.password_hash):
        raise build_wrong_password_error()
    PASSWORD_FAILURES_PER_USER.refund_attempt(database, settings, str(user_id))
    return user


@contextmanager
def lock_checked_user(
    database: SessionFactory, checked_user: User
) -> Iterator[tuple[Session, User]]:
    """Open a transaction that locks `checked_user`. Raise a 403 if its password has changed."""
    with database.begin() as session:
        user = lock_user(session, checked_user.id)
        if user.password_hash != checked_user.password_hash:
            raise build_wrong_password_error()
        yield session, user
