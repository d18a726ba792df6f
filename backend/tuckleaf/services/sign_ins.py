"""Sign-ins and their tokens: JWTs that name a database row, so that they can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.models import SignIn
from tuckleaf.services.changes import notify_devices
from tuckleaf.services.users import build_authentication_error

TOKEN_ALGORITHM = "HS256"  # noqa: S105 (an algorithm name)
TOKEN_LIFETIME = timedelta(days=180)
TOKEN_RENEWAL_AGE = timedelta(days=1)
LAST_USED_RESOLUTION = timedelta(minutes=5)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    sign_in_id: UUID
    renewed_token: str | None = None


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(settings: Settings, user_id: UUID, sign_in_id: UUID) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIME
    claims = {"sub": str(user_id), "sid": str(sign_in_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def create_sign_in(
    session: Session, settings: Settings, user_id: UUID, device_name: str | None
) -> str:
    """Record a signed-in device and return its first token."""
    sign_in = SignIn(user_id=user_id, device_name=device_name)
    session.add(sign_in)
    session.flush()
    return issue_token(settings, user_id, sign_in.id)


def revoke_sign_in(session: Session, user_id: UUID, sign_in_id: UUID) -> None:
    session.execute(delete(SignIn).where(SignIn.user_id == user_id, SignIn.id == sign_in_id))
    notify_devices(session, user_id)


def authenticate_token(database: SessionFactory, settings: Settings, token: str) -> Identity:
    """Return the identity behind `token`, with a replacement if it is due, or raise a 401."""
    with database.begin() as session:
        try:
            # Expiry is checked below, so that an expired token still learns of a deletion.
            claims = jwt.decode(
                token,
                load_signing_key(settings),
                [TOKEN_ALGORITHM],
                {"verify_exp": False, "require": ["sub", "sid", "exp"]},
            )
        except jwt.InvalidTokenError:
            raise build_authentication_error(session, None) from None

        user_id, sign_in_id = UUID(claims["sub"]), UUID(claims["sid"])
        now = get_current_time()
        remaining_lifetime = timedelta(seconds=claims["exp"] - now.timestamp())
        is_this_sign_in = (SignIn.user_id == user_id) & (SignIn.id == sign_in_id)
        last_used_at = session.scalar(select(SignIn.last_used_at).where(is_this_sign_in))
        if last_used_at is None or remaining_lifetime <= timedelta():
            raise build_authentication_error(session, user_id)
        if now - last_used_at > LAST_USED_RESOLUTION:
            session.execute(update(SignIn).where(is_this_sign_in).values(last_used_at=now))

    is_renewal_due = TOKEN_LIFETIME - remaining_lifetime > TOKEN_RENEWAL_AGE
    renewed_token = issue_token(settings, user_id, sign_in_id) if is_renewal_due else None
    return Identity(user_id, sign_in_id, renewed_token)
