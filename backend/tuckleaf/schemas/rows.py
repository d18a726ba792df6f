"""The six synced collections as the app receives them. A deleted row has empty content."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from tuckleaf.enums import (
    CircleRead,
    ClassStatus,
    CrisisKind,
    Dimension,
    Kind,
    LifeArea,
    MessageRole,
    Role,
    ShareStatus,
    ShareType,
)
from tuckleaf.schemas.common import ApiModel, FormattedTime, FormattedUuid, UtcTime


class Labels(ApiModel):
    dimension: Dimension | None
    life_area: LifeArea | None
    kind: Kind | None


class SyncedRow(ApiModel):
    id: UUID
    deleted: bool


class RelationshipRow(SyncedRow):
    name: str
    role: Role
    archived: bool
    created_at: UtcTime
    updated_at: UtcTime


# A pull holds up to 1,000, and pydantic builds a TypedDict four times faster than a model.
@with_config(ApiModel.model_config)
class EntryRow(TypedDict):
    dimension: Dimension | None
    life_area: LifeArea | None
    kind: Kind | None
    id: FormattedUuid
    deleted: bool
    relationship_id: FormattedUuid
    text: str
    occurred_at: Annotated[
        FormattedTime, Field(description="With the UTC offset at which it was written.")
    ]
    feeling: int | None
    class_status: ClassStatus
    runner_up_labels: Labels | None
    is_crisis: bool
    conflict_texts: list[str]
    updated_at: FormattedTime


class SessionRow(SyncedRow):
    relationship_id: UUID
    started_at: UtcTime
    seeded_share_id: UUID | None


class Segment(ApiModel):
    """Part of a message. The quote of a deleted entry has empty `text`."""

    type: Literal["text", "quote", "response"]
    text: str
    entry_id: UUID | None = Field(None, description="The entry that a `quote` is from.")
    display: Literal["card", "inline"] | None = Field(None, description="How to draw a `quote`.")
    response_id: UUID | None = Field(None, description="The friend's response that is quoted.")


class MessageRow(SyncedRow):
    session_id: UUID
    role: MessageRole
    text: str
    segments: list[Segment]
    cited_entry_ids: list[UUID]
    is_crisis: bool
    crisis_kind: CrisisKind | None
    reply_to_message_id: UUID | None
    created_at: UtcTime


class ShareRow(SyncedRow):
    relationship_id: UUID
    type: ShareType
    url: str | None
    entry_ids: list[UUID]
    snapshot: dict[str, Any] | None
    question: str | None
    include_name: bool
    status: ShareStatus
    expires_at: UtcTime
    created_at: UtcTime


class CircleResponseRow(SyncedRow):
    share_id: UUID
    nickname: str
    read: CircleRead | None
    stands_out: str
    want_you_to_know: str
    created_at: UtcTime
