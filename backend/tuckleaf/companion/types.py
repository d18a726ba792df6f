"""The companion's input and output values."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import Any, Literal, NamedTuple

from tuckleaf.enums import Role

CrisisKind = Literal["abuse", "self_harm"]
Display = Literal["card", "inline"]
# JSON-serialisable, and free of diary and message text.
ReplyMetadata = Mapping[str, Any]
METADATA_VERSION = 1


class EmptyDiaryError(ValueError):
    """The request has no entry to quote."""


class DiaryEntry(NamedTuple):
    """A non-deleted entry. `local_date` is the date at the UTC offset of `occurredAt`.

    A tuple, because a frozen dataclass is several times slower to build for 20,000 rows.
    """

    id: str
    text: str
    local_date: date
    feeling: int | None = None
    dimension: str | None = None
    life_area: str | None = None
    kind: str | None = None
    is_crisis: bool = False


@dataclass(frozen=True, slots=True)
class FriendResponse:
    """A response to a share. `read` is healthy, mixed, concerning or unsure."""

    id: str
    nickname: str
    read: str
    stands_out: str = ""
    want_you_to_know: str = ""


@dataclass(frozen=True, slots=True)
class Turn:
    """An earlier user message of the session, with the `metadata` of its reply."""

    message: str
    metadata: ReplyMetadata


@dataclass(frozen=True, slots=True)
class ReflectionRequest:
    """Everything that a reply depends on. Equal requests give equal template replies.

    `entries` is one diary, in any order between dates and oldest first within a date. `turns` is
    oldest first. `previous_metadata` holds the metadata of every reply in the user's last five
    sessions. Pass `responses` on every turn of a session that was seeded from a share.
    """

    name: str
    role: Role
    entries: Sequence[DiaryEntry]
    today: date
    message: str
    source_entry_id: str | None = None
    turns: Sequence[Turn] = ()
    previous_metadata: Sequence[ReplyMetadata] = ()
    responses: Sequence[FriendResponse] = ()
    seed: int = 0


@dataclass(frozen=True, slots=True)
class TextSegment:
    """The companion's own words. Whitespace next to a card is only for the joined text."""

    text: str

    def to_json(self) -> dict[str, str]:
        return {"type": "text", "text": self.text}


@dataclass(frozen=True, slots=True)
class QuoteSegment:
    """A verbatim excerpt of an entry. `text` includes the enclosing “ ” marks."""

    text: str
    entry_id: str
    display: Display

    def to_json(self) -> dict[str, str]:
        return {
            "type": "quote",
            "text": self.text,
            "entryId": self.entry_id,
            "display": self.display,
        }


@dataclass(frozen=True, slots=True)
class ResponseSegment:
    """A verbatim excerpt of a friend's response, drawn inline. `text` includes the “ ” marks."""

    text: str
    response_id: str

    def to_json(self) -> dict[str, str]:
        return {"type": "response", "text": self.text, "responseId": self.response_id}


Segment = TextSegment | QuoteSegment | ResponseSegment


@dataclass(frozen=True, slots=True)
class Reply:
    """A validated reply. The caller stores `metadata` and passes it back in later requests."""

    segments: tuple[Segment, ...]
    crisis_kind: CrisisKind | None = None
    suggested_replies: tuple[str, ...] = ()
    metadata: ReplyMetadata = field(default_factory=dict)

    @property
    def text(self) -> str:
        return "".join(segment.text for segment in self.segments)

    @property
    def cited_entry_ids(self) -> tuple[str, ...]:
        quotes = (segment for segment in self.segments if isinstance(segment, QuoteSegment))
        return tuple(dict.fromkeys(quote.entry_id for quote in quotes))

    @property
    def is_crisis(self) -> bool:
        return self.crisis_kind is not None
