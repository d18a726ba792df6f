"""Confirming or changing the email address, and resetting a password through it."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import User
from tuckleaf.schemas.account import Account, EmailCodeRequest, PasswordReset
from tuckleaf.services.accounts import build_account
from tuckleaf.services.changes import notify_devices
from tuckleaf.services.code_mail import CodeMailJob, MailQueue, build_code_mail_job
from tuckleaf.services.credentials import LOGIN_FAILURES_PER_EMAIL, build_email_taken_error
from tuckleaf.services.email_codes import (
    build_invalid_code_error,
    generate_code,
    issue_code,
    redeem_code,
)
from tuckleaf.services.password_checks import (
    PASSWORD_FAILURES_PER_USER,
    check_password,
    lock_checked_user,
)
from tuckleaf.services.passwords import hash_password
from tuckleaf.services.rate_limits import RateLimit
from tuckleaf.services.sign_ins import revoke_sign_ins
from tuckleaf.services.users import lock_user

CODES_PER_USER = RateLimit("code_user", 5, timedelta(hours=1))
RESET_CODES_PER_EMAIL = RateLimit("reset_email", 5, timedelta(hours=1))
# Codes requested during an outage of the queue are not counted, and each allows new guesses.
RESET_GUESSES_PER_EMAIL = RateLimit("reset_guess_email", 25, timedelta(hours=1))
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_address", 300, timedelta(hours=1))


def enqueue_or_refund(
    database: SessionFactory,
    settings: Settings,
    mail_queue: MailQueue,
    job: CodeMailJob,
    limit: RateLimit,
    subject: str,
) -> None:
    """Enqueue `job`. An outage of the queue does not count against `limit`."""
    try:
        mail_queue.enqueue(job)
    except ApiError:
        limit.refund_attempt(database, settings, subject)
        raise


def send_confirmation_code(
    database: SessionFactory,
    settings: Settings,
    mail_queue: MailQueue,
    user_id: UUID,
    request: EmailCodeRequest,
) -> None:
    """Mail a code to the current address or to a new one.

    Both need the password: whoever confirms an inbox can reset the password through it.
    """
    checked_user = check_password(database, settings, user_id, request.password)
    CODES_PER_USER.record_attempt(database, settings, str(user_id))
    with lock_checked_user(database, checked_user) as (session, _user):
        if session.scalar(select(User.id).where(User.email == request.email, User.id != user_id)):
            raise build_email_taken_error()
        job = issue_code(session, settings, user_id, "confirm_email", request.email)
    enqueue_or_refund(database, settings, mail_queue, job, CODES_PER_USER, str(user_id))


def confirm_email(
    database: SessionFactory, settings: Settings, user_id: UUID, code: str
) -> Account:
    """Make the address that received `code` the account's confirmed address."""
    try:
        with database.begin() as session:
            user = lock_user(session, user_id)
            if email := redeem_code(session, settings, user_id, "confirm_email", code):
                user.email = email
                user.email_confirmed_at = get_current_time()
                notify_devices(session, user_id)
                return build_account(user)
    except IntegrityError:
        raise build_email_taken_error() from None
    raise build_invalid_code_error()


def lock_recoverable_user(session: Session, email: str) -> User | None:
    return session.scalar(
        select(User)
        .where(User.email == email, User.email_confirmed_at.is_not(None))
        .with_for_update(key_share=True)
    )


def send_reset_code(
    database: SessionFactory,
    settings: Settings,
    mail_queue: MailQueue,
    email: str,
    client_address: str,
) -> None:
    """Mail a code if `email` is confirmed. Every address gets the same answer."""
    RESET_REQUESTS_PER_ADDRESS.record_attempt(database, settings, client_address)
    RESET_CODES_PER_EMAIL.record_attempt(database, settings, email)
    with database.begin() as session:
        if user := lock_recoverable_user(session, email):
            job = issue_code(session, settings, user.id, "reset_password", email)
        else:
            # This job sends nothing, but takes as long to enqueue and fails in the same way.
            job = build_code_mail_job(uuid4(), generate_code())
    enqueue_or_refund(database, settings, mail_queue, job, RESET_CODES_PER_EMAIL, email)


def reset_password(
    database: SessionFactory, settings: Settings, request: PasswordReset, client_address: str
) -> None:
    """Set a new password, sign every device out, and reset the wrong-password counters."""
    RESET_REQUESTS_PER_ADDRESS.record_attempt(database, settings, client_address)
    RESET_GUESSES_PER_EMAIL.record_attempt(database, settings, request.email)
    password_hash = hash_password(request.password)
    with database.begin() as session:
        user = lock_recoverable_user(session, request.email)
        if user and redeem_code(session, settings, user.id, "reset_password", request.code):
            user.password_hash = password_hash
            revoke_sign_ins(session, user.id)
            LOGIN_FAILURES_PER_EMAIL.clear_attempts(session, settings, user.email)
            PASSWORD_FAILURES_PER_USER.clear_attempts(session, settings, str(user.id))
            return
    raise build_invalid_code_error()
