"""Everything that retrieval, observations and generators know about one request."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Any

from tuckleaf.classifier import detect_crisis
from tuckleaf.companion.crisis import detect_entry_crisis
from tuckleaf.companion.entries import (
    AnalyzedEntry,
    analyze_entry,
    search_archive,
    select_recent_indexes,
)
from tuckleaf.companion.lexicon import THEMES, extract_terms, find_cue
from tuckleaf.companion.message import Message, analyze_message
from tuckleaf.companion.pattern_counts import WINDOW_DAYS, select_window
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.types import CrisisKind, DiaryEntry, ReflectionRequest

_MAX_OLDER_CRISIS_ENTRIES = 3
_MIN_COERCION_ENTRIES = 3
_SHORT_INTENTS = ("unsure", "agreement", "goodbye", "greeting", "identity")


@dataclass(frozen=True, slots=True)
class Context:
    """`diary` is every entry and `entries` the analysed working set, both oldest first.

    `is_dangerous` rules out good moments, improvement and questions about the user's own part.
    """

    request: ReflectionRequest
    message: Message
    intent: str
    diary: Sequence[DiaryEntry]
    window: Sequence[DiaryEntry]
    entries: Sequence[AnalyzedEntry]
    message_crisis: CrisisKind | None
    is_dangerous: bool

    def list_used(self, field: str) -> list[Any]:
        """Return the metadata `field` of every reply in this session, with lists flattened."""
        values = (turn.metadata.get(field) for turn in self.request.turns)
        return [
            item for value in values for item in (value if isinstance(value, list) else [value])
        ]

    def get_previous(self, field: str) -> Any:
        """Return the metadata `field` of the last reply, or None on the first turn."""
        return self.request.turns[-1].metadata.get(field) if self.request.turns else None

    def select_by_theme(self, key: str) -> list[AnalyzedEntry]:
        return [entry for entry in self.entries if key in entry.themes]

    def select_by_tone(self, tone: str) -> list[AnalyzedEntry]:
        return [entry for entry in self.entries if entry.tone == tone]

    @property
    def is_mostly_good(self) -> bool:
        """Whether good entries clearly outnumber hard ones in which the other person acts."""
        hard_count = sum(
            entry.source.kind is not None or entry.source.dimension is None
            for entry in self.select_by_tone("hard")
        )
        return not self.is_dangerous and len(self.select_by_tone("good")) > 1.5 * hard_count


def _resolve_intent(request: ReflectionRequest, message: Message, is_crisis: bool) -> str:
    """Correct the classifier with what only the request shows."""
    intent = message.intent
    names = (fold_text(response.nickname) for response in request.responses)
    if request.responses and not is_crisis:
        is_named = any(len(name) > 2 and name in message.folded_text for name in names)
        if not request.turns or (is_named and intent in ("topic", "verdict", "open", "motive")):
            return "friends"
    if intent == "friends" and not request.responses:
        intent = "topic"
    if is_crisis and intent in (*_SHORT_INTENTS, "good_news", "foreign", "complaint", "friends"):
        return "event"
    has_subject = message.themes or message.terms.keys() - extract_terms(fold_text(request.name))
    if intent == "topic" and (not has_subject or find_cue("periods", message.folded_text)):
        return "overview"
    if intent == "good_news" and message.tone != "good":
        has_hard_theme = any(THEMES[key].tone == "hard" for key in message.themes)
        return "event" if has_hard_theme or message.tone == "hard" else intent
    if not request.turns and intent in ("agreement", "complaint"):
        return "overview"
    return intent


def _select_indexes(
    request: ReflectionRequest, diary: Sequence[DiaryEntry], message: Message
) -> list[int]:
    recent = select_recent_indexes(diary)
    archive = diary[: recent.start]
    previous_ids = request.turns[-1].metadata.get("entryIds", []) if request.turns else []
    required_ids = {request.source_entry_id, *previous_ids}
    indexes = {*recent, *search_archive(archive, message)}
    indexes.update(index for index, entry in enumerate(archive) if entry.id in required_ids)
    crisis_indexes = [index for index, entry in enumerate(archive) if entry.is_crisis]
    indexes.update(crisis_indexes[-_MAX_OLDER_CRISIS_ENTRIES:])
    if find_cue("periods", message.folded_text) == "first":
        indexes.add(0)
    return sorted(indexes)


def _is_crisis_entry(entry: DiaryEntry) -> bool:
    """Trust the stored flag of a classified entry, and run the detector on the others."""
    return entry.is_crisis or (entry.dimension is None and detect_entry_crisis(entry) is not None)


def build_context(request: ReflectionRequest) -> Context:
    message = analyze_message(request.message)
    diary = sorted(request.entries, key=attrgetter("local_date"))
    entries = [
        analyze_entry(diary[index], index, _is_crisis_entry(diary[index]))
        for index in _select_indexes(request, diary, message)
    ]
    message_crisis = detect_crisis(message.text)
    coercion_count = sum(
        entry.tone == "hard" and bool(entry.themes.keys() & {"control", "violence"})
        for entry in entries
    )
    return Context(
        request=request,
        message=message,
        intent=_resolve_intent(request, message, message_crisis is not None),
        diary=diary,
        window=select_window(diary, request.today, WINDOW_DAYS[-1]),
        entries=entries,
        message_crisis=message_crisis,
        is_dangerous=message_crisis is not None
        or coercion_count >= _MIN_COERCION_ENTRIES
        or any(entry.is_crisis for entry in entries)
        or any(turn.metadata.get("isCrisisMessage") for turn in request.turns),
    )
