"""Crisis detection for messages and entries, on top of the classifier."""

from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.companion.catalog import UNSAFE_MOMENTS
from tuckleaf.companion.lexicon import CUES, find_entry_themes
from tuckleaf.companion.message import Message, analyze_message
from tuckleaf.companion.model import load_network
from tuckleaf.companion.text import find_clause_spans, fold_text
from tuckleaf.companion.types import CrisisKind, DiaryEntry

_DANGER_THEMES = frozenset({"violence", "control"})
_ROUTINE_INTENTS = ("greeting", "goodbye", "identity", "topic", "trend", "positives", "good_news")
_MIN_ROUTINE_PROBABILITY = 0.6
_MAX_CLAUSE_WORDS = 12
_MIN_UNSAFE_PROBABILITY = 0.3
_MIN_HARM_CONCERN_PROBABILITY = 0.8


def detect_entry_crisis(entry: DiaryEntry) -> CrisisKind | None:
    """Return the entry's crisis kind. A stored flag holds even where the detector disagrees."""
    return detect_crisis(entry.text) or ("abuse" if entry.is_crisis else None)


def is_crisis_entry(entry: DiaryEntry) -> bool:
    """Trust the stored flag of a classified entry, and run the detector on the others."""
    return entry.is_crisis or (entry.dimension is None and detect_crisis(entry.text) is not None)


def detect_message_crisis(message: Message) -> CrisisKind | None:
    """Return the detector's result, or else a kind from explicit wording or the concern."""
    if message.has_cue("explicit_self_harm"):
        return "self_harm"
    is_violent = message.intent != "topic" and reports_violence(message.folded_text)
    is_harm = (
        message.concern.key == "harm_now" and message.confidence >= _MIN_HARM_CONCERN_PROBABILITY
    )
    return detect_crisis(message.text) or ("abuse" if is_violent or is_harm else None)


def reports_violence(folded_text: str) -> bool:
    return "violence" in find_entry_themes(folded_text)


def names_danger(folded_text: str) -> bool:
    """Return whether the wording itself reports force, control or fear of the other person."""
    themes = find_entry_themes(folded_text).keys() & _DANGER_THEMES
    return bool(themes or CUES["fear_of_other"].search(folded_text))


def has_crisis_wording(text: str) -> bool:
    """Return whether listed wording supports a detection, which otherwise rests on the model."""
    folded_text = fold_text(text)
    is_self_harm = CUES["explicit_self_harm"].search(folded_text)
    return bool(is_self_harm or match_crisis_phrase(text) or names_danger(folded_text))


def describes_danger(message: Message) -> bool:
    """Return whether the wording or the predicted moment of `message` shows danger."""
    probability = message.prediction.sum_probabilities("moment", set(UNSAFE_MOMENTS))
    return (
        probability >= _MIN_UNSAFE_PROBABILITY
        or names_danger(message.folded_text)
        or message.has_cue("explicit_harm")
        or message.has_cue("explicit_self_harm")
    )


def _has_routine_concern(message: Message) -> bool:
    is_confident = message.confidence >= _MIN_ROUTINE_PROBABILITY
    return message.intent in _ROUTINE_INTENTS and is_confident and not describes_danger(message)


def is_routine_message(message: Message, name: str) -> bool:
    """Return whether `message`, and each clause with a detection, clearly has another concern.

    A detection in such a message shows the support card, but is not acknowledged as a disclosure.
    Clauses are checked because a greeting or a question can outweigh a disclosure beside it.
    """
    if not _has_routine_concern(message):
        return False
    spans = find_clause_spans(message.text, _MAX_CLAUSE_WORDS)
    clauses = [message.text[start:end] for start, end in spans] if len(spans) > 1 else []
    return all(
        _has_routine_concern(analyze_message(clause, name, load_network()))
        for clause in clauses
        if detect_crisis(clause)
    )


def is_own_self_harm(text: str, crisis_kind: CrisisKind | None) -> bool:
    """Return True for self-harm unless the text is clearly and only about another person."""
    if crisis_kind != "self_harm":
        return False
    folded_text = fold_text(text)
    return bool(
        CUES["own_self_harm"].search(folded_text) or not CUES["other_self_harm"].search(folded_text)
    )
