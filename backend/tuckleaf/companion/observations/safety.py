"""Observations that set a disclosure of harm against what the diary holds."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import has_crisis_wording, is_credible_crisis
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import find_entry_themes
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.tone import get_feeling_tone

_RELATED_THEMES = ("temper", "control")
# These ask about the diary itself, so a disclosure earlier in the session does not replace them.
_LOOKUP_INTENTS = ("topic", "trend", "positives", "overview", "friends", "identity")


def _list_harm_entries(context: Context) -> list[AnalyzedEntry]:
    return [e for e in context.entries if is_credible_crisis(e) or "violence" in e.themes]


def observe_crisis_precedent(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor records harm, which the message may be disclosing again."""
    entry = anchor.entry
    if context.is_discreet or not context.has_explicit_danger:
        return None
    if not (is_credible_crisis(entry) or "violence" in entry.themes):
        return None
    if context.message_crisis == "abuse" and context.intent in ("event", "disclosure"):
        return Observation("crisis_precedent", "crisis_precedent", entry, 2.6)
    if has_crisis_wording(entry.source.text):
        return Observation("crisis_precedent", "crisis_entry", entry, 0.7)
    return None


def _is_disclosure_open(context: Context) -> bool:
    """Reported violence holds for the session, and other crisis wording for one further turn."""
    turns = context.request.turns
    return any(
        turn.metadata.get("observationKind") == "unrecorded_harm"
        and turn.metadata.get("isCrisisMessage")
        and (
            "violence" in find_entry_themes(fold_text(turn.message))
            or (turn is turns[-1] and has_crisis_wording(turn.message))
        )
        for turn in turns
    )


def observe_unrecorded_harm(context: Context) -> Observation | None:
    """The session discloses harm that no entry records. This replaces every other observation."""
    is_disclosed = context.message_crisis == "abuse"
    was_disclosed = _is_disclosure_open(context)
    if not (is_disclosed or was_disclosed) or _list_harm_entries(context):
        return None
    if context.intent in _LOOKUP_INTENTS and not (is_disclosed and context.message.echo):
        return None
    if context.is_discreet:
        return None
    not_good = [e for e in context.entries if "good" not in (e.tone, get_feeling_tone(e.feeling))]
    used_ids = context.list_used("entryIds")
    for entry in reversed(not_good):
        theme = next((key for key in _RELATED_THEMES if key in entry.themes), None)
        if theme and entry.source.id not in used_ids:
            return Observation("unrecorded_harm", "unrecorded_related", entry, 0.0, theme=theme)
    entry = (not_good or context.entries)[-1]
    variant = "unrecorded_latest" if entry is context.entries[-1] else "unrecorded_recent"
    return Observation(
        "unrecorded_harm", "unrecorded_still" if was_disclosed else variant, entry, 0.0
    )
