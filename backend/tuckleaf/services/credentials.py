"""Sign-up and sign-in. Passwords are hashed while no database connection is held."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import User
from tuckleaf.schemas.account import AuthResponse, LoginRequest, SignupRequest
from tuckleaf.services.accounts import build_account, get_month_start
from tuckleaf.services.passwords import hash_password, verify_password
from tuckleaf.services.rate_limits import RateLimit
from tuckleaf.services.restore_tickets import (
    RestoreTicket,
    issue_restore_ticket,
    read_restore_ticket,
    restore_user,
)
from tuckleaf.services.sign_ins import create_sign_in
from tuckleaf.services.users import lock_user

SIGNUPS_PER_ADDRESS = RateLimit("signup_address", 300, timedelta(hours=1))
LOGIN_FAILURES_PER_ADDRESS = RateLimit("login_address", 300, timedelta(minutes=15))
LOGIN_FAILURES_PER_EMAIL = RateLimit("login_email", 10, timedelta(minutes=15))


def build_email_taken_error() -> ApiError:
    return ApiError(409, "email_taken", "An account with this email already exists.")


def sign_device_in(
    session: Session, settings: Settings, user: User, device_name: str | None
) -> AuthResponse:
    return AuthResponse(
        token=create_sign_in(session, settings, user.id, device_name),
        restore_ticket=issue_restore_ticket(settings, user),
        user=build_account(user),
    )


def find_login_candidate(
    session: Session, settings: Settings, request: LoginRequest
) -> User | RestoreTicket | None:
    user = session.scalar(select(User).where(User.email == request.email))
    if user is None and request.restore_ticket:
        return read_restore_ticket(settings, request.restore_ticket, request.email)
    return user


def sign_up(
    database: SessionFactory, settings: Settings, request: SignupRequest, client_address: str
) -> AuthResponse:
    SIGNUPS_PER_ADDRESS.record_attempt(database, settings, client_address)
    time_zone = request.time_zone or "UTC"
    statement = (
        insert(User)
        .values(
            email=request.email,
            password_hash=hash_password(request.password),
            time_zone=time_zone,
            month_start=get_month_start(time_zone),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    with database.begin() as session:
        user = session.scalar(statement)
        if user is None:
            raise build_email_taken_error()
        return sign_device_in(session, settings, user, request.device_name)


def log_in(
    database: SessionFactory, settings: Settings, request: LoginRequest, client_address: str
) -> AuthResponse:
    """Sign a device in. An unknown email and a wrong password get the same answer."""
    LOGIN_FAILURES_PER_ADDRESS.record_attempt(database, settings, client_address)
    LOGIN_FAILURES_PER_EMAIL.record_attempt(database, settings, request.email)
    refusal = ApiError(401, "invalid_credentials", "The email or the password is wrong.")

    with database.begin() as session:
        candidate = find_login_candidate(session, settings, request)
    is_verified = verify_password(request.password, candidate.password_hash if candidate else None)
    if candidate is None or not is_verified:
        raise refusal

    LOGIN_FAILURES_PER_ADDRESS.refund_attempt(database, settings, client_address)
    LOGIN_FAILURES_PER_EMAIL.refund_attempt(database, settings, request.email)
    with database.begin() as session:
        if isinstance(candidate, RestoreTicket) and not restore_user(session, candidate):
            raise refusal
        user = lock_user(session, candidate.id)
        # A password change during the check signs other devices out, this one included.
        if user.password_hash != candidate.password_hash:
            raise refusal
        user.time_zone = request.time_zone or user.time_zone
        return sign_device_in(session, settings, user, request.device_name)
