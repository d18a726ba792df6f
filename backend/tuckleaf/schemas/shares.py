"""Share requests, the snapshot format and the friend's form."""

import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from tuckleaf.enums import CircleRead, Dimension, Kind, ShareType
from tuckleaf.schemas.common import ApiModel, NonBlankText, StorableText
from tuckleaf.schemas.rows import Labels

MAX_ENTRY_COUNT = 200
MAX_QUESTION_LENGTH = 500
MAX_HIDDEN_WORD_COUNT = 200
MAX_HIDDEN_WORD_LENGTH = 2000
DEFAULT_EXPIRY_DAYS = 14
MAX_EXPIRY_DAYS = 30
MAX_NICKNAME_LENGTH = 30
MAX_ANSWER_LENGTH = 1000

Question = Annotated[StorableText, StringConstraints(max_length=MAX_QUESTION_LENGTH)]
HiddenWord = Annotated[NonBlankText, StringConstraints(max_length=MAX_HIDDEN_WORD_LENGTH)]


class SharePreviewRequest(ApiModel):
    type: ShareType
    relationship_id: UUID
    entry_ids: list[UUID] = Field(min_length=1, max_length=MAX_ENTRY_COUNT)
    question: Question | None = None
    include_name: bool = False
    include_dates: bool = False
    hidden_words: list[HiddenWord] = Field([], max_length=MAX_HIDDEN_WORD_COUNT)
    expires_in_days: int = Field(DEFAULT_EXPIRY_DAYS, ge=1, le=MAX_EXPIRY_DAYS)


class ShareCreateRequest(SharePreviewRequest):
    id: UUID
    preview_digest: StorableText = Field(max_length=128)


class SnapshotEntry(Labels):
    text: str
    date: datetime.date | None


class SnapshotPattern(ApiModel):
    dimension: Dimension
    kind: Kind
    count: int = Field(description="Among all the entries of the snapshot.")
    window_counts: list[int] = Field(description="One count for each of `windowDays`.")


class Snapshot(ApiModel):
    """All that a recipient sees of the diary. It holds no id."""

    version: Literal[1] = 1
    type: ShareType
    name: str | None
    question: str | None
    entries: list[SnapshotEntry] = Field(description="Oldest first.")
    window_days: list[int]
    patterns: list[SnapshotPattern] = Field(description="Empty unless `type` is `therapist`.")


class SharePreview(ApiModel):
    snapshot: Snapshot
    preview_digest: str
    hidden_name_count: int = Field(description="How many times the role replaced the name.")


def normalize_form_text(text: str) -> str:
    """Count a line break as one character, although browsers submit it as CRLF."""
    return text.replace("\r\n", "\n").strip()


Nickname = Annotated[
    StorableText,
    StringConstraints(min_length=1, max_length=MAX_NICKNAME_LENGTH),
    BeforeValidator(normalize_form_text),
]
Answer = Annotated[
    StorableText,
    StringConstraints(max_length=MAX_ANSWER_LENGTH),
    BeforeValidator(normalize_form_text),
]


class ResponseForm(ApiModel):
    """The form as submitted. It accepts any text, so that an error page can show it again."""

    nickname: str = ""
    read: str = ""
    stands_out: str = ""
    want_you_to_know: str = ""
    nonce: str = ""


class ValidatedResponse(ApiModel):
    nickname: Nickname
    read: CircleRead
    stands_out: Answer
    want_you_to_know: Answer
