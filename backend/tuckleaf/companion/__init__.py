"""The reflective companion: plain values in, one validated reply out. See docs/companion.md."""

from tuckleaf.companion.pipeline import generate_reply, load_companion_models
from tuckleaf.companion.types import (
    CrisisKind,
    DiaryEntry,
    EmptyDiaryError,
    FriendResponse,
    QuoteSegment,
    ReflectionRequest,
    Reply,
    ReplyMetadata,
    ResponseSegment,
    Segment,
    TextSegment,
    Turn,
)
from tuckleaf.companion.validation import validate_reply

__all__ = [
    "CrisisKind",
    "DiaryEntry",
    "EmptyDiaryError",
    "FriendResponse",
    "QuoteSegment",
    "ReflectionRequest",
    "Reply",
    "ReplyMetadata",
    "ResponseSegment",
    "Segment",
    "TextSegment",
    "Turn",
    "generate_reply",
    "load_companion_models",
    "validate_reply",
]
