"""Sign-up, sign-in and sign-out."""

from fastapi import APIRouter

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    AppSettings,
    ClientAddress,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.account import AuthResponse, LoginRequest, SignupRequest
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services import credentials, sign_ins

router = APIRouter(prefix="/auth", tags=["auth"])

RATE_LIMITED = "`rate_limited`. The `Retry-After` header gives the seconds to wait."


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
