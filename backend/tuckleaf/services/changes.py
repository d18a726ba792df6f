"""Change numbers: the per-account sequence, in commit order, that sync cursors point into."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from tuckleaf.models import SyncedModel, User
from tuckleaf.services.users import build_authentication_error, lock_user

CHANGE_CHANNEL = "account_changed"


def allocate_change_numbers(session: Session, user_id: UUID, count: int = 1) -> Iterator[int]:
    """Reserve `count` change numbers, one for each row written, and notify the user's devices.

    The update holds the user's row lock until commit, so numbers become visible in order.
    PostgreSQL delivers the notification on commit.
    """
    last_number = session.scalar(
        update(User)
        .where(User.id == user_id)
        .values(change_counter=User.change_counter + count)
        .returning(User.change_counter, func.pg_notify(CHANGE_CHANNEL, str(user_id)))
    )
    if last_number is None:
        raise build_authentication_error(session, user_id)
    return iter(range(last_number - count + 1, last_number + 1))


def notify_devices(session: Session, user_id: UUID) -> None:
    """Tell connected devices to pull, after a change to the user row or to its sign-ins."""
    session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(user_id))))


def update_synced_rows(
    session: Session,
    user_id: UUID,
    model: type[SyncedModel],
    condition: ColumnElement[bool],
    values: dict[str, Any],
) -> list[UUID]:
    """Set `values` and a new change number on the user's undeleted rows that meet `condition`.

    Returns the ids of the updated rows. Instances that are already loaded are not refreshed.
    """
    last_number = lock_user(session, user_id).change_counter
    targets = (
        select(model.id, func.row_number().over().label("ordinal"))
        .where(model.user_id == user_id, ~model.deleted, condition)
        .subquery()
    )
    statement = (
        update(model)
        .where(model.user_id == user_id, model.id == targets.c.id)
        .values(**values, change_number=targets.c.ordinal + last_number)
        .returning(model.id)
    )
    row_ids = list(session.scalars(statement, execution_options={"synchronize_session": False}))
    if row_ids:
        allocate_change_numbers(session, user_id, len(row_ids))
    return row_ids
