"""Observations of where an entry stands in the diary. They rest on no prediction."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT
from tuckleaf.companion.phrases import find_key_phrase
from tuckleaf.companion.tone import get_feeling_tone


def observe_extreme(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The user rated the entry lower, or higher, than any other."""
    feelings = [item.feeling for item in context.entries if item.feeling]
    tone = get_feeling_tone(entry.feeling)
    if not context.is_complete or len(feelings) < MIN_PATTERN_COUNT or tone == "neutral":
        return None
    extreme = min(feelings) if tone == "hard" else max(feelings)
    if entry.feeling != extreme or feelings.count(extreme) > 1:
        return None
    return Observation("extreme", entry, variant=f"extreme_{tone}")


def observe_entry(context: Context, entry: AnalyzedEntry) -> Observation:
    """The words that carry the entry, or else the entry by itself. Holds for any entry."""
    if context.has_explicit_danger:
        return Observation("entry", entry, variant="entry_danger")
    phrase = find_key_phrase(entry)
    return Observation("entry", entry, variant="entry_phrase" if phrase else None, phrase=phrase)
