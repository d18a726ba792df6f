"""Changing the password and deleting the account. Both need the current password."""

from uuid import UUID

from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.models import DeletedAccount
from tuckleaf.schemas.account import PasswordChange
from tuckleaf.services.changes import notify_devices
from tuckleaf.services.credentials import LOGIN_FAILURES_PER_EMAIL
from tuckleaf.services.email_codes import revoke_codes
from tuckleaf.services.password_checks import (
    PASSWORD_FAILURES_PER_USER,
    check_password,
    lock_checked_user,
)
from tuckleaf.services.passwords import hash_password
from tuckleaf.services.recovery import (
    CODES_PER_USER,
    RESET_CODES_PER_EMAIL,
    RESET_GUESSES_PER_EMAIL,
)
from tuckleaf.services.sign_ins import Identity, revoke_sign_ins
from tuckleaf.services.subscriptions.tiers import RECEIPTS_PER_USER


def change_password(
    database: SessionFactory, settings: Settings, identity: Identity, request: PasswordChange
) -> None:
    """Set a new password, and revoke the other sign-ins and the codes that the old one obtained."""
    checked_user = check_password(database, settings, identity.user_id, request.password)
    password_hash = hash_password(request.new_password)
    with lock_checked_user(database, checked_user) as (session, user):
        user.password_hash = password_hash
        revoke_codes(session, user.id)
        revoke_sign_ins(session, user.id, kept_sign_in_id=identity.sign_in_id)


def delete_account(
    database: SessionFactory, settings: Settings, user_id: UUID, password: str
) -> None:
    """Delete the user, and every row of the account by cascade. Only `user_id` is kept."""
    checked_user = check_password(database, settings, user_id, password)
    with lock_checked_user(database, checked_user) as (session, user):
        for limit in (LOGIN_FAILURES_PER_EMAIL, RESET_CODES_PER_EMAIL, RESET_GUESSES_PER_EMAIL):
            limit.clear_attempts(session, settings, user.email)
        for limit in (PASSWORD_FAILURES_PER_USER, CODES_PER_USER, RECEIPTS_PER_USER):
            limit.clear_attempts(session, settings, str(user_id))
        session.delete(user)
        session.add(DeletedAccount(id=user_id))
        notify_devices(session, user_id)
