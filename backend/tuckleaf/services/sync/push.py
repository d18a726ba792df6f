"""Applying a push: relationships, then entries, then the deletions that follow from them.

A phone ignores a pulled row while it has an unsent edit of it. So when a push changes nothing
and the stored row differs from the pushed one, the row still gets a new change number, and the
phone pulls it again.
"""

from operator import itemgetter
from uuid import UUID

from sqlalchemy.orm import Session

from tuckleaf.models import Entry, Relationship
from tuckleaf.schemas.push import (
    PushedEntry,
    PushedRelationship,
    PushRequest,
    RejectedRow,
    RejectionCode,
)
from tuckleaf.services.sign_ins import Identity
from tuckleaf.services.sync.bulk import RowValues, load_rows, upsert_rows
from tuckleaf.services.sync.deletion import blank_quotes, delete_diaries
from tuckleaf.services.sync.merge import (
    is_outdated,
    is_repeated_push,
    merge_entry,
    merge_relationship,
)
from tuckleaf.services.users import lock_user

REJECTION_DETAILS: dict[RejectionCode, str] = {
    "not_found": "This account has no row with this id, and the id is not available.",
    "relationship_not_found": "This account has no relationship with this relationshipId.",
    "relationship_deleted": "The relationship with this relationshipId was deleted.",
}

Rejections = dict[UUID, RejectionCode]


def write_relationships(
    session: Session, user_id: UUID, pushed_rows: list[PushedRelationship]
) -> Rejections:
    if not pushed_rows:
        return {}
    current = load_rows(session, user_id, Relationship, (row.id for row in pushed_rows))
    changed: dict[UUID, RowValues] = {}
    for pushed in pushed_rows:
        merged = merge_relationship(current.get(pushed.id), pushed)
        if merged != current.get(pushed.id) or merged != pushed.model_dump():
            current[pushed.id] = changed[pushed.id] = merged
    foreign_ids = upsert_rows(session, user_id, Relationship, list(changed.values()))
    return dict.fromkeys(foreign_ids, "not_found")


def find_rejection(
    stored: RowValues | None, pushed: PushedEntry, relationship: RowValues | None
) -> RejectionCode | None:
    if relationship is None:
        # Deleting a stored entry does not depend on where the phone believes it is.
        return None if stored and pushed.deleted else "relationship_not_found"
    return "relationship_deleted" if relationship["deleted"] and not pushed.deleted else None


def write_entries(
    session: Session, identity: Identity, pushed_rows: list[PushedEntry]
) -> Rejections:
    if not pushed_rows:
        return {}
    user_id = identity.user_id
    relationship_ids = {row.relationship_id for row in pushed_rows}
    relationships = load_rows(session, user_id, Relationship, relationship_ids)
    current = load_rows(session, user_id, Entry, (row.id for row in pushed_rows))
    changed: dict[UUID, RowValues] = {}
    rejections: Rejections = {}
    for pushed in pushed_rows:
        stored = current.get(pushed.id)
        if stored and (stored["deleted"] or is_repeated_push(stored, pushed)):
            if is_outdated(stored, pushed):
                changed[pushed.id] = stored
            continue
        if code := find_rejection(stored, pushed, relationships.get(pushed.relationship_id)):
            rejections[pushed.id] = code
            continue
        current[pushed.id] = changed[pushed.id] = merge_entry(stored, pushed, identity.sign_in_id)

    # A first pull goes by descending change number, so the latest entries get the highest.
    rows = sorted(changed.values(), key=itemgetter("occurred_at"))
    foreign_ids = upsert_rows(session, user_id, Entry, rows)
    blank_quotes(session, user_id, [row["id"] for row in rows if row["deleted"]])
    return rejections | dict.fromkeys(foreign_ids, "not_found")


def apply_push(session: Session, identity: Identity, request: PushRequest) -> list[RejectedRow]:
    """Store `request` and return the rows that were refused."""
    lock_user(session, identity.user_id)
    rejections = write_relationships(session, identity.user_id, request.relationships)
    rejections |= write_entries(session, identity, request.entries)
    # Last, so that an entry which this push moves out of a deleted diary survives.
    deleted_ids = [row.id for row in request.relationships if row.deleted]
    delete_diaries(session, identity.user_id, deleted_ids)
    return [
        RejectedRow(id=row_id, code=code, detail=REJECTION_DETAILS[code])
        for row_id, code in rejections.items()
    ]
