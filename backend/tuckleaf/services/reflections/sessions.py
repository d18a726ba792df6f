"""Which messages a session accepts, and the monthly limit on new sessions."""

from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.errors import ApiError
from tuckleaf.models import (
    Entry,
    Message,
    ReflectionSession,
    Relationship,
    Share,
    SyncedModel,
    User,
)
from tuckleaf.schemas.reflections import MessageRequest
from tuckleaf.services.accounts import build_account
from tuckleaf.services.changes import allocate_change_numbers
from tuckleaf.services.sync.deletion import delete_reflections

FREE_SESSION_COUNT = 5
SESSION_DURATION = timedelta(hours=24)
MAX_USER_MESSAGE_COUNT = 60

Row = TypeVar("Row", bound=SyncedModel)


@dataclass(frozen=True)
class Submission:
    """A user's message to one session, which may not exist yet."""

    user_id: UUID
    session_id: UUID
    message: MessageRequest


def build_not_found_error(field_name: str) -> ApiError:
    return ApiError(404, "not_found", f"No row of this account has this {field_name}.")


def build_closed_error() -> ApiError:
    return ApiError(409, "session_closed", "This session is expired, full or deleted.")


def require_row(
    session: Session, model: type[Row], user_id: UUID, row_id: UUID, field_name: str
) -> Row:
    """Return the user's row, which may be a tombstone, or raise a 404 that names `field_name`."""
    row = session.scalar(select(model).where(model.user_id == user_id, model.id == row_id))
    if row is None:
        raise build_not_found_error(field_name)
    return row


def check_references(session: Session, submission: Submission) -> Relationship:
    """Return the diary, or raise a 404 unless every id of the message is the user's to use."""
    user_id, message = submission.user_id, submission.message
    diary = require_row(session, Relationship, user_id, message.relationship_id, "relationshipId")
    if diary.deleted:
        raise build_not_found_error("relationshipId")
    if message.entry_id:
        require_row(session, Entry, user_id, message.entry_id, "entryId")
    if message.seeded_share_id:
        share = require_row(session, Share, user_id, message.seeded_share_id, "seededShareId")
        if share.relationship_id != diary.id:
            raise build_not_found_error("seededShareId")
    if session.scalar(select(Message.id).where(Message.id == message.message_id)):
        raise build_not_found_error("messageId")
    return diary


def check_admission(
    session: Session, user: User, submission: Submission
) -> ReflectionSession | None:
    """Return the open session, or None if the user may start it. Raises a 402, 404 or 409."""
    # Not filtered by user: another user's id must give a 404, not a duplicate key.
    reflection = session.get(ReflectionSession, submission.session_id)
    if reflection is None:
        account = build_account(user)
        if account.tier == "free" and account.sessions_this_month >= FREE_SESSION_COUNT:
            detail = f"The {FREE_SESSION_COUNT} free sessions of this month are used."
            raise ApiError(402, "session_limit_reached", detail)
        return None

    is_same_diary = reflection.relationship_id == submission.message.relationship_id
    if reflection.user_id != user.id or not is_same_diary:
        raise build_not_found_error("sessionId")
    message_count = session.scalars(
        select(func.count()).where(
            Message.user_id == user.id, Message.session_id == reflection.id, Message.role == "user"
        )
    ).one()
    has_expired = get_current_time() >= reflection.started_at + SESSION_DURATION
    if reflection.deleted or has_expired or message_count >= MAX_USER_MESSAGE_COUNT:
        raise build_closed_error()
    return reflection


def start_or_resume_session(session: Session, user: User, submission: Submission) -> None:
    """Create and count the session unless it exists. The caller holds the lock on `user`."""
    reflection = check_admission(session, user, submission)
    if reflection is None:
        account = build_account(user)
        user.month_start = account.month_start
        user.sessions_this_month = account.sessions_this_month + 1
        reflection = ReflectionSession(
            id=submission.session_id,
            user_id=user.id,
            relationship_id=submission.message.relationship_id,
        )
    elif submission.message.seeded_share_id in (None, reflection.seeded_share_id):
        return
    reflection.change_number = next(allocate_change_numbers(session, user.id))
    reflection.seeded_share_id = submission.message.seeded_share_id
    session.add(reflection)
    session.flush()


def delete_session(session: Session, user_id: UUID, session_id: UUID) -> None:
    require_row(session, ReflectionSession, user_id, session_id, "sessionId")
    delete_reflections(session, user_id, ReflectionSession.id == session_id)
