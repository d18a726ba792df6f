"""Crisis detection for messages and entries, on top of the classifier."""

from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.companion.lexicon import CUES, find_entry_themes
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.types import CrisisKind, DiaryEntry

DANGER_THEMES = frozenset({"violence", "control", "fear"})


def detect_entry_crisis(entry: DiaryEntry) -> CrisisKind | None:
    """Return the entry's crisis kind. A stored flag holds even where the detector disagrees."""
    return detect_crisis(entry.text) or ("abuse" if entry.is_crisis else None)


def detect_message_crisis(message: Message) -> CrisisKind | None:
    """Return the detector's result. Explicit wording counts even where the model misses it."""
    if message.has_cue("explicit_self_harm"):
        return "self_harm"
    is_violent = message.intent != "topic" and "violence" in find_entry_themes(message.folded_text)
    return detect_crisis(message.text) or ("abuse" if is_violent else None)


def names_danger(folded_text: str) -> bool:
    """Return whether the wording itself reports force, control or fear of the other person."""
    themes = find_entry_themes(folded_text).keys() & (DANGER_THEMES - {"fear"})
    return bool(themes or CUES["frames"]["fear_of_other"].search(folded_text))


def is_plain_introduction(message: Message) -> bool:
    """Return whether `message` only introduces a new user, with no wording of a crisis.

    A detection in such a message shows the support card, but is not acknowledged as a disclosure.
    """
    return (
        message.intent == "greeting"
        and message.has_cue("introduction")
        and not (match_crisis_phrase(message.text) or names_danger(message.folded_text))
        and not (message.has_cue("own_self_harm") or message.has_cue("explicit_self_harm"))
    )


def is_own_self_harm(text: str, crisis_kind: CrisisKind | None) -> bool:
    """Return True for self-harm unless the text is clearly and only about another person."""
    if crisis_kind != "self_harm":
        return False
    folded_text = fold_text(text)
    cues = CUES["request"]
    return bool(
        cues["own_self_harm"].search(folded_text) or not cues["other_self_harm"].search(folded_text)
    )
