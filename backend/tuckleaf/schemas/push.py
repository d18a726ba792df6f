"""Bodies of `POST /sync/push`."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from tuckleaf.enums import ClassStatus, Dimension, Kind, LifeArea, Role
from tuckleaf.schemas.common import (
    ApiModel,
    NonBlankText,
    RequestTime,
    StorableText,
    check_not_blank,
)

MAX_PUSH_ROW_COUNT = 500
MAX_ENTRY_LENGTH = 2000

ConflictTexts = Annotated[
    list[Annotated[NonBlankText, Field(max_length=MAX_ENTRY_LENGTH)]], Field(max_length=100)
]
RejectionCode = Literal["not_found", "relationship_not_found", "relationship_deleted"]


class PushedRow(ApiModel):
    id: UUID
    deleted: bool = False
    updated_at: RequestTime

    @field_validator("name", "text", check_fields=False)
    @classmethod
    def check_content(cls, content: str, info: ValidationInfo) -> str:
        """A tombstone's content is dropped; any other row must have some."""
        return "" if info.data.get("deleted") else check_not_blank(content)


class PushedRelationship(PushedRow):
    name: Annotated[StorableText, Field(max_length=40, description="Blank only when deleted.")]
    role: Role
    archived: bool = False
    created_at: RequestTime


class PushedEntry(PushedRow):
    relationship_id: UUID = Field(description="A different value moves the entry.")
    text: Annotated[
        StorableText, Field(max_length=MAX_ENTRY_LENGTH, description="Blank only when deleted.")
    ]
    occurred_at: RequestTime = Field(description="With the UTC offset at which it was written.")
    feeling: Annotated[int, Field(ge=1, le=5, strict=True)] | None = None
    dimension: Dimension | None = None
    life_area: LifeArea | None = None
    kind: Kind | None = None
    class_status: ClassStatus = "pending"
    base_updated_at: RequestTime | None = Field(
        None, description="`updatedAt` of the version that the edit started from; null if new."
    )
    conflict_texts: ConflictTexts | None = Field(
        None, description="Omit to keep the stored ones. `[]` resolves the conflict."
    )
    base_conflict_texts: ConflictTexts | None = Field(
        None,
        description="The `conflictTexts` that the edit started from. When given, only these can "
        "be removed, so a text that arrived meanwhile survives.",
    )


class PushRequest(ApiModel):
    """At most 500 rows in all."""

    relationships: list[PushedRelationship] = Field(
        default_factory=list, max_length=MAX_PUSH_ROW_COUNT
    )
    entries: list[PushedEntry] = Field(default_factory=list, max_length=MAX_PUSH_ROW_COUNT)

    @model_validator(mode="after")
    def check_row_count(self) -> Self:
        if len(self.relationships) + len(self.entries) > MAX_PUSH_ROW_COUNT:
            raise PydanticCustomError("too_many_rows", "A push holds at most 500 rows")
        return self


class RejectedRow(ApiModel):
    id: UUID
    code: RejectionCode
    detail: str


class PushResponse(ApiModel):
    rejected: list[RejectedRow]
