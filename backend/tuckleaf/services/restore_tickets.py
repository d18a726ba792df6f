"""Restore tickets, which bring back an account that was created after a restored backup.

A phone keeps the ticket of its last sign-in. It holds the user id, which names the phone's vault,
and the password hash, so that holding the phone is not enough to use it.
"""

import base64
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuckleaf.config import Settings
from tuckleaf.models import DeletedAccount, User
from tuckleaf.services.accounts import get_month_start


class RestoreTicket(BaseModel, from_attributes=True):
    id: UUID
    email: str
    password_hash: str
    time_zone: str


def build_cipher(settings: Settings) -> Fernet:
    key = settings.compute_hmac("restore ticket")
    return Fernet(base64.urlsafe_b64encode(key))


def issue_restore_ticket(settings: Settings, user: User) -> str:
    plaintext = RestoreTicket.model_validate(user).model_dump_json().encode()
    return build_cipher(settings).encrypt(plaintext).decode()


def read_restore_ticket(settings: Settings, encoded: str, email: str) -> RestoreTicket | None:
    """Return None unless this server issued `encoded` for `email`."""
    try:
        ticket = RestoreTicket.model_validate_json(build_cipher(settings).decrypt(encoded.encode()))
    except InvalidToken:
        return None
    return ticket if ticket.email == email else None


def restore_user(session: Session, ticket: RestoreTicket) -> bool:
    """Insert the ticket's user. Return False if it was deleted, or its id or email is in use."""
    if session.get(DeletedAccount, ticket.id):
        return False
    statement = (
        insert(User)
        .values(**ticket.model_dump(), month_start=get_month_start(ticket.time_zone))
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    return session.scalar(statement) is not None
