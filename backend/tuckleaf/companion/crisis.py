"""Crisis detection for messages and entries, on top of the classifier."""

from collections.abc import Sequence
from typing import Literal

from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES, find_entry_themes
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import CrisisKind, DiaryEntry, Turn

DangerLevel = Literal["possible", "explicit"] | None

DANGER_THEMES = frozenset({"violence", "control", "fear"})
_MIN_COERCION_ENTRIES = 3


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


def has_crisis_wording(text: str) -> bool:
    """Return whether listed wording supports a detection, which otherwise rests on the model."""
    folded_text = fold_text(text)
    is_self_harm = CUES["request"]["explicit_self_harm"].search(folded_text)
    return bool(is_self_harm or match_crisis_phrase(text) or names_danger(folded_text))


def is_credible_crisis(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` is flagged, and either has crisis wording or no rating above 2."""
    is_mild = entry.feeling is not None and get_feeling_tone(entry.feeling) != "hard"
    return entry.is_crisis and (not is_mild or has_crisis_wording(entry.source.text))


def assess_danger(
    entries: Sequence[AnalyzedEntry], turns: Sequence[Turn], is_crisis_message: bool
) -> DangerLevel:
    """Return "explicit" for corroborated danger, and at most "possible" for a single detection.

    A detection in an entry rated 3 or more, without crisis wording, counts only beside others.
    """
    flagged = [entry for entry in entries if entry.is_crisis]
    texts = [entry.source.text for entry in flagged if is_credible_crisis(entry)]
    texts += [turn.message for turn in turns if turn.metadata.get("isCrisisMessage")]
    control_count = sum(entry.tone == "hard" and "control" in entry.themes for entry in entries)
    if (
        is_crisis_message
        or len(texts) > 1
        or len(flagged) >= _MIN_COERCION_ENTRIES
        or control_count >= (1 if texts or flagged else _MIN_COERCION_ENTRIES)
        or any("violence" in entry.themes for entry in entries)
        or any(has_crisis_wording(text) for text in texts)
    ):
        return "explicit"
    return "possible" if texts else None


def is_plain_introduction(message: Message) -> bool:
    """Return whether `message` only introduces a new user, with no wording of a crisis.

    A detection in such a message shows the support card, but is not acknowledged as a disclosure.
    """
    return (
        message.intent == "greeting"
        and message.has_cue("introduction")
        and not (has_crisis_wording(message.text) or message.has_cue("own_self_harm"))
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
