"""Answering a message: read, generate with no connection held, then check again and store."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.companion import Reply, generate_reply
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import Message, ReflectionSession, User
from tuckleaf.schemas.reflections import ReplyResponse
from tuckleaf.services.accounts import build_account
from tuckleaf.services.changes import allocate_change_numbers
from tuckleaf.services.reflections.companion_input import are_quotes_current, load_request
from tuckleaf.services.reflections.sessions import (
    Submission,
    build_closed_error,
    check_references,
    start_or_resume_session,
)
from tuckleaf.services.users import get_user, lock_user

SUGGESTIONS_KEY = "suggestedReplies"
# Phones order messages by `createdAt`, which has millisecond precision.
REPLY_TIME_OFFSET = timedelta(milliseconds=1)


def serialize_reply(session: Session, user: User, reply: Message) -> ReplyResponse:
    if reply.deleted:
        raise build_closed_error()
    return ReplyResponse.model_validate(
        {
            **{column.key: getattr(reply, column.key) for column in Message.__table__.columns},
            "suggested_replies": (reply.companion_metadata or {}).get(SUGGESTIONS_KEY, []),
            "user_message": session.get_one(Message, reply.reply_to_message_id),
            "session": session.get_one(ReflectionSession, reply.session_id),
            "user": build_account(user),
        },
        from_attributes=True,
    )


def find_stored_reply(session: Session, submission: Submission) -> Message | None:
    return session.scalar(
        select(Message).where(
            Message.user_id == submission.user_id,
            Message.reply_to_message_id == submission.message.message_id,
        )
    )


def store_turn(session: Session, submission: Submission, reply: Reply) -> Message:
    """Insert the user's message and `reply`, and return the row of `reply`."""
    message = submission.message
    now = get_current_time()
    change_numbers = allocate_change_numbers(session, submission.user_id, 2)
    owner_ids = {"user_id": submission.user_id, "session_id": submission.session_id}
    user_row = Message(
        **owner_ids,
        id=message.message_id,
        change_number=next(change_numbers),
        role="user",
        text=message.text,
        cited_entry_ids=[message.entry_id] if message.entry_id else [],
        created_at=now,
    )
    reply_row = Message(
        **owner_ids,
        change_number=next(change_numbers),
        role="companion",
        text=reply.text,
        segments=[segment.to_json() for segment in reply.segments],
        cited_entry_ids=[UUID(entry_id) for entry_id in reply.cited_entry_ids],
        is_crisis=reply.is_crisis,
        crisis_kind=reply.crisis_kind,
        reply_to_message_id=message.message_id,
        companion_metadata={**reply.metadata, SUGGESTIONS_KEY: reply.suggested_replies},
        created_at=now + REPLY_TIME_OFFSET,
    )
    session.add_all([user_row, reply_row])
    session.flush()
    return reply_row


def attempt_reply(
    database: SessionFactory, submission: Submission, model_url: str | None
) -> ReplyResponse | None:
    """Return None, having stored nothing, if a quoted row changed during generation."""
    with database.begin() as session:
        # One snapshot, so that a concurrent repeat of this message is seen in full or not at all.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user = get_user(session, submission.user_id)
        if stored_reply := find_stored_reply(session, submission):
            return serialize_reply(session, user, stored_reply)
        request = load_request(session, user, submission)

    reply = generate_reply(request, model_url)

    with database.begin() as session:
        user = lock_user(session, submission.user_id)
        if stored_reply := find_stored_reply(session, submission):
            return serialize_reply(session, user, stored_reply)
        check_references(session, submission)
        if not are_quotes_current(session, submission, request, reply):
            return None
        start_or_resume_session(session, user, submission)
        return serialize_reply(session, user, store_turn(session, submission, reply))


def answer_message(
    database: SessionFactory, submission: Submission, model_url: str | None
) -> ReplyResponse:
    # Retries use the templates: a second wait for the model would exceed the phone's timeout.
    for attempt_model_url in (model_url, None, None):
        if response := attempt_reply(database, submission, attempt_model_url):
            return response
    raise ApiError(409, "diary_changed", "The quoted entries changed during every attempt.")
