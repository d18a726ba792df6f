"""Builds the snapshot that both the preview and the created share hold."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta, timezone
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_today
from tuckleaf.companion.pattern_counts import WINDOW_DAYS, count_patterns
from tuckleaf.companion.types import DiaryEntry
from tuckleaf.config import Settings
from tuckleaf.errors import ApiError
from tuckleaf.models import Entry, Relationship, User
from tuckleaf.schemas.shares import (
    SharePreview,
    SharePreviewRequest,
    Snapshot,
    SnapshotEntry,
    SnapshotPattern,
)
from tuckleaf.services.shares.redaction import Redactor


def get_local_date(entry: Entry) -> date:
    return entry.occurred_at.astimezone(
        timezone(timedelta(minutes=entry.utc_offset_minutes))
    ).date()


def load_selected_entries(
    session: Session, user_id: UUID, request: SharePreviewRequest
) -> list[Entry]:
    """Return the entries of `request.entry_ids`, oldest first, or raise a 404 if any is missing."""
    entries = session.scalars(
        select(Entry).where(
            Entry.user_id == user_id,
            Entry.relationship_id == request.relationship_id,
            Entry.id.in_(request.entry_ids),
            ~Entry.deleted,
        )
    ).all()
    if len(entries) != len(set(request.entry_ids)):
        raise ApiError(404, "not_found", "entryIds: an entry is not in this relationship.")
    return sorted(entries, key=lambda entry: (get_local_date(entry), entry.occurred_at, entry.id))


def list_patterns(entries: Sequence[Entry], today: date) -> list[SnapshotPattern]:
    """Count `entries` by dimension and kind, in all and in each window. Most frequent first."""
    diary_entries = [
        DiaryEntry("", "", get_local_date(entry), dimension=entry.dimension, kind=entry.kind)
        for entry in entries
    ]
    window_counts = [count_patterns(diary_entries, today, days) for days in WINDOW_DAYS]
    total_counts = Counter(
        (entry.dimension, entry.kind) for entry in entries if entry.dimension and entry.kind
    )
    return [
        SnapshotPattern(
            dimension=dimension,
            kind=kind,
            count=count,
            window_counts=[counts[dimension, kind] for counts in window_counts],
        )
        for (dimension, kind), count in total_counts.most_common()
    ]


def compute_digest(settings: Settings, user_id: UUID, snapshot: Snapshot) -> str:
    """The digest is keyed, so a client can only obtain it from a preview."""
    message = f"share-preview:{user_id}:{snapshot.model_dump_json()}"
    return settings.compute_hmac(message).hex()


def build_preview(
    session: Session, settings: Settings, user_id: UUID, request: SharePreviewRequest
) -> SharePreview:
    owned_diary = session.execute(
        select(Relationship, User.time_zone)
        .join(User, User.id == Relationship.user_id)
        .where(User.id == user_id, Relationship.id == request.relationship_id)
        .where(~Relationship.deleted)
    ).one_or_none()
    if owned_diary is None:
        raise ApiError(404, "not_found", "relationshipId: no such relationship.")
    relationship, time_zone = owned_diary
    entries = load_selected_entries(session, user_id, request)
    today = get_today(time_zone)

    hidden_name = None if request.include_name else relationship.name
    redactor = Redactor(hidden_name, relationship.role, request.hidden_words)
    snapshot = Snapshot(
        type=request.type,
        name=redactor.redact_text(relationship.name) if request.include_name else None,
        question=redactor.redact_text((request.question or "").strip()) or None,
        entries=[
            SnapshotEntry(
                text=redactor.redact_text(entry.text),
                date=get_local_date(entry) if request.include_dates else None,
                dimension=entry.dimension,
                life_area=entry.life_area,
                kind=entry.kind,
            )
            for entry in entries
        ],
        window_days=list(WINDOW_DAYS),
        patterns=list_patterns(entries, today) if request.type == "therapist" else [],
    )
    return SharePreview(
        snapshot=snapshot,
        preview_digest=compute_digest(settings, user_id, snapshot),
        hidden_name_count=redactor.hidden_name_count,
    )
