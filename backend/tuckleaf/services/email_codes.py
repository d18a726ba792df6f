"""Mailed codes: they expire, work once and allow few guesses. Callers hold the user's row lock."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.errors import ApiError
from tuckleaf.models import EmailCode
from tuckleaf.models.account import CodePurpose
from tuckleaf.services.code_mail import CODE_LIFETIME_MINUTES, CodeMailJob, build_code_mail_job

CODE_LENGTH = 8
MAX_GUESS_COUNT = 5


def build_invalid_code_error() -> ApiError:
    return ApiError(403, "invalid_code", "The code is wrong, expired or already used.")


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def hash_code(settings: Settings, code_id: UUID, code: str) -> bytes:
    """The hash is keyed, because a plain hash of a few digits is reversed by enumeration."""
    return settings.compute_hmac(f"email_code:{code_id}:{code}")


def issue_code(
    session: Session, settings: Settings, user_id: UUID, purpose: CodePurpose, email: str
) -> CodeMailJob:
    """Replace the user's code for `purpose`, and return the job to enqueue after the commit."""
    session.execute(delete(EmailCode).filter_by(user_id=user_id, purpose=purpose))
    code_id, code = uuid4(), generate_code()
    session.add(
        EmailCode(
            id=code_id,
            user_id=user_id,
            purpose=purpose,
            email=email,
            code_hash=hash_code(settings, code_id, code),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return build_code_mail_job(code_id, code)


def redeem_code(
    session: Session, settings: Settings, user_id: UUID, purpose: CodePurpose, code: str
) -> str | None:
    """Return the address that `code` was mailed to and revoke all the user's codes, or None.

    The caller commits before it raises an error, so that a wrong guess is counted.
    """
    stored_code = session.scalar(select(EmailCode).filter_by(user_id=user_id, purpose=purpose))
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_GUESS_COUNT
    ):
        return None
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, stored_code.id, code)):
        stored_code.attempt_count += 1
        return None
    revoke_codes(session, user_id)
    return stored_code.email


def revoke_codes(session: Session, user_id: UUID) -> None:
    session.execute(delete(EmailCode).filter_by(user_id=user_id))
