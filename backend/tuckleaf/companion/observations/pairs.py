"""Observations that link a hard entry to another, where no counted pattern does."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.observations.base import Observation, SlotValue, select_other
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.similarity import embed_terms
from tuckleaf.companion.text import load_data
from tuckleaf.companion.tone import get_feeling_tone

_LABEL_DESCRIPTIONS = load_data("observations")["labels"]
_DIMENSION_DESCRIPTIONS = load_data("observations")["dimensions"]


def observe_common_thread(context: Context, anchor: Anchor) -> Observation | None:
    """Another entry of the same tone shares the anchor's dimension, or is also an omission."""
    entry = anchor.entry
    hard = context.select_by_tone("hard")
    if entry.tone != "hard" or len(hard) < 2 or entry.source.dimension is None:
        return None
    dimension, kind = entry.dimension, entry.kind
    others = [(item, (item.dimension, item.kind)) for item in hard[-12:] if item is not entry]
    alike = [item for item, labels in others if labels == (dimension, kind)]
    description = _LABEL_DESCRIPTIONS.get(f"{dimension}_{kind}")
    if not alike and kind == "withheld":
        alike = [item for item, labels in others if labels[1] == kind]
        description = _LABEL_DESCRIPTIONS["withheld"]
    if not alike:
        alike = [item for item, labels in others if labels[0] == dimension]
        description = _DIMENSION_DESCRIPTIONS.get(str(dimension))
    if not alike or description is None or any(item.is_crisis for item in (entry, *alike)):
        return None
    other = select_other(entry, alike, context.list_used("entryIds"))
    slots: dict[str, SlotValue] = {"description": description}
    rated_count = sum(get_feeling_tone(item.feeling) == "hard" for item in context.entries)
    is_majority = len(context.entries) == len(context.diary) < 2 * rated_count
    if is_majority and rated_count < len(context.diary):
        slots |= {"rated_count": rated_count, "total": len(context.diary)}
    note = "hard_share" if "total" in slots else None
    return Observation("common_thread", "common_thread", entry, 0.9, other, slots=slots, note=note)


def observe_hard_pair(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor is one of many hard entries, shown with the one nearest to it in meaning."""
    entry = anchor.entry
    hard = context.select_by_tone("hard")
    if entry.tone != "hard" or len(hard) < max(MIN_PATTERN_COUNT, len(context.entries) / 2):
        return None
    vector, used_ids = embed_terms(entry.terms), context.list_used("entryIds")
    other = max(
        (item for item in hard[-20:] if item is not entry),
        key=lambda item: (item.source.id not in used_ids, float(vector @ embed_terms(item.terms))),
    )
    rated_count = sum(get_feeling_tone(item.feeling) == "hard" for item in context.entries)
    is_rated = len(context.entries) == len(context.diary) <= 2 * rated_count
    if not is_rated and len(context.entries) == len(context.diary) and rated_count:
        return None
    variant = "hard_pair" if is_rated else "hard_pair_unrated"
    slots = {"rated_count": rated_count, "total": len(context.diary)}
    return Observation("hard_pair", variant, entry, 0.55, other, slots=slots)
