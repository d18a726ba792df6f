"""Sign-ins and their tokens: JWTs that name a database row, so that they can be revoked."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import SignIn
from tuckleaf.schemas.account import SignInSummary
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


def revoke_sign_ins(session: Session, user_id: UUID, kept_sign_in_id: UUID | None = None) -> None:
    """Sign every device out, except the one of `kept_sign_in_id`."""
    session.execute(delete(SignIn).where(SignIn.user_id == user_id, SignIn.id != kept_sign_in_id))
    notify_devices(session, user_id)


def require_sign_in(session: Session, user_id: UUID, sign_in_id: UUID) -> None:
    if not session.scalar(select(SignIn.id).filter_by(user_id=user_id, id=sign_in_id)):
        raise ApiError(404, "not_found", "No such sign-in.")


def get_sign_in_cutoff() -> datetime:
    """Return the `last_used_at` before which every token of a sign-in has expired."""
    return get_current_time() - TOKEN_LIFETIME - LAST_USED_RESOLUTION


def list_sign_ins(session: Session, identity: Identity) -> list[SignInSummary]:
    sign_ins = session.scalars(
        select(SignIn)
        .where(SignIn.user_id == identity.user_id, SignIn.last_used_at >= get_sign_in_cutoff())
        .order_by(SignIn.id != identity.sign_in_id, SignIn.last_used_at.desc())
    )
    return [
        SignInSummary(
            id=sign_in.id,
            device_name=sign_in.device_name,
            is_current=sign_in.id == identity.sign_in_id,
            created_at=sign_in.created_at,
            last_used_at=sign_in.last_used_at,
        )
        for sign_in in sign_ins
    ]


def authenticate_token(database: SessionFactory, settings: Settings, token: str) -> Identity:
    """Return the identity behind `token`, with a replacement if it is due, or raise a 401."""
    with database.begin() as session:
        try:
            # Expiry is checked below, so that an expired token still gets `account_deleted`.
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
