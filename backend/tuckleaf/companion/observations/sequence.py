"""Observations of what came after what."""

import re
from collections.abc import Sequence

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry, analyze_entry
from tuckleaf.companion.lexicon import THEMES, extract_terms
from tuckleaf.companion.observations.base import Observation, SlotValue
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor
from tuckleaf.companion.tone import get_feeling_tone

_MAX_SEQUEL_DAYS = 5
_MIN_TREND_ENTRIES = 4
_MIN_TREND_CHANGE = 0.3
_TONE_VALUES = {"good": 1, "neutral": 0, "hard": -1}
_UNLINKING_THEMES = {"promise", "apology", "work", "family", "mother", "father", "friends"}
_PAST_PROMISE = re.compile(r"like (he|she|they) (said|promised)|as promised|had promised")


def _find_links(context: Context, left: AnalyzedEntry, right: AnalyzedEntry) -> set[str]:
    """Return the themes and rare words that two entries share."""
    themes = (left.themes.keys() & right.themes.keys()) - _UNLINKING_THEMES
    stems = left.terms.keys() & right.terms.keys()
    stems -= extract_terms(f"{context.request.name.lower()} promised night week morning").keys()
    rare = {s for s in stems if sum(s in entry.terms for entry in context.entries) <= 3}
    return themes | (rare if len(rare) > 1 else set())


def observe_promise(context: Context, anchor: Anchor) -> Observation | None:
    """A promise, and a later entry on the same matter."""
    for promise in context.select_by_theme("promise"):
        if _PAST_PROMISE.search(promise.folded_text):
            continue
        candidates = context.entries if promise is anchor.entry else [anchor.entry]
        for later in candidates:
            if later.date > promise.date and _find_links(context, promise, later):
                if later.tone == "hard" and "promise" not in later.themes:
                    return Observation("promise", "promise", later, 2.1, other=promise)
                if later.tone == "good" and not context.is_dangerous:
                    return Observation("promise", "promise_kept", later, 1.6, other=promise)
    return None


def observe_apology(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor's behaviour came before an apology, and again after it."""
    entry = anchor.entry
    keys = [key for key in entry.themes if THEMES[key].tone == "hard"]
    for apology in reversed(context.select_by_theme("apology")):
        if apology.date >= entry.date or "self_blame" in apology.markers:
            continue
        causes = [
            item
            for item in context.entries
            if apology.index - 1 <= item.index <= apology.index
            and (apology.date - item.date).days <= _MAX_SEQUEL_DAYS
        ]
        shared = next((key for key in keys for cause in causes if key in cause.themes), None)
        if shared or (entry.is_crisis and any(cause.is_crisis for cause in causes)):
            variant = "apology" if shared else "apology_crisis"
            return Observation("apology", variant, entry, 2.0, other=apology, theme=shared)
    return None


def observe_swing(context: Context, anchor: Anchor) -> Observation | None:
    """The next or previous entry, days away, is rated at the other end of the scale."""
    entry = anchor.entry
    if context.is_dangerous or entry.feeling is None:
        return None
    for other in context.entries:
        if (
            abs(other.index - entry.index) == 1
            and other.feeling is not None
            and abs(other.feeling - entry.feeling) >= 3
            and 0 < abs((other.date - entry.date).days) <= _MAX_SEQUEL_DAYS
        ):
            first, last = sorted((entry, other), key=lambda item: item.index)
            slots = {"first_rating": str(first.feeling), "last_rating": str(last.feeling)}
            return Observation("swing", "swing", entry, 0.6, other=other, slots=slots)
    return None


def observe_lead_up(context: Context, anchor: Anchor) -> Observation | None:
    """Today's good news has an earlier entry behind it."""
    if context.intent != "good_news" or anchor.match < MIN_MATCH or anchor.entry.is_crisis:
        return None
    days = (context.request.today - anchor.entry.date).days
    if days < 2:
        return None
    variant = "lead_up" if anchor.entry.tone == "good" else "lead_up_hard"
    return Observation("lead_up", variant, anchor.entry, 1.2, slots={"days": str(days)})


def _select_typical(entries: Sequence[AnalyzedEntry], tone: str) -> AnalyzedEntry:
    sign = 1 if tone == "good" else -1
    return max(
        entries,
        key=lambda e: (e.is_crisis, sign * _TONE_VALUES[e.tone], sign * (e.feeling or 3), e.index),
    )


def observe_trend(context: Context, anchor: Anchor) -> Observation | None:
    """The later half of the last 90 days against the earlier half. Never "better" in danger."""
    if context.intent != "trend":
        return None
    rated = [entry for entry in context.window if entry.feeling is not None]
    if context.is_dangerous or len(rated) < max(_MIN_TREND_ENTRIES, len(context.window) / 2):
        return _observe_unrated_trend(context, anchor)
    halves = (rated[: len(rated) // 2], rated[len(rated) // 2 :])
    tones = [[get_feeling_tone(entry.feeling) for entry in half] for half in halves]
    earlier, later = (sum(_TONE_VALUES[tone] for tone in half) / len(half) for half in tones)
    direction = _get_direction(later - earlier)
    overall = "good" if earlier + later > 0 else "hard"
    quoted_tones = {"better": ("hard", "good"), "worse": ("good", "hard")}.get(direction, (overall,) * 2)
    analyzed = {entry.source.id: entry for entry in context.entries}
    quoted = []
    for half, tone in zip(halves, quoted_tones, strict=True):
        items = [analyzed[entry.id] for entry in half if entry.id in analyzed] or [
            analyze_entry(entry, -1, entry.is_crisis) for entry in half[:10]
        ]
        quoted.append(_select_typical(items, tone))
    slots: dict[str, SlotValue] = {}
    for name, half_tones in zip(("earlier", "later"), tones, strict=True):
        slots[f"{name}_total"] = len(half_tones)
        slots[f"{name}_good"] = half_tones.count("good")
        slots[f"{name}_hard"] = half_tones.count("hard")
    return Observation("trend", f"trend_{direction}", quoted[1], 1.0, other=quoted[0], slots=slots)


def _get_direction(change: float) -> str:
    return "level" if abs(change) < _MIN_TREND_CHANGE else "better" if change > 0 else "worse"


def _observe_unrated_trend(context: Context, anchor: Anchor) -> Observation | None:
    entries = [entry for entry in context.entries if not context.is_dangerous or entry.tone != "good"]
    if len(entries) < (2 if context.is_dangerous else _MIN_TREND_ENTRIES):
        return None
    if context.is_dangerous:
        crises = [entry for entry in entries if entry.is_crisis]
        entries = crises if len(crises) > 1 else entries
        last = crises[-1] if crises else _select_typical(entries[len(entries) // 2 :], "hard")
        first = next(entry for entry in entries if entry is not last)
        variant = "trend_crises" if len(crises) > 1 else "trend_danger"
        return Observation("trend", variant, last, 1.0, first, slots={"count": len(crises)})
    halves = (entries[: len(entries) // 2], entries[len(entries) // 2 :])
    earlier, later = (sum(_TONE_VALUES[e.tone] for e in half) / len(half) for half in halves)
    direction = _get_direction((later - earlier) / 2)
    overall = "good" if earlier + later > 0 else "hard"
    tones = {"better": ("hard", "good"), "worse": ("good", "hard")}.get(direction, (overall,) * 2)
    first, last = (_select_typical(half, tone) for half, tone in zip(halves, tones, strict=True))
    return Observation("trend", f"trend_unrated_{direction}", last, 1.0, other=first)
