"""Conversion of stored rows to the form that the app receives."""

from collections.abc import Mapping
from typing import Any

from tuckleaf.clock import get_current_time
from tuckleaf.enums import Dimension, Kind, LifeArea
from tuckleaf.models.diary import apply_utc_offset
from tuckleaf.schemas.rows import EntryRow, Labels, ShareRow


def serialize_runner_up_labels(
    dimension: Dimension | None, life_area: LifeArea | None, kind: Kind | None
) -> Labels | None:
    if not (dimension or life_area or kind):
        return None
    return Labels(dimension=dimension, life_area=life_area, kind=kind)


def serialize_entry(row: Mapping[str, Any]) -> EntryRow:
    return EntryRow.model_validate(
        {
            **row,
            "occurred_at": apply_utc_offset(row["occurred_at"], row["utc_offset_minutes"]),
            "conflict_texts": row["conflict_texts"] or [],
            "runner_up_labels": serialize_runner_up_labels(
                row["runner_up_dimension"], row["runner_up_life_area"], row["runner_up_kind"]
            ),
        }
    )


def serialize_share(row: Mapping[str, Any], public_base_url: str) -> ShareRow:
    """Add the link, and report an expiry that no background job has recorded yet."""
    has_expired = row["status"] == "active" and row["expires_at"] <= get_current_time()
    return ShareRow.model_validate(
        {
            **row,
            "url": f"{public_base_url}/s/{row['token']}" if row["token"] else None,
            "status": "expired" if has_expired else row["status"],
        }
    )
