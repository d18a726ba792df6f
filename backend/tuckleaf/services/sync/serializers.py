"""Conversion of stored rows to the form that the app receives."""

from collections.abc import Mapping
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Text, case, cast, func

from tuckleaf.clock import get_current_time
from tuckleaf.enums import Dimension, Kind, LifeArea
from tuckleaf.models import Entry
from tuckleaf.schemas.rows import Labels, ShareRow

_TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS'


def build_occurred_at_text() -> ColumnElement[str]:
    """Format `occurred_at` at the offset it was written with, omitting a zero fraction."""
    offset = func.make_interval(0, 0, 0, 0, 0, Entry.utc_offset_minutes)
    local_time = func.to_char(func.timezone("UTC", Entry.occurred_at).op("+")(offset), _TIME_FORMAT)
    offset_text = case(
        (Entry.utc_offset_minutes < 0, func.to_char(-offset, "-HH24:MI")),
        else_=func.to_char(offset, "+HH24:MI"),
    )
    return func.concat(func.replace(local_time, ".000", ""), offset_text)


# Entries are nearly all of a pull. PostgreSQL formats their ids and times, because parsing them
# into Python objects and formatting those again takes longer than the rest of the request.
ENTRY_COLUMNS = (
    cast(Entry.id, Text).label("id"),
    cast(Entry.relationship_id, Text).label("relationship_id"),
    build_occurred_at_text().label("occurred_at"),
    func.to_char(func.timezone("UTC", Entry.updated_at), f'{_TIME_FORMAT}"Z"').label("updated_at"),
    *Entry.__table__.c["deleted", "text", "feeling", "is_crisis", "conflict_texts"],
    *Entry.__table__.c["dimension", "life_area", "kind", "class_status"],
    *Entry.__table__.c["runner_up_dimension", "runner_up_life_area", "runner_up_kind"],
)


@cache
def serialize_runner_up_labels(
    dimension: Dimension | None, life_area: LifeArea | None, kind: Kind | None
) -> Labels | None:
    """There are few combinations, so the rows of a page share their instances."""
    if not (dimension or life_area or kind):
        return None
    return Labels(dimension=dimension, life_area=life_area, kind=kind)


def complete_entry_row(row: dict[str, Any]) -> None:
    """Give a row of ENTRY_COLUMNS the remaining fields of an `EntryRow`."""
    row["conflict_texts"] = row["conflict_texts"] or []
    row["runner_up_labels"] = serialize_runner_up_labels(
        row["runner_up_dimension"], row["runner_up_life_area"], row["runner_up_kind"]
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
