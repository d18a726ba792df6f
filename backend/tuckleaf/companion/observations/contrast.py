"""Observations that set entries against each other, or against the message."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations.base import Observation, SlotValue, select_other, select_rated
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT
from tuckleaf.companion.text import load_data
from tuckleaf.companion.tone import get_feeling_tone

_DIMENSIONS = load_data("observations")["dimensions"]
_OPPOSITE_TONES = {"good": "hard", "hard": "good"}


def observe_exception(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry is rated opposite to the other entries of its dimension."""
    dimension, tone = entry.source.dimension, get_feeling_tone(entry.feeling)
    if not context.may_weigh_good or not context.is_complete:
        return None
    if dimension not in _DIMENSIONS or tone == "neutral":
        return None
    alike = [item for item in context.entries if item.source.dimension == dimension]
    usual = select_rated(alike, _OPPOSITE_TONES[tone])
    if len(usual) < MIN_PATTERN_COUNT or len(select_rated(alike, tone)) > 1:
        return None
    slots: dict[str, SlotValue] = {"count": len(usual), "description": _DIMENSIONS[dimension]}
    return Observation("exception", entry, variant=f"exception_{tone}", slots=slots, counted=usual)


def observe_good_moments(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry is one of several good ones, in a good diary or when the user asks for them."""
    good = context.select_by_tone("good")
    is_relevant = context.is_mostly_good or context.intent == "positives"
    if not context.may_weigh_good or not is_relevant or entry not in good or len(good) < 2:
        return None
    rated_count = len(select_rated(context.entries, "good"))
    return Observation(
        "good_moments",
        entry,
        variant=None if rated_count > 1 and context.is_complete else "good_moments_unrated",
        other=select_other(context, entry, good),
        topic="good_moments",
        slots={"count": rated_count, "total": len(context.diary)},
    )


def observe_balance(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The diary holds both good and hard entries: their counts, and one of each."""
    rated = {tone: select_rated(context.entries, tone) for tone in _OPPOSITE_TONES}
    tone = get_feeling_tone(entry.feeling)
    if not context.may_weigh_good or not context.is_complete or tone == "neutral":
        return None
    others = [item for item in rated[_OPPOSITE_TONES[tone]] if item.tone != "neutral"]
    if not others or len(context.entries) <= MIN_PATTERN_COUNT:
        return None
    slots = {"good_count": len(rated["good"]), "hard_count": len(rated["hard"])}
    other = select_other(context, entry, others)
    return Observation("balance", entry, other=other, topic="balance", slots=slots)


def observe_unfounded_worry(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry is the user's own worry, while what the other person does is mostly good."""
    events = [item for item in context.select_by_tone("good") if item.is_kindness]
    if not (context.is_mostly_good and entry.is_worry and entry.tone != "good") or len(events) < 2:
        return None
    other = min(events, key=lambda item: (item.index < entry.index, abs(item.index - entry.index)))
    confidence = max(entry.details.values())
    return Observation("unfounded_worry", entry, other=other, topic="worry", confidence=confidence)


def observe_stated_gap(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The user now makes small, or explains, what she rated as hard at the time."""
    is_softening = context.concern_key in ("not_that_bad", "meant_well", "everyone_does")
    if not is_softening or get_feeling_tone(entry.feeling) != "hard":
        return None
    return Observation("stated_gap", entry, confidence=context.message.confidence)
