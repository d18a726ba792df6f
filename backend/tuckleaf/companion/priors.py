"""How well an entry suits a reply, apart from the words that it shares with the message."""

import math
from typing import Any

from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import DANGER_THEMES
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.text import load_data
from tuckleaf.companion.tone import get_feeling_tone

INTENT_WEIGHTS: dict[str, dict[str, Any]] = load_data("ranking")["intents"]
_SALIENCE_WEIGHT = 0.7
_NEAR_CRISIS_THEMES = DANGER_THEMES | {"temper"}
# By (the entry has the preferred tone, the entry is neutral).
_TONE_FIT = {(True, False): 1.0, (False, True): 0.3, (False, False): -0.8}


def select_preferred_tone(context: Context) -> str:
    """Return "good" or "hard", from the concern, the intent, the message or else the diary."""
    message, concern = context.message, context.concern
    if context.is_dangerous:
        return "hard"
    tone: str = (concern and concern.tone) or INTENT_WEIGHTS[context.intent].get("tone", "diary")
    if tone == "message":
        tone = message.tone if context.intent != "disclosure" else "diary"
        if message.has_cue("inward") and message.tone != "good":
            return "hard"
        is_hard = message.tone == "hard" or (message.feeling_word and message.tone != "good")
        if is_hard and (message.feeling_word or not context.is_mostly_good):
            tone = "hard"
        elif tone == "hard":
            tone = "diary"
    if tone in ("diary", "neutral"):
        return "good" if context.is_mostly_good else "hard"
    return tone


def score_interest(context: Context, entry: AnalyzedEntry) -> float:
    """Return the score for recency and salience."""
    recency: float = INTENT_WEIGHTS[context.intent].get("recency", 0.8)
    recency += context.concern.recency if context.concern else 0.0
    age_days = max(0, (context.diary[-1].local_date - entry.date).days)
    is_own_voice = entry.is_about_writer or bool(entry.markers)
    return (
        recency * math.exp(-age_days / 14)
        + 0.6 * (entry.index == len(context.diary) - 1)
        + _SALIENCE_WEIGHT * entry.salience
        + 0.5 * (is_own_voice and context.intent == "disclosure")
    )


def _score_danger(context: Context, entry: AnalyzedEntry) -> float:
    weight: float = INTENT_WEIGHTS[context.intent].get("crisis", 0.8) * context.has_explicit_danger
    score = weight * (entry.is_crisis + 0.4 * ("violence" in entry.themes))
    if context.message_crisis:
        score += 2.5 * entry.is_crisis + 2.0 * bool(entry.themes.keys() & _NEAR_CRISIS_THEMES)
    return score - 6 * (entry.tone == "good")


def score_tone(context: Context, entry: AnalyzedEntry, tone: str) -> float:
    """Return the score for how `entry` fits the preferred `tone`, and for danger."""
    if context.is_discreet:
        return -8.0 * (entry.is_crisis or "violence" in entry.themes)
    if context.is_dangerous and context.intent == "good_news":
        return -3.0 * (entry.is_crisis and not context.message.is_report)
    weight: float = INTENT_WEIGHTS[context.intent].get("tone_weight", 1.0)
    weight += 1.5 * bool(context.concern and context.concern.tone == tone)
    weight += 0.8 * (tone == "good" and context.intent == "overview")
    score = weight * _TONE_FIT[entry.tone == tone, entry.tone == "neutral"]
    if context.is_dangerous:
        score += _score_danger(context, entry)
    else:  # Outside danger, a flag is probably a false detection.
        score -= 3.0 * entry.is_crisis
    if tone == "hard":
        score += 0.5 * (get_feeling_tone(entry.feeling) == "hard")
        score += (3.0 if context.message.has_cue("worst") else 0.2) * (entry.feeling == 1)
        score -= 1.0 * (entry.is_about_writer and context.intent in ("verdict", "pushback"))
        score -= 3.0 * (entry.tone == "good" and context.intent == "pushback")
    return score
