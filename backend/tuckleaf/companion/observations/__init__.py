"""Every observation, ranked by relevance and novelty."""

from collections.abc import Callable

from tuckleaf.companion.context import Context
from tuckleaf.companion.observations import (
    contrast,
    details,
    pairs,
    ratings,
    recurrence,
    safety,
    sequence,
    structure,
    support,
    trend,
    wording,
)
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor, retrieve_anchors
from tuckleaf.companion.text import load_data

__all__ = ["Observation", "get_observation_key", "rank_observations"]

_OBSERVERS: tuple[Callable[[Context, Anchor], Observation | None], ...] = (
    recurrence.observe_subject_history,
    recurrence.observe_theme_recurrence,
    recurrence.observe_label_recurrence,
    pairs.observe_common_thread,
    pairs.observe_hard_pair,
    recurrence.observe_crisis_record,
    recurrence.observe_repeated_phrase,
    sequence.observe_promise,
    sequence.observe_apology,
    sequence.observe_swing,
    sequence.observe_sequel,
    sequence.observe_lead_up,
    structure.observe_linked_word,
    structure.observe_distance,
    structure.observe_recovery,
    structure.observe_duration,
    structure.observe_last_line,
    details.observe_detail,
    details.observe_entry_kind,
    details.observe_borrowed_word,
    safety.observe_crisis_precedent,
    details.observe_added_feeling,
    wording.observe_excuse,
    wording.observe_self_blame,
    wording.observe_unsaid,
    wording.observe_shrinking,
    wording.observe_bid,
    wording.observe_own_question,
    wording.observe_calm_words,
    wording.observe_carrying_word,
    wording.observe_feeling_word,
    wording.observe_missing_reaction,
    wording.observe_reported_words,
    wording.observe_own_entry,
    wording.observe_ending,
    contrast.observe_exception,
    contrast.observe_good_moments,
    contrast.observe_balance,
    contrast.observe_unfounded_worry,
    contrast.observe_stated_gap,
    contrast.observe_shared_words,
    contrast.observe_new_feeling,
    ratings.observe_rating,
    ratings.observe_streak,
    ratings.observe_life_area,
    contrast.observe_entry,
)
_RANKING = load_data("ranking")
_WEIGHTS = _RANKING["intents"]
_KIND_WEIGHTS: dict[str, float] = _RANKING["kinds"]
_CONSECUTIVE_QUOTE_PENALTY = 2.2
_REPEATED_SECOND_QUOTE_PENALTY = 0.7
_UNRELATED_SECOND_QUOTE_PENALTY = 0.6
_DISCREET_PAIR_PENALTY = 8.0
_REPEATED_OBSERVATION_PENALTY = 8.0
# The same finding, shown with an entry that the session has not yet focused on.
_NEW_EVIDENCE_PENALTY = 2.5
_REPEATED_KIND_PENALTY = 0.9
_STRENGTH_WEIGHT = 1.5
# These say least, so they gain a sentence on how the entry was rated.
_MINOR_KINDS = frozenset({"entry", "ending"})
_EARLIER_SESSION_PENALTY = 0.5
# These describe the diary as a whole, so a different quote does not make them new.
_DIARY_WIDE_KINDS = frozenset(
    {"excuse", "self_blame", "unsaid", "shrinking", "crisis_record", "balance", "unfounded_worry"}
    | {"streak", "trend", "repeated_phrase", "new_feeling", "hard_pair", "bid", "distance"}
)


def get_observation_key(observation: Observation) -> str:
    """Return an identifier, free of diary text, that is equal for repeats of an observation."""
    source = observation.entry.source
    if observation.kind in _DIARY_WIDE_KINDS:
        return observation.kind
    if observation.kind in ("theme_recurrence", "subject_history") and observation.theme:
        return f"theme:{observation.theme}"
    if observation.kind == "label_recurrence":
        return f"label:{source.dimension}:{source.kind}"
    if observation.kind == "entry_kind":
        return observation.variant
    if observation.kind in ("sequel", "linked_word"):
        return f"{observation.kind}:{min(entry.source.id for entry in observation.quoted_entries)}"
    if observation.kind == "detail":
        return f"detail:{observation.note}"
    if observation.kind == "addition":
        return f"{observation.variant}:{source.id}"
    if observation.kind in ("common_thread", "life_area", "good_moments"):
        return f"{observation.kind}:{observation.slots.get('description')}"
    return f"{observation.kind}:{source.id}"


