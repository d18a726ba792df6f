"""Relationships and their entries."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, column
from sqlalchemy.orm import Mapped, mapped_column

from tuckleaf.enums import ClassStatus, Dimension, Kind, LifeArea, Role
from tuckleaf.models.base import Encrypted, SyncedModel, create_change_index


class Relationship(SyncedModel):
    __tablename__ = "relationships"
    __table_args__ = (create_change_index(),)

    name: Mapped[str] = mapped_column(Encrypted)
    role: Mapped[Role] = mapped_column(Text)
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Entry(SyncedModel):
    __tablename__ = "entries"
    __table_args__ = (
        create_change_index(),
        Index(None, "relationship_id"),
        Index(
            None,
            "user_id",
            "labels_corrected_at",
            postgresql_where=column("labels_corrected_at").is_not(None),
        ),
    )

    relationship_id: Mapped[UUID] = mapped_column(
        ForeignKey("relationships.id", ondelete="CASCADE")
    )
    text: Mapped[str] = mapped_column(Encrypted)
    occurred_at: Mapped[datetime]
    # The entry's day is the date of `occurred_at` at this offset, as the writer's clock showed it.
    utc_offset_minutes: Mapped[int] = mapped_column(SmallInteger)
    feeling: Mapped[int | None] = mapped_column(SmallInteger)
    dimension: Mapped[Dimension | None] = mapped_column(Text)
    life_area: Mapped[LifeArea | None] = mapped_column(Text)
    kind: Mapped[Kind | None] = mapped_column(Text)
    class_status: Mapped[ClassStatus] = mapped_column(Text)
    runner_up_dimension: Mapped[Dimension | None] = mapped_column(Text)
    runner_up_life_area: Mapped[LifeArea | None] = mapped_column(Text)
    runner_up_kind: Mapped[Kind | None] = mapped_column(Text)
    labels_corrected_at: Mapped[datetime | None]
    is_crisis: Mapped[bool] = mapped_column(default=False)
    conflict_texts: Mapped[list[str] | None] = mapped_column(Encrypted)
    updated_at: Mapped[datetime]
    # Not a foreign key: the version outlives the sign-in that wrote it.
    writer_sign_in_id: Mapped[UUID | None]
    # Digests of the latest pushed versions, by which a repeated push is recognised. They are
    # encrypted because a digest would confirm a guess at the text.
    version_digests: Mapped[list[str] | None] = mapped_column(Encrypted)
