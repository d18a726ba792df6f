"""The conflict rules, as functions from a stored row and a pushed row to the row to store."""

import hashlib
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_json

from tuckleaf.classifier import detect_crisis
from tuckleaf.clock import get_current_time
from tuckleaf.schemas.push import PushedEntry, PushedRelationship
from tuckleaf.services.sync.bulk import RowValues
from tuckleaf.services.sync.deletion import ENTRY_TOMBSTONE, NO_LABELS, NO_RUNNER_UP_LABELS

MAX_VERSION_DIGEST_COUNT = 20
ONE_MINUTE = timedelta(minutes=1)
ONE_MILLISECOND = timedelta(milliseconds=1)
EMPTY_ENTRY: RowValues = {**ENTRY_TOMBSTONE, "deleted": False, "class_status": "pending"}


def merge_relationship(stored: RowValues | None, pushed: PushedRelationship) -> RowValues:
    """A deletion is final and beats an edit; between edits the later `updatedAt` wins."""
    if stored is None:
        return pushed.model_dump()
    if stored["deleted"] or not (pushed.deleted or pushed.updated_at > stored["updated_at"]):
        return stored
    return {**pushed.model_dump(), "created_at": stored["created_at"]}


def compute_version_digest(pushed: PushedEntry) -> str:
    """Identify what the user wrote, ignoring automatic labels, which change without an edit."""
    is_user_set = pushed.class_status == "userSet"
    labels = (pushed.dimension, pushed.life_area, pushed.kind) if is_user_set else None
    content = (pushed.relationship_id, pushed.text, pushed.occurred_at, pushed.feeling, labels)
    version = to_json((pushed.updated_at, content, pushed.conflict_texts or []))
    return hashlib.blake2b(version, digest_size=8).hexdigest()


def is_repeated_push(stored: RowValues, pushed: PushedEntry) -> bool:
    digests = stored["version_digests"] or ()
    return not pushed.deleted and compute_version_digest(pushed) in digests


def is_outdated(stored: RowValues, pushed: PushedEntry) -> bool:
    """Whether `stored` holds another device's change that the sender of `pushed` lacks."""
    if stored["deleted"]:
        return not pushed.deleted
    return bool(
        stored["updated_at"] != pushed.updated_at
        or stored["conflict_texts"]
        or stored["version_digests"][-1] != compute_version_digest(pushed)
    )


def build_version(pushed: PushedEntry, sign_in_id: UUID) -> RowValues:
    """Return the columns that the winning version sets."""
    return {
        "id": pushed.id,
        "relationship_id": pushed.relationship_id,
        "text": pushed.text,
        "occurred_at": pushed.occurred_at,
        "utc_offset_minutes": (pushed.occurred_at.utcoffset() or timedelta()) // ONE_MINUTE,
        "feeling": pushed.feeling,
        "updated_at": pushed.updated_at,
        "writer_sign_in_id": sign_in_id,
    }


def is_successor(stored: RowValues, pushed: PushedEntry, sign_in_id: UUID) -> bool:
    """Whether `pushed` was written with knowledge of `stored`, so that they do not conflict."""
    if pushed.base_updated_at == stored["updated_at"]:
        return True
    # After a lost response, a phone edits its own version but still names the one before it.
    return bool(
        sign_in_id == stored["writer_sign_in_id"] and pushed.updated_at > stored["updated_at"]
    )


def merge_conflict_texts(stored: RowValues, pushed: PushedEntry) -> list[str]:
    """Merge three ways, so that a phone removes only texts that it has seen."""
    stored_texts: list[str] = stored["conflict_texts"] or []
    if pushed.conflict_texts is None:
        return stored_texts
    base_texts = pushed.base_conflict_texts
    if base_texts is None:
        is_edit_of_stored = stored["updated_at"] == pushed.base_updated_at != pushed.updated_at
        base_texts = stored_texts if is_edit_of_stored else []
    kept = [
        text for text in stored_texts if text in pushed.conflict_texts or text not in base_texts
    ]
    return kept + [text for text in pushed.conflict_texts if text not in base_texts]


def merge_labels(stored: RowValues, pushed: PushedEntry, has_pushed_won: bool) -> RowValues:
    """Return the label columns to change. `userSet` labels beat automatic ones."""
    labels = {"dimension": pushed.dimension, "life_area": pushed.life_area, "kind": pushed.kind}
    is_stored_user_set = stored["class_status"] == "userSet"
    if pushed.class_status == "userSet":
        if is_stored_user_set and (not has_pushed_won or labels.items() <= stored.items()):
            return {}
        return {**labels, "class_status": "userSet", "labels_corrected_at": get_current_time()}

    is_same_text = pushed.text == stored["text"]
    if is_stored_user_set or not has_pushed_won:
        return {}
    if is_same_text and stored["class_status"] == "done":
        return {}
    # A phone holds automatic labels that the server lacks after a backup is restored.
    is_text_edit = bool(stored["text"]) and not is_same_text
    # The kind of a classified entry is null if nobody acts in it.
    if pushed.class_status == "done" and pushed.dimension and pushed.life_area and not is_text_edit:
        return {**labels, "class_status": "done"}
    return {**NO_LABELS, "class_status": "failed" if pushed.class_status == "failed" else "pending"}


def reset_derived_columns(stored: RowValues, merged: RowValues) -> RowValues:
    """Return the columns computed from the text, where `merged` has outdated them."""
    is_new_text = merged["text"] != stored["text"]
    changes = dict(NO_RUNNER_UP_LABELS) if is_new_text else {}
    # An unlabelled entry gets its crisis flag when it is classified; a labelled one never is.
    is_labelled = merged["class_status"] in {"done", "userSet"}
    if is_new_text or (is_labelled and stored["class_status"] in {"pending", "failed"}):
        changes["is_crisis"] = is_labelled and detect_crisis(merged["text"]) is not None
    return changes


def merge_entry(stored: RowValues | None, pushed: PushedEntry, sign_in_id: UUID) -> RowValues:
    """Merge a pushed version into an undeleted or new entry."""
    version = build_version(pushed, sign_in_id)
    if stored is None:
        stored = {**version, **EMPTY_ENTRY}
    if pushed.deleted:
        return {**stored, **ENTRY_TOMBSTONE, "updated_at": pushed.updated_at}

    is_new = not stored["text"]
    is_conflict = not (is_new or is_successor(stored, pushed, sign_in_id))
    has_pushed_won = not is_conflict or pushed.updated_at > stored["updated_at"]
    merged = stored | version if has_pushed_won else dict(stored)
    merged |= merge_labels(stored, pushed, has_pushed_won)
    merged |= reset_derived_columns(stored, merged)

    texts = merge_conflict_texts(stored, pushed)
    if is_conflict:
        texts = [*texts, stored["text"], pushed.text]
        if pushed.updated_at == stored["updated_at"] and pushed.text != stored["text"]:
            # Two texts must not share an `updatedAt`, or the loser's next edit would pass for
            # an edit of the winner.
            merged["updated_at"] += ONE_MILLISECOND
    other_texts = [text for text in dict.fromkeys(texts) if text != merged["text"]]
    merged["conflict_texts"] = other_texts or None

    digests = [*(stored["version_digests"] or ()), compute_version_digest(pushed)]
    merged["version_digests"] = digests[-MAX_VERSION_DIGEST_COUNT:]
    return merged
