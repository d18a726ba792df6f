"""Observations of a change between earlier and later entries."""

from collections.abc import Sequence
from dataclasses import replace

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry, analyze_entry
from tuckleaf.companion.lexicon import find_nouns
from tuckleaf.companion.observations.base import Observation, SlotValue, summarize_ratings
from tuckleaf.companion.observations.sequence import observe_promise
from tuckleaf.companion.retrieval import Anchor, list_message_themes
from tuckleaf.companion.tone import get_feeling_tone

_MIN_TREND_ENTRIES = 4
_MIN_CHANGE = 0.45
_TONE_VALUES = {"good": 1, "neutral": 0, "hard": -1}


def _select_typical(context: Context, entries: Sequence[AnalyzedEntry], tone: str) -> AnalyzedEntry:
    """Return the entry of `tone` that shows it best: on the message's theme, extreme and recent."""
    sign = 1 if tone == "good" else -1
    themes = list_message_themes(context)
    return max(
        enumerate(entries),
        key=lambda item: (
            3 * sign * _TONE_VALUES[item[1].tone]
            + 5 * bool(item[1].themes.keys() & themes)
            + 0.5 * sign * (item[1].feeling or 3)
            + 0.5 * item[1].salience
            + item[0] / len(entries)
        ),
    )[1]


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
    crises = [entry for entry in context.entries if entry.is_crisis]
    entries = [entry for entry in context.entries if entry.tone != "good"]
    if len(crises) > 1:
        return Observation("trend", "trend_crises", crises[-1], 1.0, crises[0])
    if len(entries) < 2:
        return None
    focus = crises[0] if crises else _select_typical(context, entries[len(entries) // 2 :], "hard")
    other = entries[-1] if crises and focus is not entries[-1] else entries[0]
    return Observation("trend", "trend_danger", focus, 1.0, other)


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
            analyze_entry(entry, -1, entry.is_crisis) for entry in halves[index][:10]
        ]
        quoted.append(_select_typical(context, items, quoted_tones[index]))
        slots[f"{name}_total"] = len(tones[index])
        slots[f"{name}_good"] = tones[index].count("good")
        slots[f"{name}_hard"] = tones[index].count("hard")
    note = "window" if len(context.window) < len(context.diary) else None
    return Observation(
        "trend", f"trend_{direction}", quoted[1], 1.0, quoted[0], slots=slots, note=note
    )


def _observe_worded_trend(context: Context) -> Observation | None:
    entries = context.entries
    if len(entries) < 2:
        return None
    if len(entries) < _MIN_TREND_ENTRIES:
        first, last = entries[0], entries[-1]
        slots = {"first_rating": str(first.feeling), "last_rating": str(last.feeling)}
        note = "end_ratings" if first.feeling and last.feeling else None
        return Observation("trend", "trend_few", last, 1.0, first, slots=slots, note=note)
    halves = (entries[: len(entries) // 2], entries[len(entries) // 2 :])
    tones = [[entry.tone for entry in half] for half in halves]
    direction, quoted_tones = _compare_halves(tones, 1.5 * _MIN_CHANGE)
    first, last = map(_select_typical, [context] * 2, halves, quoted_tones)
    return Observation("trend", f"trend_unrated_{direction}", last, 1.0, first)


def _observe_subject_trend(context: Context) -> Observation | None:
    """The earliest and latest entries on the theme that the message asks about."""
    keys = list_message_themes(context)
    if "promise" in keys:
        promises = sorted(
            context.select_by_theme("promise"),
            key=lambda entry: -len(entry.terms.keys() & context.message.terms.keys()),
        )
        observations = (observe_promise(context, Anchor(e, 0.0, 0.0, ())) for e in promises[:3])
        if promise := next(filter(None, observations), None):
            return replace(promise, kind="trend")
    for key in keys:
        matches = context.select_by_theme(key)
        if len(matches) > 1 and matches[0].date < matches[-1].date:
            note, slots = summarize_ratings(matches)
            slots = {"count": len(matches), **slots}
            first, last = matches[0], matches[-1]
            return Observation(
                "trend", "trend_subject", last, 1.0, first, theme=key, slots=slots, note=note
            )
    return None


def _observe_word_trend(context: Context) -> Observation | None:
    """The first and last entries with a noun that the message asks about."""
    for stem in sorted(find_nouns(context.message.text).keys() & context.message.terms.keys()):
        matches = [entry for entry in context.entries if stem in entry.terms]
        if len(matches) > 2 and matches[0].date < matches[-1].date:
            slots = {"noun": f"‘{context.message.terms[stem]}’"}
            return Observation("trend", "trend_word", matches[-1], 1.0, matches[0], slots=slots)
    return None


def observe_trend(context: Context, _anchor: Anchor) -> Observation | None:
    """Later entries against earlier ones, when asked. It never says "better" in danger."""
    if context.intent != "trend":
        return None
    if context.has_explicit_danger:
        return _observe_danger_trend(context)
    trend = (
        _observe_subject_trend(context)
        or _observe_word_trend(context)
        or _observe_rated_trend(context)
        or _observe_worded_trend(context)
    )
    is_better = trend is not None and trend.variant.endswith("better")
    return _observe_danger_trend(context) if context.is_dangerous and is_better else trend
