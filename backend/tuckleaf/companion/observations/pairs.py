"""Observations that set an entry beside the next most relevant one."""

from tuckleaf.companion.catalog import DETAILS
from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations.base import Observation, select_other, sort_oldest_first
from tuckleaf.companion.observations.details import find_detail
from tuckleaf.companion.tone import get_feeling_tone

_MIN_RELEVANCE = 0.04


def _list_partners(context: Context, entry: AnalyzedEntry) -> list[AnalyzedEntry]:
    return [
        other
        for other in context.entries
        if other is not entry
        and context.get_relevance(other) >= _MIN_RELEVANCE
        and (context.may_weigh_good or "good" not in (entry.tone, other.tone))
    ]


def observe_two_details(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """Two relevant entries, neither a good moment, show different things."""
    partners = _list_partners(context, entry)
    keys = {item: find_detail(context, item, DETAILS) for item in (entry, *partners)}
    others = [item for item in partners if keys[item] not in (None, keys[entry])]
    others = [item for item in others if item.tone != "good"]
    if not (keys[entry] and others) or entry.tone == "good":
        return None
    other = select_other(context, entry, others)
    first, last = sort_oldest_first(entry, other)
    first_key, last_key = str(keys[first]), str(keys[last])
    return Observation(
        "two_details",
        entry,
        other=other,
        slots={"first_label": DETAILS[first_key].label, "last_label": DETAILS[last_key].label},
        confidence=first.details[first_key] * last.details[last_key],
    )


def observe_swing(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """Another relevant entry is rated the opposite way."""
    others = [
        other
        for other in _list_partners(context, entry)
        if {get_feeling_tone(item.feeling) for item in (entry, other)} == {"good", "hard"}
        and other.tone != "neutral"
    ]
    if not others or entry.tone == "neutral":
        return None
    other = select_other(context, entry, others)
    _, last = sort_oldest_first(entry, other)
    return Observation("swing", entry, variant=f"swing_to_{last.tone}", other=other, topic="swing")


def observe_pair_with_remark(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """Two relevant entries, and what the later one shows."""
    if not (partners := _list_partners(context, entry)):
        return None
    other = select_other(context, entry, partners)
    _, last = sort_oldest_first(entry, other)
    if (key := find_detail(context, last, DETAILS)) is None:
        return None
    return Observation(
        "pair_remark", entry, other=other, topic=key, remark_key=key, confidence=last.details[key]
    )
