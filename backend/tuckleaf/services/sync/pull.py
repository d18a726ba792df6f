"""Reading one page of changes.

Every query is bounded by the change counter that is read first. Rows only ever move above that
bound, so a page is consistent without a lock or a snapshot.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.models import (
    CircleResponse,
    Entry,
    Message,
    ReflectionSession,
    Relationship,
    Share,
    SyncedModel,
    SyncEpoch,
)
from tuckleaf.schemas.pull import PullResponse
from tuckleaf.services.accounts import build_account
from tuckleaf.services.sync.change_ranges import (
    ChangeRange,
    build_boundary_query,
    build_count_query,
    build_rows_query,
)
from tuckleaf.services.sync.cursor import resolve_cursor
from tuckleaf.services.sync.serializers import complete_entry_row, serialize_share
from tuckleaf.services.users import get_user

PAGE_SIZE = 1000
CHILD_MODELS = (Entry, ReflectionSession, Message, Share, CircleResponse)
ALL_MODELS = (Relationship, *CHILD_MODELS)


class Page:
    """Collects rows from successive change ranges until it is full."""

    def __init__(self, session: Session) -> None:
        self.connection = session.connection()
        self.rows: dict[type[SyncedModel], list[dict[str, Any]]] = {
            model: [] for model in ALL_MODELS
        }
        self.capacity = PAGE_SIZE
        self.remaining_count = 0

    def add_range(self, changes: ChangeRange, *, is_descending: bool) -> int:
        """Add the rows that fit, and return the change number that divides them from the rest."""
        if changes.start >= changes.end:
            return changes.start
        first_excluded = self._find_first_excluded(changes, is_descending)
        if first_excluded is None:
            self._load_rows(changes, is_descending)
            return changes.start if is_descending else changes.end

        boundary = first_excluded if is_descending else first_excluded - 1
        lower, upper = changes._replace(end=boundary), changes._replace(start=boundary)
        included, excluded = (upper, lower) if is_descending else (lower, upper)
        self._load_rows(included, is_descending)
        self.remaining_count += self._count_rows(excluded)
        return boundary

    def _find_first_excluded(self, changes: ChangeRange, is_descending: bool) -> int | None:
        """Return the change number of the first row that does not fit, or None if all fit."""
        if changes.end - changes.start <= self.capacity:
            return None
        query = build_boundary_query(changes.models, is_descending)
        parameters = {**changes.parameters, "capacity": self.capacity}
        change_number: int | None = self.connection.scalar(query, parameters)
        return change_number

    def _load_rows(self, changes: ChangeRange, is_descending: bool) -> None:
        for model in changes.models:
            query = build_rows_query(model, is_descending)
            result = self.connection.execute(query, changes.parameters)
            keys = list(result.keys())
            rows = [dict(zip(keys, row, strict=True)) for row in result.all()]
            self.rows[model] += rows
            self.capacity -= len(rows)

    def _count_rows(self, changes: ChangeRange) -> int:
        query = build_count_query(changes.models)
        return sum(self.connection.execute(query, changes.parameters).one())


def read_page(session: Session, user_id: UUID, since: str, public_base_url: str) -> PullResponse:
    user = get_user(session, user_id)
    epoch = session.scalars(select(SyncEpoch.id)).one().hex
    cursor = resolve_cursor(since, epoch, user.change_counter)

    page = Page(session)
    relationships = ChangeRange(user_id, (Relationship,), 0, cursor.relationship_backfill)
    older_rows = ChangeRange(user_id, CHILD_MODELS, 0, cursor.row_backfill)
    newer_rows = ChangeRange(user_id, ALL_MODELS, cursor.high_water_mark, user.change_counter)
    next_cursor = cursor._replace(
        relationship_backfill=page.add_range(relationships, is_descending=True),
        row_backfill=page.add_range(older_rows, is_descending=True),
        high_water_mark=page.add_range(newer_rows, is_descending=False),
    )

    for row in page.rows[Entry]:
        complete_entry_row(row)
    return PullResponse.model_validate(
        {
            "cursor": next_cursor.encode(),
            "epoch": epoch,
            "has_more": next_cursor != (epoch, user.change_counter, 0, 0),
            "remaining_count": page.remaining_count,
            "user": build_account(user),
            "relationships": page.rows[Relationship],
            "entries": page.rows[Entry],
            "sessions": page.rows[ReflectionSession],
            "messages": page.rows[Message],
            "shares": [serialize_share(row, public_base_url) for row in page.rows[Share]],
            "responses": page.rows[CircleResponse],
        }
    )
