"""Observations of the feelings that the user gave her entries."""

from dataclasses import replace
from itertools import takewhile

from tuckleaf.companion.context import Context
from tuckleaf.companion.observations.base import Observation, SlotValue
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT
from tuckleaf.companion.rendering import format_date
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.text import load_data
from tuckleaf.companion.tone import get_feeling_tone

_AREAS = load_data("observations")["areas"]


def observe_rating(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor is among the few entries at one end of the scale."""
    entry = anchor.entry
    if entry.tone == "neutral" or get_feeling_tone(entry.feeling) != entry.tone:
        return None
    if len(context.entries) < len(context.diary) or entry.is_crisis:
        return None
    feelings = [item.feeling for item in context.diary if item.feeling is not None]
    extreme = min(feelings) if entry.tone == "hard" else max(feelings)
    count = feelings.count(extreme)
    if len(feelings) < MIN_PATTERN_COUNT or entry.feeling != extreme:
        return None
    if count > min(MIN_PATTERN_COUNT, max(1, len(feelings) / 3)):
        return None
    variant = f"rating_{entry.tone}" + ("_only" if count == 1 else "")
    return Observation("rating", variant, entry, 1.0 if count == 1 else 0.7, slots={"count": count})


def add_rating_context(context: Context, observation: Observation) -> Observation:
    """Add to an observation about one entry how many others the user rated the same way."""
    tone = get_feeling_tone(observation.entry.feeling)
    if tone == "neutral" or len(context.entries) < len(context.diary):
        return observation
    rated_count = sum(get_feeling_tone(entry.feeling) == tone for entry in context.diary)
    if rated_count < 2:
        return observation
    slots = {**observation.slots, "rated_count": rated_count, "rated_tone": tone}
    return replace(observation, note="one_of", slots=slots)


def observe_streak(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor belongs to the entries since the last one that was rated good."""
    entry = anchor.entry
    if get_feeling_tone(entry.feeling) != "hard" or context.is_dangerous:
        return None
    newest_first = reversed(context.diary)
    streak = list(takewhile(lambda item: get_feeling_tone(item.feeling) != "good", newest_first))
    hard_count = sum(get_feeling_tone(item.feeling) == "hard" for item in streak)
    if hard_count < MIN_PATTERN_COUNT or entry.index < len(context.diary) - len(streak):
        return None
    slots: dict[str, SlotValue] = {"count": len(streak), "rated_count": hard_count}
    if len(streak) == len(context.diary):
        return Observation("streak", "streak_whole", entry, 1.0, slots=slots)
    last_good = context.diary[-len(streak) - 1]
    slots["good_date"] = format_date(last_good.local_date, context.request.today)
    return Observation("streak", "streak", entry, 1.1, slots=slots)


def observe_life_area(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor's life area is where entries of its tone gather."""
    entry = anchor.entry
    area = entry.source.life_area
    if area not in _AREAS or entry.is_crisis or entry.source not in context.window:
        return None
    tones = [get_feeling_tone(item.feeling) for item in context.window if item.life_area == area]
    rated_count = tones.count(entry.tone)
    is_whole_diary = len(tones) > 0.7 * len(context.window)
    if entry.tone == "neutral" or is_whole_diary or get_feeling_tone(entry.feeling) != entry.tone:
        return None
    if len(tones) < MIN_PATTERN_COUNT or rated_count < 0.66 * len(tones):
        return None
    return Observation(
        "life_area",
        "life_area",
        entry,
        strength=0.8,
        slots={"count": len(tones), "rated_count": rated_count, "description": _AREAS[area]},
        note=f"{'all' if rated_count == len(tones) else 'most'}_{entry.tone}",
    )
