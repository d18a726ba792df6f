"""Loading and locking the signed-in user."""

from uuid import UUID

from sqlalchemy.orm import Session

from tuckleaf.errors import ApiError
from tuckleaf.models import DeletedAccount, User


def build_authentication_error(session: Session, user_id: UUID | None) -> ApiError:
    """Build a 401. `account_deleted` makes a phone erase its vault, so it needs a record."""
    headers = {"WWW-Authenticate": "Bearer"}
    if user_id and session.get(DeletedAccount, user_id):
        return ApiError(401, "account_deleted", "This account was deleted.", headers)
    return ApiError(401, "unauthorized", "The token is missing, expired or revoked.", headers)


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise build_authentication_error(session, user_id)
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Load the user and hold the row lock until commit, which serialises the account's writes.

    Call it before reading any row that the transaction goes on to change.
    """
    session.flush()
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise build_authentication_error(session, user_id)
    return user
