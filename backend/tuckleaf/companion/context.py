"""Everything that observations and generators know about one request."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from operator import attrgetter
from typing import Any

from tuckleaf.companion.catalog import CONCERNS, Concern
from tuckleaf.companion.crisis import (
    detect_message_crisis,
    is_crisis_entry,
    is_routine_message,
)
from tuckleaf.companion.danger import assess_danger
from tuckleaf.companion.entries import AnalyzedEntry, analyze_entry
from tuckleaf.companion.intent import resolve_intent
from tuckleaf.companion.message import Message, analyze_message
from tuckleaf.companion.model import load_network
from tuckleaf.companion.pattern_counts import WINDOW_DAYS, select_window
from tuckleaf.companion.retrieval import Retrieval, retrieve_entries
from tuckleaf.companion.types import CrisisKind, DiaryEntry, ReflectionRequest
from tuckleaf.companion.working_set import select_working_set

# Below this, the reply takes up the user's words and none of the concern's sentences.
_MIN_CONCERN_PROBABILITY = 0.15
_MIN_DANGER_CONCERN_PROBABILITY = 0.4
_DISCREET_CONCERNS = {key for key, concern in CONCERNS.items() if concern.is_discreet}
_MIN_DISCREET_PROBABILITY = 0.2
_MOSTLY_GOOD_RATIO = 1.5


@dataclass(frozen=True)
class Context:
    """`diary` is every entry and `entries` the analysed working set, both oldest first.

    `is_dangerous` rules out good moments and improvement. `has_explicit_danger` also limits the
    sentences to those marked `is_danger_safe`, and adds questions about safety.
    `detected_crisis` shows the support card, and `message_crisis` also shapes the reply.
    `is_after_self_harm` restricts the reply to safety and support.
    """

    request: ReflectionRequest
    message: Message
    intent: str
    diary: Sequence[DiaryEntry]
    window: Sequence[DiaryEntry]
    entries: Sequence[AnalyzedEntry]
    retrieval: Retrieval
    detected_crisis: CrisisKind | None
    message_crisis: CrisisKind | None
    is_dangerous: bool
    has_explicit_danger: bool
    is_after_self_harm: bool = False

    @cached_property
    def concern(self) -> Concern | None:
        """The message's concern, if the model is confident and its sentences may be used."""
        concern = self.message.concern
        if self.has_explicit_danger:
            is_confident = self.message.confidence >= _MIN_DANGER_CONCERN_PROBABILITY
            is_usable = is_confident and concern.is_danger_safe
        else:
            is_good_news = concern.intent == "good_news" and not concern.is_danger_safe
            is_confident = self.message.confidence >= _MIN_CONCERN_PROBABILITY
            is_usable = is_confident and not (self.is_dangerous and is_good_news)
        return concern if is_usable and concern.intent == self.intent else None

    @cached_property
    def concern_key(self) -> str | None:
        return self.concern.key if self.concern else None

    @cached_property
    def is_discreet(self) -> bool:
        """Whether the user is in danger and another person may be about to see the reply."""
        probability = self.message.prediction.sum_probabilities("concern", _DISCREET_CONCERNS)
        is_leaving = self.intent in ("goodbye", "identity") or self.message.has_cue("conceal")
        return self.is_dangerous and (is_leaving or probability >= _MIN_DISCREET_PROBABILITY)

    @cached_property
    def avoids_painful_quotes(self) -> bool:
        """Whether the reply may be seen, or the user has asked to leave the subject."""
        return self.is_discreet or self.concern_key == "not_now"

    @cached_property
    def is_complete(self) -> bool:
        """Whether the working set is the whole diary, so that totals can be stated."""
        return len(self.entries) == len(self.diary)

    @cached_property
    def is_mostly_good(self) -> bool:
        """Whether good entries clearly outnumber the hard ones that are not only her worry."""
        hard_count = sum(not entry.is_worry for entry in self.select_by_tone("hard"))
        good_count = len(self.select_by_tone("good"))
        return self.may_weigh_good and good_count >= max(1, _MOSTLY_GOOD_RATIO * hard_count)

    @cached_property
    def may_weigh_good(self) -> bool:
        """Whether a reply may count good moments, or set one against a hard one."""
        return not (self.is_dangerous or any(entry.is_crisis for entry in self.entries))

    @cached_property
    def non_good_entries(self) -> list[AnalyzedEntry]:
        """The entries that neither read as good nor are rated good."""
        return [entry for entry in self.entries if not entry.is_good_moment]

    @cached_property
    def is_troubled(self) -> bool:
        """Whether hard entries outnumber good ones, or one of them is an unsafe moment."""
        hard = self.select_by_tone("hard")
        return len(hard) > len(self.select_by_tone("good")) or any(e.is_unsafe for e in hard)

    def list_used(self, field: str) -> list[Any]:
        """Return the metadata `field` of every reply in this session, with lists flattened."""
        values = (turn.metadata.get(field) for turn in self.request.turns)
        return [
            item for value in values for item in (value if isinstance(value, list) else [value])
        ]

    def get_previous(self, field: str) -> Any:
        """Return the metadata `field` of the last reply, or None on the first turn."""
        return self.request.turns[-1].metadata.get(field) if self.request.turns else None

    def get_relevance(self, entry: AnalyzedEntry) -> float:
        return self.retrieval.probabilities[entry.source.id]

    def select_by_detail(self, *keys: str) -> list[AnalyzedEntry]:
        return [entry for entry in self.entries if entry.details.keys() & keys]

    def select_by_tone(self, tone: str) -> list[AnalyzedEntry]:
        return [entry for entry in self.entries if entry.tone == tone]


def build_context(request: ReflectionRequest) -> Context:
    network = load_network()
    message = analyze_message(request.message, request.name, network)
    diary = sorted(request.entries, key=attrgetter("local_date"))
    entries = [
        analyze_entry(diary[index], index, is_crisis_entry(diary[index]), request.name, network)
        for index in select_working_set(request, diary, message)
    ]
    detected_crisis = detect_message_crisis(message)
    is_routine = detected_crisis == "abuse" and is_routine_message(message, request.name)
    message_crisis = None if is_routine else detected_crisis
    intent = resolve_intent(request, message, message_crisis is not None)
    danger = assess_danger(entries, request.turns, message_crisis is not None)
    return Context(
        request=request,
        message=message,
        intent=intent,
        diary=diary,
        window=select_window(diary, request.today, WINDOW_DAYS[-1]),
        entries=entries,
        retrieval=retrieve_entries(request, message, intent, entries),
        detected_crisis=detected_crisis,
        message_crisis=message_crisis,
        is_dangerous=danger is not None,
        has_explicit_danger=danger == "explicit",
    )
