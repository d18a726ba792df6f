"""Classifying a stored entry."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.classifier import Correction, classify_entry, detect_crisis
from tuckleaf.errors import ApiError
from tuckleaf.models import Entry, Relationship
from tuckleaf.schemas.classification import ClassificationResponse
from tuckleaf.services.changes import allocate_change_numbers
from tuckleaf.services.sync.serializers import serialize_runner_up_labels
from tuckleaf.services.users import lock_user

MAX_CORRECTION_COUNT = 100


def load_corrections(session: Session, user_id: UUID) -> list[Correction]:
    """Return the entries whose labels the user set, most recently corrected first."""
    rows = session.execute(
        select(Entry.text, Entry.dimension, Entry.life_area, Entry.kind)
        .where(Entry.user_id == user_id, Entry.labels_corrected_at.is_not(None))
        .order_by(Entry.labels_corrected_at.desc())
        .limit(MAX_CORRECTION_COUNT)
    )
    return [Correction(*row) for row in rows]


def classify_stored_entry(
    session: Session, user_id: UUID, entry_id: UUID
) -> ClassificationResponse:
    """Store labels and the crisis flag, leaving `updated_at` and `userSet` labels unchanged."""
    # Under the lock no push can change the text between reading it and storing its labels.
    lock_user(session, user_id)
    row = session.execute(
        select(Entry, Relationship.role)
        .join(Relationship)
        .where(Entry.user_id == user_id, Entry.id == entry_id, ~Entry.deleted)
    ).one_or_none()
    if row is None:
        raise ApiError(404, "not_found", "No entry has this id.")
    entry, role = row

    if entry.class_status != "userSet":
        labels = classify_entry(entry.text, role, load_corrections(session, user_id))
        entry.dimension = labels.dimension
        entry.life_area = labels.life_area
        entry.kind = labels.kind
        entry.runner_up_dimension = labels.runner_up_labels.dimension
        entry.runner_up_life_area = labels.runner_up_labels.life_area
        entry.runner_up_kind = labels.runner_up_labels.kind
        entry.class_status = "done"
    entry.is_crisis = detect_crisis(entry.text) is not None
    if session.is_modified(entry):
        entry.change_number = next(allocate_change_numbers(session, user_id))

    return ClassificationResponse(
        dimension=entry.dimension,
        life_area=entry.life_area,
        kind=entry.kind,
        runner_up_labels=serialize_runner_up_labels(
            entry.runner_up_dimension, entry.runner_up_life_area, entry.runner_up_kind
        ),
        is_crisis=entry.is_crisis,
    )
