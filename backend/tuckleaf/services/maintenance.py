"""Operations on the whole database, run by `tuckleaf.commands`."""

from uuid import UUID, uuid4

from sqlalchemy import LargeBinary, Table, bindparam, delete, func, or_, select, true, update
from sqlalchemy.orm import Session

from tuckleaf.database import SessionFactory
from tuckleaf.encryption import HEADER_LENGTH, keyring
from tuckleaf.models import Base, EmailCode, Encrypted, Share, SignIn, SyncEpoch
from tuckleaf.services.changes import update_synced_rows

ROTATION_BATCH_SIZE = 500


def reset_epoch(session: Session) -> None:
    """Make every phone push all its rows, and revoke the tokens, codes and links of a backup."""
    session.execute(update(SyncEpoch).values(id=uuid4()))
    session.execute(delete(SignIn))
    session.execute(delete(EmailCode))
    is_active = Share.status == "active"
    for user_id in session.scalars(select(Share.user_id).where(is_active).distinct()).all():
        update_synced_rows(session, user_id, Share, is_active, {"status": "revoked"})


def reencrypt_batch(session: Session, table: Table, after_id: UUID | None) -> list[UUID]:
    """Re-encrypt the next rows of `table` that use an old key, and return their ids."""
    columns = [column for column in table.c if isinstance(column.type, Encrypted)]
    headers = [func.substr(column, 1, HEADER_LENGTH, type_=LargeBinary) for column in columns]
    rows = session.execute(
        select(table.c.id, *columns)
        .where(table.c.id > after_id if after_id else true())
        .where(or_(*(header != keyring.current_header for header in headers)))
        .order_by(table.c.id)
        .limit(ROTATION_BATCH_SIZE)
        .with_for_update(key_share=True)
    ).all()
    if rows:
        keys = ["row_id", *(column.key for column in columns)]
        session.execute(
            update(table).where(table.c.id == bindparam("row_id")),
            [dict(zip(keys, row, strict=True)) for row in rows],
        )
    return [row.id for row in rows]


def rotate_keys(database: SessionFactory) -> int:
    """Re-encrypt every value under the newest key, and return the number of rows rewritten.

    Each batch commits on its own, so the API keeps running and an interrupted run can be repeated.
    """
    row_count = 0
    for table in Base.metadata.sorted_tables:
        if not any(isinstance(column.type, Encrypted) for column in table.c):
            continue
        last_id = None
        while True:
            with database.begin() as session:
                row_ids = reencrypt_batch(session, table, last_id)
            if not row_ids:
                break
            row_count += len(row_ids)
            last_id = row_ids[-1]
    return row_count
