"""The signed-in user's account."""

from fastapi import APIRouter

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.account import Account, AccountUpdate, PasswordCheck
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services import accounts
from tuckleaf.services.password_checks import check_password
from tuckleaf.services.users import get_user

router = APIRouter(prefix="/account", tags=["account"], responses=AUTHENTICATION_ERRORS)


@router.get("")
def get_account(identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.build_account(get_user(session, identity.user_id))


@router.patch("")
def update_account(body: AccountUpdate, identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.update_account(session, identity.user_id, body)


@router.post(
    "/verify-password", status_code=204, responses=describe_errors({403: "`wrong_password`."})
)
def verify_password(
    body: PasswordCheck, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> None:
    """Check the account's password, and change nothing."""
    check_password(database, settings, identity.user_id, body.password)
