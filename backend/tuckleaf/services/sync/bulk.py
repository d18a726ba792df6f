"""Reading and writing many synced rows with one statement and no ORM instances."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Executable,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import QueryableAttribute, Session

from tuckleaf.models import SyncedModel
from tuckleaf.services.changes import allocate_change_numbers

# A row's values by column name, without `user_id` and `change_number`.
RowValues = dict[str, Any]


def match_any(column: QueryableAttribute[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one array parameter, whatever the number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


@cache
def get_value_columns(model: type[SyncedModel]) -> list[ColumnElement[Any]]:
    return [
        column for column in model.__table__.c if column.key not in {"user_id", "change_number"}
    ]


def load_rows(
    session: Session, user_id: UUID, model: type[SyncedModel], row_ids: Iterable[UUID]
) -> dict[UUID, RowValues]:
    statement = select(*get_value_columns(model)).where(
        model.user_id == user_id, match_any(model.id, row_ids)
    )
    return {row["id"]: dict(row) for row in session.execute(statement).mappings()}


@cache
def build_upsert(model: type[SyncedModel]) -> Executable:
    """Build an upsert that takes one array per column, several times faster than VALUES."""
    types = {str(column.key): column.type for column in get_value_columns(model)}
    types["change_number"] = BigInteger()
    arrays = [bindparam(f"{key}_array", type_=ARRAY(types[key], dimensions=1)) for key in types]
    source = func.unnest(*arrays).table_valued(*types).render_derived()
    statement = insert(model).from_select(
        ["user_id", *types], select(bindparam("owner_id", type_=Uuid), source)
    )
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={key: statement.excluded[key] for key in types if key != "id"},
        where=model.user_id == statement.excluded.user_id,
    ).returning(model.id)


def upsert_rows(
    session: Session, user_id: UUID, model: type[SyncedModel], rows: list[RowValues]
) -> set[UUID]:
    """Write `rows` with new change numbers, and return the ids that another user owns."""
    if not rows:
        return set()
    keys = [str(column.key) for column in get_value_columns(model)]
    parameters = {
        "owner_id": user_id,
        "change_number_array": list(allocate_change_numbers(session, user_id, len(rows))),
        **{f"{key}_array": [row[key] for row in rows] for key in keys},
    }
    written_ids = session.connection().execute(build_upsert(model), parameters).scalars().all()
    return {row["id"] for row in rows}.difference(written_ids)
