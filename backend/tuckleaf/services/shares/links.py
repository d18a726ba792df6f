"""Share tokens, and the one lookup through which the public pages reach a share."""

import hashlib
import secrets
import string

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.models import Share

TOKEN_LENGTH = 32
# Messaging apps leave a trailing "-" or "_" out of a link.
TOKEN_ALPHABET = string.ascii_letters + string.digits


def generate_token() -> str:
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH))


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def find_open_share(session: Session, token: str) -> Share | None:
    """Return the share of `token` unless it is revoked, deleted or past `expires_at`."""
    return session.scalar(
        select(Share).where(
            Share.token_hash == hash_token(token),
            Share.status == "active",
            Share.expires_at > get_current_time(),
            ~Share.deleted,
        )
    )
