"""Direct database access: inserts of server-owned rows, and a dump of every table."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text, update

from tuckleaf.clock import get_current_time
from tuckleaf.models import Base, CircleResponse, Message, ReflectionSession, Share, User
from tuckleaf.services.changes import allocate_change_numbers


def insert_record(database, device, model, **values):
    with database.begin() as session:
        change_number = next(allocate_change_numbers(session, device.user_id))
        record = model(user_id=device.user_id, change_number=change_number, **values)
        session.add(record)
    return record


def insert_reply(database, device, entry):
    """Insert a reflection session, and return its one message, which quotes `entry`."""
    reflection = insert_record(
        database, device, ReflectionSession, relationship_id=UUID(entry["relationshipId"])
    )
    segments = [
        {"type": "text", "text": "You wrote: "},
        {"type": "quote", "text": entry["text"], "entryId": entry["id"], "display": "card"},
        {"type": "text", "text": " What stayed with you?"},
    ]
    return insert_record(
        database,
        device,
        Message,
        session_id=reflection.id,
        role="companion",
        text="".join(segment["text"] for segment in segments),
        segments=segments,
        cited_entry_ids=[UUID(entry["id"])],
    )


def insert_share(database, device, entry, **values):
    token = secrets.token_urlsafe(24)
    defaults = {
        "relationship_id": UUID(entry["relationshipId"]),
        "type": "circle",
        "entry_ids": [UUID(entry["id"])],
        "token": token,
        "token_hash": hashlib.sha256(token.encode()).digest(),
        "snapshot": {"entries": [{"text": entry["text"]}]},
        "question": "Am I overreacting?",
        "expires_at": get_current_time() + timedelta(days=14),
    }
    return insert_record(database, device, Share, **defaults | values)


def insert_response(database, device, share, **values):
    defaults = {
        "nickname": "Priya",
        "read": "concerning",
        "stands_out": "It keeps happening",
        "want_you_to_know": "You can call me any time",
    }
    return insert_record(database, device, CircleResponse, share_id=share.id, **defaults | values)


def update_user(database, device, **values):
    with database.begin() as session:
        session.execute(update(User).where(User.id == device.user_id).values(**values))


def dump_database(database):
    """Return every stored value as text, with binary columns decoded as UTF-8."""
    with database.begin() as session:
        values = [
            value
            for table in Base.metadata.sorted_tables
            for row in session.execute(text(f"SELECT * FROM {table.name}"))
            for value in row
        ]
    return "\n".join(
        value.decode(errors="replace") if isinstance(value, bytes) else str(value)
        for value in values
    )
