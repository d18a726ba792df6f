"""The queries of a pull. Each is built once and takes the parameters of a `ChangeRange`."""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    bindparam,
    column,
    func,
    select,
    union_all,
)

from tuckleaf.models import Entry, SyncedModel
from tuckleaf.services.sync.serializers import ENTRY_COLUMNS

Models = tuple[type[SyncedModel], ...]


class ChangeRange(NamedTuple):
    """One user's rows of `models` with `start < change_number <= end`."""

    user_id: UUID
    models: Models
    start: int
    end: int

    @property
    def parameters(self) -> dict[str, UUID | int]:
        return {"user_id": self.user_id, "start": self.start, "end": self.end}


def build_condition(model: type[SyncedModel]) -> ColumnElement[bool]:
    return (
        (model.user_id == bindparam("user_id"))
        & (model.change_number > bindparam("start"))
        & (model.change_number <= bindparam("end"))
    )


def build_order(is_descending: bool) -> ColumnElement[int]:
    change_number = column("change_number", Integer)
    return change_number.desc() if is_descending else change_number.asc()


@cache
def build_rows_query(model: type[SyncedModel], is_descending: bool) -> Executable:
    columns = ENTRY_COLUMNS if model is Entry else model.__table__.c
    return select(*columns).where(build_condition(model)).order_by(build_order(is_descending))


@cache
def build_boundary_query(models: Models, is_descending: bool) -> Executable:
    """Select the change number that follows the first `capacity` rows, a further parameter."""
    order, capacity = build_order(is_descending), bindparam("capacity", type_=Integer)
    selects = [
        select(model.change_number)
        .where(build_condition(model))
        .order_by(order)
        .limit(capacity + 1)
        for model in models
    ]
    return select(union_all(*selects).subquery()).order_by(order).offset(capacity).limit(1)


@cache
def build_count_query(models: Models) -> Executable:
    """Select one row count for each of `models`."""
    return select(
        *(select(func.count()).where(build_condition(model)).scalar_subquery() for model in models)
    )
