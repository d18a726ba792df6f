"""Observations of a change between earlier and later entries."""

from collections.abc import Sequence

from tuckleaf.companion.context import Context
from tuckleaf.companion.danger import is_corroborated_crisis
from tuckleaf.companion.entries import AnalyzedEntry, analyze_entry
from tuckleaf.companion.model import load_network
from tuckleaf.companion.observations.base import Observation, SlotValue
from tuckleaf.companion.observations.eligibility import is_allowed, is_unprompted_self_harm
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import DiaryEntry

_MIN_TREND_ENTRIES = 4
_MIN_CHANGE = 0.3
_MAX_ARCHIVE_CANDIDATES = 10
_TONE_VALUES = {"good": 1, "neutral": 0, "hard": -1}


def _select_typical(context: Context, entries: Sequence[AnalyzedEntry], tone: str) -> AnalyzedEntry:
    """Return the entry nearest to `tone`, and then the most relevant, favouring later ones."""
    probabilities = context.retrieval.probabilities
    return max(
        entries,
        key=lambda entry: (
            _TONE_VALUES[tone] * _TONE_VALUES[entry.tone],
            probabilities.get(entry.source.id, 0) * (1 + entries.index(entry)),
        ),
    )


def _compare_halves(
    tones: Sequence[Sequence[str]], min_change: float
) -> tuple[str, tuple[str, str]]:
    """Return the direction from the first list of tones to the second, and the tones to quote."""
    earlier, later = (sum(_TONE_VALUES[tone] for tone in half) / len(half) for half in tones)
    if abs(later - earlier) < min_change:
        overall = "good" if earlier + later > 0 else "hard"
        return "level", (overall, overall)
    if later > earlier:
        return "better", ("hard", "good")
    return "worse", ("good", "hard")


def _observe_danger_trend(context: Context) -> Observation | None:
    """An early and a late entry, neither of them a good moment."""
    quotable = [e for e in context.entries if not is_unprompted_self_harm(context, e)]
    crises = [entry for entry in quotable if is_corroborated_crisis(entry)]
    if len(crises) > 1:
        return Observation("trend", crises[-1], "trend_crises", crises[0])
    entries = [entry for entry in quotable if not entry.is_good_moment]
    if len(entries) < 2:
        return None
    focus = _select_typical(context, entries[len(entries) // 2 :], "hard")
    return Observation("trend", focus, "trend_danger", entries[0])


def _analyze_archived_entry(context: Context, entry: DiaryEntry) -> AnalyzedEntry:
    index = context.diary.index(entry)
    return analyze_entry(entry, index, entry.is_crisis, context.request.name, load_network())


def _observe_rated_trend(context: Context) -> Observation | None:
    rated = [entry for entry in context.window if entry.feeling is not None]
    if len(rated) < max(_MIN_TREND_ENTRIES, len(context.window) / 2):
        return None
    halves = (rated[: len(rated) // 2], rated[len(rated) // 2 :])
    tones = [[get_feeling_tone(entry.feeling) for entry in half] for half in halves]
    direction, quoted_tones = _compare_halves(tones, _MIN_CHANGE)
    analyzed = {entry.source.id: entry for entry in context.entries}
    quoted = []
    slots: dict[str, SlotValue] = {}
    for index, name in enumerate(("earlier", "later")):
        items = [analyzed[entry.id] for entry in halves[index] if entry.id in analyzed] or [
            _analyze_archived_entry(context, entry)
            for entry in halves[index][:_MAX_ARCHIVE_CANDIDATES]
        ]
        quoted.append(_select_typical(context, items, quoted_tones[index]))
        slots[f"{name}_total"] = len(tones[index])
        slots[f"{name}_good"] = tones[index].count("good")
        slots[f"{name}_hard"] = tones[index].count("hard")
    note = "window" if len(context.window) < len(context.diary) else None
    return Observation("trend", quoted[1], f"trend_{direction}", quoted[0], slots=slots, note=note)


def _observe_worded_trend(context: Context) -> Observation | None:
    entries = context.entries
    if len(entries) < 2:
        return None
    if len(entries) < _MIN_TREND_ENTRIES:
        return Observation("trend", entries[-1], "trend_few", entries[0])
    halves = (entries[: len(entries) // 2], entries[len(entries) // 2 :])
    tones = [[entry.tone for entry in half] for half in halves]
    direction, quoted_tones = _compare_halves(tones, 2 * _MIN_CHANGE)
    first, last = map(_select_typical, [context] * 2, halves, quoted_tones)
    return Observation("trend", last, f"trend_unrated_{direction}", first)


def _observe_subject_trend(context: Context) -> Observation | None:
    """The earliest and latest entries on the subject that the message names."""
    subject = context.retrieval.subject
    if subject is None or len(subject.entries) < 2:
        return None
    first, last = subject.entries[0], subject.entries[-1]
    change = last.feeling - first.feeling if first.feeling and last.feeling else 0
    direction = "better" if change > 0 else "worse" if change < 0 else "level"
    if direction == "better" and not context.may_weigh_good:
        return None
    return Observation(
        "trend",
        last,
        "trend_subject",
        first,
        slots={"count": len(subject.entries), "label": subject.label},
        counted=subject.entries,
        note=f"subject_{direction}",
    )


def observe_trend(context: Context) -> Observation | None:
    """Later entries against earlier ones. It never says "better" of a diary with a crisis entry."""
    if context.has_explicit_danger:
        return _observe_danger_trend(context)
    trend = (
        _observe_subject_trend(context)
        or _observe_rated_trend(context)
        or _observe_worded_trend(context)
    )
    if trend is None or context.may_weigh_good:
        return trend
    is_unquotable = any(
        is_unprompted_self_harm(context, entry) for entry in trend.quoted_entries
    ) or not is_allowed(context, trend)
    is_better = trend.template_key.endswith("better")
    return _observe_danger_trend(context) if is_better or is_unquotable else trend
