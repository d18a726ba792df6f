"""Which openings suit a reply, in order of preference."""

from collections.abc import Sequence

from tuckleaf.companion.catalog import ACUTE_CONCERNS
from tuckleaf.companion.context import Context
from tuckleaf.companion.intent import SEARCH_INTENTS
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.support import CONTACT_KIND, SUPPORT_KINDS, mentions_contact
from tuckleaf.companion.text import load_data

OPENINGS: dict[str, list[str]] = load_data("openings")["openings"]
# An opening names the concern, so it needs more confidence than a question does.
_MIN_OPENING_PROBABILITY = 0.45
_ECHOED_INTENTS = ("disclosure", "event", "pushback", "good_news")
_FORMULAIC_INTENTS = ("goodbye", "identity", "foreign")
_REPEAT_KINDS = ("recurrence", "label_recurrence", "repeated_phrase", "apology", "crisis_record")
_FREQUENCY_CONCERNS = ("pattern", "lookup_ever", "lookup_count")


def find_search_outcome(context: Context, observation: Observation) -> str | None:
    """Return the key that says how little a request for a topic, trend or good moment found."""
    if observation.is_withheld and context.intent != "positives":
        return None
    if context.intent == "topic":
        if subject := context.retrieval.subject:
            is_count = context.concern_key == "lookup_count"
            outcome = "topic_once" if is_count and len(subject.entries) == 1 else "topic_found"
            return None if observation.kind == "subject_history" else outcome
        return "topic_none" if context.retrieval.is_absent else "topic_nearest"
    if context.intent == "trend":
        if observation.kind in ("trend", "balance"):
            return None
        return "trend_short" if context.may_weigh_good else "trend_withheld"
    if context.intent == "positives" and context.is_dangerous:
        return "positives_danger"
    if context.intent == "positives":
        good_count = len(context.select_by_tone("good"))
        return {0: "positives_none", 1: "positives_single"}.get(good_count)
    return None


def _prefix_acknowledgement(openings: Sequence[str]) -> list[str]:
    return [f"{prefix} {opening}" for opening in openings for prefix in OPENINGS["acknowledgement"]]


def _list_crisis_openings(context: Context) -> list[str]:
    """Return openings whose first sentence acknowledges a crisis message."""
    message, concern = context.message, context.concern
    if message.has_cue("injury"):
        return OPENINGS["injury"]
    openings = OPENINGS["crisis_pushback" if context.intent == "pushback" else "crisis"]
    if message.intent == "identity":
        answers = message.concern.danger_openings or message.concern.openings
        return [*_prefix_acknowledgement(answers), *openings]
    if concern and concern.key in ACUTE_CONCERNS:
        return [*concern.danger_openings, *openings]
    if concern and concern.intent != "event":
        return [*_prefix_acknowledgement(concern.danger_openings), *openings]
    return openings


def _list_concern_openings(context: Context) -> list[str]:
    concern = context.concern
    if concern is None:
        return []
    if context.has_explicit_danger and concern.danger_openings:
        return list(concern.danger_openings)
    is_doubtful = context.message.confidence < _MIN_OPENING_PROBABILITY
    return [] if is_doubtful and context.intent in _ECHOED_INTENTS else list(concern.openings)


def list_openings(context: Context, observation: Observation) -> list[str]:
    """An empty list means that the observation itself answers the message."""
    if request := context.message.practical_request:
        openings = OPENINGS[request]
        return _prefix_acknowledgement(openings) if context.message_crisis else openings
    intent = context.intent
    is_search = intent in SEARCH_INTENTS
    is_injured = context.has_explicit_danger and context.message.has_cue("injury")
    if context.message_crisis and intent == "topic" and not context.message.echo:
        outcome = find_search_outcome(context, observation)
        prefix = OPENINGS["crisis_search"][0]
        return [f"{prefix} {text}" for text in OPENINGS[outcome]] if outcome else [prefix]
    if context.message_crisis or (is_injured and (context.message.echo or not is_search)):
        return _list_crisis_openings(context)
    if observation.kind == CONTACT_KIND and context.concern and context.concern.danger_openings:
        return list(context.concern.danger_openings)
    is_formulaic = context.is_discreet or intent in _FORMULAIC_INTENTS
    if observation.kind in SUPPORT_KINDS and not is_formulaic:
        keys = ["support_contact"] * mentions_contact(context)
        keys += ["safe_now"] * (intent == "safe_now") + [observation.kind]
        return [text for key in keys for text in OPENINGS[key]]
    if context.concern_key in _FREQUENCY_CONCERNS and len(context.diary) == 1:
        return OPENINGS["pattern_single"]
    if context.concern_key == "pattern" and observation.kind not in _REPEAT_KINDS:
        return OPENINGS["pattern_none"]
    if is_search:
        outcome = find_search_outcome(context, observation)
        return OPENINGS[outcome] if outcome else []
    is_guarded = context.has_explicit_danger or (context.is_dangerous and intent == "good_news")
    danger_openings = OPENINGS.get(f"{intent}_danger", []) if is_guarded else []
    return [*_list_concern_openings(context), *danger_openings, *OPENINGS[intent]]
