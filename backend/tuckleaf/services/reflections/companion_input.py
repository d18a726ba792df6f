"""Reading a diary and a conversation into the plain values that the companion takes."""

from itertools import starmap
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Text, cast, func, select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_today
from tuckleaf.companion import (
    DiaryEntry,
    FriendResponse,
    ReflectionRequest,
    Reply,
    ReplyMetadata,
    Turn,
)
from tuckleaf.errors import ApiError
from tuckleaf.models import CircleResponse, Entry, Message, ReflectionSession, User
from tuckleaf.services.reflections.sessions import Submission, check_admission, check_references

PREVIOUS_SESSION_COUNT = 5

_UTC_OFFSET = func.make_interval(0, 0, 0, 0, 0, Entry.utc_offset_minutes)
# In the order of DiaryEntry's fields. PostgreSQL derives the id's text and the local date, which
# is several times faster than doing so in Python for each row.
_ENTRY_COLUMNS = (
    cast(Entry.id, Text),
    Entry.text,
    cast(func.timezone("UTC", Entry.occurred_at).op("+")(_UTC_OFFSET), Date),
    *Entry.__table__.c["feeling", "dimension", "life_area", "kind", "is_crisis"],
)


def load_entries(
    session: Session, submission: Submission, *conditions: ColumnElement[bool]
) -> list[DiaryEntry]:
    """Return the diary's live entries that meet `conditions`, oldest first."""
    rows = session.connection().execute(
        select(*_ENTRY_COLUMNS)
        .where(Entry.user_id == submission.user_id, ~Entry.deleted, *conditions)
        .where(Entry.relationship_id == submission.message.relationship_id)
        .order_by(Entry.occurred_at, Entry.id)
    )
    return list(starmap(DiaryEntry, rows.all()))


def load_responses(
    session: Session, user_id: UUID, condition: ColumnElement[bool]
) -> list[FriendResponse]:
    rows = session.scalars(
        select(CircleResponse)
        .where(CircleResponse.user_id == user_id, ~CircleResponse.deleted, condition)
        .order_by(CircleResponse.created_at)
    )
    return [
        FriendResponse(str(row.id), row.nickname, row.read, row.stands_out, row.want_you_to_know)
        for row in rows
        if row.read
    ]


def load_turns(session: Session, submission: Submission) -> list[Turn]:
    messages = session.scalars(
        select(Message)
        .where(Message.user_id == submission.user_id, Message.session_id == submission.session_id)
        .order_by(Message.created_at)
    ).all()
    texts_by_id = {message.id: message.text for message in messages}
    return [
        Turn(texts_by_id[message.reply_to_message_id], message.companion_metadata or {})
        for message in messages
        if message.reply_to_message_id
    ]


def load_previous_metadata(session: Session, submission: Submission) -> list[ReplyMetadata]:
    """Return the metadata of every reply in the user's latest other sessions."""
    session_ids = (
        select(ReflectionSession.id)
        .where(ReflectionSession.user_id == submission.user_id, ~ReflectionSession.deleted)
        .where(ReflectionSession.id != submission.session_id)
        .order_by(ReflectionSession.started_at.desc())
        .limit(PREVIOUS_SESSION_COUNT)
    )
    values = session.scalars(
        select(Message.companion_metadata)
        .where(Message.user_id == submission.user_id, Message.session_id.in_(session_ids))
        .order_by(Message.created_at)
    )
    return [metadata for metadata in values if metadata]


def load_request(session: Session, user: User, submission: Submission) -> ReflectionRequest:
    """Build the companion's input, or raise the ApiError that refuses the message."""
    message = submission.message
    diary = check_references(session, submission)
    reflection = check_admission(session, user, submission)
    entries = load_entries(session, submission)
    if not entries:
        raise ApiError(409, "empty_diary", "This diary has no entry to quote.")
    share_id = message.seeded_share_id or (reflection.seeded_share_id if reflection else None)
    return ReflectionRequest(
        name=diary.name,
        role=diary.role,
        entries=entries,
        today=get_today(user.time_zone),
        message=message.text,
        source_entry_id=str(message.entry_id) if message.entry_id else None,
        turns=load_turns(session, submission),
        previous_metadata=load_previous_metadata(session, submission),
        responses=(
            load_responses(session, user.id, CircleResponse.share_id == share_id)
            if share_id
            else ()
        ),
        seed=message.message_id.int,
    )


def are_quotes_current(
    session: Session, submission: Submission, request: ReflectionRequest, reply: Reply
) -> bool:
    """Return False if a source of `reply` was deleted, moved or reworded since `request`."""
    entry_ids = set(reply.cited_entry_ids)
    quoted_texts = {entry.id: entry.text for entry in request.entries if entry.id in entry_ids}
    entries = load_entries(session, submission, Entry.id.in_(list(map(UUID, entry_ids))))
    if {entry.id: entry.text for entry in entries} != quoted_texts:
        return False
    # A reply names friends whom it does not quote, so every response counts as a source.
    response_ids = [UUID(response.id) for response in request.responses]
    responses = load_responses(session, submission.user_id, CircleResponse.id.in_(response_ids))
    return len(responses) == len(response_ids)
