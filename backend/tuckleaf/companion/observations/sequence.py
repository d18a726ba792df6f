"""Observations of what came after what."""

from tuckleaf.companion.catalog import MOMENTS
from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations.base import Observation

_MAX_SEQUEL_DAYS = 10
_APOLOGIES = ("apologised", "poor_apology")
_ADJUSTMENTS = frozenset({"shrinks", "avoids", "she_apologised", "gave_in", "hides_from_them"})


def _get_hard_moment(entry: AnalyzedEntry) -> str | None:
    return next((k for k in entry.details if k in MOMENTS and MOMENTS[k].tone == "hard"), None)


def _find_neighbour(context: Context, entry: AnalyzedEntry, offset: int) -> AnalyzedEntry | None:
    return next((item for item in context.entries if item.index == entry.index + offset), None)


def _list_adjacent_pairs(
    context: Context, entry: AnalyzedEntry
) -> list[tuple[AnalyzedEntry, AnalyzedEntry]]:
    """Return (earlier, later) for `entry` and each neighbour within `_MAX_SEQUEL_DAYS`."""
    before, after = _find_neighbour(context, entry, -1), _find_neighbour(context, entry, 1)
    return [
        (first, last)
        for first, last in ((before, entry), (entry, after))
        if first and last and (last.date - first.date).days <= _MAX_SEQUEL_DAYS
    ]


def _is_outcome(promise: AnalyzedEntry, later: AnalyzedEntry) -> bool:
    shares_subject = promise.terms.keys() & later.terms.keys()
    shares_theme = (promise.themes.keys() & later.themes.keys()) - {"promise"}
    is_next_outcome = later.index == promise.index + 1 and "broken_promise" in later.details
    is_telling = later.tone != "neutral" and bool(later.details.keys() & MOMENTS.keys())
    return later.date > promise.date and (
        is_next_outcome or (is_telling and bool(shares_subject or shares_theme))
    )


def observe_promise(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """A promise, and the first later entry on the same matter. `entry` is either of them."""
    for promise in context.select_by_detail("promised"):
        later = next((item for item in context.entries if _is_outcome(promise, item)), None)
        if later is None or entry not in (promise, later):
            continue
        if later.tone == "hard" or context.may_weigh_good:
            return Observation(
                "promise",
                entry,
                variant="promise" if later.tone == "hard" else "promise_kept",
                other=later if entry is promise else promise,
                confidence=promise.details["promised"],
            )
    return None


def observe_apology(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """What happens in `entry` also came just before an earlier apology."""
    key = _get_hard_moment(entry)
    for apology in reversed(context.select_by_detail(*_APOLOGIES)):
        causes = [first for first, _ in _list_adjacent_pairs(context, apology)]
        is_repeat = any(key in c.details or (entry.is_crisis and c.is_crisis) for c in causes)
        if is_repeat and apology.date < entry.date and key not in _APOLOGIES:
            confidence = max(apology.details.get(name, 0) for name in _APOLOGIES)
            return Observation("apology", entry, other=apology, confidence=confidence)
    return None


def observe_repair(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """A hard entry is followed by the other person's apology."""
    if not context.may_weigh_good:
        return None
    for first, last in _list_adjacent_pairs(context, entry):
        if first.tone == "hard" and last.tone == "good" and "apologised" in last.details:
            other = last if entry is first else first
            return Observation("repair", entry, other=other, confidence=last.details["apologised"])
    return None


def observe_adjustment(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """A hard moment is followed by an entry in which the user is the one who adapts."""
    for first, last in _list_adjacent_pairs(context, entry):
        key = next((key for key in last.details if key in _ADJUSTMENTS), None)
        if key and _get_hard_moment(first) and not _get_hard_moment(last):
            other = last if entry is first else first
            return Observation("adjustment", entry, other=other, confidence=last.details[key])
    return None


def observe_order(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry just before or after `entry`, when the message asks for it."""
    if context.concern_key != "lookup_before":
        return None
    other = _find_neighbour(context, entry, 1 if context.message.has_cue("afterwards") else -1)
    return Observation("order", entry, other=other) if other else None
