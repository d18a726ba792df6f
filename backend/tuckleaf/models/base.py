"""The declarative base, the encrypted column type and the columns that tables share."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import from_json, to_json
from sqlalchemy import (
    BigInteger,
    DateTime,
    Dialect,
    ForeignKey,
    Index,
    LargeBinary,
    MetaData,
    Text,
    TypeDecorator,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from tuckleaf.encryption import keyring


class Encrypted(TypeDecorator[Any]):
    """A string or any other JSON value, encrypted at rest. None is stored as NULL.

    Assign a new value to change it: in-place mutation is not detected.
    """

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:  # noqa: ARG002
        return None if value is None else keyring.encrypt(to_json(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:  # noqa: ARG002
        return None if value is None else from_json(keyring.decrypt(value))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


class UserOwnedModel(Base):
    """A row that is purged with its user."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-2)


class SyncedModel(UserOwnedModel):
    """A row that phones pull. Every write sets a new `change_number`; see `services.changes`."""

    __abstract__ = True

    change_number: Mapped[int] = mapped_column(BigInteger, sort_order=-1)
    deleted: Mapped[bool] = mapped_column(default=False, sort_order=-1)


def create_change_index() -> Index:
    """Create the index that a pull scans; every synced table declares one."""
    return Index(None, "user_id", "change_number")
