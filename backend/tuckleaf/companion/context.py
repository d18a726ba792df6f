"""Everything that retrieval, observations and generators know about one request."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Any

from tuckleaf.companion.concerns import Concern, find_concern
from tuckleaf.companion.crisis import (
    assess_danger,
    detect_entry_crisis,
    detect_message_crisis,
    is_plain_introduction,
)
from tuckleaf.companion.entries import (
    AnalyzedEntry,
    analyze_entry,
    search_archive,
    select_recent_indexes,
)
from tuckleaf.companion.lexicon import CUES, THEMES, extract_terms, find_cue
from tuckleaf.companion.message import Message, analyze_message
from tuckleaf.companion.pattern_counts import WINDOW_DAYS, select_window
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.types import CrisisKind, DiaryEntry, ReflectionRequest

_MAX_OLDER_CRISIS_ENTRIES = 3
_MAX_PREDICTED_ENTRIES = 20
_GENERAL_QUESTION_INTENTS = ("open", "verdict", "motive", "topic", "trend", "overview", "friends")
_OTHER_PERSON = re.compile(r"\b(?:he|she|they|him|her|them|his|their|my \w+)\b")
_SHORT_INTENTS = ("unsure", "agreement", "goodbye", "greeting", "identity")


@dataclass(frozen=True, slots=True)
class Context:
    """`diary` is every entry and `entries` the analysed working set, both oldest first.

    `is_dangerous` rules out good moments, improvement and questions about the user's own part.
    Only `has_explicit_danger` allows questions about safety.
    `detected_crisis` shows the support card, and `message_crisis` also shapes the reply.
    `is_after_self_harm` restricts the reply to safety and support.
    """

    request: ReflectionRequest
    message: Message
    intent: str
    diary: Sequence[DiaryEntry]
    window: Sequence[DiaryEntry]
    entries: Sequence[AnalyzedEntry]
    detected_crisis: CrisisKind | None
    message_crisis: CrisisKind | None
    is_dangerous: bool
    has_explicit_danger: bool
    concern: Concern | None
    is_after_self_harm: bool = False

    @property
    def is_discreet(self) -> bool:
        """Whether another person may be about to see the reply."""
        is_leaving = self.intent in ("goodbye", "identity") and self.has_explicit_danger
        return is_leaving or (self.concern is not None and self.concern.is_discreet)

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
        return not self.is_dangerous and len(self.select_by_tone("good")) >= max(
            1, 1.5 * hard_count
        )


def _resolve_statement(message: Message, is_crisis: bool) -> str:
    """Tell news, events and disclosures apart by their cues, since the classifier mixes them."""
    if message.has_cue("counterpoint") and message.tone != "hard" and message.frame is None:
        return "pushback"
    if message.has_cue("reservation") and not message.has_cue("excited"):
        return (
            "event"
            if message.intent == "event" and (is_crisis or message.is_report)
            else "disclosure"
        )
    if (
        message.intent == "good_news"
        and not is_crisis
        and message.tone == "good"
        and message.is_report
        and CUES["intent"]["recent"].search(message.folded_text)
    ):
        return "good_news"
    is_excited = message.has_cue("excited") and message.tone != "hard"
    if message.is_news and message.has_cue("excited") and not is_crisis:
        return "good_news"
    has_hard_theme = any(THEMES[key].tone == "hard" for key in message.themes)
    if (message.is_news or is_excited) and not (has_hard_theme or is_crisis or message.frame):
        return "good_news"
    is_event = message.intent != "disclosure" and (is_crisis or message.is_report)
    return "event" if is_event else "disclosure"


def _is_objection(message: Message) -> bool:
    text = message.subject_text
    has_cue = any(CUES["intent"][key].search(text) for key in ("defence", "concession"))
    is_listed = any(find_cue(group, text) for group in ("overrides", "claims"))
    return has_cue or is_listed or message.has_cue("qualifier")


def _resolve_question(request: ReflectionRequest, message: Message) -> str:
    intent = message.intent
    if message.has_cue("own_reaction") and intent != "trend" and not message.has_cue("lookup"):
        return "doubt"
    is_about_other = _OTHER_PERSON.search(message.subject_text) or message.has_cue("prediction")
    if intent == "motive" and not is_about_other:
        intent = "open"
    if message.has_cue("frequency") and (len(request.entries) == 1 or not message.terms):
        return "overview"
    if intent in ("open", "motive") and message.has_cue("why_self"):
        return "overview"
    return intent


def _resolve_topic(request: ReflectionRequest, message: Message) -> str:
    if message.has_cue("about_self"):
        return "overview"
    if not message.themes and message.has_cue("pleasant"):
        return "positives"
    has_subject = message.themes or message.terms.keys() - extract_terms(fold_text(request.name))
    return "topic" if has_subject and not find_cue("periods", message.folded_text) else "overview"


def _resolve_first_turn(message: Message, intent: str) -> str:
    """A session's first message has no reply to agree with, and is rarely a goodbye."""
    if intent == "goodbye" and not find_cue("overrides", message.subject_text):
        return "greeting"
    return "overview" if intent in ("agreement", "complaint") else intent


def _resolve_intent(request: ReflectionRequest, message: Message, is_crisis: bool) -> str:
    """Correct the classifier with what only the request shows."""
    intent = message.intent
    if request.responses and not is_crisis:
        names = (fold_text(response.nickname) for response in request.responses)
        is_named = any(len(name) > 2 and name in message.folded_text for name in names)
        asks_about_friend = is_named and intent in ("topic", "verdict", "open", "motive")
        if not request.turns or intent == "friends" or asks_about_friend:
            return "friends"
    if request.turns and request.turns[-1].metadata.get("selfHarm") and message.has_cue("safe"):
        return "safe_now"
    if is_crisis and intent in (*_SHORT_INTENTS, "foreign", "complaint", "friends"):
        return "event"
    if intent in _GENERAL_QUESTION_INTENTS:
        intent = _resolve_question(request, message)
    if intent == "pushback" and not _is_objection(message):
        return "event" if message.is_report else "disclosure"
    if intent in ("good_news", "event", "disclosure"):
        return _resolve_statement(message, is_crisis)
    if intent in ("topic", "friends"):
        return _resolve_topic(request, message)
    return intent if request.turns else _resolve_first_turn(message, intent)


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
    message = analyze_message(request.message, request.name)
    diary = sorted(request.entries, key=attrgetter("local_date"))
    entries = [
        analyze_entry(
            diary[index],
            index,
            _is_crisis_entry(diary[index]),
            request.role if len(diary) - index <= _MAX_PREDICTED_ENTRIES else None,
        )
        for index in _select_indexes(request, diary, message)
    ]
    detected_crisis = detect_message_crisis(message)
    message_crisis = None if is_plain_introduction(message) else detected_crisis
    intent = _resolve_intent(request, message, message_crisis is not None)
    danger = assess_danger(entries, request.turns, message_crisis is not None)
    return Context(
        request=request,
        message=message,
        intent=intent,
        diary=diary,
        window=select_window(diary, request.today, WINDOW_DAYS[-1]),
        entries=entries,
        detected_crisis=detected_crisis,
        message_crisis=message_crisis,
        is_dangerous=danger is not None,
        has_explicit_danger=danger == "explicit",
        concern=find_concern(message.subject_text, intent, danger),
    )
