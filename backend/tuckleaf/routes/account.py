"""The signed-in user's account."""

from uuid import UUID

from fastapi import APIRouter

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    MAIL_UNAVAILABLE,
    RATE_LIMITED,
    AppMailQueue,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.account import (
    Account,
    AccountUpdate,
    EmailCodeRequest,
    EmailConfirmation,
    PasswordChange,
    PasswordCheck,
    SignInList,
)
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services import account_security, accounts, recovery, sign_ins
from tuckleaf.services.password_checks import check_password
from tuckleaf.services.users import get_user

router = APIRouter(prefix="/account", tags=["account"], responses=AUTHENTICATION_ERRORS)

PASSWORD_ERRORS = describe_errors({403: "`wrong_password`.", 429: RATE_LIMITED})


@router.get("")
def get_account(identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.build_account(get_user(session, identity.user_id))


@router.patch("")
def update_account(body: AccountUpdate, identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.update_account(session, identity.user_id, body)


@router.delete("", status_code=204, responses=PASSWORD_ERRORS)
def delete_account(
    body: PasswordCheck, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> None:
    """Purge every row of the account. Its links stop working, and its tokens give 401."""
    account_security.delete_account(database, settings, identity.user_id, body.password)


@router.post("/verify-password", status_code=204, responses=PASSWORD_ERRORS)
def verify_password(
    body: PasswordCheck, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> None:
    """Check the account's password, and change nothing."""
    check_password(database, settings, identity.user_id, body.password)


@router.post("/password", status_code=204, responses=PASSWORD_ERRORS)
def change_password(
    body: PasswordChange, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> None:
    """Set a new password, and sign the other devices out."""
    account_security.change_password(database, settings, identity, body)


@router.post(
    "/email-code",
    status_code=204,
    responses=PASSWORD_ERRORS | describe_errors({409: "`email_taken`.", 503: MAIL_UNAVAILABLE}),
)
def send_confirmation_code(
    body: EmailCodeRequest,
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
    mail_queue: AppMailQueue,
) -> None:
    """Mail a code to the current address, to set up recovery, or to a new one, to change it."""
    recovery.send_confirmation_code(database, settings, mail_queue, identity.user_id, body)


@router.post("/email", responses=describe_errors({403: "`invalid_code`.", 409: "`email_taken`."}))
def confirm_email(
    body: EmailConfirmation, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> Account:
    """Make the address that received the code the account's confirmed address."""
    return recovery.confirm_email(database, settings, identity.user_id, body.code)


@router.get("/sign-ins")
def list_sign_ins(identity: CurrentIdentity, database: Database) -> SignInList:
    """List the signed-in devices: this one, then the others by latest use."""
    with database.begin() as session:
        return SignInList(sign_ins=sign_ins.list_sign_ins(session, identity))


@router.delete("/sign-ins", status_code=204)
def revoke_other_sign_ins(identity: CurrentIdentity, database: Database) -> None:
    with database.begin() as session:
        sign_ins.revoke_sign_ins(session, identity.user_id, kept_sign_in_id=identity.sign_in_id)


@router.delete(
    "/sign-ins/{sign_in_id}", status_code=204, responses=describe_errors({404: "`not_found`."})
)
def revoke_sign_in(sign_in_id: UUID, identity: CurrentIdentity, database: Database) -> None:
    with database.begin() as session:
        sign_ins.require_sign_in(session, identity.user_id, sign_in_id)
        sign_ins.revoke_sign_in(session, identity.user_id, sign_in_id)
