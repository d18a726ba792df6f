"""An observation's score, from its relevance, its reliability and its novelty."""

import math

from tuckleaf.companion.context import Context
from tuckleaf.companion.danger import records_harm
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.text import load_data

_RANKING = load_data("ranking")
_WEIGHTS: dict[str, float] = _RANKING["weights"]
_KIND_SCORES: dict[str, float] = _RANKING["kinds"]
_AFFINITIES: dict[str | None, dict[str, float]] = _RANKING["affinities"]
_SUBJECTLESS_INTENTS = ("greeting", "goodbye", "unsure", "agreement", "identity", "wordless")
_DOUBTING_INTENTS = ("verdict", "doubt", "pushback")
_MIN_RELEVANCE = 1e-4


def _compute_repeat_penalty(context: Context, observation: Observation) -> float:
    quoted_ids = {entry.source.id for entry in observation.quoted_entries}
    earlier_keys = {metadata.get("observation") for metadata in context.request.previous_metadata}
    counts = {
        "same_finding": context.list_used("observation").count(observation.key),
        "same_kind": context.list_used("observationKind").count(observation.kind),
        "previous_quote": len(quoted_ids.intersection(context.get_previous("entryIds") or [])),
        "earlier_quote": sum(entry_id in quoted_ids for entry_id in context.list_used("entryIds")),
        "earlier_session": observation.key in earlier_keys,
    }
    if observation.kind == "detail":
        counts["same_kind"] = 0
    return sum(_WEIGHTS[name] * count for name, count in counts.items())


def score_observation(context: Context, observation: Observation) -> float:
    """Return a log score. `data/ranking.toml` describes its terms."""
    relevance = context.get_relevance(observation.entry)
    is_subjectless = context.intent in _SUBJECTLESS_INTENTS
    weight = _WEIGHTS["subjectless_relevance" if is_subjectless else "relevance"]
    score = weight * math.log(max(relevance, _MIN_RELEVANCE))
    if observation.other:
        ratio = context.get_relevance(observation.other) / max(relevance, _MIN_RELEVANCE)
        score += _WEIGHTS["second_quote"] * math.log(min(max(ratio, _MIN_RELEVANCE), 1))
    score += _WEIGHTS["confidence"] * math.log(max(observation.confidence, _MIN_RELEVANCE))
    score += _KIND_SCORES[observation.kind]
    for key in dict.fromkeys((context.intent, context.concern_key)):
        score += _AFFINITIES.get(key, {}).get(observation.kind, 0)
    if observation.entry.tone == "good" and context.is_troubled and context.intent != "positives":
        score -= _WEIGHTS["good_among_hard"]
    if context.has_explicit_danger and context.intent in _DOUBTING_INTENTS:
        score += _WEIGHTS["harm"] * records_harm(observation.entry)
    return score - _compute_repeat_penalty(context, observation)
