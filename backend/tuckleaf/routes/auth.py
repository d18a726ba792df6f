"""Sign-up, sign-in, sign-out and password reset."""

from fastapi import APIRouter, Depends, Response

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    MAIL_UNAVAILABLE,
    RATE_LIMITED,
    AppMailQueue,
    AppSettings,
    ClientAddress,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.account import (
    AuthResponse,
    LoginRequest,
    PasswordReset,
    ResetCodeRequest,
    SignupRequest,
)
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services import credentials, recovery, sign_ins


async def disable_caching(response: Response) -> None:
    """Keep the token and the email address out of the phone's unencrypted HTTP cache."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(disable_caching)])


@router.post("/signup", responses=describe_errors({409: "`email_taken`.", 429: RATE_LIMITED}))
def sign_up(
    body: SignupRequest, database: Database, settings: AppSettings, address: ClientAddress
) -> AuthResponse:
    return credentials.sign_up(database, settings, body, address)


@router.post(
    "/login",
    responses=describe_errors(
        {401: "`invalid_credentials`: an unknown email or a wrong password.", 429: RATE_LIMITED}
    ),
)
def log_in(
    body: LoginRequest, database: Database, settings: AppSettings, address: ClientAddress
) -> AuthResponse:
    return credentials.log_in(database, settings, body, address)


@router.post("/logout", status_code=204, responses=AUTHENTICATION_ERRORS)
def log_out(identity: CurrentIdentity, database: Database) -> None:
    """Revoke this sign-in, with every token that was issued for it."""
    with database.begin() as session:
        sign_ins.revoke_sign_in(session, identity.user_id, identity.sign_in_id)


@router.post(
    "/reset-code",
    status_code=204,
    responses=describe_errors({429: RATE_LIMITED, 503: MAIL_UNAVAILABLE}),
)
def send_reset_code(
    body: ResetCodeRequest,
    database: Database,
    settings: AppSettings,
    mail_queue: AppMailQueue,
    address: ClientAddress,
) -> None:
    """Mail a code if the address is confirmed. Every address gets the same answer."""
    recovery.send_reset_code(database, settings, mail_queue, body.email, address)


@router.post(
    "/reset-password",
    status_code=204,
    responses=describe_errors({403: "`invalid_code`.", 429: RATE_LIMITED}),
)
def reset_password(
    body: PasswordReset, database: Database, settings: AppSettings, address: ClientAddress
) -> None:
    """Set a new password with a mailed code, and sign every device out."""
    recovery.reset_password(database, settings, body, address)