def _sets_kindness_against_crisis(observation: Observation) -> bool:
    entries = observation.quoted_entries
    return (
        observation.kind not in ("apology", "promise")
        and any(entry.is_crisis for entry in entries)
        and any(entry.tone == "good" for entry in entries)
    )


def _compute_quote_penalty(context: Context, observation: Observation, anchor: Anchor) -> float:
    """Return the cost of quoting entries again, or of adding a second one."""
    previous_ids = context.get_previous("entryIds") or []
    repeat_count = sum(entry.source.id in previous_ids for entry in observation.quoted_entries)
    penalty = _CONSECUTIVE_QUOTE_PENALTY * repeat_count / (2 if anchor.match >= MIN_MATCH else 1)
    if observation.other is None:
        return penalty
    second = observation.other if observation.entry is anchor.entry else observation.entry
    return float(
        penalty
        + _WEIGHTS[context.intent].get("pair_penalty", 0)
        + _REPEATED_SECOND_QUOTE_PENALTY * (second.source.id in context.list_used("entryIds"))
        + _UNRELATED_SECOND_QUOTE_PENALTY * (anchor.match >= MIN_MATCH and not anchor.themes)
        + _DISCREET_PAIR_PENALTY * context.is_discreet
    )


def rank_observations(context: Context) -> list[tuple[Observation, Anchor]]:
    """Return what can be said about the retrieved entries, best first. Never empty."""
    if context.is_after_self_harm or (context.is_dangerous and support.mentions_contact(context)):
        kind = support.SELF_HARM_KIND if context.is_after_self_harm else support.CONTACT_KIND
        supportive = support.observe_support(context, kind)
        return [(supportive, Anchor(supportive.entry, 0.0, 0.0, ()))]
    if unrecorded := safety.observe_unrecorded_harm(context):
        return [(unrecorded, Anchor(unrecorded.entry, 0.0, 0.0, ()))]
    affinities = _WEIGHTS[context.intent]["affinity"]
    used_keys = context.list_used("observation")
    used_kinds = context.list_used("observationKind")
    earlier_keys = {metadata.get("observation") for metadata in context.request.previous_metadata}
    used_pairs = {
        (turn.metadata.get("observation"), entry_id)
        for turn in context.request.turns
        for entry_id in turn.metadata.get("entryIds", [])
    }
    scored = []
    for rank, anchor in enumerate(retrieve_anchors(context)):
        # The trend does not depend on the anchor, so it is computed once.
        for observe in _OBSERVERS if rank else (trend.observe_trend, *_OBSERVERS):
            observation = observe(context, anchor)
            if observation is None or _sets_kindness_against_crisis(observation):
                continue
            key = get_observation_key(observation)
            affinity = affinities.get(observation.kind, 0.0)
            # A direct question about a subject, a trend or the good is answered every time.
            repeat_count = used_keys.count(key) if affinity < 5 else 0
            is_same = (key, observation.entry.source.id) in used_pairs or key in used_keys[-1:]
            if observation.kind in _MINOR_KINDS and _MINOR_KINDS.isdisjoint(used_kinds[-1:]):
                observation = ratings.add_rating_context(context, observation)
            score = (
                anchor.score
                + _STRENGTH_WEIGHT * observation.strength
                + affinity
                + _KIND_WEIGHTS.get(observation.kind, 0.0)
                - _compute_quote_penalty(context, observation, anchor)
                - (_REPEATED_OBSERVATION_PENALTY if is_same else _NEW_EVIDENCE_PENALTY)
                * repeat_count
                - _REPEATED_KIND_PENALTY
                * used_kinds.count(observation.kind)
                * (observation.kind != "detail")
                - _EARLIER_SESSION_PENALTY * (key in earlier_keys)
            )
            scored.append((score, observation, anchor))
    scored.sort(key=lambda item: item[0], reverse=True)
    if support.CONTACT_KIND in used_kinds:
        scored.sort(key=lambda item: any(map(support.is_deterrent, item[1].quoted_entries)))
    return [(observation, anchor) for _, observation, anchor in scored]
