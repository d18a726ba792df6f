"""Every observation, ranked by relevance, reliability and novelty."""

from collections.abc import Callable

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations import (
    contrast,
    details,
    pairs,
    position,
    recurrence,
    safety,
    sequence,
    support,
    trend,
)
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.observations.eligibility import is_allowed, select_candidates
from tuckleaf.companion.observations.scoring import score_observation

__all__ = ["Observation", "rank_observations"]

_OBSERVERS: tuple[Callable[[Context, AnalyzedEntry], Observation | None], ...] = (
    details.observe_moment,
    details.observe_reaction,
    details.observe_calm_words,
    details.observe_carrying_word,
    details.observe_concern,
    recurrence.observe_subject_history,
    recurrence.observe_moment_recurrence,
    recurrence.observe_reaction_recurrence,
    recurrence.observe_label_recurrence,
    recurrence.observe_repeated_phrase,
    sequence.observe_promise,
    sequence.observe_apology,
    sequence.observe_repair,
    sequence.observe_adjustment,
    sequence.observe_order,
    safety.observe_crisis_record,
    safety.observe_crisis_entry,
    safety.observe_crisis_precedent,
    contrast.observe_exception,
    contrast.observe_good_moments,
    contrast.observe_balance,
    contrast.observe_unfounded_worry,
    contrast.observe_stated_gap,
    pairs.observe_two_details,
    pairs.observe_swing,
    pairs.observe_pair_with_remark,
    position.observe_extreme,
    position.observe_entry,
)


def rank_observations(context: Context) -> list[Observation]:
    """Return what can be said about the retrieved entries, best first. Never empty."""
    if context.is_after_self_harm:
        return [support.observe_support(context, support.SELF_HARM_KIND)]
    if context.is_dangerous and support.mentions_contact(context):
        return [support.observe_support(context, support.CONTACT_KIND)]
    if unrecorded := safety.observe_unrecorded_harm(context):
        return [unrecorded]
    observations = [
        observation
        for entry in select_candidates(context)
        for observe in _OBSERVERS
        if (observation := observe(context, entry)) and is_allowed(context, observation)
    ]
    observations.sort(key=lambda item: score_observation(context, item), reverse=True)
    if support.CONTACT_KIND in context.list_used("observationKind"):
        observations.sort(key=lambda item: any(map(support.is_deterrent, item.quoted_entries)))
    is_balance = context.concern_key == "balance" and observations[0].kind == "balance"
    change = trend.observe_trend(context) if context.intent == "trend" and not is_balance else None
    return [change, *observations] if change and is_allowed(context, change) else observations
